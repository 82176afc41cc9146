import {
  fetchProduct,
  type ProductAnswer,
  type ProductFetchResult,
} from "@api/openFoodFactsClient";
import { getProfile } from "@db/repositories/profileRepository";
import { listProviderCodes } from "@domain/barcode/upcE";
import type { LookupActivity } from "@domain/product/lookupState";

import { LookupRateLimiter } from "./LookupRateLimiter";
import { downloadProductPhoto, saveLookupAnswer } from "./saveLookupAnswer";
import { defineSessionState, type Session } from "../session";

type LookupResult = Exclude<ProductFetchResult, { status: "busy" }>;

const FIRST_BUSY_PAUSE_MS = 15_000;
const MAX_BUSY_PAUSE_MS = 120_000;

function isAnswer(result: LookupResult): result is ProductAnswer {
  return result.status === "found" || result.status === "not_found";
}

/** Runs at most one lookup per barcode, under the provider's rate limit, and stores the answers. */
class LookupQueue {
  private readonly session: Session;
  private readonly rateLimiter: LookupRateLimiter;
  private readonly runningLookups = new Map<string, Promise<void>>();
  private readonly activities = new Map<string, LookupActivity>();
  private readonly listeners = new Set<() => void>();

  constructor(session: Session) {
    this.session = session;
    this.rateLimiter = new LookupRateLimiter(session.services.clock);
    session.signal.addEventListener("abort", () => this.rateLimiter.close());
  }

  /** Resolves when the lookup ends. It never rejects: a failure is reported as an activity. */
  enqueue(barcode: string): Promise<void> {
    const lookup =
      this.runningLookups.get(barcode) ??
      this.runLookup(barcode)
        .catch((): LookupActivity => "failed")
        .then((finalActivity) => {
          this.runningLookups.delete(barcode);
          this.setActivity(barcode, finalActivity);
        });
    this.runningLookups.set(barcode, lookup);
    return lookup;
  }

  /** Serves `barcode` first until the returned function is called. */
  prioritize(barcode: string): () => void {
    return this.rateLimiter.prioritize(barcode);
  }

  getActivity(barcode: string): LookupActivity {
    return this.activities.get(barcode) ?? "idle";
  }

  /** Calls `listener` when any activity changes. Returns the unsubscribe function. */
  subscribe(listener: () => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  private async runLookup(barcode: string): Promise<LookupActivity> {
    const result = await this.fetchUnderAnyCode(barcode);
    if (!isAnswer(result)) return result.status === "unreachable" ? "unreachable" : "failed";
    await saveLookupAnswer(this.session, barcode, result);
    if (result.status === "found") await downloadProductPhoto(this.session, barcode, result.facts);
    return "idle";
  }

  private async fetchUnderAnyCode(barcode: string): Promise<LookupResult> {
    for (const code of listProviderCodes(barcode)) {
      const firstResult = await this.fetchUntilAccepted(barcode, code);
      const result = isAnswer(firstResult)
        ? firstResult
        : await this.fetchUntilAccepted(barcode, code);
      if (result.status !== "not_found") return result;
    }
    return { status: "not_found" };
  }

  /** Repeats the request, with exponential backoff, for as long as the provider is busy. */
  private async fetchUntilAccepted(barcode: string, code: string): Promise<LookupResult> {
    const { services, database, signal } = this.session;
    const canSend = () => services.network.isOnline() && !signal.aborted;

    for (let busyCount = 0; canSend(); busyCount++) {
      const permit = this.rateLimiter.acquire(barcode);
      if (busyCount > 0) this.setActivity(barcode, "busy");
      else if (this.rateLimiter.isWaiting(barcode)) this.setActivity(barcode, "queued");
      await permit;
      if (!canSend()) break;
      if (busyCount === 0) this.setActivity(barcode, "fetching");

      const { language } = await getProfile(database);
      const result = await fetchProduct(services.http, code, language, signal);
      if (result.status !== "busy") return result;
      this.rateLimiter.pauseRequests(
        Math.min(FIRST_BUSY_PAUSE_MS * 2 ** busyCount, MAX_BUSY_PAUSE_MS),
      );
    }
    return { status: "unreachable" };
  }

  private setActivity(barcode: string, activity: LookupActivity): void {
    if (activity === "idle") this.activities.delete(barcode);
    else this.activities.set(barcode, activity);
    for (const listener of this.listeners) listener();
  }
}

export const getLookupQueue = defineSessionState((session) => new LookupQueue(session));
