export const data = {
  "title": "Your data",
  "summary": "Back up, export or erase",
  "noticeTitle": "This phone holds the only copy",
  "noticeMessage": "Backups and exports are not encrypted, so keep them somewhere private.",
  "keepOpen": "Keep Cellier open until this is done.",
  "counts": {
    "stock_one": "{{count}} item in stock",
    "stock_other": "{{count}} items in stock",
    "lists_one": "{{count}} list",
    "lists_other": "{{count}} lists",
    "prices_one": "{{count}} price",
    "prices_other": "{{count}} prices"
  },
  "backup": {
    "group": "Moving to a new phone",
    "action": "Make a backup",
    "description": "One file with everything you entered",
    "oversized": "No backup was made: it would be over the 100 MB limit."
  },
  "restore": {
    "action": "Restore a backup",
    "description": "Replaces what is on this phone",
    "checking": "Checking the backup",
    "restoring": "Restoring",
    "title": "Restore this backup?",
    "source": "Backup of {{date}}",
    "replaces": "Replaces your data and settings",
    "lockedData": "The locked data is deleted for good.",
    "droppedTitle": "You would no longer be warned about: {{names}}",
    "droppedMessage": "The backup’s profile is different. Check Allergens and diet after restoring.",
    "confirm": "Restore",
    "confirmReplace": "Replace and restore",
    "done": "Backup restored",
    "failedTitle": "Nothing was restored",
    "chooseAgain": "Choose a file",
    "faults": {
      "oversized": {
        "title": "This file is too large",
        "message": "A Cellier backup is at most 100 MB."
      },
      "foreign": {
        "title": "This isn’t a Cellier backup",
        "message": "Look for a file whose name starts with cellier-backup. A CSV export can’t be restored."
      },
      "newer": {
        "title": "This backup is from a newer Cellier",
        "message": "Update the app, then try again."
      },
      "truncated": {
        "title": "This backup is incomplete",
        "message": "Its end is missing. Send or download the file again."
      },
      "damaged": {
        "title": "This backup is damaged",
        "message": "Part of it has changed since it was made. Use another copy."
      },
      "diskFull": {
        "title": "The phone’s storage is full",
        "message": "Free some space, then try again."
      },
      "storage": {
        "title": "The file couldn’t be read or saved",
        "message": "Download it to this phone, then try again."
      }
    }
  },
  "export": {
    "group": "Export for a spreadsheet (CSV)",
    "preparing": "Preparing your file",
    "failed": "The file couldn’t be made. Check that the phone has free space, and try again.",
    "files": {
      "archive": "All four files (ZIP)",
      "stock": "Stock",
      "lists": "Lists",
      "prices": "Prices",
      "stores": "Stores"
    }
  },
  "erase": {
    "group": "Starting again",
    "action": "Erase all data",
    "title": "Erase all data?",
    "message": "Your profile, stock, lists, prices and reminders will be deleted from this phone. This can’t be undone.",
    "word": "ERASE",
    "prompt": "Type {{word}} to confirm",
    "confirm": "Erase everything"
  },
  "csv": {
    "columns": {
      "name": "Name",
      "brand": "Brand",
      "barcode": "Barcode",
      "quantity": "Quantity",
      "unit": "Unit",
      "location": "Location",
      "category": "Category",
      "expiryDate": "Expiry date",
      "dateType": "Date type",
      "estimated": "Estimated",
      "opened": "Opened",
      "useWithinDate": "Use by once opened or thawed",
      "lot": "Lot",
      "addedDate": "Added",
      "list": "List",
      "estimatedPrice": "Estimated price per piece or kg or litre",
      "currency": "Currency",
      "ticked": "Ticked",
      "store": "Store",
      "price": "Price",
      "date": "Date",
      "favourite": "Favourite"
    },
    "dateTypes": {
      "use_by": "Use by",
      "best_before": "Best before"
    },
    "flags": {
      "yes": "Yes",
      "no": "No"
    }
  }
} as const;
