import {
  calculateDistanceMeters,
  type Coordinates,
  evaluateGeofence,
  type Geofence
} from "../location/geofence";
import type { PinSuggestion } from "./schemas";

const minPunchCount = 5;
const minEmployeeCount = 2;
const maxAccuracyMeters = 50;
const clusterRadiusMeters = 100;

interface PunchPosition extends Coordinates {
  employeeId: string;
  accuracyM: number | null;
  flags: readonly string[];
}

function isAccurate({ accuracyM, flags }: PunchPosition): boolean {
  return (
    accuracyM !== null && accuracyM >= 0 && accuracyM <= maxAccuracyMeters && !flags.includes("mock_location")
  );
}

function countEmployees(punches: readonly PunchPosition[]): number {
  return new Set(punches.map(({ employeeId }) => employeeId)).size;
}

function calculateMedian(values: readonly number[]): number {
  const middleValues = [...values]
    .sort((left, right) => left - right)
    .slice(Math.ceil(values.length / 2) - 1, Math.floor(values.length / 2) + 1);
  return middleValues.reduce((sum, value) => sum + value) / middleValues.length;
}

/** The median position of the largest cluster of accurate punches outside `geofence`, if there is such a cluster. */
export function suggestPin(geofence: Geofence, punches: readonly PunchPosition[]): PinSuggestion | null {
  const candidates = punches.filter(
    (punch) => isAccurate(punch) && !evaluateGeofence(geofence, punch).inGeofence
  );
  const [cluster] = candidates
    .map((center) =>
      candidates.filter((punch) => calculateDistanceMeters(center, punch) <= clusterRadiusMeters)
    )
    .filter((members) => members.length >= minPunchCount && countEmployees(members) >= minEmployeeCount)
    .sort((left, right) => right.length - left.length);
  if (!cluster) return null;

  const median = {
    lat: calculateMedian(cluster.map(({ lat }) => lat)),
    lng: calculateMedian(cluster.map(({ lng }) => lng))
  };
  const distanceMeters = Math.round(calculateDistanceMeters(geofence, median));
  // Punches on all sides of a small geofence have their median inside it, so moving the pin would not help.
  if (distanceMeters <= geofence.geofenceMeters) return null;
  return { ...median, distanceMeters, punchCount: cluster.length, employeeCount: countEmployees(cluster) };
}
