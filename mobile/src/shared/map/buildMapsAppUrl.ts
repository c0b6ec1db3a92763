import type { Coordinates } from "@crewpost/core/location/geofence";
import { Platform } from "react-native";

/** A link that shows a labelled pin in the device's own maps app, or on OpenStreetMap where there is none. */
export function buildMapsAppUrl({ lat, lng }: Coordinates, label: string): string {
  const [latText, lngText] = [lat.toFixed(6), lng.toFixed(6)];
  // Parentheses delimit the label in a geo: URL, and `encodeURIComponent` keeps them.
  const labelText = encodeURIComponent(label.replace(/[()]/g, ""));
  const appleUrl = `maps://?ll=${latText},${lngText}&q=${labelText}`;
  const androidUrl = `geo:${latText},${lngText}?q=${latText},${lngText}(${labelText})`;
  const system = Platform.OS === "web" ? navigator.userAgent : Platform.OS;
  if (/android/i.test(system)) return androidUrl;
  if (/^ios$|iPhone|iPad|Macintosh/.test(system)) return appleUrl;
  return `https://www.openstreetmap.org/?mlat=${latText}&mlon=${lngText}&zoom=17`;
}
