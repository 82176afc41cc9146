import type { Session } from "@workflows/session";

import { seedProducts } from "./seedProducts";
import { seedRecalls } from "./seedRecalls";
import { seedShopping } from "./seedShopping";
import { seedStock } from "./seedStock";

/** A lived-in kitchen: products, stock, lists, prices and a recall that matches an item. */
export async function seedKitchen(session: Session): Promise<void> {
  await seedProducts(session);
  await seedStock(session);
  await seedShopping(session);
  await seedRecalls(session);
}
