import type { SyncWindow } from "@domain/recalls/recallSync";
import type { HttpService } from "@services/http/HttpService";

import { sendGetRequest } from "./httpClient";
import { RECALL_FIELDS } from "./validators/recallRecord";

// The export has no row limit. Paging `/records` by offset would skip rows as the feed changes.
const EXPORT_URL =
  "https://data.economie.gouv.fr/api/explore/v2.1/catalog/datasets/rappelconso-v2-gtin-espaces/exports/json";
const TIMEOUT_MS = 30_000;

/** The provider could not be reached, refused the request, or sent an unusable body. */
export class RecallRequestError extends Error {
  override name = "RecallRequestError";
}

function buildCondition({ startDate, endDate }: SyncWindow): string {
  const lowerBound = `date_publication >= date'${startDate}'`;
  return endDate === null ? lowerBound : `${lowerBound} AND date_publication < date'${endDate}'`;
}

/**
 * Fetches every record published in `window`, newest first. The records are not validated, so that
 * the caller can do it in batches. The request holds nothing but dates.
 */
export async function fetchRecallRecords(
  http: HttpService,
  window: SyncWindow,
  signal: AbortSignal,
): Promise<unknown[]> {
  const params = {
    select: RECALL_FIELDS.join(","),
    where: buildCondition(window),
    order_by: "date_publication desc, id desc",
  };
  const { status, data } = await sendGetRequest(http, EXPORT_URL, {
    params,
    timeoutMs: TIMEOUT_MS,
    signal,
  }).catch((error: unknown) => {
    throw new RecallRequestError(`Request for "${params.where}" failed`, { cause: error });
  });
  if (status !== 200) throw new RecallRequestError(`Expected HTTP 200; received ${status}`);
  // axios leaves a body that is not complete JSON as a string.
  if (!Array.isArray(data)) throw new RecallRequestError("The response body is not a JSON array");
  return data;
}
