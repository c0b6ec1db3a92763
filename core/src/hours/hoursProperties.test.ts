import fc from "fast-check";
import { expect, test } from "vitest";
import { HttpError } from "../api/errors";
import { applyPunch } from "../clock/applyPunch";
import { applyPunchChange } from "./applyPunchChange";
import { findNextRowChange } from "./findNextRowChange";
import { buildTimesheetRows } from "./timesheetRows";
import { buildTimesheets } from "./timesheets";
import { getPayPeriod } from "./workweeks";

const now = "2027-04-01T00:00:00.000Z";
const employee = { id: "ana", name: "Ana", employeeNumber: null };
const jobs = ["America/Chicago", "America/New_York"].map((timezone, index) => ({
  id: `job${index}`,
  name: timezone,
  timezone,
  lat: 41,
  lng: -87,
  geofenceMeters: 150
}));
const jobsById = new Map(jobs.map((job) => [job.id, job]));
const shifts = [
  { id: "night", jobId: "job0", start: "2027-03-14T04:00:00.000Z", end: "2027-03-14T09:00:00.000Z" }
];
// The times below span the start of a workweek, at 06:00Z, and a clock change, at 08:00Z.
const period = getPayPeriod(
  { weekStart: "2027-03-07", weekCount: 2 },
  { timezone: "America/Chicago", workweekStartDay: 0 }
);
const convertToInstant = (stepIndex) => new Date(Date.UTC(2027, 2, 14, 3, stepIndex * 10)).toISOString();

const buildRecords = (punches) => ({
  employee,
  punches,
  shifts,
  jobsById,
  events: [],
  shiftReviews: [],
  corrections: []
});
const mergePunches = (punches, changedPunches) => [
  ...new Map([...punches, ...changedPunches].map((punch) => [punch.id, punch])).values()
];

function storePunch(punches, input) {
  const context = {
    employeeId: "ana",
    receivedAt: now,
    lateThresholdMinutes: 5,
    isJobInScope: true,
    jobs,
    shifts,
    punches
  };
  const { punch, changedPunches } = applyPunch(input, context);
  return mergePunches(punches, [...changedPunches, punch]);
}

function storeChange(punches, operations) {
  try {
    const context = { records: buildRecords(punches), now, lateThresholdMinutes: 5 };
    return mergePunches(punches, applyPunchChange(operations, context).changedPunches);
  } catch (error) {
    if (error instanceof HttpError) return punches;
    throw error;
  }
}

function listWeeklySeconds(punches) {
  return buildTimesheets(buildRecords(punches), period, now).map(({ paidSeconds }) => paidSeconds);
}

/** Reads the stored pairing without the code under test. */
function listPairs(punches) {
  const acceptedPunches = punches.filter(({ status }) => status === "accepted");
  const getSortKey = ([inPunch, outPunch]) => inPunch.at + (outPunch?.at ?? "open");
  return acceptedPunches
    .filter(({ type }) => type === "in")
    .map((inPunch) => [
      inPunch,
      acceptedPunches.find(({ type, entryId }) => type === "out" && entryId === inPunch.id)
    ])
    .sort((left, right) => getSortKey(left).localeCompare(getSortKey(right)));
}

/** An independent count: asks of each ten minutes whether it is paid. */
function countWeeklySeconds(punches) {
  const pairs = listPairs(punches);
  const weeklySeconds = [0, 0];
  for (let stepIndex = 0; stepIndex < 40; stepIndex++) {
    const at = convertToInstant(stepIndex + 0.5);
    const pairIndex = pairs.findLastIndex(([inPunch]) => inPunch.at < at);
    const [outPunch, nextInPunch] = [pairs[pairIndex]?.[1], pairs[pairIndex + 1]?.[0]];
    if (!outPunch) continue;
    const gapMinutes = (Date.parse(nextInPunch?.at) - Date.parse(outPunch.at)) / 60_000;
    const isPaid =
      at < outPunch.at ||
      (outPunch.outReason === "break" && gapMinutes <= 20) ||
      (outPunch.outReason === "travel" && gapMinutes <= 120 && nextInPunch.jobId !== outPunch.jobId);
    if (isPaid) weeklySeconds[at < "2027-03-14T06" ? 0 : 1] += 600;
  }
  return weeklySeconds;
}

