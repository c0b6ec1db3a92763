import { setTimeout as sleep } from "node:timers/promises";
import type { AxiosResponse } from "axios";
import pLimit from "p-limit";
import type { RandomSource } from "./createRandomSource";
import type { RequestInterceptor } from "./createSimulatedPhone";
import type { ServerCluster } from "./startServerCluster";

const faultProbability = 0.06;
const maxDelayMs = 1500;
/** More than both connection pools hold, and few enough that a slow machine does not spend its time on timeouts. */
const maxConcurrentRequests = 32;

/** A duplicated or delayed request counts only if a server answered it. */
export interface NetworkFaultCounts {
  /** Only those of a committed write. */
  droppedResponses: number;
  duplicatedRequests: number;
  delayedRequests: number;
}

export interface FaultyNetwork {
  interceptRequest: RequestInterceptor;
  faultCounts: NetworkFaultCounts;
  responseCountsByStatus: Record<number, number>;
  /** Resolves when every request has ended, including those that no phone waits for. */
  waitForRequests(): Promise<unknown>;
}

export function createFaultyNetwork(cluster: ServerCluster, getRandom: RandomSource): FaultyNetwork {
  const faultCounts = { droppedResponses: 0, duplicatedRequests: 0, delayedRequests: 0 };
  const responseCountsByStatus: Record<number, number> = {};
  const requests: Promise<void>[] = [];
  const limitConcurrency = pLimit(maxConcurrentRequests);

  const shouldInjectFault = (): boolean => getRandom() < faultProbability;

  return {
    faultCounts,
    responseCountsByStatus,
    waitForRequests: () => Promise.all(requests),
    async interceptRequest(_config, sendRequest) {
      function deliverRequest(delayMs: number, fault?: keyof NetworkFaultCounts): Promise<AxiosResponse> {
        const response = sleep(delayMs).then(() =>
          limitConcurrency(() => sendRequest(cluster.selectUrl(getRandom())))
        );
        const countResponse = ({ status }: AxiosResponse): void => {
          responseCountsByStatus[status] = (responseCountsByStatus[status] ?? 0) + 1;
          if (fault) faultCounts[fault]++;
        };
        requests.push(response.then(countResponse, () => undefined));
        return response;
      }

      // Half of the copies race the original. The others arrive among the phone's later writes.
      if (shouldInjectFault())
        void deliverRequest(getRandom() < 0.5 ? 0 : getRandom() * maxDelayMs, "duplicatedRequests");
      if (shouldInjectFault()) {
        void deliverRequest(getRandom() * maxDelayMs, "delayedRequests");
        throw new Error("request timed out before it was delivered");
      }
      const response = await deliverRequest(0);
      if (response.status >= 300 || !shouldInjectFault()) return response;
      faultCounts.droppedResponses++;
      throw new Error("response was dropped");
    }
  };
}
