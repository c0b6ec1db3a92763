import type { FileResponse } from "@crewpost/core/api/route";
import Papa from "papaparse";

/** A string opens as text, or as a date if it is an ISO date. Pass an amount as a number. */
type CsvCell = string | number | null | undefined;
export type CsvRow = readonly CsvCell[];

type RowBatches = Iterable<readonly CsvRow[]> | AsyncIterable<readonly CsvRow[]>;

const formulaPattern = /^\s*[=+\-@]|^[\t\r]/;

/** Codes that Excel would rewrite: leading zeros, 12 or more digits, "12E3", and "3-14" or "3/14". */
const numericCodePattern = /^(0\d+|\d{12,}|\d+e\d+|\d+[-/]\d+)$/i;

function escapeCell(cell: CsvCell): CsvCell {
  if (typeof cell !== "string") return cell;
  if (numericCodePattern.test(cell)) return `="${cell}"`;
  return formulaPattern.test(cell) ? `'${cell}` : cell;
}

function serializeRows(rows: readonly CsvRow[]): string {
  return `${Papa.unparse(rows.map((row) => row.map(escapeCell)))}\r\n`;
}

async function* generateChunks(header: CsvRow, rowBatches: RowBatches): AsyncGenerator<string> {
  // Excel reads UTF-8 only after a byte-order mark.
  yield Papa.BYTE_ORDER_MARK + serializeRows([header]);
  for await (const rows of rowBatches) if (rows.length > 0) yield serializeRows(rows);
}

/** A CSV download for Excel, streamed one batch at a time. Pass `[rows]` for rows that are already in memory. */
export function createCsvFile(fileName: string, header: CsvRow, rowBatches: RowBatches): FileResponse {
  return { fileName, contentType: "text/csv; charset=utf-8", content: generateChunks(header, rowBatches) };
}
