import type { Language } from "@data/vocabulary";
import type { Recipe } from "@domain/recipes/recipe";

export interface RecipeSource {
  /**
   * Resolves to recipes with titles in `language`, the most relevant first, and rejects when the
   * source is unreachable. `names` are generic English food names, such as "Eggs": a source never
   * receives an item's own name, brand, barcode or date, nor the profile.
   */
  suggest(names: string[], language: Language): Promise<Recipe[]>;
}
