import { ErrorState } from "@components/feedback/ErrorState";
import { Screen } from "@components/layout/Screen";
import { StackHeader } from "@components/layout/StackHeader";
import type { RootScreenProps } from "@navigation/routes";

import { useProductLookup } from "./hooks/useProductLookup";
import { ProductContent } from "./ProductContent";
import { ProductLoading } from "./ProductLoading";
import { ProductUnresolved } from "./ProductUnresolved";

export function ProductScreen({ route }: RootScreenProps<"Product">) {
  const { barcode } = route.params;
  const { product, lookupState, hasStorageError, retry } = useProductLookup(barcode);

  if (hasStorageError) {
    return (
      <Screen header={<StackHeader />}>
        <ErrorState onRetry={retry} />
      </Screen>
    );
  }
  if (!product) return <ProductLoading />;
  if (lookupState !== "found" && product.name === null) {
    return (
      <ProductUnresolved
        key={barcode}
        product={product}
        lookupState={lookupState}
        onRetry={retry}
      />
    );
  }
  return (
    <ProductContent key={barcode} product={product} lookupState={lookupState} onRetry={retry} />
  );
}
