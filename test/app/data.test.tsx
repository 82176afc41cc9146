import { screen, waitFor } from "@testing-library/react-native";

import { createTestSession } from "@test/helpers/createTestSession";
import { createBackupFile } from "@test/helpers/dataFixtures";
import { renderApp } from "@test/helpers/renderApp";
import { openDataSettings } from "@test/helpers/settingsActions";
import { addTestStockItem, getDateIn } from "@test/helpers/stockFixtures";

async function createOtherPhoneBackup() {
  const session = await createTestSession({ profile: { allergens: ["gluten"] } });
  await addTestStockItem(session, { name: "Ricotta", expiryDate: getDateIn(2) });
  return createBackupFile(session);
}

async function pickBackup(app, file) {
  app.services.files.fileToPick = file;
  await app.user.press(await screen.findByRole("button", { name: /^Restore a backup/ }));
}

it("shares a backup file", async () => {
  const app = await renderApp();
  await openDataSettings(app);

  await app.user.press(await screen.findByRole("button", { name: /^Make a backup/ }));

  await waitFor(() =>
    expect(app.services.files.sharedFiles).toMatchObject([
      { name: "cellier-backup-2027-01-11.jsonl" },
    ]),
  );
});

it("says so when the file cannot be written", async () => {
  const app = await renderApp();
  app.services.files.writeError = new Error("No space left on device");
  await openDataSettings(app);

  await app.user.press(await screen.findByRole("button", { name: /^Make a backup/ }));

  expect(await screen.findByText(/has free space/)).toBeOnTheScreen();
});

it("restores a backup at first run", async () => {
  const app = await renderApp({ isFirstRun: true });

  await pickBackup(app, await createOtherPhoneBackup());
  await app.user.press(await screen.findByRole("button", { name: "Restore" }));

  expect(await screen.findByText("Ricotta")).toBeOnTheScreen();
});

it("replaces the reminders with those of the restored stock", async () => {
  const app = await renderApp({
    seed: (session) => addTestStockItem(session, { name: "Butter", expiryDate: getDateIn(20) }),
  });
  await openDataSettings(app);

  await pickBackup(app, await createOtherPhoneBackup());
  await app.user.press(await screen.findByRole("button", { name: "Replace and restore" }));

  await waitFor(() => {
    const reminders = app.services.notifications
      .getPending()
      .filter(({ channel }) => channel === "reminders");
    expect(reminders.map(({ title, body }) => title + body)).toEqual([
      expect.stringContaining("Ricotta"),
    ]);
  });
});

it("points out an allergen that the restore would drop", async () => {
  const app = await renderApp({ profile: { allergens: ["gluten", "peanuts"] } });
  await openDataSettings(app);

  await pickBackup(app, await createOtherPhoneBackup());

  expect(await screen.findByText("You would no longer be warned about: Peanuts")).toBeOnTheScreen();
});

it("names the cause when the file is not a backup", async () => {
  const app = await renderApp();
  await openDataSettings(app);

  await pickBackup(app, { name: "notes.txt", bytes: Buffer.from("Buy milk") });

  expect(await screen.findByText("This isn’t a Cellier backup")).toBeOnTheScreen();
});

it("does not erase until the word is typed", async () => {
  const app = await renderApp();
  await openDataSettings(app);

  await app.user.press(await screen.findByRole("button", { name: "Erase all data" }));
  await app.user.type(await screen.findByLabelText("Type ERASE to confirm"), "eras");

  expect(screen.getByRole("button", { name: "Erase everything" })).toBeDisabled();
});

it("finishes a failed erase after Try again", async () => {
  const app = await renderApp();
  jest.spyOn(app.services.sqlite, "deleteDatabaseFiles").mockRejectedValueOnce(new Error("Busy"));
  await openDataSettings(app);
  await app.user.press(await screen.findByRole("button", { name: "Erase all data" }));
  await app.user.type(await screen.findByLabelText("Type ERASE to confirm"), "ERASE");
  await app.user.press(screen.getByRole("button", { name: "Erase everything" }));

  await app.user.press(await screen.findByRole("button", { name: "Try again" }));

  expect(await screen.findByText("Welcome to Cellier")).toBeOnTheScreen();
});
