// The parts of an .xlsx archive that its sheets refer to (ECMA-376, part 1, section 18).
import path from "node:path";
import numberFormatter from "ssf";
import type { XmlPartReader } from "./openXmlArchive";
import { maxCellCount, requireWithinLimit } from "./sheet";

const maxRelationshipCount = 500;
const maxStyleCount = 65_536;

interface WorkbookIndex {
  /** Hidden sheets are left out. */
  sheetPaths: string[];
  sharedStringsPath: string | undefined;
  stylesPath: string | undefined;
  /** Dates count from 1904, as in workbooks from older Macs. */
  date1904: boolean;
}

export async function readWorkbookIndex(readPart: XmlPartReader): Promise<WorkbookIndex> {
  const relationships: { id?: string; type: string; path: string }[] = [];
  await readPart("xl/_rels/workbook.xml.rels", {
    openElement(_name, { Id: id, Type: type = "", Target: target }) {
      if (target) relationships.push({ id, type, path: path.posix.resolve("/xl", target).slice(1) });
      requireWithinLimit(relationships.length, maxRelationshipCount, "parts");
    }
  });
  const findPath = (typeSuffix: string): string | undefined =>
    relationships.find(({ type }) => type.endsWith(typeSuffix))?.path;

  const sheetPaths = new Set<string>();
  let date1904 = false;
  await readPart("xl/workbook.xml", {
    openElement(name, attributes) {
      if (name === "workbookPr") date1904 ||= ["1", "true"].includes(attributes.date1904 ?? "");
      if (name !== "sheet" || (attributes.state ?? "visible") !== "visible") return;
      const relationshipId = Object.entries(attributes).find(([key]) => key.endsWith(":id"))?.[1];
      const relationship = relationships.find(({ id }) => id === relationshipId);
      if (!relationship) throw new Error(`sheet refers to the missing relationship "${relationshipId}"`);
      sheetPaths.add(relationship.path);
    }
  });
  return {
    sheetPaths: [...sheetPaths],
    sharedStringsPath: findPath("/sharedStrings"),
    stylesPath: findPath("/styles"),
    date1904
  };
}

export async function readSharedStrings(readPart: XmlPartReader, partPath: string): Promise<string[]> {
  const strings: string[] = [];
  const textRuns: string[] = [];
  await readPart(partPath, {
    closeElement(name, text) {
      collectTextRun(textRuns, name, text);
      if (name === "si") strings.push(joinTextRuns(textRuns.splice(0)));
      requireWithinLimit(strings.length, maxCellCount, "cells");
    }
  });
  return strings;
}

/** A string is split into runs where its font changes. The run inside `rPh` is a pronunciation guide. */
export function collectTextRun(textRuns: string[], elementName: string, text: string): void {
  if (elementName === "t") textRuns.push(text);
  if (elementName === "rPh") textRuns.pop();
  requireWithinLimit(textRuns.length, maxStyleCount, "text runs in one cell");
}

/** A character that XML cannot hold is stored as `_x000D_`. */
export function joinTextRuns(textRuns: readonly string[]): string {
  return textRuns
    .join("")
    .replace(/_x([\dA-F]{4})_/g, (_match, code: string) => String.fromCharCode(parseInt(code, 16)))
    .trim();
}

/** Returns each cell style's number format, such as `0000` or `h:mm AM/PM`. */
export async function readNumberFormats(readPart: XmlPartReader, partPath: string): Promise<string[]> {
  const formatsById = new Map(Object.entries(numberFormatter.get_table()));
  const formats: string[] = [];
  let sectionName = "";
  await readPart(partPath, {
    openElement(name, { numFmtId = "0", formatCode = "" }) {
      if (name === "numFmts" || name === "cellXfs") sectionName = name;
      if (name === "numFmt" && sectionName === "numFmts") formatsById.set(numFmtId, formatCode);
      if (name === "xf" && sectionName === "cellXfs") formats.push(formatsById.get(numFmtId) || "General");
      requireWithinLimit(formatCode.length, 255, "characters in a number format");
      requireWithinLimit(formats.length + formatsById.size, maxStyleCount, "styles");
    },
    closeElement(name) {
      if (name === sectionName) sectionName = "";
    }
  });
  return formats;
}
