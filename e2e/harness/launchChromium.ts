import { existsSync } from "node:fs";
import { delimiter, join } from "node:path";

import { chromium, type BrowserContext, type BrowserContextOptions } from "playwright-core";

const EXECUTABLE_NAMES = ["chromium", "chromium-browser", "google-chrome", "chrome.exe"];

function findChromium(): string {
  if (process.env.CHROMIUM_PATH) return process.env.CHROMIUM_PATH;
  const searchPath: string = process.env.PATH ?? "";
  const executablePath = searchPath
    .split(delimiter)
    .flatMap((directory) => EXECUTABLE_NAMES.map((name) => join(directory, name)))
    .find((path) => existsSync(path));
  if (!executablePath) throw new Error("Chromium is not on PATH; set CHROMIUM_PATH to its binary");
  return executablePath;
}

/**
 * Starts a browser on a temporary profile, which is deleted when it closes. An incognito context
 * would be cheaper to open, but its file system makes SQLite several times slower.
 */
export function launchChromium(
  options: BrowserContextOptions = {},
  extraArguments: string[] = [],
): Promise<BrowserContext> {
  return chromium.launchPersistentContext("", {
    ...options,
    executablePath: findChromium(),
    args: [
      "--disable-gpu",
      "--disable-quic",
      // The browser's own services look up hosts even when the page requests none.
      "--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost",
      ...extraArguments,
    ],
  });
}
