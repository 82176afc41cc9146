import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Chip } from "@components/buttons/Chip";
import { ChipGroup } from "@components/buttons/ChipGroup";
import { SPACING } from "@constants/theme";
import type { ListEntry } from "@domain/shopping/listEntry";

type StockItemChipsProps = {
  entries: readonly ListEntry[];
  /** The ids of the items that go into stock. */
  value: readonly string[];
  onChange: (itemIds: string[]) => void;
};

export function StockItemChips({ entries, value, onChange }: StockItemChipsProps) {
  const { t } = useTranslation();
  return (
    <View style={styles.container}>
      <ChipGroup label={t("lists.finish.stockItems")}>
        {entries.map(({ id, name }) => {
          const isSelected = value.includes(id);
          return (
            <Chip
              key={id}
              role="checkbox"
              icon={isSelected ? "check" : "plus"}
              label={name}
              isSelected={isSelected}
              onPress={() =>
                onChange(isSelected ? value.filter((itemId) => itemId !== id) : [...value, id])
              }
            />
          );
        })}
      </ChipGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: 14, paddingVertical: SPACING.sm },
});
