import type { SiteInstructions } from "@crewpost/core/instructions/schemas";
import type { ReactNode } from "react";
import { useTranslate } from "../../../shared/i18n/translation";
import { useAppNavigation } from "../../../shared/registry/navigation";
import ListRow from "../../../shared/ui/ListRow";
import { useInstructionReaders } from "../api/useInstructionReaders";

interface ReadersLinkProps {
  instructions: SiteInstructions;
}

export default function ReadersLink({ instructions }: ReadersLinkProps): ReactNode {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const { pending = [], acknowledged = [] } = useInstructionReaders(instructions).data ?? {};
  const total = pending.length + acknowledged.length;
  if (total === 0) return null;
  return (
    <ListRow
      isPlain
      icon="how-to-reg"
      tone={pending.length > 0 ? "warning" : "success"}
      title={t("instructions.readers.title")}
      subtitle={
        pending.length > 0
          ? t("instructions.readers.pendingCount", { count: pending.length, total })
          : t("instructions.readers.nonePending")
      }
      onPress={() => navigation.navigate("InstructionReaders", { jobId: instructions.jobId })}
    />
  );
}
