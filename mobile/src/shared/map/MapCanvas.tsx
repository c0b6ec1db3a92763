import type { ReactNode } from "react";
import LeafletMap from "./LeafletMap";
import { mapHeight, type MapScene } from "./mapScene";

/** Android and web. On Android react-native-maps is Google Maps, which needs a Google key even with other tiles. */
export default function MapCanvas(scene: MapScene): ReactNode {
  return (
    <LeafletMap
      {...scene}
      dom={{ useExpoDOMWebView: false, scrollEnabled: false, style: { height: mapHeight } }}
    />
  );
}
