import type { Identification } from "./identification";
import { identifyName } from "./identifyName";
import type { ProductFacts } from "../product/productFacts";

export function identifyProduct(facts: ProductFacts): Identification {
  return identifyName(facts.name ?? "");
}
