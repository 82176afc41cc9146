import { act, render, screen, userEvent, waitFor } from "@testing-library/react-native";

import { navigationRef } from "@navigation/navigationRef";
import { closeSession } from "@workflows/session";

import { registerCleanup } from "./cleanup";
import { createTestServices, type TestServices } from "./createTestServices";
import {
  createTestSession,
  openTestSession,
  type TestSession,
  type TestSessionOptions,
} from "./createTestSession";
import { App } from "../../src/App";

export type RenderAppOptions = TestSessionOptions & {
  /** Starts as a fresh install: no database file and no key. `profile` and `seed` are ignored. */
  isFirstRun?: boolean;
  /** Arranges the data and the services before the app mounts. */
  seed?: (session: TestSession) => Promise<unknown>;
};

export type TestApp = Awaited<ReturnType<typeof renderApp>>;

/** A `userEvent` whose `tapCount` counts `press` and `longPress`. */
function createCountingUser() {
  const user = userEvent.setup();
  const countingUser = {
    ...user,
    tapCount: 0,
    press(...parameters: Parameters<typeof user.press>) {
      countingUser.tapCount += 1;
      return user.press(...parameters);
    },
    longPress(...parameters: Parameters<typeof user.longPress>) {
      countingUser.tapCount += 1;
      return user.longPress(...parameters);
    },
  };
  return countingUser;
}

function waitUntil(isSatisfied: () => boolean, description: string): Promise<void> {
  return waitFor(() => {
    if (!isSatisfied()) throw new Error(`Timed out waiting for ${description}`);
  });
}

/** Mounts the app without waiting for a screen, for tests of the startup states. */
export function mountApp(services: TestServices) {
  const { unmount } = render(<App services={services} />);
  registerCleanup(unmount);
  return createCountingUser();
}

async function launchApp(services: TestServices) {
  const user = mountApp(services);
  await waitUntil(() => navigationRef.isReady(), "the first screen");
  return { user, session: await openTestSession(services) };
}

async function prepareServices({ isFirstRun, seed, ...sessionOptions }: RenderAppOptions) {
  if (isFirstRun) return createTestServices(sessionOptions);
  const session = await createTestSession(sessionOptions);
  await seed?.(session);
  return session.services;
}

/** Renders the whole app on a real database and waits for its first screen. Query with `screen`. */
export async function renderApp(options: RenderAppOptions = {}) {
  const services = await prepareServices(options);

  const navigate: typeof navigationRef.navigate = (...parameters: unknown[]) => {
    act(() => navigationRef.navigate(...(parameters as [never])));
  };

  const app = {
    ...(await launchApp(services)),
    services,
    /** Opens a route directly, without counting as a tap. */
    navigate,
    getRouteName: () => navigationRef.getCurrentRoute()?.name,
    /** Waits for the camera preview, then shows it `barcode`. */
    async scanBarcode(barcode: string, format?: string) {
      await waitUntil(services.camera.isPreviewMounted, "the camera preview");
      await act(async () => services.camera.simulateScan(barcode, format));
    },
    /** Kills the app and launches it on the same file. Replaces `app.session`. */
    async restart(whileClosed?: () => unknown) {
      screen.unmount();
      await closeSession(services);
      await whileClosed?.();
      app.session = (await launchApp(services)).session;
    },
  };
  return app;
}
