import { insertRows } from "../database/bulkWrites";
import type { MemberContext } from "../http/bindRoute";

export interface AuditEvent {
  /** `<entity>.<verb>`, such as `membership.updated`. */
  action: string;
  subjectId: string;
  details: object;
}

export function recordAuditEvents(
  { db, member, now }: MemberContext,
  events: readonly AuditEvent[]
): Promise<void> {
  const rows = events.map((event) => ({ ...event, orgId: member.orgId, actorId: member.id, at: now }));
  return insertRows(db, "auditEvents", rows);
}
