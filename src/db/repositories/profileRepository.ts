import type { Profile } from "@domain/profile/profile";

import type { Database, Executor } from "../Database";
import { profileRowSchema } from "../schemas/profileRow";
import { insertRows, selectRow } from "../statements";

export function findProfile(executor: Executor): Promise<Profile | null> {
  return selectRow(executor, profileRowSchema, "SELECT * FROM profile");
}

export async function getProfile(executor: Executor): Promise<Profile> {
  const profile = await findProfile(executor);
  if (!profile) throw new Error("The profile table has no row");
  return profile;
}

export function saveProfile(executor: Executor, profile: Profile): Promise<void> {
  const row = {
    id: 1,
    language: profile.language,
    allergens: JSON.stringify(profile.allergens),
    diet: profile.diet,
    warn_days: profile.warnDays,
    notifications_on: Number(profile.notificationsOn),
    ad_consent: profile.adConsent,
    theme: profile.theme,
    currency: profile.currency,
    has_completed_first_run: Number(profile.hasCompletedFirstRun),
  };
  return insertRows(executor, "profile", [row], ["id"]);
}

export function updateProfile(database: Database, changes: Partial<Profile>): Promise<void> {
  return database.runInTransaction(async (transaction) => {
    await saveProfile(transaction, { ...(await getProfile(transaction)), ...changes });
  });
}
