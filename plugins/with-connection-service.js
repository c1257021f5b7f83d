const { AndroidConfig, withAndroidManifest } = require("expo/config-plugins");

const findService = (application, name) => {
  const service = application.service?.find((item) => item.$["android:name"] === name);
  if (!service)
    throw new Error(`Service ${name} is missing: list callkeep's plugin after this one`);
  return service;
};

/** Corrects the two Android services that callkeep's own plugin declares. */
const withConnectionService = (config) =>
  withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    Object.assign(findService(application, "io.wazo.callkeep.VoiceConnectionService").$, {
      "android:label": "@string/app_name",
      "android:foregroundServiceType": "phoneCall|microphone|camera"
    });
    findService(application, "io.wazo.callkeep.RNCallKeepBackgroundMessagingService").$[
      "android:exported"
    ] = "false";
    return mod;
  });

module.exports = { withConnectionService };
