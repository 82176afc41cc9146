import type { Executor } from "@db/Database";
import { getProfile } from "@db/repositories/profileRepository";
import { insertShoppingList } from "@db/repositories/shoppingListRepository";
import type { ShoppingList } from "@domain/shopping/shoppingList";
import { i18n } from "@i18n/i18n";
import type { Services } from "@services/Services";

/** Without `name`, the list gets the default name in the profile's language. */
export async function createShoppingList(
  executor: Executor,
  { clock, generateId }: Services,
  name?: string,
): Promise<ShoppingList> {
  const { language } = await getProfile(executor);
  const createdAt = clock.getNow().toISOString();
  const list = {
    id: generateId(),
    name: name ?? i18n.getFixedT(language)("lists.defaultName"),
    storeId: null,
    createdAt,
    lastUsedAt: createdAt,
  };
  await insertShoppingList(executor, list);
  return list;
}
