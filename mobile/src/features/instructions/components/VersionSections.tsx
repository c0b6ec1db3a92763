import { instructionRoutes } from "@crewpost/core/instructions/routes";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useApiQuery } from "../../../shared/api/useApiQuery";
import { useTranslate } from "../../../shared/i18n/translation";
import QueryView from "../../../shared/layout/QueryView";
import Text from "../../../shared/ui/Text";
import SectionContent from "./SectionContent";

interface VersionSectionsProps {
  versionId: string;
}

export default function VersionSections({ versionId }: VersionSectionsProps): ReactNode {
  const t = useTranslate();
  return (
    <QueryView query={useApiQuery(instructionRoutes.getInstructionVersion, { params: { id: versionId } })}>
      {({ sections }) =>
        sections.length === 0 ? (
          <Text color="muted">{t("instructions.history.noSections")}</Text>
        ) : (
          sections.map((section) => (
            <View key={section.id} className="gap-2 border-t border-hairline pt-3">
              <Text variant="strong">{section.title}</Text>
              <SectionContent section={section} />
            </View>
          ))
        )
      }
    </QueryView>
  );
}
