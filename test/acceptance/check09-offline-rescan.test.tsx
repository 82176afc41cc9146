import { screen, waitFor } from "@testing-library/react-native";
import { Image } from "expo-image";

import { renderApp } from "@test/helpers/renderApp";

import { SAMPLE_BARCODES } from "../../dev/providers/sampleProducts";

const DAY_MS = 86_400_000;

function waitForPhoto() {
  return waitFor(() =>
    expect(screen.UNSAFE_getByType(Image).props.source.uri).toMatch(/^data:image\/png/),
  );
}

it("shows the full detail from the cache when a product is rescanned in airplane mode", async () => {
  const app = await renderApp();
  await app.user.press(await screen.findByRole("button", { name: "Scan a product" }));
  await app.scanBarcode(SAMPLE_BARCODES.darkChocolate);
  await waitForPhoto();

  await app.restart(async () => {
    app.services.network.setOnline(false);
    await app.services.clock.advance(30 * DAY_MS);
  });
  await app.user.press(await screen.findByRole("button", { name: "Scan a product" }));
  await app.scanBarcode(SAMPLE_BARCODES.darkChocolate);

  expect(await screen.findByRole("heading", { name: "Dark chocolate 70%" })).toBeOnTheScreen();
  expect(screen.getByText("Atelier Sombre · 100 g")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Nutrition, E, Very poor" })).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: /^Environment, E/ })).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Processing, 3, Processed" })).toBeOnTheScreen();
  expect(screen.getByText("May contain milk")).toBeOnTheScreen();
  expect(screen.getByText(/Cocoa mass, sugar/)).toBeOnTheScreen();
  await waitForPhoto();
});
