import { writeFileSync } from "node:fs";

import bwipjs from "bwip-js/node";

const WIDTH = 640;
const HEIGHT = 480;
const MODULE_WIDTH = 4;
const BLACK = 16;
const WHITE = 235;
const NEUTRAL_CHROMA = 128;

export type VideoBarcode = { digits: string; symbology: "ean13" | "ean8" | "upca" | "upce" };

function drawPixelRow({ digits, symbology }: VideoBarcode): Buffer {
  const [symbol] = bwipjs.raw(symbology, digits, {});
  if (!symbol || !("sbs" in symbol)) throw new Error(`symbology "${symbology}" must be linear`);
  // `sbs` lists the widths of the bars and spaces in turn, in modules.
  const stripes = Buffer.concat(
    symbol.sbs.map((width, index) =>
      Buffer.alloc(width * MODULE_WIDTH, index % 2 === 0 ? BLACK : WHITE),
    ),
  );
  const pixelRow = Buffer.alloc(WIDTH, WHITE);
  stripes.copy(pixelRow, Math.floor((WIDTH - stripes.length) / 2));
  return pixelRow;
}

/** Writes a one-frame Y4M video of `barcode`, which Chromium loops as its camera. */
export function writeBarcodeVideo(videoPath: string, barcode: VideoBarcode): void {
  const margin = Buffer.alloc((WIDTH * HEIGHT) / 4, WHITE);
  writeFileSync(
    videoPath,
    Buffer.concat([
      Buffer.from(`YUV4MPEG2 W${WIDTH} H${HEIGHT} F10:1 Ip A1:1 C420jpeg\nFRAME\n`),
      margin,
      Buffer.alloc((WIDTH * HEIGHT) / 2, drawPixelRow(barcode)),
      margin,
      Buffer.alloc((WIDTH * HEIGHT) / 2, NEUTRAL_CHROMA),
    ]),
  );
}
