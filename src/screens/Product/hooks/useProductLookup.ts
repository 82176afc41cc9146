import { useIsFocused } from "@react-navigation/native";
import { useEffect } from "react";

import { useSession } from "@contexts/SessionContext";
import { useLookupState, useProductQuery, useRequestProductLookupMutation } from "@hooks/products";
import { getLookupQueue } from "@workflows/products/LookupQueue";

/** Reads the cached product, and looks it up ahead of any other while the screen is in view. */
export function useProductLookup(barcode: string) {
  const session = useSession();
  const isFocused = useIsFocused();
  const { data: product, isError: hasReadFailed, refetch } = useProductQuery(barcode);
  const { mutate: requestLookup, isError: hasRequestFailed } = useRequestProductLookupMutation();
  const lookupState = useLookupState(barcode, product?.lookupStatus);

  useEffect(() => {
    if (isFocused) return getLookupQueue(session).prioritize(barcode);
  }, [barcode, isFocused, session]);

  useEffect(() => requestLookup(barcode), [barcode, requestLookup]);

  return {
    product,
    lookupState,
    hasStorageError: hasReadFailed || (hasRequestFailed && !product),
    retry() {
      void refetch();
      requestLookup(barcode);
    },
  };
}
