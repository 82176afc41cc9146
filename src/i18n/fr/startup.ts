import type { startup as source } from "../en/startup";
import type { Translation } from "../Translation";

export const startup: Translation<typeof source> = {};
