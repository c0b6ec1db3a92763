import { randomUUID } from "node:crypto";
import { deletionRoutes } from "@crewpost/core/deletion/routes";
import type { Demo } from "./seedOrganisation";

export async function seedDeletion({ createMember, jobs }: Demo): Promise<void> {
  const formerContact = await createMember("customer", {
    name: "Walter Lindqvist",
    email: "walter.lindqvist@crewpost.test",
    customerAccountId: jobs.warehouse.customerAccountId
  });
  await formerContact.call(deletionRoutes.requestDeletion, { body: { id: randomUUID() } });
}
