import type { Grant, Role } from "@crewpost/core/api/access";
import { createNotFoundError, HttpError } from "@crewpost/core/api/errors";
import type { Organisation } from "@crewpost/core/organisations/schemas";
import { shiftScopeMarginHours } from "@crewpost/core/schedule/shiftMatching";
import { defineBatchedQuery } from "../database/defineBatchedQuery";
import type { ServerDependencies } from "../dependencies";
import { hashSha256 } from "./secrets";

export const tokenIdleDays = 30;

export interface AuthenticatedUser {
  id: string;
  tokenHash: Buffer;
}

export interface Member {
  id: string;
  orgId: string;
  name: string;
  role: Role;
  grants: Grant[];
  customerAccountId: string | null;
  /** Staff: the assigned jobs. Customers: their account's jobs, narrowed by assignment. Admins: null, meaning all. */
  jobIds: string[] | null;
  /** Jobs that a nearby shift adds to the scope of `jobs.view` and `clock`. */
  shiftJobIds: string[];
  organisation: Organisation;
}

export interface Caller {
  user: AuthenticatedUser;
  member: Member | null;
}

interface CallerRow {
  userId: string;
  member: Member | null;
  isLicenceActive: boolean | null;
  isOpened: boolean;
  isLastUseStale: boolean;
}

const selectCaller = defineBatchedQuery<
  { tokenHashHex: string; orgId: string | null; now: string },
  CallerRow | null
>({
  name: "select-caller",
  inputColumns: `"tokenHashHex" text, "orgId" uuid, now timestamptz`,
  selectSql: `
    select json_build_object(
      'userId', t.user_id, 'isLicenceActive', o.licence_active, 'isOpened', m.opened_at is not null,
      'isLastUseStale', t.last_used_at < input.now - interval '1 hour',
      'member', case when m.id is not null then json_build_object(
        'id', m.id, 'orgId', m.org_id, 'name', m.name, 'role', m.role, 'grants', m.grants,
        'customerAccountId', m.customer_account_id,
        'jobIds', case m.role
          when 'admin' then null
          when 'customer' then array(
            select j.id from jobs j
            where j.customer_account_id = m.customer_account_id
              and coalesce((select bool_or(a.job_id = j.id) from membership_jobs a where a.membership_id = m.id), true))
          else array(select a.job_id from membership_jobs a where a.membership_id = m.id) end,
        'shiftJobIds', array(
          select s.job_id from shifts s
          where s.employee_id = m.id and s.status <> 'cancelled' and m.role <> 'customer'
            and s.start_at between input.now - interval '${shiftScopeMarginHours + 25} hours'
              and input.now + interval '${shiftScopeMarginHours} hours'
            and s.end_at >= input.now - interval '${shiftScopeMarginHours} hours'),
        'organisation', json_build_object(
          'id', o.id, 'name', o.name, 'timezone', o.timezone, 'workweekStartDay', o.workweek_start_day,
          'lateThresholdMinutes', o.late_threshold_minutes)) end)
    from auth_tokens t
    left join memberships m on m.user_id = t.user_id and m.org_id = input."orgId" and m.active
    left join organisations o on o.id = m.org_id
    where t.token_hash = decode(input."tokenHashHex", 'hex') and t.last_used_at > input.now - interval '${tokenIdleDays * 24} hours'`
});

/** Resolves a bearer token and, if `orgId` is given, the caller's current membership, grants and licence there. */
export async function authenticateToken(
  { database: { pool, db }, clock }: ServerDependencies,
  token: string,
  orgId: string | null
): Promise<Caller> {
  const now = clock.getInstant();
  const tokenHash = hashSha256(token);
  const row = await selectCaller(pool, { tokenHashHex: tokenHash.toString("hex"), orgId, now });
  if (!row) throw new HttpError(401, "unauthenticated", "bearer token is unknown, revoked or expired");
  if (orgId && !row.member) throw createNotFoundError("organisation", orgId);
  if (row.isLicenceActive === false)
    throw new HttpError(401, "licence_inactive", `organisation ${orgId} has licenceActive false`);

  if (row.isLastUseStale)
    await db.updateTable("authTokens").set({ lastUsedAt: now }).where("tokenHash", "=", tokenHash).execute();
  if (row.member && !row.isOpened)
    await db.updateTable("memberships").set({ openedAt: now }).where("id", "=", row.member.id).execute();
  return { user: { id: row.userId, tokenHash }, member: row.member };
}
