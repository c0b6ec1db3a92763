import { hoursRoutes } from "@crewpost/core/hours/routes";
import type { TimeCorrection } from "@crewpost/core/hours/schemas";
import { isInDateRange } from "@crewpost/core/hours/timeRecords";
import { addDays } from "@crewpost/core/time/dates";
import type { WriteDefinition } from "../../../shared/offline/queuedWrite";
import { defineQueueReducer } from "../../../shared/offline/queueReducers";
import { describeCorrection } from "../i18n/describeTime";

export const correctionWrite: WriteDefinition<
  typeof hoursRoutes.createCorrection,
  { correction: TimeCorrection }
> = {
  route: hoursRoutes.createCorrection,
  lane: "records",
  getOrderKey: ({ body }) => body.id,
  describeWrite({ metadata: { correction } }, t) {
    const { title, subtitle, timeLines } = describeCorrection(correction, t);
    return { title, lines: [subtitle, ...timeLines, correction.reason] };
  }
};

export const correctionReducer = defineQueueReducer(correctionWrite, hoursRoutes.getTimesheet, {
  applyWrite(timesheet, { metadata: { correction } }) {
    const { employeeId, weekStart, rows, corrections } = timesheet;
    const isInWeek =
      isInDateRange(correction.date, { from: weekStart, to: addDays(weekStart, 6) }) ||
      rows.some(({ id }) => id === correction.entryId);
    if (
      employeeId !== correction.employeeId ||
      !isInWeek ||
      corrections.some(({ id }) => id === correction.id)
    )
      return timesheet;
    return { ...timesheet, corrections: [...corrections, correction] };
  }
});
