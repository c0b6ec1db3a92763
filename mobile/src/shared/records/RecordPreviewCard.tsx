import { Children, type PropsWithChildren, type ReactNode } from "react";
import Button from "../ui/Button";
import Card from "../ui/Card";

const maxRowCount = 3;

interface RecordPreviewCardProps extends PropsWithChildren {
  title: string;
  showAllLabel: string;
  onShowAll(): void;
}

/** The first few of `children`, with a link to the whole list. Renders nothing without children. */
export default function RecordPreviewCard({
  title,
  showAllLabel,
  onShowAll,
  children
}: RecordPreviewCardProps): ReactNode {
  const rows = Children.toArray(children);
  if (rows.length === 0) return null;
  return (
    <Card title={title}>
      {rows.slice(0, maxRowCount)}
      {rows.length > maxRowCount && (
        <Button variant="soft" size="small" label={showAllLabel} onPress={onShowAll} />
      )}
    </Card>
  );
}
