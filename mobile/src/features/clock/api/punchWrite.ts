import { applyPunch } from "@crewpost/core/clock/applyPunch";
import { clockRoutes } from "@crewpost/core/clock/routes";
import { type ClockJob, storedPunchErrorCodes } from "@crewpost/core/clock/schemas";
import { formatInstant } from "../../../shared/i18n/format";
import type { WriteDefinition } from "../../../shared/offline/queuedWrite";
import { defineQueueReducer } from "../../../shared/offline/queueReducers";

export const punchWrite: WriteDefinition<typeof clockRoutes.createPunch, { job: ClockJob }> = {
  route: clockRoutes.createPunch,
  lane: "priority",
  getOrderKey: () => "punches",
  continuesAfterRefusal: true,
  settledErrorCodes: storedPunchErrorCodes,
  buildBody: ({ body }) => ({ ...body, sentAt: new Date().toISOString() }),
  describeWrite: ({ body, metadata: { job } }, t) => ({
    title: t(`clock.punches.${body.outReason ?? "in"}`),
    lines: [job.name, formatInstant(body.at, job.timezone)]
  })
};

export const punchReducer = defineQueueReducer(punchWrite, clockRoutes.getClockStatus, {
  applyWrite(status, { body, metadata: { job } }) {
    if (status.punches.some(({ id }) => id === body.id)) return status;
    const jobs = status.jobs.some(({ id }) => id === job.id) ? status.jobs : [...status.jobs, job];
    const result = applyPunch(body, { ...status, jobs, receivedAt: body.at, isJobInScope: true });
    if (!result) return status;
    const punches = status.punches.map(
      (punch) => result.changedPunches.find(({ id }) => id === punch.id) ?? punch
    );
    return { ...status, jobs, punches: [...punches, result.punch] };
  }
});
