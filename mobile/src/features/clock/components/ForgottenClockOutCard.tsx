import type { ClockJob, Punch } from "@crewpost/core/clock/schemas";
import type { ReactNode } from "react";
import { formatInstant } from "../../../shared/i18n/format";
import { useTranslate } from "../../../shared/i18n/translation";
import { useAppNavigation } from "../../../shared/registry/navigation";
import Button from "../../../shared/ui/Button";
import Card from "../../../shared/ui/Card";

interface ForgottenClockOutCardProps {
  inPunch: Punch;
  job: ClockJob;
  onStillWorking(): void;
}

export default function ForgottenClockOutCard({
  inPunch,
  job,
  onStillWorking
}: ForgottenClockOutCardProps): ReactNode {
  const t = useTranslate();
  const navigation = useAppNavigation();
  return (
    <Card
      title={t("clock.forgotten.question")}
      subtitle={t("clock.forgotten.message", {
        job: job.name,
        time: formatInstant(inPunch.at, job.timezone)
      })}
    >
      <Button
        icon="edit-calendar"
        label={t("clock.forgotten.enterTime")}
        onPress={() => navigation.navigate("ReportClockOut")}
      />
      <Button variant="soft" label={t("clock.forgotten.stillWorking")} onPress={onStillWorking} />
    </Card>
  );
}
