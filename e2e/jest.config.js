const { moduleNameMapper } = require("../jest.config").projects[0];

module.exports = {
  rootDir: "..",
  roots: ["<rootDir>/e2e"],
  testMatch: ["<rootDir>/e2e/*.test.ts"],
  globalSetup: "<rootDir>/e2e/harness/globalSetup.ts",
  setupFilesAfterEnv: ["<rootDir>/test/setup/testLifecycle.ts"],
  moduleNameMapper,
  transform: { "\\.ts$": "<rootDir>/e2e/harness/esbuildTransformer.js" },
  maxWorkers: 1,
  testTimeout: 120_000,
};
