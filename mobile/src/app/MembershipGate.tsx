import { membershipRoutes } from "@crewpost/core/memberships/routes";
import { organisationRoutes } from "@crewpost/core/organisations/routes";
import { type ReactNode, useEffect } from "react";
import OrganisationPickerScreen from "../features/accounts/screens/OrganisationPickerScreen";
import { unsentScreen } from "../features/sync/feature";
import { useApiQuery } from "../shared/api/useApiQuery";
import { useServices } from "../shared/services";
import { MembershipContext } from "../shared/session/useMembership";
import { useSession } from "../shared/session/useSession";
import MemberNavigator from "./navigation/MemberNavigator";
import StackNavigator, { type StackScreen } from "./navigation/StackNavigator";
import SplashScreen from "./SplashScreen";

const pickerScreens: StackScreen[] = [
  { name: "OrganisationPicker", path: "organisations", component: OrganisationPickerScreen },
  unsentScreen
];

interface MembershipGateProps {
  userId: string;
}

/** Opens the selected membership, or the only one. Otherwise it shows the organisation picker. */
export default function MembershipGate({ userId }: MembershipGateProps): ReactNode {
  const { session, queue, apiClient } = useServices();
  const { orgId } = useSession();
  const { data, error, refetch } = useApiQuery(membershipRoutes.listOwnMemberships, {});
  const memberships = data?.items;
  const membership = memberships?.find((candidate) => candidate.orgId === orgId);

  useEffect(() => {
    if (memberships) queue.setSender({ userId, orgIds: memberships.map((candidate) => candidate.orgId) });
    return () => queue.setSender(null);
  }, [queue, userId, memberships]);

  useEffect(() => {
    if (!memberships || membership) return;
    // If the organisation left the list because of its licence, this request's 401 signs out with the reason.
    if (orgId) apiClient.request(organisationRoutes.getSettings, {}, { orgId }).catch(() => undefined);
    session.selectOrganisation((memberships.length === 1 && memberships[0]?.orgId) || null);
  }, [apiClient, session, memberships, membership, orgId]);

  if (membership) {
    return (
      <MembershipContext key={membership.id} value={membership}>
        <MemberNavigator />
      </MembershipContext>
    );
  }
  return memberships && memberships.length !== 1 ? (
    <StackNavigator screens={pickerScreens} />
  ) : (
    <SplashScreen error={error} onRetry={refetch} />
  );
}
