import type { PhraseList } from "./TermSet";

/**
 * Terms that also match with one letter added, missing, changed or swapped, as typing and OCR
 * produce. List only words that have no ordinary word within that distance, or name it below.
 */
export const TYPO_TOLERANT_WORDS: PhraseList = `almonds, almendra, amandes, anacardo, anchois,
  arachide, avellana, barley, buttermilk, cacahuete, caseinate, cashews, celery, celeri, cheddar,
  cheese, crevette, crustace, crustaceans, crustaceos, emmental, epeautre, fromage, froment,
  gelatine, gelatina, gluten, hazelnut, lactose, lactosa, lactoserum, macadamia, mantequilla,
  mayonnaise, mollusque, mostaza, moutarde, mozzarella, mustard, noisette, parmesan, peanuts,
  pistache, pistachio, sesame, sesamo, soybean, sulfites, sulfitos, sulphites, walnuts, yoghurt`;

/** Ordinary words that are one edit away from a tolerant word. */
export const CORRECTLY_SPELLED_WORDS: PhraseList = `amantes, amendes, amanded, arachidic,
  arachidyl, barely, barney, cheers, cheeks, cheesy, chinese, crustal, ferment, formage, forment,
  fragment, gelating, gelatino, gluteo, lactase, lactasa, lactate, lactone, lactona, lactuca,
  mostrar, noisetier, sulfate, sulfato, sulfide, sulphate, sulphide, sulfures, celeste, ceneri,
  guten, gluton, avellano, almendro`;
