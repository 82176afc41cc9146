import type { Browser } from "playwright-core";

import type { Language } from "@data/vocabulary";

export type DeviceOptions = {
  /** Default: `en`. */
  language?: Language;
  /** Default: `light`. */
  theme?: "light" | "dark";
  /** Default: 390 × 844. */
  viewport?: { width: number; height: number };
};

const BROWSER_LOCALES = { en: "en-IE", fr: "fr-FR", es: "es-ES" };
const ACTION_TIMEOUT_MS = 20_000;

/**
 * Opens a page with empty storage. `errors` collects its uncaught errors, its console errors and
 * its requests outside `origin`, which are blocked.
 */
export async function openPage(browser: Browser, origin: string, options: DeviceOptions) {
  const { language = "en", theme = "light", viewport = { width: 390, height: 844 } } = options;
  const context = await browser.newContext({
    baseURL: origin,
    colorScheme: theme,
    deviceScaleFactor: 2,
    isMobile: true,
    locale: BROWSER_LOCALES[language],
    timezoneId: "Europe/Paris",
    viewport,
  });
  context.setDefaultTimeout(ACTION_TIMEOUT_MS);
  // tsx wraps named functions in `__name`, also inside the callbacks that run in the page.
  await context.addInitScript("globalThis.__name = (value) => value");

  const errors: string[] = [];
  await context.route(
    (url) => url.origin !== origin,
    (route) => {
      errors.push(`Request outside the preview: ${route.request().url()}`);
      return route.abort();
    },
  );
  const page = await context.newPage();
  page.on("pageerror", (error) => errors.push(`Uncaught ${error.stack ?? error.message}`));
  page.on("console", (message) => {
    if (message.type() === "error") errors.push(`console.error: ${message.text()}`);
  });
  return { page, errors };
}
