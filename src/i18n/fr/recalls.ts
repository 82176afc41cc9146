import type { recalls as source } from "../en/recalls";
import type { Translation } from "../Translation";

export const recalls: Translation<typeof source> = {};
