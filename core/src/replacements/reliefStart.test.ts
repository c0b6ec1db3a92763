import { expect, test } from "vitest";
import { proposeReliefTime, resolveReliefStart } from "./reliefStart";

const timeZone = "America/Chicago";
// From 22:00 to 06:00 on the night that clocks go back, at 07:00 UTC.
const shift = { start: "2027-11-07T03:00:00.000Z", end: "2027-11-07T12:00:00.000Z" };
const buildInstant = (utcTime) => `2027-11-07T${utcTime}:00.000Z`;

test.each([
  ["03:20", "23:00", "04:00"],
  ["04:40", "00:15", "05:15"],
  ["05:40", "01:15", "06:15"],
  ["06:40", "01:15", "07:15"],
  ["07:10", "01:45", "07:45"],
  ["11:40", "05:40", "11:40"]
])("at %s UTC the proposed relief time is %s, which is %s UTC", (utcTime, expectedTime, expectedUtcTime) => {
  const now = buildInstant(utcTime);
  expect(proposeReliefTime(shift, now, timeZone)).toBe(expectedTime);
  expect(resolveReliefStart(shift, expectedTime, now, timeZone)).toBe(buildInstant(expectedUtcTime));
});

test("a relief who has already arrived keeps that past time", () => {
  expect(resolveReliefStart(shift, "22:30", buildInstant("04:00"), timeZone)).toBe(buildInstant("03:30"));
});
