import type { InstructionReader, SiteInstructions } from "@crewpost/core/instructions/schemas";
import type { ReactNode } from "react";
import { formatInstant } from "../../../shared/i18n/format";
import { useTranslate } from "../../../shared/i18n/translation";
import QueryView from "../../../shared/layout/QueryView";
import Badge from "../../../shared/ui/Badge";
import Card from "../../../shared/ui/Card";
import EmptyState from "../../../shared/ui/EmptyState";
import ListRow from "../../../shared/ui/ListRow";
import { useInstructionReaders } from "../api/useInstructionReaders";

const groups = [
  { key: "pending", tone: "warning", icon: "hourglass-empty" },
  { key: "acknowledged", tone: "success", icon: "check" }
] as const;

interface ReaderGroupsProps {
  instructions: SiteInstructions;
}

export default function ReaderGroups({ instructions }: ReaderGroupsProps): ReactNode {
  const t = useTranslate();

  function describeReader({ acknowledgedVersion: version, acknowledgedAt }: InstructionReader): string {
    if (!acknowledgedAt) return t("instructions.readers.neverRead");
    return t("instructions.readers.lastRead", {
      version,
      time: formatInstant(acknowledgedAt, instructions.timezone)
    });
  }

  return (
    <QueryView query={useInstructionReaders(instructions)}>
      {(readers) => {
        const visibleGroups = groups.filter(({ key }) => readers[key].length > 0);
        if (visibleGroups.length === 0)
          return (
            <EmptyState
              icon="group"
              title={t("instructions.readers.empty")}
              message={t("instructions.readers.emptyHint")}
            />
          );
        return visibleGroups.map(({ key, tone, icon }) => (
          <Card
            key={key}
            title={t(`instructions.readers.${key}`)}
            accessory={<Badge tone={tone} label={String(readers[key].length)} />}
          >
            {readers[key].map((reader) => (
              <ListRow
                key={reader.id}
                isPlain
                icon={icon}
                tone={tone}
                title={reader.name}
                subtitle={describeReader(reader)}
              />
            ))}
          </Card>
        ));
      }}
    </QueryView>
  );
}
