import type { PropsWithChildren, ReactNode } from "react";
import { formatDate, joinDetails } from "../../../shared/i18n/format";
import { useTranslate } from "../../../shared/i18n/translation";
import Screen from "../../../shared/layout/Screen";
import Slot from "../../../shared/registry/Slot";
import { useToday } from "../../../shared/session/useCurrentWeekStart";
import { useMembership } from "../../../shared/session/useMembership";

interface TodayLayoutProps extends PropsWithChildren {
  footer?: ReactNode;
  scrollResetKey?: string;
}

export default function TodayLayout({ children, ...screenProps }: TodayLayoutProps): ReactNode {
  const t = useTranslate();
  const { name } = useMembership();
  const today = useToday();
  return (
    <Screen title={t("common.tabs.Today")} subtitle={joinDetails(formatDate(today), name)} {...screenProps}>
      <Slot name="todayAlerts" />
      {children}
    </Screen>
  );
}
