const { AndroidConfig } = require("expo/config-plugins");

const REQUIRED_PERMISSIONS = [
  "android.permission.MANAGE_OWN_CALLS",
  "android.permission.FOREGROUND_SERVICE_PHONE_CALL",
  "android.permission.FOREGROUND_SERVICE_MICROPHONE",
  "android.permission.FOREGROUND_SERVICE_CAMERA"
];

// callkeep asks for these on behalf of dialer apps. A self-managed account needs none of them.
const DIALER_PERMISSIONS = [
  "android.permission.BIND_TELECOM_CONNECTION_SERVICE",
  "android.permission.CALL_PHONE",
  "android.permission.READ_PHONE_NUMBERS",
  "android.permission.READ_PHONE_STATE"
];

// The WebRTC plugin adds this. The app draws no overlay, and debug builds declare it themselves.
const OVERLAY_PERMISSION = "android.permission.SYSTEM_ALERT_WINDOW";

const withCallPermissions = (config) =>
  AndroidConfig.Permissions.withBlockedPermissions(
    AndroidConfig.Permissions.withPermissions(config, REQUIRED_PERMISSIONS),
    [...DIALER_PERMISSIONS, OVERLAY_PERMISSION]
  );

module.exports = { withCallPermissions };
