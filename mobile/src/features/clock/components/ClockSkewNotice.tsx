import { exceedsSkewThreshold } from "@crewpost/core/clock/clockOffset";
import type { ReactNode } from "react";
import { useStore } from "zustand";
import { formatHours } from "../../../shared/i18n/format";
import { useTranslate } from "../../../shared/i18n/translation";
import { useServices } from "../../../shared/services";
import Notice from "../../../shared/ui/Notice";

export default function ClockSkewNotice(): ReactNode {
  const t = useTranslate();
  const { offsetSeconds } = useStore(useServices().clock.store);
  return (
    exceedsSkewThreshold(offsetSeconds) && (
      <Notice
        tone="warning"
        text={t("clock.clockSkew", { duration: formatHours(Math.abs(offsetSeconds)) })}
      />
    )
  );
}
