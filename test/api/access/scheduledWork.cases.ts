import { randomUUID } from "node:crypto";
import { scheduledWorkRoutes } from "@crewpost/core/scheduledWork/routes";
import { defineAccessCase } from "./accessCase";

const fields = { title: "Wax the lobby", frequency: "quarterly", startDate: "2027-01-20" } as const;

async function arrangeWork({ admin, job }) {
  const { id } = await admin.call(scheduledWorkRoutes.createScheduledWork, {
    body: { ...fields, id: randomUUID(), jobId: job.id }
  });
  return { actor: admin, params: { id } };
}

export default [
  defineAccessCase(scheduledWorkRoutes.createScheduledWork, ({ admin, job }) => ({
    actor: admin,
    body: { ...fields, id: randomUUID(), jobId: job.id }
  })),
  defineAccessCase(scheduledWorkRoutes.updateScheduledWork, async (fixture) => ({
    ...(await arrangeWork(fixture)),
    body: fields
  })),
  defineAccessCase(scheduledWorkRoutes.deleteScheduledWork, arrangeWork)
];
