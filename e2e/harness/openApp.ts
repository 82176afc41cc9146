import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";

import { registerCleanup } from "@test/helpers/cleanup";

import { writeBarcodeVideo, type VideoBarcode } from "./barcodeVideo";
import { openPage, type DeviceOptions } from "./openPage";
import { createPreviewApp, type PreviewApp, type PreviewOptions } from "./PreviewApp";
import { servePreview } from "./servePreview";

type OpenAppOptions = PreviewOptions & {
  /** Gives the browser a camera that films this barcode. By default it has no camera. */
  cameraBarcode?: VideoBarcode;
};

function createCameraVideo(barcode: VideoBarcode): string {
  const videoDirectory = mkdtempSync(join(tmpdir(), "cellier-camera-"));
  registerCleanup(() => rmSync(videoDirectory, { recursive: true }));
  const videoPath = join(videoDirectory, "barcode.y4m");
  writeBarcodeVideo(videoPath, barcode);
  return videoPath;
}

async function startServer(): Promise<string> {
  const server = await servePreview();
  registerCleanup(server.close);
  return server.origin;
}

function registerPageCleanup({ errors, close }: Pick<PreviewApp, "errors" | "close">): void {
  registerCleanup(async () => {
    await close();
    if (errors.length === 0) return;
    throw new Error(`Expected no page error; received:\n${errors.join("\n")}`);
  });
}

/** Opens the preview for one test, which fails on a page error or an outside request. */
export async function openApp({
  cameraBarcode,
  ...options
}: OpenAppOptions = {}): Promise<PreviewApp> {
  const cameraVideoPath = cameraBarcode && createCameraVideo(cameraBarcode);
  const app = await createPreviewApp(await startServer(), { ...options, cameraVideoPath });
  registerPageCleanup(app);
  return app;
}

/** Opens the preview as a developer sees it: with the dev menu and no automation handle. */
export async function openInteractivePreview(options: DeviceOptions = {}) {
  const openedPage = await openPage(await startServer(), options);
  registerPageCleanup(openedPage);
  await openedPage.page.goto("/");
  return openedPage.page;
}
