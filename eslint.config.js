const { defineConfig, globalIgnores } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");
const typescript = require("typescript-eslint");

const DEVELOPMENT_CODE = {
  regex: "(^|/)(dev|e2e|testing)/",
  message: "src never imports development code."
};
const NATIVE_ADAPTERS = {
  regex: "(^|/)core/native",
  message: "Only index.ts imports adapters; use Services."
};
const FEATURES = {
  regex: "^(\\.\\./)*features/",
  message: "Only navigation and App.tsx compose features."
};
const STORE = { regex: "^(\\.\\./)*store(/|$)", message: "This layer is below the store." };
const ICON_BARREL = {
  name: "lucide-react-native",
  allowTypeImports: true,
  message: "Import lucide-react-native/icons/<name>; the barrel adds 2 MB."
};

const restrictImports = (files, patterns) => ({
  files,
  ignores: ["**/*.test.{ts,tsx}"],
  rules: {
    "no-restricted-imports": [
      "error",
      { paths: [ICON_BARREL], patterns: [DEVELOPMENT_CODE, ...patterns] }
    ]
  }
});

module.exports = defineConfig([
  globalIgnores(["**/dist", "**/.expo", "android", "ios", "server", "src/shared/api/generated"]),
  expoConfig,
  {
    files: ["**/*.{ts,tsx}"],
    rules: {
      ...typescript.configs.recommended.at(-1).rules,
      "@typescript-eslint/no-empty-object-type": [
        "error",
        { allowInterfaces: "with-single-extends" }
      ],
      "@typescript-eslint/no-namespace": ["error", { allowDeclarations: true }],
      "@typescript-eslint/no-unused-vars": [
        "error",
        { argsIgnorePattern: "^_", ignoreRestSiblings: true }
      ],
      // The compiler checks these, and the plugin parses every dependency to do so.
      "import/namespace": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
      "import/no-unresolved": "off"
    }
  },
  { files: ["**/*.js"], languageOptions: { globals: { __dirname: "readonly" } } },
  // Playwright's fixtures receive a callback named `use`, which the rule takes for React's.
  { files: ["e2e/**", "benchmarks/**"], rules: { "react-hooks/rules-of-hooks": "off" } },
  { files: ["src/**"], rules: { "no-console": "error" } },
  restrictImports(["src/**"], [NATIVE_ADAPTERS]),
  restrictImports(["src/{store,core/realtime,core/notifications}/**"], [NATIVE_ADAPTERS, FEATURES]),
  restrictImports(
    ["src/{shared,core/services,core/theme,core/drawer}/**"],
    [NATIVE_ADAPTERS, FEATURES, STORE]
  ),
  restrictImports(["src/core/native/**"], [FEATURES, STORE])
]);
