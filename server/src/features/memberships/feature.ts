import { HttpError } from "@crewpost/core/api/errors";
import { membershipRoutes, membershipTopic } from "@crewpost/core/memberships/routes";
import type { Membership } from "@crewpost/core/memberships/schemas";
import { recordAuditEvents } from "../../shared/audit/recordAuditEvents";
import { getJobInScope, matchesPeopleScope } from "../../shared/authorization/scope";
import { selectJobMemberIds } from "../../shared/authorization/selectJobMemberIds";
import { fetchPage } from "../../shared/database/fetchPage";
import type { ServerFeature } from "../../shared/feature";
import { bindRoute, type MemberContext } from "../../shared/http/bindRoute";
import { inviteMembers, sendInvitationTask } from "./invitations";
import { buildAccessAuditEvent, isActiveStaff } from "./membershipAccess";
import { getMembership, listMemberships, listOwnMemberships } from "./membershipQueries";
import { insertMemberships, requireRemainingAdmin, updateMemberships } from "./membershipWrites";

/** Audits a membership's new access, announces the change and returns the membership. */
async function announceMembership(context: MemberContext, id: string, action: string): Promise<Membership> {
  const membership = await getMembership(context.db, context.member.orgId, id);
  await recordAuditEvents(context, [buildAccessAuditEvent(action, membership)]);
  context.publishChange(membershipTopic);
  context.revalidateSockets({ userId: membership.userId });
  return membership;
}

async function changeMembership(
  context: MemberContext,
  id: string,
  applyChange: () => Promise<unknown>
): Promise<Membership> {
  const previous = await getMembership(context.db, context.member.orgId, id);
  await applyChange();
  if (previous.role === "admin") await requireRemainingAdmin(context.db, previous.orgId);
  const membership = await announceMembership(context, id, "membership.updated");
  if (isActiveStaff(previous) && !isActiveStaff(membership))
    await context.emitEvent("staffRemoved", { membershipId: id });
  return membership;
}

export const membershipsFeature: ServerFeature = {
  routes: [
    bindRoute(membershipRoutes.listOwnMemberships, async ({ db, user }) => ({
      items: await listOwnMemberships(db, user.id),
      nextCursor: null
    })),

    bindRoute(membershipRoutes.listMemberships, ({ db, member, query }) =>
      listMemberships(db, member.orgId, query)
    ),

    bindRoute(membershipRoutes.listStaffOptions, async ({ db, member, query: { jobId, ...pageQuery } }) => {
      let staff = db
        .selectFrom("memberships")
        .select(["id", "name", "role", "employeeNumber"])
        .where(matchesPeopleScope(member, "memberships", "id"))
        .where("role", "<>", "customer")
        .where("active", "=", true);
      if (jobId) {
        await getJobInScope(db, member, jobId);
        staff = staff.where("id", "in", selectJobMemberIds([jobId]));
      }
      return fetchPage(staff, pageQuery, ["sortName", "id"]);
    }),

    bindRoute(membershipRoutes.getMembership, ({ db, member, params }) =>
      getMembership(db, member.orgId, params.id)
    ),

    bindRoute(membershipRoutes.createMembership, async (context) => {
      const { db, member, body, now } = context;
      await insertMemberships(db, member.orgId, [body]);
      await inviteMembers(db, [body.id], now);
      return announceMembership(context, body.id, "membership.created");
    }),

    bindRoute(membershipRoutes.updateMembership, (context) => {
      const { params, body } = context;
      return changeMembership(context, params.id, () =>
        updateMemberships(context, [{ ...body, id: params.id }])
      );
    }),

    bindRoute(membershipRoutes.setMembershipActive, (context) => {
      const { db, params, body } = context;
      return changeMembership(context, params.id, () =>
        db.updateTable("memberships").set(body).where("id", "=", params.id).execute()
      );
    }),

    bindRoute(membershipRoutes.sendInvitation, async ({ db, member, params, now }) => {
      const membership = await getMembership(db, member.orgId, params.id);
      if (!membership.active)
        throw new HttpError(409, "membership_inactive", `membership ${params.id} has active false`);
      await inviteMembers(db, [params.id], now);
      return { ...membership, invitedAt: now };
    })
  ],
  tasks: [sendInvitationTask],
  constraintErrors: {
    memberships_user_key: { code: "already_member", field: "email" },
    memberships_employee_number_key: { code: "employee_number_taken", field: "employeeNumber" }
  }
};
