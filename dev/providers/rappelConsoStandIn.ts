import { toCalendarDate } from "@domain/date/calendarDate";
import type { Clock } from "@services/clock/Clock";

import type { ProviderStandIn, StandInResponse } from "./ProviderStandIn";
import type { RecallRecord } from "./recallRecords";
import { buildFixedRecall, buildSampleRecalls } from "./sampleRecalls";

const API_HOST = "data.economie.gouv.fr";
const DATASET_PATH = "/api/explore/v2.1/catalog/datasets/rappelconso-v2-gtin-espaces";
const DEFAULT_PAGE_SIZE = 10;
const MAX_PAGE_SIZE = 100;
const MAX_OFFSET_PLUS_LIMIT = 10_000;
const DATE_CONDITION = /^date_publication (>=|<) date'([\dT:-]+)'$/;

export type RappelConsoStandIn = ProviderStandIn & {
  /** Adds records. One with a known `numero_fiche` replaces it, as a correction does. */
  publish(...records: RecallRecord[]): void;
  /** Publishes a recall of the sample goat's cheese, dated today. */
  publishFixedRecall(): void;
  /** Removes a record with no marker, as the provider does. */
  withdraw(id: string): void;
  /** Replaces the whole feed, the samples included. */
  setRecords(records: RecallRecord[]): void;
};

function buildError(status: number, code: string, message: string): StandInResponse {
  return { status, body: { error_code: code, message } };
}

/** Returns `null` for anything but date bounds joined by AND. */
function filterRecords(records: RecallRecord[], where: string | null): RecallRecord[] | null {
  let remainingRecords = records;
  for (const condition of where?.split(/ AND /i) ?? []) {
    const [, operator, bound] = DATE_CONDITION.exec(condition) ?? [];
    if (!bound) return null;
    remainingRecords = remainingRecords.filter(({ date_publication: date }) =>
      operator === "<" ? date < bound : date >= bound,
    );
  }
  return remainingRecords;
}

function sortRecords(records: RecallRecord[], orderBy: string | null): RecallRecord[] {
  const terms = (orderBy?.split(",") ?? []).map((term) => term.trim().split(" "));
  return [...records].sort((first, second) => {
    for (const [field = "", direction] of terms) {
      const firstValue = first[field] as string | number;
      const secondValue = second[field] as string | number;
      if (firstValue === secondValue) continue;
      return (firstValue < secondValue ? -1 : 1) * (direction === "desc" ? -1 : 1);
    }
    return 0;
  });
}

function selectFields(records: RecallRecord[], select: string | null): unknown[] {
  if (select === null) return records;
  const fields = select.split(",").map((field) => field.trim());
  return records.map((record) =>
    Object.fromEntries(fields.map((field) => [field, record[field] ?? null])),
  );
}

function runQuery(allRecords: RecallRecord[], { pathname, searchParams }: URL): StandInResponse {
  const isExport = pathname === `${DATASET_PATH}/exports/json`;
  if (!isExport && pathname !== `${DATASET_PATH}/records`) {
    return buildError(404, "NotFoundResource", `Unknown resource ${pathname}`);
  }
  const records = filterRecords(allRecords, searchParams.get("where"));
  if (!records) return buildError(400, "ODSQLSyntaxError", "Unsupported where parameter");

  const offset = Number(searchParams.get("offset") ?? 0);
  const requestedLimit = Number(searchParams.get("limit") ?? (isExport ? -1 : DEFAULT_PAGE_SIZE));
  const maxLimit = isExport ? Infinity : MAX_PAGE_SIZE;
  const limit = requestedLimit === -1 ? maxLimit : requestedLimit;
  const isCapped = !isExport || offset > 0;
  if (limit > maxLimit || (isCapped && offset + limit > MAX_OFFSET_PLUS_LIMIT)) {
    return buildError(400, "InvalidRESTParameterError", `Invalid limit ${requestedLimit}`);
  }
  const page = sortRecords(records, searchParams.get("order_by")).slice(offset, offset + limit);
  const results = selectFields(page, searchParams.get("select"));
  return { status: 200, body: isExport ? results : { total_count: records.length, results } };
}

/** Serves `/records` and `/exports/json` of the Explore API, with its limits. */
export function createRappelConsoStandIn(clock: Clock): RappelConsoStandIn {
  const getToday = () => toCalendarDate(clock.getNow());
  const recordsById = new Map<string, RecallRecord>();

  function publish(records: RecallRecord[]): void {
    for (const record of records) recordsById.set(record.numero_fiche, record);
  }

  publish(buildSampleRecalls(getToday()));
  return {
    handleRequest: (url) =>
      url.host === API_HOST ? runQuery([...recordsById.values()], url) : null,
    publish: (...records) => publish(records),
    publishFixedRecall: () => publish([buildFixedRecall(getToday())]),
    withdraw: (id) => void recordsById.delete(id),
    setRecords(records) {
      recordsById.clear();
      publish(records);
    },
  };
}
