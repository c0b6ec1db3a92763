import { hasAccess } from "@crewpost/core/api/access";
import { deficiencyTransitions } from "@crewpost/core/deficiencies/deficiencyRules";
import type { Deficiency, DeficiencyStatus } from "@crewpost/core/deficiencies/schemas";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useAction } from "../../../shared/api/useApiWrite";
import { useTranslate } from "../../../shared/i18n/translation";
import { useAppNavigation } from "../../../shared/registry/navigation";
import { useMembership } from "../../../shared/session/useMembership";
import Button from "../../../shared/ui/Button";
import { useChangeStatus } from "../api/useChangeStatus";

interface DeficiencyActionsProps {
  deficiency: Deficiency;
}

export default function DeficiencyActions({ deficiency }: DeficiencyActionsProps): ReactNode {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const membership = useMembership();
  const changeStatus = useChangeStatus(deficiency);
  const startWork = useAction(() => changeStatus({ status: "in_progress", note: null, photoIds: [] }));
  const params = { deficiencyId: deficiency.id };

  function canChangeTo(status: DeficiencyStatus): boolean {
    const { from, access } = deficiencyTransitions[status];
    return from.includes(deficiency.status) && hasAccess(membership, access);
  }

  return (
    <View className="flex-row gap-2">
      {canChangeTo("in_progress") && (
        <Button variant="soft" label={t("deficiencies.start")} onPress={startWork.run} />
      )}
      {canChangeTo("resolved") && (
        <Button
          className="flex-1"
          icon="task-alt"
          label={t("deficiencies.forms.resolved.title")}
          onPress={() => navigation.navigate("ResolveDeficiency", params)}
        />
      )}
      {canChangeTo("open") && (
        <Button
          className="flex-1"
          variant="soft"
          icon="replay"
          label={t("deficiencies.forms.open.title")}
          onPress={() => navigation.navigate("ReopenDeficiency", params)}
        />
      )}
    </View>
  );
}
