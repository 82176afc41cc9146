import { screen } from "@testing-library/react-native";

import type { TestSession } from "@test/helpers/createTestSession";
import { renderApp, type RenderAppOptions, type TestApp } from "@test/helpers/renderApp";
import { syncRecalls } from "@workflows/recalls/syncRecalls";

import { SAMPLE_BARCODES, UNKNOWN_BARCODE } from "../../dev/providers/sampleProducts";

const { almondBodyLotion, babySpinach, eggs, goatCheese, noName, wheatBread } = SAMPLE_BARCODES;
const PRODUCT_REQUESTS = "/api/v2/product/";

const findButton = (name: string | RegExp) => screen.findByRole("button", { name });
const findHeading = (name: string) => screen.findByRole("heading", { name });

async function openProduct(barcode: string, options?: RenderAppOptions) {
  const app = await renderApp(options);
  app.navigate("Product", { barcode });
  return app;
}

async function saveManualProduct({ user }: TestApp, name: string) {
  await user.type(await screen.findByLabelText("Name"), name);
  await user.press(await findButton("Save product"));
}

async function recallGoatCheese(session: TestSession) {
  session.services.providers.rappelConso.publishFixedRecall();
  await syncRecalls(session);
}

describe("a found product", () => {
  it("puts each grade into words", async () => {
    await openProduct(babySpinach);

    expect(await findButton("Nutrition, A, Very good")).toBeOnTheScreen();
    expect(await findButton("Environment, A+, Lowest impact")).toBeOnTheScreen();
    expect(await findButton("Processing, 1, Barely processed")).toBeOnTheScreen();
  });

  it("explains the scales when a grade is tapped", async () => {
    const { user } = await openProduct(babySpinach);
    await user.press(await findButton(/^Environment/));

    expect(await screen.findByText(/^The Green-Score runs from A\+ to F/)).toBeOnTheScreen();
  });

  it("shows no food grades for a cosmetic", async () => {
    await openProduct(almondBodyLotion);
    await findHeading("Almond body lotion");

    expect(screen.queryByText("Nutrition")).not.toBeOnTheScreen();
  });

  it("opens without a name or a grade", async () => {
    await openProduct(noName);

    expect(await findHeading("Unnamed product")).toBeOnTheScreen();
    expect(screen.getAllByText("Not rated")).toHaveLength(3);
  });

  it("links to its page in the database that holds it", async () => {
    const { services, user } = await openProduct(almondBodyLotion);
    await user.press(await findButton("See it on Open Beauty Facts"));

    expect(services.links.openedUrls).toEqual([
      `https://world.openbeautyfacts.org/product/${almondBodyLotion}`,
    ]);
  });

  it("warns that an in-store code can be another product", async () => {
    await openProduct("2123456003504", {
      seed: async ({ services }) =>
        services.providers.openFoodFacts.addProducts([
          { code: "2123456003504", product_name: "Counter cheese" },
        ]),
    });

    expect(await screen.findByText("A shop’s own code")).toBeOnTheScreen();
  });

  it("shows the user's correction, and still the provider's allergen", async () => {
    const { user } = await openProduct(wheatBread, { profile: { allergens: ["gluten"] } });
    await user.press(await findButton("Edit product"));
    await user.clear(await screen.findByLabelText("Name"));
    await user.type(screen.getByLabelText("Name"), "Rice cakes");
    await user.press(await findButton("Save"));

    expect(await findHeading("Rice cakes")).toBeOnTheScreen();
    expect(screen.getByText("Contains gluten")).toBeOnTheScreen();
  });

  it("is added to a list with one tap", async () => {
    const { user } = await openProduct(eggs);
    await user.press(await findButton("Add to list"));

    expect(await screen.findByText(/Free-range eggs.* added to /)).toBeOnTheScreen();
  });

  it("shows a price once it is recorded", async () => {
    const { user } = await openProduct(eggs);
    await user.press(await findButton("Record price"));
    await user.type(await screen.findByLabelText(/^Price/), "2.10");
    await user.type(screen.getByLabelText("Store name"), "Marché Bleu");
    await user.press(await findButton(/^Save/));

    expect(await screen.findByText("€2.10 at Marché Bleu")).toBeOnTheScreen();
  });

  it("shows what is in stock of it", async () => {
    const { user } = await openProduct(eggs);
    await user.press(await findButton("Add to stock"));
    await screen.findByRole("radio", { name: "Fridge" });
    await user.press(await findButton("Add to stock"));

    expect(await findHeading("In your stock")).toBeOnTheScreen();
  });
});

