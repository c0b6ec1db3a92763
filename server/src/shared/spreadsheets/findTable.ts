import { HttpError } from "@crewpost/core/api/errors";
import { type ColumnSet, isColumnRequired } from "@crewpost/core/imports/columns";
import type { ImportError } from "@crewpost/core/imports/schemas";
import { convertToSnakeCase, foldText } from "@crewpost/core/values/text";
import {
  maxColumnCount,
  maxHeaderRowCount,
  requireWithinLimit,
  type Sheet,
  SheetLayoutError,
  type SheetRow
} from "./sheet";

const maxHeadingLength = 100;

export interface Table extends Sheet {
  /** `rows` are those below it. */
  header: SheetRow;
  columnIndexesByKey: Map<string, number>;
  ignoredHeadings: string[];
}

function normalizeHeading(heading: string): string {
  return foldText(heading.slice(0, maxHeadingLength))
    .replace("#", "number")
    .replace(/[^\p{L}\d]/gu, "");
}

/** The indexes of each column's headings. Its own name takes precedence over an alias. */
function matchHeadings(headings: readonly string[], columns: ColumnSet): Map<string, number[]> {
  const normalizedHeadings = headings.map(normalizeHeading);
  const findIndexes = (names: readonly string[]): number[] => {
    const normalizedNames = names.map(normalizeHeading);
    return normalizedHeadings.flatMap((heading, index) => (normalizedNames.includes(heading) ? index : []));
  };
  const indexesByKey = new Map<string, number[]>();
  for (const [key, { aliases = [] }] of Object.entries(columns)) {
    const indexes = [findIndexes([key]), findIndexes(aliases)].find(({ length }) => length > 0);
    if (indexes) indexesByKey.set(key, indexes);
  }
  return indexesByKey;
}

export function countKnownHeadings(headings: readonly string[], columns: ColumnSet): number {
  return matchHeadings(headings, columns).size;
}

/** Takes the row that names the most columns as the header. */
function findTableInSheet(sheet: Sheet, columns: ColumnSet): (Table & { errors: ImportError[] }) | null {
  const [candidate] = sheet.rows
    .slice(0, maxHeaderRowCount)
    .map((header) => {
      requireWithinLimit(header.cells.findLastIndex(Boolean) + 1, maxColumnCount, "columns");
      const headings = Array.from(header.cells.slice(0, maxColumnCount), (cell) => cell?.text ?? "");
      return { header, headings, indexesByKey: matchHeadings(headings, columns) };
    })
    .sort((left, right) => right.indexesByKey.size - left.indexesByKey.size);
  if (!candidate?.indexesByKey.size) return null;

  const { header, headings, indexesByKey } = candidate;
  const columnIndexesByKey = new Map<string, number>();
  const errors: ImportError[] = [];
  for (const [key, column] of Object.entries(columns)) {
    const [index, repeatedIndex] = indexesByKey.get(key) ?? [];
    const position = { rowNumber: header.rowNumber, column: convertToSnakeCase(key) };
    if (index !== undefined) columnIndexesByKey.set(key, index);
    else if (isColumnRequired(column)) errors.push({ ...position, code: "missing_column" });
    if (repeatedIndex !== undefined) errors.push({ ...position, code: "repeated_column" });
  }
  const usedIndexes = new Set(columnIndexesByKey.values());
  return {
    ...sheet,
    header,
    rows: sheet.rows.slice(sheet.rows.indexOf(header) + 1),
    columnIndexesByKey,
    ignoredHeadings: headings
      .filter((heading, index) => heading && !usedIndexes.has(index))
      .map((heading) => heading.slice(0, maxHeadingLength)),
    errors
  };
}

/** Finds the one sheet that has data under the required columns, wherever its header is. */
export function findTable(sheets: readonly Sheet[], columns: ColumnSet): Table {
  const tables = sheets
    .flatMap((sheet) => findTableInSheet(sheet, columns) ?? [])
    .sort((left, right) => left.errors.length - right.errors.length || right.rows.length - left.rows.length);
  const [table, nextTable] = tables;
  if (!table) {
    if (sheets.every(({ rows }) => rows.length === 0)) throw new HttpError(400, "no_rows", "file is empty");
    const names = Object.keys(columns).map(convertToSnakeCase).join(", ");
    throw new HttpError(400, "header_not_found", `file has no header row with any of the columns ${names}`);
  }
  if (table.errors.length > 0) throw new SheetLayoutError(table.errors);
  if (nextTable?.errors.length === 0 && nextTable.rows.length > 0)
    throw new HttpError(400, "several_sheets", "more than one visible sheet has the required columns");
  return table;
}
