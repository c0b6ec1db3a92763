import type { Column, ColumnSet } from "@crewpost/core/imports/columns";
import type { Table } from "./findTable";

/** How a file writes numbers and dates. A property is null if no value shows it, or if values disagree. */
export interface Notation {
  decimalSign: "." | "," | null;
  /** True also where `decimalSign` is null but "1.200" could mean 1200. */
  mayUseDecimalCommas: boolean;
  dateOrder: "dayFirst" | "monthFirst" | null;
}

export const numericDatePattern = /^(\d\d?)[-/.](\d\d?)[-/.](\d{4})$/;

/** Judges by the values that have only one reading, such as "46.5" and "12/31/2026". */
export function detectNotation({ rows, delimiter, columnIndexesByKey }: Table, columns: ColumnSet): Notation {
  const listTexts = (cellType: Column["cellType"]): string[] =>
    [...columnIndexesByKey]
      .filter(([key]) => columns[key]?.cellType === cellType)
      .flatMap(([, index]) => rows.map(({ cells }) => cells[index]))
      .flatMap((cell) => (cell?.type === "text" ? cell.text : []));

  const numerals = listTexts("number");
  const hasDecimalPoint = numerals.some((text) => /\.(\d\d?|\d{4,})\D*$/.test(text));
  const hasDecimalComma = numerals.some((text) => /,(\d\d?|\d{4,})\D*$/.test(text));
  const dates = listTexts("date").map((text) => numericDatePattern.exec(text));
  const hasDayFirst = dates.some((match) => Number(match?.[1]) > 12);
  const hasMonthFirst = dates.some((match) => Number(match?.[2]) > 12);
  return {
    decimalSign: hasDecimalPoint === hasDecimalComma ? null : hasDecimalPoint ? "." : ",",
    // Excel separates by semicolons exactly where the comma is the decimal sign.
    mayUseDecimalCommas: hasDecimalComma || delimiter === ";",
    dateOrder: hasDayFirst === hasMonthFirst ? null : hasDayFirst ? "dayFirst" : "monthFirst"
  };
}
