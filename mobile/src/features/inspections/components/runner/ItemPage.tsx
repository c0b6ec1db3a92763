import {
  type InspectionDraft,
  type ItemAnswer,
  listUnscoredItems,
  type RunnerPage
} from "@crewpost/core/inspections/inspectionDraft";
import { countRemainingPhotos } from "@crewpost/core/inspections/scoring";
import { type ReactNode, useRef } from "react";
import { type LayoutChangeEvent, ScrollView, useWindowDimensions, View } from "react-native";
import { useTranslate } from "../../../../shared/i18n/translation";
import Text from "../../../../shared/ui/Text";
import ItemCard from "./ItemCard";

/** Below this window width, the score targets need the page's margins. */
const minRegularWidth = 360;
const previousItemPeekHeight = 90;

interface ItemPageProps {
  draft: InspectionDraft;
  page: RunnerPage;
  onChange(itemIds: string[], change: ItemAnswer): void;
}

/** The items of one page, opened at the first that is not scored. */
export default function ItemPage({ draft, page, onChange }: ItemPageProps): ReactNode {
  const t = useTranslate();
  const isNarrow = useWindowDimensions().width < minRegularWidth;
  const scrollViewRef = useRef<ScrollView>(null);
  const scrollTargetIdRef = useRef(listUnscoredItems(draft, page.items)[0]?.id);
  const isPhotoLimitReached = countRemainingPhotos(Object.values(draft.answersByItemId)) <= 0;

  function handleItemLayout(itemId: string, { nativeEvent }: LayoutChangeEvent): void {
    if (itemId !== scrollTargetIdRef.current) return;
    scrollTargetIdRef.current = undefined;
    scrollViewRef.current?.scrollTo({
      y: Math.max(0, nativeEvent.layout.y - previousItemPeekHeight),
      animated: false
    });
  }

  return (
    <ScrollView ref={scrollViewRef} keyboardShouldPersistTaps="handled">
      <View className={`w-full max-w-content gap-2.5 self-center py-2.5 ${isNarrow ? "px-1" : "px-4"}`}>
        {draft.pageIndex === 0 && (
          <Text variant="caption" className="px-4">
            {t("inspections.runner.scale")}
          </Text>
        )}
        {page.items.map((item) => (
          <View key={item.id} onLayout={(event) => handleItemLayout(item.id, event)}>
            <ItemCard
              inspectionId={draft.id}
              item={item}
              answer={draft.answersByItemId[item.id]}
              isPhotoLimitReached={isPhotoLimitReached}
              isNarrow={isNarrow}
              onChange={onChange}
            />
          </View>
        ))}
      </View>
    </ScrollView>
  );
}
