export interface RecipeSource {
  suggest(names: string[], language: string): Promise<unknown[]>;
}
