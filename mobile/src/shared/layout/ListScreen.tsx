import { useIsFocused } from "@react-navigation/native";
import { FlashList } from "@shopify/flash-list";
import { Activity, type ReactNode, useEffect, useState } from "react";
import { Platform, View } from "react-native";
import type { ApiQuery } from "../api/useApiQuery";
import ListCell from "./ListCell";
import QueryView from "./QueryView";
import ScreenFrame, { getColumnClass, type ScreenFrameProps } from "./ScreenFrame";
import { useRefreshControl } from "./useRefreshControl";

interface ListScreenProps<Item> extends ScreenFrameProps {
  /** Supplies the loading, error and offline states, and the next page. */
  query: ApiQuery<unknown> & { loadNextPage?(): void };
  items: readonly Item[] | undefined;
  renderItem(item: Item): ReactNode;
  emptyState: ReactNode;
  /** Scrolls below the last item. */
  listFooter?: ReactNode;
}

/** A screen with a long, recycled list. `children` scroll above it. */
export default function ListScreen<Item extends { id: string }>({
  query,
  items = [],
  renderItem,
  emptyState,
  listFooter,
  children,
  ...frameProps
}: ListScreenProps<Item>): ReactNode {
  const columnClass = getColumnClass(frameProps.isWide);
  // On web a covered screen has no layout, so FlashList would measure its rows as 0 high and render them all.
  const isCovered = !useIsFocused() && Platform.OS === "web";
  // A hidden FlashList throws if its data shrinks, so its items are held until one render after it is shown again.
  const [heldItems, setHeldItems] = useState<readonly Item[] | null>(null);
  if (isCovered && heldItems === null) setHeldItems(items);
  // FlashList mutates its state while rendering, so that render must not be an interruptible, deferred one.
  useEffect(() => (isCovered ? () => setHeldItems(null) : undefined), [isCovered]);
  return (
    <ScreenFrame {...frameProps}>
      <Activity mode={isCovered ? "hidden" : "visible"}>
        <FlashList
          data={heldItems ?? items}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => <View className={`pt-2.5 ${columnClass}`}>{renderItem(item)}</View>}
          CellRendererComponent={ListCell}
          onEndReached={query.loadNextPage}
          maintainVisibleContentPosition={{ disabled: true }}
          keyboardShouldPersistTaps="handled"
          refreshControl={useRefreshControl()}
          contentContainerStyle={{ paddingBottom: 24 }}
          ListHeaderComponent={
            <View className={`gap-3 ${children ? "pb-1 pt-2.5" : ""} ${columnClass}`}>
              {children}
              <QueryView query={query}>{() => items.length === 0 && emptyState}</QueryView>
            </View>
          }
          ListFooterComponent={
            listFooter ? <View className={`gap-3.5 pt-3.5 ${columnClass}`}>{listFooter}</View> : null
          }
        />
      </Activity>
    </ScreenFrame>
  );
}
