import dayjs from "dayjs";
import customParseFormat from "dayjs/plugin/customParseFormat.js";
import { z } from "zod";
import { dateSchema } from "../values/fields";

dayjs.extend(customParseFormat);

const dateFormats = [
  "YYYY M D",
  "M D YYYY",
  "D M YYYY",
  "M D YY",
  "D M YY",
  "MMM D YYYY",
  "D MMM YYYY",
  "D MMM YY"
];

/** Reduces "January 05, 2027" to "Jan 5 2027", and "2027-01-05" to "2027 1 5". */
function simplifyDateText(text: string): string {
  return text
    .toLowerCase()
    .replace(/([a-z])([a-z]{2})[a-z]*/, (_name, first: string, rest: string) => first.toUpperCase() + rest)
    .replace(/[-/.,\s]+/g, " ")
    .replace(/\b0(?=\d)/g, "");
}

/** Reads a date that has only one meaning: "1/31/2027" has, and "1/2/2027" has not. */
export const dateCellSchema = z
  .string()
  .max(50)
  .transform((text, context) => {
    const simplifiedText = simplifyDateText(text);
    const readings = dateFormats
      .map((format) => dayjs(simplifiedText, format, "en", true))
      .filter((reading) => reading.isValid())
      .map((reading) => reading.format("YYYY-MM-DD"));
    if (new Set(readings).size > 1) context.addIssue("ambiguous_date");
    return readings[0] ?? "";
  })
  .pipe(dateSchema);
