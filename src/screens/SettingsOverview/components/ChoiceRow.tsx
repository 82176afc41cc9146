import { useState } from "react";

import type { ChoiceProps } from "@components/forms/Option";
import { OptionSheet } from "@components/forms/OptionSheet";
import { IconRow } from "@components/layout/IconRow";
import type { IconName } from "@components/media/Icon";

/** Shows the current option, and opens a sheet to change it. */
export function ChoiceRow<Value extends string>({
  icon,
  ...choice
}: ChoiceProps<Value> & { icon: IconName }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconRow
        icon={icon}
        title={choice.label}
        subtitle={choice.options.find((option) => option.value === choice.value)?.label}
        hasChevron
        onPress={() => setIsOpen(true)}
      />
      {isOpen ? <OptionSheet {...choice} onClose={() => setIsOpen(false)} /> : null}
    </>
  );
}
