export const RECIPES_MIGRATION = ``;
