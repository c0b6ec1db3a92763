import { jobTopic } from "@crewpost/core/jobs/routes";
import type { ArchivePreview, Job } from "@crewpost/core/jobs/schemas";
import { getJobInScope } from "../../shared/authorization/scope";
import type { MemberContext } from "../../shared/http/bindRoute";
import { getJob } from "./jobQueries";

const maxPreviewShiftCount = 10;

export async function previewArchive(
  { db, member, now }: MemberContext,
  jobId: string
): Promise<ArchivePreview> {
  await getJobInScope(db, member, jobId);
  const futureShifts = db
    .selectFrom("shifts")
    .where("jobId", "=", jobId)
    .where("startAt", ">", now)
    .where("status", "<>", "cancelled");
  const counts = await futureShifts
    .select(({ fn }) => [
      fn.countAll<number>().as("shiftCount"),
      fn.count<number>("employeeId").distinct().as("employeeCount")
    ])
    .executeTakeFirstOrThrow();
  const nextShifts = await futureShifts
    .leftJoin("memberships", "memberships.id", "shifts.employeeId")
    .select(["shifts.id", "startAt as start", "endAt as end", "memberships.name as employeeName"])
    .orderBy("startAt")
    .limit(maxPreviewShiftCount)
    .execute();
  return { ...counts, nextShifts };
}

/** Changes nothing if the job is already in that state. Restoring does not reinstate cancelled shifts. */
export async function setJobArchived(
  context: MemberContext,
  jobId: string,
  isArchived: boolean
): Promise<Job> {
  const { db, member, now } = context;
  const { archivedAt } = await getJobInScope(db, member, jobId);
  if (isArchived !== (archivedAt !== null)) {
    await db
      .updateTable("jobs")
      .set({ archivedAt: isArchived ? now : null })
      .where("id", "=", jobId)
      .execute();
    if (isArchived) await context.emitEvent("jobArchived", { jobId });
    context.publishChange(jobTopic, { jobId });
  }
  return getJob(db, member, jobId);
}
