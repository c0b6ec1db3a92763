import { randomUUID } from "node:crypto";
import type { Job } from "@crewpost/core/jobs/schemas";
import type { TestServer } from "./startTestServer";

/** Adds copies of `job` named "Building 0001" and so on, in one statement. */
export async function insertJobCopies(server: TestServer, job: Job, copyCount: number) {
  const { customerName, contacts, scheduledWork, ...columns } = job;
  const rows = Array.from({ length: copyCount }, (_, index) => {
    const jobNumber = String(index + 1).padStart(4, "0");
    return { ...columns, id: randomUUID(), jobNumber, name: `Building ${jobNumber}` };
  });
  await server.db.insertInto("jobs").values(rows).execute();
}
