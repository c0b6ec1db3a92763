import type { InstructionVersion } from "@crewpost/core/instructions/schemas";
import { getLocalDate } from "@crewpost/core/time/zones";
import type { PropsWithChildren, ReactNode } from "react";
import { formatDate, joinDetails } from "../../../shared/i18n/format";
import { useTranslate } from "../../../shared/i18n/translation";
import Card from "../../../shared/ui/Card";
import Text from "../../../shared/ui/Text";

interface VersionCardProps extends PropsWithChildren {
  summary: Omit<InstructionVersion, "sections">;
  timeZone: string;
  isLead?: boolean;
  accessory?: ReactNode;
}

export default function VersionCard({
  summary,
  timeZone,
  children,
  ...cardProps
}: VersionCardProps): ReactNode {
  const t = useTranslate();
  const { version, publishedAt, publishedByName, changeNote } = summary;
  return (
    <Card
      {...cardProps}
      title={t("instructions.version", { version })}
      subtitle={joinDetails(formatDate(getLocalDate(publishedAt, timeZone), "year"), publishedByName)}
    >
      {!!changeNote && <Text>{changeNote}</Text>}
      {children}
    </Card>
  );
}
