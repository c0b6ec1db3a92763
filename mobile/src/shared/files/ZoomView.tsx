import type { PropsWithChildren, ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { clamp, useAnimatedStyle, useSharedValue } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

const maxScale = 5;
const doubleTapScale = 2.5;
const minSwipePoints = 60;

interface ZoomViewProps extends PropsWithChildren {
  /** Reports a horizontal swipe while not zoomed: 1 towards the next item, -1 towards the previous. */
  onSwipe(offset: number): void;
}

/** Zooms its content on a pinch or a double tap, and pans it on a drag. */
export default function ZoomView({ onSwipe, children }: ZoomViewProps): ReactNode {
  const { width, height } = useWindowDimensions();
  const viewport = useSharedValue({ scale: 1, x: 0, y: 0 });

  const changeViewport = (scaleFactor: number, changeX: number, changeY: number): void => {
    "worklet";
    const current = viewport.get();
    const scale = clamp(current.scale * scaleFactor, 1, maxScale);
    const overflow = (scale - 1) / 2;
    viewport.set({
      scale,
      x: clamp(current.x + changeX, -width * overflow, width * overflow),
      y: clamp(current.y + changeY, -height * overflow, height * overflow)
    });
  };

  const gesture = Gesture.Simultaneous(
    Gesture.Pinch().onChange(({ scaleChange }) => changeViewport(scaleChange, 0, 0)),
    Gesture.Tap()
      .numberOfTaps(2)
      .maxDistance(20)
      .onStart(() => changeViewport(viewport.get().scale > 1 ? 0 : doubleTapScale, 0, 0)),
    Gesture.Pan()
      .maxPointers(1)
      .onChange(({ changeX, changeY }) => changeViewport(1, changeX, changeY))
      .onEnd(({ translationX }) => {
        if (viewport.get().scale === 1 && Math.abs(translationX) > minSwipePoints)
          scheduleOnRN(onSwipe, -Math.sign(translationX));
      })
  );
  const style = useAnimatedStyle(() => {
    const { scale, x, y } = viewport.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={{ flex: 1, overflow: "hidden" }}>
        <Animated.View style={[{ flex: 1 }, style]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}
