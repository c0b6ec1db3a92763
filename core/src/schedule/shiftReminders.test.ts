import { expect, test } from "vitest";
import { listShiftReminders } from "./shiftReminders";

const job = { id: "job", name: "Tower", timezone: "UTC" };
const buildInstant = (time) => `2027-01-12T${time}:00.000Z`;
const shifts = [
  ["first", "09:00", "12:00"],
  ["touching", "12:00", "15:00"],
  ["evening", "20:00", "23:00"]
].map(([id, start, end]) => ({
  id,
  jobId: job.id,
  jobName: job.name,
  timezone: job.timezone,
  start: buildInstant(start),
  end: buildInstant(end)
}));
const inPunch = {
  id: "in",
  entryId: "in",
  type: "in",
  status: "accepted",
  shiftId: "first",
  at: buildInstant("08:00")
};
const outPunch = { ...inPunch, id: "out", type: "out", at: buildInstant("15:00") };

const listReminderTimes = (punches, time) =>
  listShiftReminders(shifts, { shifts, punches, jobs: [job] }, buildInstant(time)).map(
    ({ kind, remindAt }) => `${kind} ${remindAt.slice(11, 16)}`
  );

test("touching shifts get one reminder, 30 minutes before the first", () => {
  expect(listReminderTimes([], "08:00")).toEqual(["start 08:30", "start 19:30"]);
});

test("clocking in replaces the start reminder with one after the last touching shift", () => {
  expect(listReminderTimes([inPunch], "08:00")).toEqual(["end 15:10", "start 19:30"]);
});

test("clocking out removes the end reminder", () => {
  expect(listReminderTimes([inPunch, outPunch], "15:00")).toEqual(["start 19:30"]);
});
