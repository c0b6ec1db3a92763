import type { ReactNode } from "react";
import { ScrollView, View } from "react-native";
import ScreenFrame, { getColumnClass, type ScreenFrameProps } from "./ScreenFrame";
import { useRefreshControl } from "./useRefreshControl";

/** A screen whose cards scroll. */
export default function Screen({ children, ...frameProps }: ScreenFrameProps): ReactNode {
  return (
    <ScreenFrame {...frameProps}>
      <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled" refreshControl={useRefreshControl()}>
        <View className={`gap-3.5 pb-6 pt-2.5 ${getColumnClass(frameProps.isWide)}`}>{children}</View>
      </ScrollView>
    </ScreenFrame>
  );
}
