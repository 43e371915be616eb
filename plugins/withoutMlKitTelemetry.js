const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

const RUNTIME_PACKAGE = 'com.google.android.datatransport.runtime';

const COMPONENTS_BY_ELEMENT = {
  service: [
    `${RUNTIME_PACKAGE}.backends.TransportBackendDiscovery`,
    `${RUNTIME_PACKAGE}.scheduling.jobscheduling.JobInfoSchedulerService`,
  ],
  receiver: [`${RUNTIME_PACKAGE}.scheduling.jobscheduling.AlarmManagerSchedulerBroadcastReceiver`],
};

/**
 * Removes from the merged Android manifest the components through which ML Kit, expo-camera's
 * barcode reader, uploads usage metrics to Google. Scanning runs on the device without them.
 */
module.exports = function withoutMlKitTelemetry(config) {
  return withAndroidManifest(config, (manifestConfig) => {
    const manifest = AndroidConfig.Manifest.ensureToolsAvailable(manifestConfig.modResults);
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);

    for (const [element, names] of Object.entries(COMPONENTS_BY_ELEMENT)) {
      const others = (application[element] ?? []).filter(
        (component) => !names.includes(component.$['android:name']),
      );
      const removals = names.map((name) => ({
        $: { 'android:name': name, 'tools:node': 'remove' },
      }));
      application[element] = [...others, ...removals];
    }
    return manifestConfig;
  });
};
