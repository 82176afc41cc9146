import type { upkeep as source } from "../en/upkeep";
import type { Translation } from "../Translation";

export const upkeep: Translation<typeof source> = {};
