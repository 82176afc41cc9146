import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Button } from "@components/buttons/Button";
import { IconButton } from "@components/buttons/IconButton";
import { Screen } from "@components/layout/Screen";
import { StackHeader } from "@components/layout/StackHeader";
import { CategorizedList } from "@components/lists/CategorizedList";
import { QuickAddBar } from "@components/lists/QuickAddBar";
import { SPACING } from "@constants/theme";
import type { ListContent } from "@domain/shopping/listEntry";
import { useHardwareBack } from "@hooks/useHardwareBack";

import { FinishButton } from "./components/FinishButton";
import { ItemPriceBar } from "./components/ItemPriceBar";
import { ShoppingRow } from "./components/ShoppingRow";
import { StoreSelector } from "./components/StoreSelector";
import { TripTotals } from "./components/TripTotals";
import { ShoppingEmpty } from "./ShoppingEmpty";

/** What the footer shows. An editor takes the place of the totals, right above the keyboard. */
type Footer =
  | { kind: "totals"; itemId?: undefined }
  | { kind: "quickAdd"; itemId?: string }
  | { kind: "price"; itemId: string };

type ShoppingChecklistProps = { content: ListContent; onScan: () => void };

export function ShoppingChecklist({ content, onScan }: ShoppingChecklistProps) {
  const { t } = useTranslation();
  const { list, entries } = content;
  const [footer, setFooter] = useState<Footer>({ kind: "totals" });
  const showTotals = () => setFooter({ kind: "totals" });
  const showQuickAdd = () => setFooter({ kind: "quickAdd" });
  const editPrice = (itemId: string) => setFooter({ kind: "price", itemId });
  useHardwareBack(showTotals, footer.kind !== "totals");

  function renderFooter() {
    if (footer.kind === "quickAdd") {
      return (
        <QuickAddBar
          listId={list.id}
          autoFocus
          onAdded={(itemId) => setFooter({ kind: "quickAdd", itemId })}
          leading={
            <IconButton
              variant="muted"
              icon="chevron-down"
              label={t("common.actions.done")}
              onPress={showTotals}
            />
          }
        />
      );
    }
    const entry = entries.find(({ id }) => id === footer.itemId);
    if (entry) {
      return (
        <ItemPriceBar key={entry.id} entry={entry} storeId={list.storeId} onClose={showTotals} />
      );
    }
    return entries.length > 0 ? (
      <TripTotals content={content} action={<FinishButton content={content} />} />
    ) : null;
  }

  return (
    <Screen
      header={
        <StackHeader
          exit="close"
          title={<StoreSelector list={list} />}
          actions={
            <IconButton icon="barcode-scan" label={t("lists.shopping.scan")} onPress={onScan} />
          }
        />
      }
      footer={renderFooter()}
    >
      {entries.length === 0 ? (
        <ShoppingEmpty onScan={onScan} onAdd={showQuickAdd} />
      ) : (
        <CategorizedList
          entries={entries}
          revealedItemId={footer.itemId ?? null}
          renderEntry={(entry) => <ShoppingRow entry={entry} onEditPrice={editPrice} />}
          footer={
            <View style={styles.addButton}>
              <Button
                variant="plain"
                icon="plus"
                label={t("lists.quickAdd.label")}
                onPress={showQuickAdd}
              />
            </View>
          }
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ addButton: { paddingTop: SPACING.sm } });
