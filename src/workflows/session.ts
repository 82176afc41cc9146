import { openDatabase } from "@db/connection";
import type { Database } from "@db/Database";
import { findProfile, saveProfile } from "@db/repositories/profileRepository";
import { createDefaultProfile } from "@domain/profile/profile";
import type { Services } from "@services/Services";

/** The open database and the device services: the first parameter of every workflow. */
export type Session = {
  services: Services;
  database: Database;
  /** Aborts when the session closes. Requests and long loops stop on it. */
  signal: AbortSignal;
};

type SessionEntry = { session: Promise<Session>; abortController: AbortController };

// The app and the background task share one connection, since a second one is unsafe on Android.
const entries = new WeakMap<Services, SessionEntry>();

async function createSession(services: Services, signal: AbortSignal): Promise<Session> {
  const database = await openDatabase(services.sqlite, services.keyStore);
  try {
    if (!(await findProfile(database))) {
      await saveProfile(database, createDefaultProfile(services.getDeviceLocale()));
    }
    return { services, database, signal };
  } catch (error) {
    await database.close();
    throw error;
  }
}

/** Returns the current session, opening the database if needed. A failed attempt can be retried. */
export function openSession(services: Services): Promise<Session> {
  const currentEntry = entries.get(services);
  if (currentEntry) return currentEntry.session;

  const abortController = new AbortController();
  const session = createSession(services, abortController.signal).catch((error: unknown) => {
    entries.delete(services);
    throw error;
  });
  entries.set(services, { session, abortController });
  return session;
}

/** Aborts the work in flight and closes the database. Does nothing without an open session. */
export async function closeSession(services: Services): Promise<void> {
  const entry = entries.get(services);
  if (!entry) return;
  entry.abortController.abort();
  const { database } = await entry.session;
  await database.close();
  entries.delete(services);
}

/** Returns a getter for state that lives as long as its session, such as a request queue. */
export function defineSessionState<State>(
  createState: (session: Session) => State,
): (session: Session) => State {
  const states = new WeakMap<Session, State>();
  return (session) => {
    const state = states.get(session) ?? createState(session);
    states.set(session, state);
    return state;
  };
}
