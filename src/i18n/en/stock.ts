export const stock = {
  reminder: {
    title_one: "{{count}} item to use soon",
    title_other: "{{count}} items to use soon",
    dueToday: "Today: {{names}}",
    dueLater_one: "By tomorrow: {{names}}",
    dueLater_other: "Within {{count}} days: {{names}}",
  },
  channels: { reminders: "Expiry reminders", recalls: "Recall alerts" },
} as const;
