import type { ReactNode } from "react";
import { useTranslate } from "../../../shared/i18n/translation";
import { useAppNavigation } from "../../../shared/registry/navigation";
import type { SlotProps } from "../../../shared/registry/sections";
import ListRow from "../../../shared/ui/ListRow";

export default function JobDetailLink({ jobId }: SlotProps["currentShift"]): ReactNode {
  const t = useTranslate();
  const navigation = useAppNavigation();
  return (
    <ListRow
      icon="apartment"
      title={t("jobs.detail.title")}
      subtitle={t("jobs.detail.linkHint")}
      onPress={() => navigation.navigate("JobDetail", { jobId })}
    />
  );
}
