const { paths } = require("./tsconfig.json").compilerOptions;

const moduleNameMapper = Object.fromEntries(
  Object.entries(paths).map(([alias, [target]]) => [
    `^${alias.replace("*", "(.*)")}$`,
    target.replace("./", "<rootDir>/").replace("*", "$1"),
  ]),
);

module.exports = {
  projects: [{ displayName: "node", testMatch: ["<rootDir>/**/*.test.ts"], moduleNameMapper }],
};
