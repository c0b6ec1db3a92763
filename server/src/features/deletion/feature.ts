import { createNotFoundError } from "@crewpost/core/api/errors";
import { type DeletionRequest, deletionRoutes, deletionTopic } from "@crewpost/core/deletion/routes";
import type { SelectQueryBuilder } from "kysely";
import { fetchPage } from "../../shared/database/fetchPage";
import type { DB } from "../../shared/database/schema.generated";
import type { ServerFeature } from "../../shared/feature";
import { bindRoute, type MemberContext } from "../../shared/http/bindRoute";
import { notifyMembers } from "../../shared/push/notifyMembers";
import { eraseMembership } from "./eraseMembership";

function selectRequests({
  db,
  member
}: MemberContext): SelectQueryBuilder<DB, "deletionRequests" | "memberships", DeletionRequest> {
  return db
    .selectFrom("deletionRequests")
    .innerJoin("memberships", "memberships.id", "deletionRequests.membershipId")
    .selectAll("deletionRequests")
    .select(["name", "role", "employeeNumber"])
    .where("deletionRequests.orgId", "=", member.orgId);
}

function getRequest(context: MemberContext, id: string): Promise<DeletionRequest> {
  return selectRequests(context)
    .where("deletionRequests.id", "=", id)
    .executeTakeFirstOrThrow(() => createNotFoundError("deletion request", id));
}

async function notifyAdmins(context: MemberContext): Promise<void> {
  const { orgId, id: requesterId, name } = context.member;
  const admins = await context.db
    .selectFrom("memberships")
    .select("id")
    .where("orgId", "=", orgId)
    .where("role", "=", "admin")
    .where("id", "<>", requesterId)
    .execute();
  await notifyMembers(context, {
    orgId,
    membershipIds: admins.map(({ id }) => id),
    screen: "DeletionRequestList",
    text: {
      en: { title: "Data deletion request", body: `${name} asked for their data to be deleted.` },
      es: { title: "Solicitud de eliminación de datos", body: `${name} pidió que se eliminen sus datos.` }
    }
  });
}

export const deletionFeature: ServerFeature = {
  routes: [
    bindRoute(deletionRoutes.getOwnDeletionRequest, async (context) => ({
      request:
        (await selectRequests(context).where("membershipId", "=", context.member.id).executeTakeFirst()) ??
        null
    })),

    bindRoute(deletionRoutes.requestDeletion, async (context) => {
      const { db, member, body, now } = context;
      await db
        .insertInto("deletionRequests")
        .values({ id: body.id, orgId: member.orgId, membershipId: member.id, requestedAt: now })
        .execute();
      await notifyAdmins(context);
      context.publishChange(deletionTopic, { membershipIds: [member.id] });
      return getRequest(context, body.id);
    }),

    bindRoute(deletionRoutes.withdrawDeletionRequest, async ({ db, member, publishChange }) => {
      await db
        .deleteFrom("deletionRequests")
        .where("membershipId", "=", member.id)
        .where("status", "=", "pending")
        .execute();
      publishChange(deletionTopic, { membershipIds: [member.id] });
      return {};
    }),

    bindRoute(deletionRoutes.listDeletionRequests, (context) => {
      const { query } = context;
      return fetchPage(
        selectRequests(context).where("status", "=", query.status),
        query,
        ["requestedAt", "deletionRequests.id"],
        query.status === "pending" ? "asc" : "desc"
      );
    }),

    bindRoute(deletionRoutes.completeDeletionRequest, async (context) => {
      const { db, member, params, now } = context;
      const completedRequest = await db
        .updateTable("deletionRequests")
        .set({ status: "done", completedAt: now })
        .where((eb) => eb.and({ id: params.id, orgId: member.orgId, status: "pending" }))
        .returning("membershipId")
        .executeTakeFirst();
      if (completedRequest) await eraseMembership(context, completedRequest.membershipId);
      context.publishChange(deletionTopic);
      return getRequest(context, params.id);
    })
  ],
  constraintErrors: {
    deletion_requests_membership_key: { code: "deletion_already_requested" },
    memberships_erased_check: { code: "membership_erased" }
  }
};
