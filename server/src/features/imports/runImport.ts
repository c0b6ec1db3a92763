import type { ColumnSet, ColumnValues } from "@crewpost/core/imports/columns";
import type { ImportResult } from "@crewpost/core/imports/schemas";
import { parseSpreadsheet } from "../../shared/spreadsheets/parseSpreadsheet";
import { lockOrganisation } from "../memberships/membershipWrites";
import type { ImportContext, ImportPlanner } from "./importPlan";

const maxReportedErrorCount = 200;
const maxReportedValueLength = 80;

/** A dry run and an import make the same plan. Only an import without any error applies it. */
export async function runImport<Columns extends ColumnSet>(
  context: ImportContext,
  columns: Columns,
  planImport: ImportPlanner<ColumnValues<Columns>>
): Promise<ImportResult> {
  const { db, member, body, query } = context;
  const { records, errors: cellErrors, ...omissions } = await parseSpreadsheet(body, columns);
  // A file that is sent twice at once must see its own first import.
  if (!query.dryRun) await lockOrganisation(db, member.orgId);
  const plan = await planImport(context, records);

  const errors = [...cellErrors, ...plan.errors].sort((left, right) => left.rowNumber - right.rowNumber);
  const refusedRowNumbers = new Set(errors.map(({ rowNumber }) => rowNumber));
  const result = {
    ...omissions,
    rows: plan.rows.filter(({ rowNumber }) => !refusedRowNumbers.has(rowNumber)),
    errors: errors
      .slice(0, maxReportedErrorCount)
      .map((error) => ({ ...error, value: error.value?.slice(0, maxReportedValueLength) })),
    errorCount: errors.length,
    newCustomerNames: plan.newCustomerNames ?? []
  };
  if (query.dryRun) return result;

  const [firstError] = errors;
  if (!firstError) {
    await plan.applyChanges();
    return result;
  }
  const { rowNumber, column, code } = firstError;
  context.setStatus(400);
  return {
    ...result,
    code: "import_refused",
    message: `nothing was imported; error 1 of ${errors.length} is ${code} in row ${rowNumber}, column ${column}`
  };
}
