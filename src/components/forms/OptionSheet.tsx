import type { ChoiceProps } from "./Option";
import { OptionList } from "./OptionList";
import { Sheet } from "../layout/Sheet";
import { SheetContent } from "../layout/SheetContent";

/** Picks one option and closes. */
export function OptionSheet<Value extends string>({
  onChange,
  onClose,
  ...props
}: ChoiceProps<Value> & { onClose: () => void }) {
  return (
    <Sheet onClose={onClose}>
      <SheetContent title={props.label}>
        <OptionList
          {...props}
          onChange={(value) => {
            onClose();
            onChange(value);
          }}
        />
      </SheetContent>
    </Sheet>
  );
}
