import type { Food } from "@data/catalog/foods";
import { GROCERY, HOUSEHOLD, HYGIENE, OTHER, type Storage } from "@data/catalog/storage";
import { LANGUAGES, type Language } from "@data/vocabulary";

import { applyForms, type Candidate } from "./applyForms";
import { isEdible, isKindOf } from "./food";
import { toIdentification, type Identification } from "./identification";
import { parseName, type ParsedName } from "./parseName";
import { guessStorageFromTagText, readCategoryTags, type TagReading } from "./readCategoryTags";
import type { ProductFacts, ProductType } from "../product/productFacts";
import { splitWords } from "../text/normalize";

const NON_FOOD_STORAGES: Record<Exclude<ProductType, "food">, Storage> = {
  beauty: HYGIENE,
  petfood: OTHER,
  product: HOUSEHOLD,
};

/** Common in the range names on French packs, where it would read as "thé". */
const ENGLISH_ARTICLE = "The";

const PROCESSED_NOVA_GROUP = 3;
const ULTRA_PROCESSED_NOVA_GROUP = 4;
const MAX_PLAIN_INGREDIENT_COUNT = 3;

const UNREADABLE_NAME: ParsedName = {
  head: null,
  forms: [],
  isHeadUncertain: true,
  hasUnknownWord: true,
};

/** Brands are removed unless they are the whole name, since many are food words ("Le Chat"). */
function removeBrands(name: string, brands: string[]): string {
  const brandWords = new Set(brands.flatMap(splitWords));
  const isBrandWord = (parts: string[]) =>
    parts.length > 0 && parts.every((part) => brandWords.has(part));
  const words = name
    .split(/\s+/)
    .filter((word) => word !== ENGLISH_ARTICLE && !isBrandWord(splitWords(word)));
  return words.length > 0 ? words.join(" ") : name;
}

/** Parses the first of the product's names that holds a known noun. */
function parseProductName(facts: ProductFacts): ParsedName {
  const mainLanguage = LANGUAGES.find((language) => language === facts.languageCode);
  const names: [string | null | undefined, Language][] = [
    [mainLanguage && facts.name, mainLanguage ?? "en"],
    ...LANGUAGES.map((language): [string | undefined, Language] => [
      facts.localizedNames[language],
      language,
    ]),
    [facts.name, "en"],
    [facts.genericName, mainLanguage ?? "en"],
  ];
  for (const [name, language] of names) {
    const parsedName = name ? parseName(removeBrands(name, facts.brands), language) : null;
    if (parsedName?.head) return parsedName;
  }
  return UNREADABLE_NAME;
}

/** A name alone is weak evidence: an unknown word may turn a plain ingredient into a dish. */
function getNamedFood({ head, isHeadUncertain, hasUnknownWord }: ParsedName): Food | null {
  if (!head?.food || isHeadUncertain) return null;
  return head.food.isCompound || !isEdible(head.food) || !hasUnknownWord ? head.food : null;
}

function selectFood(tags: TagReading, name: ParsedName): Food | null {
  if (!tags.food) return getNamedFood(name);
  const headFood = name.head?.food ?? null;
  if (isKindOf(headFood, tags.food)) return headFood;
  const isContradicted = name.head !== null && !isKindOf(tags.food, headFood);
  // A compound food is often named after its flavour, but seldom after nothing else.
  const isNameConclusive = !name.hasUnknownWord && !name.forms.includes("flavoured");
  return isContradicted && (isNameConclusive || !tags.food.isCompound) ? null : tags.food;
}

/** Whether the label agrees that the product is `food` alone, and not a mixture or a dish of it. */
function isPlainFood(food: Food, facts: ProductFacts, name: ParsedName): boolean {
  // The name of a fruit proves nothing, since juices and sweets bear it too.
  const isNamed = food.category !== "produce" && isKindOf(food, name.head?.food ?? null);
  if (isNamed && !name.hasUnknownWord) return true;
  if (facts.novaGroup === ULTRA_PROCESSED_NOVA_GROUP) return false;
  if (isNamed) return true;
  if (facts.ingredientsText === null) return facts.categoryTags.length > 0;
  return facts.ingredientsText.split(",").length <= MAX_PLAIN_INGREDIENT_COUNT;
}

function identifyNonFood(storage: Storage, tags: TagReading, name: ParsedName): Candidate {
  const namedFood = getNamedFood(name);
  // The provider's general type, stored here as household, also covers toiletries.
  const isInAisle = storage === HOUSEHOLD || namedFood?.category === storage.category;
  const food = [tags.food, isInAisle ? namedFood : null].find((item) => item && !isEdible(item));
  return { food: food ?? null, storage: food ?? storage };
}

function identifyAisle(facts: ProductFacts, tags: TagReading, name: ParsedName): Candidate {
  const forms = [...tags.forms, ...name.forms];
  // A tag rule has already told chilled meals from shelf-stable ones.
  if (tags.storage) {
    return applyForms(
      { food: null, storage: tags.storage },
      forms.filter((form) => form !== "prepared"),
    );
  }
  const storage =
    tags.food ?? name.head?.storage ?? guessStorageFromTagText(facts.categoryTags) ?? GROCERY;
  // A processed product named after a fruit is a sweet, a purée or a pickle. A cut salad,
  // which carries a use-by date, stays one whatever its dressing holds.
  const isFlavourName =
    storage.category === "produce" &&
    storage.dateType !== "use_by" &&
    (facts.novaGroup ?? 0) >= PROCESSED_NOVA_GROUP;
  return applyForms({ food: null, storage: isFlavourName ? GROCERY : storage }, forms);
}

function identifyFood(facts: ProductFacts, tags: TagReading, name: ParsedName): Candidate {
  const aisle = identifyAisle(facts, tags, name);
  const food = selectFood(tags, name);
  if (!food) return aisle;
  const candidate = applyForms({ food, storage: food }, [...tags.forms, ...name.forms]);
  // A food outside the product's aisle is only its flavour or one of its ingredients.
  const isInAisle = candidate.storage.category === aisle.storage.category;
  if (!candidate.food || !isInAisle) return aisle;
  const isVariant = candidate.food !== food;
  return isVariant || food.isCompound || isPlainFood(food, facts, name)
    ? candidate
    : { food: null, storage: candidate.storage };
}

export function identifyProduct(facts: ProductFacts): Identification {
  const tags = readCategoryTags(facts.categoryTags);
  const name = parseProductName(facts);
  return toIdentification(
    facts.productType === "food"
      ? identifyFood(facts, tags, name)
      : identifyNonFood(NON_FOOD_STORAGES[facts.productType], tags, name),
  );
}
