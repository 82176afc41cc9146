export const STOCK_MIGRATION = ``;
