import { saveMatchAnswer } from "@db/repositories/recallAnswerRepository";
import { addCalendarDays, toCalendarDate } from "@domain/date/calendarDate";
import type { StockDraft } from "@domain/stock/stockItem";
import { createStockDraft, createTypedSubject } from "@domain/stock/suggestion";
import { readStockCheck } from "@workflows/recalls/checkStock";
import { syncRecalls } from "@workflows/recalls/syncRecalls";
import type { Session } from "@workflows/session";
import { addStockItems } from "@workflows/stock/addStockItems";
import { consumeStockItem } from "@workflows/stock/changeStockItem";

import { RECALLED_BARCODES } from "../providers/sampleRecalls";

function getToday({ services }: Session) {
  return toCalendarDate(services.clock.getNow());
}

function addItem(session: Session, name: string, changes: Partial<StockDraft>) {
  const draft = createStockDraft(createTypedSubject(name, "en"), [], getToday(session));
  return addStockItems(session.database, session.services, [{ ...draft, ...changes }]);
}

/** The sample feed, and one item in stock that it recalls. */
export async function seedRecalls(session: Session): Promise<void> {
  await addItem(session, "Smoked trout", {
    barcode: RECALLED_BARCODES.trout,
    brand: "Fumoir des Aulnes",
    lot: "T0392",
    expiryDate: addCalendarDays(getToday(session), 9),
    isDateEstimated: false,
  });
  await syncRecalls(session);
}

/** One match for each section of "Check my stock", and an item that cannot be checked. */
export async function seedRecallMatches(session: Session): Promise<void> {
  await addItem(session, "Camembert", { brand: "Clos Saint-Aubrin" });
  await addItem(session, "Country terrine", { barcode: RECALLED_BARCODES.terrine });
  await addItem(session, "Carrots", {});
  const [sesame] = await addItem(session, "Sesame seeds", { barcode: RECALLED_BARCODES.sesame });
  const [pancakes] = await addItem(session, "Pancakes", { barcode: RECALLED_BARCODES.pancakes });
  if (pancakes) await consumeStockItem(session, pancakes.id);
  await seedRecalls(session);

  const { matches } = await readStockCheck(session, getToday(session));
  const sesameMatch = matches.find(({ item }) => item.id === sesame?.id);
  if (sesameMatch) await saveMatchAnswer(session.database, sesameMatch, "not_my_lot");
}

/** Two items that the sample feed does not recall, one of which cannot be checked. */
export async function seedUnrecalledItems(session: Session): Promise<void> {
  await addItem(session, "Butter", { brand: "Laiterie du Vallon" });
  await addItem(session, "Carrots", {});
}

/** Those two items and the sample feed. */
export async function seedUnrecalledStock(session: Session): Promise<void> {
  await seedUnrecalledItems(session);
  await syncRecalls(session);
}
