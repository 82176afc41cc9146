export const home = {
  settings: "Settings",
  headline: {
    welcome: "Welcome",
    soon: "{{count}} to use soon",
    expired: "{{count}} to check",
    inDate: "All in date",
    empty: "Nothing in stock",
  },
  welcome: {
    title: "Scan your first product",
    message: "See what is in it, and get a reminder before it goes off.",
  },
  conflicts: {
    title_one: "A product doesn’t suit you",
    title_other: "{{count}} products don’t suit you",
    others_one: "{{count}} other",
    others_other: "{{count}} others",
  },
  useFirst: {
    title: "Use first",
    emptyTitle: "All dealt with",
    emptyMessage: "Nothing here is waiting to be used.",
    findRecipe: "Find a recipe",
  },
  overdue: {
    title_one: "{{count}} item past its date",
    title_other: "{{count}} items past their date",
    message: "Used, thrown away or still here?",
  },
  nothingDue: {
    title: "Nothing to use soon",
    next: "Next up: {{name}}, {{date}}",
    noDates: "Give an item a date to be reminded in time.",
    emptyStock: "Scan your next shop as you put it away.",
  },
} as const;
