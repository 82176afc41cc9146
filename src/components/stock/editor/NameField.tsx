import { useTranslation } from "react-i18next";
import { Keyboard, StyleSheet, View } from "react-native";

import { SPACING } from "@constants/theme";
import { useStockNamesQuery } from "@hooks/stock";

import type { StockForm } from "./useStockForm";
import { Chip } from "../../buttons/Chip";
import { ChipGroup } from "../../buttons/ChipGroup";
import { FormTextField } from "../../forms/FormTextField";
import { Column } from "../../layout/Flex";

/** The name of a new or unnamed item, with completions from the user's history and the catalog. */
export function NameField({ form }: { form: StockForm }) {
  const { t } = useTranslation();
  const name = form.typedName;
  const { data: names = [] } = useStockNamesQuery(name);

  function selectName(selectedName: string) {
    form.setName(selectedName);
    Keyboard.dismiss();
  }

  return (
    <Column gap="xs">
      <FormTextField
        control={form.control}
        name="name"
        label={t("common.fields.name")}
        placeholder={t("stock.editor.namePlaceholder")}
        autoFocus={form.draft.name === ""}
        returnKeyType="done"
      />
      {names.length > 0 && !names.includes(name) ? (
        <View style={styles.suggestions}>
          <ChipGroup isScrollable label={t("stock.editor.suggestions")}>
            {names.map((suggestion) => (
              <Chip key={suggestion} label={suggestion} onPress={() => selectName(suggestion)} />
            ))}
          </ChipGroup>
        </View>
      ) : null}
    </Column>
  );
}

// The chips scroll from edge to edge of the sheet.
const styles = StyleSheet.create({ suggestions: { marginHorizontal: -SPACING.lg } });
