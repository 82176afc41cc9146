import type { home as source } from "../en/home";
import type { Translation } from "../Translation";

export const home: Translation<typeof source> = {};
