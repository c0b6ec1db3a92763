import { expect, test } from "vitest";
import { matchFileName } from "./matchFileName";

const employees = [
  { id: "unnumbered", employeeNumber: null },
  { id: "maria", employeeNumber: "0412" }
];

test.each([
  ["0412.pdf", "maria"],
  ["0412.PDF", "maria"],
  ["412.pdf", null],
  ["0412 (1).pdf", null],
  ["stub-0412.pdf", null],
  ["0412.png", null],
  ["null.pdf", null]
])("%s belongs to %s", (fileName, expectedId) => {
  expect(matchFileName(fileName, employees)).toBe(expectedId);
});
