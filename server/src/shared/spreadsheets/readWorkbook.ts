// A sparse, streaming reader. It keeps number formats, without which a cell that shows 0412 reads as 412,
// and its memory follows the cells that have a value, whatever range a sheet declares.
import { HttpError } from "@crewpost/core/api/errors";
import { type CellElement, convertWorkbookCell, type WorkbookLookups } from "./convertWorkbookCell";
import { openXmlArchive, type XmlPartReader } from "./openXmlArchive";
import {
  type Cell,
  createRowLimitError,
  maxCellCount,
  maxColumnCount,
  maxSheetRowCount,
  requireWithinLimit,
  type Sheet,
  type SheetRow
} from "./sheet";
import { collectTextRun, readNumberFormats, readSharedStrings, readWorkbookIndex } from "./workbookParts";

/** Many cells can refer to one long shared string. */
const maxTextLength = 20_000_000;

/** "B7" is column index 1 of row 7. */
function parseCellReference(reference: string): { rowNumber: number; columnIndex: number } {
  const [, letters, digits] = /^([A-Z]{1,3})(\d{1,7})$/.exec(reference) ?? [];
  if (!letters) throw new Error(`cell reference "${reference.slice(0, 20)}" is malformed`);
  const columnNumber = [...letters].reduce((sum, letter) => sum * 26 + letter.charCodeAt(0) - 64, 0);
  return { rowNumber: Number(digits), columnIndex: columnNumber - 1 };
}

/** `usage` counts against the limits of the whole workbook. */
async function readSheet(
  readPart: XmlPartReader,
  sheetPath: string,
  lookups: WorkbookLookups,
  usage: { cellCount: number; textLength: number }
): Promise<Sheet> {
  const rowsByNumber = new Map<number, SheetRow>();
  let position = { rowNumber: 0, columnIndex: -1 };
  let element: CellElement | null = null;

  function storeCell(rowNumber: number, columnIndex: number, cell: Cell): void {
    const row = rowsByNumber.get(rowNumber) ?? { rowNumber, cells: [] };
    usage.cellCount += Math.max(1, columnIndex + 1 - row.cells.length);
    usage.textLength += cell.text.length;
    requireWithinLimit(columnIndex + 1, maxColumnCount, "columns");
    requireWithinLimit(usage.cellCount, maxCellCount, "cells");
    requireWithinLimit(usage.textLength, maxTextLength, "characters");
    row.cells[columnIndex] = cell;
    if (rowsByNumber.set(rowNumber, row).size > maxSheetRowCount) throw createRowLimitError();
  }

  /** A value that is merged down several rows belongs to each of them. */
  function fillMergedRange(range: string): void {
    const [first, last] = range.split(":", 2).map(parseCellReference);
    const cell = first && rowsByNumber.get(first.rowNumber)?.cells[first.columnIndex];
    if (!cell || !last) return;
    for (let rowNumber = first.rowNumber + 1; rowNumber <= last.rowNumber; rowNumber++) {
      requireWithinLimit(++usage.cellCount, maxCellCount, "cells");
      if (rowsByNumber.has(rowNumber)) storeCell(rowNumber, first.columnIndex, cell);
    }
  }

  await readPart(sheetPath, {
    // A row or cell without a reference follows the previous one.
    openElement(name, { r: reference, t: type = "n", s: style = "0", ref: range }) {
      const { rowNumber, columnIndex } = position;
      if (name === "row") position = { rowNumber: Number(reference ?? rowNumber + 1) >>> 0, columnIndex: -1 };
      if (name === "mergeCell" && range) fillMergedRange(range);
      if (name !== "c") return;
      position = reference ? parseCellReference(reference) : { rowNumber, columnIndex: columnIndex + 1 };
      element = { type, styleIndex: Number(style), textRuns: [] };
    },
    closeElement(name, text) {
      if (!element) return;
      collectTextRun(element.textRuns, name, text);
      if (name === "v") element.value = text;
      if (name === "f") element.formula = text;
      if (name !== "c") return;
      const cell = convertWorkbookCell(element, lookups);
      if (cell) storeCell(position.rowNumber, position.columnIndex, cell);
      element = null;
    }
  });
  return { rows: [...rowsByNumber.values()] };
}

/** Returns the visible sheets of an .xlsx workbook. */
export async function readWorkbook(content: Uint8Array): Promise<Sheet[]> {
  try {
    const readPart = await openXmlArchive(content);
    const { sheetPaths, sharedStringsPath, stylesPath, date1904 } = await readWorkbookIndex(readPart);
    const lookups = {
      sharedStrings: sharedStringsPath ? await readSharedStrings(readPart, sharedStringsPath) : [],
      numberFormats: stylesPath ? await readNumberFormats(readPart, stylesPath) : [],
      date1904
    };
    const usage = { cellCount: 0, textLength: 0 };
    const sheets: Sheet[] = [];
    for (const sheetPath of sheetPaths) sheets.push(await readSheet(readPart, sheetPath, lookups, usage));
    return sheets;
  } catch (error) {
    if (error instanceof HttpError) throw error;
    const cause = (error as Error).message.slice(0, 200);
    throw new HttpError(400, "unreadable_workbook", `file is not a complete .xlsx workbook: ${cause}`);
  }
}
