import { hasAccess } from "@crewpost/core/api/access";
import { createNotFoundError } from "@crewpost/core/api/errors";
import type { Page, PageQuery } from "@crewpost/core/api/list";
import type { ParsedRouteInput } from "@crewpost/core/api/route";
import { deficiencyRoutes } from "@crewpost/core/deficiencies/routes";
import type { Deficiency, DeficiencyEvent } from "@crewpost/core/deficiencies/schemas";
import { type RawBuilder, type SelectQueryBuilder, sql } from "kysely";
import type { Member } from "../../shared/authorization/authenticateToken";
import { getJobInScope, matchesCustomerScope, matchesJobScope } from "../../shared/authorization/scope";
import type { Db } from "../../shared/database/database";
import { fetchPage } from "../../shared/database/fetchPage";
import type { DB } from "../../shared/database/schema.generated";
import type { MemberContext } from "../../shared/http/bindRoute";

// Evaluated on reading, so that it stays right when an earlier inspection syncs late.
const isRepeat = sql<boolean>`exists (
  select from deficiencies earlier
  where earlier.item_id = deficiencies.item_id and earlier.inspection_id = (
    select (
      select previous.id from inspections previous
      where previous.job_id = own.job_id and previous.template_id = own.template_id
        and (previous.submitted_at, previous.sequence) < (own.submitted_at, own.sequence)
      order by previous.submitted_at desc, previous.sequence desc limit 1)
    from inspections own where own.id = deficiencies.inspection_id))`;

const history = sql<DeficiencyEvent[]>`(
  select json_agg(json_build_object(
    'id', events.id, 'kind', kind, 'note', note, 'photoIds', photo_ids, 'at', format_instant(at),
    'actorName', (select name from memberships where id = events.actor_id),
    'assigneeName', (select name from memberships where id = events.assignee_id)) order by events.sequence)
  from deficiency_events events where deficiency_id = deficiencies.id)`;

const dueDateOrder = ["deficiencies.dueDate", "deficiencies.sequence"] as const;

/** A condition on an unresolved deficiency and its job. The due date ends at midnight in the job's zone. */
export function isPastDueDate(now: string): RawBuilder<boolean> {
  return sql<boolean>`deficiencies.due_date < (${now}::timestamptz at time zone jobs.timezone)::date`;
}

/** A `where` condition on `deficiencies`, each of which belongs to the customer of its inspection. */
export function matchesInspectionCustomer(member: Member): RawBuilder<boolean> {
  return matchesCustomerScope(
    member,
    sql`(select customer_account_id from inspections where id = deficiencies.inspection_id)`
  );
}

/** A `where` condition: the member's own deficiencies and, with the grant, those at the jobs in their scope. */
export function isReadableBy(member: Member): RawBuilder<boolean> {
  const isInScope = sql`${matchesJobScope(member, "deficiencies")} and ${matchesInspectionCustomer(member)}`;
  const hasGrant = hasAccess(member, deficiencyRoutes.listDeficiencies.access);
  const isStaff = member.role !== "customer";
  return sql<boolean>`(${hasGrant} and ${isInScope} or ${isStaff} and deficiencies.assignee_id = ${member.id})`;
}

export function selectDeficiencies(db: Db): SelectQueryBuilder<DB, "deficiencies" | "jobs", Deficiency> {
  return db
    .selectFrom("deficiencies")
    .innerJoin("jobs", "jobs.id", "deficiencies.jobId")
    .selectAll("deficiencies")
    .select([
      "jobs.name as jobName",
      "jobs.timezone",
      sql<string>`(select name from memberships where id = deficiencies.assignee_id)`.as("assigneeName"),
      isRepeat.as("isRepeat"),
      history.as("history")
    ]);
}

export async function canReadDeficiency({ db, member }: MemberContext, id: string): Promise<boolean> {
  const deficiency = await db
    .selectFrom("deficiencies")
    .select("id")
    .where("id", "=", id)
    .where(isReadableBy(member))
    .executeTakeFirst();
  return deficiency !== undefined;
}

export function getDeficiency({ db, member }: MemberContext, id: string): Promise<Deficiency> {
  return selectDeficiencies(db)
    .where("deficiencies.id", "=", id)
    .where(isReadableBy(member))
    .executeTakeFirstOrThrow(() => createNotFoundError("deficiency", id));
}

export async function listDeficiencies(
  { db, member, now }: MemberContext,
  {
    jobId,
    inspectionId,
    filter,
    ...pageQuery
  }: ParsedRouteInput<typeof deficiencyRoutes.listDeficiencies>["query"]
): Promise<Page<Deficiency>> {
  let deficiencies = selectDeficiencies(db)
    .where(matchesJobScope(member, "deficiencies"))
    .where(matchesJobScope(member, "jobs", "id"))
    .where(matchesInspectionCustomer(member));
  if (jobId) {
    await getJobInScope(db, member, jobId);
    deficiencies = deficiencies.where("jobId", "=", jobId);
  }
  if (inspectionId) {
    await db
      .selectFrom("inspections")
      .select("id")
      .where("id", "=", inspectionId)
      .where(matchesJobScope(member, "inspections"))
      .executeTakeFirstOrThrow(() => createNotFoundError("inspection", inspectionId));
    deficiencies = deficiencies.where("inspectionId", "=", inspectionId);
  }
  if (filter) deficiencies = deficiencies.where("resolvedAt", filter === "resolved" ? "is not" : "is", null);
  if (filter === "overdue") deficiencies = deficiencies.where(isPastDueDate(now));
  return filter && filter !== "resolved"
    ? fetchPage(deficiencies, pageQuery, dueDateOrder)
    : fetchPage(deficiencies, pageQuery, ["deficiencies.sequence"], inspectionId ? "asc" : "desc");
}

export function listAssignedDeficiencies(
  { db, member }: MemberContext,
  pageQuery: PageQuery
): Promise<Page<Deficiency>> {
  const deficiencies = selectDeficiencies(db)
    .where("assigneeId", "=", member.id)
    .where("resolvedAt", "is", null);
  return fetchPage(deficiencies, pageQuery, dueDateOrder);
}
