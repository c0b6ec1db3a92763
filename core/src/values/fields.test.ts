import { expect, test } from "vitest";
import { createOptionalSchema, instantSchema, nameSchema, phoneSchema } from "./fields";
import { createNumberSchema, moneySchema } from "./numbers";

const parseValue = (schema, input) => {
  const result = schema.safeParse(input);
  return result.success
    ? result.data
    : `error: ${result.error.issues[0].code === "custom" ? result.error.issues[0].message : result.error.issues[0].code}`;
};

test.each([
  ["\u202d+1 (312) 555-0142\u202c", "+13125550142"],
  ["312.555.0142", "+13125550142"],
  ["+52 55 1234 5678", "+525512345678"],
  ["555-0142", "error: invalid_phone"],
  ["312 555 0142 ext. 12", "error: phone_extension"],
  ["  ", null]
])("phone %j parses to %j", (input, expected) => {
  expect(parseValue(createOptionalSchema(phoneSchema), input)).toBe(expected);
});

test.each([
  ["37,50", "37.50"],
  ["$1,234.5", "1234.50"],
  ["1.234,50 €", "1234.50"],
  ["1\u00a0234,50", "1234.50"],
  ["1,234,567", "1234567.00"],
  ["$18,500", "18500.00"],
  ["12.", "12.00"],
  ["1.005", "error: too_many_decimals"],
  ["18.500", "error: ambiguous_number"],
  ["-1", "error: too_small"],
  ["1e3", "error: invalid_number"],
  ["1,2,3", "error: invalid_number"]
])("amount %j parses to %j", (input, expected) => {
  expect(parseValue(moneySchema, input)).toBe(expected);
});

test.each([
  ["41,88", 90, 41.88],
  ["41,885", 90, 41.885],
  ["\u221287.63", 180, -87.63],
  ["1,500", 50_000, "error: ambiguous_number"],
  ["", 90, "error: invalid_number"]
])("number %j with maximum %i parses to %j", (input, maximum, expected) => {
  expect(parseValue(createNumberSchema(-maximum, maximum), input)).toBe(expected);
});

test("an instant is normalised to UTC, and an impossible one is refused", () => {
  expect(parseValue(instantSchema, "2027-01-12T17:00:00-06:00")).toBe("2027-01-12T23:00:00.000Z");
  expect(parseValue(instantSchema, "2027-01-13T00:15Z")).toBe("2027-01-13T00:15:00.000Z");
  expect(parseValue(instantSchema, "2027-01-12T17:00-06:00")).toBe("2027-01-12T23:00:00.000Z");
  expect(parseValue(instantSchema, "2027-01-12T17:00")).toBe("error: invalid_format");
  expect(parseValue(instantSchema, "2027-02-30T00:00:00Z")).toBe("error: invalid_format");
  expect(parseValue(instantSchema, "2199-12-31T23:00:00-06:00")).toBe("error: invalid_time");
});

test("text keeps emoji, composes accents and refuses NUL", () => {
  expect(parseValue(nameSchema, " Pen\u0303a 🧹 ")).toBe("Peña 🧹");
  expect(parseValue(nameSchema, "a\0b")).toBe("error: invalid_character");
});
