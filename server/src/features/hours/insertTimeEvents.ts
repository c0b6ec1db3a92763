import { randomUUID } from "node:crypto";
import type { PunchValues, TimeEvent } from "@crewpost/core/hours/timeRecords";
import { insertRows } from "../../shared/database/bulkWrites";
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
  const rows = events.map(({ changeId = randomUUID(), reason, originalValues, approval, ...event }) => ({
    ...event,
    changeId,
    reason,
    originalValues,
    approval,
    orgId: member.orgId,
    actorId: member.id,
    createdAt: now
  }));
  await insertRows(db, "timeEvents", rows);
}
