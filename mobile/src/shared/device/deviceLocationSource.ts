import * as Location from "expo-location";
import { Platform } from "react-native";
import type { LocationPermission, LocationSource } from "./readLocation";

// `maximumAge` applies on web, where the default of Infinity would give a clock-out the clock-in's position.
const fixOptions = { accuracy: Location.Accuracy.High, mayShowUserSettingsDialog: false, maximumAge: 0 };

function convertPermission({
  status,
  granted,
  canAskAgain
}: Location.LocationPermissionResponse): LocationPermission {
  if (granted) return "granted";
  // Browsers never ask again after a denial, although `canAskAgain` is true there.
  const isBlocked = Platform.OS === "web" ? status === Location.PermissionStatus.DENIED : !canAskAgain;
  return isBlocked ? "blocked" : "requestable";
}

export const deviceLocationSource: LocationSource = {
  getPermission: () => Location.getForegroundPermissionsAsync().then(convertPermission),
  requestPermission: () => Location.requestForegroundPermissionsAsync().then(convertPermission),
  async getFix() {
    const position = await Location.getCurrentPositionAsync(fixOptions).catch(async (error) => {
      // Phones also reject where there is no satellite or network signal. Browsers cannot tell the two apart.
      if (Platform.OS === "web" || !(await Location.hasServicesEnabledAsync())) throw error;
      return null;
    });
    if (!position) return null;
    const { coords, mocked, timestamp } = position;
    return {
      lat: coords.latitude,
      lng: coords.longitude,
      accuracyM: coords.accuracy,
      locationMocked: mocked,
      // `maximumAge: 0` already guarantees a fresh fix in browsers, whose timestamps are not all on the Unix epoch.
      timestampMs: Platform.OS === "web" ? Date.now() : timestamp
    };
  }
};
