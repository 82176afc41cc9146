import type { stock as source } from "../en/stock";
import type { Translation } from "../Translation";

export const stock: Translation<typeof source> = {
  reminder: {
    title_one: "{{count}} producto para usar pronto",
    title_other: "{{count}} productos para usar pronto",
    dueToday: "Hoy: {{names}}",
    dueLater_one: "Para mañana: {{names}}",
    dueLater_other: "En {{count}} días: {{names}}",
  },
  channels: { reminders: "Avisos de caducidad", recalls: "Alertas de retirada" },
};
