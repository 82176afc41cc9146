import type { Executor } from "@db/Database";
import { listTypedProductNames } from "@db/repositories/productNameRepository";
import { getProfile } from "@db/repositories/profileRepository";
import { getVariantPrefix, selectKnownName } from "@domain/prices/nameVariants";
import type { ProductReference } from "@domain/prices/productKey";

/** Gives a typed name its known form, so that "Lemon" shares the row and the prices of "Lemons". */
export async function resolveProduct(
  executor: Executor,
  { barcode, name }: ProductReference,
): Promise<ProductReference> {
  if (barcode !== null) return { barcode, name };
  const knownNames = await listTypedProductNames(executor, getVariantPrefix(name));
  const { language } = await getProfile(executor);
  return { barcode, name: selectKnownName(name, knownNames, language) };
}
