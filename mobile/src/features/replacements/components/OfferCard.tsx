import { replacementRoutes } from "@crewpost/core/replacements/routes";
import type { ReceivedOffer } from "@crewpost/core/replacements/schemas";
import { getLocalDate } from "@crewpost/core/time/zones";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useAction, useApiWrite } from "../../../shared/api/useApiWrite";
import { formatDate, formatTimeRange, joinDetails } from "../../../shared/i18n/format";
import { useTranslate } from "../../../shared/i18n/translation";
import Button from "../../../shared/ui/Button";
import Card from "../../../shared/ui/Card";
import IconButton from "../../../shared/ui/IconButton";
import ListRow from "../../../shared/ui/ListRow";
import { showSuccessToast } from "../../../shared/ui/toasts";
import { formatShiftTime, formatTotalHours } from "../../schedule/i18n/describeShift";

interface OfferCardProps {
  offer: ReceivedOffer;
  /** Reloads the offers. A refused acceptance means that this one has changed. */
  onAnswered(): Promise<unknown>;
}

export default function OfferCard({ offer, onAnswered }: OfferCardProps): ReactNode {
  const t = useTranslate();
  const sendWrite = useApiWrite();
  const { id, start, end, timezone, jobName } = offer;
  const dismissal = useAction(() => sendWrite(replacementRoutes.dismissOffer, { params: { id } }));
  const acceptance = useAction(async () => {
    await sendWrite(replacementRoutes.acceptOffer, { params: { id } }).finally(() => void onAnswered());
    showSuccessToast(t("replacements.received.accepted"));
  });

  if (offer.status === "filled") {
    return (
      <ListRow
        icon="event-available"
        tone="neutral"
        title={t("replacements.errors.shift_already_covered")}
        subtitle={`${jobName}\n${formatShiftTime(offer)}`}
        accessory={
          <IconButton
            icon="close"
            tone="neutral"
            label={t("replacements.received.dismiss")}
            onPress={dismissal.run}
          />
        }
      />
    );
  }
  return (
    <Card title={t("replacements.received.title")} subtitle={t("replacements.received.subtitle")}>
      <ListRow
        isPlain
        icon="schedule"
        title={formatTimeRange(start, end, timezone)}
        subtitle={joinDetails(formatDate(getLocalDate(start, timezone)), formatTotalHours([offer]))}
      />
      <ListRow isPlain icon="apartment" title={jobName} subtitle={offer.jobAddress} />
      <View className="flex-row gap-2">
        <Button
          variant="soft"
          className="flex-1"
          label={t("replacements.received.decline")}
          isLoading={dismissal.isRunning}
          isDisabled={acceptance.isRunning}
          onPress={dismissal.run}
        />
        <Button
          className="flex-1"
          label={t("replacements.received.accept")}
          isLoading={acceptance.isRunning}
          isDisabled={dismissal.isRunning}
          onPress={acceptance.run}
        />
      </View>
    </Card>
  );
}
