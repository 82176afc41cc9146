import { format } from "node:util";

import { runCleanups } from "../helpers/cleanup";

const consoleMessages: string[] = [];

// A test that expects output replaces the method with `jest.spyOn(...).mockImplementation()`.
for (const method of ["debug", "error", "info", "log", "warn"] as const) {
  console[method] = (...values: unknown[]) => {
    consoleMessages.push(`console.${method}: ${format(...values)}`);
  };
}

afterEach(async () => {
  await runCleanups();
  const messages = consoleMessages.splice(0);
  if (messages.length > 0) {
    throw new Error(`Expected no console output; received:\n${messages.join("\n")}`);
  }
});
