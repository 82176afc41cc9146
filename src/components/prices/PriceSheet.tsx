import { useState } from "react";

import type { PriceUnit } from "@domain/money/money";
import type { PriceRecord } from "@domain/prices/priceRecord";
import type { ProductReference } from "@domain/prices/productKey";
import { useLikelyStoreQuery } from "@hooks/stores";
import { useToday } from "@hooks/useToday";

import { PriceForm } from "./PriceForm";
import { Sheet } from "../layout/Sheet";

type PriceSheetProps = {
  /** Without it, the form asks for a name. */
  product?: ProductReference;
  /** The record to correct or delete. */
  record?: PriceRecord;
  priceUnit?: PriceUnit;
  onClose: () => void;
};

/** "Record price". Render it only while it is open. */
export function PriceSheet({ product, record, priceUnit = "pcs", onClose }: PriceSheetProps) {
  const today = useToday();
  const likelyStore = useLikelyStoreQuery(today);
  // The form reads its initial values once, so a cached store must not be used while it reloads.
  const [isStoreLoaded, setIsStoreLoaded] = useState(false);
  if (!isStoreLoaded && !likelyStore.isFetching) setIsStoreLoaded(true);
  if (!isStoreLoaded) return null;

  const initialValues = record ?? {
    priceUnit,
    storeName: likelyStore.data?.name ?? "",
    date: today,
  };
  return (
    <Sheet onClose={onClose}>
      <PriceForm product={product} record={record} initialValues={initialValues} />
    </Sheet>
  );
}
