import { importColumns } from "@crewpost/core/imports/columns";
import { importRoutes } from "@crewpost/core/imports/routes";
import { membershipTopic } from "@crewpost/core/memberships/routes";
import { convertToSnakeCase } from "@crewpost/core/values/text";
import { createCsvFile } from "../../shared/csv/createCsvFile";
import type { ServerFeature } from "../../shared/feature";
import { bindRoute } from "../../shared/http/bindRoute";
import { inviteMembers, selectUninvitedMembers } from "../memberships/invitations";
import { planBalanceImport } from "./planBalanceImport";
import { planJobImport } from "./planJobImport";
import { planPeopleImport } from "./planPeopleImport";
import { planScheduleImport } from "./planScheduleImport";
import { runImport } from "./runImport";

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
