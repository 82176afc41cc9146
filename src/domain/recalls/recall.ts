import { startOfISOWeek } from "date-fns/startOfISOWeek";

import type { DateType, ProfileAllergenId } from "@data/vocabulary";

import type { RecallCategory, RecallInstruction, RecallRisk } from "./recallVocabulary";
import { normalizeBarcode } from "../barcode/barcode";
import { toCalendarDate, toLocalInstant, type CalendarDate } from "../date/calendarDate";
import type { DietaryProfile } from "../profile/profile";
import { findViolations } from "../safety/dietRules";
import { findAllergensInText } from "../safety/findAllergensInText";

/** One line of a notice's product identification. Any field may be missing. */
export type RecallLot = {
  /** The digits as listed, not normalized. A placeholder counts as missing. */
  code: string | null;
  lotText: string | null;
  dateType: DateType | null;
  startDate: CalendarDate | null;
  /** Set only when the notice gives a range. */
  endDate: CalendarDate | null;
};

/** What a row of the feed shows. Free text is French and lower case, as published. */
export type RecallSummary = {
  /** `numero_fiche`, the only identifier that survives a correction. */
  id: string;
  version: number;
  /** Paris local time without an offset, `YYYY-MM-DDTHH:mm:ss`. It is never converted. */
  publishedAt: string;
  category: RecallCategory;
  title: string;
  /** `null` for a placeholder such as "sans marque". */
  brand: string | null;
  risks: RecallRisk[];
  reason: string | null;
  imageUrl: string | null;
};

/** The part of a notice that only the detail screen shows. */
export type RecallNotice = {
  description: string | null;
  packaging: string | null;
  /** Published risk labels that `RecallRisk` does not cover. */
  otherRisks: string[];
  instructions: RecallInstruction[];
  /** Published instructions that `RecallInstruction` does not cover. */
  otherInstructions: string[];
  healthAdvice: string | null;
  distributors: string | null;
  saleArea: string | null;
  saleStartDate: CalendarDate | null;
  saleEndDate: CalendarDate | null;
  compensation: string | null;
  contact: string | null;
  additionalInformation: string | null;
  noticeUrl: string | null;
  productListUrl: string | null;
};

export type Recall = RecallSummary & {
  /** Normalized barcodes that identify a product in any shop. */
  barcodes: string[];
  lots: RecallLot[];
  notice: RecallNotice;
};

/** A recall with the state that this device keeps about it. */
export type FeedRecall = RecallSummary & { isSeen: boolean; isWithdrawn: boolean };

export type StoredRecall = Recall & FeedRecall;

export function getPublicationDate({ publishedAt }: { publishedAt: string }): CalendarDate {
  return publishedAt.slice(0, 10);
}

/** Returns the Monday of the publication week. A date in the future counts as `today`. */
export function getPublicationWeek(recall: RecallSummary, today: CalendarDate): CalendarDate {
  const date = getPublicationDate(recall);
  return toCalendarDate(startOfISOWeek(toLocalInstant(date < today ? date : today)));
}

/** `false` for a line that holds only a code. */
export function hasLotDetails({ lotText, startDate }: RecallLot): boolean {
  return lotText !== null || startDate !== null;
}

/** Every code to compare with a pack: those listed, as published, then those in free text. */
export function listPrintedCodes({ lots, barcodes }: Recall): string[] {
  const listedCodes = [...new Set(lots.flatMap(({ code }) => code ?? []))];
  const listedBarcodes = listedCodes.map(normalizeBarcode);
  return [...listedCodes, ...barcodes.filter((barcode) => !listedBarcodes.includes(barcode))];
}

/** The allergens of `profile` that the reason of `recall` names. */
export function listAvoidedAllergens(
  recall: RecallSummary,
  profile: DietaryProfile,
): ProfileAllergenId[] {
  if (recall.reason === null || profile.allergens.length === 0) return [];
  return findViolations(findAllergensInText(recall.reason), profile).flatMap(({ rule }) =>
    rule.kind === "allergen" ? rule.id : [],
  );
}
