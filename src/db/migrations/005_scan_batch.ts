export const SCAN_BATCH_MIGRATION = `
  -- The packs scanned in "Put away" and not yet added to stock.
  CREATE TABLE scan_batch_entries (
    id TEXT PRIMARY KEY,
    barcode TEXT NOT NULL,
    draft TEXT NOT NULL,
    is_edited INTEGER NOT NULL CHECK (is_edited IN (0, 1)),
    is_separate INTEGER NOT NULL CHECK (is_separate IN (0, 1)),
    scan_index INTEGER NOT NULL
  ) STRICT;
`;
