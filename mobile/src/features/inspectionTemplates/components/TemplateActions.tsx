import { inspectionTemplateRoutes } from "@crewpost/core/inspectionTemplates/routes";
import type { InspectionTemplate } from "@crewpost/core/inspectionTemplates/schemas";
import type { ReactNode } from "react";
import { useAction, useApiWrite } from "../../../shared/api/useApiWrite";
import { useTranslate } from "../../../shared/i18n/translation";
import { useAppNavigation } from "../../../shared/registry/navigation";
import Button from "../../../shared/ui/Button";
import Card from "../../../shared/ui/Card";
import { confirmAction } from "../../../shared/ui/confirmAction";
import Text from "../../../shared/ui/Text";
import WrapRow from "../../../shared/ui/WrapRow";

interface TemplateActionsProps {
  template: InspectionTemplate;
}

export default function TemplateActions({ template: { id, archivedAt } }: TemplateActionsProps): ReactNode {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const sendWrite = useApiWrite();
  const isArchived = archivedAt !== null;
  const toggleArchived = useAction(async () => {
    const isConfirmed =
      isArchived ||
      (await confirmAction({
        title: t("inspectionTemplates.archive.question"),
        message: t("inspectionTemplates.archive.message"),
        confirmLabel: t("inspectionTemplates.archive.action")
      }));
    if (isConfirmed)
      await sendWrite(inspectionTemplateRoutes.setTemplateArchived, {
        params: { id },
        body: { archived: !isArchived }
      });
  });
  return (
    <Card>
      <Text variant="caption">
        {t(isArchived ? "inspectionTemplates.archive.status" : "inspectionTemplates.versionHint")}
      </Text>
      <WrapRow>
        <Button
          className="grow"
          variant="soft"
          size="small"
          icon="content-copy"
          label={t("inspectionTemplates.duplicate")}
          onPress={() => navigation.push("TemplateEditor", { templateId: id, mode: "copy" })}
        />
        <Button
          className="grow"
          variant={isArchived ? "soft" : "dangerSoft"}
          size="small"
          icon={isArchived ? "unarchive" : "archive"}
          label={t(isArchived ? "inspectionTemplates.archive.restore" : "inspectionTemplates.archive.action")}
          isLoading={toggleArchived.isRunning}
          onPress={toggleArchived.run}
        />
      </WrapRow>
    </Card>
  );
}
