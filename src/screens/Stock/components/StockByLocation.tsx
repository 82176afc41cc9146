import cannedFood from "@iconify-icons/fluent-emoji-flat/canned-food";
import cheese from "@iconify-icons/fluent-emoji-flat/cheese-wedge";
import ice from "@iconify-icons/fluent-emoji-flat/ice";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Button } from "@components/buttons/Button";
import { EmptyState } from "@components/feedback/EmptyState";
import { SegmentedControl } from "@components/forms/SegmentedControl";
import { ScrollContent } from "@components/layout/ScrollContent";
import { StockList } from "@components/stock/StockList";
import { SPACING } from "@constants/theme";
import { STORAGE_LOCATIONS, type StorageLocation } from "@data/vocabulary";
import { useStockCountsQuery } from "@hooks/stock";
import { selectStockLocation } from "@redux/stockViewSlice";
import { useAppDispatch } from "@redux/store";

const EMPTY_ILLUSTRATIONS = { fridge: cheese, freezer: ice, pantry: cannedFood };

type StockByLocationProps = { location: StorageLocation; onAdd: () => void };

export function StockByLocation({ location, onAdd }: StockByLocationProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { data: counts } = useStockCountsQuery();

  const options = STORAGE_LOCATIONS.map((value) => ({
    value,
    label: [t(`common.locations.${value}`), counts?.[value]].filter(Boolean).join(" "),
  }));
  const emptyState = (
    <ScrollContent hasFloatingAction>
      <EmptyState
        illustration={EMPTY_ILLUSTRATIONS[location]}
        title={t(`stock.empty.${location}.title`)}
        message={t(`stock.empty.${location}.message`)}
      >
        <Button variant="secondary" label={t("stock.addWithoutBarcode")} onPress={onAdd} />
      </EmptyState>
    </ScrollContent>
  );

  return (
    <>
      <View style={styles.segments}>
        <SegmentedControl
          label={t("stock.location")}
          options={options}
          value={location}
          onChange={(value) => dispatch(selectStockLocation(value))}
        />
      </View>
      <StockList
        // Each segment starts at its top, and not at the previous one's scroll offset.
        key={location}
        filter={{ kind: "location", location }}
        emptyState={emptyState}
        hasFloatingAction
      />
    </>
  );
}

const styles = StyleSheet.create({
  segments: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.xs },
});
