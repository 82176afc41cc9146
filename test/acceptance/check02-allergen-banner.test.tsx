import { screen } from "@testing-library/react-native";

import { THEMES } from "@constants/theme";
import { renderApp } from "@test/helpers/renderApp";

import { SAMPLE_BARCODES } from "../../dev/providers/sampleProducts";

it("names gluten in a red banner when wheat bread is scanned with gluten in the profile", async () => {
  const app = await renderApp({ profile: { allergens: ["gluten"] } });

  await app.user.press(await screen.findByRole("button", { name: "Scan a product" }));
  await app.scanBarcode(SAMPLE_BARCODES.wheatBread);

  const banner = await screen.findByRole("alert", { name: /Contains gluten/ });
  expect(banner).toHaveStyle({ backgroundColor: THEMES.light.colors.danger });
});