const punchFields = {
  type: fc.constantFrom("in", "out"),
  jobId: fc.constantFrom("job0", "job0", "job1"),
  at: fc.nat(40).map(convertToInstant),
  outReason: fc.constantFrom("end_of_shift", "break", "travel")
};
const operationArbitrary = fc.record({
  ...punchFields,
  action: fc.constantFrom("add", "edit", "void", "use", "dismiss"),
  targetIndex: fc.nat()
});
const stepArbitrary = fc.oneof(
  fc.record(punchFields),
  fc.array(operationArbitrary, { minLength: 1, maxLength: 2 })
);

test("after any punches and edits, none is lost, the accepted ones alternate, and the workweeks add up", () => {
  const statusesSeen = new Set();
  fc.assert(
    fc.property(fc.array(stepArbitrary, { maxLength: 40, size: "max" }), (steps) => {
      let punches = [];
      for (const [stepIndex, step] of steps.entries()) {
        const previousIds = punches.map(({ id }) => id);
        const selectPunchId = ({ action, targetIndex }, index) =>
          action === "add" ? `added${stepIndex}.${index}` : previousIds[targetIndex % previousIds.length];
        punches = Array.isArray(step)
          ? storeChange(
              punches,
              step.map((operation, index) => ({ ...operation, punchId: selectPunchId(operation, index) }))
            )
          : storePunch(punches, { ...step, id: `tapped${stepIndex}` });
      }

      const tappedTimes = steps.filter((step) => !Array.isArray(step)).map(({ at }) => at);
      expect(punches.filter(({ id }) => id.startsWith("tapped")).map(({ deviceTime }) => deviceTime)).toEqual(
        tappedTimes
      );

      const sequence = listPairs(punches).flat().filter(Boolean);
      expect(sequence).toHaveLength(punches.filter(({ status }) => status === "accepted").length);
      expect(sequence.map(({ type }) => type)).toEqual(
        sequence.map((_punch, index) => (index % 2 ? "out" : "in"))
      );
      expect(sequence.map(({ at }) => at)).toEqual(sequence.map(({ at }) => at).sort());
      expect(sequence.map(({ jobId }) => jobId)).toEqual(
        sequence.map((_punch, index) => sequence[index - (index % 2)].jobId)
      );

      expect(listWeeklySeconds(punches)).toEqual(countWeeklySeconds(punches));
      const conflictRows = buildTimesheetRows(buildRecords(punches), now).filter(
        ({ kind }) => kind === "conflict"
      );
      expect(conflictRows).toHaveLength(punches.filter(({ status }) => status === "conflict").length);
      for (const { status } of punches) statusesSeen.add(status);
    }),
    { seed: 20270314, numRuns: 2000 }
  );
  expect(statusesSeen).toEqual(new Set(["accepted", "conflict", "duplicate", "dismissed", "voided"]));
});

test("timesheets stay the same until the next row change", () => {
  fc.assert(
    fc.property(fc.array(fc.record(punchFields), { maxLength: 6 }), fc.nat(150), (inputs, stepIndex) => {
      const records = buildRecords(
        inputs.map((input, index) => ({ ...input, id: `tapped${index}` })).reduce(storePunch, [])
      );
      const computedAt = convertToInstant(stepIndex);
      const changeAt = findNextRowChange(records, period, computedAt) ?? now;
      const lastValidInstant = new Date(Date.parse(changeAt) - 1).toISOString();
      expect(buildTimesheets(records, period, lastValidInstant)).toEqual(
        buildTimesheets(records, period, computedAt)
      );
    }),
    { seed: 20270108, numRuns: 3000 }
  );
});
