export type GroupedEntry<Item, Group> =
  | { type: "label"; key: string; group: Group }
  | { type: "row"; key: string; item: Item; isFirst: boolean; isLast: boolean };

/**
 * Flattens `items`, which are already ordered by group, into entries for a `VirtualList`:
 * a `GroupLabel` entry before each group, and a `GroupedRow` entry for each item.
 */
export function groupRows<Item, Group extends string>(
  items: readonly Item[],
  getGroup: (item: Item) => Group,
  getKey: (item: Item) => string,
): GroupedEntry<Item, Group>[] {
  const groups = items.map(getGroup);
  return items.flatMap((item, index): GroupedEntry<Item, Group>[] => {
    const group = getGroup(item);
    const isFirst = groups[index - 1] !== group;
    const isLast = groups[index + 1] !== group;
    const row = { type: "row", key: getKey(item), item, isFirst, isLast } as const;
    return isFirst ? [{ type: "label", key: `label ${group}`, group }, row] : [row];
  });
}
