import type { Executor } from "@db/Database";
import {
  listDismissedConflicts,
  saveDismissedConflicts,
} from "@db/repositories/dismissedConflictRepository";
import { getProductSummaries } from "@db/repositories/productRepository";
import { getProfile } from "@db/repositories/profileRepository";
import { listStockBarcodes } from "@db/repositories/stockRepository";
import type { DismissedConflict } from "@db/schemas/dismissedConflictRow";
import type { ProductSummary } from "@domain/product/product";
import { hasDietaryRules } from "@domain/profile/profile";
import { getSafetyVerdict, type SafetyVerdict } from "@domain/safety/verdict";

export type StockConflict = { product: ProductSummary; verdict: SafetyVerdict };

/** One entry for each allergen or diet that the product conflicts with. */
function listBrokenRules({ product, verdict }: StockConflict): DismissedConflict[] {
  return verdict.reasons
    .filter(({ severity }) => severity === "conflict")
    .map(({ rule }) => ({ barcode: product.barcode, ruleId: rule.id }));
}

function getRuleKey({ barcode, ruleId }: DismissedConflict): string {
  return `${barcode} ${ruleId}`;
}

/** The products in stock that break a rule of the profile for which they were not dismissed. */
export async function readStockConflicts(executor: Executor): Promise<StockConflict[]> {
  const profile = await getProfile(executor);
  if (!hasDietaryRules(profile)) return [];
  const barcodes = await listStockBarcodes(executor);
  const products = await getProductSummaries(executor, barcodes);
  const dismissedKeys = new Set((await listDismissedConflicts(executor, barcodes)).map(getRuleKey));
  return [...products.values()]
    .map((product) => ({ product, verdict: getSafetyVerdict(product.analysis, profile) }))
    .filter((conflict) =>
      listBrokenRules(conflict).some((rule) => !dismissedKeys.has(getRuleKey(rule))),
    );
}

/** Also covers later packs of each product, but not a rule that it breaks only afterwards. */
export function dismissStockConflicts(
  executor: Executor,
  conflicts: readonly StockConflict[],
): Promise<void> {
  return saveDismissedConflicts(executor, conflicts.flatMap(listBrokenRules));
}
