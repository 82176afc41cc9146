/**
 * Consumed and discarded rows stay in the table, so the indexes of everyday reads are partial:
 * a query must say `status = 'active'` literally to use them.
 */
export const STOCK_MIGRATION = `
  CREATE TABLE stock_items (
    id TEXT PRIMARY KEY,
    barcode TEXT,
    name TEXT NOT NULL,
    brand TEXT,
    lot TEXT,
    food_id TEXT,
    is_food_user_set INTEGER NOT NULL,
    category TEXT NOT NULL,
    name_key TEXT NOT NULL,
    search_text TEXT NOT NULL,
    quantity TEXT NOT NULL,
    unit TEXT NOT NULL,
    location TEXT NOT NULL CHECK (location IN ('fridge', 'freezer', 'pantry')),
    is_location_user_set INTEGER NOT NULL,
    expiry_date TEXT,
    date_type TEXT NOT NULL CHECK (date_type IN ('use_by', 'best_before')),
    is_date_estimated INTEGER NOT NULL,
    opened_date TEXT,
    frozen_date TEXT,
    thawed_date TEXT,
    use_within_date TEXT,
    due_date TEXT,
    status TEXT NOT NULL CHECK (status IN ('active', 'consumed', 'discarded')),
    added_at TEXT NOT NULL,
    ended_at TEXT,
    CHECK ((status = 'active') = (ended_at IS NULL)),
    CHECK (status <> 'active' OR CAST(quantity AS REAL) > 0),
    CHECK (due_date IS coalesce(min(expiry_date, use_within_date), expiry_date, use_within_date))
  ) STRICT;

  CREATE INDEX stock_items_active_by_location
    ON stock_items (location, due_date, name_key, id) WHERE status = 'active';
  CREATE INDEX stock_items_active_by_due_date
    ON stock_items (due_date, name_key, id) WHERE status = 'active';
  CREATE INDEX stock_items_active_by_barcode ON stock_items (barcode, added_at)
    WHERE status = 'active';
  CREATE INDEX stock_items_by_barcode ON stock_items (barcode, added_at) WHERE barcode IS NOT NULL;
  CREATE INDEX stock_items_by_name ON stock_items (name_key, added_at);
  CREATE INDEX stock_items_by_added_at ON stock_items (added_at, name_key);
  CREATE INDEX stock_items_by_ended_at ON stock_items (ended_at, status) WHERE ended_at IS NOT NULL;

  -- The conflicts that Home no longer shows. rule_id is a profile allergen or a diet.
  CREATE TABLE dismissed_conflicts (
    barcode TEXT NOT NULL,
    rule_id TEXT NOT NULL,
    PRIMARY KEY (barcode, rule_id)
  ) STRICT;
`;
