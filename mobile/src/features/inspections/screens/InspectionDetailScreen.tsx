import { getNextSignatureKind } from "@crewpost/core/inspections/inspectionRules";
import type { Inspection } from "@crewpost/core/inspections/schemas";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useTranslate } from "../../../shared/i18n/translation";
import Screen from "../../../shared/layout/Screen";
import { useQueuedWrites } from "../../../shared/offline/useQueue";
import { useAppNavigation, useScreenParams } from "../../../shared/registry/navigation";
import { useMembership } from "../../../shared/session/useMembership";
import Button from "../../../shared/ui/Button";
import Text from "../../../shared/ui/Text";
import InspectionCards from "../components/InspectionCards";
import InspectionLoader from "../components/InspectionLoader";

export default function InspectionDetailScreen(): ReactNode {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const membership = useMembership();
  const { inspectionId } = useScreenParams<"InspectionDetail">();
  // The server writes the report, so it would lack whatever is still queued.
  const isSynchronized = useQueuedWrites(({ orderKey }) => orderKey === inspectionId).length === 0;

  function renderFooter(inspection: Inspection): ReactNode {
    const kind = getNextSignatureKind(inspection, membership.id);
    const isCollected = kind === "signOff" && membership.role !== "customer";
    return (
      <>
        {!isSynchronized && (
          <Text variant="caption" className="text-center">
            {t("inspections.report.queued")}
          </Text>
        )}
        <View className="flex-row gap-2">
          <Button
            className={kind ? "" : "flex-1"}
            variant={kind ? "soft" : "filled"}
            icon="description"
            label={t("inspections.report.open")}
            isDisabled={!isSynchronized}
            onPress={() => navigation.navigate("InspectionReport", { inspectionId })}
          />
          {kind && (
            <Button
              className="flex-1"
              label={t(`inspections.signatures.${kind}.${isCollected ? "title" : "action"}`)}
              onPress={() => navigation.navigate("InspectionSignature", { inspectionId })}
            />
          )}
        </View>
      </>
    );
  }

  return (
    <InspectionLoader>
      {(inspection) => (
        <Screen
          title={t("inspections.singular")}
          subtitle={inspection.jobName}
          footer={renderFooter(inspection)}
        >
          <InspectionCards inspection={inspection} />
        </Screen>
      )}
    </InspectionLoader>
  );
}
