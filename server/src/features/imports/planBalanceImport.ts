import type { ImportValues } from "@crewpost/core/imports/columns";
import { getLocalDate } from "@crewpost/core/time/zones";
import { storeBalances } from "../pay/balances";
import { loadEmployeeIndex } from "./codeIndexes";
import { createErrorReporter, findRepeatedKeys, type ImportPlanner, summarizeChanges } from "./importPlan";

const columnsByField = { ptoHours: "pto_hours", sickHours: "sick_hours", asOf: "as_of" };

export const planBalanceImport: ImportPlanner<ImportValues<"balances">> = async (context, records) => {
  const { db, member, now } = context;
  const today = getLocalDate(now, member.organisation.timezone);
  const employeeIndex = await loadEmployeeIndex(context);
  const storedBalances = await db
    .selectFrom("benefitBalances")
    .select(["employeeId", "ptoHours", "sickHours", "asOf"])
    .where("orgId", "=", member.orgId)
    .execute();
  const balancesByEmployeeId = new Map(storedBalances.map((balance) => [balance.employeeId, balance]));
  const errors = findRepeatedKeys(records, "employee_number", ({ values }) => values.employeeNumber);

  const changes = records.flatMap(({ rowNumber, values }) => {
    const { employeeNumber, ptoHours, sickHours, asOf = today } = values;
    const employee = employeeIndex.requireCode(
      employeeNumber,
      "employee_number",
      createErrorReporter(errors, rowNumber)
    );
    if (!employee) return [];
    return {
      rowNumber,
      values: { ...values, asOf, employeeName: employee.name },
      previous: balancesByEmployeeId.get(employee.id),
      next: { employeeId: employee.id, ptoHours, sickHours, asOf }
    };
  });

  const { rows, inserts, updates } = summarizeChanges(changes, columnsByField);
  return { rows, errors, applyChanges: () => storeBalances(context, [...inserts, ...updates]) };
};
