export const RECALLS_MIGRATION = ``;
