import { jobRoutes } from "@crewpost/core/jobs/routes";
import type { ReactNode } from "react";
import { useApiQuery } from "../../../shared/api/useApiQuery";
import { useAction, useApiWrite } from "../../../shared/api/useApiWrite";
import { useTranslate } from "../../../shared/i18n/translation";
import QueryScreen from "../../../shared/layout/QueryScreen";
import QueryView from "../../../shared/layout/QueryView";
import Screen from "../../../shared/layout/Screen";
import { useAppNavigation, useScreenParams } from "../../../shared/registry/navigation";
import Button from "../../../shared/ui/Button";
import Card from "../../../shared/ui/Card";
import Text from "../../../shared/ui/Text";
import { showSuccessToast } from "../../../shared/ui/toasts";
import { useJob } from "../api/useJob";
import ArchivePreviewCard from "../components/ArchivePreviewCard";

export default function JobArchiveScreen(): ReactNode {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const sendWrite = useApiWrite();
  const { jobId } = useScreenParams<"JobArchive">();
  const params = { id: jobId };
  const jobQuery = useJob(jobId);
  const previewQuery = useApiQuery(jobRoutes.getArchivePreview, { params }, { requiresFreshData: true });
  const archiveJob = useAction(async () => {
    await sendWrite(jobRoutes.archiveJob, { params });
    showSuccessToast(t("jobs.archive.done"));
    // Also closes the job's editor, from which this screen opens.
    if (navigation.isFocused()) navigation.pop(2);
  });
  const title = t("jobs.archive.action");
  return (
    <QueryScreen title={title} query={jobQuery}>
      {(job) => (
        <Screen
          title={title}
          subtitle={job.name}
          footer={
            <Button
              variant="danger"
              label={title}
              isDisabled={!previewQuery.data}
              isLoading={archiveJob.isRunning}
              onPress={archiveJob.run}
            />
          }
        >
          <Card isLead>
            <Text>{t("jobs.archive.explanation")}</Text>
          </Card>
          <QueryView query={previewQuery}>
            {(preview) => <ArchivePreviewCard preview={preview} timeZone={job.timezone} />}
          </QueryView>
        </Screen>
      )}
    </QueryScreen>
  );
}
