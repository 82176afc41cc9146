import { PROFILE_MIGRATION } from "./001_profile";
import { PRODUCTS_MIGRATION } from "./002_products";
import { STOCK_MIGRATION } from "./003_stock";
import { RECALLS_MIGRATION } from "./004_recalls";
import { SCAN_BATCH_MIGRATION } from "./005_scan_batch";
import { SHOPPING_MIGRATION } from "./006_shopping";
import { RECIPES_MIGRATION } from "./007_recipes";

/** Append only: a migration's position is its `user_version`, and a released one never changes. */
export const MIGRATIONS = [
  PROFILE_MIGRATION,
  PRODUCTS_MIGRATION,
  STOCK_MIGRATION,
  RECALLS_MIGRATION,
  SCAN_BATCH_MIGRATION,
  SHOPPING_MIGRATION,
  RECIPES_MIGRATION,
];
