import { expect, test } from "vitest";
import { calculateDistanceMeters, evaluateGeofence, getPresence } from "./geofence";

const geofence = { lat: 41.88, lng: -87.63, geofenceMeters: 150 };

// 0.0015 degrees of latitude is 166.8 m.
test.each([
  [41.8815, 17, true, "on_site"],
  [41.8815, 16, false, "off_site"],
  [41.8815, -50, false, "off_site"],
  [41.881, null, true, "on_site"],
  [41.88, 150, true, "on_site"],
  [41.88, 151, true, "unverified"],
  [41.907, 3000, true, "unverified"]
])(
  "latitude %f with accuracy %s gives inGeofence %s and shows %s",
  (lat, accuracyM, expectedInGeofence, expectedPresence) => {
    const { inGeofence, flags } = evaluateGeofence(geofence, { lat, lng: -87.63, accuracyM });
    expect([inGeofence, getPresence(flags)]).toEqual([expectedInGeofence, expectedPresence]);
  }
);

test("coordinates of zero are a position", () => {
  expect(evaluateGeofence({ ...geofence, lat: 0, lng: 0 }, { lat: 0, lng: 0 })).toEqual({
    inGeofence: true,
    distanceMeters: 0,
    flags: []
  });
});

test("distance is measured across the antimeridian", () => {
  expect(calculateDistanceMeters({ lat: 0, lng: 179.9995 }, { lat: 0, lng: -179.9995 })).toBeCloseTo(
    111.2,
    1
  );
});
