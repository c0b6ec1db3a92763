import type { Page, PageQuery } from "@crewpost/core/api/list";
import type { ClockJob, ClockStatus } from "@crewpost/core/clock/schemas";
import { addMilliseconds, dayMs } from "@crewpost/core/time/durations";
import { sql } from "kysely";
import type { Member } from "../../shared/authorization/authenticateToken";
import { matchesJobScope } from "../../shared/authorization/scope";
import type { Db } from "../../shared/database/database";
import { isAnyOf } from "../../shared/database/expressions";
import { fetchPage } from "../../shared/database/fetchPage";
import { shiftColumns } from "../schedule/shiftColumns";

const historyMs = 2 * dayMs;
const horizonMs = 14 * dayMs;

const clockJobColumns = ["id", "name", "address", "lat", "lng", "geofenceMeters", "timezone"] as const;

export function listClockJobs(db: Db, member: Member, pageQuery: PageQuery): Promise<Page<ClockJob>> {
  const jobs = db
    .selectFrom("jobs")
    .select(clockJobColumns)
    .where(matchesJobScope(member, "jobs", "id"))
    .where("archivedAt", "is", null);
  return fetchPage(jobs, pageQuery, ["sortName", "id"]);
}

/** Everything that the phone needs to decide punches offline. The punches begin with a whole entry. */
export async function getClockStatus(db: Db, member: Member, now: string): Promise<ClockStatus> {
  const historyStart = addMilliseconds(now, -historyMs);
  const precedingInAt = db
    .selectFrom("punches")
    .select((eb) => eb.fn.max("at").as("at"))
    .where((eb) => eb.and({ employeeId: member.id, status: "accepted", type: "in" }))
    .where("at", "<", historyStart);
  const punches = await db
    .selectFrom("punches")
    .selectAll()
    .where("employeeId", "=", member.id)
    .where("at", ">=", sql<string>`coalesce(${precedingInAt}, ${historyStart})`)
    .orderBy("at")
    .execute();
  const shifts = await db
    .selectFrom("shifts")
    .select(shiftColumns)
    .where("employeeId", "=", member.id)
    .where("status", "<>", "cancelled")
    .where((eb) =>
      eb.between(
        "startAt",
        addMilliseconds(punches[0]?.at ?? now, -historyMs),
        addMilliseconds(now, horizonMs)
      )
    )
    .orderBy("startAt")
    .execute();
  // A punch that was refused as out of scope must not disclose its job's address.
  const punchesInScope = punches.filter(({ outOfScope, status }) => !outOfScope || status === "accepted");
  const jobIds = [...new Set([...punchesInScope, ...shifts].map(({ jobId }) => jobId))];
  const jobs = await db.selectFrom("jobs").select(clockJobColumns).where(isAnyOf("id", jobIds)).execute();
  return {
    employeeId: member.id,
    lateThresholdMinutes: member.organisation.lateThresholdMinutes,
    punches,
    shifts,
    jobs
  };
}
