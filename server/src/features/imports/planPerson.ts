import { randomUUID } from "node:crypto";
import { defaultGrantsByRole } from "@crewpost/core/api/access";
import type { ImportValues } from "@crewpost/core/imports/columns";
import type { MembershipInput } from "@crewpost/core/memberships/schemas";
import { type JobIndex, simplifyCode } from "./codeIndexes";
import type { ErrorReporter } from "./importPlan";
import type { CustomerMatcher } from "./loadCustomerMatcher";

export interface Person extends MembershipInput {
  active: boolean;
}

interface PersonRow {
  values: ImportValues<"people">;
  previous: Person | undefined;
  reportError: ErrorReporter;
}

function resolveAccountId(
  { values, previous, reportError }: PersonRow,
  customers: CustomerMatcher
): string | null {
  const { role, customer } = values;
  const currentId = previous?.customerAccountId ?? null;
  if (role !== "customer") {
    // The role may be the mistake, and would give a customer's contact the access of staff.
    if (customer) reportError({ column: "customer", code: "customer_for_staff", value: customer });
    return null;
  }
  if (customer) return customers.matchAccount(customer, currentId, reportError).id;
  if (!currentId) reportError({ column: "customer", code: "customer_required" });
  return currentId;
}

/** Reports only the first job number that is wrong. */
function resolveJobIds(
  { values, previous, reportError }: PersonRow,
  accountId: string | null,
  jobIndex: JobIndex
): string[] {
  if (!values.jobNumbers) return previous?.customerAccountId === accountId ? previous.jobIds : [];
  const column = "job_numbers";
  const jobIds: string[] = [];
  for (const value of values.jobNumbers) {
    const job = jobIndex.requireCode(value, column, reportError);
    if (!job) break;
    if (accountId && job.customerAccountId !== accountId) {
      reportError({ column, code: "job_of_other_customer", value });
      break;
    }
    jobIds.push(job.id);
  }
  return jobIds.sort();
}

/** The person after the import. An empty cell keeps the stored value, and an unchanged role keeps its grants. */
export function planPerson(row: PersonRow, customers: CustomerMatcher, jobIndex: JobIndex): Person {
  const { values, previous, reportError } = row;
  const storedNumber = previous?.employeeNumber ?? null;
  const { name, role, employeeNumber = storedNumber, phone = previous?.phone ?? null } = values;
  if (storedNumber && employeeNumber !== storedNumber && employeeNumber === simplifyCode(storedNumber))
    reportError({
      column: "employee_number",
      code: "similar_code",
      value: employeeNumber,
      detail: storedNumber
    });

  const customerAccountId = resolveAccountId(row, customers);
  return {
    id: previous?.id ?? randomUUID(),
    email: previous?.email ?? values.email,
    active: previous?.active ?? true,
    name,
    role,
    grants: previous?.role === role ? previous.grants : [...defaultGrantsByRole[role]],
    employeeNumber,
    phone,
    customerAccountId,
    jobIds: resolveJobIds(row, customerAccountId, jobIndex)
  };
}
