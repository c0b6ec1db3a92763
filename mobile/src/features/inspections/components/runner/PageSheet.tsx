import {
  type InspectionDraft,
  listUnscoredItems,
  type RunnerPage
} from "@crewpost/core/inspections/inspectionDraft";
import { BottomSheetFlatList } from "@gorhom/bottom-sheet";
import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { useTranslate } from "../../../../shared/i18n/translation";
import Button from "../../../../shared/ui/Button";
import ListRow from "../../../../shared/ui/ListRow";
import Sheet from "../../../../shared/ui/Sheet";
import { describeProgress } from "../../i18n/describeProgress";

interface PageSheetProps {
  draft: InspectionDraft;
  pages: readonly RunnerPage[];
  onOpenPage(pageIndex: number): void;
  onDiscard(): void;
  onClose(): void;
}

/** Lets the inspector walk the areas in any order. */
export default function PageSheet({
  draft,
  pages,
  onOpenPage,
  onDiscard,
  onClose
}: PageSheetProps): ReactNode {
  const t = useTranslate();

  function renderPage({ item: { title, items }, index }: { item: RunnerPage; index: number }): ReactElement {
    const isComplete = listUnscoredItems(draft, items).length === 0;
    return (
      <ListRow
        isPlain
        icon={isComplete ? "check" : "radio-button-unchecked"}
        tone={isComplete ? "success" : "neutral"}
        title={title}
        subtitle={describeProgress(draft, items, t)}
        onPress={() => onOpenPage(index)}
      />
    );
  }

  return (
    <Sheet title={t("inspections.runner.areas")} isTall={pages.length > 3} onClose={onClose}>
      <BottomSheetFlatList data={pages} renderItem={renderPage} contentContainerStyle={{ gap: 12 }} />
      <View className="flex-row gap-2">
        <Button variant="dangerSoft" label={t("inspections.discard.action")} onPress={onDiscard} />
        <Button
          className="flex-1"
          label={t("inspections.runner.review")}
          onPress={() => onOpenPage(pages.length)}
        />
      </View>
    </Sheet>
  );
}
