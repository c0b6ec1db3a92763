import type { Page } from "@crewpost/core/api/list";
import { deficiencyRoutes } from "@crewpost/core/deficiencies/routes";
import { type Deficiency, maxAssignmentCount } from "@crewpost/core/deficiencies/schemas";
import { type PropsWithChildren, type ReactNode, useState } from "react";
import { View } from "react-native";
import type { ApiQuery } from "../../../shared/api/useApiQuery";
import { joinDetails } from "../../../shared/i18n/format";
import { useTranslate } from "../../../shared/i18n/translation";
import ListScreen from "../../../shared/layout/ListScreen";
import { useAppNavigation } from "../../../shared/registry/navigation";
import { useHasAccess } from "../../../shared/session/useMembership";
import Button from "../../../shared/ui/Button";
import { cardClass } from "../../../shared/ui/Card";
import EmptyState from "../../../shared/ui/EmptyState";
import IconButton from "../../../shared/ui/IconButton";
import OptionRow from "../../../shared/ui/OptionRow";
import { toggleValue } from "../../../shared/utils/toggleValue";
import DeficiencyRow from "./DeficiencyRow";

interface DeficiencyListLayoutProps extends PropsWithChildren {
  title: string;
  /** Set when the list is of one job. */
  jobName?: string;
  emptyTitle: string;
  query: ApiQuery<Page<Deficiency>> & { loadNextPage(): void };
}

/** A screen of deficiencies, in which staff with the grant can select several to reassign. */
export default function DeficiencyListLayout({
  title,
  jobName,
  emptyTitle,
  query,
  children
}: DeficiencyListLayoutProps): ReactNode {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const canAssign = useHasAccess(deficiencyRoutes.assignDeficiencies.access);
  // Null outside selection mode.
  const [selectedIds, setSelectedIds] = useState<string[] | null>(null);
  const unresolved = query.data?.items.filter(({ status }) => status !== "resolved") ?? [];
  const selectIds = (ids: string[]): void => setSelectedIds(ids.slice(0, maxAssignmentCount));

  function renderItem(deficiency: Deficiency): ReactNode {
    if (!selectedIds) return <DeficiencyRow deficiency={deficiency} showsJob={!jobName} />;
    return (
      <View className={`${cardClass} px-4 py-1`}>
        <OptionRow
          role="checkbox"
          label={deficiency.itemText}
          description={joinDetails(!jobName && deficiency.jobName, deficiency.area, deficiency.assigneeName)}
          isChecked={selectedIds.includes(deficiency.id)}
          onPress={() => selectIds(toggleValue(selectedIds, deficiency.id))}
        />
      </View>
    );
  }

  const footer = selectedIds ? (
    <View className="flex-row gap-2">
      <Button variant="soft" label={t("common.cancel")} onPress={() => setSelectedIds(null)} />
      <Button
        className="flex-1"
        label={t("deficiencies.assignment.continue", { selectedCount: selectedIds.length })}
        isDisabled={selectedIds.length === 0}
        onPress={() => {
          navigation.navigate("DeficiencyAssignment", { deficiencyIds: selectedIds.join() });
          setSelectedIds(null);
        }}
      />
    </View>
  ) : (
    canAssign &&
    unresolved.length > 0 && (
      <Button
        variant="soft"
        icon="checklist"
        label={t("deficiencies.assignment.select")}
        onPress={() => setSelectedIds([])}
      />
    )
  );

  return (
    <ListScreen
      title={title}
      subtitle={jobName}
      actions={
        selectedIds && (
          <IconButton
            icon="done-all"
            label={t("deficiencies.assignment.selectAll")}
            onPress={() => selectIds(unresolved.map(({ id }) => id))}
          />
        )
      }
      query={query}
      items={selectedIds ? unresolved : query.data?.items}
      renderItem={renderItem}
      emptyState={<EmptyState icon="task-alt" title={emptyTitle} message={t("deficiencies.emptyHint")} />}
      footer={footer}
    >
      {!selectedIds && children}
    </ListScreen>
  );
}
