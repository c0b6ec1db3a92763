import { attendanceRoutes } from "@crewpost/core/attendance/routes";
import type { ReactNode } from "react";
import { useTranslate } from "../../../shared/i18n/translation";
import Screen from "../../../shared/layout/Screen";
import SlotGrid from "../../../shared/registry/SlotGrid";
import { useHasAccess, useMembership } from "../../../shared/session/useMembership";

export default function PeopleScreen(): ReactNode {
  const t = useTranslate();
  const showsAttendance = useHasAccess(attendanceRoutes.listAttendance.access);
  return (
    <Screen isWide title={t("common.tabs.People")} subtitle={useMembership().organisation.name}>
      <SlotGrid name="people" fullWidthCount={showsAttendance ? 1 : 0} />
    </Screen>
  );
}
