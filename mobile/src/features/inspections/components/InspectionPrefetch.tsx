import { inspectionRoutes } from "@crewpost/core/inspections/routes";
import { useQueries } from "@tanstack/react-query";
import { buildQueryOptions } from "../../../shared/api/useApiQuery";
import { useServices } from "../../../shared/services";
import { useMembership } from "../../../shared/session/useMembership";
import { useInspectionSchedules } from "../../inspectionTemplates/api/useInspectionSchedules";
import { useTemplates } from "../../inspectionTemplates/api/useTemplates";
import { useJobOptions } from "../../jobs/api/useJobOptions";
import { useInspectionsAwaitingSignOff } from "../api/useInspectionsAwaitingSignOff";

/** Keeps what inspecting and signing need cached, whichever screen is open. */
export default function InspectionPrefetch(): null {
  const { apiClient } = useServices();
  const { orgId } = useMembership();
  useJobOptions();
  useTemplates();
  useInspectionSchedules();
  useQueries({
    queries: useInspectionsAwaitingSignOff().map(({ id }) =>
      buildQueryOptions(apiClient, orgId, inspectionRoutes.getInspection, { params: { id } })
    )
  });
  return null;
}
