import type { HttpService } from "@services/http/HttpService";
import type { NetworkService } from "@services/network/NetworkService";
import axios, {
  AxiosError,
  CanceledError,
  type AxiosAdapter,
  type AxiosResponse,
  type InternalAxiosRequestConfig,
} from "axios";

import type { ProviderStandIn, StandInResponse } from "../providers/ProviderStandIn";

/** Replaces the providers' answer: a response, or a failure with no response. */
export type RequestOutcome = StandInResponse | "networkError" | "timeout";

type Interceptor = { urlPart: string; outcome: RequestOutcome; remainingCount: number };

export type HttpStandIn = HttpService & {
  adapter: AxiosAdapter;
  /** Every request so far, including those that failed or were made offline. */
  requests: { url: string; headers: Record<string, unknown> }[];
  /** Answers the next `count` requests whose URL contains `urlPart` (default: all of them). */
  intercept(outcome: RequestOutcome, filter?: { urlPart?: string; count?: number }): void;
  clearInterceptors(): void;
  /** Keeps requests whose URL contains `urlPart` pending until `releaseRequests` or an abort. */
  holdRequests(urlPart?: string): void;
  releaseRequests(): void;
};

function encodeBody(body: unknown, { responseType }: InternalAxiosRequestConfig): unknown {
  const isBinary = body instanceof Uint8Array;
  const content = isBinary || typeof body === "string" ? body : JSON.stringify(body);
  if (responseType !== "arraybuffer") return content;
  return Uint8Array.from(typeof content === "string" ? new TextEncoder().encode(content) : content)
    .buffer;
}

/** An axios adapter that routes each request to the stand-in of its provider. */
export function createHttpStandIn(
  providers: ProviderStandIn[],
  network: NetworkService,
): HttpStandIn {
  const requests: HttpStandIn["requests"] = [];
  const releaseCallbacks: (() => void)[] = [];
  let interceptors: Interceptor[] = [];
  let heldUrlPart: string | null = null;

  function waitForRelease(config: InternalAxiosRequestConfig) {
    return new Promise<void>((resolve, reject) => {
      releaseCallbacks.push(resolve);
      config.signal?.addEventListener?.("abort", () => reject(new CanceledError()));
    });
  }

  async function getOutcome(url: string): Promise<RequestOutcome> {
    if (!network.isOnline()) return "networkError";
    const interceptor = interceptors.findLast(
      ({ urlPart, remainingCount }) => remainingCount > 0 && url.includes(urlPart),
    );
    if (interceptor) {
      interceptor.remainingCount -= 1;
      return interceptor.outcome;
    }
    for (const provider of providers) {
      const response = provider.handleRequest(new URL(url));
      if (response) return response;
    }
    return "networkError";
  }

  async function sendRequest(config: InternalAxiosRequestConfig): Promise<AxiosResponse> {
    const url = axios.getUri(config);
    requests.push({ url, headers: config.headers.toJSON() });
    if (heldUrlPart !== null && url.includes(heldUrlPart)) await waitForRelease(config);

    const outcome = await getOutcome(url);
    if (outcome === "networkError") throw new AxiosError("Network Error", "ERR_NETWORK", config);
    if (outcome === "timeout") {
      throw new AxiosError(`timeout of ${config.timeout}ms exceeded`, "ECONNABORTED", config);
    }
    const { status, body, headers = {} } = outcome;
    return { status, statusText: "", headers, data: encodeBody(body, config), config };
  }

  return {
    adapter: sendRequest,
    userAgent: "Cellier/0.0.0 (stand-in)",
    requests,
    intercept(outcome, { urlPart = "", count = Infinity } = {}) {
      interceptors.push({ urlPart, outcome, remainingCount: count });
    },
    clearInterceptors() {
      interceptors = [];
    },
    holdRequests(urlPart = "") {
      heldUrlPart = urlPart;
    },
    releaseRequests() {
      heldUrlPart = null;
      for (const release of releaseCallbacks.splice(0)) release();
    },
  };
}
