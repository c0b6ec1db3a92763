import type { TimesheetDay, TimesheetRow } from "@crewpost/core/hours/schemas";

export interface RowReviewProps {
  day: TimesheetDay;
  /** One of `day.rows`. */
  row: TimesheetRow;
}
