import type * as Collection from "./collection";

/**
 * Evaluates the recipe modules on first use, which keeps them off the launch path. An inline
 * `require` stays in the main bundle, whereas `import()` needs the dev server in development.
 */
export function loadRecipeCollection(): typeof Collection.RECIPES_BY_COURSE {
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  return (require("./collection") as typeof Collection).RECIPES_BY_COURSE;
}
