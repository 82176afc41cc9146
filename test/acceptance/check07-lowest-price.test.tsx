import { screen } from "@testing-library/react-native";

import { renderApp, type TestApp } from "@test/helpers/renderApp";

import { SAMPLE_BARCODES } from "../../dev/providers/sampleProducts";
import { seedProducts } from "../../dev/seed/seedProducts";

async function savePrice({ user }: TestApp, price: string, storeName: string) {
  await user.type(await screen.findByLabelText("Store name"), storeName);
  await user.type(screen.getByLabelText("Price each"), price);
  await user.press(screen.getByRole("button", { name: "Save" }));
}

it("highlights Store B after 2.10 at Store A and 1.95 at Store B", async () => {
  const app = await renderApp({
    profile: { currency: "EUR" },
    seed: (session) => seedProducts(session, ["wheatBread"]),
  });
  app.navigate("Product", { barcode: SAMPLE_BARCODES.wheatBread });
  await app.user.press(await screen.findByRole("button", { name: "Record price" }));
  await savePrice(app, "2.10", "Store A");

  await app.user.press(await screen.findByRole("button", { name: /€2.10 at Store A/ }));
  await app.user.press(await screen.findByRole("button", { name: "Record price" }));
  await app.user.press(await screen.findByRole("radio", { name: "New store" }));
  await savePrice(app, "1.95", "Store B");

  expect(await screen.findByRole("button", { name: "Lowest" })).toHaveTextContent(/Store B.*€1.95/);
  expect(screen.getAllByText("Lowest")).toHaveLength(1);
});
