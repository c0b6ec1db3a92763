import numberFormatter from "ssf";
import type { Cell } from "./sheet";
import { joinTextRuns } from "./workbookParts";

export interface WorkbookLookups {
  sharedStrings: string[];
  /** By style index. */
  numberFormats: string[];
  date1904: boolean;
}

/** The attributes and children of a `<c>` element. */
export interface CellElement {
  type: string;
  styleIndex: number;
  value?: string;
  formula?: string;
  textRuns: string[];
}

const secondsPerDay = 86_400;

/** A time keeps its notation, which shows whether "5:00" may mean the afternoon. */
function selectDateFormat(serial: number, format: string): string {
  const showsDate = /[dy]/i.test(format.replace(/\[.*?\]|".*?"/g, ""));
  if (showsDate && serial >= 2) return "yyyy-mm-dd";
  if (/AM\/PM/i.test(format)) return "h:mm AM/PM";
  return /hh/i.test(format) ? "hh:mm" : "h:mm";
}

function formatNumber(value: number, format: string): string {
  // Excel keeps 15 digits, so a longer code has already lost some.
  if (Math.abs(value) >= 1e15) return value.toExponential();
  if (/^(general|@)$/i.test(format)) return String(value);
  try {
    return numberFormatter.format(format, value).trim() || String(value);
  } catch {
    // ssf throws on formats that it does not implement.
    return String(value);
  }
}

function convertNumber(storedValue: number, format: string, date1904: boolean): Cell {
  if (!Number.isFinite(storedValue)) return { type: "error", text: "#NUM!" };
  if (numberFormatter.is_date(format)) {
    const serial = Math.round(storedValue * secondsPerDay) / secondsPerDay;
    const text = numberFormatter.format(selectDateFormat(serial, format), serial, { date1904 });
    return text ? { type: "date", text } : { type: "error", text: "#####" };
  }
  // Removes the binary rounding error that Excel hides too, as in 0.30000000000000004.
  const value = Number(storedValue.toPrecision(15));
  return { type: "number", value, text: formatNumber(value, format) };
}

function convertText(text: string | undefined): Cell | undefined {
  if (text === undefined) throw new Error("cell refers to a missing shared string");
  return text ? { type: "text", text } : undefined;
}

/** Returns undefined for an empty cell. A formula gives its stored result, and is an error if it has none. */
export function convertWorkbookCell(
  { type, styleIndex, value, formula, textRuns }: CellElement,
  { sharedStrings, numberFormats, date1904 }: WorkbookLookups
): Cell | undefined {
  if (type === "inlineStr") return convertText(joinTextRuns(textRuns));
  if (type === "str" && value !== undefined) return convertText(joinTextRuns([value]));
  if (!value) return formula === undefined ? undefined : { type: "error", text: `=${formula}` };
  switch (type) {
    case "s":
      return convertText(sharedStrings[Number(value)]);
    case "b":
      return convertText(value === "1" ? "TRUE" : "FALSE");
    case "e":
      return { type: "error", text: value };
    case "d":
      return { type: "date", text: value.replace(/T00:00(:00[.0]*)?Z?$/, "") };
    default:
      return convertNumber(Number(value), numberFormats[styleIndex] ?? "General", date1904);
  }
}
