import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Button } from "@components/buttons/Button";
import { Touchable } from "@components/buttons/Touchable";
import { OptionList } from "@components/forms/OptionList";
import { Sheet, useCloseSheet } from "@components/layout/Sheet";
import { SheetContent } from "@components/layout/SheetContent";
import { NameForm } from "@components/lists/NameForm";
import { Icon } from "@components/media/Icon";
import { Text } from "@components/typography/Text";
import { MIN_TARGET_SIZE, RADII, SPACING } from "@constants/theme";
import { useTheme } from "@contexts/ThemeContext";
import type { Store } from "@domain/prices/store";
import type { ShoppingList } from "@domain/shopping/shoppingList";
import { useSelectListStoreMutation } from "@hooks/shoppingLists";
import { useStoresQuery } from "@hooks/stores";
import { useIsCompactLayout } from "@hooks/useIsCompactLayout";

type StoreChoicesProps = { listId: string; stores: Store[]; selectedStore?: Store };

function StoreChoices({ listId, stores, selectedStore }: StoreChoicesProps) {
  const { t } = useTranslation();
  const closeSheet = useCloseSheet();
  const [isNamingStore, setIsNamingStore] = useState(stores.length === 0);
  const { mutate, isPending } = useSelectListStoreMutation(listId);
  const selectStore = (name: string) => mutate(name, { onSuccess: closeSheet });

  if (isNamingStore) {
    return (
      <NameForm
        title={t("prices.stores.new")}
        submitLabel={t("common.actions.save")}
        isBusy={isPending}
        onSubmit={selectStore}
      />
    );
  }

  return (
    <SheetContent
      title={t("prices.stores.choose")}
      footer={
        <Button
          variant="secondary"
          icon="plus"
          label={t("prices.stores.new")}
          onPress={() => setIsNamingStore(true)}
        />
      }
    >
      <OptionList
        label={t("prices.stores.label")}
        options={stores.map(({ name, isFavourite }) => ({
          value: name,
          label: name,
          description: isFavourite ? t("prices.stores.favourite") : undefined,
        }))}
        value={selectedStore?.name ?? null}
        onChange={selectStore}
      />
    </SheetContent>
  );
}

export function StoreSelector({ list }: { list: ShoppingList }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isCompact = useIsCompactLayout();
  const [isOpen, setIsOpen] = useState(false);
  const { data: stores } = useStoresQuery();
  if (!stores) return null;

  const store = stores.find(({ id }) => id === list.storeId);
  const prompt = t("prices.stores.choose");

  return (
    <>
      <Touchable
        aria-label={store ? t("prices.stores.change", { name: store.name }) : prompt}
        onPress={() => setIsOpen(true)}
        style={[styles.pill, { backgroundColor: colors.card, borderColor: colors.border }]}
      >
        {store?.isFavourite && !isCompact ? <Icon name="star" size={20} color="favourite" /> : null}
        <Text variant="bodyStrong" numberOfLines={1} maxFontSizeMultiplier={1.2}>
          {store?.name ?? prompt}
        </Text>
        <Icon name="chevron-down" size={20} />
      </Touchable>
      {isOpen ? (
        <Sheet onClose={() => setIsOpen(false)}>
          <StoreChoices listId={list.id} stores={stores} selectedStore={store} />
        </Sheet>
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexShrink: 1,
    minHeight: MIN_TARGET_SIZE,
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    paddingLeft: 14,
    paddingRight: SPACING.md,
    borderWidth: 1,
    borderRadius: RADII.round,
  },
});
