import type { Scenarios } from "../harness/Scenario";

export const scenarios: Scenarios = {
  async "key store locked"(app, capture) {
    await app.reloadWithoutLaunch();
    await app.evaluate(({ services }) => {
      services.keyStore.getKey = () => Promise.reject(new Error("The key store is locked"));
    });
    await app.mount();
    await app.page.getByText(app.t("startup.unavailable.title")).waitFor();
    await capture("try again");
  },

  async "key lost"(app, capture) {
    await app.reloadWithoutLaunch();
    await app.evaluate(({ services }) => services.keyStore.deleteKey());
    await app.mount();
    const resetButton = app.page.getByRole("button", { name: app.t("startup.recovery.reset") });
    await resetButton.waitFor();
    await capture("recovery");
    await resetButton.click();
    await capture("reset confirmation");
  },
};
