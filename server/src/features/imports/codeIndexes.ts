import type { ImportErrorCode } from "@crewpost/core/imports/schemas";
import type { Selectable } from "kysely";
import type { Jobs, Memberships } from "../../shared/database/schema.generated";
import type { MemberContext } from "../../shared/http/bindRoute";
import type { ErrorReporter } from "./importPlan";

export interface CodeIndex<Entity> {
  findByCode(code: string): Entity | undefined;
  /** The stored code that `code` would be, but for leading zeros or case. */
  findSimilarCode(code: string): string | undefined;
  /** Reports a code that is not stored. */
  requireCode(code: string, column: string, reportError: ErrorReporter): Entity | undefined;
}

/** Spreadsheet programs turn 0412 into 412. */
export function simplifyCode(code: string): string {
  return code.toLowerCase().replace(/^0+(?=\d)/, "");
}

export function createCodeIndex<Entity>(
  entities: readonly Entity[],
  getCode: (entity: Entity) => string | null,
  unknownErrorCode: ImportErrorCode
): CodeIndex<Entity> {
  const entitiesByCode = new Map(entities.map((entity) => [getCode(entity) ?? "", entity]));
  const codesBySimplifiedCode = new Map([...entitiesByCode.keys()].map((code) => [simplifyCode(code), code]));
  const findSimilarCode = (code: string): string | undefined =>
    entitiesByCode.has(code) ? undefined : codesBySimplifiedCode.get(simplifyCode(code));
  return {
    findByCode: (code) => entitiesByCode.get(code),
    findSimilarCode,
    requireCode(value, column, reportError) {
      const detail = findSimilarCode(value);
      if (!entitiesByCode.has(value))
        reportError({ column, code: detail ? "similar_code" : unknownErrorCode, value, detail });
      return entitiesByCode.get(value);
    }
  };
}

const jobColumns = ["id", "jobNumber", "name", "customerAccountId", "timezone", "archivedAt"] as const;
export type JobIndex = CodeIndex<Pick<Selectable<Jobs>, (typeof jobColumns)[number]>>;

export async function loadJobIndex({ db, member }: MemberContext): Promise<JobIndex> {
  const jobs = await db.selectFrom("jobs").select(jobColumns).where("orgId", "=", member.orgId).execute();
  return createCodeIndex(jobs, (job) => job.jobNumber, "unknown_job");
}

export async function loadEmployeeIndex({
  db,
  member
}: MemberContext): Promise<CodeIndex<Pick<Selectable<Memberships>, "id" | "name" | "active">>> {
  const employees = await db
    .selectFrom("memberships")
    .select(["id", "employeeNumber", "name", "active"])
    .where("orgId", "=", member.orgId)
    .where("role", "<>", "customer")
    .execute();
  return createCodeIndex(employees, (employee) => employee.employeeNumber, "unknown_employee");
}
