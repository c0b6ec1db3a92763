import { pipeline } from "node:stream/promises";
import { setImmediate as yieldToEventLoop } from "node:timers/promises";
import { HttpError } from "@crewpost/core/api/errors";
import { CsvError, type Options, parse } from "csv-parse";
import {
  type Cell,
  createRowLimitError,
  maxCellCount,
  maxHeaderRowCount,
  maxSheetRowCount,
  requireWithinLimit,
  type Sheet,
  SheetLayoutError,
  type SheetRow
} from "./sheet";

const delimiters = [",", ";", "\t", "|"];
const maxHeaderLength = 50_000;

/** Includes the rows of bare separators that Excel writes for formatted empty cells. */
const maxLineCount = 100_000;
const maxRecordLength = 100_000;
const chunkByteCount = 16 * 1024;

const parserOptions: Options = {
  max_record_size: maxRecordLength,
  record_delimiter: ["\r\n", "\n", "\r"],
  relax_column_count: true,
  relax_quotes: true,
  trim: true
};

function decodeUtf8(content: Uint8Array): string {
  try {
    return new TextDecoder("utf-8", { fatal: true }).decode(content);
  } catch {
    throw new HttpError(
      400,
      "not_utf8",
      'file is not UTF-8: save it as "CSV UTF-8" or upload the .xlsx workbook'
    );
  }
}

/** Counting separators would be misled by titles, addresses and decimal commas, so the header decides. */
function selectDelimiter(text: string, countKnownHeadings: (headings: string[]) => number): string {
  const lines = text
    .slice(0, maxHeaderLength)
    .split(/[\r\n]+/)
    .slice(0, maxHeaderRowCount);
  const scores = delimiters.map((delimiter) =>
    Math.max(...lines.map((line) => countKnownHeadings(line.split(delimiter))))
  );
  return delimiters[scores.indexOf(Math.max(...scores))] ?? ",";
}

/** Undoes the two ways in which exports mark a field as text: `="0412"` and `'0412`. */
function convertField(field: string): Cell | undefined {
  const text = field.replace(/^="(.*)"$|^'(?=[\d=+@-])/, "$1").trim();
  return text ? { type: "text", text } : undefined;
}

async function* streamChunks(bytes: Buffer): AsyncGenerator<Buffer> {
  for (let offset = 0; offset < bytes.length; offset += chunkByteCount) {
    await yieldToEventLoop();
    yield bytes.subarray(offset, offset + chunkByteCount);
  }
}

export async function readCsv(
  content: Uint8Array,
  countKnownHeadings: (headings: string[]) => number
): Promise<Sheet> {
  // Excel does not count a "sep=" line as a row.
  const text = decodeUtf8(content).replace(/^"?sep=."?(\r\n|\n|\r)/i, "");
  const delimiter = selectDelimiter(text, countKnownHeadings);
  if (text.split(/\r\n|\n|\r/, maxLineCount + 1).length > maxLineCount) throw createRowLimitError();
  requireWithinLimit(text.split(delimiter, maxCellCount + 1).length, maxCellCount, "cells");
  const rows: SheetRow[] = [];
  let recordCount = 0;

  function collectRecord(fields: string[]): null {
    recordCount += 1;
    const cells = fields.map(convertField);
    if (cells.some(Boolean)) rows.push({ rowNumber: recordCount, cells });
    if (rows.length > maxSheetRowCount) throw createRowLimitError();
    return null;
  }

  try {
    const parser = parse({ ...parserOptions, delimiter, on_record: collectRecord });
    await pipeline(streamChunks(Buffer.from(text)), parser.resume());
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    const position = { rowNumber: recordCount + 1, column: null };
    const isTooLong = error.code === "CSV_MAX_RECORD_SIZE" && !error.quoting;
    throw new SheetLayoutError([
      isTooLong
        ? { ...position, code: "too_long", detail: String(maxRecordLength) }
        : { ...position, code: "unclosed_quote" }
    ]);
  }
  return { rows, delimiter };
}
