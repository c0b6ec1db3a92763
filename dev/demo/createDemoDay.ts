import { randomUUID } from "node:crypto";
import { clockRoutes } from "@crewpost/core/clock/routes";
import type { OutReason, PunchInput } from "@crewpost/core/clock/schemas";
import type { PunchOperation } from "@crewpost/core/hours/inputSchemas";
import { hoursRoutes } from "@crewpost/core/hours/routes";
import type { TimeCorrection } from "@crewpost/core/hours/schemas";
import type { Job } from "@crewpost/core/jobs/schemas";
import { resolveInstant } from "@crewpost/core/time/zones";
import { postShift } from "../api/createShifts";
import { demoTimeZone } from "./demoDirectory";
import type { Demo } from "./seedOrganisation";

type PunchFields = Partial<PunchInput> & { job?: Job; receivedTime?: string };

/** Writes one crew member's day, at their first site unless a `job` is given. Times are local `HH:mm`. */
interface DemoDay {
  getInstant(time: string): string;
  addShift(startTime: string, endTime: string): Promise<unknown>;
  addPunch(kind: "in" | OutReason, time: string, fields?: PunchFields): Promise<void>;
  /** `inFields` apply to the clock-in, and its `job` to both punches. */
  addEntry(inTime: string, outTime: string, outReason?: OutReason, inFields?: PunchFields): Promise<void>;
  findPunchId(time: string): Promise<string>;
  changePunches(reason: string, operations: PunchOperation[]): Promise<unknown>;
  requestCorrection(fields: {
    reason: string;
    entryId?: string;
    inAt?: string;
    outAt?: string;
  }): Promise<TimeCorrection>;
}

export function createDemoDay(demo: Demo, firstName: string, date: string): DemoDay {
  const member = demo.crew.find(({ name }) => name.startsWith(firstName));
  if (!member) throw new Error(`demo.crew has nobody with firstName "${firstName}"`);
  const employeeId = member.id;
  const homeJob = demo.jobs[member.assignment.sites[0]];
  const getInstant = (time: string): string => resolveInstant(date, time, demoTimeZone);

  const addPunch: DemoDay["addPunch"] = async (
    kind,
    time,
    { job = homeJob, receivedTime = time, ...fields } = {}
  ) => {
    const typeFields = kind === "in" ? { type: kind } : { type: "out" as const, outReason: kind };
    const position = { lat: job.lat - 0.0003, lng: job.lng + 0.0002, accuracyM: 18 };
    demo.server.clock.setInstant(getInstant(receivedTime));
    const { status, body } = await member.send(clockRoutes.createPunch, {
      body: { id: randomUUID(), jobId: job.id, at: getInstant(time), ...typeFields, ...position, ...fields }
    });
    demo.server.clock.setInstant(null);
    // An `in` before existing entries gets 409, and is accepted when its `out` follows.
    if (status !== 201 && status !== 409)
      throw new Error(`a demo punch got ${status}: ${JSON.stringify(body)}`);
  };

  return {
    getInstant,
    addPunch,
    addShift: (startTime, endTime) =>
      postShift(demo.admin, {
        jobId: homeJob.id,
        employeeId,
        start: getInstant(startTime),
        end: getInstant(endTime)
      }),
    async addEntry(inTime, outTime, outReason = "end_of_shift", inFields = {}) {
      await addPunch("in", inTime, inFields);
      await addPunch(outReason, outTime, { job: inFields.job });
    },
    async findPunchId(time) {
      const { id } = await demo.server.db
        .selectFrom("punches")
        .select("id")
        .where((eb) => eb.and({ employeeId, at: getInstant(time) }))
        .executeTakeFirstOrThrow();
      return id;
    },
    changePunches: (reason, operations) =>
      demo.supervisor.call(hoursRoutes.changePunches, {
        body: { id: randomUUID(), employeeId, reason, operations }
      }),
    requestCorrection: (fields) =>
      member.call(hoursRoutes.createCorrection, {
        body: { id: randomUUID(), jobId: homeJob.id, deviceTime: demo.now, ...fields }
      })
  };
}
