import type { ads as source } from "../en/ads";
import type { Translation } from "../Translation";

export const ads: Translation<typeof source> = {};
