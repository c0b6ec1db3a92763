// Who may read which surveys and responses. Every query of this feature is built on these conditions.
import { type RawBuilder, sql } from "kysely";
import type { Member } from "../../shared/authorization/authenticateToken";
import { isAnyOf } from "../../shared/database/expressions";

/** A condition on `surveys`: the audience includes the member's role. */
export function matchesSurveyAudience({ role }: Member): RawBuilder<boolean> {
  return sql`surveys.audience in ('both', ${role === "customer" ? "customers" : "staff"})`;
}

/** A condition on `surveyJobs`: the member is asked about the job. An admin has no jobs of their own. */
export function matchesRespondentJobs({ jobIds }: Member): RawBuilder<boolean> {
  return isAnyOf("surveyJobs.jobId", jobIds ?? []);
}

/** A condition on `surveyResponses` that are already limited to the member's organisation. */
export function matchesReadableResponses(member: Member): RawBuilder<boolean> {
  const isOwn = sql<boolean>`survey_responses.membership_id = ${member.id}`;
  const isOwnOrInScope = sql<boolean>`(${isOwn} or ${isAnyOf("surveyResponses.jobId", member.jobIds ?? [])})`;
  switch (member.role) {
    case "admin":
      return sql`true`;
    case "supervisor":
      return isOwnOrInScope;
    case "customer":
      return sql`(survey_responses.customer_account_id = ${member.customerAccountId} and ${isOwnOrInScope})`;
    case "employee":
      return isOwn;
  }
}

/** A condition on `surveys`. A supervisor also reads the surveys that ask only their jobs' customers. */
export function matchesReadableSurveys(member: Member): RawBuilder<boolean> {
  const isInOrganisation = sql<boolean>`surveys.org_id = ${member.orgId}`;
  if (!member.jobIds) return isInOrganisation;
  const isAtJobInScope = sql`surveys.id = any(array(
    select distinct survey_id from survey_jobs where ${matchesRespondentJobs(member)}))`;
  const isAnswered = sql`surveys.id = any(array(
    select survey_id from survey_responses where membership_id = ${member.id} and ${matchesReadableResponses(member)}))`;
  const isForRole = member.role === "supervisor" ? sql`true` : matchesSurveyAudience(member);
  return sql`(${isInOrganisation} and (${isAtJobInScope} and ${isForRole} or ${isAnswered}))`;
}
