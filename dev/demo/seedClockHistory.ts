import { randomUUID } from "node:crypto";
import { clockRoutes } from "@crewpost/core/clock/routes";
import type { Punch, PunchInput } from "@crewpost/core/clock/schemas";
import type { Job } from "@crewpost/core/jobs/schemas";
import { scheduleRoutes } from "@crewpost/core/schedule/routes";
import { addDays, getWeekday } from "@crewpost/core/time/dates";
import { addMilliseconds, hourMs, minuteMs } from "@crewpost/core/time/durations";
import { getLocalDate, resolveInstant } from "@crewpost/core/time/zones";
import type { Actor } from "../api/setUpOrganisation";
import { demoTimeZone } from "./demoDirectory";
import type { CrewMember, Demo } from "./seedOrganisation";

const historyDayCount = 21;

/** Sends an on-site punch with the server's clock set to the punch's time. */
export function sendDemoPunch(
  { server }: Demo,
  actor: Actor,
  job: Job,
  fields: Omit<PunchInput, "id" | "jobId">
): Promise<Punch> {
  server.clock.setInstant(fields.at);
  const position = { lat: job.lat + 0.0002, lng: job.lng - 0.0001, accuracyM: 14 };
  return actor.call(clockRoutes.createPunch, {
    body: { id: randomUUID(), jobId: job.id, ...position, ...fields }
  });
}

/** `variation` is a small pseudo-random number that makes a few shifts late or off site. */
async function seedWorkedShift(
  demo: Demo,
  member: CrewMember,
  start: string,
  end: string,
  variation: number
): Promise<void> {
  const job = demo.jobs[member.assignment.sites[0]];
  await demo.admin.call(scheduleRoutes.createShift, {
    body: { id: randomUUID(), jobId: job.id, employeeId: member.id, start, end }
  });

  const arrivalMinutes = variation % 23 === 0 ? 18 : (variation % 9) - 6;
  const offSitePosition = variation % 37 === 0 ? { lat: job.lat + 0.0038 } : {};
  await sendDemoPunch(demo, member, job, {
    type: "in",
    at: addMilliseconds(start, arrivalMinutes * minuteMs),
    ...offSitePosition
  });
  if (member.assignment.durationHours >= 8) {
    const breakStart = addMilliseconds(start, 4 * hourMs + (variation % 20) * minuteMs);
    await sendDemoPunch(demo, member, job, { type: "out", outReason: "break", at: breakStart });
    await sendDemoPunch(demo, member, job, {
      type: "in",
      at: addMilliseconds(breakStart, (variation % 2 ? 15 : 30) * minuteMs)
    });
  }
  await sendDemoPunch(demo, member, job, {
    type: "out",
    at: addMilliseconds(end, ((variation % 7) - 1) * minuteMs)
  });
}

/** Seeds the crew's shifts that have already ended, with their punches. */
export async function seedClockHistory(demo: Demo): Promise<void> {
  const today = getLocalDate(demo.now, demoTimeZone);
  for (let dayOffset = historyDayCount; dayOffset >= 0; dayOffset--) {
    const date = addDays(today, -dayOffset);
    for (const [index, member] of demo.crew.entries()) {
      const { weekdays, startTime, durationHours } = member.assignment;
      const start = resolveInstant(date, startTime, demoTimeZone);
      const end = addMilliseconds(start, durationHours * hourMs);
      if (!weekdays.includes(getWeekday(date)) || addMilliseconds(end, 10 * minuteMs) > demo.now) continue;
      await seedWorkedShift(demo, member, start, end, dayOffset * 31 + index * 17 + 5);
    }
  }
}
