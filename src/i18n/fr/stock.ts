import type { stock as source } from "../en/stock";
import type { Translation } from "../Translation";

export const stock: Translation<typeof source> = {
  reminder: {
    title_one: "{{count}} produit à consommer bientôt",
    title_other: "{{count}} produits à consommer bientôt",
    dueToday: "Aujourd’hui : {{names}}",
    dueLater_one: "D’ici demain : {{names}}",
    dueLater_other: "D’ici {{count}} jours : {{names}}",
  },
  channels: { reminders: "Dates limites", recalls: "Rappels de produits" },
};
