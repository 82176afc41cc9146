import { updateProfile } from "@db/repositories/profileRepository";
import type { Profile } from "@domain/profile/profile";
import { openSession, type Session } from "@workflows/session";

import {
  createTestServices,
  type TestServices,
  type TestServicesOptions,
} from "./createTestServices";

export type TestSession = Session & { services: TestServices };

export type TestSessionOptions = TestServicesOptions & { profile?: Partial<Profile> };

/** Returns the open session of `services`, opening it if needed. */
export async function openTestSession(services: TestServices): Promise<TestSession> {
  return (await openSession(services)) as TestSession;
}

/** Opens a migrated database whose user has completed the first run and refused ad consent. */
export async function createTestSession({
  profile,
  ...servicesOptions
}: TestSessionOptions = {}): Promise<TestSession> {
  const session = await openTestSession(createTestServices(servicesOptions));
  await updateProfile(session.database, {
    hasCompletedFirstRun: true,
    adConsent: "refused",
    ...profile,
  });
  return session;
}
