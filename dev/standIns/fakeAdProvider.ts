import megaphone from "@iconify-icons/fluent-emoji-flat/megaphone";
import type { AdProvider } from "@services/ads/AdProvider";

/** Its banner states which kind of ad was requested. */
export const fakeAdProvider: AdProvider = {
  showBanner(personalised) {
    const title = personalised ? "Personalised test ad" : "Generic test ad";
    const text = { title, message: "Shown by the development build." };
    return { illustration: megaphone, texts: { en: text, fr: text, es: text } };
  },
};
