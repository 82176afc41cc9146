import type { Recall } from "./recall";
import { findExactBarcode, getBarcodePrefix, listBarcodePrefixes } from "./recallBarcodes";
import type { RecallSubject } from "./recallMatch";
import { findRetailer, isProductTerm, listBrands, listTerms } from "./recallTerms";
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
  brands: string[][];
  titleTerms: string[];
  /** The product terms that only the description adds. */
  descriptionTerms: string[];
};

export type SubjectCriteria = {
  barcode: string | null;
  lacksBarcode: boolean;
  brands: string[][];
  /** Every term of each name, since the brand may be among them. */
  names: string[][];
};

/** The other names and brands under which a scanned product is known. */
export type ProductAliases = { names: (string | null)[]; brands: (string | null)[] };

export type KeyedRecall = { recallId: string; criteria: RecallCriteria; keys: string[] };
export type KeyedSubject<Subject> = { subject: Subject; criteria: SubjectCriteria; keys: string[] };

/** These bound the number of lookup keys. */
const MAX_TERM_COUNT = 20;
const MAX_BRAND_KEY_COUNT = 4;

function removeDuplicates(values: readonly (string | null | undefined)[]): string[] {
  return [...new Set(values)].filter((value) => typeof value === "string");
}

function isGlobalBarcode(barcode: string | null): boolean {
  return barcode !== null && !isInStoreBarcode(barcode);
}

function listProductTerms(text: string): string[] {
  return removeDuplicates(listTerms(text).filter(isProductTerm)).slice(0, MAX_TERM_COUNT);
}

function buildRecallCriteria(recall: Recall): RecallCriteria {
  const codes = removeDuplicates(recall.lots.map((lot) => lot.code));
  const brands = listBrands(recall.brand ?? "");
  const retailers = removeDuplicates(brands.map(findRetailer));
  const titleTerms = listProductTerms(recall.title);
  const descriptionTerms = listProductTerms(recall.notice.description ?? "");
  return {
    barcodes: recall.barcodes,
    barcodePrefixes: removeDuplicates(codes.flatMap(listBarcodePrefixes)),
    lacksBarcode: !codes.some(findExactBarcode),
    brands: [...brands, ...retailers.map((retailer) => [retailer])],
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
    names: removeDuplicates([name, frenchName, ...aliases.names]).map((text) =>
      listTerms(text).slice(0, MAX_TERM_COUNT),
    ),
  };
}

function buildBarcodeKey(barcode: string): string {
  return `code:${barcode}`;
}

function buildPrefixKey(barcodePrefix: string): string {
  return `prefix:${barcodePrefix}`;
}

/** The two namespaces keep a scanned product from reading the recalls that list other barcodes. */
function buildTextKey(recallLacksBarcode: boolean, brandTerm: string, productTerm: string): string {
  return `${recallLacksBarcode ? "text" : "both"}:${brandTerm} ${productTerm}`;
}

function listRecallKeys(recall: RecallCriteria): string[] {
  const leadingBrandTerms = recall.brands.map(([term]) => term);
  const brandTerms = removeDuplicates([...leadingBrandTerms, ...recall.brands.flat()]);
  const productTerms = [...recall.titleTerms, ...recall.descriptionTerms];
  const textKeys = brandTerms
    .slice(0, MAX_BRAND_KEY_COUNT)
    .flatMap((brandTerm) =>
      productTerms.map((term) => buildTextKey(recall.lacksBarcode, brandTerm, term)),
    );
  return [
    ...recall.barcodes.map(buildBarcodeKey),
    ...recall.barcodePrefixes.map(buildPrefixKey),
    ...textKeys,
  ];
}

function listSubjectKeys({ barcode, lacksBarcode, brands, names }: SubjectCriteria): string[] {
  const keys =
    barcode === null ? [] : [buildBarcodeKey(barcode), buildPrefixKey(getBarcodePrefix(barcode))];
  const nameTerms = removeDuplicates(names.flat());
  const productTerms = nameTerms.filter(isProductTerm);
  for (const brandTerm of brands.length > 0 ? removeDuplicates(brands.flat()) : nameTerms) {
    for (const term of productTerms) {
      keys.push(buildTextKey(true, brandTerm, term));
      if (lacksBarcode) keys.push(buildTextKey(false, brandTerm, term));
    }
  }
  return keys;
}

/** `false` when "no match" would mean nothing, for lack of a global barcode and a real brand. */
export function canCheckSubject({ barcode, brand }: Omit<RecallSubject, "name">): boolean {
  return isGlobalBarcode(barcode) || (brand !== null && listBrands(brand).length > 0);
}

export function buildKeyedRecall(recall: Recall): KeyedRecall {
  const criteria = buildRecallCriteria(recall);
  return { recallId: recall.id, criteria, keys: listRecallKeys(criteria) };
}

export function buildKeyedSubject<Subject extends RecallSubject>(
  subject: Subject,
  aliases?: ProductAliases,
): KeyedSubject<Subject> {
  const criteria = buildSubjectCriteria(subject, aliases);
  return { subject, criteria, keys: listSubjectKeys(criteria) };
}

/** Finds only the recalls that list the barcode of `subject`. */
export function buildBarcodeSubject<Subject extends RecallSubject>(
  subject: Subject,
): KeyedSubject<Subject> {
  const { barcode } = subject;
  const criteria = { barcode, lacksBarcode: false, brands: [], names: [] };
  return { subject, criteria, keys: barcode === null ? [] : [buildBarcodeKey(barcode)] };
}
