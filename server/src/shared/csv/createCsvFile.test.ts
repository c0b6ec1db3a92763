import { expect, test } from "vitest";
import { createCsvFile } from "./createCsvFile";

async function readCsv(header, rowBatches) {
  let text = "";
  for await (const chunk of createCsvFile("test.csv", header, rowBatches).content) text += chunk;
  return text;
}

test("the file has a byte-order mark and one CRLF after each row, whatever the batches", async () => {
  expect(await readCsv(["Name", "Hours"], [[["Peña", 7.5]], [], [["Wójcik", null]]])).toBe(
    "\ufeffName,Hours\r\nPeña,7.5\r\nWójcik,\r\n"
  );
});

test.each([
  ["-mop lobby", "'-mop lobby"],
  ["=2+3", "'=2+3"],
  ["=2+3\nsecond line", `"'=2+3\nsecond line"`],
  ["@home", "'@home"],
  [-12.5, "-12.5"],
  ["0412", '"=""0412"""'],
  ["3-14", '"=""3-14"""'],
  ["412", "412"],
  ["2027-01-12", "2027-01-12"],
  ['Lobby, "east"', '"Lobby, ""east"""']
])("the cell %j is written as %j", async (cell, expectedText) => {
  expect(await readCsv(["Value"], [[[cell]]])).toBe(`\ufeffValue\r\n${expectedText}\r\n`);
});
