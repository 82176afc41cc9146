import { createHash } from "node:crypto";
import { existsSync, readdirSync, readFileSync, statSync, writeFileSync } from "node:fs";
import { join, resolve } from "node:path";

import { runExpoCli } from "../../scripts/runExpoCli";

export const PREVIEW_DIRECTORY = resolve("dev/dist");

const HASH_PATH = join(PREVIEW_DIRECTORY, "input-hash.txt");
const INPUT_PATHS = ["app.json", "package-lock.json", "assets", "dev", "src"];
const IGNORED_NAME = /^(dist|node_modules|\.expo)$|\.test\.tsx?$/;

function listFiles(path: string): string[] {
  if (!statSync(path).isDirectory()) return [path];
  return readdirSync(path)
    .filter((name) => !IGNORED_NAME.test(name))
    .flatMap((name) => listFiles(join(path, name)));
}

function computeInputHash(): string {
  const hash = createHash("sha256");
  for (const path of INPUT_PATHS.flatMap(listFiles)) hash.update(path).update(readFileSync(path));
  return hash.digest("hex");
}

/** Exports the dev entry for the browser, unless its inputs are those of the last export. */
export function buildPreview(): void {
  const inputHash = computeInputHash();
  if (existsSync(HASH_PATH) && readFileSync(HASH_PATH, "utf8") === inputHash) return;

  console.log("Building the browser preview");
  runExpoCli(["export", "--platform", "web", "--no-minify", "--output-dir", "dist", "dev"]);
  writeFileSync(HASH_PATH, inputHash);
}
