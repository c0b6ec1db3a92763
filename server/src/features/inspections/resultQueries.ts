import { createNotFoundError } from "@crewpost/core/api/errors";
import type { Page } from "@crewpost/core/api/list";
import type { JobQuality, JobResults, RankingQuery } from "@crewpost/core/inspections/schemas";
import { type AreaTotal, calculateAreaScores } from "@crewpost/core/inspections/scoring";
import { addMilliseconds, dayMs } from "@crewpost/core/time/durations";
import { type RawBuilder, type SelectQueryBuilder, sql } from "kysely";
import { matchesCustomerScope, matchesJobScope } from "../../shared/authorization/scope";
import { fetchPage } from "../../shared/database/fetchPage";
import type { DB } from "../../shared/database/schema.generated";
import type { MemberContext } from "../../shared/http/bindRoute";
import { isPastDueDate, matchesInspectionCustomer } from "../deficiencies/deficiencyQueries";

const meanPct = sql`round(avg(overall_pct::numeric), 2)::float8`;

/** A `from` clause for the inspections of the outer query's job in the period. */
function buildPeriodSource({ member, now }: MemberContext, periodDays: number): RawBuilder<unknown> {
  return sql`inspections
    where job_id = jobs.id and submitted_at > ${addMilliseconds(now, -periodDays * dayMs)}
      and ${matchesCustomerScope(member, sql.ref("inspections.customerAccountId"))}`;
}

function selectJobQuality(
  context: MemberContext,
  periodDays: number
): SelectQueryBuilder<DB, "jobs", JobQuality> {
  const { db, member, now } = context;
  const inspections = buildPeriodSource(context, periodDays);
  const unresolvedDeficiencies = sql`deficiencies
    where job_id = jobs.id and resolved_at is null and ${matchesInspectionCustomer(member)}`;
  return db
    .selectFrom("jobs")
    .select([
      "id",
      "name",
      sql<number | null>`(select ${meanPct} from ${inspections})`.as("averagePct"),
      sql<number>`(select count(*) from ${inspections})`.as("inspectionCount"),
      sql<number>`(select count(*) from ${unresolvedDeficiencies})`.as("openCount"),
      sql<number>`(select count(*) from ${unresolvedDeficiencies} and ${isPastDueDate(now)})`.as(
        "overdueCount"
      )
    ])
    .where(matchesJobScope(member, "jobs", "id"));
}

export function listJobRanking(
  context: MemberContext,
  { periodDays, order, ...pageQuery }: RankingQuery
): Promise<Page<JobQuality>> {
  const sign = sql.lit(order === "highest" ? -1 : 1);
  const rankKey = sql`(select coalesce(${sign} * ${meanPct}, 'infinity') from ${buildPeriodSource(context, periodDays)})`;
  const jobs = selectJobQuality(context, periodDays).where("archivedAt", "is", null);
  return fetchPage(jobs, pageQuery, [rankKey, "sortName", "id"]);
}

export async function getJobResults(
  context: MemberContext,
  jobId: string,
  periodDays: number
): Promise<JobResults> {
  const inspections = buildPeriodSource(context, periodDays);
  const trend = sql<JobResults["trend"]>`(
    select coalesce(json_agg(days order by date), '[]')
    from (select (submitted_at at time zone jobs.timezone)::date as date, ${meanPct} as pct from ${inspections} group by 1) days)`;
  const areaTotals = sql<AreaTotal[][]>`(select coalesce(json_agg(area_totals), '[]') from ${inspections})`;
  const results = await selectJobQuality(context, periodDays)
    .select([trend.as("trend"), areaTotals.as("areaTotals")])
    .where("id", "=", jobId)
    .executeTakeFirstOrThrow(() => createNotFoundError("job", jobId));
  const areas = calculateAreaScores(results.areaTotals.flat())
    .flatMap(({ area, pct }) => (pct === null ? [] : { area, pct }))
    .sort((left, right) => left.pct - right.pct);
  return { ...results, areas };
}
