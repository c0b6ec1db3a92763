import debounce from "lodash.debounce";
import { type ReactNode, useMemo } from "react";
import { TextInput, View } from "react-native";
import { useTranslate } from "../i18n/translation";
import { colors } from "../theme/theme";
import Icon from "./Icon";

const debounceMs = 200;

interface SearchFieldProps {
  /** Must be stable, such as a state setter. */
  onSearch(text: string): void;
  placeholder?: string;
}

export default function SearchField({ onSearch, placeholder }: SearchFieldProps): ReactNode {
  const t = useTranslate();
  const handleChangeText = useMemo(() => debounce(onSearch, debounceMs), [onSearch]);
  return (
    <View className="justify-center">
      <TextInput
        role="searchbox"
        aria-label={t("common.search")}
        placeholder={placeholder ?? t("common.search")}
        placeholderTextColor={colors.muted}
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={200}
        onChangeText={handleChangeText}
        className="min-h-control rounded-control border border-border bg-card pl-11 pr-4 font-regular text-[16px] text-main"
      />
      <View className="pointer-events-none absolute left-3.5">
        <Icon name="search" />
      </View>
    </View>
  );
}
