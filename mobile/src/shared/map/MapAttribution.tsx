import mapboxLogo from "@iconify-icons/logos/mapbox";
import type { ReactNode } from "react";
import { Pressable, View } from "react-native";
import { SvgXml } from "react-native-svg";
import { openExternalUrl } from "../device/openExternalUrl";
import Text from "../ui/Text";

const logoSvg = `<svg viewBox="0 0 ${mapboxLogo.width} ${mapboxLogo.height}">${mapboxLogo.body}</svg>`;

/** Mapbox's terms prescribe the logo and these links. */
const links = [
  { label: "© Mapbox", url: "https://www.mapbox.com/about/maps/" },
  { label: "© OpenStreetMap", url: "https://www.openstreetmap.org/copyright" },
  { label: "Improve this map", url: "https://apps.mapbox.com/feedback/" }
];

/** Goes directly below the map, and draws the logo on its lower left corner. */
export default function MapAttribution(): ReactNode {
  return (
    <View className="-mb-2 flex-row flex-wrap justify-end gap-x-2">
      <View role="img" aria-label="Mapbox" className="absolute -top-7 left-2.5">
        <SvgXml xml={logoSvg} width={81} height={18} />
      </View>
      {links.map(({ label, url }) => (
        <Pressable
          key={url}
          role="link"
          hitSlop={{ top: 8, bottom: 8 }}
          onPress={() => openExternalUrl(url)}
          className="min-h-7 justify-center active:opacity-70"
        >
          <Text variant="caption" style={{ fontSize: 10 }}>
            {label}
          </Text>
        </Pressable>
      ))}
    </View>
  );
}
