import type { PropsWithChildren, ReactNode } from "react";
import { View } from "react-native";

/** Lays out badges, small buttons or figures in a row that wraps. */
export default function WrapRow({ children }: PropsWithChildren): ReactNode {
  return <View className="flex-row flex-wrap gap-2">{children}</View>;
}
