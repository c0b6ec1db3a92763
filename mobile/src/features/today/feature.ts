import { allowStaff } from "@crewpost/core/api/access";
import type { AppFeature } from "../../shared/registry/appFeature";
import TodayScreen from "./screens/TodayScreen";

export const todayFeature: AppFeature = {
  tabs: [{ key: "Today", access: allowStaff(), component: TodayScreen }]
};
