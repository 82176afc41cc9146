import { z } from "zod";

import { productRecordSchema } from "@api/validators/productRecord";
import { recallRecordSchema } from "@api/validators/recallRecord";
import { normalizeBarcode } from "@domain/barcode/barcode";
import {
  buildRecallCriteria,
  listRecallKeys,
  matchSubjects,
  prepareSubject,
} from "@domain/recalls/recallMatcher";

const codeSchema = z.object({ code: z.coerce.string() });

export function evaluateRecalls(records: unknown[]): unknown[] {
  return records.map((record) => {
    const recall = recallRecordSchema.safeParse(record).data;
    return recall ? { id: recall.id, category: recall.category, barcodes: recall.barcodes } : null;
  });
}

/** Runs the matcher of the stock check, with each product as a stock item. */
export function evaluateMatches(recallRecords: unknown[], productRecords: unknown[]): unknown[] {
  const candidates = recallRecords
    .flatMap((record) => recallRecordSchema.safeParse(record).data ?? [])
    .map((recall) => {
      const criteria = buildRecallCriteria(recall);
      return { recallId: recall.id, criteria, keys: listRecallKeys(criteria) };
    });
  const subjects = productRecords.map((record) => {
    const { code } = codeSchema.parse(record);
    const facts = productRecordSchema.parse(record);
    return prepareSubject({
      code,
      barcode: normalizeBarcode(code),
      name: facts.localizedNames.fr ?? facts.name,
      brand: facts.brands.join(", ") || null,
    });
  });
  return matchSubjects(subjects, candidates).map(({ subject, recallId, kind }) => ({
    code: subject.code,
    recallId,
    kind,
  }));
}
