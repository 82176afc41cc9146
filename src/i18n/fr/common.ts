import type { common as source } from "../en/common";
import type { Translation } from "../Translation";

export const common: Translation<typeof source> = {};
