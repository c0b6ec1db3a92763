import {
  type ClockState,
  getClockState,
  selectClockInJob,
  sortByDistance
} from "@crewpost/core/clock/clockState";
import { clockRoutes } from "@crewpost/core/clock/routes";
import type { ClockJob, ClockStatus } from "@crewpost/core/clock/schemas";
import { getCoordinates } from "@crewpost/core/location/geofence";
import { isWithinShiftScope } from "@crewpost/core/schedule/shiftMatching";
import { useState } from "react";
import { type ApiQuery, useApiQuery, useCompleteList } from "../../../shared/api/useApiQuery";
import { type LocationPreview, useLocationPreview } from "../../../shared/device/useLocation";
import { useNow } from "../../../shared/device/useNow";

export interface TimeClock {
  now: string;
  status: ClockStatus;
  state: ClockState;
  /** The job of the open entry, or else the one selected for the next clock-in. */
  job: ClockJob | undefined;
  /** Where the employee may clock in, nearest first. */
  availableJobs: ClockJob[];
  selectJob(jobId: string): void;
  location: LocationPreview;
}

/** The employee's clock as the phone knows it: the server's punches with the queued ones applied. */
export function useTimeClock(): ApiQuery<TimeClock> {
  const statusQuery = useApiQuery(clockRoutes.getClockStatus, {});
  const jobsQuery = useCompleteList(clockRoutes.listClockJobs, { query: {} });
  const location = useLocationPreview();
  const now = useNow();
  // A manual choice lasts until the next punch.
  const [selection, setSelection] = useState<{ jobId: string; lastPunchId: string | undefined }>();

  const status = statusQuery.data;
  if (!status || !(jobsQuery.data ?? jobsQuery.error)) return { ...statusQuery, data: undefined };

  const { punches, shifts } = status;
  const state = getClockState(punches, now);
  const lastPunchId = state.lastPunch?.id;
  const position = getCoordinates(location.reading);
  const assignedJobs = jobsQuery.data?.items ?? [];
  const reliefJobs = status.jobs.filter(
    ({ id }) =>
      !assignedJobs.some((job) => job.id === id) &&
      shifts.some((shift) => shift.jobId === id && isWithinShiftScope(shift, now))
  );
  const jobs = [...assignedJobs, ...reliefJobs];
  const job =
    state.kind === "working"
      ? status.jobs.find(({ id }) => id === state.lastPunch.jobId)
      : (jobs.find(({ id }) => id === selection?.jobId && selection.lastPunchId === lastPunchId) ??
        selectClockInJob({ state, jobs, shifts, position, now }));

  return {
    ...statusQuery,
    data: {
      now,
      status,
      state,
      job,
      location,
      availableJobs: position ? sortByDistance(jobs, position) : jobs,
      selectJob: (jobId) => setSelection({ jobId, lastPunchId })
    }
  };
}
