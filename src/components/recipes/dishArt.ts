import baguetteBread from "@iconify-icons/fluent-emoji-flat/baguette-bread";
import bowlWithSpoon from "@iconify-icons/fluent-emoji-flat/bowl-with-spoon";
import burrito from "@iconify-icons/fluent-emoji-flat/burrito";
import cookedRice from "@iconify-icons/fluent-emoji-flat/cooked-rice";
import cooking from "@iconify-icons/fluent-emoji-flat/cooking";
import cupWithStraw from "@iconify-icons/fluent-emoji-flat/cup-with-straw";
import curryRice from "@iconify-icons/fluent-emoji-flat/curry-rice";
import custard from "@iconify-icons/fluent-emoji-flat/custard";
import cutOfMeat from "@iconify-icons/fluent-emoji-flat/cut-of-meat";
import fish from "@iconify-icons/fluent-emoji-flat/fish";
import fondue from "@iconify-icons/fluent-emoji-flat/fondue";
import frenchFries from "@iconify-icons/fluent-emoji-flat/french-fries";
import greenSalad from "@iconify-icons/fluent-emoji-flat/green-salad";
import hamburger from "@iconify-icons/fluent-emoji-flat/hamburger";
import iceCream from "@iconify-icons/fluent-emoji-flat/ice-cream";
import pancakes from "@iconify-icons/fluent-emoji-flat/pancakes";
import pie from "@iconify-icons/fluent-emoji-flat/pie";
import pizza from "@iconify-icons/fluent-emoji-flat/pizza";
import potOfFood from "@iconify-icons/fluent-emoji-flat/pot-of-food";
import poultryLeg from "@iconify-icons/fluent-emoji-flat/poultry-leg";
import sandwich from "@iconify-icons/fluent-emoji-flat/sandwich";
import shallowPanOfFood from "@iconify-icons/fluent-emoji-flat/shallow-pan-of-food";
import shortcake from "@iconify-icons/fluent-emoji-flat/shortcake";
import shrimp from "@iconify-icons/fluent-emoji-flat/shrimp";
import spaghetti from "@iconify-icons/fluent-emoji-flat/spaghetti";
import steamingBowl from "@iconify-icons/fluent-emoji-flat/steaming-bowl";

import type { ColorName } from "@constants/theme";
import type { DishIllustration } from "@data/recipes/recipeDefinition";
import type { Recipe } from "@domain/recipes/recipe";

import type { IllustrationSource } from "../media/Illustration";

const DISH_ICONS: Record<DishIllustration, IllustrationSource> = {
  bowl: bowlWithSpoon,
  bread: baguetteBread,
  burger: hamburger,
  cake: shortcake,
  casserole: shallowPanOfFood,
  curry: curryRice,
  custard,
  drink: cupWithStraw,
  fish,
  fondue,
  noodles: steamingBowl,
  paella: shallowPanOfFood,
  pancakes,
  pasta: spaghetti,
  pie,
  pizza,
  potato: frenchFries,
  poultry: poultryLeg,
  rice: cookedRice,
  roast: shallowPanOfFood,
  salad: greenSalad,
  sandwich,
  shellfish: shrimp,
  skillet: cooking,
  soup: potOfFood,
  steak: cutOfMeat,
  stew: potOfFood,
  sundae: iceCream,
  wrap: burrito,
};

const TINTS = ["accentTint", "warningTint", "primaryTint"] as const;

/** The tint follows the id, so that a recipe keeps its colour on every screen. */
export function getDishArt({ id, illustration }: Recipe): {
  icon: IllustrationSource;
  tint: ColorName;
} {
  return { icon: DISH_ICONS[illustration], tint: TINTS[id % TINTS.length] ?? TINTS[0] };
}
