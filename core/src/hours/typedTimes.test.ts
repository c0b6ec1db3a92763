import { expect, test } from "vitest";
import { convertToTypedTimes, typedTimesSchema, validateTypedTimes } from "./typedTimes";

const timeZone = "America/Chicago";
const now = "2027-12-01T18:00:00.000Z";

const parseTimes = (values, original) =>
  typedTimesSchema
    .transform((times, context) => validateTypedTimes(times, { timeZone, original, now }, context))
    .safeParse(values);

test("times after midnight fall on the next day", () => {
  const values = {
    date: "2027-01-15",
    inTime: "22:00",
    outTime: "06:00",
    breakStartTime: "23:45",
    breakEndTime: "00:15"
  };
  expect(parseTimes(values).data).toEqual({
    inAt: "2027-01-16T04:00:00.000Z",
    outAt: "2027-01-16T12:00:00.000Z",
    newBreak: { start: "2027-01-16T05:45:00.000Z", end: "2027-01-16T06:15:00.000Z" }
  });
});

test.each([
  ["seconds", "2027-01-11T23:00:41.120Z", "2027-01-12T05:02:09.000Z"],
  [
    "the second 01:30 of the night that clocks go back",
    "2027-11-07T03:00:00.000Z",
    "2027-11-07T07:30:00.000Z"
  ],
  ["a length of 30 hours", "2027-01-11T23:00:00.000Z", "2027-01-13T05:00:00.000Z"],
  ["a length of under a minute", "2027-01-11T23:00:10.000Z", "2027-01-11T23:00:50.000Z"]
])("times that are not retyped keep %s", (_name, start, end) => {
  const original = { start, end };
  expect(parseTimes(convertToTypedTimes(original, timeZone), original).data).toMatchObject({
    inAt: start,
    outAt: end
  });
});

test.each([
  [{ date: "2027-12-01", outTime: "12:01" }, "outTime", "in_the_future"],
  [{ outTime: "07:00", outDate: "2027-01-11" }, "outTime", "out_before_in"],
  [{ breakStartTime: "10:00" }, "breakEndTime", "required"],
  [{ breakStartTime: "07:00", breakEndTime: "07:30" }, "breakEndTime", "break_outside_entry"]
])("an entry from 08:00 with %j is refused at %s as %s", (values, field, message) => {
  expect(
    parseTimes({ date: "2027-01-11", inTime: "08:00", outTime: "16:00", ...values }).error.issues
  ).toMatchObject([{ path: [field], message }]);
});
