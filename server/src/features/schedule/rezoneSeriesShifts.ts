import { resolveShiftInterval } from "@crewpost/core/schedule/shiftTimes";
import { getLocalDate, getLocalTime } from "@crewpost/core/time/zones";
import type { DomainEvents } from "../../shared/feature";
import type { MemberContext } from "../../shared/http/bindRoute";
import { applyShiftChanges } from "./applyShiftChanges";
import { lockSchedule, type ShiftChange } from "./shiftStore";
import { listFutureShifts } from "./shiftWrites";

/** A series runs on its job's wall clock, so its generated shifts keep their local times in the job's new zone. */
export async function rezoneSeriesShifts(
  context: MemberContext,
  { jobs }: DomainEvents["jobTimeZonesChanged"]
): Promise<void> {
  await lockSchedule(context.db, context.member.orgId);
  const changes: ShiftChange[] = [];
  for (const { jobId, previousTimeZone, timeZone } of jobs) {
    for (const previous of await listFutureShifts(context, { jobId })) {
      const { seriesId, isDetached, start, end } = previous;
      if (!seriesId || isDetached) continue;
      const times = {
        startTime: getLocalTime(start, previousTimeZone),
        endTime: getLocalTime(end, previousTimeZone)
      };
      const interval = resolveShiftInterval(getLocalDate(start, previousTimeZone), times, timeZone);
      changes.push({ previous, current: { ...previous, ...interval } });
    }
  }
  await applyShiftChanges(context, changes);
}
