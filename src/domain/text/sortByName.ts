import { normalizeText } from "./normalize";

/** Returns a copy of `entries` in alphabetical order, ignoring case and accents. */
export function sortByName<Entry extends { name: string }>(entries: readonly Entry[]): Entry[] {
  return entries
    .map((entry) => ({ entry, sortKey: normalizeText(entry.name) }))
    .sort((first, second) => {
      if (first.sortKey === second.sortKey) return 0;
      return first.sortKey < second.sortKey ? -1 : 1;
    })
    .map(({ entry }) => entry);
}
