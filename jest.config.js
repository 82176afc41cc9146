const { getAndroidPreset, getIOSPreset } = require("jest-expo/config");

const { paths } = require("./tsconfig.json").compilerOptions;

const TIME_ZONES = ["America/Los_Angeles", "Europe/Paris", "Pacific/Auckland"];

const DATE_TESTS = [
  "<rootDir>/src/domain/{date,expiry,reminders,stock}/**/*.test.ts",
  "<rootDir>/src/workflows/{reminders,stock,waste}/**/*.test.ts",
  "<rootDir>/src/workflows/recalls/recallNotifications.test.ts",
  "<rootDir>/src/components/charts/**/*.test.ts",
  "<rootDir>/src/i18n/formatters.test.ts",
  "<rootDir>/test/setup/environment.test.ts",
];

/** Packages that publish only ES modules or untranspiled source. */
const TRANSPILED_PACKAGES = [
  "@expo",
  "@iconify-icons",
  "@react-native",
  "@react-navigation",
  "@reduxjs",
  "@shopify",
  "d3-",
  "expo",
  "immer",
  "internmap",
  "react-native",
  "react-redux",
  "standard-navigation",
];

const SCRIPT_PATTERN = "\\.[jt]sx?$";

const aliasMapper = Object.fromEntries(
  Object.entries(paths).map(([alias, [target]]) => [
    `^${alias.replace("*", "(.*)")}$`,
    target.replace("./", "<rootDir>/").replace("*", "$1"),
  ]),
);

const sharedOptions = {
  roots: ["<rootDir>/src", "<rootDir>/dev", "<rootDir>/scripts", "<rootDir>/test"],
  setupFilesAfterEnv: [
    "<rootDir>/test/setup/hermesBuiltIns.ts",
    "<rootDir>/test/setup/testLifecycle.ts",
  ],
  transformIgnorePatterns: [
    `/node_modules/(?!${TRANSPILED_PACKAGES.join("|")})`,
    "/node_modules/react-native-reanimated/plugin/",
    "/node_modules/@react-native/babel-preset/",
  ],
};

const nodeProject = {
  ...sharedOptions,
  displayName: "node",
  moduleNameMapper: aliasMapper,
  testMatch: ["<rootDir>/**/*.test.ts"],
  transform: { "\\.m?[jt]sx?$": "babel-jest" },
};

function createTimeZoneProject(timeZone) {
  return {
    ...nodeProject,
    displayName: timeZone,
    testEnvironment: "<rootDir>/test/setup/TimeZoneEnvironment.js",
    testEnvironmentOptions: { timeZone },
    testMatch: DATE_TESTS,
  };
}

function createPlatformProject(displayName, { watchPlugins: _, ...preset }, testMatch) {
  const [transformer, { caller }] = preset.transform[SCRIPT_PATTERN];
  const babelTransform = [transformer, { caller: { ...caller, supportsReactCompiler: true } }];
  return {
    ...preset,
    ...sharedOptions,
    displayName,
    resolver: "react-native-worklets/jest/resolver",
    setupFilesAfterEnv: [
      "<rootDir>/test/setup/nativeModules.ts",
      ...sharedOptions.setupFilesAfterEnv,
    ],
    testMatch,
    transform: { ...preset.transform, [SCRIPT_PATTERN]: babelTransform, "\\.mjs$": babelTransform },
  };
}

module.exports = {
  // The first whole-app test of a file also loads and transforms the app.
  testTimeout: 60_000,
  projects: [
    nodeProject,
    ...TIME_ZONES.map(createTimeZoneProject),
    createPlatformProject("ios", getIOSPreset(), ["<rootDir>/**/*.test.tsx"]),
    createPlatformProject("android", getAndroidPreset(), [
      "<rootDir>/test/acceptance/**/*.test.tsx",
      "<rootDir>/src/services/**/*.test.tsx",
    ]),
  ],
};
