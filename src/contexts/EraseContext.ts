import type { Session } from "@workflows/session";

import { createRequiredContext } from "./createRequiredContext";

/** Erases all data and starts the app again. `populate` fills the new database first. */
export type EraseAndRestart = (populate?: (session: Session) => Promise<void>) => void;

export const [EraseContext, useEraseAndRestart] =
  createRequiredContext<EraseAndRestart>("EraseContext");
