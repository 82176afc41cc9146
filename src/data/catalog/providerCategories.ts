import type { FoodForm } from "./foodDefinition";
import {
  BAKERY,
  CHILLED_DRINKS,
  CHILLED_GROCERY,
  CHILLED_PRODUCE,
  DAIRY,
  DRINKS,
  FRESH_MEAT,
  FROZEN,
  GROCERY,
  HOUSEHOLD,
  HYGIENE,
  OTHER,
  type Storage,
} from "./storage";

/** Many tags are untranslated or free text, so forms are read from their spelling. */
export const TAG_FORM_PATTERNS: { form: FoodForm; pattern: RegExp }[] = [
  { form: "frozen", pattern: /frozen|surgel|congelad|tiefkuhl|tiefgefr|diepvries|helados/ },
  {
    form: "canned",
    pattern: /canned|tinned|conserv[ae]|konserve|in-(olive-|sunflower-)?oil|in-syrup|pickle|uht/,
  },
  { form: "dried", pattern: /dried|dehydrated|(?<!liquid-and-)powder|:spices$/ },
  { form: "smoked", pattern: /smoked/ },
  { form: "prepared", pattern: /:meals$|-dishes$|breaded|cooked-|-preparations$/ },
  { form: "imitation", pattern: /substitutes$|alternatives$|analogues$/ },
  { form: "fresh", pattern: /:fresh-|refrigerated|-frais$|fraiches/ },
];

/**
 * The first rule that lists one of a product's tags gives its aisle. A product carries all the
 * ancestors of its categories, so an exception precedes its rule: crispbreads precede breads.
 */
export const TAG_RULES: { storage: Storage; tags: string }[] = [
  { storage: OTHER, tags: "pet-food dog-and-cat-food cat-food dog-food open-pet-food-facts" },
  { storage: HOUSEHOLD, tags: "detergents cleaning-products household-products" },
  { storage: HYGIENE, tags: "hygiene hair face body makeup soaps open-beauty-facts" },
  { storage: FROZEN, tags: "ice-creams-and-sorbets ice-creams sorbets fries" },
  {
    storage: GROCERY,
    tags: `baby-foods canned-foods dried-products dried-meals soups instant-noodles rusks toasts
      crispbreads toasted-bread-rolls bread-crumbs croutons breadsticks puffed-cereal-cakes
      condensed-milks evaporated-milks milk-powders coconut-milks-and-creams plant-based-creams
      dessert-mixes baking-mixes compotes breakfast-cereals biscuits chocolates confectioneries
      bars salty-snacks sweet-spreads oilseed-purees sweeteners lemon-juice pickles meal-kits dates
      bread-pretzels salted-snacks fruits-puree-without-sugar-added`,
  },
  { storage: FRESH_MEAT, tags: "smoked-fishes" },
  // With a barcode and no other tag, these fish are sold in tins.
  { storage: GROCERY, tags: "sardines mackerels tunas anchovy-fillets" },
  {
    storage: CHILLED_GROCERY,
    tags: `sandwiches prepared-salads pizzas-pies-and-quiches fresh-pasta stuffed-pastas gnocchi
      pie-dough meat-alternatives meat-analogues tofu hummus tiramisu`,
  },
  {
    storage: DAIRY,
    tags: `cheeses yogurts dairy-desserts fermented-milk-products butters margarines creams eggs
      non-dairy-desserts non-dairy-yogurts dairies`,
  },
  { storage: CHILLED_DRINKS, tags: "smoothies" },
  { storage: DRINKS, tags: "beverages juices-and-nectars waters coffees teas instant-beverages" },
  { storage: CHILLED_GROCERY, tags: "meals" },
  { storage: FRESH_MEAT, tags: "meats-and-their-products meats prepared-meats seafood fishes" },
  { storage: BAKERY, tags: "breads viennoiseries brioches cakes pastries crepes-and-galettes" },
  {
    storage: GROCERY,
    tags: `snacks condiments sauces spreads fats pastas cereals-and-their-products seeds pulses
      nuts-and-their-products flours syrups cocoa-and-its-products dietary-supplements groceries
      cooking-helpers breakfasts`,
  },
  {
    storage: CHILLED_PRODUCE,
    tags: "fresh-vegetables fresh-fruits vegetables fruits mushrooms salads fr:fruits-legumes",
  },
];
