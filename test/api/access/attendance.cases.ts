import { attendanceRoutes } from "@crewpost/core/attendance/routes";
import { defineAccessCase } from "./accessCase";

export default [
  defineAccessCase(attendanceRoutes.listAttendance, ({ customer, job }) => ({
    actor: customer,
    query: { jobId: job.id }
  }))
];
