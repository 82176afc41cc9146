import { screen } from "@testing-library/react-native";
import { Image } from "expo-image";

import { buildRecord, syncFeed } from "@test/helpers/recallFixtures";
import { renderApp } from "@test/helpers/renderApp";

const BARCODE = "3990002000016";
const FOREIGN_URLS = [
  "https://tracker.example/photo.jpg",
  "https://images.openfoodfacts.org.tracker.example/photo.jpg",
  "https://rappel.conso.gouv.fr@tracker.example/photo.jpg",
];

const listImageUris = () =>
  screen.UNSAFE_queryAllByType(Image).map(({ props }) => props.source.uri);

async function openRecallWithImage(imageUrl) {
  const record = buildRecord("2027-01-0001", 0, {
    libelle: "tomme",
    liens_vers_les_images: imageUrl,
  });
  const app = await renderApp({ seed: (session) => syncFeed(session, [record]) });
  app.navigate("RecallDetail", { recallId: "2027-01-0001" });
  await screen.findByRole("heading", { name: "Tomme" });
}

it.each(FOREIGN_URLS)(
  "requests only provider hosts for a product photo at %s",
  async (imageUrl) => {
    const app = await renderApp();
    const { http, providers, clock } = app.services;
    providers.openFoodFacts.addProducts([
      { code: BARCODE, product_name: "Tomme", image_url: imageUrl },
    ]);

    app.navigate("Product", { barcode: BARCODE });
    await screen.findByRole("heading", { name: "Tomme" });
    await clock.advance(0);

    expect(new Set(http.requests.map(({ url }) => new URL(url).host))).toEqual(
      new Set(["data.economie.gouv.fr", "world.openfoodfacts.org"]),
    );
    expect(listImageUris()).toEqual([]);
  },
);

it.each(FOREIGN_URLS)("does not load a recall photo at %s", async (imageUrl) => {
  await openRecallWithImage(imageUrl);

  expect(listImageUris()).toEqual([]);
});

it("loads a recall photo from the provider's host", async () => {
  await openRecallWithImage("https://rappel.conso.gouv.fr/image/photo.jpg");

  expect(listImageUris()).toContain("https://rappel.conso.gouv.fr/image/photo.jpg");
});
