import { afterAll, beforeAll, describe, expect, test, vi } from "vitest";
import { addDays } from "../time/dates";
import { groupShiftsByDay, listSeriesOccurrences, resolveShiftInterval } from "./shiftTimes";

const chicago = "America/Chicago";

describe.each([
  ["UTC", 0],
  ["America/Los_Angeles", 480],
  ["Asia/Kolkata", -330],
  ["Pacific/Auckland", -780]
])("with the process in %s", (processTimeZone, januaryOffsetMinutes) => {
  beforeAll(() => {
    vi.stubEnv("TZ", processTimeZone);
    expect(new Date("2027-01-15T12:00Z").getTimezoneOffset()).toBe(januaryOffsetMinutes);
  });
  afterAll(() => vi.unstubAllEnvs());

  test.each([
    [
      "a night shift ends on the next day",
      "2027-01-15",
      "22:00",
      "06:00",
      "2027-01-16T04:00",
      "2027-01-16T12:00"
    ],
    ["equal times last 24 hours", "2027-01-15", "07:00", "07:00", "2027-01-15T13:00", "2027-01-16T13:00"],
    [
      "a night shift lasts 7 hours when clocks go forward",
      "2027-03-13",
      "22:00",
      "06:00",
      "2027-03-14T04:00",
      "2027-03-14T11:00"
    ],
    [
      "a full day lasts 25 hours when clocks go back",
      "2027-11-06",
      "07:00",
      "07:00",
      "2027-11-06T12:00",
      "2027-11-07T13:00"
    ],
    [
      "a shift inside the skipped hour moves forward",
      "2027-03-14",
      "02:00",
      "03:00",
      "2027-03-14T08:00",
      "2027-03-14T09:00"
    ],
    [
      "a start in the repeated hour is the earlier instant",
      "2027-11-07",
      "01:30",
      "05:00",
      "2027-11-07T06:30",
      "2027-11-07T11:00"
    ]
  ])("%s", (_name, date, startTime, endTime, expectedStart, expectedEnd) => {
    expect(resolveShiftInterval(date, { startTime, endTime }, chicago)).toEqual({
      start: `${expectedStart}:00.000Z`,
      end: `${expectedEnd}:00.000Z`
    });
  });

  test("a weekly 09:00 shift stays at 09:00 across the clock change, and stops after its end date", () => {
    const pattern = { weekdays: [1, 6], startTime: "09:00", endTime: "17:00", endDate: "2027-03-20" };
    expect(
      listSeriesOccurrences(pattern, "2027-03-08", "2027-04-30", chicago).map(({ start }) => start)
    ).toEqual([
      "2027-03-08T15:00:00.000Z",
      "2027-03-13T15:00:00.000Z",
      "2027-03-15T14:00:00.000Z",
      "2027-03-20T14:00:00.000Z"
    ]);
  });

  test("the week after 2026-12-21 runs from Dec 28 to Jan 3, with an evening shift under its local date", () => {
    const shift = { start: "2027-01-02T02:00:00.000Z", timezone: chicago };
    const days = groupShiftsByDay([shift], addDays("2026-12-21", 7));
    expect([days[0]?.date, days[6]?.date]).toEqual(["2026-12-28", "2027-01-03"]);
    expect(days.filter(({ shifts }) => shifts.length > 0)).toEqual([{ date: "2027-01-01", shifts: [shift] }]);
  });
});
