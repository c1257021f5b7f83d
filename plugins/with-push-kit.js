const { readFileSync, writeFileSync } = require("node:fs");
const path = require("node:path");
const { CodeGenerator, withAppDelegate, withDangerousMod } = require("expo/config-plugins");

const BRIDGED_HEADERS = [
  "#import <RNCallKeep/RNCallKeep.h>",
  "#import <RNVoipPushNotification/RNVoipPushNotificationManager.h>"
];

/** Inserts `code` above the first line that matches `anchor`, replacing an earlier insertion. */
const insertAbove = (source, { tag, anchor, code }) =>
  CodeGenerator.mergeContents({ src: source, newSrc: code, tag, anchor, offset: 0, comment: "//" })
    .contents;

const withPushKitDelegate = (config) =>
  withAppDelegate(config, (mod) => {
    const delegate = readFileSync(path.join(__dirname, "PushKitDelegate.swift"), "utf8").trimEnd();
    mod.modResults.contents = [
      { tag: "pushkit-imports", anchor: /^import React$/, code: "import AVFAudio\nimport PushKit" },
      { tag: "pushkit-setup", anchor: /= ReactNativeDelegate\(\)/, code: "    setUpCalls()" },
      { tag: "pushkit-delegate", anchor: /^class ReactNativeDelegate/, code: delegate }
    ].reduce(insertAbove, mod.modResults.contents);
    return mod;
  });

// Neither pod defines a module, so Swift sees them only through the bridging header.
const withBridgedHeaders = (config) =>
  withDangerousMod(config, [
    "ios",
    (mod) => {
      const { platformProjectRoot, projectName } = mod.modRequest;
      const file = path.join(platformProjectRoot, projectName, `${projectName}-Bridging-Header.h`);
      const contents = readFileSync(file, "utf8");
      const missing = BRIDGED_HEADERS.filter((line) => !contents.includes(line));
      writeFileSync(file, [contents.trimEnd(), ...missing, ""].join("\n"));
      return mod;
    }
  ]);

/** Makes the AppDelegate report VoIP pushes to CallKit, so that a terminated app rings. */
const withPushKit = (config) => withBridgedHeaders(withPushKitDelegate(config));

module.exports = { withPushKit };
