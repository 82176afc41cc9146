import type { ChoiceProps } from "./Option";
import { Chip } from "../buttons/Chip";
import { ChipGroup } from "../buttons/ChipGroup";

export function ChipSelect<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  isScrollable,
}: ChoiceProps<Value> & { isScrollable?: boolean }) {
  return (
    <ChipGroup role="radiogroup" label={label} isScrollable={isScrollable}>
      {options.map((option) => (
        <Chip
          key={option.value}
          role="radio"
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ChipGroup>
  );
}
