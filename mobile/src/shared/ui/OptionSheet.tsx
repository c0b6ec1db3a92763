import { filterBySearch } from "@crewpost/core/values/text";
import { BottomSheetFlatList } from "@gorhom/bottom-sheet";
import { type ReactNode, useState } from "react";
import { useTranslate } from "../i18n/translation";
import Button from "./Button";
import EmptyState from "./EmptyState";
import OptionRow from "./OptionRow";
import type { Option } from "./PillGroup";
import SearchField from "./SearchField";
import Sheet from "./Sheet";

const maxUnsearchedOptionCount = 7;

interface OptionSheetProps<Value> {
  title: string;
  options: readonly Option<Value>[];
  selectedValues: readonly (Value | null | undefined)[];
  /** Keeps the sheet open after a choice. */
  isMultiple?: boolean;
  onSelect(value: NoInfer<Value>): void;
  onClose(): void;
}

export default function OptionSheet<Value extends string | number>({
  title,
  options,
  selectedValues,
  isMultiple,
  onSelect,
  onClose
}: OptionSheetProps<Value>): ReactNode {
  const t = useTranslate();
  const [searchText, setSearchText] = useState("");
  return (
    <Sheet title={title} isTall={options.length > 4} onClose={onClose}>
      {options.length > maxUnsearchedOptionCount && <SearchField onSearch={setSearchText} />}
      <BottomSheetFlatList
        data={filterBySearch(options, searchText, ({ label, description = "" }) => `${label} ${description}`)}
        extraData={selectedValues}
        keyExtractor={({ value }: Option<Value>) => String(value)}
        keyboardShouldPersistTaps="handled"
        ListEmptyComponent={
          <EmptyState icon="search-off" title={t(searchText ? "common.noMatches" : "common.noOptions")} />
        }
        renderItem={({ item: { value, ...text } }: { item: Option<Value> }) => (
          <OptionRow
            {...text}
            role={isMultiple ? "checkbox" : "radio"}
            isChecked={selectedValues.includes(value)}
            onPress={() => {
              onSelect(value);
              if (!isMultiple) onClose();
            }}
          />
        )}
      />
      {isMultiple && <Button label={t("common.done")} onPress={onClose} />}
    </Sheet>
  );
}
