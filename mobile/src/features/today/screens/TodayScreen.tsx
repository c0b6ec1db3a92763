import { clockRoutes } from "@crewpost/core/clock/routes";
import type { ReactNode } from "react";
import UpdatesHint from "../../../shared/layout/UpdatesHint";
import Slot from "../../../shared/registry/Slot";
import { useHasAccess } from "../../../shared/session/useMembership";
import TodayLayout from "../components/TodayLayout";
import TodayWithClock from "../components/TodayWithClock";

export default function TodayScreen(): ReactNode {
  if (useHasAccess(clockRoutes.createPunch.access)) return <TodayWithClock />;
  return (
    <TodayLayout>
      <Slot name="today" />
      <UpdatesHint />
    </TodayLayout>
  );
}
