import { useState } from "react";
import { useTranslation } from "react-i18next";

import { DIETS, type ProfileAllergenId } from "@data/vocabulary";
import type { DietaryProfile } from "@domain/profile/profile";
import { requiresCertification } from "@domain/safety/dietRules";

import { PeanutsSheet } from "./PeanutsSheet";
import { Chip } from "../buttons/Chip";
import { ChipGroup } from "../buttons/ChipGroup";
import { ChipSelect } from "../forms/ChipSelect";
import { Column } from "../layout/Flex";
import { SectionHeader } from "../layout/SectionHeader";
import { Text } from "../typography/Text";

/** The commonest first, with related choices side by side. */
const ORDERED_ALLERGEN_IDS: ProfileAllergenId[] = [
  "gluten",
  "milk",
  "lactose",
  "eggs",
  "tree_nuts",
  "peanuts",
  "soy",
  "sesame",
  "fish",
  "crustaceans",
  "molluscs",
  "celery",
  "mustard",
  "sulphites",
  "lupin",
];

type DietaryProfileFieldsProps = {
  value: DietaryProfile;
  onChange: (value: DietaryProfile) => void;
};

export function DietaryProfileFields({
  value: { allergens, diet },
  onChange,
}: DietaryProfileFieldsProps) {
  const { t } = useTranslation();
  const [isAskingAboutPeanuts, setIsAskingAboutPeanuts] = useState(false);

  function toggleAllergen(id: ProfileAllergenId) {
    const isAdded = !allergens.includes(id);
    setIsAskingAboutPeanuts(id === "tree_nuts" && isAdded && !allergens.includes("peanuts"));
    onChange({
      allergens: isAdded ? [...allergens, id] : allergens.filter((other) => other !== id),
      diet,
    });
  }

  return (
    <Column gap="xl">
      <Column gap="sm">
        <SectionHeader title={t("safety.profile.allergens")} />
        <ChipGroup label={t("safety.profile.allergens")}>
          {ORDERED_ALLERGEN_IDS.map((id) => (
            <Chip
              key={id}
              role="checkbox"
              label={t(`safety.allergens.${id}`)}
              isSelected={allergens.includes(id)}
              onPress={() => toggleAllergen(id)}
            />
          ))}
        </ChipGroup>
        {isAskingAboutPeanuts ? (
          <PeanutsSheet
            onAccept={() => toggleAllergen("peanuts")}
            onDecline={() => setIsAskingAboutPeanuts(false)}
          />
        ) : null}
      </Column>
      <Column gap="sm">
        <SectionHeader title={t("safety.profile.diet")} />
        <ChipSelect
          label={t("safety.profile.diet")}
          options={DIETS.map((id) => ({ value: id, label: t(`safety.diets.${id}`) }))}
          value={diet}
          onChange={(selectedDiet) => onChange({ allergens, diet: selectedDiet })}
        />
        {requiresCertification(diet) ? (
          <Text variant="secondary" color="textSecondary">
            {t("safety.profile.certificationHint")}
          </Text>
        ) : null}
      </Column>
    </Column>
  );
}
