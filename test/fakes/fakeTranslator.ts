import type { Translator } from "@services/translator/Translator";

export type FakeTranslator = Translator & {
  /** Every text that was sent so far. */
  requestedTexts: string[];
  isFailing: boolean;
};

/** Translates "Crêpes" into French as "[fr] Crêpes". */
export function createFakeTranslator(): FakeTranslator {
  const translator: FakeTranslator = {
    requestedTexts: [],
    isFailing: false,
    async translate(texts, language) {
      if (translator.isFailing) throw new Error("The translator is unreachable");
      translator.requestedTexts.push(...texts);
      return texts.map((text) => `[${language}] ${text}`);
    },
  };
  return translator;
}
