import { surveyGrant } from "@crewpost/core/surveys/routes";
import type { Survey, SurveyAudience, SurveyTarget } from "@crewpost/core/surveys/schemas";
import { type RawBuilder, type SelectQueryBuilder, sql } from "kysely";
import { selectJobMemberIds } from "../../shared/authorization/selectJobMemberIds";
import type { Db } from "../../shared/database/database";
import type { DB } from "../../shared/database/schema.generated";

type MemberQuery = SelectQueryBuilder<DB, "memberships", object>;

export const hasSurveyGrant = sql<boolean>`${surveyGrant} = any(memberships.grants)`;

export function matchesAudience(
  table: "memberships" | "surveyResponses",
  audience: SurveyAudience
): RawBuilder<boolean> {
  if (audience === "both") return sql`true`;
  const accountId = sql.ref(`${table}.customerAccountId`);
  return audience === "staff" ? sql`${accountId} is null` : sql`${accountId} is not null`;
}

/** The active people of the audience at the jobs that are not archived, whatever their grants. Admins are never asked. */
export function selectAudience(db: Db, { audience, jobIds }: SurveyTarget): MemberQuery {
  const activeJobIds = sql<
    string[]
  >`array(select id from jobs where id = any(${jobIds}::uuid[]) and archived_at is null)`;
  return db
    .selectFrom("memberships")
    .where("memberships.id", "in", selectJobMemberIds(activeJobIds))
    .where(matchesAudience("memberships", audience))
    .where("role", "<>", "admin")
    .where("active", "=", true);
}

/** The recipients who have not answered. */
export function selectPendingRecipients(db: Db, survey: Survey): MemberQuery {
  return selectAudience(db, survey)
    .where(hasSurveyGrant)
    .where(
      sql<boolean>`not exists (select from survey_responses where survey_id = ${survey.id} and membership_id = memberships.id)`
    );
}
