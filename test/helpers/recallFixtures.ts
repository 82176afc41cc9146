import { recallRecordSchema } from "@api/validators/recallRecord";
import { getRecallFeedPage } from "@db/repositories/recallFeedRepository";
import { toCalendarDate } from "@domain/date/calendarDate";
import type { Recall } from "@domain/recalls/recall";
import { getMatchSection } from "@domain/recalls/recallMatch";
import { readStockCheck } from "@workflows/recalls/checkStock";
import { syncRecalls } from "@workflows/recalls/syncRecalls";

import type { TestSession } from "./createTestSession";
import { getDateIn } from "./stockFixtures";
import {
  buildLotBlock,
  buildRecallRecord,
  type RecallRecord,
} from "../../dev/providers/recallRecords";

export { buildLotBlock };

export const HOUR_MS = 3_600_000;
export const DAY_MS = 24 * HOUR_MS;
export const RECALLED_BARCODE = "3990002000016";
export const OTHER_BARCODE = "3990002000023";

/** A recall without a barcode, published `dayOffset` days from the test clock's first day. */
export function buildRecord(id: string, dayOffset = 0, fields: Partial<RecallRecord> = {}) {
  return buildRecallRecord(id, getDateIn(dayOffset), fields);
}

/** A recall of lot "a1" of `RECALLED_BARCODE`, with a use-by date 10 days after its publication. */
export function buildBarcodeRecord(id: string, dayOffset = 0, fields: Partial<RecallRecord> = {}) {
  const lot = buildLotBlock(RECALLED_BARCODE, "a1", getDateIn(dayOffset + 10));
  return buildRecord(id, dayOffset, { identification_produits: [lot], ...fields });
}

export function parseRecall(fields: Partial<RecallRecord> = {}): Recall {
  return recallRecordSchema.parse(buildRecord("r1", 0, fields));
}

/** Makes `records` the provider's whole feed, and syncs. */
export function syncFeed(session: TestSession, records: RecallRecord[]) {
  session.services.providers.rappelConso.setRecords(records);
  return syncRecalls(session);
}

function listStoredRecalls({ database }: TestSession) {
  return getRecallFeedPage(database, { category: null, searchText: "" }, null, 1000);
}

export async function listStoredRecallIds(session: TestSession): Promise<string[]> {
  return (await listStoredRecalls(session)).map(({ id }) => id);
}

export function checkStock(session: TestSession) {
  return readStockCheck(session, toCalendarDate(session.services.clock.getNow()));
}

export async function listMatchSections(session: TestSession): Promise<string[]> {
  return (await checkStock(session)).matches.map(getMatchSection);
}

export function listRecallRequests({ services }: TestSession): URL[] {
  return services.http.requests
    .map(({ url }) => new URL(url))
    .filter(({ host }) => host === "data.economie.gouv.fr");
}
