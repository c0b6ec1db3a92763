import type { ReactNode } from "react";
import { View } from "react-native";
import { useServices } from "../services";
import { useMembership } from "../session/useMembership";
import { useIsWideLayout } from "../theme/theme";
import ErrorBoundary from "../ui/ErrorBoundary";
import { listVisibleSections } from "./sections";

interface SlotGridProps {
  name: "admin" | "people";
  /** How many leading sections span both columns. */
  fullWidthCount?: number;
}

/** A slot that has two columns in a wide window. A section that rendered null would leave an empty cell. */
export default function SlotGrid({ name, fullWidthCount = 0 }: SlotGridProps): ReactNode {
  const { sections } = useServices().registry;
  const membership = useMembership();
  const isWide = useIsWideLayout();
  return (
    <View className="-m-1.5 flex-row flex-wrap">
      {listVisibleSections(sections, name, membership).map((section, index) => (
        <View
          key={sections.indexOf(section)}
          className={`p-1.5 ${isWide && index >= fullWidthCount ? "w-1/2" : "w-full"}`}
        >
          <ErrorBoundary>
            <section.component />
          </ErrorBoundary>
        </View>
      ))}
    </View>
  );
}
