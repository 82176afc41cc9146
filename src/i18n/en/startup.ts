export const startup = {
  unavailable: {
    title: "Cellier can’t open your data",
    message:
      "Nothing has been lost. Unlock the phone, check that it has free space, and try again.",
  },
  eraseFailed: {
    title: "Erasing didn’t finish",
    message: "Some data may still be on this phone. Try again to erase the rest.",
  },
  recovery: {
    title: "Your data is locked",
    message:
      "The key that protects your data isn’t on this phone, which can happen after moving to a new one. Restore a backup, or start again.",
    reset: "Start again",
    confirmTitle: "Delete the locked data?",
    confirmMessage: "Your old stock, lists and prices will be deleted from this phone for good.",
    confirm: "Delete and start again",
  },
  crash: {
    title: "Something went wrong",
    message: "This screen stopped working. Your data is untouched.",
    action: "Back to Home",
  },
} as const;
