/** Exports the production entry for both phones, and fails if it holds any development code. */
import { readFileSync, statSync } from "node:fs";
import { join } from "node:path";

import { runExpoCli } from "./runExpoCli";

const OUTPUT_DIRECTORY = "dist";
const PLATFORMS = ["ios", "android"] as const;
const PRODUCTION_SOURCE = /^\/(index\.ts$|src\/|assets\/|node_modules\/)/;
const DEVELOPMENT_SOURCE = /\.test\.tsx?$|\/(react-native-web|zxing-wasm|cellier-dev)\//;

// React Native ships no Hermes compiler for Linux on Arm.
const hasHermesCompiler = !(process.platform === "linux" && process.arch === "arm64");

function readJson(path: string) {
  return JSON.parse(readFileSync(path, "utf8"));
}

function checkBundle(platform: (typeof PLATFORMS)[number]): void {
  const { fileMetadata } = readJson(join(OUTPUT_DIRECTORY, "metadata.json"));
  const bundlePath = join(OUTPUT_DIRECTORY, fileMetadata[platform].bundle);
  const sources: string[] = readJson(`${bundlePath}.map`).sources;
  // Metro's generated modules have names that are not paths.
  const sourcePaths = sources.filter((source) => source.startsWith("/"));

  if (!sourcePaths.includes("/src/App.tsx")) {
    throw new Error(`The source map of ${bundlePath} does not list /src/App.tsx`);
  }
  const unexpectedPaths = sourcePaths.filter(
    (path) => !PRODUCTION_SOURCE.test(path) || DEVELOPMENT_SOURCE.test(path),
  );
  if (unexpectedPaths.length > 0) {
    throw new Error(`${bundlePath} holds development code:\n${unexpectedPaths.join("\n")}`);
  }
  const megabytes = (statSync(bundlePath).size / 1e6).toFixed(1);
  console.log(`${bundlePath}: ${megabytes} MB, ${sourcePaths.length} modules, no development code`);
}

runExpoCli([
  "export",
  ...PLATFORMS.flatMap((platform) => ["--platform", platform]),
  ...["--output-dir", OUTPUT_DIRECTORY, "--source-maps"],
  ...(hasHermesCompiler ? [] : ["--no-bytecode"]),
]);
PLATFORMS.forEach(checkBundle);
