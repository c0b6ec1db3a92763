import { inspectionTemplateRoutes } from "@crewpost/core/inspectionTemplates/routes";
import { buildStarterTemplate } from "@crewpost/core/inspectionTemplates/starterTemplates";
import type { ReactNode } from "react";
import { useApiQuery } from "../../../shared/api/useApiQuery";
import { getLanguage, useTranslate } from "../../../shared/i18n/translation";
import QueryScreen from "../../../shared/layout/QueryScreen";
import { useScreenParams } from "../../../shared/registry/navigation";
import { generateId } from "../../../shared/utils/generateId";
import TemplateForm from "../components/TemplateForm";

export default function TemplateEditorScreen(): ReactNode {
  const t = useTranslate();
  const { templateId, mode, starter } = useScreenParams<"TemplateEditor">();
  const query = useApiQuery(
    inspectionTemplateRoutes.getTemplate,
    templateId ? { params: { id: templateId } } : null,
    {
      requiresFreshData: true
    }
  );
  if (starter === "janitorial" || starter === "security")
    return <TemplateForm initialFields={buildStarterTemplate(starter, getLanguage(), generateId)} />;
  if (!templateId)
    return <TemplateForm initialFields={{ name: "", items: [{ id: generateId(), area: "", text: "" }] }} />;
  return (
    <QueryScreen title={t("inspectionTemplates.edit")} query={query}>
      {(template) =>
        mode === "copy" ? (
          <TemplateForm
            initialFields={{ ...template, name: t("inspectionTemplates.copyName", { name: template.name }) }}
          />
        ) : (
          <TemplateForm initialFields={template} template={template} />
        )
      }
    </QueryScreen>
  );
}
