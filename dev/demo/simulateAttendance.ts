// Keeps the demo's Attendance alive at any hour, by punching for the staff who have no test login.
import { randomUUID } from "node:crypto";
import { getClockState } from "@crewpost/core/clock/clockState";
import { clockRoutes } from "@crewpost/core/clock/routes";
import { scheduleRoutes } from "@crewpost/core/schedule/routes";
import type { Shift } from "@crewpost/core/schedule/schemas";
import { addMilliseconds, dayMs, hourMs, minuteMs } from "@crewpost/core/time/durations";
import { shiftColumns } from "@crewpost/server/features/schedule/shiftColumns";
import { postShift } from "../api/createShifts";
import { type Actor, createActor } from "../api/setUpOrganisation";
import type { LocalServer } from "../server/startLocalServer";
import { demoCrew, demoSites } from "./demoDirectory";

const quarterHourMs = 15 * minuteMs;
const usualArrivalMinutes = -3;
const maxBackfillMs = 7 * dayMs;

/** These people have no weekly shifts, and are always due at the tower. `arrivalMinutes` is null for the no-show. */
export const onCallStaff = [
  {
    name: "Lucía Navarro",
    email: "lucia.navarro@crewpost.test",
    employeeNumber: "0451",
    phone: "+13125550161",
    arrivalMinutes: -4
  },
  {
    name: "Marcus Bell",
    email: "marcus.bell@crewpost.test",
    employeeNumber: "0452",
    phone: "+13125550162",
    arrivalMinutes: 18
  },
  {
    name: "Devon Carter",
    email: "devon.carter@crewpost.test",
    employeeNumber: "0453",
    phone: "+13125550163",
    arrivalMinutes: null
  }
];

async function ensureShiftInProgress(admin: Actor, employee: Actor, now: string): Promise<void> {
  const { shifts } = await employee.call(clockRoutes.getClockStatus);
  const tower = (await employee.call(clockRoutes.listClockJobs)).items.find(
    ({ name }) => name === demoSites.tower.name
  );
  const start = new Date((Math.floor(Date.parse(now) / quarterHourMs) - 2) * quarterHourMs).toISOString();
  const end = addMilliseconds(start, 6 * hourMs);
  if (!tower || shifts.some((shift) => shift.end > now && shift.start < end)) return;

  const previousEnd = addMilliseconds(start, -quarterHourMs);
  for (const shift of shifts.filter((candidate) => candidate.end > previousEnd && candidate.end <= now))
    await admin.call(scheduleRoutes.updateShift, {
      params: { id: shift.id },
      body: { ...shift, end: previousEnd }
    });
  await postShift(admin, { jobId: tower.id, employeeId: employee.id, start, end });
}

/** Sends those of a shift's two punches that are due and would follow the employee's latest punch. */
async function punchShift(
  employee: Actor,
  shift: Shift & { lat: number; lng: number },
  arrivalMinutes: number,
  now: string
): Promise<void> {
  const { jobId, lat, lng } = shift;
  const sendPunch = (type: "in" | "out", at: string): Promise<unknown> =>
    employee.call(clockRoutes.createPunch, {
      body: { id: randomUUID(), jobId, type, at, lat, lng, accuracyM: 12 }
    });
  const { kind, lastPunch } = getClockState((await employee.call(clockRoutes.getClockStatus)).punches, now);
  const arrival = addMilliseconds(shift.start, arrivalMinutes * minuteMs);
  const isArriving = kind === "clocked_out" && arrival < now && arrival > (lastPunch?.at ?? "");
  if (isArriving) await sendPunch("in", arrival);
  if (shift.end < now && (isArriving || (kind === "working" && lastPunch.shiftId === shift.id)))
    await sendPunch("out", shift.end);
}

export async function simulateAttendance(server: LocalServer, admin: Actor): Promise<void> {
  const now = server.clock.getInstant();
  const names = [...demoCrew.filter(({ email }) => !email), ...onCallStaff].map(({ name }) => name);
  const members = await server.db
    .selectFrom("memberships")
    .select("id")
    .where((eb) => eb.and({ orgId: admin.orgId, active: true }))
    .where("name", "in", names)
    .execute();

  for (const { id } of members) {
    const employee = await createActor(server, id);
    const onCallPerson = onCallStaff.find(({ name }) => name === employee.name);
    if (onCallPerson) await ensureShiftInProgress(admin, employee, now);
    if (onCallPerson?.arrivalMinutes === null) continue;
    const shifts = await server.db
      .selectFrom("shifts")
      .innerJoin("jobs", "jobs.id", "shifts.jobId")
      .select([...shiftColumns, "lat", "lng"])
      .where("employeeId", "=", id)
      .where("status", "<>", "cancelled")
      .where((eb) => eb.between("startAt", addMilliseconds(now, -maxBackfillMs), now))
      // The seeded history belongs to no series, and keeps its deliberate gaps.
      .$if(!onCallPerson, (query) => query.where("seriesId", "is not", null))
      .orderBy("startAt")
      .execute();
    for (const shift of shifts)
      await punchShift(employee, shift, onCallPerson?.arrivalMinutes ?? usualArrivalMinutes, now);
  }
}
