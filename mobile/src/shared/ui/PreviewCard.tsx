import { Children, type ReactNode, useState } from "react";
import { useTranslate } from "../i18n/translation";
import Button from "./Button";
import Card, { type CardProps } from "./Card";

const previewRowCount = 3;

interface PreviewCardProps extends CardProps {
  showAllLabel?: string;
  /** Opens the whole list. Without it, the card expands. */
  onShowAll?(): void;
}

/** The first few of `children`, with a button for the rest. Renders nothing without children. */
export default function PreviewCard({
  showAllLabel,
  onShowAll,
  children,
  ...cardProps
}: PreviewCardProps): ReactNode {
  const t = useTranslate();
  const [isExpanded, setIsExpanded] = useState(false);
  const rows = Children.toArray(children);
  if (rows.length === 0) return null;
  const visibleRows = isExpanded ? rows : rows.slice(0, previewRowCount);
  return (
    <Card {...cardProps}>
      {visibleRows}
      {visibleRows.length < rows.length && (
        <Button
          variant="soft"
          size="small"
          label={showAllLabel ?? t("common.showAll", { rowCount: rows.length })}
          onPress={onShowAll ?? (() => setIsExpanded(true))}
        />
      )}
    </Card>
  );
}
