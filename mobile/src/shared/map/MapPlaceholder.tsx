import type { ReactNode } from "react";
import { View } from "react-native";
import { SvgXml } from "react-native-svg";
import { pinIcon } from "./mapScene";

/** The pin in its circle, while the map's code loads or when it cannot be loaded. */
export default function MapPlaceholder(): ReactNode {
  return (
    <View className="flex-1 items-center justify-center">
      <View
        className="h-36 w-36 items-center justify-center rounded-full border-2 border-accent bg-accent/15"
        style={{ paddingBottom: pinIcon.height }}
      >
        <SvgXml xml={pinIcon.svg} />
      </View>
    </View>
  );
}
