import type { ReactNode } from "react";
import { ScrollView } from "react-native";
import PillGroup, { type PillGroupProps } from "./PillGroup";

/** A list's filter, on one line that scrolls to the edges of the screen. */
export default function FilterBar<Value extends string>(props: PillGroupProps<Value>): ReactNode {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="-mx-4"
      contentContainerClassName="px-4"
    >
      <PillGroup {...props} />
    </ScrollView>
  );
}
