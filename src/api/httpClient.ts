import axios, { type AxiosRequestConfig, type AxiosResponse } from "axios";

import type { HttpService } from "@services/http/HttpService";

const OPEN_FACTS_DOMAINS = [
  "openfoodfacts.org",
  "openbeautyfacts.org",
  "openpetfoodfacts.org",
  "openproductsfacts.org",
];

/** The only hosts that the app contacts. */
const PROVIDER_HOSTS = [
  ...OPEN_FACTS_DOMAINS.flatMap((domain) => [`world.${domain}`, `images.${domain}`]),
  "data.economie.gouv.fr",
  "rappel.conso.gouv.fr",
];

/** A prefix test, since URL parsers disagree on the host of malformed input. */
export function isProviderUrl(url: string): boolean {
  return PROVIDER_HOSTS.some((host) => url.startsWith(`https://${host}/`));
}

type GetOptions = Pick<AxiosRequestConfig, "params" | "responseType"> & {
  timeoutMs: number;
  signal: AbortSignal;
};

/**
 * The app's one way to the network. Resolves for every HTTP status. Rejects on a transport
 * failure, after `timeoutMs`, when `signal` aborts, and for a `url` outside `PROVIDER_HOSTS`.
 */
export async function sendGetRequest(
  http: HttpService,
  url: string,
  { timeoutMs, signal, ...config }: GetOptions,
): Promise<AxiosResponse<unknown>> {
  if (!isProviderUrl(url)) throw new Error(`url must be on a provider host; received "${url}"`);

  // iOS applies `timeout` to idle time only, so the deadline is also enforced by aborting.
  const abortController = new AbortController();
  const abortRequest = () => abortController.abort();
  const deadlineTimer = setTimeout(abortRequest, timeoutMs);
  signal.addEventListener("abort", abortRequest);
  if (signal.aborted) abortRequest();
  try {
    return await axios.get(url, {
      ...config,
      adapter: http.adapter,
      // `no-store` keeps scanned barcodes out of the platform's plaintext HTTP cache.
      headers: http.userAgent ? { "User-Agent": http.userAgent, "Cache-Control": "no-store" } : {},
      signal: abortController.signal,
      timeout: timeoutMs,
      validateStatus: null,
    });
  } finally {
    clearTimeout(deadlineTimer);
    signal.removeEventListener("abort", abortRequest);
  }
}
