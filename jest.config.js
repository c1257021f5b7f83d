const esModulePackages = [
  "(jest-)?react-native",
  "@react-native",
  "@react-navigation",
  "expo",
  "@expo",
  "@backpackapp-io",
  "@gorhom",
  "@reduxjs",
  "@shopify",
  "immer",
  "lucide-react-native",
  "react-redux",
  "standard-navigation",
  "uuid"
];

const createProject = (platform) => {
  const preset = `jest-expo/${platform}`;
  const { transform } = require(`${preset}/jest-preset`);
  return {
    preset,
    displayName: platform,
    roots: ["<rootDir>"],
    modulePathIgnorePatterns: ["<rootDir>/server", "<rootDir>/dev/dist"],
    testMatch: [
      "<rootDir>/app.config.test.ts",
      "<rootDir>/{src,dev,plugins,scripts,testing}/**/*.test.{ts,tsx}"
    ],
    modulePaths: ["<rootDir>/src", "<rootDir>"],
    resolver: "react-native-worklets/jest/resolver",
    transform: { "\\.mjs$": transform["\\.[jt]sx?$"] },
    transformIgnorePatterns: [`/node_modules/(?!(${esModulePackages.join("|")}))`],
    setupFiles: ["react-native-gesture-handler/jestSetup"],
    setupFilesAfterEnv: ["<rootDir>/testing/setup.ts", "<rootDir>/testing/fail-on-console.ts"]
  };
};

module.exports = { projects: ["ios", "android"].map(createProject), testTimeout: 30_000 };
