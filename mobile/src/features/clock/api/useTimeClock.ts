import {
  type ClockState,
  getClockState,
  getMissingOutDeadline,
  maxGapMs,
  selectClockInJob,
  sortByDistance
} from "@crewpost/core/clock/clockState";
import { clockRoutes } from "@crewpost/core/clock/routes";
import type { ClockJob, ClockStatus } from "@crewpost/core/clock/schemas";
import { getCoordinates } from "@crewpost/core/location/geofence";
import { isWithinShiftScope } from "@crewpost/core/schedule/shiftMatching";
import { getElapsedMs } from "@crewpost/core/time/durations";
import { create } from "zustand";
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
  /** The open entry is past its deadline, and the employee has not said that they are still working. */
  isClockOutOverdue: boolean;
  confirmStillWorking(): void;
  location: LocationPreview;
}

/** What the employee has chosen, shared by every screen that shows the clock. */
const useClockChoices = create<{
  /** Lasts until the employee's next punch, or for `maxGapMs`. */
  selection?: { stateKey: string; jobId: string; selectedAt: string };
  confirmedEntryId?: string;
}>(() => ({}));

/** The employee's clock as the phone knows it: the server's punches with the queued ones applied. */
export function useTimeClock(): ApiQuery<TimeClock> {
  const statusQuery = useApiQuery(clockRoutes.getClockStatus, {});
  const jobsQuery = useCompleteList(clockRoutes.listClockJobs, { query: {} });
  const location = useLocationPreview();
  const now = useNow();
  const { selection, confirmedEntryId } = useClockChoices();

  const status = statusQuery.data;
  if (!status || !(jobsQuery.data ?? jobsQuery.error)) return { ...statusQuery, data: undefined };

  const { punches, shifts } = status;
  const state = getClockState(punches, now);
  const stateKey = state.lastPunch?.id ?? status.employeeId;
  const isSelectionCurrent =
    selection?.stateKey === stateKey && getElapsedMs(selection.selectedAt, now) <= maxGapMs;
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
      : (jobs.find(({ id }) => isSelectionCurrent && id === selection.jobId) ??
        selectClockInJob({ state, jobs, shifts, position, now }));
  // Without the list, "no job to clock in at" would be a guess.
  if (!job && !jobsQuery.data) return { ...jobsQuery, data: undefined };

  return {
    ...statusQuery,
    data: {
      now,
      status,
      state,
      job,
      location,
      availableJobs: position ? sortByDistance(jobs, position) : jobs,
      selectJob: (jobId) => useClockChoices.setState({ selection: { stateKey, jobId, selectedAt: now } }),
      isClockOutOverdue:
        state.kind === "working" &&
        state.lastPunch.id !== confirmedEntryId &&
        now >= getMissingOutDeadline(state.lastPunch, shifts),
      confirmStillWorking: () => useClockChoices.setState({ confirmedEntryId: state.lastPunch?.id })
    }
  };
}
