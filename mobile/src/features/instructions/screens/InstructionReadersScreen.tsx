import type { ReactNode } from "react";
import { useTranslate } from "../../../shared/i18n/translation";
import QueryView from "../../../shared/layout/QueryView";
import Screen from "../../../shared/layout/Screen";
import { useScreenParams } from "../../../shared/registry/navigation";
import { useInstructions } from "../api/useInstructions";
import NoInstructions from "../components/NoInstructions";
import ReaderGroups from "../components/ReaderGroups";
import VersionCard from "../components/VersionCard";

export default function InstructionReadersScreen(): ReactNode {
  const t = useTranslate();
  const query = useInstructions(useScreenParams<"InstructionReaders">().jobId);
  return (
    <Screen title={t("instructions.readers.title")} subtitle={query.data?.jobName}>
      <QueryView query={query}>
        {(instructions) =>
          instructions.latest?.sections.length ? (
            <>
              <VersionCard isLead summary={instructions.latest} timeZone={instructions.timezone} />
              <ReaderGroups instructions={instructions} />
            </>
          ) : (
            <NoInstructions />
          )
        }
      </QueryView>
    </Screen>
  );
}