describe("an unknown code", () => {
  it("becomes a manual product, with a category suggested from its name", async () => {
    const app = await openProduct(UNKNOWN_BARCODE);
    expect(await screen.findByText("Product not found")).toBeOnTheScreen();

    await saveManualProduct(app, "Butter");

    expect(await findHeading("Butter")).toBeOnTheScreen();
    expect(screen.getByText("Dairy and eggs")).toBeOnTheScreen();
  });

  it("keeps the category that the user chose before typing the name", async () => {
    const app = await openProduct(UNKNOWN_BARCODE);
    await app.user.press(await screen.findByRole("radio", { name: "Household" }));
    await saveManualProduct(app, "Butter");
    await findHeading("Butter");

    expect(screen.getByText("Household")).toBeOnTheScreen();
  });

  it("is never an all-clear", async () => {
    const app = await openProduct(UNKNOWN_BARCODE, { profile: { allergens: ["peanuts"] } });
    await saveManualProduct(app, "Lunch");

    expect(await screen.findByText("Cannot verify")).toBeOnTheScreen();
  });

  it("asks before a typed name is lost by going back", async () => {
    const { user } = await openProduct(UNKNOWN_BARCODE);
    await user.type(await screen.findByLabelText("Name"), "Honey");
    await user.press(await findButton("Back"));

    expect(await screen.findByText("Discard your changes?")).toBeOnTheScreen();
  });

  it("needs a name", async () => {
    const { user } = await openProduct(UNKNOWN_BARCODE);
    await user.press(await findButton("Save product"));

    expect(await screen.findByText("Enter a name.")).toBeOnTheScreen();
  });

  it("keeps the typed name when saving fails", async () => {
    const app = await openProduct(UNKNOWN_BARCODE);
    app.services.sqlite.failStatements({ pattern: /INSERT INTO product_corrections/ });
    await saveManualProduct(app, "Honey");

    expect(await screen.findByText(/^That wasn’t saved/)).toBeOnTheScreen();
    expect(screen.getByLabelText("Name")).toHaveDisplayValue("Honey");
  });
});

describe("a lookup without an answer", () => {
  it("says that an uncached product is not available offline", async () => {
    await openProduct(eggs, { isOnline: false });

    expect(await screen.findByText("Not available offline")).toBeOnTheScreen();
  });

  it("shows the conflict of a product saved offline when the network returns", async () => {
    const app = await openProduct(wheatBread, {
      isOnline: false,
      profile: { allergens: ["gluten"] },
    });
    await saveManualProduct(app, "Lunch");
    expect(await screen.findByText("Not checked yet")).toBeOnTheScreen();

    app.services.network.setOnline(true);

    expect(await screen.findByText("Contains gluten")).toBeOnTheScreen();
  });

  it("says that the provider is busy, then opens the product by itself", async () => {
    const { services } = await openProduct(eggs, {
      async seed({ services }) {
        services.clock.pauseSleeps();
        services.providers.openFoodFacts.simulateBusy(429, 1);
      },
    });
    expect(await screen.findByText("Busy, retrying")).toBeOnTheScreen();

    await services.clock.advance(15_000);

    expect(await findHeading("Free-range eggs")).toBeOnTheScreen();
  });

  it.each([
    ["two timeouts", "timeout", "Not available offline"],
    ["two server errors", { status: 500, body: "" }, "The lookup didn’t work"],
  ] as const)("can be retried after %s", async (_description, outcome, expectedText) => {
    const { user } = await openProduct(eggs, {
      seed: async ({ services }) =>
        services.http.intercept(outcome, { urlPart: PRODUCT_REQUESTS, count: 2 }),
    });
    expect(await screen.findByText(expectedText)).toBeOnTheScreen();

    await user.press(await findButton("Try again"));

    expect(await findHeading("Free-range eggs")).toBeOnTheScreen();
  });

  it("reports a failed database read", async () => {
    const app = await renderApp();
    app.services.sqlite.failStatements({ pattern: /fetched_at, facts FROM/, count: Infinity });
    app.navigate("Product", { barcode: eggs });

    expect(await screen.findByText("This couldn’t be loaded")).toBeOnTheScreen();
  });
});

describe("a recall", () => {
  it.each<[string, (services: TestSession["services"]) => void]>([
    ["found", () => undefined],
    ["unknown", ({ providers }) => providers.openFoodFacts.removeProduct(goatCheese)],
    ["offline", ({ network }) => network.setOnline(false)],
    ["still loading", ({ http }) => http.holdRequests(PRODUCT_REQUESTS)],
  ])("shows when the product is %s", async (_state, arrangeServices) => {
    const app = await renderApp({ seed: recallGoatCheese });
    arrangeServices(app.services);
    app.navigate("Product", { barcode: goatCheese });
    await app.services.clock.advance(0);

    expect(await screen.findByText("This product is recalled")).toBeOnTheScreen();
  });
});
