import { randomUUID } from "node:crypto";
import { clockRoutes } from "@crewpost/core/clock/routes";
import { hoursRoutes } from "@crewpost/core/hours/routes";
import { scheduleRoutes } from "@crewpost/core/schedule/routes";
import { setUpOrganisation } from "@crewpost/dev/api/setUpOrganisation";
import type { TestServer } from "./startTestServer";

/** Reads "11 17:00" as January 11, 2027 at 17:00 in Chicago, which is a Monday. Any other text is an ISO instant. */
export function parseTime(text: string) {
  const [day, time] = text.split(" ");
  return new Date(time ? `2027-01-${day}T${time}-06:00` : text).toISOString();
}

/** An employee and a supervisor who both have two jobs, with shorthand for their requests. */
export async function createHoursFixture(server: TestServer) {
  const organisation = await setUpOrganisation(server);
  const tower = await organisation.createJob({ name: "Tower", jobNumber: "0101" });
  const plaza = await organisation.createJob({ name: "Peña Plaza" });
  const jobIds = [tower.id, plaza.id];
  const employee = await organisation.createMember("employee", {
    name: "Ana",
    employeeNumber: "0042",
    jobIds
  });
  const supervisor = await organisation.createMember("supervisor", { name: "Teresa", jobIds });

  /** Sends an on-site punch and returns its id, whether or not it is accepted. */
  async function sendPunch(type, time, { actor = employee, ...fields } = {}) {
    const body = {
      id: randomUUID(),
      jobId: tower.id,
      type,
      at: parseTime(time),
      lat: 41.88,
      lng: -87.63,
      ...fields
    };
    await actor.send(clockRoutes.createPunch, { body });
    return body.id;
  }

  const getTimesheet = (weekStart = "2027-01-11", reader = employee) =>
    reader.call(hoursRoutes.getTimesheet, { params: { employeeId: employee.id }, query: { weekStart } });

  return {
    ...organisation,
    tower,
    plaza,
    employee,
    supervisor,
    sendPunch,
    getTimesheet,
    async recordEntry(inTime, outTime, { outReason, ...fields } = {}) {
      const inId = await sendPunch("in", inTime, fields);
      return { inId, outId: await sendPunch("out", outTime, { ...fields, outReason }) };
    },
    createShift: (start, end) =>
      organisation.admin.call(scheduleRoutes.createShift, {
        body: {
          id: randomUUID(),
          jobId: tower.id,
          employeeId: employee.id,
          start: parseTime(start),
          end: parseTime(end)
        }
      }),
    listEntries: async (from, to = from, reader = employee) =>
      (await reader.call(hoursRoutes.listTimeEntries, { query: { employeeId: employee.id, from, to } }))
        .items,
    listExceptions: async () => (await getTimesheet()).rows.map((row) => row.exceptions),
    getDay: (date, reader = supervisor) =>
      reader.call(hoursRoutes.getTimesheetDay, { params: { employeeId: employee.id }, query: { date } }),
    sendChange: (operations, { actor = supervisor, ...fields } = {}) =>
      actor.send(hoursRoutes.changePunches, {
        body: { id: randomUUID(), employeeId: employee.id, reason: "Checked the log", operations, ...fields }
      }),
    async sendApproval(entryId, actor = supervisor) {
      const body = (await getTimesheet()).rows.find(({ id }) => id === entryId);
      return actor.send(hoursRoutes.approveEntry, { params: { entryId }, body });
    }
  };
}
