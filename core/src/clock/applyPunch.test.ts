import fc from "fast-check";
import { expect, test } from "vitest";
import { applyPunch } from "./applyPunch";
import { correctDeviceTime } from "./clockOffset";
import { getClockState, getMissingOutDeadline, selectClockInJob } from "./clockState";
import { matchShift } from "./matchShift";
import { listAcceptedEntries } from "./timeEntries";

const jobs = [
  { id: "north", lat: 42, lng: -87, geofenceMeters: 150 },
  { id: "south", lat: 41, lng: -87, geofenceMeters: 150 }
];
const shifts = [
  { id: "evening", jobId: "south", start: "2027-01-12T17:00:00.000Z", end: "2027-01-12T23:00:00.000Z" }
];
const toInstant = (minute) => new Date(Date.UTC(2027, 0, 12, 0, minute)).toISOString();

function applyPunches(inputs) {
  return inputs.reduce((punches, input) => {
    const context = {
      employeeId: "ana",
      receivedAt: "2027-02-01T00:00:00.000Z",
      lateThresholdMinutes: 5,
      isJobInScope: true,
      jobs,
      shifts,
      punches
    };
    const { punch, changedPunches } = applyPunch(input, context);
    return [...punches.map((stored) => changedPunches.find(({ id }) => id === stored.id) ?? stored), punch];
  }, []);
}

test("for any punches in any order, none is lost and the accepted ones alternate", () => {
  const inputArbitrary = fc.record({
    type: fc.constantFrom("in", "out"),
    jobId: fc.constantFrom("north", "south"),
    at: fc.nat(25).map(toInstant),
    inPunchId: fc.option(fc.nat(20).map(String))
  });
  fc.assert(
    fc.property(fc.array(inputArbitrary, { maxLength: 20, size: "max" }), (inputs) => {
      const punches = applyPunches(inputs.map((input, index) => ({ ...input, id: String(index) })));
      const entries = listAcceptedEntries(punches);
      const sequence = entries.flatMap(({ inPunch, outPunch }) => [inPunch, outPunch]).filter(Boolean);
      expect(punches).toHaveLength(inputs.length);
      expect(sequence).toHaveLength(punches.filter(({ status }) => status === "accepted").length);
      sequence.forEach((punch, index) => {
        expect(punch.type).toBe(index % 2 === 0 ? "in" : "out");
        if (index > 0) expect(punch.at >= sequence[index - 1].at).toBe(true);
        if (punch.type === "out") expect(punch.jobId).toBe(sequence[index - 1].jobId);
      });
    }),
    { seed: 20270112, numRuns: 1500 }
  );
});

test("whole entries that sync in any order are all accepted", () => {
  fc.assert(
    fc.property(fc.shuffledSubarray([0, 1, 2, 3, 4, 5], { minLength: 1 }), (hours) => {
      const inputs = hours.flatMap((hour) => [
        { id: `in${hour}`, type: "in", jobId: "north", at: toInstant(hour * 60) },
        {
          id: `out${hour}`,
          type: "out",
          jobId: "north",
          at: toInstant(hour * 60 + 45),
          inPunchId: `in${hour}`
        }
      ]);
      expect(applyPunches(inputs).map(({ status }) => status)).toEqual(inputs.map(() => "accepted"));
    }),
    { seed: 20270112 }
  );
});

test.each([
  ["14:59:59", null, false],
  ["15:00:00", "evening", false],
  ["17:05:00", "evening", false],
  ["17:05:01", "evening", true],
  ["23:00:00", null, false]
])("an in at %s belongs to shift %s, late: %s", (time, shiftId, isLate) => {
  expect(matchShift({ jobId: "south", at: `2027-01-12T${time}.000Z` }, shifts, 5)).toEqual({
    shiftId,
    isLate
  });
});

test("a clock-out is missing 2 hours after the shift, or 14 hours after an in without one", () => {
  expect(getMissingOutDeadline({ at: shifts[0].start, shiftId: "evening" }, shifts)).toBe(
    "2027-01-13T01:00:00.000Z"
  );
  expect(getMissingOutDeadline({ at: shifts[0].start, shiftId: null }, shifts)).toBe(
    "2027-01-13T07:00:00.000Z"
  );
});

test("a clock offset is applied only when it is over 10 seconds", () => {
  const deviceEpochMs = Date.parse("2027-01-12T17:00:00Z");
  expect(correctDeviceTime(deviceEpochMs, 10)).toEqual({ at: "2027-01-12T17:00:00.000Z" });
  expect(correctDeviceTime(deviceEpochMs, -11)).toEqual({
    at: "2027-01-12T16:59:49.000Z",
    clockOffsetSeconds: -11
  });
});

test("the proposed job is the shift's, else the nearest, and after travel a different one", () => {
  const selectJobId = (punches, now) =>
    selectClockInJob({ state: getClockState(punches, now), jobs, shifts, position: jobs[0], now }).id;
  const travelPunches = applyPunches([
    { id: "1", type: "in", jobId: "north", at: toInstant(0) },
    { id: "2", type: "out", jobId: "north", at: toInstant(60), outReason: "travel" }
  ]);
  expect([
    selectJobId([], toInstant(16 * 60)),
    selectJobId([], toInstant(70)),
    selectJobId(travelPunches, toInstant(70))
  ]).toEqual(["south", "north", "south"]);
});

test("returning from a break is not late for someone who clocked in 3 hours early", () => {
  const punches = applyPunches([
    { id: "1", type: "in", jobId: "south", at: toInstant(14 * 60) },
    { id: "2", type: "out", jobId: "south", at: toInstant(19 * 60), outReason: "break" },
    { id: "3", type: "in", jobId: "south", at: toInstant(19 * 60 + 15) }
  ]);
  expect(punches[2]).toMatchObject({ shiftId: "evening", flags: ["no_location"] });
});
