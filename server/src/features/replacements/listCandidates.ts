import type { Page } from "@crewpost/core/api/list";
import { getCredentialStatus } from "@crewpost/core/compliance/credentialStatus";
import { getWorkweek } from "@crewpost/core/hours/workweeks";
import type { replacementRoutes } from "@crewpost/core/replacements/routes";
import type { ReplacementCandidate } from "@crewpost/core/replacements/schemas";
import { getLocalDate } from "@crewpost/core/time/zones";
import { sql } from "kysely";
import { matchesPeopleScope } from "../../shared/authorization/scope";
import { matchesPersonSearch } from "../../shared/database/expressions";
import { fetchPage } from "../../shared/database/fetchPage";
import type { HandlerContext } from "../../shared/http/bindRoute";
import { contactPhoneExpression } from "../memberships/membershipQueries";
import { matchesInterval } from "../schedule/shiftColumns";
import { getShiftDetail } from "../schedule/shiftQueries";

export async function listCandidates(
  context: HandlerContext<typeof replacementRoutes.listCandidates>
): Promise<Page<ReplacementCandidate>> {
  const { db, member, now, params, query } = context;
  const shift = await getShiftDetail(context, params.id);
  const shiftDate = getLocalDate(shift.start, shift.timezone);
  const week = getWorkweek(getLocalDate(shift.start, member.organisation.timezone), member.organisation);
  const remainingTime = { start: shift.start > now ? shift.start : now, end: shift.end };

  const staffShifts = db
    .selectFrom("shifts")
    .select("employeeId")
    .where(matchesPeopleScope(member, "shifts"));
  const workloads = staffShifts
    .select(
      sql<number>`date_part('epoch', sum(least(end_at, ${week.end}) - greatest(start_at, ${week.start})))::int`.as(
        "seconds"
      )
    )
    .where(matchesInterval(week))
    .groupBy("employeeId");
  const bookedIds = staffShifts.where("employeeId", "is not", null).where(matchesInterval(remainingTime));
  const nonCompliantIds = db
    .selectFrom("credentials")
    .select("employeeId")
    .where(matchesPeopleScope(member, "credentials"))
    .where("expiresOn", "<", shiftDate);
  const weeklySeconds = sql<number>`coalesce(workloads.seconds, 0)`;

  let candidates = db
    .selectFrom("memberships")
    .leftJoin(workloads.as("workloads"), "workloads.employeeId", "memberships.id")
    .select([
      "id",
      "name",
      "role",
      "employeeNumber",
      contactPhoneExpression.as("phone"),
      weeklySeconds.as("weeklySeconds"),
      sql<string | null>`(select min(expires_on) from credentials where employee_id = memberships.id)`.as(
        "expiresOn"
      ),
      sql<ReplacementCandidate["offerState"]>`(
        select case bool_and(is_dismissed) when true then 'declined' when false then 'pending' end
        from replacement_offers join replacement_offer_recipients on offer_id = replacement_offers.id
        where shift_id = ${shift.id} and status = 'open' and employee_id = memberships.id)`.as("offerState")
    ])
    .where(matchesPeopleScope(member, "memberships", "id"))
    .where("active", "=", true)
    .where("role", "in", ["employee", "supervisor"])
    .where("id", "<>", member.id)
    .where("id", "not in", bookedIds);
  if (query.search) candidates = candidates.where(matchesPersonSearch(query.search));

  const page = await fetchPage(candidates, query, [
    sql`(memberships.id in ${nonCompliantIds})`,
    weeklySeconds,
    "sortName",
    "id"
  ]);
  const items = page.items.map(({ expiresOn, ...candidate }): ReplacementCandidate => ({
    ...candidate,
    credentialStatus: expiresOn ? getCredentialStatus(expiresOn, shiftDate) : "valid"
  }));
  return { ...page, items };
}
