import type { FoodId } from "../catalog/foods";

/**
 * For a stocked food, the recipe ingredients that it can replace besides its catalog lineage.
 * An item named only "Chicken" would otherwise match no recipe, since recipes name a cut.
 */
export const SUBSTITUTIONS: Partial<Record<FoodId, readonly FoodId[]>> = {
  beef: ["beef_steak", "stewing_beef"],
  bread: ["baguette", "sliced_bread"],
  burger_patty: ["minced_beef"],
  chard: ["spinach"],
  cheddar: ["emmental", "comte"],
  cheese: ["emmental", "comte", "cheddar"],
  chicken: ["chicken_breast", "chicken_thigh"],
  cider_vinegar: ["wine_vinegar"],
  cod: ["hake"],
  comte: ["emmental", "cheddar"],
  cream: ["creme_fraiche"],
  emmental: ["comte", "cheddar"],
  grated_cheese: ["comte", "cheddar"],
  gruyere: ["emmental", "comte", "cheddar"],
  haddock: ["cod", "hake"],
  hake: ["cod"],
  hard_cheese: ["emmental", "comte", "cheddar"],
  onion: ["red_onion", "shallot"],
  pollock: ["cod", "hake"],
  pork: ["pork_chop", "pork_tenderloin"],
  rice: ["risotto_rice"],
  stock: ["beef_stock", "chicken_stock"],
  sugar: ["brown_sugar"],
  tomato: ["cherry_tomato"],
  vinegar: ["wine_vinegar", "cider_vinegar"],
  white_fish: ["cod", "hake"],
  wine_vinegar: ["cider_vinegar"],
  yogurt: ["greek_yogurt"],
};
