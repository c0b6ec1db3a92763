import { createNotFoundError, HttpError } from "@crewpost/core/api/errors";
import { applyPunch, getPunchErrorCode } from "@crewpost/core/clock/applyPunch";
import { type clockRoutes, ownPunchTopic, punchTopic } from "@crewpost/core/clock/routes";
import type { Punch, PunchInput } from "@crewpost/core/clock/schemas";
import { clampToNow } from "@crewpost/core/time/clampToNow";
import { includeShiftJobs, isJobInScope } from "../../shared/authorization/scope";
import type { HandlerContext } from "../../shared/http/bindRoute";
import { createIdConflictError, hashRequest } from "../../shared/http/idempotency";
import { readPunchSnapshot } from "./readPunchSnapshot";
import { writePunchResult } from "./writePunchResult";

type PunchRequest = HandlerContext<typeof clockRoutes.createPunch>;

const maxAttemptCount = 50;

/** Optimistic concurrency: if another write changes the employee's punches first, the punch is decided again. */
async function storePunch(context: PunchRequest): Promise<Punch> {
  const { db, member, body, now } = context;
  const { pool } = context.dependencies.database;
  const requestHash = hashRequest(context);

  for (let attemptCount = 0; attemptCount < maxAttemptCount; attemptCount++) {
    const snapshot = await readPunchSnapshot(pool, {
      orgId: member.orgId,
      employeeId: member.id,
      punchId: body.id,
      jobId: body.jobId,
      inPunchId: body.inPunchId,
      punchAt: clampToNow(body.at, now)
    });
    if (snapshot.isReplay) {
      const storedPunch = await db
        .selectFrom("punches")
        .selectAll()
        .where("id", "=", body.id)
        .executeTakeFirstOrThrow();
      if (!storedPunch.requestHash?.equals(requestHash)) throw createIdConflictError(body.id);
      context.setStatus(200);
      return storedPunch;
    }

    const result = applyPunch(body, {
      employeeId: member.id,
      receivedAt: now,
      lateThresholdMinutes: member.organisation.lateThresholdMinutes,
      isJobInScope: isJobInScope(includeShiftJobs(member), body.jobId),
      ...snapshot
    });
    if (!result) throw createNotFoundError("job", body.jobId);

    const writeFields = {
      orgId: member.orgId,
      version: snapshot.version,
      requestHash: `\\x${requestHash.toString("hex")}`
    };
    if (await writePunchResult(pool, result, writeFields)) {
      context.publishChange(ownPunchTopic, { membershipIds: [member.id] });
      for (const { jobId } of [result.punch, ...result.changedPunches])
        context.publishChange(punchTopic, { jobId });
      return result.punch;
    }
  }
  throw new HttpError(
    429,
    "rate_limited",
    `punch ${body.id} lost to ${maxAttemptCount} concurrent punches of employee ${member.id}`
  );
}

/** Every punch is stored. One that does not count is then answered with an error, also when it is replayed. */
export async function recordPunch(
  context: PunchRequest
): Promise<Punch & Pick<PunchInput, "locationMocked">> {
  const punch = await storePunch(context);
  const errorCode = getPunchErrorCode(punch);
  if (errorCode === "job_out_of_scope") {
    throw new HttpError(
      404,
      errorCode,
      `job ${punch.jobId} is outside the caller's scope; punch ${punch.id} awaits a supervisor`
    );
  }
  if (errorCode) {
    throw new HttpError(
      409,
      errorCode,
      `punch.type "${punch.type}" at ${punch.at} breaks the order of the employee's accepted punches`
    );
  }
  return { locationMocked: context.body.locationMocked, ...punch };
}
