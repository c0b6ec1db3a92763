import type { QueryClient } from "@tanstack/react-query";
import { refetchTopics } from "./queryKeys";

/** A refetch of expensive routes is followed by a pause of this many times its duration. */
const pauseFactor = 10;
const maxPauseMs = 60_000;

/**
 * Returns the handler of change events. At a shift change they arrive continuously, so expensive routes are paced:
 * a small team's stay live, and a whole organisation's keep the server busy for at most a tenth of the time.
 */
export function createChangeRefetcher(queryClient: QueryClient): (topicNames: readonly string[]) => void {
  const pendingTopicNames = new Set<string>();
  let isPacing = false;

  async function refetchExpensiveRoutes(): Promise<void> {
    isPacing = pendingTopicNames.size > 0;
    if (!isPacing) return;
    const topicNames = [...pendingTopicNames];
    pendingTopicNames.clear();
    const startMs = performance.now();
    await refetchTopics(queryClient, topicNames, (route) => route.isExpensive === true);
    setTimeout(refetchExpensiveRoutes, Math.min(pauseFactor * (performance.now() - startMs), maxPauseMs));
  }

  return (topicNames) => {
    void refetchTopics(queryClient, topicNames, (route) => !route.isExpensive);
    for (const topicName of topicNames) pendingTopicNames.add(topicName);
    if (!isPacing) void refetchExpensiveRoutes();
  };
}
