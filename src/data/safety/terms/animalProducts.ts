import type { TermSet } from "../TermSet";

export const rennet: TermSet = {
  certain: { en: "rennet, rennin, pepsin", fr: "présure, pepsine", es: "cuajo, pepsina" },
  lookAlikes: {
    en: "microbial|microbiological|vegetable|vegetarian|plant|animal|calf rennet",
    fr: "présure microbienne|végétale|végétarienne|animale, présure de veau",
    es: "cuajo microbiano|vegetal|vegetariano|animal",
  },
};

export const carmine: TermSet = {
  certain: {
    en: "carmine, cochineal, carminic acid, natural red 4",
    fr: "carmin, cochenille, acide carminique",
    es: "cochinilla, ácido carmínico",
    codes: "e|ins|sin|colour|color 120, colour|color ( 120, ci 75470",
  },
  lookAlikes: {
    en: "indigo carmine, cochineal red",
    fr: "carmin d indigo, rouge cochenille a, rouge de cochenille a",
    es: "carmín de índigo, rojo cochinilla a",
    codes: "vitamin|vitamine|vitamina|vit e 120, e 120 mg|ui|iu|g",
  },
};

export const honey: TermSet = {
  certain: {
    en: "honey, honeycomb, mead",
    fr: "miel, miellat, hydromel",
    es: "mieles, hidromiel",
    latin: "mel",
  },
  lookAlikes: {
    en: "honey crisp|dew|melon|bush|pomelo|suckle",
    es: "miel de caña|agave|maple|arce|palma|maíz",
  },
};

export const nonVegetarian: TermSet = {
  certain: {
    en: `animal|calf rennet, bone phosphate|char, elastin, mealworm, cricket, grasshopper, insect,
      sea urchin, jellyfish, chondroitin, castoreum`,
    fr: `présure animale, présure de veau|chevreau|agneau, insecte, grillon, ver de farine, oursin,
      élastine, chondroïtine`,
    es: "cuajo animal, cuajo de cordero|cabrito|ternera, insecto, grillo, erizo de mar",
    latin: "acheta domesticus, tenebrio molitor",
    codes: "e|ins|sin 542",
  },
  lookAlikes: { en: "non animal rennet" },
};

export const nonVegan: TermSet = {
  certain: {
    en: `beeswax, bee wax|pollen, royal jelly, propolis, shellac, confectioner s glaze,
      confectioners glaze, lanolin, wool fat|wax, keratin, silk protein|powder|amino,
      hydrolyzed silk`,
    fr: "cire d abeille, gelée royale, gomme laque, lanoline, kératine, protéine de soie",
    es: "cera de abeja, jalea real, propóleo, goma laca, lanolina, queratina",
    latin: "cera alba|flava, sericin",
    codes: "e|ins|sin 901|904|913|966",
  },
  lookAlikes: { en: "synthetic beeswax" },
};
