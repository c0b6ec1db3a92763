import { type ReactNode, useState } from "react";
import OptionSheet from "../ui/OptionSheet";
import type { Option } from "../ui/PillGroup";
import FieldFrame, { type FieldProps } from "./FieldFrame";
import PickerButton from "./PickerButton";

interface SelectFieldProps<Value> extends FieldProps<Value> {
  options: readonly Option<Value>[];
  placeholder?: string;
}

export default function SelectField<Value extends string | number>({
  value,
  onChange,
  options,
  placeholder,
  ...fieldText
}: SelectFieldProps<Value>): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const { label, error } = fieldText;
  const valueText = options.find((option) => option.value === value)?.label;
  return (
    <FieldFrame {...fieldText}>
      <PickerButton
        label={label}
        valueText={valueText}
        placeholder={placeholder}
        icon="expand-more"
        hasError={!!error}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={label}
          options={options}
          selectedValues={[value]}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </FieldFrame>
  );
}
