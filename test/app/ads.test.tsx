import { screen } from "@testing-library/react-native";

import { renderApp } from "@test/helpers/renderApp";
import { createTestList } from "@test/helpers/shoppingFixtures";
import { addTestStockItem, getDateIn } from "@test/helpers/stockFixtures";

async function renderHome(adConsent) {
  const app = await renderApp({
    profile: { adConsent },
    seed: (session) => addTestStockItem(session, { name: "Ricotta", expiryDate: getDateIn(1) }),
  });
  await screen.findByText("Ricotta");
  return app;
}

it("requests no ad before consent is answered", async () => {
  const showBanner = jest.fn();
  const app = await renderApp({ profile: { adConsent: "unknown" }, ads: { showBanner } });

  await app.user.press(await screen.findByRole("tab", { name: "Recipes" }));
  await screen.findAllByText(/\d+ min/);

  expect(showBanner).not.toHaveBeenCalled();
});

it.each([
  ["personalised", "Personalised test ad"],
  ["non_personalised", "Generic test ad"],
  ["refused", "Generic test ad"],
])("with consent %s shows: %s", async (adConsent, expectedTitle) => {
  await renderHome(adConsent);

  expect(await screen.findByText(/test ad/)).toHaveTextContent(expectedTitle);
});

it("stops personalised ads once consent is withdrawn in Settings", async () => {
  const app = await renderHome("personalised");

  app.navigate("Settings", { screen: "AdConsentSettings" });
  await app.user.press(await screen.findByRole("radio", { name: /^Refuse/ }));
  await app.user.press(screen.getByRole("button", { name: "Back" }));

  expect(await screen.findByText(/test ad/)).toHaveTextContent("Generic test ad");
});

it("shows no ad in shopping mode", async () => {
  const app = await renderHome("personalised");
  const { listId } = await createTestList(app.session, [{ name: "Lemons" }]);

  app.navigate("Shopping", { listId });
  await screen.findByText("Lemons");

  expect(screen.queryByText(/test ad/)).toBeNull();
});
