import { listPrintedCodes, type Recall } from "./recall";
import { foldText } from "../text/normalize";

const SEARCH_WORD = /[\p{L}\p{N}]+|[%_]/gu;
/** A barcode is printed with or without its leading zeros. */
const LEADING_ZEROS = /\b0+(?=\d)/g;
const SPACED_BARCODE = /^\d[\d -]{7,}$/;

function listDistinctWords(text: string): string[] {
  return [...new Set(foldText(text).replace(LEADING_ZEROS, "").match(SEARCH_WORD))];
}

/** A recall is a search result when each word of the query is a prefix of one of these words. */
export function listRecallWords(recall: Recall): string[] {
  const codes = [...listPrintedCodes(recall), ...recall.barcodes];
  return listDistinctWords([recall.title, recall.brand, ...codes].join(" "));
}

export function listQueryWords(searchText: string): string[] {
  const isBarcode = SPACED_BARCODE.test(searchText);
  return listDistinctWords(isBarcode ? searchText.replace(/\D/g, "") : searchText);
}

/**
 * "2027-01 camembert". The month comes first so that one download writes a few neighbouring index
 * pages, not one page for each word.
 */
export function buildWordKey({ publishedAt }: Recall, word: string): string {
  return `${publishedAt.slice(0, 7)} ${word}`;
}
