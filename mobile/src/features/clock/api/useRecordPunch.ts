import { keepPunchOrder } from "@crewpost/core/clock/clockOffset";
import type { ClockJob, OutReason, Punch, PunchInput } from "@crewpost/core/clock/schemas";
import { locationTimeoutMs } from "../../../shared/device/readLocation";
import { useReadLocation } from "../../../shared/device/useLocation";
import { useEnqueueWrite } from "../../../shared/offline/useQueue";
import { useServices } from "../../../shared/services";
import { generateId } from "../../../shared/utils/generateId";
import { punchWrite } from "./punchWrite";

interface PunchIntent {
  job: ClockJob;
  /** The latest accepted punch, which an `out` closes. */
  lastPunch: Punch | null;
  /** Absent for an `in`. */
  outReason?: OutReason;
  /** The typed time of a forgotten clock-out. */
  reportedAt?: string;
}

/** Returns a function that stores a punch at the tap. Its position is added, and it is sent, within 10 seconds. */
export function useRecordPunch(): (intent: PunchIntent) => Promise<void> {
  const { clock, queue } = useServices();
  const enqueueWrite = useEnqueueWrite();
  const readLocation = useReadLocation();

  return async ({ job, lastPunch, outReason, reportedAt }) => {
    const time = clock.getTime();
    const punch: PunchInput = {
      id: generateId(),
      jobId: job.id,
      ...(outReason ? { type: "out", outReason, inPunchId: lastPunch?.id } : { type: "in" }),
      ...(reportedAt
        ? { at: reportedAt, selfReported: true }
        : { ...time, at: keepPunchOrder(time.at, lastPunch?.at) })
    };
    // Where the phone is now says nothing about a time in the past.
    if (reportedAt) return enqueueWrite(punchWrite, { body: punch }, { metadata: { job } });

    await enqueueWrite(
      punchWrite,
      { body: { ...punch, locationError: "timeout" } },
      { metadata: { job }, holdMs: locationTimeoutMs }
    );
    void readLocation({ requestsPermission: true }).then((reading) =>
      queue.releaseWrite(punch.id, { ...punch, ...reading })
    );
  };
}
