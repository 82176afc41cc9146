export const SHOPPING_MIGRATION = `
  CREATE TABLE stores (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    is_favourite INTEGER NOT NULL CHECK (is_favourite IN (0, 1))
  ) STRICT;

  CREATE TABLE shopping_lists (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    store_id TEXT REFERENCES stores (id) ON DELETE SET NULL,
    created_at TEXT NOT NULL,
    last_used_at TEXT NOT NULL
  ) STRICT;

  CREATE TABLE list_items (
    id TEXT PRIMARY KEY,
    list_id TEXT NOT NULL REFERENCES shopping_lists (id) ON DELETE CASCADE,
    product_key TEXT NOT NULL,
    barcode TEXT,
    name TEXT NOT NULL,
    food_id TEXT,
    category TEXT NOT NULL,
    quantity TEXT NOT NULL,
    unit TEXT NOT NULL,
    est_unit_price_cents INTEGER CHECK (est_unit_price_cents BETWEEN 1 AND 999999),
    price_store_id TEXT REFERENCES stores (id) ON DELETE SET NULL
  ) STRICT;
  CREATE INDEX list_items_by_list ON list_items (list_id, product_key);

  -- A table of its own, so that a tick does not invalidate the queries on list_items.
  CREATE TABLE list_item_ticks (
    item_id TEXT PRIMARY KEY REFERENCES list_items (id) ON DELETE CASCADE
  ) STRICT;

  CREATE TABLE list_item_history (
    product_key TEXT PRIMARY KEY,
    barcode TEXT,
    name TEXT NOT NULL,
    search_text TEXT NOT NULL,
    corrected_category TEXT,
    quantity TEXT NOT NULL,
    unit TEXT NOT NULL,
    last_added_at TEXT NOT NULL
  ) STRICT;
  CREATE INDEX list_item_history_by_recency ON list_item_history (last_added_at);

  CREATE TABLE priced_products (
    product_key TEXT PRIMARY KEY,
    barcode TEXT,
    name TEXT NOT NULL,
    search_text TEXT NOT NULL
  ) STRICT;
  CREATE INDEX priced_products_by_name ON priced_products (search_text, product_key);

  CREATE TABLE price_records (
    id TEXT PRIMARY KEY,
    product_key TEXT NOT NULL REFERENCES priced_products (product_key) ON DELETE CASCADE,
    store_id TEXT NOT NULL REFERENCES stores (id) ON DELETE CASCADE,
    price_cents INTEGER NOT NULL CHECK (price_cents BETWEEN 1 AND 999999),
    price_unit TEXT NOT NULL CHECK (price_unit IN ('pcs', 'kg', 'l')),
    date TEXT NOT NULL
  ) STRICT;
  CREATE INDEX price_records_by_product ON price_records (product_key, date);
  CREATE INDEX price_records_by_store ON price_records (store_id, product_key, price_unit, date);
`;
