import { IconRow } from "../layout/IconRow";
import { RowGroup } from "../layout/RowGroup";
import { Sheet } from "../layout/Sheet";
import { SheetContent } from "../layout/SheetContent";
import type { IconName } from "../media/Icon";

type MenuItem = { label: string; icon: IconName; isDestructive?: boolean; onPress: () => void };

type MenuSheetProps = { title: string; items: MenuItem[]; onClose: () => void };

/** A list of actions. It calls `onClose` and then the chosen item's `onPress`. */
export function MenuSheet({ title, items, onClose }: MenuSheetProps) {
  return (
    <Sheet onClose={onClose}>
      <SheetContent title={title}>
        <RowGroup>
          {items.map(({ label, icon, isDestructive, onPress }) => (
            <IconRow
              key={label}
              title={label}
              icon={icon}
              isDestructive={isDestructive}
              onPress={() => {
                onClose();
                onPress();
              }}
            />
          ))}
        </RowGroup>
      </SheetContent>
    </Sheet>
  );
}
