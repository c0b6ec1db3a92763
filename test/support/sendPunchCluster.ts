import { randomUUID } from "node:crypto";
import { clockRoutes } from "@crewpost/core/clock/routes";
import type { Job } from "@crewpost/core/jobs/schemas";
import { addMilliseconds, hourMs } from "@crewpost/core/time/durations";
import type { OrganisationBuilder } from "@crewpost/dev/api/setUpOrganisation";

/** Three new employees work the hour before `end`, punching at latitude `lat` on the job's meridian. Returns them. */
export function sendPunchCluster(organisation: OrganisationBuilder, job: Job, end: string, lat: number) {
  const fields = { jobId: job.id, lat, lng: job.lng, accuracyM: 10 };
  return Promise.all(
    Array.from({ length: 3 }, async () => {
      const employee = await organisation.createMember("employee", { jobIds: [job.id] });
      for (const punch of [
        { type: "in", at: addMilliseconds(end, -hourMs) },
        { type: "out", at: end }
      ] as const)
        await employee.call(clockRoutes.createPunch, { body: { id: randomUUID(), ...fields, ...punch } });
      return employee;
    })
  );
}
