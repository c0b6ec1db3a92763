import type { Membership } from "@crewpost/core/memberships/schemas";
import type { AuditEvent } from "../../shared/audit/recordAuditEvents";

type MembershipAccess = Pick<
  Membership,
  "id" | "role" | "grants" | "jobIds" | "customerAccountId" | "active"
>;

export function isActiveStaff({ active, role }: Pick<Membership, "active" | "role">): boolean {
  return active && role !== "customer";
}

export function buildAccessAuditEvent(
  action: string,
  { id, role, grants, jobIds, customerAccountId, active }: MembershipAccess
): AuditEvent {
  return { action, subjectId: id, details: { role, grants, jobIds, customerAccountId, active } };
}
