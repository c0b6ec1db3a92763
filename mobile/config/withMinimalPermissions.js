const { withAndroidManifest, withEntitlementsPlist, withPlugins } = require("expo/config-plugins");

/** expo-notifications adds the push entitlement, which local reminders do not need. */
function withoutPushEntitlement(config) {
  return withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults["aps-environment"];
    return modConfig;
  });
}

/** expo-image-picker opens the camera only with the storage permission up to Android 9 (API 28). */
function withLegacyStoragePermission(config) {
  return withAndroidManifest(config, (modConfig) => {
    for (const { $: attributes } of modConfig.modResults.manifest["uses-permission"]) {
      if (attributes["android:name"] === "android.permission.WRITE_EXTERNAL_STORAGE")
        attributes["android:maxSdkVersion"] = "28";
    }
    return modConfig;
  });
}

/** Must come first in `plugins`, because Expo applies their changes from last to first. */
module.exports = function withMinimalPermissions(config) {
  return withPlugins(config, [withoutPushEntitlement, withLegacyStoragePermission]);
};
