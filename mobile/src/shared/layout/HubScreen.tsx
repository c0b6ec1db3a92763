import type { ReactNode } from "react";
import { useTranslate } from "../i18n/translation";
import type { TabKey } from "../registry/navigation";
import Slot from "../registry/Slot";
import { useMembership } from "../session/useMembership";
import Screen from "./Screen";

interface HubScreenProps {
  tabKey: TabKey;
  slot: "admin" | "people" | "jobs";
}

/** A tab that consists of other features' sections. */
export default function HubScreen({ tabKey, slot }: HubScreenProps): ReactNode {
  const t = useTranslate();
  return (
    <Screen title={t(`common.tabs.${tabKey}`)} subtitle={useMembership().organisation.name}>
      <Slot name={slot} />
    </Screen>
  );
}
