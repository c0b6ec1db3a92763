import { noShowDelayMs } from "@crewpost/core/attendance/buildAttendanceRecords";
import { shiftTopic } from "@crewpost/core/schedule/routes";
import { addMilliseconds, hourMs } from "@crewpost/core/time/durations";
import type { Language } from "@crewpost/core/values/fields";
import { sql } from "kysely";
import type { Db } from "../../shared/database/database";
import type { ServerDependencies } from "../../shared/dependencies";
import { type NotificationText, notifyMembers } from "../../shared/push/notifyMembers";
import { listJobSupervisorIds } from "../../shared/push/recipients";
import { createChangeMessage } from "../../shared/realtime/busMessages";
import { defineTask } from "../../shared/tasks/defineTask";
import { isUninvited } from "../memberships/invitations";
import { type DescribedShift, describeShift } from "../schedule/shiftTexts";
import { isShiftUnpunched } from "./isShiftUnpunched";
import { loadAttendanceRecords } from "./loadAttendanceRecords";

/** A shift that began longer ago, such as one entered afterwards or missed during an outage, raises no alert. */
const maxAlertAgeMs = 2 * hourMs;

interface CandidateJob {
  id: string;
  orgId: string;
  jobName: string;
  timezone: string;
  lateThresholdMinutes: number;
  shiftIds: string[];
}

function listCandidateJobs(db: Db, now: string): Promise<CandidateJob[]> {
  return db
    .selectFrom("organisations")
    .innerJoin("shifts", "shifts.orgId", "organisations.id")
    .innerJoin("jobs", "jobs.id", "shifts.jobId")
    .innerJoin("memberships", "memberships.id", "shifts.employeeId")
    .select(["jobs.id", "jobs.orgId", "jobs.name as jobName", "jobs.timezone", "lateThresholdMinutes"])
    .select(sql<string[]>`array_agg(shifts.id)`.as("shiftIds"))
    .where("licenceActive", "=", true)
    .where("shifts.status", "in", ["scheduled", "covered"])
    .where((eb) =>
      eb.between("startAt", addMilliseconds(now, -maxAlertAgeMs), addMilliseconds(now, -noShowDelayMs))
    )
    .where("noShowAlertedAt", "is", null)
    .where((eb) => eb.not(isUninvited))
    .where(isShiftUnpunched)
    .groupBy(["jobs.id", "organisations.id"])
    .execute();
}

function buildAlertText(name: string, shift: DescribedShift): Record<Language, NotificationText> {
  return {
    en: {
      title: `No punch received from ${name}`,
      body: `${describeShift(shift, "en")}. If they have no signal, their punch may still arrive.`
    },
    es: {
      title: `No se recibió la marcación de ${name}`,
      body: `${describeShift(shift, "es")}. Si no tiene señal, su marcación aún puede llegar.`
    }
  };
}

/** Returns whether it sent an alert. */
async function alertJobNoShows(
  db: Db,
  dependencies: ServerDependencies,
  job: CandidateJob,
  now: string
): Promise<boolean> {
  const [attendance] = await loadAttendanceRecords(db, [job], {
    now,
    lateThresholdMinutes: job.lateThresholdMinutes
  });
  let hasAlerted = false;
  for (const { id, name, status, scheduled, reliefName } of attendance?.records ?? []) {
    if (status !== "absent" || !job.shiftIds.includes(id) || !name || !scheduled || reliefName) continue;
    // Of several processes that get here for one shift, only the first updates its row.
    const { numUpdatedRows } = await db
      .updateTable("shifts")
      .set({ noShowAlertedAt: now })
      .where("id", "=", id)
      .where("noShowAlertedAt", "is", null)
      .executeTakeFirstOrThrow();
    if (numUpdatedRows === 0n) continue;
    await notifyMembers(
      { db, dependencies },
      {
        orgId: job.orgId,
        membershipIds: await listJobSupervisorIds(db, job.id, "attendance.view"),
        text: buildAlertText(name, { ...job, ...scheduled }),
        alsoByMail: true,
        screen: "Attendance"
      }
    );
    hasAlerted = true;
  }
  return hasAlerted;
}

export const alertNoShowsTask = defineTask({
  name: "alertNoShows",
  schedule: "* * * * *",
  async run(dependencies) {
    const { db } = dependencies.database;
    const now = dependencies.clock.getInstant();
    for (const job of await listCandidateJobs(db, now)) {
      if (
        await db.transaction().execute((transaction) => alertJobNoShows(transaction, dependencies, job, now))
      )
        dependencies.eventBus.publish(createChangeMessage(job.orgId, shiftTopic, { jobId: job.id }));
    }
  }
});
