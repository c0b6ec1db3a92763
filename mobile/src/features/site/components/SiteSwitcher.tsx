import type { ReactNode } from "react";
import SelectField from "../../../shared/forms/SelectField";
import { useTranslate } from "../../../shared/i18n/translation";
import PillGroup, { type Option } from "../../../shared/ui/PillGroup";

const maxPillCount = 3;

interface SiteSwitcherProps {
  options: readonly Option<string>[];
  value: string;
  onChange(jobId: string): void;
}

/** Pills for a few sites, and a searchable sheet for many. */
export default function SiteSwitcher(props: SiteSwitcherProps): ReactNode {
  const t = useTranslate();
  if (props.options.length < 2) return null;
  const Picker = props.options.length > maxPillCount ? SelectField : PillGroup;
  return <Picker label={t("common.tabs.Site")} {...props} />;
}
