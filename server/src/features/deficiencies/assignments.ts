import { createFieldError, createNotFoundError } from "@crewpost/core/api/errors";
import { deficiencyTopic } from "@crewpost/core/deficiencies/routes";
import type { Assignment, Deficiency } from "@crewpost/core/deficiencies/schemas";
import { groupBy } from "@crewpost/core/values/groupBy";
import { getEmployeeInScope } from "../../shared/authorization/scope";
import { isAnyOf } from "../../shared/database/expressions";
import type { MemberContext } from "../../shared/http/bindRoute";
import { notifyMembers } from "../../shared/push/notifyMembers";
import { listJobSupervisorIds } from "../../shared/push/recipients";
import { isReadableBy } from "./deficiencyQueries";

type DeficiencyRow = Pick<Deficiency, "id" | "jobId" | "area" | "itemText" | "assigneeId">;

/** The job's supervisor, or else an admin. Among several it is the caller, if they are one. */
export async function getDefaultAssigneeId({ db, member }: MemberContext, jobId: string): Promise<string> {
  const candidateIds = await listJobSupervisorIds(db, jobId);
  const assigneeId = candidateIds.includes(member.id) ? member.id : candidateIds[0];
  if (!assigneeId) throw new Error(`job ${jobId} has no active supervisor or admin`);
  return assigneeId;
}

/** Tells the assignee, in one notification, of deficiencies that are now theirs. */
export async function announceAssignment(
  context: MemberContext,
  assigneeId: string,
  deficiencies: readonly DeficiencyRow[]
): Promise<void> {
  for (const { jobId, assigneeId: previousId } of deficiencies)
    context.publishChange(deficiencyTopic, { jobId, membershipIds: [previousId, assigneeId] });
  const [first] = deficiencies;
  if (!first || assigneeId === context.member.id) return;

  const count = deficiencies.length;
  const body = deficiencies
    .slice(0, 3)
    .map(({ area, itemText }) => `${area}: ${itemText}`)
    .join("\n");
  await notifyMembers(context, {
    orgId: context.member.orgId,
    membershipIds: [assigneeId],
    ...(count === 1
      ? { screen: "DeficiencyDetail", params: { deficiencyId: first.id } }
      : { screen: "AssignedDeficiencyList" }),
    text: {
      en: { title: count === 1 ? "A deficiency to fix" : `${count} deficiencies to fix`, body },
      es: { title: count === 1 ? "Una deficiencia por corregir" : `${count} deficiencias por corregir`, body }
    }
  });
}

async function storeAssignment(
  context: MemberContext,
  deficiencies: readonly DeficiencyRow[],
  { assigneeId, dueDate }: Omit<Assignment, "deficiencyIds">
): Promise<void> {
  if (deficiencies.length === 0) return;
  const { db, member, now } = context;
  const ids = deficiencies.map(({ id }) => id);
  await db
    .updateTable("deficiencies")
    .set({ assigneeId, dueDate: dueDate ?? undefined })
    .where(isAnyOf("id", ids))
    .execute();
  const event = { orgId: member.orgId, kind: "assigned", actorId: member.id, assigneeId, at: now } as const;
  await db
    .insertInto("deficiencyEvents")
    .values(ids.map((deficiencyId) => ({ ...event, deficiencyId })))
    .execute();
  await announceAssignment(context, assigneeId, deficiencies);
}

export async function assignDeficiencies(context: MemberContext, assignment: Assignment): Promise<void> {
  const { db, member } = context;
  const { deficiencyIds, assigneeId, dueDate } = assignment;
  const deficiencies = await db
    .selectFrom("deficiencies")
    .selectAll()
    .where(isAnyOf("id", deficiencyIds))
    .where(isReadableBy(member))
    .orderBy("sequence")
    .forNoKeyUpdate()
    .execute();
  const unknownId = deficiencyIds.find((id) => !deficiencies.some((deficiency) => deficiency.id === id));
  if (unknownId) throw createNotFoundError("deficiency", unknownId);
  if (!(await getEmployeeInScope(db, member, assigneeId)).active)
    throw createFieldError("assigneeId", "assignee_inactive", `membership ${assigneeId} has active false`);

  const changedDeficiencies = deficiencies.filter(
    (deficiency) =>
      deficiency.status !== "resolved" &&
      (deficiency.assigneeId !== assigneeId || (dueDate !== null && deficiency.dueDate !== dueDate))
  );
  await storeAssignment(context, changedDeficiencies, assignment);
}

/** Returns the unresolved deficiencies of someone who has left to each job's default assignee. */
export async function releaseDeficiencies(context: MemberContext, membershipId: string): Promise<void> {
  const deficiencies = await context.db
    .selectFrom("deficiencies")
    .selectAll()
    .where("assigneeId", "=", membershipId)
    .where("resolvedAt", "is", null)
    .orderBy("sequence")
    .forNoKeyUpdate()
    .execute();
  for (const [jobId, jobDeficiencies] of groupBy(deficiencies, (deficiency) => deficiency.jobId)) {
    await storeAssignment(context, jobDeficiencies, {
      assigneeId: await getDefaultAssigneeId(context, jobId),
      dueDate: null
    });
  }
}
