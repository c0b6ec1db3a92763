import { getPayPeriod } from "@crewpost/core/hours/workweeks";
import { addDays } from "@crewpost/core/time/dates";
import { addMilliseconds, dayMs } from "@crewpost/core/time/durations";
import { getLocalDate } from "@crewpost/core/time/zones";
import { defineTask } from "../../shared/tasks/defineTask";
import { loadEmployeeTotals } from "./timesheetSummaries";

const retentionMs = 14 * dayMs;

/** Keeps the two workweeks ready on which Timekeeping and the payroll export open. */
export const refreshSummariesTask = defineTask({
  name: "refreshTimesheetSummaries",
  schedule: "*/5 * * * *",
  async run({ database: { db }, clock }) {
    const organisations = await db
      .selectFrom("organisations")
      .select(["id", "timezone", "workweekStartDay"])
      .where("licenceActive", "=", true)
      .execute();
    for (const organisation of organisations) {
      const now = clock.getInstant();
      const today = getLocalDate(now, organisation.timezone);
      for (const weekStart of [today, addDays(today, -7)]) {
        const period = getPayPeriod({ weekStart }, organisation);
        await loadEmployeeTotals({ db, orgId: organisation.id, now }, { period, jobIds: null });
      }
    }
    await db
      .deleteFrom("timesheetSummaries")
      .where("computedAt", "<", addMilliseconds(clock.getInstant(), -retentionMs))
      .execute();
  }
});
