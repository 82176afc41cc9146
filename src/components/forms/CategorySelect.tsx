import { useTranslation } from "react-i18next";

import { LIST_CATEGORIES, type ListCategory } from "@data/vocabulary";

import { ChipSelect } from "./ChipSelect";
import { Column } from "../layout/Flex";
import { Text } from "../typography/Text";

type CategorySelectProps = { value: ListCategory; onChange: (category: ListCategory) => void };

export function CategorySelect({ value, onChange }: CategorySelectProps) {
  const { t } = useTranslation();
  const label = t("common.fields.category");
  const options = LIST_CATEGORIES.map((category) => ({
    value: category,
    label: t(`common.categories.${category}`),
  }));

  return (
    <Column gap="xs">
      <Text variant="secondaryStrong" color="textSecondary">
        {label}
      </Text>
      <ChipSelect label={label} options={options} value={value} onChange={onChange} />
    </Column>
  );
}
