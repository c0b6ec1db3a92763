import type { Column } from "@crewpost/core/imports/columns";
import { type ImportError, importErrorCodeSchema } from "@crewpost/core/imports/schemas";
import { Decimal } from "decimal.js";
import type { z } from "zod";
import { type Notation, numericDatePattern } from "./detectNotation";
import type { Cell } from "./sheet";

type CellError = Pick<ImportError, "code" | "detail">;
type CellResult = { value: unknown } | CellError;

const formulaErrorPattern = /^#(N\/A|REF!|VALUE!|DIV\/0!|NAME\?|NUM!|NULL!|SPILL!|CALC!|ERROR!|#{2,})$/;
const controlCharacterPattern = /[^\P{Cc}\s]|\ufffd/u;

function convertIssue(issue: z.core.$ZodIssue | undefined): CellError {
  if (issue?.code === "too_big")
    return { code: issue.origin === "string" ? "too_long" : "too_big", detail: String(issue.maximum) };
  if (issue?.code === "too_small")
    return issue.origin === "string"
      ? { code: "required" }
      : { code: "too_small", detail: String(issue.minimum) };
  return { code: importErrorCodeSchema.parse(issue?.message) };
}

function parseText(text: string, schema: z.ZodType): CellResult {
  const result = schema.safeParse(text);
  return result.success ? { value: result.data } : convertIssue(result.error.issues[0]);
}

/** Rewrites the notations of spreadsheets: "(8.5)" and "8.5-" for negatives, "$ -" for zero, and "1.5E+3". */
function normalizeNumeral(text: string): string {
  if (/^[+-]?\d{1,20}(\.\d{1,20})?e[+-]?\d{1,2}$/i.test(text)) return new Decimal(text).toFixed();
  return text
    .normalize("NFKC")
    .replace(/^USD ?| ?USD$/i, "")
    .replace(/^[$€£] ?-$/, "0")
    .replace(/^(?:[$€£] ?)?\((.+)\)$|^(.+)-$/, "-$1$2");
}

/** A formula's result may have more decimals than the column allows. It is taken as displayed if that is to the cent. */
function parseNumberCell({ value, text }: Cell & { type: "number" }, schema: z.ZodType): CellResult {
  const exactResult = parseText(new Decimal(value).toFixed(), schema);
  if (!("code" in exactResult) || exactResult.code !== "too_many_decimals") return exactResult;
  const displayedResult = parseText(normalizeNumeral(text), schema);
  const isRounding = "value" in displayedResult && Math.abs(Number(displayedResult.value) - value) < 0.0051;
  return isRounding ? displayedResult : exactResult;
}

/** The separator in "1,200" or "1.200" groups thousands if the rest of the file uses the other one for decimals. */
function parseNumeral(numeral: string, schema: z.ZodType, notation: Notation): CellResult {
  const separator = /^-?[$€£]? ?[1-9]\d{0,2}([.,])\d{3} ?[$€£]?$/.exec(numeral)?.[1];
  const groupedResult = separator && parseText(numeral.replace(separator, ""), schema);
  if (groupedResult && "value" in groupedResult) {
    if (notation.decimalSign && notation.decimalSign !== separator) return groupedResult;
    if (separator === "." && notation.mayUseDecimalCommas) return { code: "ambiguous_number" };
  }
  return parseText(numeral, schema);
}

function normalizeDate(text: string, { dateOrder }: Notation): string {
  if (!dateOrder) return text;
  return text.replace(numericDatePattern, dateOrder === "dayFirst" ? "$3-$2-$1" : "$3-$1-$2");
}

export function parseCell(cell: Cell, { schema, cellType }: Column, notation: Notation): CellResult {
  if (cell.type === "error" || formulaErrorPattern.test(cell.text)) return { code: "formula_error" };
  if (cell.type === "date" && cellType !== "date") return { code: "unexpected_date" };
  if (controlCharacterPattern.test(cell.text)) return { code: "invalid_character" };

  const text = cellType === "list" ? cell.text : cell.text.replace(/\s+/g, " ");
  if (cellType === "date") return parseText(normalizeDate(text, notation), schema);
  if (cellType !== "number") return parseText(text, schema);
  if (cell.type === "number") return parseNumberCell(cell, schema);
  return parseNumeral(normalizeNumeral(text), schema, notation);
}
