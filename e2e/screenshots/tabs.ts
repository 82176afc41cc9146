import type { Scenarios } from "../harness/Scenario";

const TABS = ["Home", "Stock", "Recipes", "Lists", "Recalls"] as const;

export const scenarios: Scenarios = {
  async "fresh install"(app, capture) {
    await app.setDevSettings({ isOffline: true });
    for (const tab of TABS) {
      await app.openTab(tab);
      await capture(`${tab}, empty and offline`);
    }
  },

  async "sample kitchen"(app, capture) {
    await app.seed();
    for (const tab of TABS) {
      await app.openTab(tab);
      await capture(tab);
    }
  },
};
