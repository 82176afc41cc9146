import type { PhraseList, PhraseLists } from "@data/safety/TermSet";

import { memoize } from "./memoize";
import { parsePhrases } from "./PhraseIndex";
import type { Token } from "./tokenize";

/** Returns a predicate that tells whether a token is one of the single words in `lists`. */
export function defineWordSet(
  lists: PhraseList | PhraseLists,
): (token: Token | undefined) => boolean {
  const getWords = memoize(() => new Set(parsePhrases(lists)));
  return (token) => token !== undefined && token.forms.some((form) => getWords().has(form));
}
