import type { safety as source } from "../en/safety";
import type { Translation } from "../Translation";

export const safety: Translation<typeof source> = {};
