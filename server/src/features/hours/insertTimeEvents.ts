import type { PunchValues, TimeEvent } from "@crewpost/core/hours/timeRecords";
import { sql } from "kysely";
import type { MemberContext } from "../../shared/http/bindRoute";

export type NewTimeEvent = Pick<TimeEvent, "punchId" | "action" | "punchValues"> &
  Partial<Pick<TimeEvent, "changeId" | "reason" | "originalValues" | "approval">>;

export function pickPunchValues({ at, jobId, outReason }: PunchValues): PunchValues {
  return { at, jobId, outReason };
}

/** An event without a `changeId` is a change of its own. */
export async function insertTimeEvents(
  { db, member, now }: MemberContext,
  events: readonly NewTimeEvent[]
): Promise<void> {
  await sql`
    insert into time_events (
      org_id, actor_id, created_at, change_id, punch_id, action, reason, punch_values, original_values, approval)
    select ${member.orgId}, ${member.id}, ${now}, coalesce("changeId", gen_random_uuid()), "punchId", action, reason,
      "punchValues", "originalValues", approval
    from json_to_recordset(${JSON.stringify(events)}) as event(
      "changeId" uuid, "punchId" uuid, action time_action, reason text,
      "punchValues" jsonb, "originalValues" jsonb, approval jsonb)`.execute(db);
}
