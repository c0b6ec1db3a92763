import { randomUUID } from "node:crypto";
import type { ImportValues } from "@crewpost/core/imports/columns";
import { jobTopic } from "@crewpost/core/jobs/routes";
import { defaultGeofenceMeters } from "@crewpost/core/jobs/schemas";
import type { Coordinates } from "@crewpost/core/location/geofence";
import lookUpTimeZone from "@photostructure/tz-lookup";
import { insertRows, updateRows } from "../../shared/database/bulkWrites";
import { createCodeIndex } from "./codeIndexes";
import { createErrorReporter, findRepeatedKeys, type ImportPlanner, summarizeChanges } from "./importPlan";
import { loadCustomerMatcher } from "./loadCustomerMatcher";

const columnsByField = {
  name: "name",
  customerAccountId: "customer",
  address: "address",
  lat: "lat",
  lng: "lng",
  geofenceMeters: "geofence_meters",
  timezone: "timezone",
  budgetAmount: "budget_amount",
  actualCost: "actual_cost",
  billedAmount: "billed_amount"
};

const newJobDefaults = {
  geofenceMeters: defaultGeofenceMeters,
  budgetAmount: "0.00",
  actualCost: "0.00",
  billedAmount: "0.00",
  archivedAt: null as string | null
};

/** A stored zone may have been chosen by hand, so it stays unless the pin moves into another zone. */
function deriveTimeZone(
  { lat, lng }: Coordinates,
  previous: (Coordinates & { timezone: string }) | undefined
): string {
  const timeZone = lookUpTimeZone(lat, lng);
  return previous && lookUpTimeZone(previous.lat, previous.lng) === timeZone ? previous.timezone : timeZone;
}

export const planJobImport: ImportPlanner<ImportValues<"jobs">> = async (context, records) => {
  const { db, member } = context;
  const { orgId } = member;
  const storedJobs = await db
    .selectFrom("jobs")
    .select(["id", "orgId", "jobNumber", "archivedAt"])
    .select(Object.keys(columnsByField) as (keyof typeof columnsByField)[])
    .where("orgId", "=", orgId)
    .forNoKeyUpdate()
    .execute();
  const jobIndex = createCodeIndex(storedJobs, (job) => job.jobNumber, "unknown_job");
  const customers = await loadCustomerMatcher(context);
  const fileJobNumbers = new Set(records.map(({ values }) => values.jobNumber));
  const errors = findRepeatedKeys(records, "job_number", ({ values }) => values.jobNumber);

  const changes = records.map(({ rowNumber, values }) => {
    const reportError = createErrorReporter(errors, rowNumber);
    const { customer, ...fields } = values;
    const previous = jobIndex.findByCode(values.jobNumber);
    const similarCode = jobIndex.findSimilarCode(values.jobNumber);
    if (similarCode && !fileJobNumbers.has(similarCode))
      reportError({
        column: "job_number",
        code: "similar_code",
        value: values.jobNumber,
        detail: similarCode
      });

    const account = customers.matchAccount(customer, previous?.customerAccountId, reportError);
    const timezone = values.timezone ?? deriveTimeZone(values, previous);
    const next = {
      id: randomUUID() as string,
      orgId,
      ...newJobDefaults,
      ...previous,
      ...fields,
      customerAccountId: account.id,
      timezone
    };
    return { rowNumber, values: { ...values, customer: account.name, timezone }, previous, next };
  });

  const { rows, inserts, updates } = summarizeChanges(
    changes,
    columnsByField,
    (job) => job.archivedAt !== null
  );
  return {
    rows,
    errors,
    newCustomerNames: customers.listNewNames(),
    async applyChanges() {
      await customers.insertNewAccounts();
      await insertRows(db, "jobs", inserts);
      await updateRows(db, "jobs", updates);
      const jobs = changes.flatMap(({ previous, next }) =>
        previous && previous.timezone !== next.timezone
          ? { jobId: next.id, previousTimeZone: previous.timezone, timeZone: next.timezone }
          : []
      );
      if (jobs.length > 0) await context.emitEvent("jobTimeZonesChanged", { jobs });
      // A customer's scope is their account's jobs, and their sockets hold a copy of it.
      context.revalidateSockets({ orgId });
      context.publishChange(jobTopic);
    }
  };
};
