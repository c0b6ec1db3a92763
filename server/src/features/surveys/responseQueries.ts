import { createNotFoundError } from "@crewpost/core/api/errors";
import type { Page, PageQuery } from "@crewpost/core/api/list";
import type { Answer } from "@crewpost/core/surveys/answers";
import type { ResponseFilter, SurveyResponse } from "@crewpost/core/surveys/schemas";
import { type RawBuilder, type SelectQueryBuilder, sql } from "kysely";
import type { Member } from "../../shared/authorization/authenticateToken";
import type { Db } from "../../shared/database/database";
import { fetchPage } from "../../shared/database/fetchPage";
import type { DB } from "../../shared/database/schema.generated";
import { selectSignature } from "../../shared/signatures/signatureStorage";
import { questionsColumn } from "./surveyQueries";
import { matchesAudience } from "./surveyRecipients";
import { matchesReadableResponses } from "./surveyVisibility";

export type ResponseRow = Omit<SurveyResponse, "questions"> & { jobNumber: string | null };

/** The responses that `member` may read. */
export function selectResponses(
  db: Db,
  member: Member
): SelectQueryBuilder<DB, "surveyResponses" | "surveyVersions" | "memberships" | "jobs", ResponseRow> {
  return db
    .selectFrom("surveyResponses")
    .innerJoin("surveyVersions", (join) =>
      join
        .onRef("surveyVersions.surveyId", "=", "surveyResponses.surveyId")
        .onRef("surveyVersions.version", "=", "surveyResponses.surveyVersion")
    )
    .innerJoin("memberships", "memberships.id", "surveyResponses.membershipId")
    .innerJoin("jobs", "jobs.id", "surveyResponses.jobId")
    .select(["surveyResponses.id", "surveyResponses.surveyId", "surveyVersion", "submittedAt"])
    .select(["title", "description", "requiresSignature", "memberships.name as respondentName"])
    .select(["jobId", "jobNumber", "jobs.name as jobName", "jobs.timezone"])
    .select([
      sql<Answer[]>`answers`.as("answers"),
      matchesAudience("surveyResponses", "customers").as("isCustomer"),
      selectSignature("surveyResponses.signatureId").as("signature")
    ])
    .where("surveyResponses.orgId", "=", member.orgId)
    .where(matchesReadableResponses(member));
}

export function getResponse(db: Db, member: Member, id: string): Promise<SurveyResponse> {
  return selectResponses(db, member)
    .select(questionsColumn)
    .where("surveyResponses.id", "=", id)
    .executeTakeFirstOrThrow(() => createNotFoundError("survey response", id));
}

export function matchesResponseFilter(
  surveyId: string,
  { jobId, audience }: ResponseFilter
): RawBuilder<boolean> {
  const isAtJob = jobId ? sql`survey_responses.job_id = ${jobId}` : sql`true`;
  return sql`(survey_responses.survey_id = ${surveyId} and ${isAtJob} and ${matchesAudience("surveyResponses", audience)})`;
}

export function listResponses(
  db: Db,
  member: Member,
  surveyId: string,
  { questionId, ...query }: ResponseFilter & PageQuery & { questionId?: string }
): Promise<Page<ResponseRow>> {
  let responses = selectResponses(db, member).where(matchesResponseFilter(surveyId, query));
  if (questionId) responses = responses.where(sql<boolean>`answers @> ${JSON.stringify([{ questionId }])}`);
  return fetchPage(responses, query, ["submittedAt", "surveyResponses.id"], "desc");
}
