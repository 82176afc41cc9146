import type { TermSet } from "../TermSet";

const NUMBERS = "220|221|222|223|224|225|226|227|228";

export const sulphites: TermSet = {
  certain: {
    en: `sulphite, sulfite, sulphiting, sulfiting, sulphited, sulphured, sulfured, bisulphite,
      bisulfite, disulphite, disulfite, metabisulphite, metabisulfite, pyrosulphite, pyrosulfite,
      sulphur|sulfur dioxide, sulphurous|sulfurous anhydride|acid`,
    fr: `anhydride sulfureux, anhydre sulfureux, dioxyde|dioxide de soufre|souffre, métadisulfite,
      hydrogénosulfite`,
    es: `sulfito, bisulfito, disulfito, metabisulfito, dióxido|bióxido de azufre,
      anhídrido sulfuroso`,
    codes: `e|ins|sin|preservative|antioxidant|conservateur|conservador|conservante ${NUMBERS},
      so 2`,
  },
  // Australian packs print additive numbers without a prefix.
  standalone: { codes: NUMBERS },
  lookAlikes: { codes: `vitamin|vitamine|vitamina|vit e ${NUMBERS}, e ${NUMBERS} mg|ui|iu|g` },
};
