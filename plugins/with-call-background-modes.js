const { withInfoPlist } = require("expo/config-plugins");

/**
 * "voip" lets PushKit launch the app, and "audio" keeps a call running in the background. This
 * replaces the list, because expo-task-manager adds "fetch", and App Review rejects unused modes.
 */
const withCallBackgroundModes = (config) =>
  withInfoPlist(config, (mod) => {
    mod.modResults.UIBackgroundModes = ["audio", "voip"];
    return mod;
  });

module.exports = { withCallBackgroundModes };
