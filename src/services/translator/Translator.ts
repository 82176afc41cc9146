import type { Language } from "@data/vocabulary";

export interface Translator {
  /** Translates English `texts` and returns them in the same order. Rejects if any one fails. */
  translate(texts: string[], language: Language): Promise<string[]>;
}
