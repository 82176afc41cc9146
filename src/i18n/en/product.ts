export const product = {
  unnamed: "Unnamed product",
  barcode: "Barcode {{barcode}}",
  actions: {
    addToStock: "Add to stock",
    addToList: "Add to list",
    recordPrice: "Record price",
    scanNext: "Scan another product",
    edit: "Edit product",
    saveManual: "Save product",
  },
  lookup: {
    loading: {
      title: "Looking it up…",
      message: "Its ingredients and grades will appear here.",
    },
    busy: {
      title: "Busy, retrying",
      message:
        "Open Food Facts limits lookups. This product will open by itself as soon as it answers.",
    },
    offline: {
      title: "Not available offline",
      message: "It will be looked up when you’re back online.",
    },
    failed: {
      title: "The lookup didn’t work",
      message: "Open Food Facts didn’t give a usable answer. Cellier will try again shortly.",
    },
    unknown: {
      title: "Product not found",
      message:
        "Open Food Facts doesn’t know this code yet. Name it once and Cellier will remember it.",
    },
  },
  manual: {
    title: "Add it yourself",
    optionalBrand: "Brand (optional)",
    source: "Entered by you. Open Food Facts has no details for it.",
  },
  edit: {
    note: "Your changes stay on this phone. Allergens and ingredients aren’t affected.",
  },
  namePrompt: {
    title: "This product has no name yet",
    message: "Name it to get a suggested place and date.",
  },
  inStore: {
    title: "A shop’s own code",
    message:
      "Another shop may use it for something else. Check that this is your product, or correct it.",
  },
  grades: {
    title: "What the grades mean",
    notRated: "Not rated",
    nutrition: {
      title: "Nutrition",
      explanation:
        "The Nutri-Score runs from A to E. It weighs sugar, salt, saturated fat and calories against fibre, protein, fruit and vegetables.",
      values: {
        a: "Very good",
        b: "Good",
        c: "Average",
        d: "Poor",
        e: "Very poor",
      },
    },
    environment: {
      title: "Environment",
      explanation:
        "The Green-Score runs from A+ to F. It estimates the impact of growing, making, packing and transporting the product.",
      values: {
        "a-plus": "Lowest impact",
        a: "Very low impact",
        b: "Low impact",
        c: "Moderate impact",
        d: "High impact",
        e: "Very high impact",
        f: "Highest impact",
      },
    },
    processing: {
      title: "Processing",
      explanation:
        "The NOVA group runs from 1, for food that is barely processed, to 4, for food made with industrial ingredients and additives.",
      values: {
        "1": "Barely processed",
        "2": "Cooking ingredient",
        "3": "Processed",
        "4": "Ultra-processed",
      },
    },
  },
  nutrients: {
    title: "Nutrient levels",
    names: {
      fat: "Fat",
      "saturated-fat": "Saturated fat",
      sugars: "Sugars",
      salt: "Salt",
    },
    levels: {
      low: "Low",
      moderate: "Moderate",
      high: "High",
    },
  },
  attribution: {
    text: "Data from {{source}} contributors (ODbL), photo CC BY-SA. It may be incomplete or out of date.",
    link: "See it on {{source}}",
  },
} as const;
