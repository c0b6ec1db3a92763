import type { ReactNode } from "react";
import PillGroup, { type Option } from "../ui/PillGroup";
import FieldFrame, { type FieldProps } from "./FieldFrame";

interface PillFieldProps<Value> extends FieldProps<Value> {
  options: readonly Option<Value>[];
}

export default function PillField<Value extends string | number>({
  value,
  onChange,
  options,
  ...fieldText
}: PillFieldProps<Value>): ReactNode {
  return (
    <FieldFrame {...fieldText}>
      <PillGroup label={fieldText.label} options={options} value={value} onChange={onChange} />
    </FieldFrame>
  );
}
