import type { ReactNode } from "react";
import OptionRow from "../ui/OptionRow";
import type { FieldProps } from "./FieldFrame";

export default function CheckboxField({ label, hint, value, onChange }: FieldProps<boolean>): ReactNode {
  return (
    <OptionRow
      role="checkbox"
      label={label}
      description={hint}
      isChecked={value ?? false}
      onPress={() => onChange(!value)}
    />
  );
}
