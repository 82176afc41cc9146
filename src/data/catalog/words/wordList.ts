import type { Language } from "../../vocabulary";
import type { Storage } from "../storage";

/** Comma-separated phrases in each language. Plurals and accents need no entry of their own. */
export type WordList = Record<Language, string>;

/** Nouns that tell the aisle of a name, but not its food: a fish species, a wine, a pastry. */
export type AisleWordList = WordList & { storage: Storage };
