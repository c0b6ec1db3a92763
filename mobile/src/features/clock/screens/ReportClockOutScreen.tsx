import { getClockState } from "@crewpost/core/clock/clockState";
import { clockRoutes } from "@crewpost/core/clock/routes";
import { findShiftBlock } from "@crewpost/core/schedule/shiftMatching";
import type { ReactNode } from "react";
import { useApiQuery } from "../../../shared/api/useApiQuery";
import { useNow } from "../../../shared/device/useNow";
import { useTranslate } from "../../../shared/i18n/translation";
import QueryView from "../../../shared/layout/QueryView";
import Screen from "../../../shared/layout/Screen";
import EmptyState from "../../../shared/ui/EmptyState";
import ReportClockOutForm from "../components/ReportClockOutForm";

export default function ReportClockOutScreen(): ReactNode {
  const t = useTranslate();
  const query = useApiQuery(clockRoutes.getClockStatus, {});
  const { punches = [], jobs = [], shifts = [] } = query.data ?? {};
  const { kind, lastPunch } = getClockState(punches, useNow());
  const job = jobs.find(({ id }) => id === lastPunch?.jobId);
  if (kind === "working" && job)
    return (
      <ReportClockOutForm
        inPunch={lastPunch}
        job={job}
        shiftEnd={findShiftBlock(shifts, lastPunch.shiftId)?.end}
      />
    );
  return (
    <Screen title={t("clock.forgotten.question")}>
      <QueryView query={query}>
        {() => (
          <EmptyState
            icon="schedule"
            title={t("clock.states.clocked_out")}
            message={t("clock.shift.emptyHint")}
          />
        )}
      </QueryView>
    </Screen>
  );
}
