import { execFileSync } from "node:child_process";

/** Runs the Expo CLI without any outside request, and returns its standard output. */
export function runExpoCli(cliArguments: string[]): string {
  return execFileSync(process.execPath, [require.resolve("expo/bin/cli"), ...cliArguments], {
    encoding: "utf8",
    env: { ...process.env, NODE_ENV: "production", EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
  });
}
