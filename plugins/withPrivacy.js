const {
  AndroidConfig,
  withAndroidManifest,
  withEntitlementsPlist,
  withPlugins,
} = require("expo/config-plugins");

/** ML Kit, which reads barcodes on Android, drops its usage metrics without this service. */
const TELEMETRY_BACKEND_SERVICE =
  "com.google.android.datatransport.runtime.backends.TransportBackendDiscovery";

function withoutPushEntitlement(config) {
  return withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults["aps-environment"];
    return modConfig;
  });
}

function withoutTelemetryBackend(config) {
  return withAndroidManifest(config, (modConfig) => {
    const manifest = AndroidConfig.Manifest.ensureToolsAvailable(modConfig.modResults);
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
    const otherServices = (application.service ?? []).filter(
      (service) => service.$["android:name"] !== TELEMETRY_BACKEND_SERVICE,
    );
    application.service = [
      ...otherServices,
      { $: { "android:name": TELEMETRY_BACKEND_SERVICE, "tools:node": "remove" } },
    ];
    return modConfig;
  });
}

/** List it before expo-notifications: mods run in reverse order, and that one adds push. */
module.exports = function withPrivacy(config) {
  return withPlugins(config, [withoutPushEntitlement, withoutTelemetryBackend]);
};
