import type { Language } from "@data/vocabulary";

export const PRODUCT_TYPES = ["food", "beauty", "petfood", "product"] as const;
export type ProductType = (typeof PRODUCT_TYPES)[number];

export const NUTRI_GRADES = ["a", "b", "c", "d", "e"] as const;
export type NutriGrade = (typeof NUTRI_GRADES)[number];

export const ECO_GRADES = ["a-plus", "a", "b", "c", "d", "e", "f"] as const;
export type EcoGrade = (typeof ECO_GRADES)[number];

export type NovaGroup = 1 | 2 | 3 | 4;

export type PackSize = { amount: number; unit: "g" | "ml" };

/** What Open Food Facts states about a product, validated. Absent and blank values are `null`. */
export type ProductFacts = {
  productType: ProductType;
  /** Main language of the record. */
  languageCode: string | null;
  name: string | null;
  localizedNames: Partial<Record<Language, string>>;
  genericName: string | null;
  brands: string[];
  /** Free text, such as "4 x 125 g". */
  quantityText: string | null;
  packSize: PackSize | null;
  imageUrl: string | null;
  nutriGrade: NutriGrade | null;
  ecoGrade: EcoGrade | null;
  novaGroup: NovaGroup | null;
  nutrientLevels: Partial<
    Record<"fat" | "saturated-fat" | "sugars" | "salt", "low" | "moderate" | "high">
  >;
  /** Ingredient texts keep the provider's markup; HTML entities are decoded. */
  ingredientsText: string | null;
  /** Declared language of `ingredientsText`, which contributors sometimes get wrong. */
  ingredientsLanguageCode: string | null;
  localizedIngredientsTexts: Partial<Record<Language, string>>;
  allergenTags: string[];
  traceTags: string[];
  ingredientTags: string[];
  ingredientAnalysisTags: string[];
  additiveTags: string[];
  labelTags: string[];
  categoryTags: string[];
};
