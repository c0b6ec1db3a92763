import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import Svg, { Path } from "react-native-svg";
import { colors } from "../theme/theme";
import { mapHeight } from "./mapScene";

const gridSpacing = 44;
const maxWidth = 1200;

const gridPath = Array.from({ length: Math.ceil(maxWidth / gridSpacing) }, (_, index) => {
  const offset = (index + 0.5) * gridSpacing;
  return `M${offset} 0V${mapHeight}M0 ${offset}H${maxWidth}`;
}).join("");

/** A grid that shows wherever tiles are missing. */
export default function MapBackdrop(): ReactNode {
  return (
    <Svg width="100%" height={mapHeight} style={StyleSheet.absoluteFill}>
      <Path d={gridPath} stroke={colors.card} strokeWidth={2} />
    </Svg>
  );
}
