import { expect, test } from "vitest";
import { getNextDueDate, isInspectionDue } from "./templateRules";

test.each([
  ["weekly", "2026-12-28", "2027-01-04"],
  ["monthly", "2027-01-31", "2027-02-28"],
  ["quarterly", "2027-11-30", "2028-02-29"]
])("a %s inspection done on %s is next due on %s", (frequency, inspectionDate, expectedDate) => {
  expect(getNextDueDate({ frequency, dueDate: "2026-12-01" }, inspectionDate)).toBe(expectedDate);
});

test("a weekly inspection is listed from two local days before its due date", () => {
  const schedule = { frequency: "weekly", dueDate: "2027-01-15", timezone: "America/Chicago" };
  expect(
    ["2027-01-13T05:59:00Z", "2027-01-13T06:00:00Z"].map((now) => isInspectionDue(schedule, now))
  ).toEqual([false, true]);
});
