import { instructionRoutes } from "@crewpost/core/instructions/routes";
import { type ReactNode, useState } from "react";
import { usePagedList } from "../../../shared/api/useApiQuery";
import { useTranslate } from "../../../shared/i18n/translation";
import ListScreen from "../../../shared/layout/ListScreen";
import QueryScreen from "../../../shared/layout/QueryScreen";
import { useScreenParams } from "../../../shared/registry/navigation";
import IconButton from "../../../shared/ui/IconButton";
import { toggleValue } from "../../../shared/utils/toggleValue";
import { useInstructions } from "../api/useInstructions";
import NoInstructions from "../components/NoInstructions";
import VersionCard from "../components/VersionCard";
import VersionSections from "../components/VersionSections";

export default function InstructionHistoryScreen(): ReactNode {
  const t = useTranslate();
  const { jobId } = useScreenParams<"InstructionHistory">();
  const versionsQuery = usePagedList(instructionRoutes.listInstructionVersions, {
    params: { jobId },
    query: {}
  });
  const [expandedIds, setExpandedIds] = useState<string[]>([]);
  const title = t("instructions.history.title");
  return (
    <QueryScreen title={title} query={useInstructions(jobId)}>
      {({ jobName, timezone }) => (
        <ListScreen
          title={title}
          subtitle={jobName}
          query={versionsQuery}
          items={versionsQuery.data?.items}
          emptyState={<NoInstructions />}
          renderItem={(summary) => {
            const isExpanded = expandedIds.includes(summary.id);
            const toggleButton = (
              <IconButton
                icon={isExpanded ? "expand-less" : "expand-more"}
                label={t(isExpanded ? "instructions.history.hide" : "instructions.history.show", {
                  version: summary.version
                })}
                onPress={() => setExpandedIds(toggleValue(expandedIds, summary.id))}
              />
            );
            return (
              <VersionCard summary={summary} timeZone={timezone} accessory={toggleButton}>
                {isExpanded && <VersionSections versionId={summary.id} />}
              </VersionCard>
            );
          }}
        />
      )}
    </QueryScreen>
  );
}
