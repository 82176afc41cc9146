import type { CalendarDate } from "@domain/date/calendarDate";
import type { FeedRecall, RecallLot } from "@domain/recalls/recall";
import {
  buildBarcodeSubject,
  buildKeyedSubject,
  type KeyedSubject,
  type ProductAliases,
} from "@domain/recalls/recallCriteria";
import {
  compareByUrgency,
  isEarlierRecall,
  type MatchKind,
  type ProductRecall,
  type RecallSubject,
} from "@domain/recalls/recallMatch";
import { matchSubjects, selectConcernedLots } from "@domain/recalls/recallMatcher";

import type { Executor } from "../Database";
import {
  FEED_RECALL_COLUMNS,
  productAliasRowSchema,
  recallCandidateRowSchema,
  recallWithLotsRowSchema,
} from "../schemas/recallRows";
import { JSON_LIST, selectRows } from "../statements";
import { listOpenRecallIds, OPEN_MATCH_TABLES } from "./recallMatchRepository";

/** The tables that `findProductRecalls` reads. Details and keys change only with their recall. */
export const RECALL_LOOKUP_TABLES = [
  "recalls",
  "products",
  "product_corrections",
  ...OPEN_MATCH_TABLES,
] as const;

type SubjectRecall<Subject> = {
  subject: Subject;
  recall: FeedRecall;
  kind: MatchKind;
  lots: RecallLot[];
};

async function getProductAliases(
  executor: Executor,
  subjects: readonly RecallSubject[],
): Promise<Map<string | null, ProductAliases>> {
  const entries = await selectRows(
    executor,
    productAliasRowSchema,
    `SELECT barcode,
       json_extract(facts, '$.name', '$.localizedNames.fr', '$.brands') AS provider_values,
       correction ->> '$.name' AS corrected_name, correction ->> '$.brand' AS corrected_brand
     FROM products LEFT JOIN product_corrections USING (barcode) WHERE barcode IN ${JSON_LIST}`,
    [JSON.stringify(subjects.flatMap(({ barcode }) => barcode ?? []))],
  );
  return new Map(entries);
}

async function lookUpSubjects<Subject extends RecallSubject>(
  executor: Executor,
  keyedSubjects: readonly KeyedSubject<Subject>[],
): Promise<SubjectRecall<Subject>[]> {
  if (keyedSubjects.length === 0) return [];
  const candidates = await selectRows(
    executor,
    recallCandidateRowSchema,
    `SELECT recall_id, lookup_keys, criteria FROM (
       SELECT recall_id, json_group_array(lookup_key) AS lookup_keys FROM recall_keys
       WHERE lookup_key IN ${JSON_LIST} GROUP BY +recall_id
     ) JOIN recall_details USING (recall_id)`,
    [JSON.stringify(keyedSubjects.flatMap(({ keys }) => keys))],
  );
  const matches = matchSubjects(keyedSubjects, candidates);
  if (matches.length === 0) return [];

  const rows = await selectRows(
    executor,
    recallWithLotsRowSchema,
    `SELECT ${FEED_RECALL_COLUMNS}, lots FROM recalls JOIN recall_details ON recall_id = id
     WHERE id IN ${JSON_LIST}`,
    [JSON.stringify(matches.map(({ recallId }) => recallId))],
  );
  const rowsById = new Map(rows.map((row) => [row.recall.id, row]));
  return matches.flatMap(({ subject, recallId, kind }) => {
    const row = rowsById.get(recallId);
    if (!row) return [];
    const lots = selectConcernedLots(row.lots, subject.barcode);
    return { subject, recall: row.recall, kind, lots };
  });
}

/** Finds the recalls that concern each of `subjects`, in at most three indexed queries. */
export async function findSubjectRecalls<Subject extends RecallSubject>(
  executor: Executor,
  subjects: readonly Subject[],
): Promise<SubjectRecall<Subject>[]> {
  if (subjects.length === 0) return [];
  const aliases = await getProductAliases(executor, subjects);
  return lookUpSubjects(
    executor,
    subjects.map((subject) => buildKeyedSubject(subject, aliases.get(subject.barcode))),
  );
}

/** As `findSubjectRecalls`, without the possible matches. */
export function findBarcodeRecalls<Subject extends RecallSubject>(
  executor: Executor,
  subjects: readonly Subject[],
): Promise<SubjectRecall<Subject>[]> {
  return lookUpSubjects(executor, subjects.map(buildBarcodeSubject));
}

/**
 * The scan-time check, for a pack bought `today`, most urgent first. A recall is not earlier while
 * a pack already in stock, such as a frozen one, has an open match with it.
 */
export async function findProductRecalls(
  executor: Executor,
  subject: RecallSubject,
  today: CalendarDate,
): Promise<ProductRecall[]> {
  const pack = { addedDate: today, isInFreezer: false, expiryDate: null };
  const matches = await findSubjectRecalls(executor, [subject]);
  if (matches.length === 0) return [];
  const openRecallIds = await listOpenRecallIds(executor, subject.barcode);
  return matches
    .map(({ recall, kind, lots }) => ({
      recall,
      kind,
      isEarlier: isEarlierRecall(lots, pack) && !openRecallIds.includes(recall.id),
    }))
    .sort(compareByUrgency);
}
