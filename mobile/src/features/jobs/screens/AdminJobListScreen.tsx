import type { ReactNode } from "react";
import { useTranslate } from "../../../shared/i18n/translation";
import ListScreen from "../../../shared/layout/ListScreen";
import { useAppNavigation } from "../../../shared/registry/navigation";
import Button from "../../../shared/ui/Button";
import EmptyState from "../../../shared/ui/EmptyState";
import ListRow from "../../../shared/ui/ListRow";
import { useJobOptions } from "../api/useJobOptions";

export default function AdminJobListScreen(): ReactNode {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const { query, options } = useJobOptions();
  return (
    <ListScreen
      title={t("common.tabs.Jobs")}
      subtitle={t("jobs.admin.subtitle")}
      query={query}
      items={options}
      renderItem={({ id, name, description }) => (
        <ListRow
          icon="apartment"
          title={name}
          subtitle={description}
          onPress={() => navigation.navigate("JobEditor", { id })}
        />
      )}
      emptyState={
        <EmptyState icon="apartment" title={t("jobs.admin.empty")} message={t("jobs.admin.emptyHint")} />
      }
      footer={
        <Button icon="add" label={t("jobs.editor.add")} onPress={() => navigation.navigate("JobEditor")} />
      }
    />
  );
}
