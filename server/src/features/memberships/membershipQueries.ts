import type { Role } from "@crewpost/core/api/access";
import { createNotFoundError } from "@crewpost/core/api/errors";
import type { Page, PageQuery } from "@crewpost/core/api/list";
import type { Membership, OwnMembership } from "@crewpost/core/memberships/schemas";
import { sql } from "kysely";
import type { Db } from "../../shared/database/database";
import { matchesSearch } from "../../shared/database/expressions";
import { fetchPage } from "../../shared/database/fetchPage";

const jobIdsColumn = sql<
  string[]
>`array(select job_id from membership_jobs where membership_id = memberships.id)`.as("jobIds");

/** The number on which to call the person in `memberships`: their own once they have opened it, else the one on file. */
export const contactPhoneExpression = sql<string | null>`coalesce(
  (select phone from users where id = memberships.user_id and memberships.opened_at is not null), memberships.phone)`;

interface MembershipFilter extends PageQuery {
  id?: string;
  search?: string;
  role?: Role;
  active?: boolean;
}

export function listMemberships(
  db: Db,
  orgId: string,
  { id, search, role, active, ...page }: MembershipFilter
): Promise<Page<Membership & { userId: string }>> {
  const email = sql<string>`coalesce(users.email, memberships.invited_email)`;
  let query = db
    .selectFrom("memberships")
    .leftJoin("users", (join) =>
      join.onRef("users.id", "=", "memberships.userId").on("memberships.openedAt", "is not", null)
    )
    .selectAll("memberships")
    .select([jobIdsColumn, email.as("email"), "users.phone as userPhone", "users.address as userAddress"])
    .where("memberships.erasedAt", "is", null)
    .where((eb) => eb.and({ "memberships.orgId": orgId, "memberships.id": id, role, active }));
  if (search)
    query = query.where(
      matchesSearch(sql`concat_ws(' ', sort_name, lower(employee_number), ${email})`, search)
    );
  return fetchPage(query, page, ["memberships.sortName", "memberships.id"]);
}

export async function getMembership(
  db: Db,
  orgId: string,
  id: string
): Promise<Membership & { userId: string }> {
  const [membership] = (await listMemberships(db, orgId, { id, limit: 1 })).items;
  if (!membership) throw createNotFoundError("membership", id);
  return membership;
}

export function listOwnMemberships(db: Db, userId: string): Promise<OwnMembership[]> {
  return db
    .selectFrom("memberships")
    .innerJoin("organisations", "organisations.id", "memberships.orgId")
    .selectAll("memberships")
    .select([jobIdsColumn, sql<OwnMembership["organisation"]>`to_json(organisations)`.as("organisation")])
    .where("memberships.userId", "=", userId)
    .where("memberships.active", "=", true)
    .where("organisations.licenceActive", "=", true)
    .orderBy("organisations.name")
    .execute();
}
