import type { ResponseFilter, Survey } from "@crewpost/core/surveys/schemas";
import type { ReactNode } from "react";
import SelectField from "../../../../shared/forms/SelectField";
import { useTranslate } from "../../../../shared/i18n/translation";
import { useMembership } from "../../../../shared/session/useMembership";
import PillGroup from "../../../../shared/ui/PillGroup";
import { useJobOptions } from "../../../jobs/api/useJobOptions";

interface ResultFiltersProps {
  survey: Survey;
  filter: ResponseFilter;
  onChange(filter: ResponseFilter): void;
}

/** Offers only the filters that can change the results. */
export default function ResultFilters({ survey, filter, onChange }: ResultFiltersProps): ReactNode {
  const t = useTranslate();
  const { role } = useMembership();
  const jobIds = new Set(survey.jobIds);
  const jobOptions = useJobOptions().options.filter(({ id }) => jobIds.has(id));
  return (
    <>
      {jobOptions.length > 1 && (
        <SelectField
          label={t("site.jobLabel", { context: role })}
          options={[{ value: "", label: t("site.allJobs", { context: role }) }, ...jobOptions]}
          value={filter.jobId ?? ""}
          onChange={(jobId) => onChange({ audience: filter.audience, ...(jobId !== "" && { jobId }) })}
        />
      )}
      {survey.audience === "both" && (role === "admin" || role === "supervisor") && (
        <PillGroup
          label={t("surveys.results.respondents")}
          options={[
            { value: "both", label: t("common.all") },
            { value: "customers", label: t("surveys.audiences.customers") },
            { value: "staff", label: t("surveys.audiences.staff") }
          ]}
          value={filter.audience}
          onChange={(audience) => onChange({ ...filter, audience })}
        />
      )}
    </>
  );
}
