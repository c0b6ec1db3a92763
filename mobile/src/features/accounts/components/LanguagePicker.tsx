import type { Language } from "@crewpost/core/values/fields";
import type { ReactNode } from "react";
import { setLanguage } from "../../../shared/i18n/languagePreference";
import { getLanguage, useTranslate } from "../../../shared/i18n/translation";
import PillGroup, { type Option } from "../../../shared/ui/PillGroup";

const languageOptions: Option<Language>[] = [
  { value: "en", label: "English" },
  { value: "es", label: "Español" }
];

export default function LanguagePicker(): ReactNode {
  const t = useTranslate();
  return (
    <PillGroup
      label={t("accounts.language")}
      options={languageOptions}
      value={getLanguage()}
      onChange={setLanguage}
    />
  );
}
