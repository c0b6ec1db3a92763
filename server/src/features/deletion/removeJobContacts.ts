import type { JobContact } from "@crewpost/core/jobs/schemas";
import { type RawBuilder, sql } from "kysely";
import type { Db } from "../../shared/database/database";
import { isAnyOf } from "../../shared/database/expressions";

/**
 * Removes and returns the site contacts that an admin typed for this person.
 * A phone number alone does not identify them, because it may be a shared line.
 */
export async function removeJobContacts(
  db: Db,
  orgIds: readonly string[],
  emails: readonly string[],
  identities: readonly { name: string; phone: string | null }[]
): Promise<JobContact[]> {
  const isPerson = sql`contact->>'email' = any(${emails})
    or contact->>'phone' = any(${identities.map(({ phone }) => phone)})
      and fold_text(contact->>'name') in (select fold_text(unnest(${identities.map(({ name }) => name)}::text[])))`;
  const filterContacts = (condition: RawBuilder<unknown>): RawBuilder<JobContact[]> => sql`(
    select coalesce(jsonb_agg(contact order by position), '[]')
    from jsonb_array_elements(contacts) with ordinality as entry (contact, position) where ${condition})`;

  const jobs = await db
    .selectFrom("jobs")
    .select(["id", filterContacts(isPerson).as("removedContacts")])
    .where(isAnyOf("orgId", orgIds))
    .where(sql<boolean>`${filterContacts(isPerson)} <> '[]'`)
    .execute();
  await db
    .updateTable("jobs")
    .set({ contacts: filterContacts(sql`(${isPerson}) is not true`) })
    .where(
      isAnyOf(
        "id",
        jobs.map(({ id }) => id)
      )
    )
    .execute();
  return jobs.flatMap(({ removedContacts }) => removedContacts);
}
