export const PRODUCTS_MIGRATION = `
  -- The provider's answer for each barcode. Pending rows are the lookups still to make.
  CREATE TABLE products (
    barcode TEXT PRIMARY KEY CHECK (barcode <> '' AND barcode NOT GLOB '*[^0-9]*'),
    lookup_status TEXT NOT NULL CHECK (lookup_status IN ('pending', 'found', 'not_found')),
    fetched_at TEXT,
    facts TEXT,
    CHECK ((fetched_at IS NULL) = (lookup_status = 'pending')),
    CHECK ((facts IS NOT NULL) = (lookup_status = 'found'))
  ) STRICT;
  CREATE INDEX products_by_lookup_status ON products (lookup_status);

  -- What the user typed over, or instead of, the provider's values.
  CREATE TABLE product_corrections (
    barcode TEXT PRIMARY KEY REFERENCES products ON DELETE CASCADE,
    correction TEXT NOT NULL
  ) STRICT;

  -- Derived from products.facts, and recomputed when missing or from another analyzer version.
  CREATE TABLE product_analyses (
    barcode TEXT PRIMARY KEY REFERENCES products ON DELETE CASCADE,
    analyzer_version INTEGER NOT NULL,
    analysis TEXT NOT NULL,
    identification TEXT NOT NULL
  ) STRICT;

  CREATE TABLE product_photos (
    barcode TEXT PRIMARY KEY REFERENCES products ON DELETE CASCADE,
    source_url TEXT NOT NULL,
    data_uri TEXT NOT NULL
  ) STRICT;
`;
