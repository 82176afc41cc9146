import type { PreviewApp } from "./PreviewApp";

/** Saves the screen as `stateName` once it stops changing. */
type Capture = (stateName: string) => Promise<void>;

/**
 * What a module in e2e/screenshots exports as `scenarios`. Each function starts on an empty
 * database. One that never calls `capture` is captured at its end, under its key.
 */
export type Scenarios = Record<string, (app: PreviewApp, capture: Capture) => Promise<unknown>>;
