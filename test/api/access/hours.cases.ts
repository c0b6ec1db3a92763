import { randomUUID } from "node:crypto";
import { clockRoutes } from "@crewpost/core/clock/routes";
import { hoursRoutes } from "@crewpost/core/hours/routes";
import { scheduleRoutes } from "@crewpost/core/schedule/routes";
import { defineAccessCase } from "./accessCase";

const date = "2027-01-11";
const start = "2027-01-11T15:00:00.000Z";
const end = "2027-01-11T19:00:00.000Z";
const reason = "Checked the log";

async function createEntry({ employee, job }) {
  const createPunch = (type, at) =>
    employee.call(clockRoutes.createPunch, {
      body: { id: randomUUID(), jobId: job.id, type, at, lat: job.lat, lng: job.lng }
    });
  await createPunch("in", start);
  return (await createPunch("out", end)).entryId;
}

function buildCorrection({ job }) {
  return { id: randomUUID(), jobId: job.id, inAt: start, outAt: end, reason, deviceTime: end };
}

function buildChangeRequest({ supervisor, employee }, operation) {
  return {
    actor: supervisor,
    body: { id: randomUUID(), employeeId: employee.id, reason, operations: [operation] }
  };
}

export default [
  defineAccessCase(hoursRoutes.listTimeEntries, ({ supervisor, employee }) => ({
    actor: supervisor,
    query: { employeeId: employee.id, from: date, to: date }
  })),
  ...[hoursRoutes.getTimesheet, hoursRoutes.getTimesheetDay].map((route) =>
    defineAccessCase(route, ({ supervisor, employee }) => ({
      actor: supervisor,
      params: { employeeId: employee.id },
      query: { weekStart: date, date }
    }))
  ),
  ...[hoursRoutes.listTimesheets, hoursRoutes.getTimekeepingSummary].map((route) =>
    defineAccessCase(route, ({ supervisor, job }) => ({
      actor: supervisor,
      query: { weekStart: date, jobId: job.id }
    }))
  ),
  defineAccessCase(hoursRoutes.approveWeek, ({ supervisor, job }) => ({
    actor: supervisor,
    body: { weekStart: date, jobId: job.id }
  })),
  defineAccessCase(hoursRoutes.changePunches, (fixture) =>
    buildChangeRequest(fixture, {
      action: "add",
      punchId: randomUUID(),
      jobId: fixture.job.id,
      type: "in",
      at: start
    })
  ),
  defineAccessCase(hoursRoutes.changePunches, async (fixture) =>
    buildChangeRequest(fixture, { action: "edit", punchId: await createEntry(fixture), at: end })
  ),
  ...[hoursRoutes.approveEntry, hoursRoutes.reopenEntry].map((route) =>
    defineAccessCase(route, async (fixture) => ({
      actor: fixture.supervisor,
      params: { entryId: await createEntry(fixture) },
      body: { start, paidUntil: end, exceptions: [], reason }
    }))
  ),
  defineAccessCase(hoursRoutes.reviewShift, async ({ supervisor, employee, job }) => {
    const body = { id: randomUUID(), jobId: job.id, employeeId: employee.id, start, end };
    await supervisor.call(scheduleRoutes.createShift, { body });
    return { actor: supervisor, body: { shiftId: body.id, reason } };
  }),
  defineAccessCase(hoursRoutes.createCorrection, (fixture) => ({
    actor: fixture.employee,
    body: buildCorrection(fixture)
  })),
  defineAccessCase(hoursRoutes.answerCorrection, async (fixture) => {
    const { id } = await fixture.employee.call(hoursRoutes.createCorrection, {
      body: buildCorrection(fixture)
    });
    return { actor: fixture.supervisor, params: { correctionId: id }, body: { status: "accepted", reason } };
  })
];
