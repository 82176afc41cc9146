import { screen, waitFor, within } from "@testing-library/react-native";

import { renderApp, type RenderAppOptions } from "./renderApp";
import { createTestList, type TestListItem } from "./shoppingFixtures";

/** Opens the app on one list that holds `items`. `options.seed` runs after the list is filled. */
export async function renderList(
  route: "ListDetail" | "Shopping",
  items: readonly TestListItem[],
  { seed, profile, ...options }: RenderAppOptions = {},
) {
  let listId = "";
  const app = await renderApp({
    ...options,
    profile: { currency: "EUR", ...profile },
    seed: async (session) => {
      ({ listId } = await createTestList(session, items));
      await seed?.(session);
    },
  });
  app.navigate(route, { listId });
  await screen.findByLabelText(route === "Shopping" ? "Scan to tick or add" : "Add an item");
  return Object.assign(app, { listId });
}

export async function pressButton(
  app: Awaited<ReturnType<typeof renderApp>>,
  name: string | RegExp,
) {
  await app.user.press(await screen.findByRole("button", { name }));
}

/** Waits until the row or card that has the text `title` also shows `expectedText`. */
export async function waitForButtonText(title: string, expectedText: RegExp): Promise<void> {
  await waitFor(() => within(screen.getByRole("button", { name: title })).getByText(expectedText));
}
