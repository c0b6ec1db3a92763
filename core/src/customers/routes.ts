import { z } from "zod";
import { allowAdmins } from "../api/access";
import { createPageSchema, pageQuerySchema } from "../api/list";
import { defineRoute, type Topic } from "../api/route";
import { jobTopic } from "../jobs/routes";
import { idSchema, nameSchema } from "../values/fields";

export const customerAccountSchema = z.object({ id: idSchema, name: nameSchema });
export type CustomerAccount = z.output<typeof customerAccountSchema>;

export const customerAccountTopic: Topic = { name: "customerAccounts", access: allowAdmins() };

export const customerRoutes = {
  listCustomerAccounts: defineRoute({
    method: "GET",
    path: "/customer-accounts",
    summary: "Lists customer accounts by name",
    access: allowAdmins(),
    query: pageQuerySchema,
    response: createPageSchema(customerAccountSchema.extend({ jobCount: z.int() })),
    topics: [customerAccountTopic, jobTopic]
  }),
  createCustomerAccount: defineRoute({
    method: "POST",
    path: "/customer-accounts",
    summary: "Creates a customer account",
    access: allowAdmins(),
    body: customerAccountSchema,
    status: 201,
    idempotent: true,
    response: customerAccountSchema,
    topics: [customerAccountTopic]
  }),
  updateCustomerAccount: defineRoute({
    method: "PUT",
    path: "/customer-accounts/:id",
    summary: "Renames a customer account",
    access: allowAdmins(),
    body: customerAccountSchema.omit({ id: true }),
    response: customerAccountSchema,
    topics: [customerAccountTopic, jobTopic]
  })
};
