import { z } from "zod";

import type { DateType } from "@data/vocabulary";
import { hasValidCheckDigit } from "@domain/barcode/barcode";
import type { RecallLot } from "@domain/recalls/recall";
import { isPlaceholderCode } from "@domain/recalls/recallBarcodes";

/**
 * `identification_produits` holds blocks of five cells, `GTIN$lot$date type$date$end date`, joined
 * by "|". The provider has sent it as one string, split on "$" without its empty cells, and split
 * on "|".
 */
const CELL_COUNT = 5;

const DATE_TYPES_BY_LABEL = new Map<string, DateType | null>([
  ["date limite de consommation", "use_by"],
  ["date de durabilité minimale", "best_before"],
  ["date de consommation recommandée", "best_before"],
  ["non concerné", null],
]);

const DIGITS = /^\d+$/;
const dateSchema = z.iso.date();

export type Identification = {
  lots: RecallLot[];
  /** First cells that hold free text, as those of EU Safety Gate rows do. */
  notes: string[];
};

function isDate(cell: string): boolean {
  return cell[4] === "-" && dateSchema.safeParse(cell).success;
}

/** A "|" inside a lot splits its block into short fragments, which are joined again here. */
function splitCompleteBlocks(fragments: string[]): string[][] {
  const blocks: string[] = [];
  const countCells = (block: string) => block.split("$").length;
  for (const fragment of fragments) {
    const previousBlock = blocks.at(-1);
    const continuesLot =
      previousBlock !== undefined &&
      countCells(previousBlock) < CELL_COUNT &&
      countCells(fragment) < CELL_COUNT;
    if (continuesLot) blocks[blocks.length - 1] = `${previousBlock} | ${fragment}`;
    else blocks.push(fragment);
  }
  return blocks.map((block) => block.split("$"));
}

/** A later block keeps its empty GTIN cell as a bare "|"; the first block may start with a lot. */
function splitSparseBlocks(cells: string[]): string[][] {
  const [firstCell = "", secondCell = ""] = cells;
  const isFollowedByLot = secondCell !== "" && !DATE_TYPES_BY_LABEL.has(secondCell);
  const startsWithCode =
    DIGITS.test(firstCell) &&
    (isFollowedByLot ||
      firstCell.length >= 12 ||
      (firstCell.length === 8 && hasValidCheckDigit(firstCell)));
  return (startsWithCode ? cells : ["", ...cells])
    .join("$")
    .split("|")
    .map((block) => block.split("$"));
}

function splitBlocks(value: string | string[]): string[][] {
  if (typeof value === "string") return splitCompleteBlocks(value.split("|"));
  if (value.some((element) => element.includes("$"))) return splitCompleteBlocks(value);
  return splitSparseBlocks(value);
}

/** Cells after the first are recognized by content, since their positions differ by layout. */
function parseBlock([firstCell = "", ...cells]: string[]): RecallLot {
  const digits = firstCell.replaceAll(" ", "");
  const isCode = DIGITS.test(digits);
  const typeIndex = cells.findIndex((cell) => DATE_TYPES_BY_LABEL.has(cell));
  // A lot can itself look like a date, so it is never read as one.
  const dateCells = cells.slice(Math.max(typeIndex + 1, 1)).filter(isDate);
  const lotCells = cells.filter(
    (cell, index) => index !== typeIndex && (index === 0 || !isDate(cell)),
  );
  const lotText = (isCode ? lotCells : [firstCell, ...lotCells]).filter(Boolean).join(" ");
  const [startDate = null, endDate = null] = dateCells;
  return {
    code: isCode && digits.length >= 8 && !isPlaceholderCode(digits) ? digits : null,
    lotText: lotText || null,
    dateType: DATE_TYPES_BY_LABEL.get(cells[typeIndex] ?? "") ?? null,
    startDate,
    endDate: endDate === startDate ? null : endDate,
  };
}

export function parseIdentification(value: string | string[] | null): Identification {
  const blocks = splitBlocks(value ?? "").map((cells) => cells.map((cell) => cell.trim()));
  const lots = blocks.map(parseBlock).filter((lot) => lot.code ?? lot.lotText ?? lot.startDate);
  return {
    lots: [...new Map(lots.map((lot) => [JSON.stringify(lot), lot])).values()],
    notes: blocks.map(([cell = ""]) => cell).filter((cell) => cell !== "" && !DIGITS.test(cell)),
  };
}
