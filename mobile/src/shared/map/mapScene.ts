import { calculateDistanceMeters, type Coordinates, type Geofence } from "@crewpost/core/location/geofence";
import colors from "../theme/colors.json";

const metersPerDegree = calculateDistanceMeters({ lat: 0, lng: 0 }, { lat: 1, lng: 0 });
const minRadiusMeters = 80;
/** The limit of the Web Mercator projection. */
const maxLatitude = 85;

const labelGap = 11;

export const mapHeight = 220;
export const labelHeight = 20;
/** Keeps the fitted region clear of the zoom buttons. */
export const mapSidePadding = 44;

export const pinIcon = {
  width: 30,
  height: 40,
  svg: `<svg xmlns="http://www.w3.org/2000/svg" width="30" height="40" viewBox="0 0 30 40"><path d="M15 39C7 29 1.5 22.5 1.5 15a13.5 13.5 0 0 1 27 0C28.5 22.5 23 29 15 39z" fill="${colors.accent}" stroke="${colors.card}" stroke-width="2" stroke-linejoin="round"/><circle cx="15" cy="15" r="5" fill="${colors.card}"/></svg>`
};

export interface MapPosition extends Coordinates {
  accuracyM?: number | null;
  /** A word or two, shown beside the dot. */
  label: string;
  color?: keyof typeof colors;
}

interface MapRegion {
  latitude: number;
  longitude: number;
  latitudeDelta: number;
  longitudeDelta: number;
}

export interface MapMarker extends Coordinates {
  /** The radius of the accuracy circle. */
  radiusMeters: number;
  label: string;
  color: string;
  /** The label's absolute position, relative to the centre of the dot. */
  labelInsets: { top: number; left?: number; right?: number };
}

/** What each platform's map draws. It is plain data, because on Android it crosses into a WebView. */
export interface MapScene {
  region: MapRegion;
  geofence: Geofence;
  markers: MapMarker[];
  tileUrlTemplate: string | null;
}

export function buildMarkers(geofence: Geofence, positions: readonly MapPosition[]): MapMarker[] {
  return positions.map(({ lat, lng, accuracyM, label, color = "main" }, index) => {
    // Inside the circle a label points away from the pin; outside, away from the map's edge.
    const isInside = calculateDistanceMeters(geofence, { lat, lng }) <= geofence.geofenceMeters;
    const isEastOfPin = lng >= geofence.lng;
    // Labels are stacked, so that those of two punches at one spot do not overlap.
    const top = (index - positions.length / 2) * labelHeight;
    return {
      lat,
      lng,
      radiusMeters: Math.max(0, accuracyM ?? 0),
      label,
      color: colors[color],
      labelInsets: isInside === isEastOfPin ? { top, left: labelGap } : { top, right: labelGap }
    };
  });
}

/** The region that holds all `circles`, enlarged by the factor `scale`. */
export function fitRegion(
  circles: readonly (Coordinates & { radiusMeters: number })[],
  scale: number
): MapRegion {
  const edges = circles.flatMap(({ lat, lng, radiusMeters }) => {
    const latRadius = Math.max(radiusMeters, minRadiusMeters) / metersPerDegree;
    const lngRadius = latRadius / Math.cos((lat * Math.PI) / 180);
    return [-1, 1].map((sign) => ({ lat: lat + sign * latRadius, lng: lng + sign * lngRadius }));
  });
  const measureAxis = (axis: keyof Coordinates): { center: number; span: number } => {
    const values = edges.map((edge) => edge[axis]);
    const [min, max] = [Math.min(...values), Math.max(...values)];
    return { center: (min + max) / 2, span: (max - min) * scale };
  };
  const [lat, lng] = [measureAxis("lat"), measureAxis("lng")];
  // MapKit throws on a region that is larger than the world.
  return {
    latitude: lat.center,
    longitude: lng.center,
    latitudeDelta: Math.min(lat.span, 2 * maxLatitude),
    longitudeDelta: Math.min(lng.span, 360)
  };
}
