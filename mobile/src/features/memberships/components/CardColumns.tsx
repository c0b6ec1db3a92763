import { Children, type PropsWithChildren, type ReactNode } from "react";
import { View } from "react-native";
import { useIsWideLayout } from "../../../shared/theme/theme";

/** Gives each child a column in a wide window, and stacks them on a phone. */
export default function CardColumns({ children }: PropsWithChildren): ReactNode {
  const isWide = useIsWideLayout();
  return (
    <View className={`gap-3.5 ${isWide ? "flex-row items-start" : ""}`}>
      {Children.map(
        children,
        (child) => child && <View className={`gap-3.5 ${isWide ? "flex-1" : ""}`}>{child}</View>
      )}
    </View>
  );
}
