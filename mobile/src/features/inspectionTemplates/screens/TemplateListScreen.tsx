import { type ReactNode, useState } from "react";
import { joinDetails } from "../../../shared/i18n/format";
import { useTranslate } from "../../../shared/i18n/translation";
import ListScreen from "../../../shared/layout/ListScreen";
import { useAppNavigation } from "../../../shared/registry/navigation";
import Button from "../../../shared/ui/Button";
import EmptyState from "../../../shared/ui/EmptyState";
import ListRow from "../../../shared/ui/ListRow";
import PillGroup from "../../../shared/ui/PillGroup";
import { useTemplates } from "../api/useTemplates";
import StarterSheet from "../components/StarterSheet";

const filterNames = ["active", "archived"] as const;

export default function TemplateListScreen(): ReactNode {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const [filterName, setFilterName] = useState<(typeof filterNames)[number]>("active");
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const query = useTemplates(filterName === "archived");
  const hasActiveTemplates = !!useTemplates().data?.items.length;
  return (
    <ListScreen
      title={t("inspectionTemplates.title")}
      query={query}
      items={query.data?.items}
      renderItem={({ id, name, items, jobIds, version }) => (
        <ListRow
          icon="fact-check"
          title={name}
          subtitle={joinDetails(
            t("inspectionTemplates.itemCount", { count: items.length }),
            t(jobIds.length > 0 ? "customers.jobCount" : "inspectionTemplates.allJobs", {
              count: jobIds.length
            }),
            t("inspectionTemplates.version", { version })
          )}
          onPress={() => navigation.navigate("TemplateEditor", { templateId: id })}
        />
      )}
      emptyState={
        <EmptyState
          icon="fact-check"
          title={t(`inspectionTemplates.filters.${filterName}.empty`)}
          message={t(`inspectionTemplates.filters.${filterName}.emptyHint`)}
        />
      }
      footer={<Button icon="add" label={t("inspectionTemplates.add")} onPress={() => setIsSheetOpen(true)} />}
    >
      {hasActiveTemplates && (
        <ListRow
          icon="event-repeat"
          title={t("inspectionTemplates.schedule.title")}
          subtitle={t("inspectionTemplates.schedule.subtitle")}
          onPress={() => navigation.navigate("InspectionScheduleList")}
        />
      )}
      <PillGroup
        label={t("inspectionTemplates.title")}
        options={filterNames.map((value) => ({
          value,
          label: t(`inspectionTemplates.filters.${value}.label`)
        }))}
        value={filterName}
        onChange={setFilterName}
      />
      {isSheetOpen && <StarterSheet onClose={() => setIsSheetOpen(false)} />}
    </ListScreen>
  );
}
