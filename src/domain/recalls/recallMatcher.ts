import type { Recall, RecallLot } from "./recall";
import { findExactBarcode, getBarcodePrefix, listBarcodePrefixes } from "./recallBarcodes";
import type { MatchKind, RecallSubject } from "./recallMatch";
import { isProductTerm, listBrands, listTerms } from "./recallTerms";
import { isInStoreBarcode } from "../barcode/barcode";

/**
 * Matching has two steps. A recall and a subject that share a lookup key are candidates, which an
 * index finds at any feed size. `matchRecall` then decides.
 */

/** What the matcher needs of a recall. It is computed once, when the recall arrives. */
export type RecallCriteria = {
  barcodes: string[];
  barcodePrefixes: string[];
  /** `false` when the identification cells list a barcode that a scan can equal. */
  lacksBarcode: boolean;
  brands: string[][];
  /** The product terms of the title, without those of the brand. */
  titleTerms: string[];
  /** The product terms that only the description adds. */
  descriptionTerms: string[];
};

type SubjectCriteria = {
  barcode: string | null;
  lacksBarcode: boolean;
  brands: string[][];
  /** Every term of the name, since the brand may be among them. */
  nameTerms: string[];
};

const MAX_TERM_COUNT = 24;

function removeDuplicates(values: readonly string[]): string[] {
  return [...new Set(values)];
}

function listProductTerms(terms: readonly string[], excludedTerms: readonly string[]): string[] {
  const productTerms = terms.filter((term) => isProductTerm(term) && !excludedTerms.includes(term));
  return removeDuplicates(productTerms).slice(0, MAX_TERM_COUNT);
}

export function buildRecallCriteria(recall: Recall): RecallCriteria {
  const codes = removeDuplicates(recall.lots.flatMap((lot) => lot.code ?? []));
  const brands = listBrands(recall.brand);
  const titleTerms = listProductTerms(listTerms(recall.title), brands.flat());
  return {
    barcodes: recall.barcodes,
    barcodePrefixes: removeDuplicates(codes.flatMap(listBarcodePrefixes)),
    lacksBarcode: !codes.some(findExactBarcode),
    brands,
    titleTerms,
    descriptionTerms: listProductTerms(listTerms(recall.notice.description ?? ""), [
      ...brands.flat(),
      ...titleTerms,
    ]),
  };
}

function buildSubjectCriteria({ barcode, name, brand }: RecallSubject): SubjectCriteria {
  return {
    barcode,
    lacksBarcode: barcode === null || isInStoreBarcode(barcode),
    brands: listBrands(brand),
    nameTerms: listTerms(name ?? "").slice(0, MAX_TERM_COUNT),
  };
}

/** The two text prefixes keep a scanned product from reading recalls that list other barcodes. */
function buildTextKey(recallLacksBarcode: boolean, brandTerm: string, productTerm: string): string {
  return `${recallLacksBarcode ? "text" : "text+code"}:${brandTerm} ${productTerm}`;
}

export function listRecallKeys(recall: RecallCriteria): string[] {
  return removeDuplicates([
    ...recall.barcodes.map((barcode) => `code:${barcode}`),
    ...recall.barcodePrefixes.map((prefix) => `prefix:${prefix}`),
    ...recall.brands.flatMap(([brandTerm = ""]) =>
      recall.titleTerms.map((term) => buildTextKey(recall.lacksBarcode, brandTerm, term)),
    ),
  ]);
}

function listSubjectKeys(subject: SubjectCriteria): string[] {
  const { barcode, lacksBarcode, brands, nameTerms } = subject;
  const keys = barcode === null ? [] : [`code:${barcode}`, `prefix:${getBarcodePrefix(barcode)}`];
  const productTerms = nameTerms.filter(isProductTerm);
  for (const brandTerm of brands.length > 0 ? brands.flat() : nameTerms) {
    for (const term of productTerms) {
      if (term === brandTerm) continue;
      keys.push(buildTextKey(true, brandTerm, term));
      if (lacksBarcode) keys.push(buildTextKey(false, brandTerm, term));
    }
  }
  return keys;
}

