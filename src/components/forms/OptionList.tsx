import { View } from "react-native";

import { CheckMark } from "./CheckMark";
import type { ChoiceProps } from "./Option";
import { ListRow } from "../layout/ListRow";
import { RowGroup } from "../layout/RowGroup";

export function OptionList<Value extends string>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>) {
  return (
    <View role="radiogroup" aria-label={label}>
      <RowGroup>
        {options.map((option) => (
          <ListRow
            key={option.value}
            role="radio"
            aria-checked={option.value === value}
            title={option.label}
            subtitle={option.description}
            trailing={<CheckMark isChecked={option.value === value} />}
            onPress={() => onChange(option.value)}
          />
        ))}
      </RowGroup>
    </View>
  );
}
