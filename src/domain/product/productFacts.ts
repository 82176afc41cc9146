import { z } from "zod";

import { LANGUAGES } from "@data/vocabulary";

export const PRODUCT_TYPES = ["food", "beauty", "petfood", "product"] as const;
export type ProductType = (typeof PRODUCT_TYPES)[number];

export const NUTRI_GRADES = ["a", "b", "c", "d", "e"] as const;

export const ECO_GRADES = ["a-plus", "a", "b", "c", "d", "e", "f"] as const;

export const NOVA_GROUPS = [1, 2, 3, 4] as const;

export const NUTRIENTS = ["fat", "saturated-fat", "sugars", "salt"] as const;

export const NUTRIENT_LEVELS = ["low", "moderate", "high"] as const;
export type NutrientLevel = (typeof NUTRIENT_LEVELS)[number];

const packSizeSchema = z.object({
  amount: z.number().positive(),
  unit: z.enum(["g", "ml"]),
});
export type PackSize = z.infer<typeof packSizeSchema>;

const textSchema = z.string().nullable();
const localizedTextsSchema = z.partialRecord(z.enum(LANGUAGES), z.string());
const textListSchema = z.array(z.string());

export const productFactsSchema = z.object({
  /** The provider's own key. For a UPC-E it can be the 8 digits instead of the barcode. */
  code: z.string().regex(/^\d+$/).nullable(),
  productType: z.enum(PRODUCT_TYPES),
  /** Main language of the record. */
  languageCode: textSchema,
  name: textSchema,
  localizedNames: localizedTextsSchema,
  genericName: textSchema,
  brands: textListSchema,
  /** Free text, such as "4 x 125 g". */
  quantityText: textSchema,
  packSize: packSizeSchema.nullable(),
  imageUrl: textSchema,
  nutriGrade: z.enum(NUTRI_GRADES).nullable(),
  ecoGrade: z.enum(ECO_GRADES).nullable(),
  novaGroup: z.literal(NOVA_GROUPS).nullable(),
  nutrientLevels: z.partialRecord(z.enum(NUTRIENTS), z.enum(NUTRIENT_LEVELS).optional()),
  /** Ingredient texts keep the provider's markup; HTML entities are decoded. */
  ingredientsText: textSchema,
  /** Declared language of `ingredientsText`, which contributors sometimes get wrong. */
  ingredientsLanguageCode: textSchema,
  localizedIngredientsTexts: localizedTextsSchema,
  allergenTags: textListSchema,
  traceTags: textListSchema,
  ingredientTags: textListSchema,
  ingredientAnalysisTags: textListSchema,
  additiveTags: textListSchema,
  labelTags: textListSchema,
  categoryTags: textListSchema,
});

/** What Open Food Facts states about a product, validated. Absent and blank values are `null`. */
export type ProductFacts = z.infer<typeof productFactsSchema>;
