export const PRODUCTS_MIGRATION = ``;
