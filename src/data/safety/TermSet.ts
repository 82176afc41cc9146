import type { Language } from "../vocabulary";

/**
 * Comma-separated phrases. Case and accents are ignored.
 * - Write a hyphen or an apostrophe as a space.
 * - `a|b c` stands for "a c" and "b c".
 * - A word also matches its plural in -s or -x, so write the singular.
 */
export type PhraseList = string;

/**
 * The keys only organise the data: every list applies to every text, because contributors often
 * file a text under the wrong language. `latin` holds species and INCI names.
 */
export type PhraseLists = Partial<Record<Language | "latin" | "codes" | "other", PhraseList>>;

/** The vocabulary of one substance. Where two of its phrases nest, the longer one decides. */
export type TermSet = {
  /** Phrases that name the substance. */
  certain: PhraseLists;
  /**
   * Preparations that normally contain it. They count unless the text lists their own ingredients
   * or calls them free of the substance.
   */
  prepared?: PhraseLists;
  /** Like `prepared`, unless another food qualifies it: "organic flour", and not "lentil flour". */
  standalone?: PhraseLists;
  /** Phrases that only suggest it, and lead to a caution. */
  ambiguous?: PhraseLists;
  /** Like `prepared`, for preparations that only sometimes contain it, and lead to a caution. */
  ambiguousPrepared?: PhraseLists;
  /** Phrases that hold a term without being the substance. Other substances still match inside. */
  lookAlikes?: PhraseLists;
};
