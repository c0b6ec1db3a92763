import type { ReactNode } from "react";
import SelectField from "../../../shared/forms/SelectField";
import { useTranslate } from "../../../shared/i18n/translation";
import PillGroup, { type Option } from "../../../shared/ui/PillGroup";

const maxPillCount = 3;
const maxPillLabelLength = 28;

interface SiteSwitcherProps {
  options: readonly Option<string>[];
  value: string;
  onChange(jobId: string): void;
}

/** Pills for a few short names, and otherwise a searchable sheet. */
export default function SiteSwitcher(props: SiteSwitcherProps): ReactNode {
  const t = useTranslate();
  if (props.options.length < 2) return null;
  const fitsPills =
    props.options.length <= maxPillCount &&
    props.options.every(({ label }) => label.length <= maxPillLabelLength);
  const Picker = fitsPills ? PillGroup : SelectField;
  return <Picker label={t("common.tabs.Site")} {...props} />;
}
