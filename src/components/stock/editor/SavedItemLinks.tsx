import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import type { StockItem } from "@domain/stock/stockItem";
import { useStockEntriesQuery } from "@hooks/stock";

import { ListRow } from "../../layout/ListRow";
import { RowGroup } from "../../layout/RowGroup";
import { useCloseSheet } from "../../layout/Sheet";
import { Icon } from "../../media/Icon";
import { RecallBadge } from "../../recalls/RecallBadge";
import { SafetyBadge } from "../../safety/SafetyBadge";

type SavedItemLinksProps = {
  item: StockItem;
  /** Following a link closes the sheet, which would drop unsaved edits. */
  isDisabled: boolean;
};

/** Links to the item's recall and to its product, each with its warning. */
export function SavedItemLinks({ item: { id, barcode }, isDisabled }: SavedItemLinksProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const closeSheet = useCloseSheet();
  const entry = useStockEntriesQuery({ kind: "ids", ids: [id] }).data?.[0];
  if (barcode === null && !entry?.recallKind) return null;

  function openProduct(productBarcode: string) {
    // The sheet may be open over this same product, where no blur event would close it.
    closeSheet();
    navigation.navigate("Product", { barcode: productBarcode });
  }

  return (
    <RowGroup>
      {entry?.recallKind ? (
        <ListRow
          title={t("stock.editor.openRecall")}
          leading={<Icon name="alert-octagon" color="danger" />}
          value={<RecallBadge kind={entry.recallKind} />}
          hasChevron={!isDisabled}
          onPress={isDisabled ? undefined : () => navigation.navigate("StockCheck")}
        />
      ) : null}
      {barcode === null ? null : (
        <ListRow
          title={t("stock.editor.openProduct")}
          leading={<Icon name="barcode" color="primary" />}
          value={entry?.verdict && <SafetyBadge verdict={entry.verdict} />}
          hasChevron={!isDisabled}
          onPress={isDisabled ? undefined : () => openProduct(barcode)}
        />
      )}
    </RowGroup>
  );
}
