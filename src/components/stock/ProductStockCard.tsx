import { useTranslation } from "react-i18next";

import type { StockSubject } from "@domain/stock/stockItem";
import {
  useAttachBarcodeMutation,
  useStockEntriesQuery,
  useUnscannedStockItemQuery,
} from "@hooks/stock";

import { StockRowGroup } from "./StockRowGroup";
import { Button } from "../buttons/Button";
import { Notice } from "../feedback/Notice";
import { SectionHeader } from "../layout/SectionHeader";

/** What is in stock of a product, or else an offer to link it to an item added without a barcode. */
export function ProductStockCard({ subject }: { subject: StockSubject & { barcode: string } }) {
  const { t } = useTranslation();
  const { data: entries = [] } = useStockEntriesQuery({
    kind: "barcode",
    barcode: subject.barcode,
  });
  const { data: unscannedItem } = useUnscannedStockItemQuery(subject);
  const { mutate: attachBarcode } = useAttachBarcodeMutation();

  return (
    <>
      {entries.length > 0 ? (
        <>
          <SectionHeader title={t("stock.product.title")} />
          <StockRowGroup entries={entries} />
        </>
      ) : null}
      {unscannedItem ? (
        <Notice
          tone="neutral"
          icon="link-variant"
          title={t("stock.product.linkTitle", { name: unscannedItem.name })}
          message={t("stock.product.linkMessage")}
        >
          <Button
            size="small"
            label={t("stock.product.link")}
            onPress={() => attachBarcode({ item: unscannedItem, subject })}
          />
        </Notice>
      ) : null}
    </>
  );
}
