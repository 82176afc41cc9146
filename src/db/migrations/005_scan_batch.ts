export const SCAN_BATCH_MIGRATION = ``;
