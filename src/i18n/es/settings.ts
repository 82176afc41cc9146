import type { settings as source } from "../en/settings";
import type { Translation } from "../Translation";

export const settings: Translation<typeof source> = {};
