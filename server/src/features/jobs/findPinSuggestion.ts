import { type PinSuggestion, pinSuggestionWindowDays } from "@crewpost/core/jobs/schemas";
import { suggestPin } from "@crewpost/core/jobs/suggestPin";
import { addMilliseconds, dayMs } from "@crewpost/core/time/durations";
import { type NotNull, sql } from "kysely";
import { getJobInScope } from "../../shared/authorization/scope";
import type { MemberContext } from "../../shared/http/bindRoute";

/** `suggestPin` compares every pair of punches. */
const maxPunchCount = 200;

/** Reads only punches that were flagged when made, so a corrected pin is never offered its old position back. */
export async function findPinSuggestion(
  { db, member, now }: MemberContext,
  jobId: string
): Promise<PinSuggestion | null> {
  const job = await getJobInScope(db, member, jobId);
  const punches = await db
    .selectFrom("punches")
    .select(["employeeId", "lat", "lng", "accuracyM", "flags"])
    .where("jobId", "=", jobId)
    .where("at", ">=", addMilliseconds(now, -pinSuggestionWindowDays * dayMs))
    .where("status", "=", "accepted")
    .where(sql<boolean>`not in_geofence and lat is not null`)
    .orderBy("at", "desc")
    .limit(maxPunchCount)
    .$narrowType<{ lat: NotNull; lng: NotNull }>()
    .execute();
  return suggestPin(job, punches);
}
