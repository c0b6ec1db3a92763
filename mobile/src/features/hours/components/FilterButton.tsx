import { type ReactNode, useState } from "react";
import { Pressable } from "react-native";
import Icon from "../../../shared/ui/Icon";
import OptionSheet from "../../../shared/ui/OptionSheet";
import type { Option } from "../../../shared/ui/PillGroup";
import Text from "../../../shared/ui/Text";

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
  const color = value ? "accent-strong" : "muted";
  return (
    <>
      <Pressable
        role="button"
        onPress={() => setIsOpen(true)}
        className={`min-h-target max-w-full flex-row items-center gap-0.5 rounded-full border pl-3.5 pr-2 active:opacity-70 ${value ? "border-accent bg-accent-soft" : "border-border bg-card"}`}
      >
        <Text variant="label" color={color} className="shrink">
          {options.find((option) => option.value === value)?.label ?? label}
        </Text>
        <Icon name="expand-more" color={color} size={18} />
      </Pressable>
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
