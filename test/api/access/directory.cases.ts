import { randomUUID } from "node:crypto";
import { customerRoutes } from "@crewpost/core/customers/routes";
import { membershipRoutes } from "@crewpost/core/memberships/routes";
import { defineAccessCase } from "./accessCase";

const person = { name: "Ana", role: "employee", grants: ["clock"], jobIds: [] };

export default [
  defineAccessCase(customerRoutes.updateCustomerAccount, ({ admin, job }) => ({
    actor: admin,
    params: { id: job.customerAccountId },
    body: { name: "Renamed" }
  })),
  defineAccessCase(membershipRoutes.createMembership, ({ admin, job }) => ({
    actor: admin,
    body: { ...person, id: randomUUID(), email: "ana@example.com", jobIds: [job.id] }
  })),
  defineAccessCase(membershipRoutes.listStaffOptions, ({ supervisor, job }) => ({
    actor: supervisor,
    query: { jobId: job.id }
  })),
  defineAccessCase(membershipRoutes.getMembership, ({ admin, employee }) => ({
    actor: admin,
    params: { id: employee.id }
  })),
  defineAccessCase(membershipRoutes.updateMembership, ({ admin, employee }) => ({
    actor: admin,
    params: { id: employee.id },
    body: person
  })),
  defineAccessCase(membershipRoutes.setMembershipActive, ({ admin, employee }) => ({
    actor: admin,
    params: { id: employee.id },
    body: { active: false }
  })),
  defineAccessCase(membershipRoutes.sendInvitation, ({ admin, employee }) => ({
    actor: admin,
    params: { id: employee.id }
  }))
];
