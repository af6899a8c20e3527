const { AndroidConfig, withAndroidManifest } = require("expo/config-plugins");

const TRANSPORT = "com.google.android.datatransport.runtime";
const removed = (name) => ({ $: { "android:name": `${TRANSPORT}.${name}`, "tools:node": "remove" } });

/** ML Kit reports its use to Google through these components. */
module.exports = (config) =>
  withAndroidManifest(config, (mod) => {
    AndroidConfig.Manifest.ensureToolsAvailable(mod.modResults);
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    const services = ["backends.TransportBackendDiscovery", "scheduling.jobscheduling.JobInfoSchedulerService"];
    application.service = [...(application.service ?? []), ...services.map(removed)];
    application.receiver = [
      ...(application.receiver ?? []),
      removed("scheduling.jobscheduling.AlarmManagerSchedulerBroadcastReceiver"),
    ];
    return mod;
  });
