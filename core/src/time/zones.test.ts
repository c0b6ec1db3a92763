import { afterEach, describe, expect, test, vi } from "vitest";
import { addDays, getWeekStart } from "./dates";
import { getLocalDateTime, resolveInstant } from "./zones";

afterEach(() => vi.unstubAllEnvs());

describe.each(["UTC", "America/Los_Angeles", "Pacific/Auckland"])("with the process in %s", (processZone) => {
  test.each([
    ["2027-01-12", "18:15", "America/Chicago", "2027-01-13T00:15:00.000Z", "2027-01-12T18:15:00"],
    ["2027-03-14", "09:00", "America/Chicago", "2027-03-14T14:00:00.000Z", "2027-03-14T09:00:00"],
    ["2027-03-14", "02:30", "America/Chicago", "2027-03-14T08:30:00.000Z", "2027-03-14T03:30:00"],
    ["2027-11-07", "01:30", "America/Chicago", "2027-11-07T06:30:00.000Z", "2027-11-07T01:30:00"],
    ["2027-01-01", "00:00", "Asia/Kolkata", "2026-12-31T18:30:00.000Z", "2027-01-01T00:00:00"],
    ["2027-01-01", "00:00", "UTC", "2027-01-01T00:00:00.000Z", "2027-01-01T00:00:00"]
  ])("%s %s in %s is %s, shown as %s", (date, time, zone, expectedInstant, expectedLocal) => {
    vi.stubEnv("TZ", processZone);
    expect(resolveInstant(date, time, zone)).toBe(expectedInstant);
    expect(getLocalDateTime(expectedInstant, zone)).toBe(expectedLocal);
  });

  test("the week after 2026-12-21 runs from December 28 to January 3", () => {
    vi.stubEnv("TZ", processZone);
    expect([addDays("2026-12-21", 7), getWeekStart("2027-01-03", 1), getWeekStart("2027-01-03", 0)]).toEqual([
      "2026-12-28",
      "2026-12-28",
      "2027-01-03"
    ]);
  });
});
