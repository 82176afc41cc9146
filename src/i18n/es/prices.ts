import type { prices as source } from "../en/prices";
import type { Translation } from "../Translation";

export const prices: Translation<typeof source> = {};
