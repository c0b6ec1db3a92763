import { createNotFoundError } from "@crewpost/core/api/errors";
import type { Page, PageQuery } from "@crewpost/core/api/list";
import { payTopic } from "@crewpost/core/pay/routes";
import type { BenefitBalance, EmployeeBalance } from "@crewpost/core/pay/schemas";
import { type SelectQueryBuilder, sql } from "kysely";
import { recordAuditEvents } from "../../shared/audit/recordAuditEvents";
import { insertRows } from "../../shared/database/bulkWrites";
import { matchesPersonSearch } from "../../shared/database/expressions";
import { fetchPage } from "../../shared/database/fetchPage";
import type { DB } from "../../shared/database/schema.generated";
import type { MemberContext } from "../../shared/http/bindRoute";

const balanceColumn = sql<BenefitBalance | null>`(
  select json_build_object('employeeId', employee_id, 'ptoHours', pto_hours::text, 'sickHours', sick_hours::text, 'asOf', as_of)
  from benefit_balances where employee_id = memberships.id)`.as("balance");

/** Includes former staff, whose pay records remain. */
export function selectStaff(
  { db, member }: MemberContext,
  search?: string
): SelectQueryBuilder<DB, "memberships", object> {
  const staff = db
    .selectFrom("memberships")
    .where("orgId", "=", member.orgId)
    .where("role", "<>", "customer");
  return search ? staff.where(matchesPersonSearch(search)) : staff;
}

export function listBalances(
  context: MemberContext,
  { id, search, ...page }: PageQuery & { id?: string; search?: string }
): Promise<Page<EmployeeBalance>> {
  const query = selectStaff(context, search)
    .select(["id", "name", "employeeNumber", "active", balanceColumn])
    .where((eb) => eb.and({ id }));
  return fetchPage(query, page, ["sortName", "id"]);
}

/** Only an admin reads another person's balances. */
export async function getBalance(context: MemberContext, employeeId: string): Promise<EmployeeBalance> {
  const { id, role } = context.member;
  const [employee] = (await listBalances(context, { id: employeeId, limit: 1 })).items;
  if (!employee || (employeeId !== id && role !== "admin")) throw createNotFoundError("employee", employeeId);
  return employee;
}

/** The caller has already found each employee in its organisation. */
export async function storeBalances(
  context: MemberContext,
  balances: readonly BenefitBalance[]
): Promise<void> {
  await insertRows(
    context.db,
    "benefitBalances",
    balances.map((balance) => ({ ...balance, orgId: context.member.orgId })),
    sql`(employee_id) do update
      set pto_hours = excluded.pto_hours, sick_hours = excluded.sick_hours, as_of = excluded.as_of`
  );
  await recordAuditEvents(
    context,
    balances.map(({ employeeId, ...details }) => ({
      action: "benefitBalance.updated",
      subjectId: employeeId,
      details
    }))
  );
  context.publishChange(payTopic, { membershipIds: balances.map(({ employeeId }) => employeeId) });
}
