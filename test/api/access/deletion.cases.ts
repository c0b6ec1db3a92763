import { randomUUID } from "node:crypto";
import { deletionRoutes } from "@crewpost/core/deletion/routes";
import { defineAccessCase } from "./accessCase";

export default [
  defineAccessCase(deletionRoutes.completeDeletionRequest, async ({ admin, employee }) => {
    const { id } = await employee.call(deletionRoutes.requestDeletion, { body: { id: randomUUID() } });
    return { actor: admin, params: { id } };
  })
];
