import { deficiencyRoutes } from "@crewpost/core/deficiencies/routes";
import type { Deficiency } from "@crewpost/core/deficiencies/schemas";
import { buildQueryKey } from "../../../shared/api/queryKeys";
import { useAppNavigation } from "../../../shared/registry/navigation";
import { useServices } from "../../../shared/services";
import { useMembership } from "../../../shared/session/useMembership";

/** Returns a function that opens a list's deficiency. The screen starts from the list's copy, so it needs no signal. */
export function useOpenDeficiency(): (deficiency: Deficiency) => void {
  const navigation = useAppNavigation();
  const { queryClient } = useServices();
  const { orgId } = useMembership();
  return (deficiency) => {
    const queryKey = buildQueryKey(deficiencyRoutes.getDeficiency, orgId, "single", {
      params: { id: deficiency.id }
    });
    const cachedEventCount = queryClient.getQueryData<Deficiency>(queryKey)?.history.length ?? 0;
    if (deficiency.history.length > cachedEventCount)
      queryClient.setQueryData(queryKey, deficiency, { updatedAt: 0 });
    navigation.navigate("DeficiencyDetail", { deficiencyId: deficiency.id });
  };
}
