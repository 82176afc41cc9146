import type { data as source } from "../en/data";
import type { Translation } from "../Translation";

export const data: Translation<typeof source> = {};
