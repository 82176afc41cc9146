import type { ProductFacts } from "@domain/product/productFacts";
import type { ProductAnalysis } from "@domain/safety/productAnalysis";

export function IngredientsCard(_props: { facts: ProductFacts; analysis: ProductAnalysis }) {
  return null;
}
