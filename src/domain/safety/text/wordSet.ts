import type { PhraseList, PhraseLists } from "@data/safety/TermSet";

import { parseFoldedPhrases } from "./PhraseIndex";
import type { Token } from "./tokenize";
import { createLazyValue } from "../../text/createLazyValue";

/** Returns a predicate that tells whether a token is one of the single words in `lists`. */
export function defineWordSet(
  lists: PhraseList | PhraseLists,
): (token: Token | undefined) => boolean {
  const getWords = createLazyValue(() => new Set(parseFoldedPhrases(lists)));
  return (token) => token !== undefined && token.forms.some((form) => getWords().has(form));
}
