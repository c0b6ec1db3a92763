import type { Job } from "@crewpost/core/jobs/schemas";
import { getNextDueDate } from "@crewpost/core/scheduledWork/dueDates";
import { getLocalDate } from "@crewpost/core/time/zones";
import type { ReactNode } from "react";
import { useNow } from "../../../shared/device/useNow";
import { formatDate, joinDetails } from "../../../shared/i18n/format";
import { useTranslate } from "../../../shared/i18n/translation";
import { useAppNavigation } from "../../../shared/registry/navigation";
import Button from "../../../shared/ui/Button";
import Card from "../../../shared/ui/Card";
import ListRow from "../../../shared/ui/ListRow";
import { describeRecurrence } from "../i18n/describeWork";

interface ScheduledWorkEditorCardProps {
  job: Job;
}

/** All of a job's scheduled work, finished items included, each leading to its editor. */
export default function ScheduledWorkEditorCard({ job }: ScheduledWorkEditorCardProps): ReactNode {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const today = getLocalDate(useNow(), job.timezone);
  return (
    <Card title={t("scheduledWork.title")} subtitle={t("scheduledWork.editor.hint")}>
      {job.scheduledWork.map((work) => {
        const dueDate = getNextDueDate(work, today);
        const dueText = dueDate
          ? t("scheduledWork.editor.next", { date: formatDate(dueDate, "year") })
          : t("scheduledWork.editor.finished");
        return (
          <ListRow
            key={work.id}
            isPlain
            icon={work.frequency === "once" ? "event" : "event-repeat"}
            tone={dueDate ? "accent" : "neutral"}
            title={work.title}
            subtitle={joinDetails(describeRecurrence(work, t), dueText)}
            onPress={() =>
              navigation.navigate("ScheduledWorkEditor", { jobId: job.id, scheduledWorkId: work.id })
            }
          />
        );
      })}
      <Button
        size="small"
        variant="soft"
        icon="add"
        label={t("scheduledWork.editor.add")}
        onPress={() => navigation.navigate("ScheduledWorkEditor", { jobId: job.id })}
      />
    </Card>
  );
}
