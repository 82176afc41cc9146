import { screen } from "@testing-library/react-native";

import { createTestSession } from "@test/helpers/createTestSession";
import { createBackupFile } from "@test/helpers/dataFixtures";
import { mountApp, renderApp } from "@test/helpers/renderApp";
import { addTestStockItem, getDateIn } from "@test/helpers/stockFixtures";
import { closeSession } from "@workflows/session";

import { fakeAdProvider } from "../../dev/standIns/fakeAdProvider";

async function createUsedServices() {
  const session = await createTestSession();
  await addTestStockItem(session, { name: "Ricotta", expiryDate: getDateIn(1) });
  const backupFile = await createBackupFile(session);
  await closeSession(session.services);
  return { services: session.services, backupFile };
}

it("opens the data after Try again, once the key store is unlocked", async () => {
  const { services } = await createUsedServices();
  services.keyStore.isLocked = true;
  const user = mountApp(services);
  const retryButton = await screen.findByRole("button", { name: "Try again" });

  services.keyStore.isLocked = false;
  await user.press(retryButton);

  expect(await screen.findByText("Ricotta")).toBeOnTheScreen();
});

it("starts again from the recovery screen when the key is missing", async () => {
  const { services } = await createUsedServices();
  services.keyStore.key = null;
  const user = mountApp(services);

  await user.press(await screen.findByRole("button", { name: "Start again" }));
  await user.press(await screen.findByRole("button", { name: "Delete and start again" }));

  expect(await screen.findByText("Welcome to Cellier")).toBeOnTheScreen();
});

it("restores a backup from the recovery screen", async () => {
  const { services, backupFile } = await createUsedServices();
  services.keyStore.key = null;
  services.files.fileToPick = backupFile;
  const user = mountApp(services);

  await user.press(await screen.findByRole("button", { name: "Restore a backup" }));
  await user.press(await screen.findByRole("button", { name: "Replace and restore" }));

  expect(await screen.findByText("Ricotta")).toBeOnTheScreen();
});

it("deletes plaintext exports at the next launch", async () => {
  const { services } = await renderApp({ seed: createBackupFile });

  expect(services.files.exportFiles.size).toBe(0);
});

it("offers a way back to Home after a render error", async () => {
  jest.spyOn(console, "error").mockImplementation();
  const showBanner = jest.fn(() => {
    throw new Error("Simulated render error");
  });
  const { services } = await createUsedServices();
  services.ads = { showBanner };
  const user = mountApp(services);
  const backButton = await screen.findByRole("button", { name: "Back to Home" });

  showBanner.mockImplementation(fakeAdProvider.showBanner);
  await user.press(backButton);

  expect(await screen.findByText("Ricotta")).toBeOnTheScreen();
  jest.restoreAllMocks();
});
