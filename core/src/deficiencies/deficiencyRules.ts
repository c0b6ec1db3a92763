import { type AccessRule, allowMembers, allowStaff, hasAccess, type Principal } from "../api/access";
import { maxPhotosPerRecord } from "../files/schemas";
import { addDays } from "../time/dates";
import { getLocalDate } from "../time/zones";
import {
  type Deficiency,
  type DeficiencyEvent,
  type DeficiencyStatus,
  deficiencyStatuses,
  type StatusChange
} from "./schemas";

const dueDayCount = 2;

interface Transition {
  from: readonly DeficiencyStatus[];
  access: AccessRule;
  eventKind: DeficiencyEvent["kind"];
}

/** By the status that each leads to. */
export const deficiencyTransitions: Record<DeficiencyStatus, Transition> = {
  open: { from: ["resolved"], access: allowMembers("inspections.perform"), eventKind: "reopened" },
  in_progress: { from: ["open"], access: allowStaff(), eventKind: "started" },
  resolved: { from: ["open", "in_progress"], access: allowStaff(), eventKind: "resolved" }
};

/** The statuses to which `member` can move the deficiency. */
export function listNextStatuses({ status }: Deficiency, member: Principal): DeficiencyStatus[] {
  return deficiencyStatuses.filter((nextStatus) => {
    const { from, access } = deficiencyTransitions[nextStatus];
    return from.includes(status) && hasAccess(member, access);
  });
}

export function getDefaultDueDate(now: string, timeZone: string): string {
  return addDays(getLocalDate(now, timeZone), dueDayCount);
}

export function countRemainingDeficiencyPhotos({ beforePhotoId, history }: Deficiency): number {
  return maxPhotosPerRecord - (beforePhotoId ? 1 : 0) - history.flatMap(({ photoIds }) => photoIds).length;
}

/** The event that resolved the deficiency, with the note and the after photos. */
export function findResolution({ history, resolvedAt }: Deficiency): DeficiencyEvent | undefined {
  return history.filter(({ kind, at }) => kind === "resolved" && at === resolvedAt).at(-1);
}

/**
 * Adds the change to the history. A queued change that another has overtaken keeps its note and photos there, but
 * leaves the status alone: work done before a reopening does not answer it.
 */
export function applyStatusChange(
  deficiency: Deficiency,
  change: StatusChange,
  actorName: string
): Deficiency {
  const { id, status, note, photoIds, deviceTime: at, reopenCount = deficiency.reopenCount } = change;
  if (deficiency.history.some((event) => event.id === id)) return deficiency;

  const { from, eventKind: kind } = deficiencyTransitions[status];
  const history = [...deficiency.history, { id, kind, actorName, assigneeName: null, note, photoIds, at }];
  if (!from.includes(deficiency.status) || reopenCount !== deficiency.reopenCount)
    return { ...deficiency, history };
  return {
    ...deficiency,
    history,
    status,
    resolvedAt: status === "resolved" ? at : null,
    ...(status === "open" && {
      reopenCount: reopenCount + 1,
      dueDate: getDefaultDueDate(at, deficiency.timezone)
    })
  };
}
