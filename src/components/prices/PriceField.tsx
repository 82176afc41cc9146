import type { ComponentProps } from "react";
import type { FieldValues } from "react-hook-form";

import { useProfile } from "@contexts/ProfileContext";

import { FormTextField } from "../forms/FormTextField";
import { Text } from "../typography/Text";

/** A form's text field for an amount of money, which `priceFieldSchema` validates. */
export function PriceField<Values extends FieldValues, Output>(
  props: ComponentProps<typeof FormTextField<Values, Output>>,
) {
  const { currency } = useProfile();
  return (
    <FormTextField
      keyboardType="decimal-pad"
      returnKeyType="done"
      selectTextOnFocus
      trailing={
        <Text variant="secondaryStrong" color="textSecondary" maxFontSizeMultiplier={1.3}>
          {currency}
        </Text>
      }
      {...props}
    />
  );
}
