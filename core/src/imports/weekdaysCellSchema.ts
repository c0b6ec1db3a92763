import { z } from "zod";
import { foldText } from "../values/text";

/** A cell is read in one language, because "M" is Monday in English but not in Spanish. */
const weekdayNamesByLanguage = [
  ["sundays", "mondays", "tuesdays", "wednesdays", "thursdays", "fridays", "saturdays"],
  ["domingos", "lunes", "martes", "miercoles", "jueves", "viernes", "sabados"]
];

const phraseReplacements: [RegExp, string][] = [
  [/\b(daily|every ?day|diario|todos los dias)\b/g, "sun-sat"],
  [/\b(weekdays?|entre semana)\b/g, "mon-fri"],
  [/\b(weekends?|fin(es)? de semana)\b/g, "sat-sun"],
  [/\bweds\b/g, "wed"],
  [/\b(and|y|de)\b|[.,;/&+|]/g, " "],
  [/\s+/g, " "],
  [/ ?(\p{Pd}|\b(to|through|thru|a)\b) ?/gu, "-"]
];

/** Returns -1 unless `abbreviation` starts exactly one name. */
function findWeekday(abbreviation: string, weekdayNames: string[]): number {
  const [name = "", ...otherNames] = weekdayNames.filter((candidate) => candidate.startsWith(abbreviation));
  return otherNames.length > 0 ? -1 : weekdayNames.indexOf(name);
}

/** "fri-mon" is a range, and "mon-wed-fri" a list. */
function expandTerm(term: string, weekdayNames: string[]): number[] {
  const weekdays = term.split("-").map((abbreviation) => findWeekday(abbreviation, weekdayNames));
  if (weekdays.length !== 2 || weekdays.includes(-1)) return weekdays;
  const [first = 0, last = 0] = weekdays;
  if (first === last) return [-1];
  return Array.from({ length: ((last - first + 7) % 7) + 1 }, (_value, offset) => (first + offset) % 7);
}

/** Reads "Mon-Fri", "Tue, Thu", "MWF", "weekends" or "lunes a viernes". The output is sorted, and 0 is Sunday. */
export const weekdaysCellSchema = z
  .string()
  .max(200)
  .transform((text, context) => {
    const isRunTogether = /^(Su|M|Tu|W|Th|F|Sa)+$/.test(text);
    const separatedText = foldText(isRunTogether ? text.replace(/[A-Z]/g, " $&") : text);
    const terms = phraseReplacements
      .reduce((result, [pattern, replacement]) => result.replace(pattern, replacement), separatedText)
      .trim()
      .split(" ");
    const weekdays = weekdayNamesByLanguage
      .map((weekdayNames) => terms.flatMap((term) => expandTerm(term, weekdayNames)))
      .find((candidates) => !candidates.includes(-1));
    if (!weekdays) context.addIssue("invalid_days");
    return [...new Set(weekdays)].sort();
  });
