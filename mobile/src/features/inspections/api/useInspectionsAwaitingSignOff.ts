import { inspectionRoutes } from "@crewpost/core/inspections/routes";
import { formatPct } from "@crewpost/core/inspections/scoring";
import { getLocalDate } from "@crewpost/core/time/zones";
import { useApiQuery } from "../../../shared/api/useApiQuery";
import { formatDate, joinDetails } from "../../../shared/i18n/format";
import { useAppNavigation } from "../../../shared/registry/navigation";
import { useHasAccess } from "../../../shared/session/useMembership";

const route = inspectionRoutes.listAwaitingSignature;
const maxRowCount = 10;

interface AwaitingRow {
  id: string;
  title: string;
  subtitle: string;
  open(): void;
}

/** The latest inspections that wait for the member's signature. Empty for a member without the grant. */
export function useInspectionsAwaitingSignOff(): AwaitingRow[] {
  const navigation = useAppNavigation();
  const query = useApiQuery(route, useHasAccess(route.access) ? { query: { limit: maxRowCount } } : null);
  return (query.data?.items ?? []).map(
    ({ id, templateName, jobName, submittedAt, timezone, overallPct }) => ({
      id,
      title: templateName,
      subtitle: joinDetails(
        jobName,
        formatDate(getLocalDate(submittedAt, timezone), "short"),
        formatPct(overallPct)
      ),
      open: () => navigation.navigate("InspectionDetail", { inspectionId: id })
    })
  );
}
