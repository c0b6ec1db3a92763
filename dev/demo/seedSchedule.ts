import { randomUUID } from "node:crypto";
import { replacementRoutes } from "@crewpost/core/replacements/routes";
import { listSeriesOccurrences, resolveShiftInterval } from "@crewpost/core/schedule/shiftTimes";
import { addDays, createUtcDayjs, getWeekStart } from "@crewpost/core/time/dates";
import { getLocalDate } from "@crewpost/core/time/zones";
import { postShift, postShiftSeries } from "../api/createShifts";
import { demoTimeZone } from "./demoDirectory";
import type { CrewMember, Demo } from "./seedOrganisation";
import { onCallStaff } from "./simulateAttendance";

const saturday = 6;

/** Continues the member's history. A shift in progress is included, unless a test login would have to clock in for it. */
async function seedSeries({ server, admin, jobs, now }: Demo, { id, assignment }: CrewMember): Promise<void> {
  const { weekdays, startTime, durationHours, sites, email } = assignment;
  const endTime = createUtcDayjs(`2000-01-01T${startTime}`).add(durationHours, "hour").format("HH:mm");
  const pattern = { weekdays, startTime, endTime, endDate: null };
  const today = getLocalDate(now, demoTimeZone);
  const firstOccurrence = listSeriesOccurrences(
    pattern,
    addDays(today, -1),
    addDays(today, 7),
    demoTimeZone
  ).find(({ start }) =>
    createUtcDayjs(start)
      .add(email ? 0 : durationHours, "hour")
      .isAfter(now)
  );
  if (!firstOccurrence) return;
  server.clock.setInstant(firstOccurrence.start < now ? firstOccurrence.start : now);
  await postShiftSeries(admin, {
    ...pattern,
    jobId: jobs[sites[0]].id,
    employeeId: id,
    startDate: firstOccurrence.seriesDate
  });
}

export async function seedSchedule(demo: Demo): Promise<void> {
  const { jobs, supervisor, employee, guard } = demo;
  for (const { arrivalMinutes, ...person } of onCallStaff)
    await demo.createMember("employee", { ...person, jobIds: [jobs.tower.id, jobs.plaza.id] });
  for (const member of demo.crew) await seedSeries(demo, member);
  demo.server.clock.setInstant(null);

  const nextSaturday = getWeekStart(addDays(getLocalDate(demo.now, demoTimeZone), 8), saturday);
  const offeredShift = await postShift(supervisor, {
    jobId: jobs.plaza.id,
    ...resolveShiftInterval(nextSaturday, { startTime: "12:00", endTime: "16:00" }, demoTimeZone)
  });
  await supervisor.call(replacementRoutes.createOffer, {
    body: { id: randomUUID(), shiftId: offeredShift.id, employeeIds: [employee.id, guard.id] }
  });
  await postShift(supervisor, {
    jobId: jobs.tower.id,
    ...resolveShiftInterval(addDays(nextSaturday, 1), { startTime: "22:00", endTime: "06:00" }, demoTimeZone)
  });
}
