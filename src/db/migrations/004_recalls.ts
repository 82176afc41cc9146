const QUEUE_PRODUCT_ITEMS = `
  INSERT INTO recall_check_queue
  SELECT id FROM stock_items WHERE barcode = NEW.barcode AND status = 'active'
  ON CONFLICT DO NOTHING;`;

/**
 * `recall_answers` and `recall_notifications` are user data. They have no foreign key, because
 * they must outlive a restore, which does not carry the feed, and an undone delete of their item.
 * Every other table is rebuilt by a sync.
 */
export const RECALLS_MIGRATION = `
  CREATE TABLE recalls (
    id TEXT PRIMARY KEY,
    version INTEGER NOT NULL,
    published_at TEXT NOT NULL,
    category TEXT NOT NULL,
    title TEXT NOT NULL,
    brand TEXT,
    risks TEXT NOT NULL,
    reason TEXT,
    image_url TEXT,
    search_text TEXT NOT NULL,
    is_seen INTEGER NOT NULL,
    missing_sync_count INTEGER NOT NULL
  ) STRICT;

  CREATE INDEX recalls_by_date ON recalls (published_at, id, category, search_text);
  CREATE INDEX recalls_by_category ON recalls (category, published_at, id);
  CREATE INDEX recalls_unseen ON recalls (id) WHERE is_seen = 0;

  CREATE TABLE recall_details (
    recall_id TEXT PRIMARY KEY REFERENCES recalls (id) ON DELETE CASCADE,
    criteria TEXT NOT NULL,
    lots TEXT NOT NULL,
    notice TEXT NOT NULL
  ) STRICT;

  CREATE TABLE recall_keys (
    lookup_key TEXT NOT NULL,
    recall_id TEXT NOT NULL REFERENCES recalls (id) ON DELETE CASCADE,
    PRIMARY KEY (lookup_key, recall_id)
  ) STRICT, WITHOUT ROWID;

  CREATE INDEX recall_keys_by_recall ON recall_keys (recall_id);

  CREATE TABLE recall_sync_state (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    last_synced_at TEXT,
    backfill_date TEXT,
    has_failed INTEGER NOT NULL
  ) STRICT;

  CREATE TABLE recall_matches (
    item_id TEXT NOT NULL REFERENCES stock_items (id) ON DELETE CASCADE,
    recall_id TEXT NOT NULL REFERENCES recalls (id) ON DELETE CASCADE,
    kind TEXT NOT NULL CHECK (kind IN ('barcode', 'possible')),
    is_earlier INTEGER NOT NULL,
    lots TEXT NOT NULL,
    PRIMARY KEY (item_id, recall_id)
  ) STRICT;

  CREATE INDEX recall_matches_by_recall ON recall_matches (recall_id);

  CREATE TABLE recall_answers (
    item_id TEXT NOT NULL,
    recall_id TEXT NOT NULL,
    answer TEXT NOT NULL CHECK (answer IN ('not_my_lot', 'acknowledged')),
    coverage_keys TEXT NOT NULL,
    PRIMARY KEY (item_id, recall_id)
  ) STRICT;

  CREATE TABLE recall_notifications (
    item_id TEXT NOT NULL,
    recall_id TEXT NOT NULL,
    recall_version INTEGER NOT NULL,
    coverage_keys TEXT NOT NULL,
    PRIMARY KEY (item_id, recall_id)
  ) STRICT;

  -- Triggers queue an item in the transaction that changes it, so no check is lost to a kill.
  CREATE TABLE recall_check_queue (item_id TEXT PRIMARY KEY) STRICT, WITHOUT ROWID;

  CREATE TRIGGER queue_recall_check_on_item_insert AFTER INSERT ON stock_items
  WHEN NEW.status = 'active' OR NEW.barcode IS NOT NULL BEGIN
    INSERT INTO recall_check_queue VALUES (NEW.id) ON CONFLICT DO NOTHING;
  END;

  CREATE TRIGGER queue_recall_check_on_item_update AFTER UPDATE ON stock_items BEGIN
    INSERT INTO recall_check_queue VALUES (NEW.id) ON CONFLICT DO NOTHING;
  END;

  CREATE TRIGGER queue_recall_check_on_product_insert AFTER INSERT ON products BEGIN
    ${QUEUE_PRODUCT_ITEMS}
  END;

  CREATE TRIGGER queue_recall_check_on_product_update AFTER UPDATE ON products BEGIN
    ${QUEUE_PRODUCT_ITEMS}
  END;

  CREATE TRIGGER queue_recall_check_on_correction_insert AFTER INSERT ON product_corrections BEGIN
    ${QUEUE_PRODUCT_ITEMS}
  END;

  CREATE TRIGGER queue_recall_check_on_correction_update AFTER UPDATE ON product_corrections BEGIN
    ${QUEUE_PRODUCT_ITEMS}
  END;
`;
