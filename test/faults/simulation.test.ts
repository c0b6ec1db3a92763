import { runFaultSimulation } from "@crewpost/dev/simulation/runFaultSimulation";
import { expect, test } from "vitest";

test(
  "no write is lost, duplicated or altered while the network, phones, processes and database fail",
  { timeout: 300_000 },
  async () => {
    const { faultCounts, responseCountsByStatus, fileCount, ...report } = await runFaultSimulation({
      seed: 1,
      phoneCount: 16,
      writesPerPhone: 30,
      writesPerKill: 170,
      writesPerCut: 75,
      timeoutMs: 200_000
    });
    expect(report).toEqual({
      writeCount: 480,
      crashes: [],
      findings: { lost: [], duplicated: [], wrongTime: [], wrongContent: [], misnumbered: [], unsent: [] }
    });
    expect(responseCountsByStatus).not.toHaveProperty("500");
    for (const [name, count] of Object.entries({ ...faultCounts, fileCount }))
      expect(count, name).toBeGreaterThan(0);
  }
);
