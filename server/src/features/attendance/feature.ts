import { attendanceRoutes } from "@crewpost/core/attendance/routes";
import type { ServerFeature } from "../../shared/feature";
import { bindRoute } from "../../shared/http/bindRoute";
import { alertNoShowsTask } from "./alertNoShowsTask";
import { listAttendance } from "./listAttendance";

export const attendanceFeature: ServerFeature = {
  routes: [bindRoute(attendanceRoutes.listAttendance, listAttendance)],
  tasks: [alertNoShowsTask]
};
