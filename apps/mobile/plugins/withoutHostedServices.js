const {
  AndroidConfig,
  withAndroidManifest,
  withEntitlementsPlist,
} = require('expo/config-plugins');

const TELEMETRY_SERVICE_NAME =
  'com.google.android.datatransport.runtime.backends.TransportBackendDiscovery';

function removePushEntitlement(config) {
  delete config.modResults['aps-environment'];
  return config;
}

function disableGoogleServices(config) {
  const manifest = AndroidConfig.Manifest.ensureToolsAvailable(config.modResults);
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);

  AndroidConfig.Manifest.addMetaDataItemToMainApplication(
    application,
    'firebase_messaging_auto_init_enabled',
    'false'
  );

  const otherServices = (application.service ?? []).filter(
    service => service.$['android:name'] !== TELEMETRY_SERVICE_NAME
  );
  application.service = [
    ...otherServices,
    { $: { 'android:name': TELEMETRY_SERVICE_NAME, 'tools:node': 'remove' } },
  ];
  return config;
}

/**
 * The app contacts only its own server. expo-notifications links Apple's and Firebase's push
 * clients, which a local reminder does not need, and expo-camera scans with ML Kit, which reports
 * usage through the backend that TELEMETRY_SERVICE_NAME declares.
 */
module.exports = function withoutHostedServices(config) {
  return withAndroidManifest(
    withEntitlementsPlist(config, removePushEntitlement),
    disableGoogleServices
  );
};
