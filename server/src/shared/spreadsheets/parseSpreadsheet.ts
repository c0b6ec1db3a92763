import { setImmediate as yieldToEventLoop } from "node:timers/promises";
import { HttpError } from "@crewpost/core/api/errors";
import { type ColumnSet, type ColumnValues, isColumnRequired } from "@crewpost/core/imports/columns";
import { type ImportError, maxImportRowCount } from "@crewpost/core/imports/schemas";
import { convertToSnakeCase } from "@crewpost/core/values/text";
import { detectNotation } from "./detectNotation";
import { countKnownHeadings, findTable, type Table } from "./findTable";
import { parseCell } from "./parseCell";
import { readCsv } from "./readCsv";
import { readWorkbook } from "./readWorkbook";
import { createRowLimitError, SheetLayoutError, type SheetRow } from "./sheet";

export interface SheetRecord<Values> {
  rowNumber: number;
  /** An empty cell or an absent column has no property. */
  values: Values;
}

interface ParsedSpreadsheet<Values> {
  /** The rows without errors. */
  records: SheetRecord<Values>[];
  errors: ImportError[];
  ignoredHeadings: string[];
  skippedRowNumbers: number[];
}

/** Validating 20,000 rows takes seconds, during which the process must keep answering punches. */
const rowCountPerYield = 50;

const zipSignature = Buffer.from("PK\x03\x04");

/** What people and exports write for "no value". In a column of numbers a dash may mean zero, so there it is an error. */
const placeholderPattern = /^([nN]\/[aA]|NaN|NULL|null|\p{Pd}+)$/u;

/** A label such as "Total", and otherwise only figures. */
function isTotalRow({ cells }: SheetRow): boolean {
  const [label, ...otherLabels] = cells.filter((cell) => cell && /\p{L}/u.test(cell.text));
  return otherLabels.length === 0 && /^(grand |sub-?)?total(s|es)?:?$/i.test(label?.text ?? "");
}

function isRepeatedHeader({ cells }: SheetRow, { header, columnIndexesByKey }: Table): boolean {
  return [...columnIndexesByKey.values()].every((index) => cells[index]?.text === header.cells[index]?.text);
}

async function parseTable<Columns extends ColumnSet>(
  table: Table,
  columns: Columns
): Promise<ParsedSpreadsheet<ColumnValues<Columns>>> {
  const { header, delimiter, columnIndexesByKey, ignoredHeadings } = table;
  const skippedRows = new Set(table.rows.filter((row) => isTotalRow(row) || isRepeatedHeader(row, table)));
  const rows = table.rows.filter((row) => !skippedRows.has(row));
  if (rows.length === 0)
    throw new HttpError(400, "no_rows", `file has no rows below row ${header.rowNumber}`);
  if (rows.length > maxImportRowCount) throw createRowLimitError();

  const notation = detectNotation(table, columns);
  const headerWidth = header.cells.length;
  // Some exports end every row but the header with a separator.
  const expectedWidth = Math.max(headerWidth, Math.min(...rows.map(({ cells }) => cells.length)));
  const records: SheetRecord<ColumnValues<Columns>>[] = [];
  const errors: ImportError[] = [];

  for (const [index, { rowNumber, cells }] of rows.entries()) {
    if (index % rowCountPerYield === 0) await yieldToEventLoop();
    // An unquoted separator inside a value moves the values after it into the wrong columns.
    if (delimiter && (cells.length > expectedWidth || cells.slice(headerWidth).some(Boolean))) {
      errors.push({ rowNumber, column: null, code: "extra_values" });
      continue;
    }
    const [firstCell, secondCell] = cells.filter(Boolean);
    if (!secondCell) {
      errors.push({ rowNumber, column: null, code: "incomplete_row", value: firstCell?.text });
      continue;
    }
    const values: Record<string, unknown> = {};
    const previousErrorCount = errors.length;
    for (const [key, column] of Object.entries(columns)) {
      const cell = cells[columnIndexesByKey.get(key) ?? cells.length];
      const isEmpty = !cell || (column.cellType !== "number" && placeholderPattern.test(cell.text));
      if (isEmpty && !isColumnRequired(column)) continue;
      const result = isEmpty ? ({ code: "required" } as const) : parseCell(cell, column, notation);
      if ("value" in result) values[key] = result.value;
      else errors.push({ ...result, rowNumber, column: convertToSnakeCase(key), value: cell?.text });
    }
    if (errors.length === previousErrorCount)
      records.push({ rowNumber, values: values as ColumnValues<Columns> });
  }
  return {
    records,
    errors,
    ignoredHeadings,
    skippedRowNumbers: [...skippedRows].map((row) => row.rowNumber)
  };
}

/** Reads a CSV file or an .xlsx workbook into typed records. A fault without a position in the file is a 400. */
export async function parseSpreadsheet<Columns extends ColumnSet>(
  content: Uint8Array,
  columns: Columns
): Promise<ParsedSpreadsheet<ColumnValues<Columns>>> {
  try {
    const sheets = zipSignature.equals(content.subarray(0, zipSignature.length))
      ? await readWorkbook(content)
      : [await readCsv(content, (headings) => countKnownHeadings(headings, columns))];
    return await parseTable(findTable(sheets, columns), columns);
  } catch (error) {
    if (!(error instanceof SheetLayoutError)) throw error;
    return { records: [], errors: error.errors, ignoredHeadings: [], skippedRowNumbers: [] };
  }
}
