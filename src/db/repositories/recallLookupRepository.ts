import type { CalendarDate } from "@domain/date/calendarDate";
import type { FeedRecall, RecallLot } from "@domain/recalls/recall";
import {
  compareByUrgency,
  isEarlierRecall,
  type MatchKind,
  type ProductRecall,
  type RecallSubject,
} from "@domain/recalls/recallMatch";
import { matchSubjects, prepareSubject, selectConcernedLots } from "@domain/recalls/recallMatcher";

import type { Executor } from "../Database";
import {
  FEED_RECALL_COLUMNS,
  recallCandidateRowSchema,
  recallWithLotsRowSchema,
} from "../schemas/recallRows";
import { JSON_LIST, selectRows } from "../statements";

/** The tables that `findProductRecalls` reads. Details and keys change only with their recall. */
export const RECALL_LOOKUP_TABLES = ["recalls"] as const;

type SubjectRecall<Subject> = {
  subject: Subject;
  recall: FeedRecall;
  kind: MatchKind;
  lots: RecallLot[];
};

/** Finds the recalls that concern each of `subjects`, in at most two indexed queries. */
export async function findSubjectRecalls<Subject extends RecallSubject>(
  executor: Executor,
  subjects: readonly Subject[],
): Promise<SubjectRecall<Subject>[]> {
  const preparedSubjects = subjects.map(prepareSubject);
  const candidates = await selectRows(
    executor,
    recallCandidateRowSchema,
    `SELECT recall_id, lookup_keys, criteria FROM (
       SELECT recall_id, json_group_array(lookup_key) AS lookup_keys FROM recall_keys
       WHERE lookup_key IN ${JSON_LIST} GROUP BY +recall_id
     ) JOIN recall_details USING (recall_id)`,
    [JSON.stringify(preparedSubjects.flatMap(({ keys }) => keys))],
  );
  const matches = matchSubjects(preparedSubjects, candidates);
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

/**
 * The scan-time check, for a pack bought `today`. Open recalls come before earlier ones, then
 * barcode matches before possible ones, then the newest.
 */
export async function findProductRecalls(
  executor: Executor,
  subject: RecallSubject,
  today: CalendarDate,
): Promise<ProductRecall[]> {
  const pack = { addedDate: today, isInFreezer: false, expiryDate: null };
  const matches = await findSubjectRecalls(executor, [subject]);
  return matches
    .map(({ recall, kind, lots }) => ({ recall, kind, isEarlier: isEarlierRecall(lots, pack) }))
    .sort(compareByUrgency);
}
