import { deletionRoutes } from "@crewpost/core/deletion/routes";
import type { ReactNode } from "react";
import { useCompleteList } from "../../../shared/api/useApiQuery";
import { useTranslate } from "../../../shared/i18n/translation";
import { useAppNavigation } from "../../../shared/registry/navigation";
import ListRow from "../../../shared/ui/ListRow";

export default function PendingDeletionsRow(): ReactNode {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const { data } = useCompleteList(deletionRoutes.listDeletionRequests, { query: { status: "pending" } });
  if (!data?.items.length) return null;
  return (
    <ListRow
      icon="person-remove"
      tone="warning"
      title={t("deletion.admin.waiting", { count: data.items.length })}
      onPress={() => navigation.navigate("DeletionRequestList")}
    />
  );
}
