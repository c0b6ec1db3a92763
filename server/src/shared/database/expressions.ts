import { foldText } from "@crewpost/core/values/text";
import { type Expression, type RawBuilder, sql } from "kysely";

/** `column = any(ids)`: one parameter however many ids there are, and valid for an empty list. */
export function isAnyOf(column: string, ids: readonly string[]): RawBuilder<boolean> {
  return sql<boolean>`${sql.ref(column)} = any(${ids}::uuid[])`;
}

/** True when `foldedText` contains every word of `searchText`, ignoring case and accents. */
export function matchesSearch(foldedText: Expression<string>, searchText: string): RawBuilder<boolean> {
  const conditions = foldText(searchText)
    .split(/\s+/)
    .map((word) => `%${word.replace(/[\\%_]/g, "\\$&")}%`)
    .map((pattern) => sql`${foldedText} like ${pattern}`);
  return sql<boolean>`(${sql.join(conditions, sql` and `)})`;
}

/** A `where` condition on `memberships`: a search of the name and the employee number. */
export function matchesPersonSearch(searchText: string): RawBuilder<boolean> {
  return matchesSearch(
    sql`concat_ws(' ', memberships.sort_name, lower(memberships.employee_number))`,
    searchText
  );
}
