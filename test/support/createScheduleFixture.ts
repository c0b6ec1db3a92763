import { randomUUID } from "node:crypto";
import { clockRoutes } from "@crewpost/core/clock/routes";
import { postShift } from "@crewpost/dev/api/createShifts";
import { setUpOrganisation } from "@crewpost/dev/api/setUpOrganisation";
import type { Database } from "@crewpost/server/shared/database/database";
import type { TestServer } from "./startTestServer";
import { waitUntil } from "./waitUntil";

/** The instant of a Chicago wall-clock time in January 2027. The 12th is a Tuesday. */
export function buildInstant(time: string, dayOfMonth = 12) {
  return new Date(`2027-01-${dayOfMonth}T${time}-06:00`).toISOString();
}

/** Waits until the worker has delivered every push and mail that has not failed. */
export function waitForTasks({ pool }: Database) {
  return waitUntil(
    async () =>
      (await pool.query("select from graphile_worker.jobs where last_error is null")).rowCount === 0,
    "the worker's tasks"
  );
}

/** A new organisation with one job, its supervisor and two employees. */
export async function createScheduleFixture(server: TestServer) {
  const organisation = await setUpOrganisation(server);
  const job = await organisation.createJob();
  const createEmployee = (name: string, fields = {}) =>
    organisation.createMember("employee", { name, jobIds: [job.id], ...fields });
  return {
    ...organisation,
    job,
    createEmployee,
    supervisor: await organisation.createMember("supervisor", { jobIds: [job.id] }),
    ana: await createEmployee("Ana Ruiz", { phone: "+13125550142" }),
    ben: await createEmployee("Ben Cole"),
    /** A null `employee` creates an open shift. */
    createShift: (employee, startTime: string, endTime: string, { dayOfMonth = 12, jobId = job.id } = {}) =>
      postShift(organisation.admin, {
        jobId,
        employeeId: employee?.id,
        start: buildInstant(startTime, dayOfMonth),
        end: buildInstant(endTime, endTime > startTime ? dayOfMonth : dayOfMonth + 1)
      }),
    sendPunch: (employee, type: "in" | "out", time: string, fields = {}) =>
      employee.call(clockRoutes.createPunch, {
        body: {
          id: randomUUID(),
          jobId: job.id,
          type,
          at: buildInstant(time),
          lat: job.lat,
          lng: job.lng,
          ...fields
        }
      }),
    /** The pushes sent to `actor` since the previous call, as "title | body". */
    async takePushes(actor) {
      await waitForTasks(server.dependencies.database);
      const pushes = server.pushGateway.sends.filter(({ userIds }) => userIds.includes(actor.userId));
      for (const push of pushes) push.userIds = push.userIds.filter((userId) => userId !== actor.userId);
      return pushes.map(({ title, body }) => `${title} | ${body}`.replace(/\s/g, " "));
    }
  };
}
