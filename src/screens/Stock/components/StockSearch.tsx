import magnifyingGlass from "@iconify-icons/fluent-emoji-flat/magnifying-glass-tilted-left";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Button } from "@components/buttons/Button";
import { EmptyState } from "@components/feedback/EmptyState";
import { SearchField } from "@components/forms/SearchField";
import { ScrollContent } from "@components/layout/ScrollContent";
import { StockList } from "@components/stock/StockList";
import { SPACING } from "@constants/theme";
import { useHardwareBack } from "@hooks/useHardwareBack";

type StockSearchProps = { onAdd: (name: string) => void; onClose: () => void };

export function StockSearch({ onAdd, onClose }: StockSearchProps) {
  const { t } = useTranslation();
  const [text, setText] = useState("");
  useHardwareBack(onClose);

  const emptyState = (
    <ScrollContent>
      <EmptyState
        illustration={magnifyingGlass}
        title={t("stock.search.emptyTitle")}
        message={t("stock.search.emptyMessage")}
      >
        <Button
          variant="secondary"
          label={t("stock.addWithoutBarcode")}
          onPress={() => onAdd(text.trim())}
        />
      </EmptyState>
    </ScrollContent>
  );

  return (
    <>
      <View style={styles.field}>
        <SearchField
          autoFocus
          label={t("stock.search.label")}
          value={text}
          onChangeText={setText}
        />
      </View>
      <StockList filter={{ kind: "search", text }} emptyState={emptyState} />
    </>
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.xs },
});
