import type { ImportValues } from "@crewpost/core/imports/columns";
import type { ImportError } from "@crewpost/core/imports/schemas";
import { membershipTopic } from "@crewpost/core/memberships/routes";
import { sql } from "kysely";
import { recordAuditEvents } from "../../shared/audit/recordAuditEvents";
import type { MemberContext } from "../../shared/http/bindRoute";
import { requireWithinLimit } from "../../shared/spreadsheets/sheet";
import { buildAccessAuditEvent, isActiveStaff } from "../memberships/membershipAccess";
import { insertMemberships, updateMemberships } from "../memberships/membershipWrites";
import { loadJobIndex } from "./codeIndexes";
import {
  createErrorReporter,
  findRepeatedKeys,
  type ImportPlanner,
  type PlannedChange,
  summarizeChanges
} from "./importPlan";
import { loadCustomerMatcher } from "./loadCustomerMatcher";
import { type Person, planPerson } from "./planPerson";

const maxAssignmentCount = 100_000;

const columnsByField = {
  name: "name",
  role: "role",
  employeeNumber: "employee_number",
  phone: "phone",
  jobIds: "job_numbers",
  customerAccountId: "customer"
};

/** The lock keeps an admin's concurrent edit from being overwritten with the values read here. */
function lockPeople({
  db,
  member
}: MemberContext): Promise<(Person & { invitedEmail: string; erasedAt: string | null })[]> {
  return db
    .selectFrom("memberships")
    .selectAll()
    .select([
      sql<string>`(select email from users where id = memberships.user_id)`.as("email"),
      sql<
        string[]
      >`array(select job_id from membership_jobs where membership_id = memberships.id order by 1)`.as(
        "jobIds"
      )
    ])
    .where("orgId", "=", member.orgId)
    .forNoKeyUpdate()
    .execute();
}

/** Judges the state after the import, so that two people can exchange numbers. A number's current holder keeps it. */
function findTakenNumbers(
  changes: readonly PlannedChange<Person>[],
  unlistedPeople: readonly Person[]
): ImportError[] {
  const keepsNumber = ({ previous, next }: PlannedChange<Person>): boolean =>
    previous?.employeeNumber === next.employeeNumber;
  const holders = [...unlistedPeople, ...changes.filter(keepsNumber).map(({ next }) => next)];
  const namesByNumber = new Map(holders.map(({ employeeNumber, name }) => [employeeNumber, name]));
  return changes.flatMap((change): ImportError[] => {
    const { rowNumber, next } = change;
    if (!next.employeeNumber || keepsNumber(change)) return [];
    const detail = namesByNumber.get(next.employeeNumber);
    if (detail)
      return [
        {
          rowNumber,
          column: "employee_number",
          code: "employee_number_taken",
          value: next.employeeNumber,
          detail
        }
      ];
    namesByNumber.set(next.employeeNumber, next.name);
    return [];
  });
}

function findLastAdminRemovals(
  changes: readonly PlannedChange<Person>[],
  unlistedPeople: readonly Person[]
): ImportError[] {
  const isActiveAdmin = (person: Person | undefined): boolean => person?.role === "admin" && person.active;
  if (unlistedPeople.some(isActiveAdmin) || changes.some(({ next }) => isActiveAdmin(next))) return [];
  return changes
    .filter(({ previous }) => isActiveAdmin(previous))
    .map(({ rowNumber }) => ({ rowNumber, column: "role", code: "last_admin" }));
}

export const planPeopleImport: ImportPlanner<ImportValues<"people">> = async (context, records) => {
  const { db, member } = context;
  const storedPeople = await lockPeople(context);
  const jobIndex = await loadJobIndex(context);
  const customers = await loadCustomerMatcher(context);
  // The office's file may still hold the address at which a user was invited before they changed it.
  const peopleByEmail = new Map<string, Person>();
  for (const key of ["invitedEmail", "email"] as const)
    for (const person of storedPeople) if (!person.erasedAt) peopleByEmail.set(person[key], person);

  const rowErrors: ImportError[] = [];
  const changes = records.map(({ rowNumber, values }) => {
    const previous = peopleByEmail.get(values.email);
    const reportError = createErrorReporter(rowErrors, rowNumber);
    return {
      rowNumber,
      values,
      previous,
      next: planPerson({ values, previous, reportError }, customers, jobIndex)
    };
  });
  const assignmentCount = changes.reduce((sum, { next }) => sum + next.jobIds.length, 0);
  requireWithinLimit(assignmentCount, maxAssignmentCount, "job assignments");
  const listedIds = new Set(changes.map(({ next }) => next.id));
  const unlistedPeople = storedPeople.filter(({ id }) => !listedIds.has(id));

  const { rows, inserts, updates } = summarizeChanges(changes, columnsByField, ({ active }) => !active);
  return {
    rows,
    errors: [
      ...findRepeatedKeys(
        changes,
        "email",
        ({ next }) => next.email,
        ({ values }) => values.email
      ),
      ...rowErrors,
      ...findTakenNumbers(changes, unlistedPeople),
      ...findLastAdminRemovals(changes, unlistedPeople)
    ],
    newCustomerNames: customers.listNewNames(),
    async applyChanges() {
      await customers.insertNewAccounts();
      await updateMemberships(context, updates);
      await insertMemberships(db, member.orgId, inserts);
      await recordAuditEvents(context, [
        ...inserts.map((person) => buildAccessAuditEvent("membership.created", person)),
        ...updates.map((person) => buildAccessAuditEvent("membership.updated", person))
      ]);
      for (const { previous, next } of changes) {
        if (previous && isActiveStaff(previous) && !isActiveStaff(next))
          await context.emitEvent("staffRemoved", { membershipId: next.id });
      }
      if (updates.length > 0) context.revalidateSockets({ orgId: member.orgId });
      context.publishChange(membershipTopic);
    }
  };
};
