import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useProfile } from "@contexts/ProfileContext";
import type { FoodId } from "@data/catalog/foods";
import { searchFoods } from "@domain/catalog/searchFoods";

import { FoodThumbnail } from "./FoodThumbnail";
import { Button } from "../buttons/Button";
import { SearchField } from "../forms/SearchField";
import { ListRow } from "../layout/ListRow";
import { RowGroup } from "../layout/RowGroup";
import { SheetContent } from "../layout/SheetContent";
import { Text } from "../typography/Text";

const MAX_RESULT_COUNT = 6;

type FoodSearchProps = { canClear: boolean; onSelect: (foodId: FoodId | null) => void };

/** The content of `FoodPicker`'s sheet. */
export function FoodSearch({ canClear, onSelect }: FoodSearchProps) {
  const { t } = useTranslation();
  const { language } = useProfile();
  const [text, setText] = useState("");
  const suggestions = searchFoods(text, language, MAX_RESULT_COUNT);

  return (
    <SheetContent
      title={t("upkeep.foodPicker.label")}
      subtitle={t("upkeep.foodPicker.description")}
    >
      <SearchField
        autoFocus
        label={t("upkeep.foodPicker.search")}
        value={text}
        onChangeText={setText}
      />
      {suggestions.length > 0 ? (
        <RowGroup>
          {suggestions.map(({ food, name }) => (
            <ListRow
              key={food.id}
              title={food.names[language]}
              subtitle={
                name === food.names[language] ? t(`common.categories.${food.category}`) : name
              }
              leading={<FoodThumbnail foodId={food.id} />}
              onPress={() => onSelect(food.id)}
            />
          ))}
        </RowGroup>
      ) : (
        <Text variant="secondary" color="textSecondary" align="center">
          {t(text.trim() === "" ? "upkeep.foodPicker.prompt" : "upkeep.foodPicker.noMatch")}
        </Text>
      )}
      {canClear ? (
        <Button
          variant="plain"
          label={t("upkeep.foodPicker.clear")}
          onPress={() => onSelect(null)}
        />
      ) : null}
    </SheetContent>
  );
}
