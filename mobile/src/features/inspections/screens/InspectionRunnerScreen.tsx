import { createInspectionDraft } from "@crewpost/core/inspections/inspectionDraft";
import { isTemplateForJob } from "@crewpost/core/inspectionTemplates/templateRules";
import { type ReactNode, useState } from "react";
import { useTranslate } from "../../../shared/i18n/translation";
import QueryView from "../../../shared/layout/QueryView";
import Screen from "../../../shared/layout/Screen";
import { useDrafts } from "../../../shared/offline/useDraft";
import { useScreenParams } from "../../../shared/registry/navigation";
import EmptyState from "../../../shared/ui/EmptyState";
import { generateId } from "../../../shared/utils/generateId";
import { useTemplates } from "../../inspectionTemplates/api/useTemplates";
import { useJobOptions } from "../../jobs/api/useJobOptions";
import { getDraftId, inspectionDraftDefinition } from "../api/inspectionDrafts";
import InspectionRunner from "../components/runner/InspectionRunner";

/** Resumes the draft for the job and template, or begins one on the template's latest version. */
export default function InspectionRunnerScreen(): ReactNode {
  const t = useTranslate();
  const { jobId, templateId } = useScreenParams<"InspectionRunner">();
  const [newInspectionId] = useState(generateId);
  const storedDraft = useDrafts(inspectionDraftDefinition).find(
    ({ id }) => id === getDraftId(jobId, templateId)
  );
  const jobsQuery = useJobOptions().query;
  const templatesQuery = useTemplates();
  const job = jobsQuery.data?.items.find(({ id }) => id === jobId);
  const template = templatesQuery.data?.items.find(
    (candidate) => candidate.id === templateId && isTemplateForJob(candidate, jobId)
  );

  const draft =
    storedDraft?.value ?? (job && template && createInspectionDraft(newInspectionId, job, template));
  if (draft) return <InspectionRunner initialDraft={draft} />;
  return (
    <Screen title={t("inspections.singular")}>
      <QueryView<unknown> query={jobsQuery.data ? templatesQuery : jobsQuery}>
        {() => <EmptyState icon="lock-outline" title={t("common.errors.not_found")} />}
      </QueryView>
    </Screen>
  );
}
