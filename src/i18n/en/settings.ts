export const settings = {
  title: "Settings",
  firstRun: {
    welcomeTitle: "Welcome to Cellier",
    welcomeMessage:
      "Scan your groceries, see whether they suit you, and use them before they go off.",
    privacy: "No account. Your data stays on this phone.",
    start: "Get started",
    step: "Step {{stepNumber}} of {{stepCount}}",
    dietTitle: "Is there anything you avoid?",
    skip: "Skip for now",
  },
  groups: {
    reminders: "Reminders",
    display: "Display",
    privacy: "Privacy",
  },
  dietary: "Allergens and diet",
  dietaryEmpty: "Not set",
  dietaryExplanation:
    "Cellier warns you as soon as you scan something you avoid, and leaves it out of recipes.",
  notifications: "Notifications",
  notificationsDescription: "Dates around 09:00, and recalls as they arrive",
  warnDays: "Warn me",
  warnDaysValue_one: "{{count}} day before the date",
  warnDaysValue_other: "{{count}} days before the date",
  permission: {
    requestable: {
      title: "Allow notifications",
      message: "Until you do, warnings only show on Home.",
    },
    blocked: {
      title: "Your phone blocks notifications",
      message: "Open its settings to allow them. Warnings still show on Home.",
    },
  },
  language: "Language",
  theme: "Appearance",
  themes: {
    system: "Same as the phone",
    light: "Light",
    dark: "Dark",
  },
  currency: "Currency",
  currencies: {
    EUR: "Euro",
    GBP: "Pound sterling",
    USD: "US dollar",
    CHF: "Swiss franc",
    CAD: "Canadian dollar",
    AUD: "Australian dollar",
    NZD: "New Zealand dollar",
    MXN: "Mexican peso",
    ARS: "Argentine peso",
    PEN: "Peruvian sol",
    MAD: "Moroccan dirham",
    CLP: "Chilean peso",
    COP: "Colombian peso",
    XPF: "CFP franc",
  },
  about: {
    title: "About Cellier",
    labelTitle: "The pack’s label has the last word",
    labelMessage:
      "Product data is entered by volunteers and recipes change. Always check the pack, above all for an allergy. Cellier is not medical advice.",
    storage: "What is stored",
    hosts: "Who is contacted, and why",
    credits: "Credits and licences",
    topics: {
      stored: {
        title: "Encrypted, on this phone",
        text: "Your profile, stock, lists, stores and prices, the products you scanned, and the recall feed.",
      },
      untracked: {
        title: "No account, no analytics",
        text: "Cellier has no server. Your data leaves only when you share a backup or an export.",
      },
      products: {
        title: "Open Food Facts",
        text: "Receives each barcode you look up, your language and your IP address, and returns the product and its photo. Hosts: openfoodfacts.org, openbeautyfacts.org, openpetfoodfacts.org and openproductsfacts.org.",
      },
      recalls: {
        title: "RappelConso",
        text: "Receives your IP address, and returns the French recalls and their photos. Your stock is checked on the phone and never sent. Hosts: data.economie.gouv.fr and rappel.conso.gouv.fr.",
      },
    },
    licences: {
      products:
        "Product data by its contributors. Database ODbL 1.0, contents DbCL 1.0, photos CC BY-SA 3.0.",
      recalls:
        "Recalls by DGCCRF, DGAL, DGEC and DGPR, Licence Ouverte 2.0. Cellier is not an official service.",
      illustrations: "Illustrations © Microsoft, MIT licence.",
      icons: "Icons by Pictogrammers, Apache 2.0 licence.",
      typeface: "Typeface by the Figtree Project Authors, SIL Open Font License 1.1.",
    },
  },
} as const;
