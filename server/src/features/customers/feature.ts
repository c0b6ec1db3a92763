import { createNotFoundError } from "@crewpost/core/api/errors";
import { customerAccountTopic, customerRoutes } from "@crewpost/core/customers/routes";
import { jobTopic } from "@crewpost/core/jobs/routes";
import { sql } from "kysely";
import { fetchPage } from "../../shared/database/fetchPage";
import type { ServerFeature } from "../../shared/feature";
import { bindRoute } from "../../shared/http/bindRoute";

export const customersFeature: ServerFeature = {
  routes: [
    bindRoute(customerRoutes.listCustomerAccounts, ({ db, member, query }) => {
      const jobCount = sql<number>`(select count(*) from jobs where customer_account_id = customer_accounts.id and archived_at is null)`;
      const accounts = db
        .selectFrom("customerAccounts")
        .select(["id", "name", jobCount.as("jobCount")])
        .where("orgId", "=", member.orgId);
      return fetchPage(accounts, query, [sql`fold_text(name)`, "id"]);
    }),

    bindRoute(customerRoutes.createCustomerAccount, async ({ db, member, body, publishChange }) => {
      await db
        .insertInto("customerAccounts")
        .values({ ...body, orgId: member.orgId })
        .execute();
      publishChange(customerAccountTopic);
      return body;
    }),

    bindRoute(customerRoutes.updateCustomerAccount, ({ db, member, params, body, publishChange }) => {
      publishChange(jobTopic);
      return db
        .updateTable("customerAccounts")
        .set(body)
        .where("orgId", "=", member.orgId)
        .where("id", "=", params.id)
        .returningAll()
        .executeTakeFirstOrThrow(() => createNotFoundError("customer account", params.id));
    })
  ]
};
