import { expect, test } from "vitest";
import { getNextDueDate, listUpcomingWork } from "./dueDates";

test.each([
  ["once", "2027-01-12", null, "2027-01-12", "2027-01-12"],
  ["once", "2027-01-12", null, "2027-01-13", null],
  ["daily", "2020-05-01", null, "2027-03-14", "2027-03-14"],
  ["weekly", "2027-03-08", null, "2027-03-09", "2027-03-15"],
  ["weekly", "2027-03-08", "2027-03-15", "2027-03-15", "2027-03-15"],
  ["weekly", "2027-03-08", "2027-03-21", "2027-03-16", null],
  ["biweekly", "2026-12-21", null, "2026-12-22", "2027-01-04"],
  ["monthly", "2027-01-31", null, "2027-02-01", "2027-02-28"],
  ["monthly", "2027-01-31", null, "2027-02-28", "2027-02-28"],
  ["monthly", "2027-01-31", null, "2027-03-01", "2027-03-31"],
  ["monthly", "2027-02-28", null, "2027-03-29", "2027-04-28"],
  ["quarterly", "2026-11-15", null, "2027-02-16", "2027-05-15"],
  ["semiannual", "2027-06-01", null, "2027-01-12", "2027-06-01"],
  ["yearly", "2024-02-29", null, "2027-01-12", "2027-02-28"],
  ["yearly", "2024-02-29", null, "2027-03-01", "2028-02-29"]
])(
  "%s work from %s to %s, seen on %s, is next due on %s",
  (frequency, startDate, endDate, today, expected) => {
    expect(getNextDueDate({ frequency, startDate, endDate }, today)).toBe(expected);
  }
);

test("upcoming work is listed soonest first, without finished work", () => {
  const items = [
    { title: "Windows", frequency: "quarterly", startDate: "2026-11-01", endDate: null },
    { title: "Move-in", frequency: "once", startDate: "2027-01-11", endDate: null },
    { title: "Marble", frequency: "weekly", startDate: "2027-01-05", endDate: null }
  ];
  expect(listUpcomingWork(items, "2027-01-12")).toMatchObject([
    { title: "Marble", dueDate: "2027-01-12", daysUntilDue: 0 },
    { title: "Windows", dueDate: "2027-02-01", daysUntilDue: 20 }
  ]);
});
