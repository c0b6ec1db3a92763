import { scheduleRoutes } from "@crewpost/core/schedule/routes";
import { useAppNavigation } from "../../../shared/registry/navigation";
import { useHasAccess } from "../../../shared/session/useMembership";

/** Returns a press handler, or undefined if there is no shift or the member may not open one. */
export function useOpenShiftDetail(shiftId: string | undefined): (() => void) | undefined {
  const navigation = useAppNavigation();
  const canOpen = useHasAccess(scheduleRoutes.getShift.access);
  return canOpen && shiftId ? () => navigation.navigate("ShiftDetail", { shiftId }) : undefined;
}
