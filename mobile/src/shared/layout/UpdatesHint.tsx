import type { ReactNode } from "react";
import { useTranslate } from "../i18n/translation";
import { useMembership } from "../session/useMembership";
import EmptyState from "../ui/EmptyState";

/** Explains the first tab to a member who lacks the grant for its main content. */
export default function UpdatesHint(): ReactNode {
  const t = useTranslate();
  const contractor = useMembership().organisation.name;
  return (
    <EmptyState icon="inbox" title={t("common.updates")} message={t("common.updatesHint", { contractor })} />
  );
}
