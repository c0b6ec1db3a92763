import type { InspectionSchedule } from "@crewpost/core/inspectionTemplates/schemas";
import { isInspectionDue } from "@crewpost/core/inspectionTemplates/templateRules";
import { useNow } from "../../../shared/device/useNow";
import { useInspectionSchedules } from "../../inspectionTemplates/api/useInspectionSchedules";

/** Earliest first. Empty for customers. */
export function useDueInspections(): InspectionSchedule[] {
  const now = useNow(60_000);
  return useInspectionSchedules().data?.items.filter((schedule) => isInspectionDue(schedule, now)) ?? [];
}
