import { LIST_CATEGORIES, type ListCategory } from "@data/vocabulary";

export type CategoryGroup<Item> = { category: ListCategory; items: Item[] };

/** Groups in the order of `LIST_CATEGORIES`, without the empty ones. Items keep their order. */
export function groupByCategory<Item extends { category: ListCategory }>(
  items: readonly Item[],
): CategoryGroup<Item>[] {
  return LIST_CATEGORIES.map((category) => ({
    category,
    items: items.filter((item) => item.category === category),
  })).filter((group) => group.items.length > 0);
}
