import type { Page, PageQuery } from "@crewpost/core/api/list";
import type { SurveyAssignment } from "@crewpost/core/surveys/schemas";
import { getLocalDate } from "@crewpost/core/time/zones";
import { sql } from "kysely";
import { jsonArrayFrom } from "kysely/helpers/postgres";
import { matchesJobScope } from "../../shared/authorization/scope";
import { isAnyOf } from "../../shared/database/expressions";
import { fetchPage } from "../../shared/database/fetchPage";
import type { MemberContext } from "../../shared/http/bindRoute";
import { selectResponses } from "./responseQueries";
import { questionsColumn, selectSurveys } from "./surveyQueries";
import { matchesReadableResponses, matchesRespondentJobs, matchesSurveyAudience } from "./surveyVisibility";

export async function listAssignments(
  { db, member, now }: MemberContext,
  pageQuery: PageQuery
): Promise<Page<SurveyAssignment>> {
  const jobs = db
    .selectFrom("surveyJobs")
    .innerJoin("jobs", "jobs.id", "surveyJobs.jobId")
    .select(["jobs.id", "jobs.name", "jobs.timezone"])
    .where("surveyJobs.surveyId", "=", sql.ref<string>("surveys.id"))
    .where(matchesRespondentJobs(member))
    .where(matchesJobScope(member, "jobs", "id"))
    .where("jobs.archivedAt", "is", null)
    .orderBy("jobs.sortName");
  const today = getLocalDate(now, member.organisation.timezone);
  const isOpenToMember = sql`closed_at is null and coalesce(closes_on >= ${today}, true)
    and ${matchesSurveyAudience(member)} and exists ${jobs}`;
  const awaitsSignature = sql`surveys.id in (
    select survey_id from survey_responses join survey_versions answered using (survey_id)
    where membership_id = ${member.id} and answered.version = survey_version
      and answered.requires_signature and signature_id is null)`;
  // A customer who answered as staff, or for another account, can neither read that response nor give a second.
  const hasUnreadableResponse = sql`surveys.id in (
    select survey_id from survey_responses
    where membership_id = ${member.id} and (${matchesReadableResponses(member)}) is not true)`;

  const surveys = selectSurveys(db, member)
    .select([questionsColumn, jsonArrayFrom(jobs).as("jobs")])
    .where(sql<boolean>`(${isOpenToMember} or ${awaitsSignature}) and not ${hasUnreadableResponse}`);
  const page = await fetchPage(surveys, pageQuery, ["surveys.createdAt", "surveys.id"], "desc");
  const responses = await selectResponses(db, member)
    .select(questionsColumn)
    .where("membershipId", "=", member.id)
    .where(
      isAnyOf(
        "surveyResponses.surveyId",
        page.items.map(({ id }) => id)
      )
    )
    .execute();
  return {
    ...page,
    items: page.items.map((survey) => ({
      ...survey,
      response: responses.find(({ surveyId }) => surveyId === survey.id) ?? null
    }))
  };
}
