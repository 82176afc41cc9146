import type { TermSet } from "../TermSet";

export const peanuts: TermSet = {
  certain: {
    en: "peanut, groundnut, ground nut oil, monkey nut, pea nut, goober, earthnut",
    fr: "arachide, cacahuète, cacahouète, cacahouette, cacahuette",
    es: "cacahuate, cacahué, maní, manises, cacahuet",
    latin: "arachis",
  },
  prepared: { en: "satay", fr: "sauce saté, mafé" },
};

export const treeNuts: TermSet = {
  certain: {
    en: `nut, treenut, tree nut, almond, hazelnut, hazel nut, filbert, cobnut, walnut, cashew,
      cashewnut, cashew nut, pecan, pecan nut, pistachio, pistachio nut, macadamia, macadamia nut,
      brazil nut, brazilnut, queensland nut, hickory nut, marzipan, gianduja, shell fruit, nutella`,
    fr: `fruit à coque, fruit a écale, fruit de|en coque, fruit coque, fruit sec à coque, noix,
      amande, noisette, aveline, cajou, pacane, pistache, massepain, noix de cajou|pécan|macadamia,
      noix du brésil, amandon, orgeat`,
    es: `fruto seco, fruto|fruta de|con cáscara, fruto cáscara, nuez, nueces, almendra, almendrado,
      avellana, anacardo, pistacho, alfóncigo, pacana, pecana, marañón, merey, cajú, mazapán,
      coquito de brasil, castaña de cajú|pará|brasil`,
    latin: `amygdalus, prunus amygdalus, prunus amygdalus dulcis, prunus dulcis, corylus, juglans,
      anacardium, pistacia vera, bertholletia, carya illinoinensis|illinoensis`,
  },
  prepared: {
    en: "praline, nougat, frangipane, baklava, amaretti",
    fr: "pralin, nougatine, macaron, calisson, financier",
    es: "turrón, turrones, guirlache",
  },
  ambiguous: {
    en: "pine nut|kernel, pinenut, amaretto, pesto, candlenut, pili nut, persipan",
    fr: "fruit sec, pignon",
    es: "piñón, piñones",
    latin: "argania",
  },
  ambiguousPrepared: { fr: "dragée", es: "garrapiñada, romesco" },
  lookAlikes: {
    en: `coco|coconut|nutmeg|tiger|kola|cola|shea|pea|monkey|butter|betel|soap|corn|soy|palm|chest nut,
      ground nut oil, shea|coconut ) nut, parkii|nucifera nut, cashew apple, nut meg`,
    fr: `noix de|d coco|muscade|cola|kola|karité|palme|lavage|jambon|veau|bœuf|épaule|beurre|pétoncle,
      noix coco|muscade, noix de saint|st jacques, noix de coquille, noix saint|st jacques,
      noix ( de coco, beurre noisette, pomme noisette, noisette de beurre, amande de mer|karité,
      amande d abricot, pomme de cajou`,
    es: `nuez|nueces moscada, nuez|nueces de coco|cola|karité|palma|moscada, manzana de cajú,
      almendra de palma|albaricoque`,
  },
};
