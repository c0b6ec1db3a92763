import { type ReactNode, useState } from "react";
import { useTranslate } from "../i18n/translation";
import OptionSheet from "../ui/OptionSheet";
import type { Option } from "../ui/PillGroup";
import { toggleValue } from "../utils/toggleValue";
import FieldFrame, { type FieldProps } from "./FieldFrame";
import PickerButton from "./PickerButton";

const maxListedLabelCount = 3;

interface MultiSelectFieldProps<Value> extends FieldProps<Value[]> {
  options: readonly Option<Value>[];
  placeholder?: string;
}

export default function MultiSelectField<Value extends string | number>({
  value,
  onChange,
  options,
  placeholder,
  ...fieldText
}: MultiSelectFieldProps<Value>): ReactNode {
  const t = useTranslate();
  const [isOpen, setIsOpen] = useState(false);
  const { label, error } = fieldText;
  const selectedValues = value ?? [];
  const labels = options
    .filter((option) => selectedValues.includes(option.value))
    .map((option) => option.label);
  const valueText =
    labels.length > maxListedLabelCount
      ? t("common.selectedCount", { count: labels.length })
      : labels.join(", ");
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
          isMultiple
          title={label}
          options={options}
          selectedValues={selectedValues}
          onSelect={(selected) => onChange(toggleValue(selectedValues, selected))}
          onClose={() => setIsOpen(false)}
        />
      )}
    </FieldFrame>
  );
}
