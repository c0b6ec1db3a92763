import { scheduleRoutes } from "@crewpost/core/schedule/routes";
import { localNotifier } from "../../shared/device/localNotifier";
import type { AppFeature } from "../../shared/registry/appFeature";
import { defineMenuLink } from "../../shared/registry/defineMenuLink";
import { defineSection } from "../../shared/registry/sections";
import { createLazyComponent } from "../../shared/ui/createLazyComponent";
import OpenShiftsLink from "./components/OpenShiftsLink";
import ReminderNotice from "./components/ReminderNotice";
import ShiftReminders from "./components/ShiftReminders";
import { en } from "./i18n/en";
import { es } from "./i18n/es";
import OwnScheduleScreen from "./screens/OwnScheduleScreen";

declare module "../../shared/i18n/translation" {
  interface Catalogues {
    schedule: typeof en;
  }
}

declare module "../../shared/registry/navigation" {
  interface ScreenParams {
    OwnSchedule: { weekStart?: string } | undefined;
    JobSchedule: { jobId?: string; weekStart?: string } | undefined;
    OpenShiftList: undefined;
    ShiftDetail: { shiftId: string };
    /** Without `shiftId`, the other parameters are the first values of a new shift. */
    ShiftEditor: { shiftId?: string; jobId?: string; date?: string; employeeId?: string };
  }
}

const { listOwnShifts, listShifts, listOpenShifts, getShift, createShift } = scheduleRoutes;

export const scheduleFeature: AppFeature = {
  translations: { schedule: { en, es } },
  screens: [
    { name: "OwnSchedule", path: "schedule", access: listOwnShifts.access, component: OwnScheduleScreen },
    {
      name: "JobSchedule",
      path: "schedule/job",
      access: listShifts.access,
      component: createLazyComponent(() => import("./screens/JobScheduleScreen"))
    },
    {
      name: "OpenShiftList",
      path: "schedule/open",
      access: listOpenShifts.access,
      component: createLazyComponent(() => import("./screens/OpenShiftListScreen"))
    },
    {
      name: "ShiftDetail",
      path: "shifts/:shiftId",
      access: getShift.access,
      component: createLazyComponent(() => import("./screens/ShiftDetailScreen"))
    },
    {
      name: "ShiftEditor",
      path: "schedule/edit/:shiftId?",
      access: createShift.access,
      component: createLazyComponent(() => import("./screens/ShiftEditorScreen"))
    }
  ],
  sections: [
    defineSection("today", { order: 59, access: listOwnShifts.access, component: ReminderNotice }),
    defineMenuLink("today", {
      order: 60,
      access: listOwnShifts.access,
      screen: "OwnSchedule",
      icon: "calendar-month",
      titleKey: "schedule.own.title",
      subtitleKey: "schedule.own.subtitle"
    }),
    defineMenuLink("people", {
      order: 20,
      access: listShifts.access,
      screen: "JobSchedule",
      icon: "calendar-month",
      titleKey: "schedule.title",
      subtitleKey: "schedule.subtitle"
    }),
    defineSection("people", { order: 25, access: listOpenShifts.access, component: OpenShiftsLink })
  ],
  backgroundTasks: [{ access: listOwnShifts.access, component: ShiftReminders }],
  signOutHandlers: [() => localNotifier.replaceNotifications([])]
};
