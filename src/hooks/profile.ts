import { getProfile, updateProfile } from "@db/repositories/profileRepository";
import type { Profile } from "@domain/profile/profile";

import { useDatabaseQuery } from "./useDatabaseQuery";
import { useSessionMutation } from "./useSessionMutation";

/** Feeds `ProfileContext`. Components read the profile with `useProfile`. */
export function useProfileQuery() {
  return useDatabaseQuery({
    queryKey: ["profile"],
    tables: ["profile"],
    read: ({ database }) => getProfile(database),
  });
}

export function useUpdateProfileMutation() {
  return useSessionMutation(({ database }, changes: Partial<Profile>) =>
    updateProfile(database, changes),
  );
}
