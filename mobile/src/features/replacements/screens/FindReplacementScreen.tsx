import { scheduleRoutes } from "@crewpost/core/schedule/routes";
import type { ReactNode } from "react";
import { useApiQuery } from "../../../shared/api/useApiQuery";
import { useNow } from "../../../shared/device/useNow";
import { useTranslate } from "../../../shared/i18n/translation";
import QueryScreen from "../../../shared/layout/QueryScreen";
import Screen from "../../../shared/layout/Screen";
import { useScreenParams } from "../../../shared/registry/navigation";
import EmptyState from "../../../shared/ui/EmptyState";
import OfferForm from "../components/OfferForm";
import ReliefForm from "../components/ReliefForm";

export default function FindReplacementScreen(): ReactNode {
  const t = useTranslate();
  const now = useNow();
  const query = useApiQuery(scheduleRoutes.getShift, {
    params: { id: useScreenParams<"FindReplacement">().shiftId }
  });
  return (
    <QueryScreen title={t("replacements.title")} query={query}>
      {(shift) => {
        if (shift.status !== "cancelled" && shift.end > now && shift.reliefName === null)
          return shift.start > now ? <OfferForm shift={shift} /> : <ReliefForm shift={shift} now={now} />;
        return (
          <Screen title={t("replacements.title")} subtitle={shift.jobName}>
            <EmptyState
              icon="event-available"
              title={t("replacements.notNeeded")}
              message={
                shift.reliefName
                  ? t("schedule.coveredBy", { name: shift.reliefName })
                  : t("replacements.notNeededHint")
              }
            />
          </Screen>
        );
      }}
    </QueryScreen>
  );
}
