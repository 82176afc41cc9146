import type { RecipeSource } from "./RecipeSource";
import type { Translator } from "../translator/Translator";

export function createBundledRecipeSource(_translator: Translator): RecipeSource {
  return { suggest: async () => [] };
}
