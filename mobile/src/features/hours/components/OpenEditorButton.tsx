import type { ReactNode } from "react";
import { useAppNavigation } from "../../../shared/registry/navigation";
import Button from "../../../shared/ui/Button";
import type { RowReviewProps } from "./rowReviewProps";

interface OpenEditorButtonProps extends RowReviewProps {
  label: string;
}

export default function OpenEditorButton({
  day: { employeeId, date },
  row,
  label
}: OpenEditorButtonProps): ReactNode {
  const navigation = useAppNavigation();
  return (
    <Button
      size="small"
      variant="soft"
      className="grow"
      label={label}
      onPress={() => navigation.navigate("TimeEntryEditor", { employeeId, date, rowId: row.id })}
    />
  );
}
