import { z } from "zod";

import { LANGUAGES } from "@data/vocabulary";
import { identifyName } from "@domain/catalog/identifyName";

const nameRecordSchema = z.object({
  name: z.string().catch(""),
  language: z.enum(LANGUAGES).optional().catch(undefined),
});

export function evaluateNames(records: unknown[]): unknown[] {
  return records.map((record) => {
    const { name, language } = nameRecordSchema.parse(record);
    return { name, category: identifyName(name, language).category };
  });
}
