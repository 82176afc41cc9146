import floppyDisk from "@iconify-icons/fluent-emoji-flat/floppy-disk";

import type { AdBanner, AdProvider } from "./AdProvider";

const HOUSE_BANNER: AdBanner = {
  illustration: floppyDisk,
  texts: {
    en: {
      title: "Take Cellier to your next phone",
      message: "Make a backup in Settings. No account needed.",
    },
    fr: {
      title: "Emportez Cellier sur votre prochain téléphone",
      message: "Créez une sauvegarde dans les réglages, sans compte.",
    },
    es: {
      title: "Llévate Cellier a tu próximo móvil",
      message: "Crea una copia en Ajustes, sin necesidad de cuenta.",
    },
  },
};

/** Shows a bundled banner. It makes no request and reads no user data, whatever the consent. */
export const houseAdProvider: AdProvider = { showBanner: () => HOUSE_BANNER };
