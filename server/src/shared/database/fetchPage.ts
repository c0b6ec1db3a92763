import { createFieldError } from "@crewpost/core/api/errors";
import type { Page, PageQuery } from "@crewpost/core/api/list";
import { type Expression, type SelectQueryBuilder, sql, type StringReference } from "kysely";
import { z } from "zod";

function decodeCursor(cursor: string, keyCount: number): string[] {
  try {
    return z
      .array(z.string())
      .length(keyCount)
      .parse(JSON.parse(Buffer.from(cursor, "base64url").toString()));
  } catch {
    throw createFieldError("cursor", "invalid_input", "cursor is not a nextCursor value of this route");
  }
}

/** Keyset pagination. `sortKeys` are non-null and together unique; an index in the same order keeps every page fast. */
export async function fetchPage<Tables, Table extends keyof Tables, Row>(
  query: SelectQueryBuilder<Tables, Table, Row>,
  { cursor, limit }: PageQuery,
  sortKeys: readonly (StringReference<Tables, Table> | Expression<unknown>)[],
  direction: "asc" | "desc" = "asc"
): Promise<Page<Row>> {
  const keys = sortKeys.map((key) => (typeof key === "string" ? sql.ref(key) : key));
  let pageQuery = query.limit(limit + 1);
  for (const key of keys) pageQuery = pageQuery.orderBy(key, direction);
  if (cursor) {
    const operator = sql.raw(direction === "asc" ? ">" : "<");
    pageQuery = pageQuery.where(
      sql<boolean>`(${sql.join(keys)}) ${operator} (${sql.join(decodeCursor(cursor, keys.length))})`
    );
  }
  // PostgreSQL evaluates a subquery after the sort and limit, but a cheap expression for every row that it sorts.
  const keyTexts = sql.join(keys.map((key) => sql`(${key})::text`));
  const cursorColumn = sql<string>`(select json_agg(key_text)::text from unnest(array[${keyTexts}]) as key_text)`;
  const rows = (await pageQuery.select(cursorColumn.as("pageCursor")).execute()) as (Row & {
    pageCursor: string;
  })[];
  const lastRow = rows.length > limit ? rows[limit - 1] : undefined;
  return {
    items: rows.slice(0, limit),
    nextCursor: lastRow ? Buffer.from(lastRow.pageCursor).toString("base64url") : null
  };
}
