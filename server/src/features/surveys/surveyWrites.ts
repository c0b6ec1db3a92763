import { randomUUID } from "node:crypto";
import { isDeepStrictEqual } from "node:util";
import { createFieldError, HttpError } from "@crewpost/core/api/errors";
import { assignQuestionIds } from "@crewpost/core/surveys/assignQuestionIds";
import { surveyTopic } from "@crewpost/core/surveys/routes";
import type { Survey, SurveyFields } from "@crewpost/core/surveys/schemas";
import { getLocalDate } from "@crewpost/core/time/zones";
import { sql } from "kysely";
import type { MemberContext } from "../../shared/http/bindRoute";
import { listPendingRecipients, notifyRecipients } from "./surveyNotifications";
import { getSurvey } from "./surveyQueries";

function requireFutureClosingDate({ member, now }: MemberContext, closesOn: string | null): void {
  const today = getLocalDate(now, member.organisation.timezone);
  if (closesOn !== null && closesOn < today)
    throw createFieldError("closesOn", "closing_date_past", `closesOn ${closesOn} is before ${today}`);
}

/** Stores the version that follows `previous`, and notifies those who could not answer before. */
async function saveVersion(
  context: MemberContext,
  surveyId: string,
  fields: SurveyFields,
  previous: Survey | null
): Promise<Survey> {
  const { db, member } = context;
  const { orgId } = member;
  const { title, description, requiresSignature, jobIds, closesOn } = fields;
  if (closesOn !== previous?.closesOn) requireFutureClosingDate(context, closesOn);
  const questions = assignQuestionIds(fields.questions, previous?.questions ?? [], randomUUID);
  if (previous?.responseCount && !isDeepStrictEqual(questions, previous.questions))
    throw new HttpError(
      409,
      "survey_questions_fixed",
      `survey ${surveyId} has a response, so its questions cannot change`
    );
  const notifiedIds = new Set(
    previous && (await listPendingRecipients(context, previous)).map(({ id }) => id)
  );

  const version = (previous?.version ?? 0) + 1;
  await db
    .insertInto("surveyVersions")
    .values({
      orgId,
      surveyId,
      version,
      title,
      description,
      requiresSignature,
      questions: JSON.stringify(questions)
    })
    .execute();
  await db.deleteFrom("surveyJobs").where("surveyId", "=", surveyId).execute();
  await db
    .insertInto("surveyJobs")
    .values([...new Set(jobIds)].map((jobId) => ({ orgId, surveyId, jobId })))
    .execute();

  const survey = await getSurvey(db, member, surveyId);
  const recipients = await listPendingRecipients(context, survey);
  await notifyRecipients(
    context,
    survey,
    recipients.filter(({ id }) => !notifiedIds.has(id))
  );
  context.publishChange(surveyTopic);
  return survey;
}

export async function createSurvey(
  context: MemberContext,
  id: string,
  fields: SurveyFields
): Promise<Survey> {
  const { audience, closesOn } = fields;
  await context.db
    .insertInto("surveys")
    .values({ id, audience, closesOn, orgId: context.member.orgId, createdAt: context.now })
    .execute();
  return saveVersion(context, id, fields, null);
}

export async function updateSurvey(
  context: MemberContext,
  id: string,
  fields: SurveyFields
): Promise<Survey> {
  const { db, member } = context;
  await db
    .selectFrom("surveys")
    .select("id")
    .where("orgId", "=", member.orgId)
    .where("id", "=", id)
    .forUpdate()
    .execute();
  const previous = await getSurvey(db, member, id);
  await db
    .updateTable("surveys")
    .set({ audience: fields.audience, closesOn: fields.closesOn, version: previous.version + 1 })
    .where("id", "=", id)
    .execute();
  return saveVersion(context, id, fields, previous);
}

export async function closeSurvey(
  { db, member, now, publishChange }: MemberContext,
  id: string
): Promise<Survey> {
  await db
    .updateTable("surveys")
    .set({ closedAt: sql`coalesce(closed_at, ${now})` })
    .where("orgId", "=", member.orgId)
    .where("id", "=", id)
    .execute();
  publishChange(surveyTopic);
  return getSurvey(db, member, id);
}
