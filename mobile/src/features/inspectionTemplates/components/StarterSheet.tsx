import type { ReactNode } from "react";
import { useTranslate } from "../../../shared/i18n/translation";
import { useAppNavigation } from "../../../shared/registry/navigation";
import ListRow from "../../../shared/ui/ListRow";
import Sheet from "../../../shared/ui/Sheet";

const starters = [
  { starter: "janitorial", icon: "cleaning-services" },
  { starter: "security", icon: "security" },
  { starter: "blank", icon: "note-add" }
] as const;

interface StarterSheetProps {
  onClose(): void;
}

export default function StarterSheet({ onClose }: StarterSheetProps): ReactNode {
  const t = useTranslate();
  const navigation = useAppNavigation();
  return (
    <Sheet title={t("inspectionTemplates.starters.title")} onClose={onClose}>
      {starters.map(({ starter, icon }) => (
        <ListRow
          key={starter}
          isPlain
          icon={icon}
          title={t(`inspectionTemplates.starters.${starter}`)}
          onPress={() => {
            onClose();
            navigation.navigate("TemplateEditor", { starter });
          }}
        />
      ))}
    </Sheet>
  );
}
