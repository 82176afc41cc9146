import { Icon } from "../media/Icon";

/** The indicator of a row whose own role is `checkbox` or `radio`. */
export function CheckMark({ isChecked, size = 28 }: { isChecked: boolean; size?: number }) {
  return isChecked ? (
    <Icon name="check-circle" size={size} color="primary" />
  ) : (
    <Icon name="circle-outline" size={size} color="outline" />
  );
}
