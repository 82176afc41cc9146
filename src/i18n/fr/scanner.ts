import type { scanner as source } from "../en/scanner";
import type { Translation } from "../Translation";

export const scanner: Translation<typeof source> = {};
