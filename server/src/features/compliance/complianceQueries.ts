import type { Page, PageQuery } from "@crewpost/core/api/list";
import { getCredentialStatus } from "@crewpost/core/compliance/credentialStatus";
import type { Credential, EmployeeCompliance } from "@crewpost/core/compliance/schemas";
import { getLocalDate } from "@crewpost/core/time/zones";
import { sql } from "kysely";
import { matchesPeopleScope } from "../../shared/authorization/scope";
import { isAnyOf, matchesPersonSearch } from "../../shared/database/expressions";
import { fetchPage } from "../../shared/database/fetchPage";
import type { MemberContext } from "../../shared/http/bindRoute";

export function addCredentialStatus(
  { member, now }: MemberContext,
  credential: Omit<Credential, "status">
): Credential {
  const today = getLocalDate(now, member.organisation.timezone);
  return { ...credential, status: getCredentialStatus(credential.expiresOn, today) };
}

/** `employeeIds` must already be known to be in the caller's scope. */
export async function listCredentials(context: MemberContext, employeeIds: string[]): Promise<Credential[]> {
  const rows = await context.db
    .selectFrom("credentials")
    .selectAll()
    .where(isAnyOf("employeeId", employeeIds))
    .orderBy("expiresOn")
    .orderBy("id")
    .execute();
  return rows.map((row) => addCredentialStatus(context, row));
}

export async function listCompliance(
  context: MemberContext,
  { search, ...pageQuery }: PageQuery & { search?: string }
): Promise<Page<EmployeeCompliance>> {
  const earliestExpiries = context.db
    .selectFrom("credentials")
    .select(({ fn }) => ["employeeId", fn.min("expiresOn").as("expiresOn")])
    .where(matchesPeopleScope(context.member, "credentials"))
    .groupBy("employeeId");
  let staff = context.db
    .selectFrom("memberships")
    .leftJoin(earliestExpiries.as("expiries"), "expiries.employeeId", "memberships.id")
    .select(["id", "name", "employeeNumber"])
    .where(matchesPeopleScope(context.member, "memberships", "id"))
    .where("role", "<>", "customer")
    .where("active", "=", true);
  if (search) staff = staff.where(matchesPersonSearch(search));
  const page = await fetchPage(staff, pageQuery, [
    sql`coalesce(expiries.expires_on, 'infinity')`,
    "sortName",
    "id"
  ]);
  const credentials = await listCredentials(
    context,
    page.items.map(({ id }) => id)
  );
  return {
    ...page,
    items: page.items.map((employee) => ({
      ...employee,
      credentials: credentials.filter(({ employeeId }) => employeeId === employee.id)
    }))
  };
}
