import { createFieldError, createNotFoundError } from "@crewpost/core/api/errors";
import {
  applyStatusChange,
  countRemainingDeficiencyPhotos,
  deficiencyTransitions,
  getDefaultDueDate
} from "@crewpost/core/deficiencies/deficiencyRules";
import { deficiencyTopic } from "@crewpost/core/deficiencies/routes";
import type { Deficiency, StatusChange } from "@crewpost/core/deficiencies/schemas";
import { maxPhotosPerRecord } from "@crewpost/core/files/schemas";
import { clampToNow } from "@crewpost/core/time/clampToNow";
import { sql } from "kysely";
import { requireAccess } from "../../shared/authorization/scope";
import { attachFiles } from "../../shared/files/fileOwners";
import type { MemberContext } from "../../shared/http/bindRoute";
import { announceAssignment, getDefaultAssigneeId } from "./assignments";
import { isReadableBy, selectDeficiencies } from "./deficiencyQueries";

/** A former assignee may still report their work, because their phone may have been offline since the reassignment. */
async function lockDeficiency(
  { db, member }: MemberContext,
  id: string,
  allowsFormerAssignee: boolean
): Promise<Deficiency> {
  const wasAssignee = sql<boolean>`exists (
    select from deficiency_events where deficiency_id = deficiencies.id and assignee_id = ${member.id})`;
  await db
    .selectFrom("deficiencies")
    .select("id")
    .where("id", "=", id)
    .where((eb) => eb.or([isReadableBy(member), ...(allowsFormerAssignee ? [wasAssignee] : [])]))
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => createNotFoundError("deficiency", id));
  return selectDeficiencies(db).where("deficiencies.id", "=", id).executeTakeFirstOrThrow();
}

export async function changeStatus(
  context: MemberContext,
  id: string,
  change: StatusChange
): Promise<Deficiency> {
  const { db, member, now } = context;
  const previous = await lockDeficiency(context, id, change.status !== "open");
  const transition = deficiencyTransitions[change.status];
  requireAccess(member, transition.access);

  const at = clampToNow(change.deviceTime, now);
  const deficiency = applyStatusChange(previous, { ...change, deviceTime: at }, member.name);
  if (countRemainingDeficiencyPhotos(deficiency) < 0)
    throw createFieldError(
      "photoIds",
      "too_many_deficiency_photos",
      `deficiency ${id} would exceed ${maxPhotosPerRecord} photos`
    );
  await attachFiles(context, { type: "deficiency", id }, change.photoIds);

  const { jobId, timezone, status, resolvedAt, reopenCount } = deficiency;
  const assignment =
    reopenCount > previous.reopenCount
      ? { assigneeId: await getDefaultAssigneeId(context, jobId), dueDate: getDefaultDueDate(now, timezone) }
      : undefined;
  await db
    .updateTable("deficiencies")
    .set({ status, resolvedAt, reopenCount, ...assignment })
    .where("id", "=", id)
    .execute();
  await db
    .insertInto("deficiencyEvents")
    .values({
      id: change.id,
      orgId: member.orgId,
      deficiencyId: id,
      kind: transition.eventKind,
      actorId: member.id,
      assigneeId: assignment?.assigneeId,
      note: change.note,
      photoIds: change.photoIds,
      at
    })
    .execute();

  if (assignment) await announceAssignment(context, assignment.assigneeId, [previous]);
  else context.publishChange(deficiencyTopic, { jobId, membershipIds: [previous.assigneeId] });
  return deficiency;
}
