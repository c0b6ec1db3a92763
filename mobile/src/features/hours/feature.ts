import { hoursRoutes, timeManagerAccess } from "@crewpost/core/hours/routes";
import type { AppFeature } from "../../shared/registry/appFeature";
import { defineMenuLink } from "../../shared/registry/defineMenuLink";
import { defineSection } from "../../shared/registry/sections";
import { createLazyComponent } from "../../shared/ui/createLazyComponent";
import { correctionReducer, correctionWrite } from "./api/correctionWrite";
import HoursPrefetch from "./components/HoursPrefetch";
import MyHoursLink from "./components/MyHoursLink";
import PendingCorrectionsCard from "./components/PendingCorrectionsCard";
import { en } from "./i18n/en";
import { es } from "./i18n/es";
import MyHoursScreen from "./screens/MyHoursScreen";
import TimeCorrectionScreen from "./screens/TimeCorrectionScreen";

declare module "../../shared/i18n/translation" {
  interface Catalogues {
    hours: typeof en;
  }
}

declare module "../../shared/registry/navigation" {
  interface ScreenParams {
    MyHours: { weekStart?: string } | undefined;
    /** `rowId` names an entry or an unworked shift in that workweek. */
    TimeCorrection: { weekStart?: string; rowId?: string } | undefined;
    Timekeeping: { weekStart?: string } | undefined;
    TimesheetDay: { employeeId: string; date?: string };
    TimeEntryEditor: { employeeId?: string; date?: string; rowId?: string } | undefined;
  }
}

const { access } = hoursRoutes.createCorrection;

export const hoursFeature: AppFeature = {
  translations: { hours: { en, es } },
  screens: [
    { name: "MyHours", path: "hours", access, component: MyHoursScreen },
    { name: "TimeCorrection", path: "hours/correction", access, component: TimeCorrectionScreen },
    {
      name: "Timekeeping",
      path: "timekeeping",
      access: timeManagerAccess,
      component: createLazyComponent(() => import("./screens/TimekeepingScreen"))
    },
    {
      name: "TimesheetDay",
      path: "timekeeping/employees/:employeeId",
      access: timeManagerAccess,
      component: createLazyComponent(() => import("./screens/TimesheetDayScreen"))
    },
    {
      name: "TimeEntryEditor",
      path: "timekeeping/edit",
      access: timeManagerAccess,
      component: createLazyComponent(() => import("./screens/TimeEntryEditorScreen"))
    }
  ],
  sections: [
    defineSection("today", { order: 25, access: timeManagerAccess, component: PendingCorrectionsCard }),
    defineSection("today", { order: 61, access, component: MyHoursLink }),
    defineMenuLink("people", {
      order: 30,
      access: timeManagerAccess,
      screen: "Timekeeping",
      icon: "timelapse",
      titleKey: "hours.timekeeping.title",
      subtitleKey: "hours.timekeeping.subtitle"
    })
  ],
  queuedWrites: [correctionWrite],
  queueReducers: [correctionReducer],
  backgroundTasks: [{ access, component: HoursPrefetch }]
};
