import type { Deficiency, DeficiencyStatus } from "@crewpost/core/deficiencies/schemas";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useAction } from "../../../shared/api/useApiWrite";
import { useTranslate } from "../../../shared/i18n/translation";
import { useAppNavigation } from "../../../shared/registry/navigation";
import Button from "../../../shared/ui/Button";
import { useChangeStatus } from "../api/useChangeStatus";

interface DeficiencyActionsProps {
  deficiency: Deficiency;
  nextStatuses: readonly DeficiencyStatus[];
}

export default function DeficiencyActions({ deficiency, nextStatuses }: DeficiencyActionsProps): ReactNode {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const changeStatus = useChangeStatus(deficiency);
  const startWork = useAction(() => changeStatus({ status: "in_progress", note: null, photoIds: [] }));
  const params = { deficiencyId: deficiency.id };

  return (
    <View className="flex-row gap-2">
      {nextStatuses.includes("in_progress") && (
        <Button variant="soft" label={t("deficiencies.start")} onPress={startWork.run} />
      )}
      {nextStatuses.includes("resolved") && (
        <Button
          className="flex-1"
          icon="task-alt"
          label={t("deficiencies.forms.resolved.title")}
          onPress={() => navigation.navigate("ResolveDeficiency", params)}
        />
      )}
      {nextStatuses.includes("open") && (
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
