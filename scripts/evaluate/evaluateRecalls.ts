import { z } from "zod";

import { productRecordSchema } from "@api/validators/productRecord";
import { recallRecordSchema } from "@api/validators/recallRecord";
import { normalizeBarcode } from "@domain/barcode/barcode";
import { listProviderCodes } from "@domain/barcode/upcE";
import { buildKeyedRecall, buildKeyedSubject } from "@domain/recalls/recallCriteria";
import { matchSubjects } from "@domain/recalls/recallMatcher";

const codeSchema = z.object({ code: z.coerce.string() });

export function evaluateRecalls(records: unknown[]): unknown[] {
  return records.map((record) => {
    const recall = recallRecordSchema.safeParse(record).data;
    if (!recall) return null;
    // A barcode with an 8-digit form is stored expanded, and both forms match it.
    const barcodes = recall.barcodes.flatMap(listProviderCodes);
    return { id: recall.id, category: recall.category, barcodes };
  });
}

/** Runs the matcher of the stock check, with each product as a stock item. */
export function evaluateMatches(recallRecords: unknown[], productRecords: unknown[]): unknown[] {
  const recalls = recallRecords
    .flatMap((record) => recallRecordSchema.safeParse(record).data ?? [])
    .map(buildKeyedRecall);
  const subjects = productRecords.map((record) => {
    const { code } = codeSchema.parse(record);
    const { name, localizedNames, brands } = productRecordSchema.parse(record);
    return buildKeyedSubject(
      { code, barcode: normalizeBarcode(code), name, brand: null },
      { names: [localizedNames.fr ?? null], brands },
    );
  });
  return matchSubjects(subjects, recalls).map(({ subject, recallId, kind }) => ({
    code: subject.code,
    recallId,
    kind,
  }));
}
