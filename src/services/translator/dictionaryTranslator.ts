import type { Translator } from "./Translator";

export const dictionaryTranslator: Translator = { translate: async (texts) => texts };
