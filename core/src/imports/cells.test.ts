import { expect, test } from "vitest";
import { codeCellSchema, roleCellSchema } from "./cellSchemas";
import { dateCellSchema } from "./dateCellSchema";
import { isTimeRangeAmbiguous, timeCellSchema } from "./timeCellSchema";
import { weekdaysCellSchema } from "./weekdaysCellSchema";

const parseCell = (schema, text) => {
  const { data, error } = schema.safeParse(text);
  return error?.issues[0].message ?? data;
};

test.each([
  ["Mon-Fri", [1, 2, 3, 4, 5]],
  ["M – F", [1, 2, 3, 4, 5]],
  ["Monday through Wednesday", [1, 2, 3]],
  ["Fri-Mon", [0, 1, 5, 6]],
  ["Mon-Wed-Fri", [1, 3, 5]],
  ["MWF", [1, 3, 5]],
  ["Tues., Thurs. & Sat", [2, 4, 6]],
  ["MON/WEDS", [1, 3]],
  ["weekends and Wed", [0, 3, 6]],
  ["daily", [0, 1, 2, 3, 4, 5, 6]],
  ["de lunes a miércoles", [1, 2, 3]],
  ["M T W", "invalid_days"],
  ["L, M, V", "invalid_days"],
  ["Mon-", "invalid_days"],
  ["1-5", "invalid_days"],
  ["every other Monday", "invalid_days"],
  [",", "invalid_days"]
])("days %j parse to %j", (text, expected) => {
  expect(parseCell(weekdaysCellSchema, text)).toEqual(expected);
});

test.each([
  ["10 PM", "22:00"],
  ["10:30 p. m.", "22:30"],
  ["10:00:00 PM", "22:00"],
  ["12 AM", "00:00"],
  ["12:15pm", "12:15"],
  ["2200", "22:00"],
  ["630", "06:30"],
  ["22.30", "22:30"],
  ["24:00", "00:00"],
  ["Noon", "12:00"],
  ["6", "ambiguous_time"],
  ["8.5", "invalid_time"],
  ["0.25", "invalid_time"],
  ["24:30", "invalid_time"],
  ["13 PM", "invalid_time"]
])("time %j parses to %j", (text, expected) => {
  const result = parseCell(timeCellSchema, text);
  expect(result.localTime ?? result).toBe(expected);
});

test.each([
  ["9:00", "5:00", true],
  ["7:00", "7:00", true],
  ["5:00", "11 PM", true],
  ["22:00", "6:00", false],
  ["6:00", "20:00", false],
  ["8:00", "12:00", false],
  ["7 AM", "7 AM", false]
])("whether %s to %s needs AM or PM is %s", (start, end, expected) => {
  expect(isTimeRangeAmbiguous(timeCellSchema.parse(start), timeCellSchema.parse(end))).toBe(expected);
});

test.each([
  ["2027-01-02", "2027-01-02"],
  ["2027/1/2", "2027-01-02"],
  ["1/31/2027", "2027-01-31"],
  ["31.01.2027", "2027-01-31"],
  ["1/1/27", "2027-01-01"],
  ["January 02, 2027", "2027-01-02"],
  ["2-JAN-27", "2027-01-02"],
  ["01/02/2027", "ambiguous_date"],
  ["2027-02-30", "invalid_date"],
  ["46389", "invalid_date"]
])("date %j parses to %j", (text, expected) => {
  expect(parseCell(dateCellSchema, text)).toBe(expected);
});

test.each([
  ["0412", "0412"],
  ["1001.02", "1001.02"],
  ["412.0", "reformatted_code"],
  ["1,204", "reformatted_code"],
  ["1.23457E+11", "reformatted_code"]
])("code %j parses to %j", (text, expected) => {
  expect(parseCell(codeCellSchema, text)).toBe(expected);
});

test("a role is read in either language, and a job title is not guessed at", () => {
  const results = ["ADMINISTRATOR", "Empleada", "manager"].map((text) => parseCell(roleCellSchema, text));
  expect(results).toEqual(["admin", "employee", "invalid_role"]);
});
