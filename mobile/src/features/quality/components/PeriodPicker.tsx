import type { ReactNode } from "react";
import { useTranslate } from "../../../shared/i18n/translation";
import PillGroup from "../../../shared/ui/PillGroup";

const periods = [
  { name: "month", dayCount: 30 },
  { name: "quarter", dayCount: 90 },
  { name: "year", dayCount: 365 }
] as const;

interface PeriodPickerProps {
  periodDays: number;
  onChange(periodDays: number): void;
}

export default function PeriodPicker({ periodDays, onChange }: PeriodPickerProps): ReactNode {
  const t = useTranslate();
  const options = periods.map(({ name, dayCount }) => ({
    value: dayCount,
    label: t(`quality.periods.${name}`)
  }));
  return (
    <PillGroup<number> label={t("quality.period")} options={options} value={periodDays} onChange={onChange} />
  );
}
