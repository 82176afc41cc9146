import type { Session } from "@workflows/session";

import { createRequiredContext } from "./createRequiredContext";

export const [SessionContext, useSession] = createRequiredContext<Session>("SessionContext");
