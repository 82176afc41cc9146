import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { Notice } from "@components/feedback/Notice";
import type { StockItem } from "@domain/stock/stockItem";
import { selectStockLocation } from "@redux/stockViewSlice";
import { useAppDispatch } from "@redux/store";

/** Opens the Stock segment of the first of `items`. Renders nothing without any. */
export function UnidentifiedCard({ items }: { items: StockItem[] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const [firstItem] = items;
  if (!firstItem) return null;

  return (
    <Notice
      tone="neutral"
      icon="barcode"
      title={t("home.unidentified.title", { count: items.length })}
      message={t("home.unidentified.message", { count: items.length })}
      onPress={() => {
        dispatch(selectStockLocation(firstItem.location));
        navigation.navigate("Tabs", { screen: "Stock" });
      }}
    />
  );
}
