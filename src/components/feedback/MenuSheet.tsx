import { ListRow } from "../layout/ListRow";
import { RowGroup } from "../layout/RowGroup";
import { Sheet } from "../layout/Sheet";
import { SheetContent } from "../layout/SheetContent";
import { Icon, type IconName } from "../media/Icon";

type MenuItem = { label: string; icon: IconName; isDestructive?: boolean; onPress: () => void };

type MenuSheetProps = { title: string; items: MenuItem[]; onClose: () => void };

/** A list of actions. It calls `onClose` and then the chosen item's `onPress`. */
export function MenuSheet({ title, items, onClose }: MenuSheetProps) {
  return (
    <Sheet onClose={onClose}>
      <SheetContent title={title}>
        <RowGroup>
          {items.map(({ label, icon, isDestructive, onPress }) => (
            <ListRow
              key={label}
              title={label}
              titleColor={isDestructive ? "danger" : "text"}
              leading={<Icon name={icon} color={isDestructive ? "danger" : "primary"} />}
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
