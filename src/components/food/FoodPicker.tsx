import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useProfile } from "@contexts/ProfileContext";
import type { FoodId } from "@data/catalog/foods";
import { getFoodName } from "@domain/catalog/food";

import { FoodSearch } from "./FoodSearch";
import { FoodThumbnail } from "./FoodThumbnail";
import { ListRow } from "../layout/ListRow";
import { RowGroup } from "../layout/RowGroup";
import { Sheet } from "../layout/Sheet";

type FoodPickerProps = { value: FoodId | null; onChange: (foodId: FoodId | null) => void };

/** A form row that shows which catalog food an item is, and opens a sheet to correct it. */
export function FoodPicker({ value, onChange }: FoodPickerProps) {
  const { t } = useTranslation();
  const { language } = useProfile();
  const [isOpen, setIsOpen] = useState(false);

  function selectFood(foodId: FoodId | null) {
    setIsOpen(false);
    onChange(foodId);
  }

  return (
    <>
      <RowGroup>
        <ListRow
          title={t("upkeep.foodPicker.label")}
          subtitle={value ? getFoodName(value, language) : t("upkeep.foodPicker.none")}
          leading={<FoodThumbnail foodId={value} />}
          hasChevron
          onPress={() => setIsOpen(true)}
        />
      </RowGroup>
      {isOpen ? (
        <Sheet onClose={() => setIsOpen(false)}>
          <FoodSearch canClear={value !== null} onSelect={selectFood} />
        </Sheet>
      ) : null}
    </>
  );
}
