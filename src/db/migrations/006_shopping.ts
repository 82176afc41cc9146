export const SHOPPING_MIGRATION = ``;
