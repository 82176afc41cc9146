import type { validation as source } from "../en/validation";
import type { Translation } from "../Translation";

export const validation: Translation<typeof source> = {};
