import { membershipRoutes } from "@crewpost/core/memberships/routes";
import type { ReactNode } from "react";
import { useApiQuery } from "../../../shared/api/useApiQuery";
import { useTranslate } from "../../../shared/i18n/translation";
import QueryScreen from "../../../shared/layout/QueryScreen";
import { useScreenParams } from "../../../shared/registry/navigation";
import PersonForm from "../components/PersonForm";

export default function PersonEditorScreen(): ReactNode {
  const t = useTranslate();
  const { membershipId: id } = useScreenParams<"PersonEditor">();
  const query = useApiQuery(membershipRoutes.getMembership, id ? { params: { id } } : null, {
    requiresFreshData: true
  });
  if (!id) return <PersonForm membership={undefined} />;
  return (
    <QueryScreen title={t("memberships.edit")} query={query}>
      {(membership) => <PersonForm membership={membership} />}
    </QueryScreen>
  );
}
