import { randomUUID } from "node:crypto";
import { complianceRoutes } from "@crewpost/core/compliance/routes";
import { defineAccessCase } from "./accessCase";

const buildCredential = (employee) => ({
  id: randomUUID(),
  employeeId: employee.id,
  name: "CPR",
  expiresOn: "2027-06-30"
});

async function createCredential(admin, employee) {
  const { id } = await admin.call(complianceRoutes.createCredential, { body: buildCredential(employee) });
  return { id };
}

export default [
  defineAccessCase(complianceRoutes.getEmployeeCompliance, ({ supervisor, employee }) => ({
    actor: supervisor,
    params: { employeeId: employee.id }
  })),
  defineAccessCase(complianceRoutes.createCredential, ({ admin, employee }) => ({
    actor: admin,
    body: buildCredential(employee)
  })),
  defineAccessCase(complianceRoutes.updateCredential, async ({ admin, employee }) => ({
    actor: admin,
    params: await createCredential(admin, employee),
    body: buildCredential(employee)
  })),
  defineAccessCase(complianceRoutes.deleteCredential, async ({ admin, employee }) => ({
    actor: admin,
    params: await createCredential(admin, employee)
  }))
];
