import { act, screen, waitFor } from "@testing-library/react-native";

import { listActiveStockItems } from "@db/repositories/stockRepository";
import { renderApp, type RenderAppOptions, type TestApp } from "@test/helpers/renderApp";

import { SAMPLE_BARCODES, SAMPLE_RECORDS } from "../../dev/providers/sampleProducts";

const { eggs, greekYogurt } = SAMPLE_BARCODES;

const findButton = (name: string) => screen.findByRole("button", { name });
const findHeading = (name: string) => screen.findByRole("heading", { name });

async function openScanner(options?: RenderAppOptions) {
  const app = await renderApp(options);
  await app.user.press(await findButton("Scan a product"));
  return app;
}

async function searchTypedCode({ user }: TestApp, code: string) {
  await user.press(await findButton("Type the code"));
  await user.type(await screen.findByLabelText("Barcode"), code);
  await user.press(await findButton("Search"));
}

describe("scanning", () => {
  it("puts a new product in stock, with a suggested date, in 3 taps from Home", async () => {
    const app = await openScanner();
    await app.scanBarcode(greekYogurt);
    await app.user.press(await findButton("Add to stock"));
    await screen.findByRole("radio", { name: "Fridge", checked: true });
    await app.user.press(await findButton("Add to stock"));

    await waitFor(async () =>
      expect(await listActiveStockItems(app.session.database)).toMatchObject([
        { name: "Greek yogurt", isDateEstimated: true, expiryDate: expect.any(String) },
      ]),
    );
    expect(app.user.tapCount).toBe(3);
  });

  it("opens a UPC-E that the provider stores under its 8 digits", async () => {
    const app = await openScanner();
    await app.scanBarcode(SAMPLE_RECORDS.upcELemonade.code, "upc_e");

    expect(await findHeading("Sparkling lemonade")).toBeOnTheScreen();
  });

  it("ignores an event without data", async () => {
    const app = await openScanner();
    await app.scanBarcode("");

    expect(app.getRouteName()).toBe("Scanner");
  });

  it("releases the camera while a product is open", async () => {
    const app = await openScanner();
    await app.scanBarcode(eggs);
    await findHeading("Free-range eggs");

    expect(app.services.camera.isPreviewMounted()).toBe(false);
  });

  it("reaches the next product with one tap", async () => {
    const app = await openScanner();
    await app.scanBarcode(eggs);
    await app.user.press(await findButton("Scan another product"));
    await app.scanBarcode(greekYogurt);

    expect(await findHeading("Greek yogurt")).toBeOnTheScreen();
  });

  it("does not reopen a pack that is still in view after going back", async () => {
    const app = await openScanner();
    await app.scanBarcode(eggs);
    await findHeading("Free-range eggs");
    await app.services.clock.advance(20_000);
    await app.user.press(await findButton("Back"));
    await app.scanBarcode(eggs);

    expect(app.getRouteName()).toBe("Scanner");
  });

  it("turns the torch on", async () => {
    const app = await openScanner();
    await app.user.press(await findButton("Turn the torch on"));

    expect(app.services.camera.isTorchOn()).toBe(true);
  });
});

describe("a typed code", () => {
  it("may hold spaces and dashes", async () => {
    await searchTypedCode(await openScanner(), "0 99991-00021 2");

    expect(await findHeading("Crunchy peanut butter")).toBeOnTheScreen();
  });

  it("is refused when it is too short", async () => {
    await searchTypedCode(await openScanner(), "1234");

    expect(await screen.findByText("A barcode has 8 to 14 digits.")).toBeOnTheScreen();
  });

  it("can be searched anyway after a warning about its check digit", async () => {
    const app = await openScanner();
    app.services.providers.openFoodFacts.addProducts([
      { code: "3990001000010", product_name: "Misprinted jam" },
    ]);
    await searchTypedCode(app, "3990001000010");
    expect(await screen.findByText(/^Check the digits/)).toBeOnTheScreen();

    await app.user.press(await findButton("Search anyway"));

    expect(await findHeading("Misprinted jam")).toBeOnTheScreen();
  });
});

describe("the camera permission", () => {
  it("is requested when the scanner opens", async () => {
    const { services } = await openScanner({ cameraPermission: "requestable" });

    await waitFor(() => expect(services.camera.isPreviewMounted()).toBe(true));
    expect(services.camera.permission.promptCount).toBe(1);
  });

  it("can be requested again after a first refusal", async () => {
    const { services, user } = await openScanner({
      cameraPermission: "requestable",
      seed: async (session) => (session.services.camera.permission.promptAnswer = "requestable"),
    });
    const allowButton = await findButton("Allow the camera");
    services.camera.permission.promptAnswer = "granted";

    await user.press(allowButton);

    await waitFor(() => expect(services.camera.isPreviewMounted()).toBe(true));
  });

  it("links to the system settings once it is blocked", async () => {
    const { services, user } = await openScanner({ cameraPermission: "blocked" });

    await user.press(await findButton("Open settings"));

    expect(services.links.settingsOpenCount).toBe(1);
  });

  it("is read again on return from the system settings", async () => {
    const { services } = await openScanner({ cameraPermission: "blocked" });
    await screen.findByText("Camera access is off");

    services.camera.permission.status = "granted";
    services.appState.simulateForeground();

    await waitFor(() => expect(services.camera.isPreviewMounted()).toBe(true));
  });
});

describe("a camera that fails to start", () => {
  it("can be started again", async () => {
    const { services, user } = await openScanner();
    await waitFor(() => expect(services.camera.isPreviewMounted()).toBe(true));
    act(() => services.camera.simulateError());
    expect(await screen.findByText("The camera didn’t start")).toBeOnTheScreen();

    await user.press(await findButton("Try again"));

    await waitFor(() => expect(services.camera.isPreviewMounted()).toBe(true));
  });
});
