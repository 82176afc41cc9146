import { BREAKFAST_BOWLS } from "./breakfast/bowls";
import { EGG_BREAKFASTS } from "./breakfast/eggs";
import { PANCAKES_AND_TOAST } from "./breakfast/pancakesAndToast";
import { CAKES } from "./desserts/cakes";
import { CREAM_DESSERTS } from "./desserts/creams";
import { FRUIT_DESSERTS } from "./desserts/fruit";
import { BEEF_AND_LAMB_DISHES } from "./mains/beefAndLamb";
import { CHICKEN_DISHES } from "./mains/chicken";
import { CUTLETS_AND_STEAKS } from "./mains/cutlets";
import { FISH_DISHES } from "./mains/fish";
import { GRATINS } from "./mains/gratins";
import { PASTA_DISHES } from "./mains/pasta";
import { PLANT_PROTEIN_DISHES } from "./mains/plantProteins";
import { PORK_DISHES } from "./mains/pork";
import { QUICK_SUPPERS } from "./mains/quickSuppers";
import { RICE_DISHES } from "./mains/rice";
import { SEAFOOD_DISHES } from "./mains/seafood";
import { SAVOURY_TARTS } from "./mains/tarts";
import { USE_IT_UP_DISHES } from "./mains/useItUp";
import { VEGETABLE_PAN_DISHES } from "./mains/vegetablePans";
import { VEGETABLE_STEWS } from "./mains/vegetableStews";
import type { Course, RecipeDefinition } from "./recipeDefinition";
import { CHEESE_SALADS } from "./salads/cheese";
import { MAIN_COURSE_SALADS } from "./salads/mainCourse";
import { VEGETABLE_SALADS } from "./salads/vegetable";
import { VEGETABLE_SIDES } from "./sides/vegetables";
import { HEARTY_SOUPS } from "./soups/hearty";
import { LIGHT_SOUPS } from "./soups/light";
import { SMOOTH_SOUPS } from "./soups/smooth";

/** About 200 kB of text: outside tests, import it only through `loadRecipeCollection`. */
export const RECIPES_BY_COURSE: Record<Course, RecipeDefinition[]> = {
  main: [
    ...VEGETABLE_STEWS,
    ...VEGETABLE_PAN_DISHES,
    ...PLANT_PROTEIN_DISHES,
    ...SAVOURY_TARTS,
    ...GRATINS,
    ...PASTA_DISHES,
    ...QUICK_SUPPERS,
    ...RICE_DISHES,
    ...CHICKEN_DISHES,
    ...CUTLETS_AND_STEAKS,
    ...PORK_DISHES,
    ...BEEF_AND_LAMB_DISHES,
    ...FISH_DISHES,
    ...SEAFOOD_DISHES,
    ...USE_IT_UP_DISHES,
  ],
  salad: [...VEGETABLE_SALADS, ...CHEESE_SALADS, ...MAIN_COURSE_SALADS],
  soup: [...SMOOTH_SOUPS, ...HEARTY_SOUPS, ...LIGHT_SOUPS],
  side: [...VEGETABLE_SIDES],
  breakfast: [...EGG_BREAKFASTS, ...PANCAKES_AND_TOAST, ...BREAKFAST_BOWLS],
  dessert: [...CAKES, ...CREAM_DESSERTS, ...FRUIT_DESSERTS],
};
