import type { PunchState, TimeChange } from "@crewpost/core/hours/schemas";
import { isEditAction } from "@crewpost/core/hours/timeRecords";
import type { ReactNode } from "react";
import { View } from "react-native";
import { formatInstant, joinDetails } from "../../../shared/i18n/format";
import { type Translate, useTranslate } from "../../../shared/i18n/translation";
import { useMembership } from "../../../shared/session/useMembership";
import Card from "../../../shared/ui/Card";
import Text from "../../../shared/ui/Text";
import { describePunch } from "../i18n/describeTime";

/** Names only the values that the edit changed. */
function describeOriginal(original: PunchState, punch: PunchState, t: Translate): string {
  const details = joinDetails(
    original.outReason !== punch.outReason && t(`clock.punches.${original.outReason ?? "in"}`),
    original.at !== punch.at && formatInstant(original.at, original.timezone),
    original.jobName !== punch.jobName && (original.jobName ?? t("hours.otherJob"))
  );
  return details && t("hours.history.original", { details });
}

interface HistoryCardProps {
  title: string;
  changes: readonly TimeChange[];
}

export default function HistoryCard({ title, changes }: HistoryCardProps): ReactNode {
  const t = useTranslate();
  const { timezone } = useMembership().organisation;
  if (changes.length === 0) return null;
  return (
    <Card title={title}>
      {changes.map(({ id, actorName, createdAt, reason, items }) => (
        <View key={id} className="gap-1 border-t border-hairline pt-3">
          {items.map(({ action, punch, original }, index) => (
            <View key={index}>
              <Text>
                <Text variant="strong">{t(`hours.history.actions.${action}`)}</Text>
                {` · ${
                  isEditAction(action)
                    ? describePunch(punch, t)
                    : t("hours.history.entry", { time: formatInstant(punch.at, punch.timezone) })
                }`}
              </Text>
              {original && <Text variant="caption">{describeOriginal(original, punch, t)}</Text>}
            </View>
          ))}
          {reason !== null && <Text color="muted">{`“${reason}”`}</Text>}
          <Text variant="caption">{joinDetails(actorName, formatInstant(createdAt, timezone))}</Text>
        </View>
      ))}
    </Card>
  );
}
