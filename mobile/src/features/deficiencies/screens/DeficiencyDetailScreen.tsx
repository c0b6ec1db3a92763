import { listNextStatuses } from "@crewpost/core/deficiencies/deficiencyRules";
import { deficiencyRoutes } from "@crewpost/core/deficiencies/routes";
import type { Deficiency } from "@crewpost/core/deficiencies/schemas";
import { inspectionRoutes } from "@crewpost/core/inspections/routes";
import type { ReactNode } from "react";
import { joinDetails } from "../../../shared/i18n/format";
import { useTranslate } from "../../../shared/i18n/translation";
import Screen from "../../../shared/layout/Screen";
import { useAppNavigation } from "../../../shared/registry/navigation";
import { useHasAccess, useMembership } from "../../../shared/session/useMembership";
import Button from "../../../shared/ui/Button";
import Card from "../../../shared/ui/Card";
import ListRow from "../../../shared/ui/ListRow";
import Text from "../../../shared/ui/Text";
import WrapRow from "../../../shared/ui/WrapRow";
import BeforeAfterCard from "../components/BeforeAfterCard";
import DeficiencyActions from "../components/DeficiencyActions";
import DeficiencyBadges from "../components/DeficiencyBadges";
import DeficiencyHistoryCard from "../components/DeficiencyHistoryCard";
import DeficiencyLoader from "../components/DeficiencyLoader";

export default function DeficiencyDetailScreen(): ReactNode {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const canAssign = useHasAccess(deficiencyRoutes.assignDeficiencies.access);
  const membership = useMembership();
  const { role, jobIds } = membership;
  const hasInspectionGrant = useHasAccess(inspectionRoutes.getInspection.access);
  // Staff can be assigned a deficiency at a job that is not theirs.
  const canReadInspection = (jobId: string): boolean =>
    hasInspectionGrant && (role === "admin" || role === "customer" || jobIds.includes(jobId));

  function renderFooter(deficiency: Deficiency): ReactNode {
    const nextStatuses = listNextStatuses(deficiency, membership);
    return (
      nextStatuses.length > 0 && <DeficiencyActions deficiency={deficiency} nextStatuses={nextStatuses} />
    );
  }

  return (
    <DeficiencyLoader>
      {(deficiency) => (
        <Screen
          title={t("deficiencies.singular")}
          subtitle={deficiency.jobName}
          footer={renderFooter(deficiency)}
        >
          <Card
            title={deficiency.itemText}
            subtitle={joinDetails(deficiency.area, t("deficiencies.score", { score: deficiency.score }))}
          >
            <WrapRow>
              <DeficiencyBadges deficiency={deficiency} />
            </WrapRow>
            {!!deficiency.comment && <Text selectable>{deficiency.comment}</Text>}
            <ListRow
              isPlain
              title={deficiency.assigneeName}
              subtitle={t("deficiencies.assignment.assignee")}
              accessory={
                canAssign &&
                deficiency.status !== "resolved" && (
                  <Button
                    variant="soft"
                    size="small"
                    label={t("deficiencies.assignment.title")}
                    onPress={() =>
                      navigation.navigate("DeficiencyAssignment", { deficiencyIds: deficiency.id })
                    }
                  />
                )
              }
            />
          </Card>
          <BeforeAfterCard deficiency={deficiency} />
          <DeficiencyHistoryCard deficiency={deficiency} />
          {canReadInspection(deficiency.jobId) && (
            <ListRow
              icon="fact-check"
              title={t("deficiencies.openInspection")}
              onPress={() =>
                navigation.navigate(
                  "InspectionDetail",
                  { inspectionId: deficiency.inspectionId },
                  { pop: true }
                )
              }
            />
          )}
        </Screen>
      )}
    </DeficiencyLoader>
  );
}
