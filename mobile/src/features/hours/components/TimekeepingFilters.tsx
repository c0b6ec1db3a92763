import { type TimeException, timeExceptions, type TimekeepingSummary } from "@crewpost/core/hours/schemas";
import { addDays } from "@crewpost/core/time/dates";
import type { ReactNode } from "react";
import { View } from "react-native";
import { formatDate } from "../../../shared/i18n/format";
import { useTranslate } from "../../../shared/i18n/translation";
import { useIsWideLayout } from "../../../shared/theme/theme";
import PillGroup from "../../../shared/ui/PillGroup";
import WrapRow from "../../../shared/ui/WrapRow";
import { useJobOptions } from "../../jobs/api/useJobOptions";
import { describeException } from "../i18n/describeTime";
import FilterButton from "./FilterButton";

export interface TimekeepingFilterValues {
  view: "exception" | "ready" | "all";
  date?: string;
  jobId?: string;
  exception?: TimeException;
}

function appendCount(label: string, count: number | undefined): string {
  return count ? `${label} (${count})` : label;
}

interface TimekeepingFiltersProps {
  weekStart: string;
  summary: TimekeepingSummary | undefined;
  values: TimekeepingFilterValues;
  onChange(values: TimekeepingFilterValues): void;
}

export default function TimekeepingFilters({
  weekStart,
  summary,
  values,
  onChange
}: TimekeepingFiltersProps): ReactNode {
  const t = useTranslate();
  const isWide = useIsWideLayout();
  const jobOptions = useJobOptions().options;
  const dates = Array.from({ length: 7 }, (_value, index) => addDays(weekStart, index));
  const getCount = (exception: TimeException): number => summary?.countsByException[exception] ?? 0;
  const exceptionOptions = [...timeExceptions]
    .sort((left, right) => getCount(right) - getCount(left))
    .map((value) => ({ value, label: appendCount(describeException(value, t), getCount(value)) }));
  return (
    <View className={isWide ? "flex-row flex-wrap justify-between gap-2" : "gap-2"}>
      <PillGroup
        label={t("hours.timekeeping.show")}
        options={[
          {
            value: "exception",
            label: appendCount(t("hours.timekeeping.views.exception"), summary?.exceptionCount)
          },
          {
            value: "ready",
            label: appendCount(t("hours.timekeeping.views.ready"), summary?.approvableCount)
          },
          { value: "all", label: t("hours.timekeeping.views.all") }
        ]}
        value={values.view}
        onChange={(view) => onChange({ ...values, view, exception: undefined })}
      />
      <WrapRow>
        <FilterButton
          label={t("hours.timekeeping.day")}
          allLabel={t("hours.timekeeping.allDays")}
          options={dates.map((value) => ({ value, label: formatDate(value) }))}
          value={values.date}
          onChange={(date) => onChange({ ...values, date })}
        />
        {jobOptions.length > 1 && (
          <FilterButton
            label={t("hours.form.job")}
            allLabel={t("hours.timekeeping.allJobs")}
            options={jobOptions}
            value={values.jobId}
            onChange={(jobId) => onChange({ ...values, jobId })}
          />
        )}
        <FilterButton
          label={t("hours.timekeeping.exception")}
          allLabel={t("hours.timekeeping.allExceptions")}
          options={exceptionOptions}
          value={values.exception}
          onChange={(exception) => onChange({ ...values, view: "exception", exception })}
        />
      </WrapRow>
    </View>
  );
}
