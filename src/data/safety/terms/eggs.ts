import type { TermSet } from "../TermSet";

export const eggs: TermSet = {
  certain: {
    en: `egg, eggwhite, eggyolk, eggnog, eggshell, yolk, albumen, albumin, ovalbumin, ovomucoid,
      ovoglobulin, lysozyme, omelette, omelet, egg yolk|white, livetin, vitellin, ovovitellin,
      ovotransferrin`,
    fr: `œuf, euf, ceuf, oeut, ovoproduit, albumine, ovalbumine, lysosyme, jaune|blanc d œuf,
      blanc en neige`,
    es: `huevo, huevina, yema, ovoproducto, albúmina, ovoalbúmina, lisozima, yema|clara de huevo,
      tortilla de patata, tortilla española`,
    latin: "ovum",
    codes: "e|ins|sin 1105",
  },
  prepared: {
    en: "mayonnaise, mayo, meringue, hollandaise, aioli, quiche",
    fr: "béarnaise, macaron, crème anglaise|pâtissière, génoise, madeleine",
    es: "mayonesa, mahonesa, merengue, alioli",
  },
  standalone: { es: "clara" },
  ambiguousPrepared: {
    en: "caesar dressing, tartar|tartare sauce, salad cream, lemon curd, custard, brioche",
    fr: "dorure, sauce tartare|césar|cocktail",
    es: "salsa tártara|césar|rosa",
  },
  lookAlikes: {
    en: `custard apple, egg plant|replacer|substitute, fish|salmon|trout|lumpfish|cod egg,
      milk|serum|whey albumin`,
    fr: "œuf de poisson|lump|lompe|saumon|truite|cabillaud|capelan|hareng, albumine de lait",
    es: "yema de espárrago, huevo de pescado|lumpo|salmón|trucha",
  },
};
