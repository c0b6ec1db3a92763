import { instructionRoutes } from "@crewpost/core/instructions/routes";
import { needsAcknowledgement } from "@crewpost/core/instructions/versioning";
import type { ReactNode } from "react";
import { useTranslate } from "../../../shared/i18n/translation";
import QueryView from "../../../shared/layout/QueryView";
import Screen from "../../../shared/layout/Screen";
import { useAppNavigation, useScreenParams } from "../../../shared/registry/navigation";
import { useHasAccess } from "../../../shared/session/useMembership";
import Badge from "../../../shared/ui/Badge";
import Card from "../../../shared/ui/Card";
import IconButton from "../../../shared/ui/IconButton";
import { useInstructions } from "../api/useInstructions";
import AcknowledgeButton from "../components/AcknowledgeButton";
import LatestVersionCard from "../components/LatestVersionCard";
import NoInstructions from "../components/NoInstructions";
import SectionContent from "../components/SectionContent";

export default function InstructionsScreen(): ReactNode {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const { jobId } = useScreenParams<"Instructions">();
  const canEdit = useHasAccess(instructionRoutes.publishInstructions.access);
  const query = useInstructions(jobId);
  return (
    <Screen
      title={t("instructions.title")}
      subtitle={query.data?.jobName}
      actions={
        canEdit && (
          <IconButton
            icon="edit"
            label={t("instructions.editor.title")}
            onPress={() => navigation.navigate("InstructionsEditor", { jobId })}
          />
        )
      }
      footer={
        query.data && needsAcknowledgement(query.data) && <AcknowledgeButton instructions={query.data} />
      }
    >
      <QueryView query={query}>
        {(instructions) => {
          const sections = instructions.latest?.sections ?? [];
          // To a first-time reader every section is new, so none is marked.
          const lastReadVersion = instructions.acknowledgedVersion || instructions.version;
          return (
            <>
              <LatestVersionCard instructions={instructions} />
              {sections.length === 0 && <NoInstructions />}
              {sections.map((section) => (
                <Card
                  key={section.id}
                  title={section.title}
                  accessory={
                    section.changedInVersion > lastReadVersion && (
                      <Badge tone="warning" icon="new-releases" label={t("instructions.sectionChanged")} />
                    )
                  }
                >
                  <SectionContent section={section} />
                </Card>
              ))}
            </>
          );
        }}
      </QueryView>
    </Screen>
  );
}
