import type { TermSet } from "../TermSet";

export const soy: TermSet = {
  certain: {
    en: `soy, soya, soybean, soyabean, soymilk, soy|soya bean, tofu, tempeh, edamame, miso, natto,
      shoyu, tamari, okara, yuba, kinako, bean curd, doenjang, doubanjiang, kecap, ketjap`,
    fr: "soja, tonyu",
    latin: "glycine max",
    codes: "e|ins|sin 426",
    other: "soia, sojja",
  },
  prepared: { en: "teriyaki, hoisin, textured vegetable protein, gochujang, ponzu" },
  ambiguousPrepared: { en: "hydrolysed|hydrolyzed vegetable|plant protein" },
};

export const celery: TermSet = {
  certain: {
    en: "celery, celeriac",
    fr: "céleri, cèleri rave, celleri, céléris",
    es: "apio, apionabo",
    latin: "apium",
  },
  prepared: { fr: "mirepoix" },
};

export const mustard: TermSet = {
  certain: {
    en: "mustard, mustardseed",
    fr: "moutarde, sénevé",
    es: "mostaza",
    latin: "sinapis, brassica alba|juncea|nigra",
  },
  prepared: { en: "piccalilli", fr: "rémoulade, dijonnaise" },
};

export const sesame: TermSet = {
  certain: {
    en: `sesame, sesameseed, tahini, tahina, gingelly, benne seed, gomasio, gomashio, simsim,
      til oil|seed`,
    fr: "tahin, tahiné",
    es: "sésamo, ajonjolí",
    latin: "sesamum",
  },
  prepared: { en: "hummus, houmous, humous, halva, halvah, zaatar, za atar", fr: "houmos" },
};

export const lupin: TermSet = {
  certain: {
    en: "lupin, lupine, lupini",
    es: "altramuz, altramuces, lupino",
    latin: "lupinus",
  },
};
