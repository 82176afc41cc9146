import { screen } from "@testing-library/react-native";

import { renderApp, type TestApp } from "@test/helpers/renderApp";

async function addPricedItem({ user }: TestApp, typedText: string, name: string, price: string) {
  await user.type(await screen.findByLabelText("Add an item"), typedText, { submitEditing: true });
  await user.press(await screen.findByRole("button", { name: new RegExp(`^${name}`) }));
  await user.type(await screen.findByLabelText("Estimated price each"), price);
  await user.press(screen.getByRole("button", { name: "Save" }));
  await screen.findByText(new RegExp(`× €${price}`));
}

it("totals 1.99 × 3 and 0.45 × 1 as 6.42 once both are ticked", async () => {
  const app = await renderApp({ profile: { currency: "EUR" } });
  await app.user.press(await screen.findByRole("tab", { name: "Lists" }));
  await app.user.press(await screen.findByRole("button", { name: "Start a list" }));
  await addPricedItem(app, "3 yogurts", "Yogurts", "1.99");
  await addPricedItem(app, "lemon", "Lemon", "0.45");

  await app.user.press(screen.getByRole("button", { name: "Start shopping" }));
  await app.user.press(await screen.findByRole("checkbox", { name: /Yogurts/ }));
  await app.user.press(screen.getByRole("checkbox", { name: /Lemon/ }));

  expect(await screen.findByRole("heading", { name: "Total €6.42" })).toHaveTextContent("€6.42");
});
