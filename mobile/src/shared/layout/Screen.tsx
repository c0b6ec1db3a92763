import { type ReactNode, useEffect, useRef } from "react";
import { ScrollView, View } from "react-native";
import ScreenFrame, { getColumnClass, type ScreenFrameProps } from "./ScreenFrame";
import { useRefreshControl } from "./useRefreshControl";

interface ScreenProps extends ScreenFrameProps {
  /** The screen scrolls to the top when this changes. */
  scrollResetKey?: string;
}

/** A screen whose cards scroll. */
export default function Screen({ scrollResetKey, children, ...frameProps }: ScreenProps): ReactNode {
  const scrollViewRef = useRef<ScrollView>(null);
  useEffect(() => {
    if (scrollResetKey) scrollViewRef.current?.scrollTo({ y: 0, animated: false });
  }, [scrollResetKey]);
  return (
    <ScreenFrame {...frameProps}>
      <ScrollView
        ref={scrollViewRef}
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        refreshControl={useRefreshControl()}
      >
        <View className={`gap-3.5 pb-6 pt-2.5 ${getColumnClass(frameProps.isWide)}`}>{children}</View>
      </ScrollView>
    </ScreenFrame>
  );
}
