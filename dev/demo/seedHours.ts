// The exceptions are extra daytime work of people whose shifts are at night, so they clash with no other demo data.
import { hoursRoutes } from "@crewpost/core/hours/routes";
import { addDays } from "@crewpost/core/time/dates";
import { addMilliseconds, hourMs } from "@crewpost/core/time/durations";
import { getLocalDate } from "@crewpost/core/time/zones";
import { createDemoDay } from "./createDemoDay";
import { demoTimeZone } from "./demoDirectory";
import type { Demo } from "./seedOrganisation";

async function seedPunchExceptions(demo: Demo, date: string): Promise<void> {
  await createDemoDay(demo, "Samuel", date).addShift("10:00", "14:00");

  const forgottenOut = createDemoDay(demo, "Agnieszka", date);
  await forgottenOut.addShift("08:00", "11:00");
  await forgottenOut.addPunch("in", "08:22");
  await forgottenOut.addPunch("end_of_shift", "14:40", { lat: demo.jobs.tower.lat + 0.011 });

  const noPosition = { lat: null, lng: null, accuracyM: null };
  const deniedLocation = createDemoDay(demo, "Thanh", date);
  await deniedLocation.addPunch("in", "09:02", { ...noPosition, locationError: "permission_denied" });
  await deniedLocation.addPunch("end_of_shift", "12:00", { ...noPosition, selfReported: true });

  await createDemoDay(demo, "Rosa", date).addEntry("09:30", "12:10", "end_of_shift", { accuracyM: 900 });
  await createDemoDay(demo, "Yusuf", date).addEntry("10:00", "12:30", "end_of_shift", {
    locationMocked: true
  });

  const slowClock = createDemoDay(demo, "José", date);
  await slowClock.addEntry("11:05", "14:30", "end_of_shift", {
    sentAt: slowClock.getInstant("11:05"),
    receivedTime: "12:05"
  });

  const secondPhone = createDemoDay(demo, "Darnell", date);
  await secondPhone.addEntry("11:00", "13:00");
  await secondPhone.addPunch("end_of_shift", "13:35");
}

async function seedGapExceptions(demo: Demo, date: string): Promise<void> {
  const { plaza, school } = demo.jobs;
  await createDemoDay(demo, "Agnieszka", date).addEntry("09:00", "11:30", "break");

  const unpaidGap = createDemoDay(demo, "Rosa", date);
  await unpaidGap.addEntry("09:00", "11:00");
  await unpaidGap.addEntry("11:35", "13:30", "end_of_shift", { job: school });

  const mistakenTap = createDemoDay(demo, "Thanh", date);
  await mistakenTap.addEntry("09:00", "10:14", "travel");
  await mistakenTap.addEntry("10:15", "12:00");

  const voidedEntry = createDemoDay(demo, "Yusuf", date);
  await voidedEntry.addEntry("09:00", "11:00", "travel");
  await voidedEntry.addEntry("11:05", "11:10", "end_of_shift", { job: plaza });
  await voidedEntry.addEntry("11:40", "14:00", "end_of_shift", { job: plaza });
  await voidedEntry.changePunches("Tapped by mistake on the bus", [
    { action: "void", punchId: await voidedEntry.findPunchId("11:05") },
    { action: "void", punchId: await voidedEntry.findPunchId("11:10") }
  ]);
}

async function seedReviewExceptions(demo: Demo, date: string): Promise<void> {
  const lapsedApproval = createDemoDay(demo, "José", date);
  await lapsedApproval.addEntry("11:00", "12:00", "travel");
  await demo.supervisor.call(hoursRoutes.approveEntry, {
    params: { entryId: await lapsedApproval.findPunchId("11:00") },
    body: {
      start: lapsedApproval.getInstant("11:00"),
      paidUntil: lapsedApproval.getInstant("12:00"),
      exceptions: ["no_return"]
    }
  });
  await lapsedApproval.addEntry("12:30", "14:00", "end_of_shift", { job: demo.jobs.plaza });

  const overlap = createDemoDay(demo, "Darnell", date);
  await overlap.addEntry("10:00", "14:30");
  await overlap.addEntry("13:00", "14:00", "end_of_shift", { job: demo.jobs.tower });
  await overlap.changePunches("The gate log shows 11:45", [
    { action: "edit", punchId: await overlap.findPunchId("14:30"), at: overlap.getInstant("11:45") }
  ]);
}

async function seedCorrections(demo: Demo, date: string): Promise<void> {
  const answeredDay = createDemoDay(demo, "María", addDays(date, -1));
  await answeredDay.addEntry("10:20", "12:00", "travel");
  await answeredDay.addEntry("12:25", "14:00", "end_of_shift", { job: demo.jobs.plaza });
  const { id } = await answeredDay.requestCorrection({
    entryId: await answeredDay.findPunchId("10:20"),
    inAt: answeredDay.getInstant("10:00"),
    reason: "I unloaded the floor machine before I remembered to clock in."
  });
  await demo.supervisor.call(hoursRoutes.answerCorrection, {
    params: { correctionId: id },
    body: { status: "accepted", reason: "The dock log shows 10:00" }
  });

  const pendingDay = createDemoDay(demo, "María", date);
  await pendingDay.addEntry("11:00", "13:00");
  await pendingDay.requestCorrection({
    entryId: await pendingDay.findPunchId("11:00"),
    outAt: pendingDay.getInstant("13:30"),
    reason: "Security called me back for a spill in the lobby."
  });
}

async function approveWeek(
  { supervisor }: Demo,
  weekStart: string,
  includesExceptions: boolean
): Promise<void> {
  await supervisor.call(hoursRoutes.approveWeek, { body: { weekStart } });
  if (!includesExceptions) return;
  const { items } = await supervisor.call(hoursRoutes.listTimesheets, {
    query: { weekStart, status: "exception" }
  });
  for (const row of items.flatMap(({ rows }) => rows).filter(({ kind }) => kind === "entry"))
    await supervisor.call(hoursRoutes.approveEntry, { params: { entryId: row.id }, body: row });
}

export async function seedHours(demo: Demo): Promise<void> {
  const lastFinishedDaytime = getLocalDate(addMilliseconds(demo.now, -16 * hourMs), demoTimeZone);
  // Early in a workweek, the previous one holds the exceptions and stays unapproved.
  const firstExceptionDate = addDays(lastFinishedDaytime, -2);
  for (const weekCount of [3, 2, 1])
    await approveWeek(demo, addDays(firstExceptionDate, -7 * weekCount), weekCount > 1);

  await seedPunchExceptions(demo, lastFinishedDaytime);
  await seedGapExceptions(demo, addDays(lastFinishedDaytime, -1));
  await seedReviewExceptions(demo, addDays(lastFinishedDaytime, -1));
  await seedCorrections(demo, lastFinishedDaytime);
}
