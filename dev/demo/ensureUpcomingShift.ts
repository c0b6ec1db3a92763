import { getClockState } from "@crewpost/core/clock/clockState";
import { clockRoutes } from "@crewpost/core/clock/routes";
import { addMilliseconds, hourMs, minuteMs } from "@crewpost/core/time/durations";
import { postShift } from "../api/createShifts";
import { type Actor, createActor } from "../api/setUpOrganisation";
import type { LocalServer } from "../server/startLocalServer";
import { testLogins } from "../testLogins";
import { simulateAttendance } from "./simulateAttendance";

const startGranularityMs = 15 * minuteMs;

export async function getDemoActor(server: LocalServer, email: string): Promise<Actor> {
  const { id } = await server.db
    .selectFrom("memberships")
    .select("id")
    .where("invitedEmail", "=", email)
    .executeTakeFirstOrThrow();
  return createActor(server, id);
}

async function createUpcomingShift(server: LocalServer, admin: Actor): Promise<void> {
  const now = server.clock.getInstant();
  const start = new Date(
    Math.ceil((Date.parse(now) + 10 * minuteMs) / startGranularityMs) * startGranularityMs
  ).toISOString();
  const end = addMilliseconds(start, 6 * hourMs);
  const employee = await getDemoActor(server, testLogins.employee.email);
  const { punches, shifts } = await employee.call(clockRoutes.getClockStatus);
  const [job] = (await employee.call(clockRoutes.listClockJobs)).items;
  if (
    !job ||
    getClockState(punches, now).kind !== "clocked_out" ||
    shifts.some((shift) => shift.start > now && shift.start <= start)
  )
    return;

  for (const { id, start: shiftStart } of shifts.filter((shift) => shift.end > now && shift.start < end)) {
    const wasWorked = shiftStart < now && punches.some((punch) => punch.shiftId === id);
    await server.db
      .updateTable("shifts")
      .set(wasWorked ? { endAt: now } : { status: "cancelled", isDetached: true })
      .where("id", "=", id)
      .execute();
  }
  await postShift(admin, { jobId: job.id, employeeId: employee.id, start, end });
}

/**
 * Gives the test employee, unless clocked in, a shift that starts within 25 minutes, and puts the rest of the crew to
 * work. Edited demo data may prevent either.
 */
export async function ensureUpcomingShift(server: LocalServer): Promise<void> {
  try {
    const admin = await getDemoActor(server, testLogins.admin.email);
    await createUpcomingShift(server, admin);
    await simulateAttendance(server, admin);
  } catch (error) {
    console.warn(`The demo's current shifts were not updated: ${(error as Error).message}`);
  }
}
