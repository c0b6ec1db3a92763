import { randomUUID } from "node:crypto";
import { scheduleRoutes } from "@crewpost/core/schedule/routes";
import { defineAccessCase } from "./accessCase";

export default [
  defineAccessCase(scheduleRoutes.createShift, ({ supervisor, employee, job }) => ({
    actor: supervisor,
    body: {
      id: randomUUID(),
      jobId: job.id,
      employeeId: employee.id,
      start: "2027-01-13T00:00:00Z",
      end: "2027-01-13T05:00:00Z"
    }
  }))
];
