import { LIST_CATEGORIES } from "@data/vocabulary";
import type { Executor } from "@db/Database";
import { getListItems } from "@db/repositories/listItemRepository";
import { getEstimateRecords } from "@db/repositories/priceRepository";
import { getProductSummaries, PRODUCT_TABLES } from "@db/repositories/productRepository";
import { findSubjectRecalls, RECALL_LOOKUP_TABLES } from "@db/repositories/recallLookupRepository";
import { findShoppingList } from "@db/repositories/shoppingListRepository";
import type { CalendarDate } from "@domain/date/calendarDate";
import { isEarlierRecall, type MatchKind, type RecallSubject } from "@domain/recalls/recallMatch";
import { selectItemPrice } from "@domain/shopping/itemPrice";
import { completeListItem, type ListContent, type ListEntry } from "@domain/shopping/listEntry";
import { sortByName } from "@domain/text/sortByName";

export const LIST_CONTENT_TABLES = [
  "shopping_lists",
  "list_items",
  "price_records",
  "stores",
  ...PRODUCT_TABLES,
  ...RECALL_LOOKUP_TABLES,
];

/** By barcode, the strongest match that could concern a pack bought `today`. */
async function getOpenRecallKinds(
  executor: Executor,
  subjects: readonly RecallSubject[],
  today: CalendarDate,
): Promise<Map<string | null, MatchKind>> {
  const pack = { addedDate: today, isInFreezer: false, expiryDate: null };
  const kinds = new Map<string | null, MatchKind>();
  for (const { subject, kind, lots } of await findSubjectRecalls(executor, subjects)) {
    if (isEarlierRecall(lots, pack) || kinds.get(subject.barcode) === "barcode") continue;
    kinds.set(subject.barcode, kind);
  }
  return kinds;
}

/** Reads a whole list, since its totals need every item. Resolves to `null` if it was deleted. */
export async function readListContent(
  executor: Executor,
  listId: string,
  today: CalendarDate,
): Promise<ListContent | null> {
  const list = await findShoppingList(executor, listId);
  if (!list) return null;
  const items = await getListItems(executor, listId);
  const barcodes = items.flatMap((item) => item.barcode ?? []);
  const products = await getProductSummaries(executor, barcodes);
  const subjects = barcodes.map(
    (barcode) => products.get(barcode) ?? { barcode, name: null, brand: null },
  );
  const recallKinds = await getOpenRecallKinds(executor, subjects, today);
  const estimateRecords = await getEstimateRecords(executor, list);

  const entries = items.map((item): ListEntry => {
    const product = products.get(item.barcode ?? "") ?? null;
    const record = estimateRecords.get(item.id);
    return {
      ...completeListItem(item, product),
      price: selectItemPrice(item, record ? [record] : [], list.storeId),
      product,
      recallKind: recallKinds.get(item.barcode) ?? null,
    };
  });
  const sortedEntries = sortByName(entries);
  return {
    list,
    entries: LIST_CATEGORIES.flatMap((category) =>
      sortedEntries.filter((entry) => entry.category === category),
    ),
  };
}
