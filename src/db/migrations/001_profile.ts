export const PROFILE_MIGRATION = `
  CREATE TABLE profile (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    language TEXT NOT NULL,
    allergens TEXT NOT NULL,
    diet TEXT NOT NULL,
    warn_days INTEGER NOT NULL CHECK (warn_days BETWEEN 1 AND 14),
    notifications_on INTEGER NOT NULL,
    ad_consent TEXT NOT NULL,
    theme TEXT NOT NULL,
    currency TEXT NOT NULL,
    has_completed_first_run INTEGER NOT NULL
  ) STRICT;
`;
