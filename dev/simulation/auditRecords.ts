import type { Db } from "@crewpost/server/shared/database/database";
import { sql } from "kysely";

/** One thing that a write stores. `key` is its kind and an id, such as "punch 7f3c…". */
export interface AuditRecord {
  key: string;
  /** The phone's time, if the record has one. */
  time: string | null;
  content: string;
}

/** Each list holds record keys. */
export interface AuditFindings {
  lost: string[];
  duplicated: string[];
  wrongTime: string[];
  wrongContent: string[];
  misnumbered: string[];
}

const selectStoredRecords = sql<AuditRecord>`
  select 'punch ' || id as key, at as time, type || ' ' || status as content from punches
  union all select 'ticket ' || id, device_time, notes from tickets
  union all select 'task ' || (task ->> 'id'), null, id::text from tickets, jsonb_array_elements(tasks) task
  union all select 'completion ' || id, completed_at, total::text from tickets where completed_at is not null
  union all select 'signature ' || signatures.id, signed_at, tickets.id::text
    from signatures left join tickets on signature_id = signatures.id
  union all select 'request ' || id || ' ' || (entry ->> 'status'), (entry ->> 'at')::timestamptz, description
    from requests, jsonb_array_elements(history) entry
  union all select 'inspection ' || id, submitted_at, overall_pct::text from inspections
  union all select 'deficiency ' || inspection_id, null, score::text from deficiencies
  union all select 'file ' || files.id, null, coalesce(inspection_id, owner_id)::text
    from files left join deficiencies on deficiencies.id = owner_id
  union all select 'photo ' || unnest(photo_ids), null, id::text from tickets
  union all select 'photo ' || unnest(photo_ids), null, id::text from requests
  union all select 'photo ' || (score ->> 'photo'), null, id::text
    from inspections, jsonb_array_elements(scores) score where score ->> 'photo' is not null`;

const selectMisnumberedTickets = sql<{ key: string }>`
  select 'ticket ' || id as key
  from (select id, number, row_number() over (order by number) as position from tickets) numbered
  where number <> position`;

/** Compares what the phones recorded with the tables, read directly so that no API code can hide a difference. */
export async function auditRecords(db: Db, expectedRecords: readonly AuditRecord[]): Promise<AuditFindings> {
  const unmatchedRecords = new Map(expectedRecords.map((record) => [record.key, record]));
  const findings: AuditFindings = {
    lost: [],
    duplicated: [],
    wrongTime: [],
    wrongContent: [],
    misnumbered: []
  };
  for (const { key, time, content } of (await selectStoredRecords.execute(db)).rows) {
    const expected = unmatchedRecords.get(key);
    unmatchedRecords.delete(key);
    if (!expected) findings.duplicated.push(key);
    else if (expected.time !== time) findings.wrongTime.push(key);
    else if (expected.content !== content) findings.wrongContent.push(key);
  }
  const misnumberedTickets = await selectMisnumberedTickets.execute(db);
  return {
    ...findings,
    lost: [...unmatchedRecords.keys()],
    misnumbered: misnumberedTickets.rows.map(({ key }) => key)
  };
}
