import { openSettings, openURL } from "expo-linking";

import type { LinkService } from "./LinkService";

export const expoLinks: LinkService = {
  openSystemSettings: () => openSettings(),
  async openUrl(url) {
    // Some URLs come from provider data; another scheme could start any app on the phone.
    if (!/^https?:\/\//i.test(url)) throw new Error(`url must be HTTP or HTTPS; received "${url}"`);
    await openURL(url);
  },
};
