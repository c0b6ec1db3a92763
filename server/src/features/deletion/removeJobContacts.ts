import { getRouteId } from "@crewpost/core/api/route";
import { jobRoutes } from "@crewpost/core/jobs/routes";
import type { JobContact } from "@crewpost/core/jobs/schemas";
import { type RawBuilder, sql } from "kysely";
import type { Db } from "../../shared/database/database";
import { isAnyOf } from "../../shared/database/expressions";

/** One of the sets of details under which a person is known. */
export interface Identity {
  name: string;
  email: string;
  phone: string | null;
}

/** A phone number identifies a person only together with their name, because it may be a shared line. */
function excludeContacts(
  contacts: RawBuilder<unknown>,
  identities: readonly Identity[]
): RawBuilder<JobContact[]> {
  const isPerson = sql`contact->>'email' = any(${identities.map(({ email }) => email)})
    or contact->>'phone' = any(${identities.map(({ phone }) => phone)})
      and fold_text(contact->>'name') in (select fold_text(unnest(${identities.map(({ name }) => name)}::text[])))`;
  return sql`(
    select coalesce(jsonb_agg(contact order by position), '[]')
    from jsonb_array_elements(${contacts}) with ordinality as entry (contact, position)
    where (${isPerson}) is not true)`;
}

/** Removes a person from the site contacts of the organisations' jobs, and of the stored responses to their creation. */
export async function removeJobContacts(
  db: Db,
  orgIds: readonly string[],
  identities: readonly Identity[]
): Promise<void> {
  const keptContacts = excludeContacts(sql`contacts`, identities);
  await db
    .updateTable("jobs")
    .set({ contacts: keptContacts })
    .where(isAnyOf("orgId", orgIds))
    .where(sql<boolean>`contacts <> ${keptContacts}`)
    .execute();

  const keptReceiptContacts = excludeContacts(sql`response->'contacts'`, identities);
  await db
    .updateTable("writeReceipts")
    .set({ response: sql`jsonb_set(response, '{contacts}', ${keptReceiptContacts})` })
    .where("routeId", "=", getRouteId(jobRoutes.createJob))
    .where("id", "in", db.selectFrom("jobs").select("id").where(isAnyOf("orgId", orgIds)))
    .where(sql<boolean>`response->'contacts' <> ${keptReceiptContacts}`)
    .execute();
}
