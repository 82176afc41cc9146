import type { AdProvider } from "./AdProvider";

export const houseAdProvider: AdProvider = { showBanner: () => null };
