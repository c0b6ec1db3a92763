import { HttpError } from "@crewpost/core/api/errors";
import { type ImportError, maxImportRowCount } from "@crewpost/core/imports/schemas";

/** `text` is what a spreadsheet program displays. A CSV file has only text cells. */
export type Cell =
  { type: "text" | "date" | "error"; text: string } | { type: "number"; text: string; value: number };

export interface SheetRow {
  rowNumber: number;
  /** By column index. An empty cell is undefined. */
  cells: (Cell | undefined)[];
}

export interface Sheet {
  /** Only the rows that have a value. */
  rows: SheetRow[];
  /** The separator of a CSV file. */
  delimiter?: string;
}

/** The header is among this many first rows that have a value. */
export const maxHeaderRowCount = 50;
export const maxSheetRowCount = maxHeaderRowCount + maxImportRowCount;
export const maxColumnCount = 256;
export const maxCellCount = 1_000_000;

/** The rows cannot be read at all, for reasons that have a position in the file. */
export class SheetLayoutError extends Error {
  constructor(readonly errors: ImportError[]) {
    super(`sheet layout is invalid: ${errors.map(({ code }) => code).join(", ")}`);
  }
}

export function createRowLimitError(): HttpError {
  return new HttpError(400, "too_many_rows", `sheet exceeds the limit of ${maxImportRowCount} rows`);
}

export function requireWithinLimit(count: number, limit: number, unit: string): void {
  if (count > limit)
    throw new HttpError(400, "spreadsheet_too_large", `spreadsheet exceeds the limit of ${limit} ${unit}`);
}
