import { importColumns } from "@crewpost/core/imports/columns";
import { importRoutes } from "@crewpost/core/imports/routes";
import { membershipTopic } from "@crewpost/core/memberships/routes";
import { convertToSnakeCase } from "@crewpost/core/values/text";
import type { SelectQueryBuilder } from "kysely";
import { createCsvFile } from "../../shared/csv/createCsvFile";
import type { DB } from "../../shared/database/schema.generated";
import type { ServerFeature } from "../../shared/feature";
import { bindRoute, type MemberContext } from "../../shared/http/bindRoute";
import { inviteMembers } from "../memberships/invitations";
import { planBalanceImport } from "./planBalanceImport";
import { planJobImport } from "./planJobImport";
import { planPeopleImport } from "./planPeopleImport";
import { planScheduleImport } from "./planScheduleImport";
import { runImport } from "./runImport";

function selectUninvitedMembers({
  db,
  member
}: MemberContext): SelectQueryBuilder<DB, "memberships", object> {
  return db
    .selectFrom("memberships")
    .where("orgId", "=", member.orgId)
    .where("active", "=", true)
    .where("invitedAt", "is", null)
    .where("openedAt", "is", null);
}

export const importsFeature: ServerFeature = {
  routes: [
    bindRoute(importRoutes.jobs, (context) => runImport(context, importColumns.jobs, planJobImport)),

    bindRoute(importRoutes.people, (context) => runImport(context, importColumns.people, planPeopleImport)),

    bindRoute(importRoutes.schedules, (context) =>
      runImport(context, importColumns.schedules, planScheduleImport)
    ),

    bindRoute(importRoutes.balances, (context) =>
      runImport(context, importColumns.balances, planBalanceImport)
    ),

    bindRoute(importRoutes.getTemplate, async ({ query: { kind } }) =>
      createCsvFile(`${kind}.csv`, Object.keys(importColumns[kind]).map(convertToSnakeCase), [])
    ),

    bindRoute(importRoutes.countPendingInvitations, (context) =>
      selectUninvitedMembers(context)
        .select((eb) => eb.fn.countAll<number>().as("personCount"))
        .executeTakeFirstOrThrow()
    ),

    bindRoute(importRoutes.sendPendingInvitations, async (context) => {
      const members = await selectUninvitedMembers(context).select("id").forNoKeyUpdate().execute();
      const membershipIds = members.map(({ id }) => id);
      await inviteMembers(context.db, membershipIds, context.now);
      context.publishChange(membershipTopic);
      return { personCount: membershipIds.length };
    })
  ]
};
