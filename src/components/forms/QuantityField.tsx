import Decimal from "decimal.js";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions } from "react-native";

import { SPACING, TEXT_STYLES } from "@constants/theme";
import { useProfile } from "@contexts/ProfileContext";
import { UNITS, type Unit } from "@data/vocabulary";
import { parseDecimalInput } from "@domain/input/decimalInput";
import { getDecimalSeparator, MAX_QUANTITY } from "@domain/input/fieldSchemas";
import { useFormatters } from "@hooks/useFormatters";

import { BareInput } from "./BareInput";
import { ChipSelect } from "./ChipSelect";
import { FieldError } from "./FieldError";
import { StepperFrame } from "./Stepper";
import { Chip } from "../buttons/Chip";
import { Column, Row } from "../layout/Flex";
import { Text } from "../typography/Text";

const STEPS: Record<Unit, number> = { pcs: 1, g: 50, kg: 0.5, ml: 50, l: 0.5 };
const DIGIT_WIDTH = 12;

type QuantityFieldProps = {
  /** The text as typed; `createQuantityFieldSchema` validates it. */
  value: string;
  unit: Unit;
  error?: string;
  label?: string;
  onChange: (text: string) => void;
  /** Without it, the unit is fixed. */
  onUnitChange?: (unit: Unit) => void;
};

/** A row for a `RowGroup`: a quantity that can be stepped or typed, and its unit. */
export function QuantityField({
  value,
  unit,
  error,
  label: customLabel,
  onChange,
  onUnitChange,
}: QuantityFieldProps) {
  const { t } = useTranslation();
  const { language } = useProfile();
  const { fontScale } = useWindowDimensions();
  const { formatDecimalInput } = useFormatters();
  const [isChoosingUnit, setIsChoosingUnit] = useState(false);

  const label = customLabel ?? t("common.fields.quantity");
  const unitLabel = t(`common.units.${unit}`);
  const input = parseDecimalInput(value, getDecimalSeparator(language));
  const quantity = input.status === "valid" ? input.value : new Decimal(0);
  const addSteps = (stepCount: number) => quantity.plus(stepCount * STEPS[unit]);
  const inputWidth = (Math.min(value.length, 7) * DIGIT_WIDTH + SPACING.sm) * fontScale;

  return (
    <Column gap="xs" style={styles.container}>
      <Row isWrapping justify="space-between" gap="sm">
        <Text variant="bodyStrong">{label}</Text>
        <Row isWrapping gap="sm" style={styles.controls}>
          <StepperFrame
            label={label}
            canDecrease={addSteps(-1).gt(0)}
            canIncrease={addSteps(1).lte(MAX_QUANTITY)}
            onStep={(direction) => onChange(formatDecimalInput(addSteps(direction).toFixed()))}
          >
            <BareInput
              label={label}
              value={value}
              onChangeText={onChange}
              keyboardType="decimal-pad"
              selectTextOnFocus
              style={[styles.input, { width: inputWidth }]}
            />
          </StepperFrame>
          {onUnitChange ? (
            <Chip
              label={unitLabel}
              accessibilityLabel={`${t("common.fields.unit")}, ${unitLabel}`}
              trailingIcon={isChoosingUnit ? "chevron-up" : "chevron-down"}
              onPress={() => setIsChoosingUnit(!isChoosingUnit)}
            />
          ) : (
            <Text color="textSecondary">{unitLabel}</Text>
          )}
        </Row>
      </Row>
      {isChoosingUnit ? (
        <ChipSelect
          label={t("common.fields.unit")}
          options={UNITS.map((option) => ({ value: option, label: t(`common.units.${option}`) }))}
          value={unit}
          onChange={(selectedUnit) => {
            setIsChoosingUnit(false);
            onUnitChange?.(selectedUnit);
          }}
        />
      ) : null}
      <FieldError error={error} />
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: 14, paddingVertical: SPACING.sm },
  controls: { maxWidth: "100%" },
  input: {
    minWidth: 36,
    textAlign: "center",
    fontFamily: TEXT_STYLES.section.fontFamily,
    fontSize: TEXT_STYLES.section.fontSize,
  },
});
