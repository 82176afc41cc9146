import { fetchRecallRecords, RecallRequestError } from "@api/rappelConsoClient";
import { recallIdSchema, recallRecordSchema } from "@api/validators/recallRecord";
import { saveRecalls } from "@db/repositories/recallRepository";
import type { CalendarDate } from "@domain/date/calendarDate";
import type { SyncWindow } from "@domain/recalls/recallSync";

import type { Session } from "../session";

/** Keeps validating and storing one batch, with a WAL checkpoint, to about 50 ms without a JIT. */
const BATCH_SIZE = 16;

/**
 * Fetches `window` whole, then stores its valid records in batches that yield. Returns the id of
 * every record received: one that is invalid is skipped, but it has not been withdrawn.
 */
export async function storeRecallWindow(
  { database, services, signal }: Session,
  window: SyncWindow,
  unseenStartDate: CalendarDate,
): Promise<string[]> {
  const records = await fetchRecallRecords(services.http, window, signal);
  await services.clock.sleep(0);
  const receivedIds: string[] = [];
  let validCount = 0;
  for (let offset = 0; offset < records.length; offset += BATCH_SIZE) {
    const batch = records.slice(offset, offset + BATCH_SIZE);
    const recalls = batch.flatMap((record) => recallRecordSchema.safeParse(record).data ?? []);
    await database.runInTransaction((transaction) =>
      saveRecalls(transaction, recalls, unseenStartDate),
    );
    validCount += recalls.length;
    receivedIds.push(
      ...batch.flatMap((record) => recallIdSchema.safeParse(record).data?.numero_fiche ?? []),
    );
    await services.clock.sleep(0);
  }
  if (records.length > 1 && validCount === 0) {
    throw new RecallRequestError(`None of the ${records.length} records received is valid`);
  }
  return receivedIds;
}
