import type { recipes as source } from "../en/recipes";
import type { Translation } from "../Translation";

export const recipes: Translation<typeof source> = {};
