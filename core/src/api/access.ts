export const roles = ["employee", "supervisor", "customer", "admin"] as const;
export type Role = (typeof roles)[number];

export const staffRoles: readonly Role[] = ["employee", "supervisor", "admin"];

export const grants = [
  "clock",
  "jobs.view",
  "tickets.edit",
  "tickets.billable",
  "requests.submit",
  "inspections.perform",
  "invoices.view",
  "budget.view",
  "attendance.view",
  "schedule.manage",
  "time.manage",
  "replacements",
  "compliance.view",
  "messages.send",
  "pay.view"
] as const;
export type Grant = (typeof grants)[number];

const customerGrants: readonly Grant[] = [
  "jobs.view",
  "tickets.edit",
  "requests.submit",
  "inspections.perform",
  "invoices.view",
  "attendance.view"
];

export const defaultGrantsByRole: Record<Role, readonly Grant[]> = {
  employee: ["clock", "jobs.view", "tickets.edit", "requests.submit", "inspections.perform", "pay.view"],
  supervisor: grants,
  customer: customerGrants,
  admin: grants
};

export function listAssignableGrants(role: Role): readonly Grant[] {
  return role === "customer" ? customerGrants : grants;
}

/** Satisfied by a member who has one of `roles` and, unless `grants` is empty, one of `grants`. */
interface AccessClause {
  roles: readonly Role[];
  grants: readonly Grant[];
}

/** Satisfied when any clause is. Spread rules into one array to combine them; an empty rule denies everyone. */
export type AccessRule = readonly AccessClause[];

export interface Principal {
  role: Role;
  grants: readonly Grant[];
}

export function allowMembers(...anyOfGrants: Grant[]): AccessRule {
  return [{ roles, grants: anyOfGrants }];
}

export function allowStaff(...anyOfGrants: Grant[]): AccessRule {
  return [{ roles: staffRoles, grants: anyOfGrants }];
}

export function allowCustomers(...anyOfGrants: Grant[]): AccessRule {
  return [{ roles: ["customer"], grants: anyOfGrants }];
}

export function allowAdmins(...anyOfGrants: Grant[]): AccessRule {
  return [{ roles: ["admin"], grants: anyOfGrants }];
}

export function hasAccess(principal: Principal, rule: AccessRule): boolean {
  return rule.some(
    (clause) =>
      clause.roles.includes(principal.role) &&
      (clause.grants.length === 0 || clause.grants.some((grant) => principal.grants.includes(grant)))
  );
}

export function describeAccessRule(rule: AccessRule): string {
  return rule
    .map(
      (clause) =>
        `role ${clause.roles.join("|")}${clause.grants.length ? ` with grant ${clause.grants.join("|")}` : ""}`
    )
    .join(", or ");
}
