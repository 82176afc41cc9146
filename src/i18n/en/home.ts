export const home = {
  settings: "Settings",
  headline: {
    welcome: "Welcome",
    soon: "{{count}} to use soon",
    toCheck: "{{count}} to check",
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
    explanation_one:
      "Is it for someone else? Hide it from Home. It keeps its warning everywhere else.",
    explanation_other:
      "Are they for someone else? Hide them from Home. They keep their warning everywhere else.",
    dismiss: "Hide from Home",
  },
  unidentified: {
    title_one: "{{count}} item not identified yet",
    title_other: "{{count}} items not identified yet",
    message_one: "No reminder until it’s found online or you name it.",
    message_other: "No reminders until they’re found online or you name them.",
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
