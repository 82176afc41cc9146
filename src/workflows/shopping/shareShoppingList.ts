import { LIST_CATEGORIES } from "@data/vocabulary";
import { getTickedItemIds } from "@db/repositories/listItemRepository";
import { getProfile } from "@db/repositories/profileRepository";
import { toCalendarDate } from "@domain/date/calendarDate";
import type { ListEntry } from "@domain/shopping/listEntry";
import { getFormatters } from "@i18n/formatters";
import { i18n } from "@i18n/i18n";

import { readListContent } from "./readListContent";
import type { Session } from "../session";

/** Opens the share sheet with the list as plain text, by category, in the profile's language. */
export async function shareShoppingList({ database, services }: Session, listId: string) {
  const content = await readListContent(database, listId, toCalendarDate(services.clock.getNow()));
  if (!content) throw new Error(`No shopping list has listId "${listId}"`);
  const tickedIds = await getTickedItemIds(database, listId);
  const { language, currency } = await getProfile(database);
  const t = i18n.getFixedT(language);
  const { formatQuantity } = getFormatters(language, currency);

  function formatLine({ id, name, quantity, unit, product }: ListEntry): string {
    const label = product?.brand ? `${name}, ${product.brand}` : name;
    const isSinglePiece = unit === "pcs" && quantity === "1";
    const amount = isSinglePiece ? "" : ` (${formatQuantity(quantity, unit)})`;
    return `${tickedIds.includes(id) ? "✓" : "•"} ${label}${amount}`;
  }

  const sections = LIST_CATEGORIES.flatMap((category) => {
    const lines = content.entries.filter((entry) => entry.category === category).map(formatLine);
    return lines.length > 0 ? [[t(`common.categories.${category}`), ...lines].join("\n")] : [];
  });
  await services.files.shareText([content.list.name, ...sections].join("\n\n"));
}
