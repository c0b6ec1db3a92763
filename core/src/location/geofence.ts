import { z } from "zod";

const earthRadiusMeters = 6_371_008.8;
const lowAccuracyThresholdMeters = 100;

export interface Coordinates {
  lat: number;
  lng: number;
}

export interface Geofence extends Coordinates {
  geofenceMeters: number;
}

export const locationErrors = ["permission_denied", "location_off", "timeout"] as const;

/** A position as the phone reports it, or the reason that there is none. */
export const locationReadingSchema = z
  .object({
    lat: z.number().min(-90).max(90).nullish(),
    lng: z.number().min(-180).max(180).nullish(),
    accuracyM: z.number().min(-1e8).max(1e8).nullish(),
    locationMocked: z.boolean().nullish(),
    locationError: z.enum(locationErrors).nullish()
  })
  .refine((reading) => (reading.lat == null) === (reading.lng == null), {
    path: ["lng"],
    error: "incomplete_coordinates"
  });
export type LocationReading = z.output<typeof locationReadingSchema>;

export const locationFlags = ["outside_geofence", "no_location", "low_accuracy", "mock_location"] as const;
type LocationFlag = (typeof locationFlags)[number];

export interface GeofenceResult {
  inGeofence: boolean;
  distanceMeters: number | null;
  flags: LocationFlag[];
}

export function getCoordinates(reading: LocationReading | undefined): Coordinates | null {
  return reading?.lat == null || reading.lng == null ? null : { lat: reading.lat, lng: reading.lng };
}

/** Haversine distance. */
export function calculateDistanceMeters(from: Coordinates, to: Coordinates): number {
  const radiansPerDegree = Math.PI / 180;
  const latTerm = Math.sin(((to.lat - from.lat) * radiansPerDegree) / 2) ** 2;
  const lngTerm = Math.sin(((to.lng - from.lng) * radiansPerDegree) / 2) ** 2;
  const haversine =
    latTerm + Math.cos(from.lat * radiansPerDegree) * Math.cos(to.lat * radiansPerDegree) * lngTerm;
  return 2 * earthRadiusMeters * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

export function evaluateGeofence(geofence: Geofence, reading: LocationReading): GeofenceResult {
  const coordinates = getCoordinates(reading);
  if (!coordinates) return { inGeofence: false, distanceMeters: null, flags: ["no_location"] };

  const accuracyMeters = Math.max(0, reading.accuracyM ?? 0);
  const distanceMeters = calculateDistanceMeters(geofence, coordinates);
  const inGeofence = distanceMeters <= geofence.geofenceMeters + accuracyMeters;
  const flags: LocationFlag[] = [];
  if (!inGeofence) flags.push("outside_geofence");
  if (accuracyMeters > Math.max(lowAccuracyThresholdMeters, geofence.geofenceMeters))
    flags.push("low_accuracy");
  if (reading.locationMocked) flags.push("mock_location");
  return { inGeofence, distanceMeters: Math.round(distanceMeters * 10) / 10, flags };
}

export type Presence = "on_site" | "off_site" | "unverified";

/** What screens show. `inGeofence` alone would pass a fix that is 3 km away with a 3 km accuracy. */
export function getPresence(flags: readonly string[]): Presence {
  if (flags.includes("outside_geofence") && !flags.includes("mock_location")) return "off_site";
  return locationFlags.some((flag) => flags.includes(flag)) ? "unverified" : "on_site";
}
