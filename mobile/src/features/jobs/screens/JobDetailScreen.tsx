import { jobRoutes } from "@crewpost/core/jobs/routes";
import type { ReactNode } from "react";
import { joinDetails } from "../../../shared/i18n/format";
import { useTranslate } from "../../../shared/i18n/translation";
import QueryView from "../../../shared/layout/QueryView";
import Screen from "../../../shared/layout/Screen";
import { useAppNavigation, useScreenParams } from "../../../shared/registry/navigation";
import Slot from "../../../shared/registry/Slot";
import { useHasAccess } from "../../../shared/session/useMembership";
import Button from "../../../shared/ui/Button";
import IconButton from "../../../shared/ui/IconButton";
import Notice from "../../../shared/ui/Notice";
import Text from "../../../shared/ui/Text";
import { useJob } from "../api/useJob";
import { usePinSuggestion } from "../api/usePinSuggestion";
import JobLocationCard from "../components/JobLocationCard";
import PinSuggestionNotice from "../components/PinSuggestionNotice";

export default function JobDetailScreen(): ReactNode {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const canEdit = useHasAccess(jobRoutes.updateJob.access);
  const { jobId } = useScreenParams<"JobDetail">();
  const query = useJob(jobId);
  const { summary } = query;
  const suggestion = usePinSuggestion(jobId);
  const openEditor = (section?: "location"): void => navigation.navigate("JobEditor", { jobId, section });
  return (
    <Screen
      title={summary?.name ?? t("jobs.detail.title")}
      subtitle={joinDetails(summary?.jobNumber, summary?.customerName)}
      actions={canEdit && <IconButton icon="edit" label={t("jobs.editor.edit")} onPress={openEditor} />}
    >
      {!!query.data?.archivedAt && <Notice tone="warning" icon="archive" text={t("jobs.archive.notice")} />}
      {suggestion && (
        <PinSuggestionNotice suggestion={suggestion}>
          {canEdit ? (
            <Button
              size="small"
              label={t("jobs.pinSuggestion.review")}
              onPress={() => openEditor("location")}
            />
          ) : (
            <Text variant="label">{t("jobs.pinSuggestion.askAdmin")}</Text>
          )}
        </PinSuggestionNotice>
      )}
      {summary && <JobLocationCard job={summary} />}
      <QueryView query={query}>{(job) => <Slot name="jobDetail" job={job} />}</QueryView>
    </Screen>
  );
}
