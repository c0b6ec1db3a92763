import { createNotFoundError } from "@crewpost/core/api/errors";
import type { Page, PageQuery } from "@crewpost/core/api/list";
import type { Question } from "@crewpost/core/surveys/questions";
import type { Survey, SurveySummary } from "@crewpost/core/surveys/schemas";
import { type SelectQueryBuilder, sql } from "kysely";
import type { Member } from "../../shared/authorization/authenticateToken";
import { matchesJobScope } from "../../shared/authorization/scope";
import type { Db } from "../../shared/database/database";
import { fetchPage } from "../../shared/database/fetchPage";
import type { DB } from "../../shared/database/schema.generated";
import { matchesReadableResponses, matchesReadableSurveys } from "./surveyVisibility";

type SurveyQuery<OmittedField extends keyof Survey> = SelectQueryBuilder<
  DB,
  "surveys" | "surveyVersions",
  Omit<Survey, "questions" | "jobIds" | OmittedField>
>;

export const questionsColumn = sql<Question[]>`survey_versions.questions`.as("questions");

/** The surveys that `member` may read, each in its current version. */
export function selectSurveys(db: Db, member: Member): SurveyQuery<"responseCount" | "ownResponseId"> {
  return db
    .selectFrom("surveys")
    .innerJoin("surveyVersions", (join) =>
      join
        .onRef("surveyVersions.surveyId", "=", "surveys.id")
        .onRef("surveyVersions.version", "=", "surveys.version")
    )
    .selectAll("surveys")
    .select(["title", "description", "requiresSignature"])
    .where(matchesReadableSurveys(member));
}

function selectSummaries(db: Db, member: Member): SurveyQuery<never> {
  const responses = sql`survey_responses where survey_id = surveys.id and ${matchesReadableResponses(member)}`;
  return selectSurveys(db, member).select([
    sql<number>`(select count(*) from ${responses})`.as("responseCount"),
    sql<string | null>`(select id from ${responses} and membership_id = ${member.id})`.as("ownResponseId")
  ]);
}

export function listSurveys(db: Db, member: Member, pageQuery: PageQuery): Promise<Page<SurveySummary>> {
  return fetchPage(selectSummaries(db, member), pageQuery, ["surveys.createdAt", "surveys.id"], "desc");
}

export function getSurvey(db: Db, member: Member, id: string): Promise<Survey> {
  const jobIds = sql<string[]>`array(
    select job_id from survey_jobs where survey_id = surveys.id and ${matchesJobScope(member, "surveyJobs")})`;
  return selectSummaries(db, member)
    .select([questionsColumn, jobIds.as("jobIds")])
    .where("surveys.id", "=", id)
    .executeTakeFirstOrThrow(() => createNotFoundError("survey", id));
}
