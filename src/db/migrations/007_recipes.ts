/** The last results of the recipe source. It holds no user data, so backups leave it out. */
export const RECIPES_MIGRATION = `
  CREATE TABLE recipe_cache (
    id INTEGER PRIMARY KEY,
    title TEXT NOT NULL,
    lang TEXT NOT NULL,
    course TEXT NOT NULL,
    illustration TEXT NOT NULL,
    servings INTEGER NOT NULL CHECK (servings > 0),
    scales_by_batch INTEGER NOT NULL,
    minutes INTEGER NOT NULL CHECK (minutes > 0),
    ingredients TEXT NOT NULL,
    used_ingredients TEXT NOT NULL,
    missed_ingredients TEXT NOT NULL,
    steps TEXT NOT NULL,
    fetched_at TEXT NOT NULL
  ) STRICT;
`;
