import { advanceAttendance, isUnattended } from "@crewpost/core/attendance/liveAttendance";
import { attendanceRoutes } from "@crewpost/core/attendance/routes";
import type { AttendanceRecord, JobAttendance } from "@crewpost/core/attendance/schemas";
import { focusManager } from "@tanstack/react-query";
import { useEffect, useState } from "react";
import { useStore } from "zustand";
import { type ApiQuery, usePagedList } from "../../../shared/api/useApiQuery";
import { useNow } from "../../../shared/device/useNow";
import { useServices } from "../../../shared/services";

export interface LiveAttendance {
  query: ApiQuery<unknown> & { loadNextPage(): void };
  now: string;
  jobs: JobAttendance[];
  /** The shifts in progress that nobody is on. */
  unattended: { job: JobAttendance; record: AttendanceRecord }[];
  /** People clocked in or on a break; null until every job is loaded. */
  presentCount: number | null;
}

/**
 * The instant up to which a response may be advanced. No punch reaches an app that is offline or in the background, so
 * advancing its response would report everyone who has arrived since as absent.
 */
function useAttendanceTime(updatedAtMs: number): string {
  const now = useNow();
  const isConnected = useStore(
    useServices().connection.store,
    (state) => state.hasNetwork && state.isApiReachable
  );
  const [resumedAtMs, setResumedAtMs] = useState(0);
  useEffect(
    () => focusManager.subscribe((isFocused) => setResumedAtMs(isFocused ? Date.now() : Infinity)),
    []
  );
  return isConnected && updatedAtMs >= resumedAtMs ? now : new Date(updatedAtMs).toISOString();
}

/** Attendance at one job, or at all in scope. The socket refetches it, and the device's clock advances it in between. */
export function useAttendance(jobId?: string): LiveAttendance {
  const query = usePagedList(attendanceRoutes.listAttendance, { query: { jobId } });
  const now = useAttendanceTime(query.dataUpdatedAt);
  const jobs = advanceAttendance(query.data?.items ?? [], now);
  const rows = jobs.flatMap((job) => job.records.map((record) => ({ job, record })));
  const presentRows = rows.filter(
    ({ record: { status } }) => status === "clocked_in" || status === "on_break"
  );
  return {
    query,
    now,
    jobs,
    unattended: rows.filter(({ record }) => isUnattended(record, now)),
    presentCount: query.data?.nextCursor === null ? presentRows.length : null
  };
}
