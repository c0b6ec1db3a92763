import { type ReactNode, useState } from "react";
import Button from "../../../shared/ui/Button";
import OptionSheet from "../../../shared/ui/OptionSheet";
import type { Option } from "../../../shared/ui/PillGroup";

interface FilterButtonProps<Value> {
  label: string;
  /** The option that clears the filter. */
  allLabel: string;
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange(value: Value | undefined): void;
}

/** A compact optional filter, which shows its selection once it has one. */
export default function FilterButton<Value extends string>({
  label,
  allLabel,
  options,
  value,
  onChange
}: FilterButtonProps<Value>): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button
        size="small"
        variant={value ? "soft" : "plain"}
        icon="expand-more"
        className="max-w-full"
        label={options.find((option) => option.value === value)?.label ?? label}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet<Value | "">
          title={label}
          options={[{ value: "", label: allLabel }, ...options]}
          selectedValues={[value ?? ""]}
          onSelect={(selectedValue) => onChange(selectedValue || undefined)}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
