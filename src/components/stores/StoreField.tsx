import { useState } from "react";
import { useTranslation } from "react-i18next";

import { findStoreByName } from "@domain/prices/store";
import { useStoresQuery } from "@hooks/stores";

import { Chip } from "../buttons/Chip";
import { ChipGroup } from "../buttons/ChipGroup";
import { FieldError } from "../forms/FieldError";
import { TextField } from "../forms/TextField";
import { Column } from "../layout/Flex";
import { Text } from "../typography/Text";

type StoreFieldProps = {
  /** The name of an existing store, or of one to create when the form is saved. */
  value: string;
  /** A `ValidationCode` from `nameFieldSchema`. */
  error?: string;
  onChange: (storeName: string) => void;
};

export function StoreField({ value, error, onChange }: StoreFieldProps) {
  const { t } = useTranslation();
  const { data: stores, isPending } = useStoresQuery();
  const [isNewStoreSelected, setIsNewStoreSelected] = useState(false);
  if (isPending) return null;

  const errorText = error === "nameRequired" ? t("prices.stores.required") : error;
  const nameField = (
    <TextField
      label={t("prices.stores.name")}
      value={value}
      error={stores?.length ? errorText : error}
      autoCapitalize="words"
      autoFocus={isNewStoreSelected}
      onChangeText={onChange}
    />
  );
  if (!stores?.length) return nameField;

  const selectedStore = isNewStoreSelected ? undefined : findStoreByName(stores, value);

  return (
    <Column gap="xs">
      <Text variant="secondaryStrong" color="textSecondary">
        {t("prices.stores.label")}
      </Text>
      <ChipGroup role="radiogroup" label={t("prices.stores.label")}>
        {stores.map((store) => (
          <Chip
            key={store.id}
            role="radio"
            label={store.name}
            icon={store.isFavourite ? "star" : undefined}
            isSelected={store === selectedStore}
            onPress={() => {
              setIsNewStoreSelected(false);
              onChange(store.name);
            }}
          />
        ))}
        <Chip
          role="radio"
          icon="plus"
          label={t("prices.stores.new")}
          isSelected={isNewStoreSelected}
          onPress={() => {
            if (!isNewStoreSelected) onChange("");
            setIsNewStoreSelected(true);
          }}
        />
      </ChipGroup>
      {isNewStoreSelected ? nameField : <FieldError error={errorText} />}
    </Column>
  );
}
