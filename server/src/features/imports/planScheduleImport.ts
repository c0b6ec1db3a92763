import { randomUUID } from "node:crypto";
import type { ImportValues } from "@crewpost/core/imports/columns";
import type { ImportError } from "@crewpost/core/imports/schemas";
import { isTimeRangeAmbiguous } from "@crewpost/core/imports/timeCellSchema";
import { getLocalDate } from "@crewpost/core/time/zones";
import { groupBy } from "@crewpost/core/values/groupBy";
import type { MemberContext } from "../../shared/http/bindRoute";
import type { SheetRecord } from "../../shared/spreadsheets/parseSpreadsheet";
import { requireWithinLimit } from "../../shared/spreadsheets/sheet";
import { lockSchedule } from "../schedule/shiftStore";
import { loadEmployeeIndex, loadJobIndex } from "./codeIndexes";
import {
  findOverlappingSeries,
  type ImportedSeries,
  listRunningSeries,
  storeImportedSeries
} from "./importedSeries";
import { createErrorReporter, type ImportPlanner, type PlannedChange, summarizeChanges } from "./importPlan";

const maxRowsPerEmployee = 250;

const columnsByField = { weekdays: "days", startTime: "start", endTime: "end" };

type SeriesComparison = (left: ImportedSeries, right: ImportedSeries) => boolean;

const hasSameTimes: SeriesComparison = (left, right) =>
  left.startTime === right.startTime && left.endTime === right.endTime;
const hasSameDays: SeriesComparison = (left, right) => left.weekdays.join() === right.weekdays.join();
const hasCommonDay: SeriesComparison = (left, right) =>
  left.weekdays.some((day) => right.weekdays.includes(day));

/** From the closest match to the loosest. */
const seriesComparisons: SeriesComparison[] = [
  (left, right) => hasSameTimes(left, right) && hasSameDays(left, right),
  (left, right) => hasSameTimes(left, right) && hasCommonDay(left, right),
  hasSameDays,
  hasCommonDay
];

function getAssignmentKey({ jobId, employeeId }: ImportedSeries): string {
  return `${jobId} ${employeeId}`;
}

/** Turns a row into an update of its employee's series at its job that shares a weekday. Each series takes one row. */
function linkRunningSeries(
  changes: readonly PlannedChange<ImportedSeries>[],
  runningSeries: readonly ImportedSeries[]
): void {
  const sortedSeries = runningSeries.map((series) => ({ ...series, weekdays: series.weekdays.toSorted() }));
  const candidatesByKey = groupBy(sortedSeries, getAssignmentKey);
  for (const isMatch of seriesComparisons) {
    for (const change of changes.filter(({ previous }) => !previous)) {
      const candidates: ImportedSeries[] = candidatesByKey.get(getAssignmentKey(change.next)) ?? [];
      const previous = candidates.find((candidate) => isMatch(candidate, change.next));
      if (!previous) continue;
      candidates.splice(candidates.indexOf(previous), 1);
      change.previous = previous;
      change.next = {
        ...change.next,
        id: previous.id,
        startDate: previous.startDate,
        endDate: previous.endDate
      };
    }
  }
}

async function planNewSeries(
  context: MemberContext,
  records: readonly SheetRecord<ImportValues<"schedules">>[],
  errors: ImportError[]
): Promise<PlannedChange<ImportedSeries>[]> {
  const jobIndex = await loadJobIndex(context);
  const employeeIndex = await loadEmployeeIndex(context);
  return records.flatMap(({ rowNumber, values }) => {
    const { jobNumber, employeeNumber, days: weekdays, start, end } = values;
    const previousErrorCount = errors.length;
    const reportError = createErrorReporter(errors, rowNumber);
    const job = jobIndex.requireCode(jobNumber, "job_number", reportError);
    const employee = employeeIndex.requireCode(employeeNumber, "employee_number", reportError);
    if (job?.archivedAt) reportError({ column: "job_number", code: "archived_job", value: jobNumber });
    if (employee?.active === false)
      reportError({ column: "employee_number", code: "inactive_employee", detail: employee.name });
    if (isTimeRangeAmbiguous(start, end)) reportError({ column: "end", code: "ambiguous_time" });
    if (!job || !employee || errors.length > previousErrorCount) return [];

    const [startTime, endTime] = [start.localTime, end.localTime];
    const { id: jobId, timezone } = job;
    const startDate = getLocalDate(context.now, timezone);
    return {
      rowNumber,
      values: { ...values, start: startTime, end: endTime, jobName: job.name, employeeName: employee.name },
      previous: undefined,
      next: {
        id: randomUUID(),
        jobId,
        employeeId: employee.id,
        weekdays,
        startTime,
        endTime,
        startDate,
        endDate: null,
        timezone
      }
    };
  });
}

export const planScheduleImport: ImportPlanner<ImportValues<"schedules">> = async (context, records) => {
  if (!context.query.dryRun) await lockSchedule(context.db, context.member.orgId);
  const errors: ImportError[] = [];
  const changes = await planNewSeries(context, records, errors);
  for (const { length } of groupBy(changes, ({ next }) => next.employeeId).values())
    requireWithinLimit(length, maxRowsPerEmployee, "rows for one employee");
  linkRunningSeries(changes, await listRunningSeries(context));

  const { rows, ...seriesImport } = summarizeChanges(changes, columnsByField);
  const overlappingIds = await findOverlappingSeries(context, seriesImport);
  for (const { rowNumber, next } of changes)
    if (overlappingIds.has(next.id)) errors.push({ rowNumber, column: "start", code: "shift_overlap" });
  return { rows, errors, applyChanges: () => storeImportedSeries(context, seriesImport) };
};
