import { scheduleRoutes } from "@crewpost/core/schedule/routes";
import type { ReactNode } from "react";
import { useApiQuery } from "../../../shared/api/useApiQuery";
import { useTranslate } from "../../../shared/i18n/translation";
import QueryView from "../../../shared/layout/QueryView";
import Screen from "../../../shared/layout/Screen";
import { useAppNavigation, useScreenParams } from "../../../shared/registry/navigation";
import { useHasAccess } from "../../../shared/session/useMembership";
import Button from "../../../shared/ui/Button";
import CancelShiftButton from "../components/CancelShiftButton";
import ShiftDetailCard from "../components/ShiftDetailCard";

export default function ShiftDetailScreen(): ReactNode {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const { shiftId } = useScreenParams<"ShiftDetail">();
  const query = useApiQuery(scheduleRoutes.getShift, { params: { id: shiftId } });
  const canEdit =
    useHasAccess(scheduleRoutes.updateShift.access) &&
    query.data !== undefined &&
    query.data.status !== "cancelled";
  return (
    <Screen
      title={t("schedule.shift")}
      subtitle={query.data?.jobName}
      footer={
        canEdit && (
          <Button
            icon="edit"
            label={t("schedule.editShift")}
            onPress={() => navigation.navigate("ShiftEditor", { shiftId })}
          />
        )
      }
    >
      <QueryView query={query}>
        {(shift) => (
          <>
            <ShiftDetailCard shift={shift} />
            {canEdit && <CancelShiftButton shift={shift} scope="single" />}
            {canEdit && shift.series && <CancelShiftButton shift={shift} scope="following" />}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
