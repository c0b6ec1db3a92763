import { expect, test } from "vitest";
import { suggestPin } from "./suggestPin";

const geofence = { lat: 41.88, lng: -87.63, geofenceMeters: 150 };

/** 0.001° of latitude is 111.2 m. */
function buildPunches(latitudes, fields = {}) {
  return latitudes.map((lat, index) => ({
    employeeId: index % 2 ? "ana" : "owen",
    lat,
    lng: -87.63,
    accuracyM: 12,
    flags: ["outside_geofence"],
    ...fields
  }));
}

const clusterLatitudes = [41.8828, 41.8835, 41.883, 41.8829, 41.8831];

test("five accurate punches by two employees give their median, whatever the outliers", () => {
  expect(suggestPin(geofence, buildPunches([41.95, ...clusterLatitudes, 41.7, 41.88]))).toEqual({
    lat: 41.883,
    lng: -87.63,
    distanceMeters: 334,
    punchCount: 5,
    employeeCount: 2
  });
});

test("a larger cluster of one employee does not hide a cluster of two", () => {
  const homePunches = buildPunches(Array(9).fill(41.95), { employeeId: "ana" });
  expect(suggestPin(geofence, [...homePunches, ...buildPunches(clusterLatitudes)])?.lat).toBe(41.883);
});

test.each([
  ["four punches", buildPunches(clusterLatitudes.slice(1))],
  ["one employee's punches", buildPunches(clusterLatitudes, { employeeId: "ana" })],
  ["inaccurate punches", buildPunches(clusterLatitudes, { accuracyM: 80 })],
  ["punches of unknown accuracy", buildPunches(clusterLatitudes, { accuracyM: null })],
  ["mocked punches", buildPunches(clusterLatitudes, { flags: ["mock_location"] })],
  ["scattered punches", buildPunches([41.883, 41.886, 41.889, 41.877, 41.874])],
  ["punches inside the geofence", buildPunches([41.881, 41.881, 41.8811, 41.8812, 41.8809])]
])("%s give no suggestion", (_name, punches) => {
  expect(suggestPin(geofence, punches)).toBeNull();
});
