import { randomUUID } from "node:crypto";
import fc from "fast-check";
import { expect, test } from "vitest";
import { createHoursFixture, parseTime } from "../support/createHoursFixture";
import { registerTestServer } from "../support/registerTestServer";

const server = registerTestServer({ now: "2027-01-20T18:00:00Z" });

// A paid break, paid travel across the start of a workweek, and an unpaid break.
const entries = [
  { jobKey: "tower", times: ["17 18:00", "17 21:00"], outReason: "break" },
  { jobKey: "tower", times: ["17 21:15", "17 23:45"], outReason: "travel" },
  { jobKey: "plaza", times: ["18 00:15", "18 02:00"], outReason: "break" },
  { jobKey: "plaza", times: ["18 02:30", "18 04:00"], outReason: "end_of_shift" }
];

test("entries that sync in any order and are replayed after an edit give the same hours", async () => {
  const orderArbitrary = fc.shuffledSubarray([0, 1, 2, 3], { minLength: 4 });
  await fc.assert(
    fc.asyncProperty(
      orderArbitrary,
      fc.array(fc.nat(3), { minLength: 1, maxLength: 4 }),
      async (order, replays) => {
        const fixture = await createHoursFixture(server);
        const punchIds = entries.map(() => [randomUUID(), randomUUID()]);
        async function sendEntry(index) {
          const { jobKey, times, outReason } = entries[index];
          const [inPunchId, id] = punchIds[index];
          const jobId = fixture[jobKey].id;
          await fixture.sendPunch("in", times[0], { id: inPunchId, jobId });
          await fixture.sendPunch("out", times[1], { id, jobId, inPunchId, outReason });
        }

        for (const index of order) await Promise.all([sendEntry(index), sendEntry(index)]);
        await fixture.sendChange([{ action: "edit", punchId: punchIds[3][1], at: parseTime("18 05:00") }]);
        await Promise.all(replays.map(sendEntry));

        const timesheets = [
          await fixture.getTimesheet("2027-01-11"),
          await fixture.getTimesheet("2027-01-18")
        ];
        expect(timesheets.map(({ paidSeconds }) => paidSeconds)).toEqual([21_600, 16_200]);
        expect(timesheets.flatMap(({ rows }) => rows).flatMap(({ exceptions }) => exceptions)).toEqual([]);
      }
    ),
    { seed: 20270118, numRuns: 15 }
  );
});
