import type { ReactNode } from "react";
import { useTranslate } from "../../../shared/i18n/translation";
import EmptyState from "../../../shared/ui/EmptyState";

export default function NoInstructions(): ReactNode {
  const t = useTranslate();
  return (
    <EmptyState icon="menu-book" title={t("instructions.empty")} message={t("instructions.emptyHint")} />
  );
}
