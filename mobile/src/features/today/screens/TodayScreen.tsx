import { clockRoutes } from "@crewpost/core/clock/routes";
import type { ReactNode } from "react";
import { useHasAccess } from "../../../shared/session/useMembership";
import TodayLayout from "../components/TodayLayout";
import TodayWithClock from "../components/TodayWithClock";

export default function TodayScreen(): ReactNode {
  return useHasAccess(clockRoutes.createPunch.access) ? <TodayWithClock /> : <TodayLayout />;
}
