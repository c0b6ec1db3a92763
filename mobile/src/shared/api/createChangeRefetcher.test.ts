import { attendanceRoutes } from "@crewpost/core/attendance/routes";
import { punchTopic } from "@crewpost/core/clock/routes";
import { hoursRoutes } from "@crewpost/core/hours/routes";
import { QueryClient, QueryObserver } from "@tanstack/react-query";
import { expect, onTestFinished, test, vi } from "vitest";
import { createChangeRefetcher } from "./createChangeRefetcher";
import { buildQueryKey } from "./queryKeys";

/** Returns the times at which the query's fetches start, in seconds. */
function observeFetches(queryClient, route, durationMs) {
  const startTimes = [];
  new QueryObserver(queryClient, {
    queryKey: buildQueryKey(route, "org", "single", {}),
    initialData: {},
    staleTime: Infinity,
    queryFn() {
      startTimes.push(Date.now() / 1000);
      return new Promise((resolve) => setTimeout(resolve, durationMs, {}));
    }
  }).subscribe(() => undefined);
  return startTimes;
}

test.each([
  [50, [0, 1, 2, 3, 4]],
  [2000, [0, 22]]
])(
  "with a punch each second, an expensive route of %i ms refetches at %j s",
  async (durationMs, expected) => {
    vi.useFakeTimers({ now: 0 });
    onTestFinished(() => void vi.useRealTimers());
    const queryClient = new QueryClient();
    const summaryTimes = observeFetches(queryClient, hoursRoutes.getTimekeepingSummary, durationMs);
    const attendanceTimes = observeFetches(queryClient, attendanceRoutes.listAttendance, 500);
    const handleChange = createChangeRefetcher(queryClient);

    for (let punchCount = 0; punchCount < 5; punchCount++) {
      handleChange([punchTopic.name]);
      await vi.advanceTimersByTimeAsync(1000);
    }
    await vi.advanceTimersByTimeAsync(120_000);

    expect(summaryTimes).toEqual(expected);
    expect(attendanceTimes).toEqual([0, 1, 2, 3, 4]);
  }
);
