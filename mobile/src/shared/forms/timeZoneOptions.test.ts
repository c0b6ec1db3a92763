import { expect, test } from "vitest";
import { listTimeZoneOptions } from "./timeZoneOptions";

test.each([
  ["en", "America/Chicago", "Central Time"],
  ["es", "America/Chicago", "Hora del Centro"],
  ["es", "Europe/Madrid", "Hora de Madrid"]
])("in language %s, %s is labelled %s", (language, zone, expectedLabel) => {
  expect(listTimeZoneOptions(language).find(({ value }) => value === zone).label).toBe(expectedLabel);
});

test("every zone has a Spanish label", () => {
  expect(listTimeZoneOptions("es").filter(({ label }) => /Time$|undefined|de $/.test(label))).toEqual([]);
});
