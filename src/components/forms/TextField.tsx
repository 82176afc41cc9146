import { useState, type ReactNode } from "react";
import { StyleSheet } from "react-native";

import { RADII, SPACING } from "@constants/theme";
import { useTheme } from "@contexts/ThemeContext";

import { BareInput, type BareInputProps } from "./BareInput";
import { FieldError } from "./FieldError";
import { Column, Row } from "../layout/Flex";
import { Text } from "../typography/Text";

export type TextFieldProps = Omit<BareInputProps, "style"> & {
  /** Keeps `label` for screen readers only, where a placeholder or icon already says it. */
  isLabelHidden?: boolean;
  error?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
};

export function TextField({
  isLabelHidden,
  error,
  leading,
  trailing,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const validBorderColor = isFocused ? colors.primary : colors.border;
  const borderColor = error ? colors.danger : validBorderColor;

  return (
    <Column gap="xs">
      {isLabelHidden ? null : (
        <Text variant="secondaryStrong" color="textSecondary" style={styles.label}>
          {inputProps.label}
        </Text>
      )}
      <Row gap="sm" style={[styles.frame, { backgroundColor: colors.card, borderColor }]}>
        {leading}
        <BareInput
          {...inputProps}
          style={styles.input}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
        />
        {trailing}
      </Row>
      <FieldError error={error} />
    </Column>
  );
}

const styles = StyleSheet.create({
  label: { paddingHorizontal: SPACING.xs },
  frame: { paddingHorizontal: 14, borderWidth: 1.5, borderRadius: RADII.card },
  input: { flex: 1, minHeight: 48 },
});
