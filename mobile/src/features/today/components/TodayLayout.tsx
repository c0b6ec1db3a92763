import { getLocalDate } from "@crewpost/core/time/zones";
import type { PropsWithChildren, ReactNode } from "react";
import { useNow } from "../../../shared/device/useNow";
import { formatDate, joinDetails } from "../../../shared/i18n/format";
import { useTranslate } from "../../../shared/i18n/translation";
import Screen from "../../../shared/layout/Screen";
import UpdatesHint from "../../../shared/layout/UpdatesHint";
import Slot from "../../../shared/registry/Slot";
import { useMembership } from "../../../shared/session/useMembership";

interface TodayLayoutProps extends PropsWithChildren {
  footer?: ReactNode;
}

export default function TodayLayout({ footer, children }: TodayLayoutProps): ReactNode {
  const t = useTranslate();
  const { name, organisation } = useMembership();
  const today = getLocalDate(useNow(60_000), organisation.timezone);
  return (
    <Screen title={t("common.tabs.Today")} subtitle={joinDetails(formatDate(today), name)} footer={footer}>
      <Slot name="todayAlerts" />
      {children}
      <Slot name="today" />
      {!children && <UpdatesHint />}
    </Screen>
  );
}
