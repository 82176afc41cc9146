import type { FoodId } from "@data/catalog/foods";
import type { Language } from "@data/vocabulary";
import { setListItemTicked } from "@db/repositories/listItemRepository";
import { getProductSummaries } from "@db/repositories/productRepository";
import { getProfile } from "@db/repositories/profileRepository";
import { getFoodName } from "@domain/catalog/food";
import { addCalendarDays, toCalendarDate } from "@domain/date/calendarDate";
import type { PriceUnit } from "@domain/money/money";
import type { ProductReference } from "@domain/prices/productKey";
import type { Session } from "@workflows/session";
import { addListItems, type ListItemRequest } from "@workflows/shopping/addListItems";
import { deleteListItem } from "@workflows/shopping/changeListItem";
import { recordPrice } from "@workflows/shopping/changePrices";
import { selectListStore, writeStore } from "@workflows/shopping/changeStores";
import { createShoppingList } from "@workflows/shopping/createShoppingList";

import { SAMPLE_BARCODES, type SampleProductId } from "../providers/sampleProducts";

const MARKET = "Marché Bleu";
const SUPERMARKET = "Super Halles";
const CORNER_SHOP = "Épicerie du Coin";
const STORE_NAMES = [
  MARKET,
  SUPERMARKET,
  CORNER_SHOP,
  "Panier Vert",
  "Grand Comptoir",
  "Les Quatre Saisons",
  "Coop des Tilleuls",
  "Hyper Rivage",
];

const LUNCH_LIST_NAMES: Record<Language, string> = {
  en: "Sunday lunch",
  fr: "Déjeuner de dimanche",
  es: "Comida del domingo",
};

/** A sample product with its barcode, or a catalog food by name. */
type Subject = { productId: SampleProductId } | { foodId: FoodId };
type SeedItem = Subject & Pick<ListItemRequest, "quantity" | "unit">;
type SeedPrice = [storeName: string, ageDays: number, priceCents: number];

const PRICES: (Subject & { priceUnit?: PriceUnit; prices: SeedPrice[] })[] = [
  {
    productId: "wheatBread",
    prices: [
      [SUPERMARKET, 103, 205],
      [MARKET, 100, 200],
      [CORNER_SHOP, 96, 230],
      [SUPERMARKET, 70, 210],
      [MARKET, 66, 190],
      [CORNER_SHOP, 54, 235],
      [SUPERMARKET, 37, 215],
      [MARKET, 31, 199],
      [CORNER_SHOP, 9, 235],
      [SUPERMARKET, 5, 210],
      [MARKET, 0, 195],
    ],
  },
  {
    productId: "greekYogurt",
    prices: [
      [SUPERMARKET, 19, 215],
      [MARKET, 7, 199],
    ],
  },
  { productId: "saltedButter", prices: [[SUPERMARKET, 5, 265]] },
  {
    productId: "spaghetti",
    prices: [
      [MARKET, 31, 115],
      [SUPERMARKET, 5, 98],
    ],
  },
  { foodId: "lemon", prices: [[MARKET, 7, 45]] },
  {
    foodId: "baguette",
    prices: [
      [CORNER_SHOP, 9, 125],
      [MARKET, 2, 110],
    ],
  },
  {
    foodId: "apple",
    priceUnit: "kg",
    prices: [
      [SUPERMARKET, 19, 279],
      [MARKET, 7, 249],
    ],
  },
  { foodId: "potato", priceUnit: "kg", prices: [[MARKET, 14, 159]] },
];

const TICKED_ITEMS: SeedItem[] = [{ foodId: "lemon" }, { productId: "greekYogurt", quantity: "3" }];

const UNTICKED_ITEMS: SeedItem[] = [
  { foodId: "mushroom" },
  { productId: "saltedButter" },
  { foodId: "baguette", quantity: "2" },
  { foodId: "kitchen_roll" },
];

const LUNCH_ITEMS: SeedItem[] = [
  { foodId: "potato", quantity: "1.5", unit: "kg" },
  { foodId: "apple", quantity: "800", unit: "g" },
  { foodId: "chicken" },
  { productId: "goatCheese" },
  { productId: "butterBiscuits" },
];

const RECENT_ITEMS: SeedItem[] = [
  { foodId: "milk" },
  { foodId: "banana" },
  { foodId: "coffee" },
  { foodId: "tomato" },
];

async function resolveSubject({ database }: Session, subject: Subject): Promise<ProductReference> {
  if ("foodId" in subject) {
    const { language } = await getProfile(database);
    return { barcode: null, name: getFoodName(subject.foodId, language) };
  }
  const barcode = SAMPLE_BARCODES[subject.productId];
  const products = await getProductSummaries(database, [barcode]);
  return { barcode, name: products.get(barcode)?.name ?? barcode };
}

async function addSeedItems(session: Session, listId: string, seedItems: SeedItem[]) {
  const requests: ListItemRequest[] = [];
  for (const { quantity, unit, ...subject } of seedItems) {
    requests.push({ ...(await resolveSubject(session, subject)), quantity, unit });
  }
  return (await addListItems(session, requests, { listId })).items;
}

async function recordSeedPrices(
  session: Session,
  subject: Subject,
  prices: SeedPrice[],
  priceUnit: PriceUnit = "pcs",
): Promise<void> {
  const { clock, generateId } = session.services;
  const product = await resolveSubject(session, subject);
  for (const [storeName, ageDays, priceCents] of prices) {
    const date = addCalendarDays(toCalendarDate(clock.getNow()), -ageDays);
    await recordPrice(session, {
      id: generateId(),
      product,
      storeName,
      priceCents,
      priceUnit,
      date,
    });
  }
}

/** Two lists, one of them in the middle of a trip, and some months of prices at three stores. */
export async function seedShopping(session: Session): Promise<void> {
  const { database, services } = session;
  const { language } = await getProfile(database);
  await writeStore(session, { name: MARKET, isFavourite: true });
  for (const { prices, priceUnit, ...subject } of PRICES) {
    await recordSeedPrices(session, subject, prices, priceUnit);
  }

  const lunchList = await createShoppingList(database, services, LUNCH_LIST_NAMES[language]);
  await addSeedItems(session, lunchList.id, LUNCH_ITEMS);

  const list = await createShoppingList(database, services);
  await selectListStore(session, list.id, MARKET);
  for (const { id } of await addSeedItems(session, list.id, RECENT_ITEMS)) {
    await deleteListItem(session, id);
  }
  for (const { id } of await addSeedItems(session, list.id, TICKED_ITEMS)) {
    await setListItemTicked(database, id, true);
  }
  await addSeedItems(session, list.id, UNTICKED_ITEMS);
}

/** Gives the sample orange juice `recordCount` slowly rising prices, `intervalDays` apart. */
export async function seedPriceHistory(
  session: Session,
  recordCount: number,
  storeCount: number,
  intervalDays: number,
): Promise<void> {
  const prices = Array.from({ length: recordCount }, (_, index): SeedPrice => {
    const storeIndex = index % storeCount;
    const ageDays = (recordCount - 1 - index) * intervalDays;
    const variationCents = Math.round(Math.sin(index * 1.7 + storeIndex) * 2) * 3;
    const priceCents = 245 + storeIndex * 11 - Math.round(ageDays / 25) + variationCents;
    return [STORE_NAMES[storeIndex] ?? MARKET, ageDays, priceCents];
  });
  await recordSeedPrices(session, { productId: "orangeJuice" }, prices);
}
