/** Renders assets/images/ from the drawings in assets/source/. */
import { readFileSync } from "node:fs";

import { launchChromium } from "../e2e/harness/launchChromium";

const GREEN = "linear-gradient(#237F56, #175C3D)";

/** `scale` is relative to the image; Android masks an adaptive icon to its central 61%. */
const IMAGES = [
  { name: "icon", source: "mark", size: 1024, scale: 1, background: GREEN },
  { name: "adaptive-icon", source: "mark", size: 1024, scale: 0.66 },
  { name: "monochrome-icon", source: "mark-monochrome", size: 1024, scale: 0.66 },
  { name: "notification-icon", source: "mark-monochrome", size: 96, scale: 1.3 },
  { name: "splash-icon", source: "mark", size: 640, scale: 0.86, background: GREEN, radius: "50%" },
];

async function renderIcons(): Promise<void> {
  const browser = await launchChromium();
  const page = await browser.newPage();
  for (const { name, source, size, scale, background = "none", radius = "0" } of IMAGES) {
    await page.setViewportSize({ width: size, height: size });
    await page.setContent(`
      <style>
        body { margin: 0 }
        div { overflow: hidden; background: ${background}; border-radius: ${radius} }
        svg { display: block; scale: ${scale} }
      </style>
      <div>${readFileSync(`assets/source/${source}.svg`, "utf8")}</div>
    `);
    await page.screenshot({ path: `assets/images/${name}.png`, omitBackground: true });
  }
  await browser.close();
}

void renderIcons();
