import type { Locator, Page } from "playwright-core";

import type { Profile } from "@domain/profile/profile";
import { i18n } from "@i18n/i18n";
import type { RootStackParamList, TabParamList } from "@navigation/routes";

import { findAccessibilityViolations } from "./accessibility";
import { openPage, type DeviceOptions } from "./openPage";
import type { AutomationHandle } from "../../dev/browser/automationHandle";
import type { DevSettings } from "../../dev/devSettings";

/** Monday 11 January 2027, 10:00 in Paris, the page's time zone. */
const START_INSTANT = "2027-01-11T09:00:00Z";
const IDLE_DURATION_MS = 400;
const IDLE_TIMEOUT_MS = 3000;

export type PreviewOptions = DeviceOptions & {
  textScale?: number;
  /** Leaves the profile of a fresh install. By default the first run is complete. */
  isFirstRun?: boolean;
};

export type PreviewApp = Awaited<ReturnType<typeof createPreviewApp>>;

/** Resolves once the DOM stops changing, or after `IDLE_TIMEOUT_MS` if an animation loops. */
function waitForIdle(page: Page): Promise<void> {
  return page.evaluate(
    async ({ durationMs, timeoutMs }) => {
      await document.fonts.ready;
      const startTime = performance.now();
      let changeTime = startTime;
      const observer = new MutationObserver(() => (changeTime = performance.now()));
      observer.observe(document.body, { attributes: true, childList: true, subtree: true });
      while (performance.now() < Math.min(changeTime + durationMs, startTime + timeoutMs)) {
        await new Promise((resolve) => setTimeout(resolve, 50));
      }
      observer.disconnect();
    },
    { durationMs: IDLE_DURATION_MS, timeoutMs: IDLE_TIMEOUT_MS },
  );
}

/** Loads the preview with an empty database. The app mounts on `launch`, `navigate` or `openTab`. */
export async function createPreviewApp(origin: string, options: PreviewOptions) {
  const { language = "en", textScale = 1, isFirstRun = false } = options;
  const { page, errors, close } = await openPage(origin, options);
  let isLaunched = false;

  /** Runs `callback` in the page: it sees `argument`, which must be JSON, and no outer variable. */
  async function evaluate<Result, Argument = undefined>(
    callback: (handle: AutomationHandle, argument: Argument) => Result,
    argument?: Argument,
  ): Promise<Awaited<Result>> {
    const handle = await page.waitForFunction(() => window.cellier);
    return (await handle.evaluate(callback as never, argument)) as Awaited<Result>;
  }

  function setNow(isoInstant: string) {
    return evaluate(
      ({ services }, instant) => services.clock.setNow(new Date(instant)),
      isoInstant,
    );
  }

  function setProfile(changes: Partial<Profile>) {
    return evaluate((handle, profileChanges) => handle.updateProfile(profileChanges), changes);
  }

  async function load() {
    await page.goto(textScale === 1 ? "/?automation" : `/?automation&textScale=${textScale}`);
    isLaunched = false;
    await setNow(START_INSTANT);
  }

  /** Mounts the app without waiting for a screen, for the startup states. */
  async function mount() {
    if (!isLaunched) await evaluate((handle) => handle.launchApp());
    isLaunched = true;
  }

  async function launch() {
    await mount();
    await page.waitForFunction(() => window.cellier.navigationRef.isReady());
  }

  async function navigate<Name extends keyof RootStackParamList>(
    name: Name,
    params?: RootStackParamList[Name],
  ) {
    await launch();
    await evaluate(({ navigationRef }, route) => navigationRef.navigate(route as never), {
      name,
      params,
      pop: name === "Tabs",
    });
  }

  await load();
  if (!isFirstRun) await setProfile({ hasCompletedFirstRun: true, adConsent: "refused" });

  return {
    page,
    errors,
    close,
    language,
    /** The app's texts in `language`, so that one script runs in every language. */
    t: i18n.getFixedT(language),
    evaluate,
    setNow,
    setProfile,
    mount,
    launch,
    navigate,
    openTab: (screen: keyof TabParamList) => navigate("Tabs", { screen }),
    /** Reloads the page on the same database, and leaves the app unmounted. */
    reloadWithoutLaunch: load,
    /** Reloads the page on the same database and launches the app. The clock and settings reset. */
    async reload() {
      await load();
      await launch();
    },
    /** Calls the function that a module in dev/seed exports as `seedName`, with the session first. */
    seed: (seedName = "seedKitchen", ...parameters: unknown[]) =>
      evaluate((handle, seed) => handle.runSeed(seed.seedName, seed.parameters), {
        seedName,
        parameters,
      }),
    setDevSettings: (changes: Partial<DevSettings>) =>
      evaluate(({ settings }, changedSettings) => settings.update(changedSettings), changes),
    /** Reports `barcode` to the mounted camera preview, or to the next one to mount. */
    scanBarcode: (barcode: string) =>
      evaluate(({ services }, code) => services.camera.simulateScan(code), barcode),
    /** Drags `row` by `distance` points: to the right if positive. */
    async swipe(row: Locator, distance: number) {
      const { x, y, width, height } = await row.evaluate((element): DOMRect =>
        element.getBoundingClientRect().toJSON(),
      );
      const startX = x + width / 2 - distance / 2;
      await page.mouse.move(startX, y + height / 2);
      await page.mouse.down();
      await page.mouse.move(startX + distance, y + height / 2, { steps: 12 });
      await page.mouse.up();
    },
    waitForIdle: () => waitForIdle(page),
    async findAccessibilityViolations() {
      await waitForIdle(page);
      return findAccessibilityViolations(page);
    },
  };
}
