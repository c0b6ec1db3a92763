import { jobTopic } from "@crewpost/core/jobs/routes";
import { membershipTopic } from "@crewpost/core/memberships/routes";
import { recordAuditEvents } from "../../shared/audit/recordAuditEvents";
import type { MemberContext } from "../../shared/http/bindRoute";
import { isActiveStaff } from "../memberships/membershipAccess";
import { requireRemainingAdmin } from "../memberships/membershipWrites";
import { eraseContactDetails } from "./eraseContactDetails";

export async function eraseMembership(context: MemberContext, membershipId: string): Promise<void> {
  const { db, now } = context;
  const { orgId, userId, role, active } = await db
    .selectFrom("memberships")
    .select(["orgId", "userId", "role", "active"])
    .where("id", "=", membershipId)
    .executeTakeFirstOrThrow();
  await eraseContactDetails(db, { membershipId, userId }, now);
  if (role === "admin") await requireRemainingAdmin(db, orgId);
  if (isActiveStaff({ active, role })) await context.emitEvent("staffRemoved", { membershipId });
  await context.emitEvent("membershipErased", { membershipId });
  await recordAuditEvents(context, [{ action: "membership.erased", subjectId: membershipId, details: {} }]);
  context.publishChange(membershipTopic);
  context.publishChange(jobTopic);
  context.revalidateSockets({ userId });
}