function containsSequence(terms: readonly string[], sequence: readonly string[]): boolean {
  return ` ${terms.join(" ")} `.includes(` ${sequence.join(" ")} `);
}

/** "carrefour" is the brand of "carrefour le marché", and "u" that of "u bio". */
function matchesBrand(subject: SubjectCriteria, recallBrand: string[]): boolean {
  if (subject.brands.length === 0) return containsSequence(subject.nameTerms, recallBrand);
  return subject.brands.some(
    (brand) =>
      containsSequence(brand, recallBrand) ||
      brand.every((term, index) => term === recallBrand[index]),
  );
}

function matchesName(subject: SubjectCriteria, recall: RecallCriteria): boolean {
  const terms = listProductTerms(subject.nameTerms, [...subject.brands, ...recall.brands].flat());
  const titleCount = terms.filter((term) => recall.titleTerms.includes(term)).length;
  const descriptionCount = terms.filter((term) => recall.descriptionTerms.includes(term)).length;
  if (titleCount === 0) return false;
  return (
    (titleCount + descriptionCount) / terms.length >= 0.6 || titleCount === recall.titleTerms.length
  );
}

/** An in-store item number is reused between shops, so a known name must agree with the title. */
function matchesPrefix(subject: SubjectCriteria, recall: RecallCriteria): boolean {
  const { barcode, nameTerms } = subject;
  if (barcode === null || !recall.barcodePrefixes.includes(getBarcodePrefix(barcode))) return false;
  const productTerms = nameTerms.filter(isProductTerm);
  if (!isInStoreBarcode(barcode) || productTerms.length === 0) return true;
  return productTerms.some(
    (term) => recall.titleTerms.includes(term) || recall.descriptionTerms.includes(term),
  );
}

function matchRecall(subject: SubjectCriteria, recall: RecallCriteria): MatchKind | null {
  if (subject.barcode !== null && recall.barcodes.includes(subject.barcode)) return "barcode";
  if (matchesPrefix(subject, recall)) return "possible";
  const matchesText =
    (subject.lacksBarcode || recall.lacksBarcode) &&
    recall.brands.some((brand) => matchesBrand(subject, brand)) &&
    matchesName(subject, recall);
  return matchesText ? "possible" : null;
}

type PreparedSubject<Subject> = { subject: Subject; criteria: SubjectCriteria; keys: string[] };
type RecallCandidate = { recallId: string; criteria: RecallCriteria; keys: string[] };

export function prepareSubject<Subject extends RecallSubject>(
  subject: Subject,
): PreparedSubject<Subject> {
  const criteria = buildSubjectCriteria(subject);
  return { subject, criteria, keys: listSubjectKeys(criteria) };
}

/** Compares each subject with the `candidates` that share a key with it. */
export function matchSubjects<Subject>(
  subjects: readonly PreparedSubject<Subject>[],
  candidates: readonly RecallCandidate[],
): { subject: Subject; recallId: string; kind: MatchKind }[] {
  const candidatesByKey = new Map<string, RecallCandidate[]>();
  for (const candidate of candidates) {
    for (const key of candidate.keys) {
      candidatesByKey.set(key, [...(candidatesByKey.get(key) ?? []), candidate]);
    }
  }
  return subjects.flatMap(({ subject, criteria, keys }) =>
    [...new Set(keys.flatMap((key) => candidatesByKey.get(key) ?? []))].flatMap((candidate) => {
      const kind = matchRecall(criteria, candidate.criteria);
      return kind === null ? [] : { subject, recallId: candidate.recallId, kind };
    }),
  );
}

/** Returns the lots listed under `barcode` or under no code. If it is not listed, all of them. */
export function selectConcernedLots(lots: RecallLot[], barcode: string | null): RecallLot[] {
  const isListedUnderBarcode = ({ code }: RecallLot) =>
    code !== null &&
    barcode !== null &&
    (findExactBarcode(code) === barcode ||
      listBarcodePrefixes(code).includes(getBarcodePrefix(barcode)));
  if (!lots.some(isListedUnderBarcode)) return lots;
  return lots.filter((lot) => lot.code === null || isListedUnderBarcode(lot));
}
