import { clockRoutes } from "@crewpost/core/clock/routes";
import type { AppFeature } from "../../shared/registry/appFeature";
import { punchReducer, punchWrite } from "./api/punchWrite";
import ClockPrefetch from "./components/ClockPrefetch";
import { en } from "./i18n/en";
import { es } from "./i18n/es";
import CurrentShiftScreen from "./screens/CurrentShiftScreen";
import ReportClockOutScreen from "./screens/ReportClockOutScreen";

declare module "../../shared/i18n/translation" {
  interface Catalogues {
    clock: typeof en;
  }
}

declare module "../../shared/registry/navigation" {
  interface ScreenParams {
    CurrentShift: undefined;
    ReportClockOut: undefined;
  }
}

const { access } = clockRoutes.createPunch;

export const clockFeature: AppFeature = {
  translations: { clock: { en, es } },
  screens: [
    { name: "CurrentShift", path: "shift", access, component: CurrentShiftScreen },
    { name: "ReportClockOut", path: "shift/left-earlier", access, component: ReportClockOutScreen }
  ],
  queuedWrites: [punchWrite],
  queueReducers: [punchReducer],
  backgroundTasks: [{ access, component: ClockPrefetch }]
};
