import { useEffect, useState } from "react";

import { DatabaseKeyError } from "@db/errors";
import { getProfile } from "@db/repositories/profileRepository";
import { selectLanguage } from "@domain/profile/profile";
import { i18n } from "@i18n/i18n";
import type { Services } from "@services/Services";
import { eraseAllData } from "@workflows/data/eraseAllData";
import { openSession, type Session } from "@workflows/session";

type StartupState =
  | { status: "opening" }
  | { status: "ready"; session: Session }
  | { status: "keyLost" | "unavailable" | "eraseFailed" };

type StartupRequest = { erasesFirst: boolean };

async function startApp(services: Services, request: StartupRequest): Promise<StartupState> {
  try {
    if (request.erasesFirst) await eraseAllData(services);
  } catch {
    return { status: "eraseFailed" };
  }
  try {
    const session = await openSession(services);
    await i18n.changeLanguage((await getProfile(session.database)).language);
    return { status: "ready", session };
  } catch (error) {
    await i18n.changeLanguage(selectLanguage(services.getDeviceLocale()));
    return { status: error instanceof DatabaseKeyError ? "keyLost" : "unavailable" };
  }
}

/** Opens the session, and opens it again after a retry or an erase. */
export function useStartup(services: Services) {
  const [request, setRequest] = useState<StartupRequest>({ erasesFirst: false });
  const [state, setState] = useState<StartupState>({ status: "opening" });

  useEffect(() => {
    void startApp(services, request).then(setState);
  }, [request, services]);

  useEffect(() => {
    // Plaintext exports last until the next launch. A failure here is retried at the one after.
    services.files.deleteTemporaryFiles().catch(() => undefined);
  }, [services]);

  // The screens unmount first, so that none reads from the closing database.
  function restart(nextRequest: StartupRequest) {
    setState({ status: "opening" });
    setRequest(nextRequest);
  }

  return {
    state,
    retry: () => restart({ erasesFirst: state.status === "eraseFailed" }),
    eraseAndRestart: () => restart({ erasesFirst: true }),
  };
}
