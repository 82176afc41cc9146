const queryPlugin = require("@tanstack/eslint-plugin-query");
const { defineConfig, globalIgnores } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");
const prettierConfig = require("eslint-config-prettier/flat");

/** For each directory of src/, the other directories that it may import. */
const ALLOWED_IMPORTS = {
  data: [],
  domain: ["data"],
  constants: ["data"],
  i18n: ["domain", "data"],
  services: ["i18n", "constants", "domain", "data"],
  api: ["services", "i18n", "domain", "data"],
  db: ["services", "i18n", "domain", "data"],
  workflows: ["db", "api", "services", "i18n", "domain", "data"],
  redux: ["domain", "data"],
  contexts: ["workflows", "services", "i18n", "constants", "domain", "data"],
};
ALLOWED_IMPORTS.hooks = [...Object.keys(ALLOWED_IMPORTS)];
ALLOWED_IMPORTS.components = [...Object.keys(ALLOWED_IMPORTS)];

const LAYER_ZONES = Object.entries(ALLOWED_IMPORTS).map(([layer, allowedLayers]) => ({
  target: `./src/${layer}`,
  from: "./src",
  except: [layer, ...allowedLayers].map((directory) => `./${directory}`),
  message: `src/${layer} may import only: ${allowedLayers.join(", ") || "itself"}.`,
}));

const MISSING_IN_HERMES = [
  { property: "toSorted" },
  { property: "formatToParts" },
  { object: "Object", property: "groupBy" },
  { object: "Map", property: "groupBy" },
  { object: "Array", property: "fromAsync" },
  ...["RelativeTimeFormat", "ListFormat", "DisplayNames", "Segmenter", "Locale"].map(
    (property) => ({ object: "Intl", property }),
  ),
].map((restriction) => ({ ...restriction, message: "Hermes does not implement it." }));

const DATE_FNS_INDEX = {
  name: "date-fns",
  message: "Metro does not tree-shake: import each function by its path, such as date-fns/addDays.",
};

const TEST_FILES = ["**/*.test.{ts,tsx}", "test/**"];

module.exports = defineConfig([
  globalIgnores(["**/dist", "**/.expo", "**/android", "**/ios", "screenshots", "coverage"]),
  expoConfig,
  queryPlugin.configs["flat/recommended"],
  prettierConfig,
  {
    settings: { "import/resolver": { typescript: true }, "import/ignore": ["node_modules"] },
    rules: {
      "import/no-cycle": ["error", { ignoreExternal: true }],
      "import/order": [
        "error",
        {
          groups: ["builtin", "external", "internal", ["parent", "sibling", "index"]],
          alphabetize: { order: "asc", caseInsensitive: true },
          "newlines-between": "always",
        },
      ],
    },
  },
  {
    files: ["**/*.{ts,tsx}"],
    rules: {
      "@typescript-eslint/consistent-type-imports": "error",
      "@typescript-eslint/no-empty-object-type": [
        "error",
        { allowInterfaces: "with-single-extends" },
      ],
      "@typescript-eslint/no-explicit-any": "error",
      "@typescript-eslint/no-unused-vars": ["error", { argsIgnorePattern: "^_" }],
    },
  },
  {
    files: ["index.ts", "src/**"],
    ignores: TEST_FILES,
    rules: {
      "no-console": "error",
      "no-restricted-imports": ["error", { paths: [DATE_FNS_INDEX] }],
      "no-restricted-properties": ["error", ...MISSING_IN_HERMES],
      "import/no-restricted-paths": [
        "error",
        {
          zones: [
            ...LAYER_ZONES,
            { target: ["./src", "./index.ts"], from: ["./dev", "./test", "./e2e", "./scripts"] },
          ],
        },
      ],
    },
  },
  {
    files: ["src/{data,domain,db,api,workflows}/**"],
    ignores: TEST_FILES,
    rules: {
      "no-restricted-imports": [
        "error",
        {
          paths: [DATE_FNS_INDEX],
          patterns: [
            {
              group: ["react", "react-*", "expo", "expo-*", "@expo/*", "@react-native*/*"],
              message: "This layer runs without React and Expo; use a service.",
            },
          ],
        },
      ],
    },
  },
  {
    files: ["*.js", "{dev,plugins,test}/**/*.js"],
    languageOptions: { globals: { __dirname: "readonly" } },
  },
  {
    files: TEST_FILES,
    rules: { "@typescript-eslint/no-require-imports": "off" },
  },
]);
