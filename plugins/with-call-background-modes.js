const { withInfoPlist } = require("expo/config-plugins");

/** "voip" lets PushKit launch the app, and "audio" keeps a call running in the background. */
const withCallBackgroundModes = (config) =>
  withInfoPlist(config, (mod) => {
    const modes = mod.modResults.UIBackgroundModes ?? [];
    mod.modResults.UIBackgroundModes = [...new Set([...modes, "audio", "voip"])];
    return mod;
  });

module.exports = { withCallBackgroundModes };
