import { launchChromium } from "./launchChromium";

export type Screenshot = { stateName: string; image: Buffer };

const COLUMN_COUNT = 5;
/** More would be too small to read in one picture. */
const SCREENSHOTS_PER_SHEET = 10;
const GAP = 16;

/** Writes `screenshots` side by side, labelled, to `pathPrefix`-1.png, -2.png and so on. */
export async function writeContactSheets(
  pathPrefix: string,
  screenshots: Screenshot[],
  screenWidth: number,
): Promise<string[]> {
  const browser = await launchChromium({ viewport: { width: 2400, height: 600 } });
  const page = await browser.newPage();
  const sheetPaths: string[] = [];
  for (let offset = 0; offset < screenshots.length; offset += SCREENSHOTS_PER_SHEET) {
    const figures = screenshots.slice(offset, offset + SCREENSHOTS_PER_SHEET).map(
      ({ stateName, image }) => `<figure>
        <figcaption>${stateName}</figcaption>
        <img src="data:image/png;base64,${image.toString("base64")}">
      </figure>`,
    );
    const columnCount = Math.min(COLUMN_COUNT, figures.length);
    await page.setContent(`
      <style>
        main {
          display: inline-grid; grid-template-columns: repeat(${columnCount}, ${screenWidth}px);
          gap: ${GAP}px; padding: ${GAP}px; background: #c9c4b6; font: 600 18px/30px sans-serif;
        }
        figure { margin: 0 }
        figcaption { overflow: hidden; white-space: nowrap }
        img { display: block; width: 100%; border-radius: 16px }
      </style>
      <main>${figures.join("")}</main>
    `);
    const path = `${pathPrefix}-${sheetPaths.length + 1}.png`;
    await page.locator("main").screenshot({ path });
    sheetPaths.push(path);
  }
  await browser.close();
  return sheetPaths;
}
