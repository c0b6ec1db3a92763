import type { QuestionResult } from "@crewpost/core/surveys/results";
import type { ResponseFilter, Survey, SurveyResults } from "@crewpost/core/surveys/schemas";
import { type AnswerTally, summarizeQuestions } from "@crewpost/core/surveys/summarizeQuestions";
import { type SelectQueryBuilder, sql } from "kysely";
import type { Member } from "../../shared/authorization/authenticateToken";
import type { Db } from "../../shared/database/database";
import type { DB } from "../../shared/database/schema.generated";
import { matchesResponseFilter } from "./responseQueries";
import { questionsColumn } from "./surveyQueries";
import { matchesAudience, selectPendingRecipients } from "./surveyRecipients";
import { matchesReadableResponses } from "./surveyVisibility";

function selectFilteredResponses(
  db: Db,
  member: Member,
  surveyId: string,
  filter: ResponseFilter
): SelectQueryBuilder<DB, "surveyResponses", object> {
  return db
    .selectFrom("surveyResponses")
    .where(matchesResponseFilter(surveyId, filter))
    .where(matchesReadableResponses(member));
}

export async function listQuestionResults(
  db: Db,
  member: Member,
  survey: Survey,
  filter: ResponseFilter
): Promise<QuestionResult[]> {
  const versions = await db
    .selectFrom("surveyVersions")
    .select(questionsColumn)
    .where("surveyId", "=", survey.id)
    .orderBy("version", "desc")
    .execute();
  const questionsByVersion = versions.map(({ questions }) => questions);
  const textQuestionIds = questionsByVersion.flat().flatMap(({ id, type }) => (type === "text" ? [id] : []));
  const { rows: tallies } = await sql<AnswerTally>`
    select "questionId", case when "questionId" <> all(${textQuestionIds}) then value end as value, count(*)
    from ${selectFilteredResponses(db, member, survey.id, filter).select("answers")} responses,
      jsonb_to_recordset(answers) as answer ("questionId" text, value jsonb)
    group by 1, 2`.execute(db);
  return summarizeQuestions(questionsByVersion, tallies);
}

export async function getSurveyResults(
  db: Db,
  member: Member,
  survey: Survey,
  filter: ResponseFilter
): Promise<SurveyResults> {
  // The rate counts only people whose response the member could read.
  const jobIds = survey.jobIds.filter((jobId) => jobId === (filter.jobId ?? jobId));
  const pendingRecipients = selectPendingRecipients(db, { ...survey, jobIds })
    .where(matchesAudience("memberships", filter.audience))
    .$if(member.role === "customer", (qb) => qb.where("customerAccountId", "=", member.customerAccountId))
    .$if(member.role === "employee", (qb) => qb.where("id", "=", member.id));
  const { responseCount, pendingCount } = await selectFilteredResponses(db, member, survey.id, filter)
    .select(({ fn }) => [
      fn.countAll<number>().as("responseCount"),
      pendingRecipients.select(fn.countAll<number>().as("count")).$asScalar().$notNull().as("pendingCount")
    ])
    .executeTakeFirstOrThrow();
  return {
    responseCount,
    recipientCount: responseCount + pendingCount,
    questions: await listQuestionResults(db, member, survey, filter)
  };
}
