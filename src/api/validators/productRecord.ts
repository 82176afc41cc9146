import { decodeHTML } from "entities";
import { z } from "zod";

import { LANGUAGES, type Language } from "@data/vocabulary";
import {
  ECO_GRADES,
  NOVA_GROUPS,
  NUTRI_GRADES,
  NUTRIENT_LEVELS,
  PRODUCT_TYPES,
  type ProductFacts,
  type ProductType,
} from "@domain/product/productFacts";

// Any field may be absent, blank or of another type, so an unreadable value counts as absent.
const textSchema = z
  .string()
  .transform((text) => decodeHTML(text).trim() || null)
  .catch(null);

const tagsSchema = z
  .array(z.unknown())
  .transform((values) => values.filter((value) => typeof value === "string"))
  .catch([]);

const ecoGradeSchema = z.enum(ECO_GRADES).nullable().catch(null);
const nutrientLevelSchema = z.enum(NUTRIENT_LEVELS).optional().catch(undefined);

const wireSchema = z.object({
  code: z.string().regex(/^\d+$/).nullable().catch(null),
  product_type: z.enum(PRODUCT_TYPES).nullable().catch(null),
  lang: textSchema,
  product_name: textSchema,
  product_name_en: textSchema,
  product_name_fr: textSchema,
  product_name_es: textSchema,
  generic_name: textSchema,
  brands: textSchema,
  quantity: textSchema,
  product_quantity: z.coerce.number().positive().nullable().catch(null),
  product_quantity_unit: z.enum(["g", "ml"]).nullable().catch(null),
  image_url: textSchema,
  image_front_small_url: textSchema,
  nutriscore_grade: z.enum(NUTRI_GRADES).nullable().catch(null),
  ecoscore_grade: ecoGradeSchema,
  environmental_score_grade: ecoGradeSchema,
  nova_group: z.coerce.number().pipe(z.literal(NOVA_GROUPS)).nullable().catch(null),
  nutrient_levels: z
    .object({
      fat: nutrientLevelSchema,
      "saturated-fat": nutrientLevelSchema,
      sugars: nutrientLevelSchema,
      salt: nutrientLevelSchema,
    })
    .catch({}),
  ingredients_lc: textSchema,
  ingredients_text: textSchema,
  ingredients_text_en: textSchema,
  ingredients_text_fr: textSchema,
  ingredients_text_es: textSchema,
  allergens_tags: tagsSchema,
  traces_tags: tagsSchema,
  ingredients_tags: tagsSchema,
  ingredients_analysis_tags: tagsSchema,
  additives_tags: tagsSchema,
  labels_tags: tagsSchema,
  categories_tags: tagsSchema,
});

/** The `fields` parameter of a product request. */
export const PRODUCT_FIELDS = Object.keys(wireSchema.shape);

function collectLocalizedTexts(
  record: z.infer<typeof wireSchema>,
  field: "product_name" | "ingredients_text",
): Partial<Record<Language, string>> {
  return Object.fromEntries(
    LANGUAGES.map((language) => [language, record[`${field}_${language}`]]).filter(
      ([, text]) => text !== null,
    ),
  );
}

/** Older records have no `product_type`, but their photos are on their own database's host. */
function inferProductType(imageUrl: string | null): ProductType {
  if (imageUrl?.includes(".openbeautyfacts.org/")) return "beauty";
  if (imageUrl?.includes(".openpetfoodfacts.org/")) return "petfood";
  return imageUrl?.includes(".openproductsfacts.org/") ? "product" : "food";
}

/** Validates the `product` object of an Open Food Facts v2 response. */
export const productRecordSchema = wireSchema.transform((record): ProductFacts => ({
  code: record.code,
  productType: record.product_type ?? inferProductType(record.image_url),
  languageCode: record.lang,
  name: record.product_name,
  localizedNames: collectLocalizedTexts(record, "product_name"),
  genericName: record.generic_name,
  brands: (record.brands ?? "")
    .split(",")
    .map((brand) => brand.trim())
    .filter(Boolean),
  quantityText: record.quantity,
  packSize:
    record.product_quantity && record.product_quantity_unit
      ? { amount: record.product_quantity, unit: record.product_quantity_unit }
      : null,
  imageUrl: record.image_front_small_url ?? record.image_url,
  nutriGrade: record.nutriscore_grade,
  ecoGrade: record.ecoscore_grade ?? record.environmental_score_grade,
  novaGroup: record.nova_group,
  nutrientLevels: record.nutrient_levels,
  ingredientsText: record.ingredients_text,
  ingredientsLanguageCode: record.ingredients_lc ?? record.lang,
  localizedIngredientsTexts: collectLocalizedTexts(record, "ingredients_text"),
  allergenTags: record.allergens_tags,
  traceTags: record.traces_tags,
  ingredientTags: record.ingredients_tags,
  ingredientAnalysisTags: record.ingredients_analysis_tags,
  additiveTags: record.additives_tags,
  labelTags: record.labels_tags,
  categoryTags: record.categories_tags,
}));
