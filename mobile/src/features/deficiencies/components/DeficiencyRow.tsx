import type { Deficiency } from "@crewpost/core/deficiencies/schemas";
import type { ReactNode } from "react";
import { joinDetails } from "../../../shared/i18n/format";
import { useMembership } from "../../../shared/session/useMembership";
import ListRow from "../../../shared/ui/ListRow";
import { useOpenDeficiency } from "../api/useOpenDeficiency";
import DeficiencyBadges from "./DeficiencyBadges";

interface DeficiencyRowProps {
  deficiency: Deficiency;
  showsJob: boolean;
  isPlain?: boolean;
}

export default function DeficiencyRow({ deficiency, showsJob, isPlain }: DeficiencyRowProps): ReactNode {
  const openDeficiency = useOpenDeficiency();
  const { itemText, jobName, area, assigneeId, assigneeName } = deficiency;
  const isOwn = assigneeId === useMembership().id;
  return (
    <ListRow
      isPlain={isPlain}
      title={itemText}
      subtitle={joinDetails(showsJob && jobName, area, !isOwn && assigneeName)}
      onPress={() => openDeficiency(deficiency)}
    >
      <DeficiencyBadges deficiency={deficiency} />
    </ListRow>
  );
}
