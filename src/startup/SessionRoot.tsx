import { QueryClientProvider } from "@tanstack/react-query";
import { useEffect, useLayoutEffect, useState } from "react";

import { ProfileContext } from "@contexts/ProfileContext";
import { SessionContext } from "@contexts/SessionContext";
import { useProfileQuery } from "@hooks/profile";
import { createQueryClient, invalidateOnChange } from "@hooks/queryClient";
import { i18n } from "@i18n/i18n";
import { RootNavigator } from "@navigation/RootNavigator";
import { UnavailableScreen } from "@screens/Unavailable/UnavailableScreen";
import type { Session } from "@workflows/session";

import { AppSurface } from "./AppSurface";

function ProfileRoot() {
  const { data: profile, isError, refetch } = useProfileQuery();
  const language = profile?.language;

  useLayoutEffect(() => {
    if (language && language !== i18n.language) void i18n.changeLanguage(language);
  }, [language]);

  if (profile) {
    return (
      <ProfileContext value={profile}>
        <AppSurface themePreference={profile.theme}>
          <RootNavigator />
        </AppSurface>
      </ProfileContext>
    );
  }
  return isError ? (
    <AppSurface>
      <UnavailableScreen cause="unavailable" onRetry={refetch} />
    </AppSurface>
  ) : null;
}

/** The app on an open database. Its query cache ends with the session. */
export function SessionRoot({ session }: { session: Session }) {
  const [queryClient] = useState(createQueryClient);

  useEffect(() => {
    const unsubscribe = invalidateOnChange(queryClient, session.database);
    return () => {
      unsubscribe();
      queryClient.clear();
    };
  }, [queryClient, session]);

  return (
    <SessionContext value={session}>
      <QueryClientProvider client={queryClient}>
        <ProfileRoot />
      </QueryClientProvider>
    </SessionContext>
  );
}
