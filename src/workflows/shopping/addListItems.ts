import type { Language, Unit } from "@data/vocabulary";
import type { Executor } from "@db/Database";
import {
  findListItemHistoryEntry,
  saveListItemHistoryEntry,
} from "@db/repositories/listItemHistoryRepository";
import {
  getListItems,
  getListItemsByProduct,
  saveListItems,
  setListItemTicked,
} from "@db/repositories/listItemRepository";
import { getProductSummaries } from "@db/repositories/productRepository";
import { getProfile } from "@db/repositories/profileRepository";
import {
  findLastUsedShoppingList,
  findShoppingList,
  markShoppingListUsed,
} from "@db/repositories/shoppingListRepository";
import { getFoodLineage } from "@domain/catalog/food";
import { identifyName } from "@domain/catalog/identifyName";
import { getPriceUnit, type Amount } from "@domain/money/money";
import { getProductKey, type ProductReference } from "@domain/prices/productKey";
import { addAmounts } from "@domain/shopping/addAmounts";
import type { ListItem, ListItemHistoryEntry, ShoppingList } from "@domain/shopping/shoppingList";
import type { Services } from "@services/Services";

import { createShoppingList } from "./createShoppingList";
import { resolveProduct } from "./resolveProduct";
import type { Session } from "../session";

export type ListItemRequest = {
  name: string;
  barcode?: string | null;
  /** Exact decimal, such as "1.25". */
  quantity?: string;
  unit?: Unit;
};

export type AddListItemsOptions = {
  /** Default: the last used list, which is created if there is none. */
  listId?: string;
  /** Leaves out the products and foods that the list has, instead of raising their quantity. */
  skipListed?: boolean;
};

export type AddListItemsResult = { list: ShoppingList; items: ListItem[] };

async function identifyReference(
  executor: Executor,
  { barcode, name }: ProductReference,
  language: Language,
): Promise<Pick<ListItem, "foodId" | "category">> {
  const product = barcode ? (await getProductSummaries(executor, [barcode])).get(barcode) : null;
  const { foodId, category } = product?.name ? product : identifyName(name, language);
  return { foodId, category };
}

/** With no stated quantity: one piece, or the last amount if the product is bought by measure. */
function selectAmount(request: ListItemRequest, history: ListItemHistoryEntry | null): Amount {
  if (request.quantity) return { quantity: request.quantity, unit: request.unit ?? "pcs" };
  if (history && history.unit !== "pcs") return { quantity: history.quantity, unit: history.unit };
  return { quantity: "1", unit: "pcs" };
}

/** Adds one item, or raises the quantity of the same product and unticks it. */
export async function addListItem(
  transaction: Executor,
  { clock, generateId }: Services,
  listId: string,
  request: ListItemRequest,
): Promise<ListItem> {
  const reference = await resolveProduct(transaction, {
    barcode: request.barcode ?? null,
    name: request.name,
  });
  const productKey = getProductKey(reference);
  const history = await findListItemHistoryEntry(transaction, productKey);
  const amount = selectAmount(request, history);
  const correctedCategory = history?.correctedCategory ?? null;
  const lastAddedAt = clock.getNow().toISOString();
  await saveListItemHistoryEntry(transaction, {
    ...reference,
    ...amount,
    correctedCategory,
    lastAddedAt,
  });

  const listedItems = await getListItemsByProduct(transaction, listId, productKey);
  const listedItem = listedItems.find(
    (item) => getPriceUnit(item.unit) === getPriceUnit(amount.unit),
  );
  if (listedItem) {
    const raisedItem = { ...listedItem, ...addAmounts(listedItem, amount) };
    await saveListItems(transaction, [raisedItem]);
    await setListItemTicked(transaction, listedItem.id, false);
    return raisedItem;
  }

  const { language } = await getProfile(transaction);
  const { foodId, category } = await identifyReference(transaction, reference, language);
  const item: ListItem = {
    ...reference,
    ...amount,
    id: generateId(),
    listId,
    foodId,
    category: correctedCategory ?? category,
    estUnitPriceCents: null,
    priceStoreId: null,
  };
  await saveListItems(transaction, [item]);
  return item;
}

/** A kind of the requested food counts: spaghetti on the list covers pasta. */
async function isListed(executor: Executor, listId: string, request: ListItemRequest) {
  const reference = { barcode: request.barcode ?? null, name: request.name };
  const { language } = await getProfile(executor);
  const { foodId } = await identifyReference(executor, reference, language);
  const items = await getListItems(executor, listId);
  return items.some(
    (item) =>
      getProductKey(item) === getProductKey(reference) ||
      (foodId !== null && item.foodId !== null && getFoodLineage(item.foodId).includes(foodId)),
  );
}

async function resolveList(transaction: Executor, services: Services, listId?: string) {
  if (listId === undefined) {
    const lastUsedList = await findLastUsedShoppingList(transaction);
    return lastUsedList ?? createShoppingList(transaction, services);
  }
  const list = await findShoppingList(transaction, listId);
  if (!list) throw new Error(`No shopping list has listId "${listId}"`);
  return list;
}

/** Resolves to the list and the items that were added or raised. */
export function addListItems(
  { database, services }: Session,
  requests: readonly ListItemRequest[],
  { listId, skipListed = false }: AddListItemsOptions = {},
): Promise<AddListItemsResult> {
  return database.runInTransaction(async (transaction) => {
    const list = await resolveList(transaction, services, listId);
    const items: ListItem[] = [];
    for (const request of requests) {
      if (skipListed && (await isListed(transaction, list.id, request))) continue;
      items.push(await addListItem(transaction, services, list.id, request));
    }
    await markShoppingListUsed(transaction, list.id, services.clock.getNow().toISOString());
    return { list, items };
  });
}
