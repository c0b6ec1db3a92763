import { hasAccess } from "@crewpost/core/api/access";
import { importRoutesByKind } from "@crewpost/core/imports/routes";
import { importKinds } from "@crewpost/core/imports/schemas";
import type { ReactNode } from "react";
import { useAppNavigation, useScreenParams } from "../../../shared/registry/navigation";
import { useMembership } from "../../../shared/session/useMembership";
import ImportWizard from "../components/ImportWizard";

export default function ImportScreen(): ReactNode {
  const navigation = useAppNavigation();
  const membership = useMembership();
  const { kind: requestedKind } = useScreenParams<"Import">();
  const kinds = importKinds.filter((kind) => hasAccess(membership, importRoutesByKind[kind].access));
  const selectedKind = kinds.find((kind) => kind === requestedKind) ?? "jobs";
  return (
    <ImportWizard
      key={selectedKind}
      kind={selectedKind}
      kinds={kinds}
      onKindChange={(kind) => navigation.setParams({ kind })}
    />
  );
}
