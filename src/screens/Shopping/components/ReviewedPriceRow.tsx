import { useController, useWatch, type Control } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { Touchable } from "@components/buttons/Touchable";
import { CheckMark } from "@components/forms/CheckMark";
import { FieldError } from "@components/forms/FieldError";
import { TextField } from "@components/forms/TextField";
import { Column, Row } from "@components/layout/Flex";
import { Text } from "@components/typography/Text";
import { MIN_TARGET_SIZE, SPACING } from "@constants/theme";
import { getPriceUnit } from "@domain/money/money";
import type { ListEntry } from "@domain/shopping/listEntry";
import type { TripReview, TripReviewFields } from "@domain/shopping/tripReviewSchema";
import { usePriceFormatters } from "@hooks/usePriceFormatters";

const FIELD_WIDTH = 96;

type ReviewedPriceRowProps = {
  control: Control<TripReviewFields, unknown, TripReview>;
  index: number;
  entry: ListEntry;
  /** Without a store, no price can be told to come from another one. */
  hasStore: boolean;
  onTyped: () => void;
};

export function ReviewedPriceRow({
  control,
  index,
  entry,
  hasStore,
  onTyped,
}: ReviewedPriceRowProps) {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const { formatPricePrompt } = usePriceFormatters();
  const { field: text, fieldState } = useController({ control, name: `prices.${index}.text` });
  const isConfirmed = useController({ control, name: `prices.${index}.isConfirmed` }).field;
  const originStoreName = useWatch({ control, name: `prices.${index}.originStoreName` });
  const fieldLabel = t(`prices.field.${getPriceUnit(entry.unit)}`);

  return (
    <Column style={styles.row}>
      <Row gap="sm" isWrapping>
        <Column style={styles.name}>
          <Text variant="bodyStrong" numberOfLines={2}>
            {entry.name}
          </Text>
          <Text variant="secondary" color="textSecondary">
            {formatPricePrompt(entry)}
          </Text>
        </Column>
        <View style={{ width: FIELD_WIDTH * fontScale }}>
          <TextField
            isLabelHidden
            label={`${fieldLabel}, ${entry.name}`}
            value={text.value}
            placeholder="–"
            keyboardType="decimal-pad"
            returnKeyType="done"
            selectTextOnFocus
            onChangeText={(newText) => {
              text.onChange(newText);
              onTyped();
            }}
          />
        </View>
      </Row>
      <FieldError error={fieldState.error?.message} />
      {hasStore && originStoreName !== null ? (
        <Touchable
          role="checkbox"
          aria-checked={isConfirmed.value}
          onPress={() => isConfirmed.onChange(!isConfirmed.value)}
          style={styles.confirmation}
        >
          <CheckMark isChecked={isConfirmed.value} size={24} />
          <Text variant="secondary" color={isConfirmed.value ? "textSecondary" : "warning"}>
            {t("lists.finish.carriedOverFrom", { store: originStoreName })}
          </Text>
        </Touchable>
      ) : null}
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: 14, paddingVertical: SPACING.sm },
  name: { flexGrow: 1, flexBasis: 120 },
  confirmation: {
    minHeight: MIN_TARGET_SIZE,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
  },
});
