import { useQueryClient } from "@tanstack/react-query";

import { getProfile, updateProfile } from "@db/repositories/profileRepository";
import type { DietaryProfile, Profile } from "@domain/profile/profile";

import { useDatabaseQuery } from "./useDatabaseQuery";
import { useSessionMutation } from "./useSessionMutation";

const PROFILE_QUERY_KEY = ["profile"];

/** Feeds `ProfileContext`. Components read the profile with `useProfile`. */
export function useProfileQuery() {
  return useDatabaseQuery({
    queryKey: PROFILE_QUERY_KEY,
    tables: ["profile"],
    read: ({ database }) => getProfile(database),
  });
}

/** Optimistic, so that a second quick tap builds on the first. A failed write reverts it. */
export function useUpdateProfileMutation() {
  const queryClient = useQueryClient();
  return useSessionMutation(
    ({ database }, changes: Partial<Profile>) => updateProfile(database, changes),
    {
      async onMutate(changes) {
        await queryClient.cancelQueries({ queryKey: PROFILE_QUERY_KEY });
        queryClient.setQueryData<Profile>(
          PROFILE_QUERY_KEY,
          (profile) => profile && { ...profile, ...changes },
        );
      },
      onError: () => queryClient.invalidateQueries({ queryKey: PROFILE_QUERY_KEY }),
    },
  );
}

export function useCompleteFirstRunMutation() {
  return useSessionMutation(({ database }, dietaryProfile: DietaryProfile) =>
    updateProfile(database, { ...dietaryProfile, hasCompletedFirstRun: true }),
  );
}
