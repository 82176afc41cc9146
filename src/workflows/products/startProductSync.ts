import { Mutex } from "async-mutex";

import { listPendingBarcodes } from "@db/repositories/productRepository";

import { analyzeStoredProducts } from "./analyzeStoredProducts";
import { getLookupQueue } from "./LookupQueue";
import type { Session } from "../session";

/** A phone can report a connection that carries no traffic, and then signals no recovery. */
const RETRY_INTERVAL_MS = 5 * 60_000;

async function resumePendingLookups(session: Session): Promise<void> {
  if (!session.services.network.isOnline()) return;
  const queue = getLookupQueue(session);
  for (const barcode of await listPendingBarcodes(session.database)) void queue.enqueue(barcode);
}

/**
 * Resumes unanswered lookups now, on reconnect, on foreground and every 5 minutes, and analyses
 * products that lack a current analysis. Returns the function that stops it.
 */
export function startProductSync(session: Session): () => void {
  const { appState, clock, network } = session.services;
  const analysisMutex = new Mutex();
  let lastResumeTime = 0;

  // A failure leaves products pending, which the screens show, and the next trigger retries.
  const ignoreFailure = () => undefined;

  function runAnalysis() {
    analysisMutex.runExclusive(() => analyzeStoredProducts(session)).catch(ignoreFailure);
  }

  function resumeLookups() {
    lastResumeTime = clock.getNow().getTime();
    resumePendingLookups(session).catch(ignoreFailure);
  }

  function resumeLookupsIfDue() {
    if (Math.abs(clock.getNow().getTime() - lastResumeTime) >= RETRY_INTERVAL_MS) resumeLookups();
  }

  // Restoring a backup replaces the products, without their analyses, together with the profile.
  // Reacting to `products` alone would scan the whole table after every lookup.
  function handleCommit(changedTables: string[]) {
    if (!changedTables.includes("products") || !changedTables.includes("profile")) return;
    runAnalysis();
    resumeLookups();
  }

  const unsubscribeFunctions = [
    network.subscribe(resumeLookups),
    appState.subscribeToForeground(resumeLookups),
    clock.subscribe(resumeLookupsIfDue),
    session.database.subscribe(["products", "profile"], handleCommit),
  ];
  runAnalysis();
  resumeLookups();
  return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
}
