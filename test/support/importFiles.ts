import { readFileSync } from "node:fs";
import { importRoutesByKind } from "@crewpost/core/imports/routes";
import { strToU8, zipSync } from "fflate";

export function readSample(kind) {
  return readFileSync(new URL(`../fixtures/imports/${kind}.csv`, import.meta.url), "utf8");
}

/** Resolves with the status and the properties of the response body. */
export async function sendImport(admin, kind, content = readSample(kind), query = {}) {
  const { status, body } = await admin.send(importRoutesByKind[kind], { query, body: Buffer.from(content) });
  return { status, ...body };
}

export function previewImport(admin, kind, content?) {
  return sendImport(admin, kind, content, { dryRun: true });
}

/** Each error as "row column code". */
export function listErrors({ errors }) {
  return errors.map(({ rowNumber, column, code }) => `${rowNumber} ${column} ${code}`);
}

/** A workbook around the given content of its `<worksheet>`, for XML that a spreadsheet library does not write. */
export function buildRawWorkbook(worksheetXml) {
  const parts = {
    "xl/workbook.xml": '<workbook><sheets><sheet name="Data" r:id="rId1"/></sheets></workbook>',
    "xl/_rels/workbook.xml.rels":
      '<Relationships><Relationship Id="rId1" Target="sheet.xml"/></Relationships>',
    "xl/sheet.xml": `<worksheet>${worksheetXml}</worksheet>`
  };
  const entries = Object.entries(parts).map(([path, xml]) => [path, strToU8(xml)]);
  return Buffer.from(zipSync(Object.fromEntries(entries), { level: 1 }));
}
