import type { Coordinates } from "../location/geofence";

/** A decimal pair that map apps accept. Six decimal places are 11 cm. */
export function formatCoordinates({ lat, lng }: Coordinates): string {
  return [lat, lng].map((degrees) => Number(degrees.toFixed(6))).join(", ");
}
