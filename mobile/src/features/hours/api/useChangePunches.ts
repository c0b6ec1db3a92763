import type { PunchChangeInput, PunchOperation } from "@crewpost/core/hours/inputSchemas";
import { hoursRoutes } from "@crewpost/core/hours/routes";
import { useApiWrite } from "../../../shared/api/useApiWrite";

export type ChangeReason = Pick<PunchChangeInput, "id" | "reason">;

export function useChangePunches(
  employeeId: string
): (operations: PunchOperation[], changeReason: ChangeReason) => Promise<unknown> {
  const sendWrite = useApiWrite();
  return (operations, changeReason) =>
    sendWrite(hoursRoutes.changePunches, { body: { ...changeReason, employeeId, operations } });
}
