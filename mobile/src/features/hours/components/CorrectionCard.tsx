import type { TimeCorrection } from "@crewpost/core/hours/schemas";
import type { PropsWithChildren, ReactNode } from "react";
import { View } from "react-native";
import { useTranslate } from "../../../shared/i18n/translation";
import QueuedBadge from "../../../shared/offline/QueuedBadge";
import Badge from "../../../shared/ui/Badge";
import Card from "../../../shared/ui/Card";
import LabelledValue from "../../../shared/ui/LabelledValue";
import Text from "../../../shared/ui/Text";
import { describeCorrection } from "../i18n/describeTime";

const statusTones = { pending: "warning", accepted: "success", declined: "danger" } as const;

interface CorrectionCardProps extends PropsWithChildren {
  correction: TimeCorrection;
}

export default function CorrectionCard({ correction, children }: CorrectionCardProps): ReactNode {
  const t = useTranslate();
  const { id, status, reason, answeredByName, answer } = correction;
  const { title, subtitle, timeLines } = describeCorrection(correction, t);
  return (
    <Card
      title={title}
      subtitle={subtitle}
      accessory={
        <View className="items-end gap-1">
          <Badge tone={statusTones[status]} label={t(`hours.correction.statuses.${status}`)} />
          <QueuedBadge recordId={id} />
        </View>
      }
    >
      <View className="gap-0.5">
        {timeLines.map((line) => (
          <Text key={line} variant="strong">
            {line}
          </Text>
        ))}
        <Text color="muted">{`“${reason}”`}</Text>
      </View>
      {answeredByName !== null && answer !== null && (
        <LabelledValue label={t("hours.correction.answerFrom", { name: answeredByName })} value={answer} />
      )}
      {children}
    </Card>
  );
}
