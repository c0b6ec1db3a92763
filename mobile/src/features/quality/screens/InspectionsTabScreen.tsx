import type { ReactNode } from "react";
import { useTranslate } from "../../../shared/i18n/translation";
import { useAppNavigation } from "../../../shared/registry/navigation";
import { useMembership } from "../../../shared/session/useMembership";
import Card from "../../../shared/ui/Card";
import ListRow from "../../../shared/ui/ListRow";
import InspectionHistoryLayout from "../../inspections/components/InspectionHistoryLayout";
import { useJobOptions } from "../../jobs/api/useJobOptions";
import QualityRows from "../components/QualityRows";

export default function InspectionsTabScreen(): ReactNode {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const [firstJob, secondJob] = useJobOptions().options;
  const openResults = (): void =>
    firstJob && !secondJob
      ? navigation.navigate("JobResults", { jobId: firstJob.id })
      : navigation.navigate("JobRanking");
  return (
    <InspectionHistoryLayout
      title={t("common.tabs.Inspections")}
      subtitle={useMembership().organisation.name}
    >
      <Card>
        <QualityRows />
        <ListRow
          isPlain
          icon="insights"
          title={t("quality.results.title")}
          subtitle={t("quality.results.subtitle")}
          onPress={openResults}
        />
      </Card>
    </InspectionHistoryLayout>
  );
}
