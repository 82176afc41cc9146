import type { Language } from "@data/vocabulary";

import { launchChromium } from "./launchChromium";

export type DeviceOptions = {
  /** Default: `en`. */
  language?: Language;
  /** Default: `light`. */
  theme?: "light" | "dark";
  /** Default: 390 × 844. */
  viewport?: { width: number; height: number };
  /** The Y4M file that the camera films. By default there is no camera. */
  cameraVideoPath?: string;
};

const BROWSER_LOCALES = { en: "en-IE", fr: "fr-FR", es: "es-ES" };
const ACTION_TIMEOUT_MS = 20_000;

function getCameraArguments(videoPath?: string): string[] {
  if (!videoPath) return [];
  return [
    "--use-fake-device-for-media-stream",
    "--use-fake-ui-for-media-stream",
    `--use-file-for-fake-video-capture=${videoPath}`,
  ];
}

/**
 * Opens a page in a new browser. `errors` collects its uncaught errors, its console errors and
 * its requests outside `origin`, which are blocked.
 */
export async function openPage(origin: string, options: DeviceOptions) {
  const { language = "en", theme = "light", viewport = { width: 390, height: 844 } } = options;
  const context = await launchChromium(
    {
      baseURL: origin,
      colorScheme: theme,
      deviceScaleFactor: 2,
      isMobile: true,
      locale: BROWSER_LOCALES[language],
      timezoneId: "Europe/Paris",
      viewport,
    },
    getCameraArguments(options.cameraVideoPath),
  );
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
  const page = context.pages()[0] ?? (await context.newPage());
  page.on("pageerror", (error) => errors.push(`Uncaught ${error.stack ?? error.message}`));
  page.on("console", (message) => {
    if (message.type() === "error") errors.push(`console.error: ${message.text()}`);
  });
  return { page, errors, close: () => context.close() };
}
