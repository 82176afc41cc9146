import type { StorageLocation, Unit } from "@data/vocabulary";
import { getProductSummaries } from "@db/repositories/productRepository";
import { addCalendarDays, toCalendarDate, toLocalInstant } from "@domain/date/calendarDate";
import { toStockSubject } from "@domain/product/product";
import { reviseDraft } from "@domain/stock/revision";
import { createStockDraft, createTypedSubject } from "@domain/stock/suggestion";
import type { Session } from "@workflows/session";
import { addStockItems } from "@workflows/stock/addStockItems";
import { consumeStockItems, discardStockItem } from "@workflows/stock/changeStockItem";
import { suggestStockDraft } from "@workflows/stock/suggestStockDraft";

import { SAMPLE_BARCODES, type SampleProductId } from "../providers/sampleProducts";

type SampleItem = ({ product: SampleProductId } | { name: string }) & {
  amount?: [quantity: string, unit: Unit];
  location?: StorageLocation;
  /** Days from today to the date on the pack. Without it, the suggested date stays. */
  daysLeft?: number;
  isOpened?: boolean;
  ageDays?: number;
};

const ACTIVE_ITEMS: SampleItem[] = [
  { product: "smokedLardons", amount: ["200", "g"], daysLeft: -2, ageDays: 12 },
  { product: "babySpinach", amount: ["150", "g"], daysLeft: 0, ageDays: 4 },
  { product: "eggs", amount: ["4", "pcs"], location: "fridge", daysLeft: 1, ageDays: 18 },
  { product: "greekYogurt", amount: ["500", "g"], daysLeft: 2, isOpened: true, ageDays: 9 },
  { product: "goatCheese", amount: ["180", "g"], daysLeft: 16, ageDays: 2 },
  { product: "saltedButter", amount: ["250", "g"], daysLeft: 51, ageDays: 6 },
  { product: "smokedSalmon", amount: ["120", "g"], daysLeft: 9, ageDays: 2 },
  { name: "Carrots", amount: ["1", "kg"], ageDays: 2 },
  { name: "Comté", amount: ["220", "g"], daysLeft: 24, ageDays: 2 },
  { name: "Lemons", amount: ["3", "pcs"], location: "fridge", ageDays: 2 },
  { name: "Mushrooms", amount: ["250", "g"], daysLeft: 5 },
  { name: "Dijon mustard", location: "fridge", ageDays: 30 },
  { product: "frozenPeas", amount: ["750", "g"], ageDays: 20 },
  { product: "vanillaIceCream", amount: ["500", "ml"], daysLeft: 140, ageDays: 20 },
  { product: "chickenThighs", amount: ["600", "g"], location: "freezer", ageDays: 9 },
  { name: "Raspberries", amount: ["300", "g"], location: "freezer", ageDays: 45 },
  { product: "uhtMilk", amount: ["4", "pcs"], daysLeft: 80, ageDays: 9 },
  { product: "spaghetti", amount: ["500", "g"], ageDays: 30 },
  { product: "basmatiRice", amount: ["1", "kg"], ageDays: 60 },
  { product: "choppedTomatoes", amount: ["3", "pcs"], daysLeft: 420, ageDays: 30 },
  { product: "darkChocolate", amount: ["2", "pcs"], daysLeft: 190, ageDays: 9 },
  { product: "washingUpLiquid", ageDays: 16 },
  { name: "Onions", amount: ["5", "pcs"], ageDays: 2 },
  { name: "Garlic", ageDays: 2 },
  { name: "Potatoes", amount: ["2", "kg"], ageDays: 2 },
  { name: "Olive oil", amount: ["750", "ml"], ageDays: 40 },
];

/** Bought every week. `discardPeriod`: thrown away once in that many weeks. */
const WEEKLY_ITEMS = [
  { name: "Milk" },
  { name: "Apples" },
  { name: "Ham" },
  { name: "Tomatoes" },
  { name: "Lettuce", discardPeriod: 4 },
  { name: "Bananas", discardPeriod: 7 },
  { name: "Baguette", discardPeriod: 9 },
];
const HISTORY_WEEK_COUNT = 20;
const DAYS_UNTIL_ENDED = 5;

/** The same session, with a clock that reads noon `dayCount` days ago. */
function backdateSession(session: Session, dayCount: number): Session {
  const { clock } = session.services;
  if (dayCount === 0) return session;
  const instant = toLocalInstant(addCalendarDays(toCalendarDate(clock.getNow()), -dayCount));
  const services = { ...session.services, clock: { ...clock, getNow: () => instant } };
  return { ...session, services };
}

async function getSubject({ database }: Session, sample: SampleItem) {
  if ("name" in sample) return createTypedSubject(sample.name, "en");
  const barcode = SAMPLE_BARCODES[sample.product];
  const product = (await getProductSummaries(database, [barcode])).get(barcode);
  if (!product) throw new Error(`Product ${sample.product} is not cached; run seedProducts first`);
  return toStockSubject(product);
}

async function addSampleItem(session: Session, sample: SampleItem): Promise<void> {
  const { amount = ["1", "pcs"], location, daysLeft, isOpened, ageDays = 0 } = sample;
  const today = toCalendarDate(session.services.clock.getNow());
  const addedDate = addCalendarDays(today, -ageDays);
  const subject = { ...(await getSubject(session, sample)), ...(location && { location }) };
  const suggestion = await suggestStockDraft(session.database, subject, addedDate);
  const expiryDate = daysLeft === undefined ? undefined : addCalendarDays(today, daysLeft);
  const draft = reviseDraft(
    suggestion,
    { expiryDate, isOpened },
    { history: [], addedDate, today },
  );
  const [quantity, unit] = amount;
  const { database, services } = backdateSession(session, ageDays);
  await addStockItems(database, services, [{ ...draft, quantity, unit }]);
}

async function addPastWeek(session: Session, week: number): Promise<void> {
  const ageDays = week * 7;
  const { database, services } = backdateSession(session, ageDays);
  const addedDate = toCalendarDate(services.clock.getNow());
  const drafts = WEEKLY_ITEMS.map(({ name }) =>
    createStockDraft(createTypedSubject(name, "en"), [], addedDate),
  );
  const items = await addStockItems(database, services, drafts);

  const laterSession = backdateSession(session, ageDays - DAYS_UNTIL_ENDED);
  for (const [index, { id }] of items.entries()) {
    const discardPeriod = WEEKLY_ITEMS[index]?.discardPeriod;
    if (discardPeriod && week % discardPeriod === 1) await discardStockItem(laterSession, id);
  }
  await consumeStockItems(
    laterSession,
    items.map(({ id }) => id),
  );
}

/** A lived-in kitchen, and a few months of used and wasted food. */
export async function seedStock(session: Session): Promise<void> {
  for (let week = HISTORY_WEEK_COUNT; week > 0; week -= 1) await addPastWeek(session, week);
  for (const sample of ACTIVE_ITEMS) await addSampleItem(session, sample);
}
