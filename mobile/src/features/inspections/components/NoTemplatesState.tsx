import { inspectionTemplateRoutes } from "@crewpost/core/inspectionTemplates/routes";
import type { ReactNode } from "react";
import { useTranslate } from "../../../shared/i18n/translation";
import { useAppNavigation } from "../../../shared/registry/navigation";
import { useHasAccess, useMembership } from "../../../shared/session/useMembership";
import Button from "../../../shared/ui/Button";
import EmptyState from "../../../shared/ui/EmptyState";

export default function NoTemplatesState(): ReactNode {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const contractor = useMembership().organisation.name;
  const canCreate = useHasAccess(inspectionTemplateRoutes.createTemplate.access);
  return (
    <EmptyState
      icon="fact-check"
      title={t("inspections.start.noTemplates")}
      message={
        canCreate
          ? t("inspectionTemplates.filters.active.emptyHint")
          : t("inspections.start.noTemplatesHint", { contractor })
      }
    >
      {canCreate && (
        <Button
          variant="soft"
          label={t("inspectionTemplates.title")}
          onPress={() => navigation.navigate("TemplateList")}
        />
      )}
    </EmptyState>
  );
}
