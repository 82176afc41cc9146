import { updateProfile } from "@db/repositories/profileRepository";
import type { Profile } from "@domain/profile/profile";
import { navigationRef } from "@navigation/navigationRef";
import type { Session } from "@workflows/session";

import type { BrowserEnvironment } from "./createBrowserEnvironment";

type SeedFunction = (session: Session, ...parameters: unknown[]) => Promise<unknown>;

export type AutomationHandle = ReturnType<typeof createAutomationHandle>;

declare global {
  interface Window {
    /** Set under `?automation`, for the end-to-end tests and the screenshots. */
    cellier: AutomationHandle;
  }
}

const seedModules = require.context("../seed", false, /^(?!.*\.test\.).*\.ts$/);

function findSeedFunction(seedName: string): SeedFunction {
  for (const path of seedModules.keys()) {
    const seedFunction = seedModules<Record<string, SeedFunction>>(path)[seedName];
    if (seedFunction) return seedFunction;
  }
  throw new Error(`seedName must be exported by a module in dev/seed; received "${seedName}"`);
}

export function createAutomationHandle(environment: BrowserEnvironment, launchApp: () => void) {
  const { getSession } = environment;
  return {
    ...environment,
    navigationRef,
    /** The app mounts only on this call, so that a test can arrange what it finds at launch. */
    launchApp,
    runSeed: async (seedName: string, parameters: unknown[]) =>
      findSeedFunction(seedName)(await getSession(), ...parameters),
    updateProfile: async (changes: Partial<Profile>) =>
      updateProfile((await getSession()).database, changes),
  };
}
