import { type ReactElement, type ReactNode, useState } from "react";
import { useTranslate } from "../i18n/translation";
import Button from "./Button";

interface IncrementalListProps<Item> {
  items: readonly Item[];
  /** How many items show at first, and how many each tap adds. */
  pageSize?: number;
  /** The element carries its own key. */
  renderItem(item: Item): ReactElement;
}

/** A list inside a card, which may be too long to render at once. */
export default function IncrementalList<Item>({
  items,
  pageSize = 50,
  renderItem
}: IncrementalListProps<Item>): ReactNode {
  const t = useTranslate();
  const [visibleCount, setVisibleCount] = useState(pageSize);
  const nextCount = Math.min(pageSize, items.length - visibleCount);
  return (
    <>
      {items.slice(0, visibleCount).map(renderItem)}
      {nextCount > 0 && (
        <Button
          variant="plain"
          size="small"
          icon="expand-more"
          label={t("common.showMore", { count: nextCount })}
          onPress={() => setVisibleCount(visibleCount + pageSize)}
        />
      )}
    </>
  );
}
