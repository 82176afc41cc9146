import { BAKING_GOODS } from "./aisles/bakingGoods";
import { BERRIES_AND_TROPICAL_FRUIT } from "./aisles/berriesAndTropicalFruit";
import { BREADS } from "./aisles/breads";
import { BREAKFAST_FOODS } from "./aisles/breakfastFoods";
import { CAKES } from "./aisles/cakes";
import { CANNED_FOODS } from "./aisles/cannedFoods";
import { CANNED_VEGETABLES } from "./aisles/cannedVegetables";
import { CHILLED_FOODS } from "./aisles/chilledFoods";
import { DELI } from "./aisles/deli";
import { DRIED_HERBS } from "./aisles/driedHerbs";
import { FISH } from "./aisles/fish";
import { FRESH_HERBS } from "./aisles/freshHerbs";
import { FROZEN_FOODS } from "./aisles/frozenFoods";
import { GARDEN_VEGETABLES } from "./aisles/gardenVegetables";
import { HARD_CHEESES } from "./aisles/hardCheeses";
import { HOT_AND_ALCOHOLIC_DRINKS } from "./aisles/hotAndAlcoholicDrinks";
import { HOUSEHOLD_GOODS } from "./aisles/householdGoods";
import { LEAFY_VEGETABLES } from "./aisles/leafyVegetables";
import { MILK_AND_EGGS } from "./aisles/milkAndEggs";
import { NUTS_AND_DRIED_FRUIT } from "./aisles/nutsAndDriedFruit";
import { OILS_AND_VINEGARS } from "./aisles/oilsAndVinegars";
import { ORCHARD_FRUIT } from "./aisles/orchardFruit";
import { OTHER_GOODS } from "./aisles/otherGoods";
import { PASTA_AND_RICE } from "./aisles/pastaAndRice";
import { POULTRY } from "./aisles/poultry";
import { PREPARED_MEALS } from "./aisles/preparedMeals";
import { PULSES } from "./aisles/pulses";
import { RED_MEAT } from "./aisles/redMeat";
import { ROOT_VEGETABLES } from "./aisles/rootVegetables";
import { SAUCES } from "./aisles/sauces";
import { SHELLFISH } from "./aisles/shellfish";
import { SNACKS } from "./aisles/snacks";
import { SOFT_CHEESES } from "./aisles/softCheeses";
import { SOFT_DRINKS } from "./aisles/softDrinks";
import { SPICES } from "./aisles/spices";
import { TOILETRIES } from "./aisles/toiletries";

/** Keys are stored in the database, so an id is never renamed or removed. */
export const FOOD_DEFINITIONS = {
  ...ORCHARD_FRUIT,
  ...BERRIES_AND_TROPICAL_FRUIT,
  ...LEAFY_VEGETABLES,
  ...ROOT_VEGETABLES,
  ...GARDEN_VEGETABLES,
  ...FRESH_HERBS,
  ...POULTRY,
  ...RED_MEAT,
  ...DELI,
  ...FISH,
  ...SHELLFISH,
  ...MILK_AND_EGGS,
  ...HARD_CHEESES,
  ...SOFT_CHEESES,
  ...CHILLED_FOODS,
  ...PREPARED_MEALS,
  ...BREADS,
  ...CAKES,
  ...FROZEN_FOODS,
  ...PASTA_AND_RICE,
  ...PULSES,
  ...CANNED_VEGETABLES,
  ...CANNED_FOODS,
  ...BAKING_GOODS,
  ...BREAKFAST_FOODS,
  ...NUTS_AND_DRIED_FRUIT,
  ...SNACKS,
  ...OILS_AND_VINEGARS,
  ...SAUCES,
  ...SPICES,
  ...DRIED_HERBS,
  ...SOFT_DRINKS,
  ...HOT_AND_ALCOHOLIC_DRINKS,
  ...TOILETRIES,
  ...HOUSEHOLD_GOODS,
  ...OTHER_GOODS,
};
