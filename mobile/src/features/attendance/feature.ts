import { attendanceRoutes } from "@crewpost/core/attendance/routes";
import type { AppFeature } from "../../shared/registry/appFeature";
import { defineSection } from "../../shared/registry/sections";
import { createLazyComponent } from "../../shared/ui/createLazyComponent";
import AttendanceSummary from "./components/AttendanceSummary";
import NoShowAlert from "./components/NoShowAlert";
import { en } from "./i18n/en";
import { es } from "./i18n/es";

declare module "../../shared/i18n/translation" {
  interface Catalogues {
    attendance: typeof en;
  }
}

declare module "../../shared/registry/navigation" {
  interface ScreenParams {
    Attendance: undefined;
  }
}

const { access } = attendanceRoutes.listAttendance;

export const attendanceFeature: AppFeature = {
  translations: { attendance: { en, es } },
  screens: [
    {
      name: "Attendance",
      path: "attendance",
      access,
      component: createLazyComponent(() => import("./screens/AttendanceScreen"))
    }
  ],
  sections: [
    defineSection("todayAlerts", { order: 10, access, component: NoShowAlert }),
    defineSection("people", { order: 10, access, component: AttendanceSummary })
  ]
};
