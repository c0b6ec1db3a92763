import * as Location from "expo-location";
import { deviceLocationSource } from "./deviceLocationSource";
import { readLocation } from "./readLocation";

jest.mock("expo-location", () => ({
  Accuracy: { High: 4 },
  getForegroundPermissionsAsync: async () => ({ granted: true }),
  hasServicesEnabledAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn()
}));

test.each([
  [true, { lat: 41.88, lng: -87.63, accuracyM: 15 }],
  [false, { locationError: "location_off" }]
])(
  "when the first position request fails and services enabled is %s, the reading is %j",
  async (isEnabled, expectedReading) => {
    Location.hasServicesEnabledAsync.mockResolvedValue(isEnabled);
    Location.getCurrentPositionAsync
      .mockRejectedValueOnce(new Error("Cannot obtain current location"))
      .mockResolvedValue({
        coords: { latitude: 41.88, longitude: -87.63, accuracy: 15 },
        timestamp: Date.now()
      });
    expect(
      await readLocation(deviceLocationSource, { requestsPermission: false, clockOffsetSeconds: 0 })
    ).toEqual(expectedReading);
  }
);
