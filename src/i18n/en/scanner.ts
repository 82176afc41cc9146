export const scanner = {
  modeLabel: "Scan mode",
  modes: {
    look_up: "Look up",
    put_away: "Put away",
  },
  hint: "Point the camera at a barcode",
  torchOn: "Turn the torch on",
  torchOff: "Turn the torch off",
  entry: {
    open: "Type the code",
    label: "Barcode",
    placeholder: "The digits under the bars",
    searchAnyway: "Search anyway",
    errors: {
      empty: "Enter the digits printed under the bars.",
      malformed: "A barcode has 8 to 14 digits.",
      wrong_check_digit: "Check the digits: one of them looks wrong.",
    },
  },
  camera: {
    requestable: {
      title: "Scan with your camera",
      message: "Cellier uses the camera only to read barcodes. No picture is saved or sent.",
      action: "Allow the camera",
    },
    blocked: {
      title: "Camera access is off",
      message:
        "Allow the camera in your phone’s settings to scan barcodes, or type the code below.",
      action: "Open settings",
    },
    failed: {
      title: "The camera didn’t start",
      message: "Another app may be using it. Try again, or type the code below.",
      action: "Try again",
    },
  },
  batch: {
    title_one: "{{count}} scanned",
    title_other: "{{count}} scanned",
    editHint: "Tap one to change it",
    warningCount: "{{count}} to check",
    emptyTitle: "Scan your shopping",
    emptyMessage: "Show one pack after another. Where it goes and its date are filled in for you.",
    addAll: "Add all to stock",
    added_one: "{{count}} product added to stock",
    added_other: "{{count}} products added to stock",
    clear: "Remove all",
    removed_one: "{{count}} product removed",
    removed_other: "{{count}} products removed",
    openProduct: "Details of {{name}}",
    updatesItem: "Updates “{{name}}” in stock",
    addSeparately: "Add separately",
    warningAnnouncement: "{{name}} needs checking",
    status: {
      loading: "Looking it up…",
      busy: "Waiting its turn to be looked up",
      offline: "Will look up when back online",
      failed: "Will try again shortly",
      unknown: "Unknown product: tap to name it",
    },
  },
} as const;
