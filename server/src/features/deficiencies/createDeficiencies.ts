import { getDefaultDueDate } from "@crewpost/core/deficiencies/deficiencyRules";
import { deficiencyTopic } from "@crewpost/core/deficiencies/routes";
import type { ScoredItem } from "@crewpost/core/inspections/schemas";
import { attachFiles } from "../../shared/files/fileOwners";
import type { MemberContext } from "../../shared/http/bindRoute";
import { announceAssignment, getDefaultAssigneeId } from "./assignments";

/** Creates one deficiency for each failed item. It owns the item's photo, so that its assignee can see it. */
export async function createDeficiencies(
  context: MemberContext,
  { id: inspectionId, submittedAt }: { id: string; submittedAt: string },
  job: { id: string; timezone: string },
  failedItems: readonly (ScoredItem & { score: number })[]
): Promise<void> {
  const { db, member, now } = context;
  // Even an inspection without failures changes which of a later one's deficiencies are repeats.
  context.publishChange(deficiencyTopic, { jobId: job.id });
  if (failedItems.length === 0) return;

  const { orgId } = member;
  const assigneeId = await getDefaultAssigneeId(context, job.id);
  const sharedFields = {
    orgId,
    jobId: job.id,
    inspectionId,
    assigneeId,
    dueDate: getDefaultDueDate(now, job.timezone)
  };
  const deficiencies = await db
    .insertInto("deficiencies")
    .values(
      failedItems.map(({ text, photo, ...item }) => ({
        ...sharedFields,
        ...item,
        itemText: text,
        beforePhotoId: photo
      }))
    )
    .returningAll()
    .execute();
  const event = { orgId, kind: "created", actorId: member.id, assigneeId, at: submittedAt } as const;
  await db
    .insertInto("deficiencyEvents")
    .values(deficiencies.map(({ id }) => ({ ...event, deficiencyId: id })))
    .execute();
  for (const { id, beforePhotoId } of deficiencies)
    if (beforePhotoId) await attachFiles(context, { type: "deficiency", id }, [beforePhotoId]);
  await announceAssignment(context, assigneeId, deficiencies);
}
