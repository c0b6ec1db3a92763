import { randomUUID } from "node:crypto";
import { scheduleRoutes } from "@crewpost/core/schedule/routes";
import { postShift, postShiftSeries } from "@crewpost/dev/api/createShifts";
import { defineAccessCase } from "./accessCase";

const interval = { start: "2027-01-13T00:00:00Z", end: "2027-01-13T05:00:00Z" };
const pattern = { weekdays: [3], startTime: "09:00", endTime: "17:00" };
const weekStart = "2027-01-11";

async function arrangeShiftRequest({ supervisor, job }, body?) {
  const { id } = await postShift(supervisor, { jobId: job.id, ...interval });
  return { actor: supervisor, params: { id }, body };
}

export default [
  defineAccessCase(scheduleRoutes.createShift, ({ supervisor, employee, job }) => ({
    actor: supervisor,
    body: { id: randomUUID(), jobId: job.id, employeeId: employee.id, ...interval }
  })),
  defineAccessCase(scheduleRoutes.createShiftSeries, ({ supervisor, employee, job }) => ({
    actor: supervisor,
    body: { id: randomUUID(), jobId: job.id, employeeId: employee.id, startDate: weekStart, ...pattern }
  })),
  defineAccessCase(scheduleRoutes.listShifts, ({ customer, job }) => ({
    actor: customer,
    query: { jobId: job.id, weekStart }
  })),
  defineAccessCase(scheduleRoutes.getShift, (fixture) => arrangeShiftRequest(fixture)),
  defineAccessCase(scheduleRoutes.updateShift, (fixture) => arrangeShiftRequest(fixture, interval)),
  defineAccessCase(scheduleRoutes.cancelShift, (fixture) =>
    arrangeShiftRequest(fixture, { scope: "single" })
  ),
  defineAccessCase(scheduleRoutes.updateFollowingShifts, async ({ supervisor, job }) => {
    await postShiftSeries(supervisor, { jobId: job.id, startDate: weekStart, ...pattern });
    const { items } = await supervisor.call(scheduleRoutes.listShifts, {
      query: { jobId: job.id, weekStart }
    });
    return { actor: supervisor, params: { id: items[0].id }, body: pattern };
  })
];
