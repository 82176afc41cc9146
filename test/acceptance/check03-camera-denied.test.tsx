import { screen } from "@testing-library/react-native";

import { renderApp } from "@test/helpers/renderApp";

import { SAMPLE_BARCODES } from "../../dev/providers/sampleProducts";

it("explains a denied camera and opens the product whose code is typed", async () => {
  const { user } = await renderApp({ cameraPermission: "blocked" });

  await user.press(await screen.findByRole("button", { name: "Scan a product" }));
  expect(await screen.findByText("Camera access is off")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Open settings" })).toBeOnTheScreen();

  await user.type(screen.getByLabelText("Barcode"), SAMPLE_BARCODES.greekYogurt);
  await user.press(screen.getByRole("button", { name: "Search" }));

  expect(await screen.findByRole("heading", { name: "Greek yogurt" })).toBeOnTheScreen();
});
