import type { Recall } from "./recall";
import { findExactBarcode, getBarcodePrefix, listBarcodePrefixes } from "./recallBarcodes";
import { listBrandKeyTerms, listBrands, listRetailerBrands, type Brand } from "./recallBrands";
import type { RecallSubject } from "./recallMatch";
import { isProductTerm, listNameTerms, MIN_PREFIX_LENGTH } from "./recallTerms";
import { isInStoreBarcode } from "../barcode/barcode";

/**
 * Matching has two steps. A recall and a subject that share a lookup key are candidates, which an
 * index finds at any feed size. The matcher then compares their criteria.
 */

/** What the matcher needs of a recall. It is computed once, when the recall arrives. */
export type RecallCriteria = {
  barcodes: string[];
  barcodePrefixes: string[];
  /** `false` when the identification cells list a barcode that a scan can equal. */
  lacksBarcode: boolean;
  brands: Brand[];
  titleTerms: string[];
  /** The product terms that only the description adds. */
  descriptionTerms: string[];
};

export type ParsedName = {
  /** Every term, since the brand may be among them. */
  terms: string[];
  productTerms: string[];
};

export type SubjectCriteria = {
  barcode: string | null;
  lacksBarcode: boolean;
  brands: Brand[];
  names: ParsedName[];
};

/** The other names and brands under which a scanned product is known. */
export type ProductAliases = { names: (string | null)[]; brands: (string | null)[] };

export type KeyedRecall = { recallId: string; criteria: RecallCriteria; keys: string[] };
export type KeyedSubject<Subject> = { subject: Subject; criteria: SubjectCriteria; keys: string[] };

export const BARCODE_KEY_PREFIX = "code:";

/** These bound the number of lookup keys. */
const MAX_TERM_COUNT = 40;
const MAX_BRAND_KEY_COUNT = 4;

function removeDuplicates(values: readonly (string | null | undefined)[]): string[] {
  return [...new Set(values)].filter((value) => typeof value === "string");
}

function isGlobalBarcode(barcode: string | null): boolean {
  return barcode !== null && !isInStoreBarcode(barcode);
}

function parseName(text: string): ParsedName {
  const terms = listNameTerms(text);
  return {
    terms,
    productTerms: [...new Set(terms)].filter(isProductTerm).slice(0, MAX_TERM_COUNT),
  };
}

function buildRecallCriteria(recall: Recall): RecallCriteria {
  const codes = removeDuplicates(recall.lots.map((lot) => lot.code));
  const brands = listBrands(recall.brand ?? "");
  const titleTerms = parseName(recall.title).productTerms;
  const descriptionTerms = parseName(recall.notice.description ?? "").productTerms;
  return {
    barcodes: recall.barcodes,
    barcodePrefixes: removeDuplicates(codes.flatMap(listBarcodePrefixes)),
    lacksBarcode: !codes.some(findExactBarcode),
    brands: [...brands, ...brands.flatMap(listRetailerBrands)],
    titleTerms,
    descriptionTerms: descriptionTerms.filter((term) => !titleTerms.includes(term)),
  };
}

function buildSubjectCriteria(
  { barcode, name, brand, frenchName }: RecallSubject,
  aliases: ProductAliases = { names: [], brands: [] },
): SubjectCriteria {
  return {
    barcode,
    lacksBarcode: !isGlobalBarcode(barcode),
    brands: removeDuplicates([brand, ...aliases.brands]).flatMap(listBrands),
    names: removeDuplicates([name, frenchName, ...aliases.names]).map(parseName),
  };
}

function buildBarcodeKey(barcode: string): string {
  return BARCODE_KEY_PREFIX + barcode;
}

function buildPrefixKey(barcodePrefix: string): string {
  return `prefix:${barcodePrefix}`;
}

/** The two namespaces keep a scanned product from reading the recalls that list other barcodes. */
function buildTextKeys(recallLacksBarcode: boolean, termPairs: string[]): string[] {
  const namespace = recallLacksBarcode ? "text:" : "both:";
  return termPairs.map((termPair) => namespace + termPair);
}

function listTermPairs(brandKeyTerms: string[], productTerms: string[]): string[] {
  return brandKeyTerms.flatMap((brandTerm) =>
    productTerms.map((term) => `${brandTerm} ${term.slice(0, MIN_PREFIX_LENGTH)}`),
  );
}

function listRecallKeys(recall: RecallCriteria): string[] {
  const brandKeyTerms = listBrandKeyTerms(recall.brands).slice(0, MAX_BRAND_KEY_COUNT);
  const productTerms = [...recall.titleTerms, ...recall.descriptionTerms];
  return [
    ...recall.barcodes.map(buildBarcodeKey),
    ...recall.barcodePrefixes.map(buildPrefixKey),
    ...buildTextKeys(recall.lacksBarcode, listTermPairs(brandKeyTerms, productTerms)),
  ];
}

function listSubjectKeys({ barcode, lacksBarcode, brands, names }: SubjectCriteria): string[] {
  const productTerms = [...new Set(names.flatMap((name) => name.productTerms))];
  // Without a brand, only a name of several terms can hold both a brand and a product.
  const possibleBrands =
    brands.length > 0 ? brands : names.map(({ terms }) => terms).filter(({ length }) => length > 1);
  const termPairs = listTermPairs(listBrandKeyTerms(possibleBrands), productTerms);
  return [
    ...(barcode ? [buildBarcodeKey(barcode), buildPrefixKey(getBarcodePrefix(barcode))] : []),
    ...buildTextKeys(true, termPairs),
    ...(lacksBarcode ? buildTextKeys(false, termPairs) : []),
  ];
}

/** `false` when "no match" would mean nothing, for lack of a global barcode and a real brand. */
export function canCheckSubject({ barcode, brand }: Omit<RecallSubject, "name">): boolean {
  return isGlobalBarcode(barcode) || (brand !== null && listBrands(brand).length > 0);
}

export function buildKeyedRecall(recall: Recall): KeyedRecall {
  const criteria = buildRecallCriteria(recall);
  return { recallId: recall.id, criteria, keys: listRecallKeys(criteria) };
}

// Every sync, backfill window and list read checks the same items again, so each is parsed once.
const subjectCache = new Map<string, { criteria: SubjectCriteria; keys: string[] }>();
const MAX_CACHED_SUBJECT_COUNT = 3000;

export function buildKeyedSubject<Subject extends RecallSubject>(
  subject: Subject,
  aliases?: ProductAliases,
): KeyedSubject<Subject> {
  const { barcode, name, brand, frenchName } = subject;
  const cacheKey = JSON.stringify([barcode, name, brand, frenchName, aliases]);
  let entry = subjectCache.get(cacheKey);
  if (!entry) {
    const criteria = buildSubjectCriteria(subject, aliases);
    entry = { criteria, keys: listSubjectKeys(criteria) };
    if (subjectCache.size >= MAX_CACHED_SUBJECT_COUNT) subjectCache.clear();
    subjectCache.set(cacheKey, entry);
  }
  return { subject, ...entry };
}

/** Finds only the recalls that list the barcode of `subject`. */
export function buildBarcodeSubject<Subject extends RecallSubject>(
  subject: Subject,
): KeyedSubject<Subject> {
  const { barcode } = subject;
  const criteria = { barcode, lacksBarcode: false, brands: [], names: [] };
  return { subject, criteria, keys: barcode === null ? [] : [buildBarcodeKey(barcode)] };
}
