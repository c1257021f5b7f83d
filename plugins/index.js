const { withCallBackgroundModes } = require("./with-call-background-modes");
const { withCallPermissions } = require("./with-call-permissions");
const { withConnectionService } = require("./with-connection-service");
const { withPushKit } = require("./with-push-kit");

const usageDescriptions = {
  cameraPermission: "Kithline uses the camera for video calls and the photos you send.",
  microphonePermission: "Kithline uses the microphone so people can hear you on calls."
};

// Mods run in reverse order, so ours come first in order to correct what the libraries generate.
const callPlugins = [
  withCallBackgroundModes,
  withCallPermissions,
  withConnectionService,
  withPushKit,
  "@config-plugins/react-native-callkeep",
  ["@config-plugins/react-native-webrtc", usageDescriptions],
  // Android omits the scanner, and Google ML Kit with it, only under package.json's buildFromSource.
  ["expo-camera", { ...usageDescriptions, barcodeScannerEnabled: false }],
  // react-native-incall-manager looks for its "_BUNDLE_" ringback tone under this file name.
  ["expo-asset", { assets: ["./plugins/sounds/incallmanager_ringback.mp3"] }]
];

module.exports = { callPlugins };
