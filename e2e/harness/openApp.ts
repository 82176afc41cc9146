import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";

import { registerCleanup } from "@test/helpers/cleanup";

import { writeBarcodeVideo, type VideoBarcode } from "./barcodeVideo";
import { launchChromium } from "./launchChromium";
import { openPage, type DeviceOptions } from "./openPage";
import { createPreviewApp, type PreviewApp, type PreviewOptions } from "./PreviewApp";
import { servePreview } from "./servePreview";

type OpenAppOptions = PreviewOptions & {
  /** Gives the browser a camera that films this barcode. By default it has no camera. */
  cameraBarcode?: VideoBarcode;
};

function getCameraArguments(cameraBarcode?: VideoBarcode): string[] {
  if (!cameraBarcode) return [];
  const videoDirectory = mkdtempSync(join(tmpdir(), "cellier-camera-"));
  registerCleanup(() => rmSync(videoDirectory, { recursive: true }));
  const videoPath = join(videoDirectory, "barcode.y4m");
  writeBarcodeVideo(videoPath, cameraBarcode);
  return [
    "--use-fake-device-for-media-stream",
    "--use-fake-ui-for-media-stream",
    `--use-file-for-fake-video-capture=${videoPath}`,
  ];
}

async function startBrowser(cameraBarcode?: VideoBarcode) {
  const server = await servePreview();
  registerCleanup(server.close);
  const browser = await launchChromium(getCameraArguments(cameraBarcode));
  registerCleanup(() => browser.close());
  return { browser, origin: server.origin };
}

function failOnPageErrors(errors: string[]): void {
  registerCleanup(() => {
    if (errors.length > 0)
      throw new Error(`Expected no page error; received:\n${errors.join("\n")}`);
  });
}

/** Opens the preview for one test, which fails on a page error or an outside request. */
export async function openApp(options: OpenAppOptions = {}): Promise<PreviewApp> {
  const { browser, origin } = await startBrowser(options.cameraBarcode);
  const app = await createPreviewApp(browser, origin, options);
  failOnPageErrors(app.errors);
  return app;
}

/** Opens the preview as a developer sees it: with the dev menu and no automation handle. */
export async function openInteractivePreview(options: DeviceOptions = {}) {
  const { browser, origin } = await startBrowser();
  const { page, errors } = await openPage(browser, origin, options);
  failOnPageErrors(errors);
  await page.goto("/");
  return page;
}
