import type { MemberContext } from "../http/bindRoute";

interface AuditEvent {
  /** `<entity>.<verb>`, such as `membership.updated`. */
  action: string;
  subjectId: string;
  details: object;
}

export async function recordAuditEvents(
  { db, member, now }: MemberContext,
  events: readonly AuditEvent[]
): Promise<void> {
  if (events.length === 0) return;
  await db
    .insertInto("auditEvents")
    .values(
      events.map((event) => ({
        ...event,
        details: JSON.stringify(event.details),
        orgId: member.orgId,
        actorId: member.id,
        at: now
      }))
    )
    .execute();
}
