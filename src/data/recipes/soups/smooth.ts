import type { RecipeDefinition } from "../recipeDefinition";

export const SMOOTH_SOUPS: RecipeDefinition[] = [
  {
    id: 16,
    title: {
      en: "Leek and potato soup",
      fr: "Soupe poireaux-pommes de terre",
      es: "Crema de puerro y patata",
    },
    illustration: "soup",
    servings: 4,
    minutes: 40,
    ingredients: [
      ["leek", 3, "pcs"],
      ["potato", 500, "g"],
      ["butter", 30, "g"],
      ["creme_fraiche", 60, "g"],
      ["water", 1000, "ml"],
      ["salt"],
      ["black_pepper"],
    ],
    steps: [
      {
        en: "Trim the leeks, split them and rinse out the grit, then slice them. Peel and dice the potatoes.",
        fr: "Parez les poireaux, fendez-les, rincez-les soigneusement et émincez-les. Épluchez les pommes de terre et coupez-les en dés.",
        es: "Limpia los puerros, ábrelos para quitarles la tierra y córtalos en rodajas. Pela las patatas y córtalas en dados.",
      },
      {
        en: "Soften the leeks in the butter in a large pan over low heat for 8 minutes, without browning them.",
        fr: "Faites fondre les poireaux dans le beurre 8 minutes à feu doux dans une grande casserole, sans les colorer.",
        es: "Rehoga los puerros con la mantequilla en una olla a fuego suave 8 minutos, sin que se doren.",
      },
      {
        en: "Add the potatoes, water and some salt. Cover and simmer for 20 minutes, until the potatoes crush easily.",
        fr: "Ajoutez les pommes de terre, l’eau et du sel. Couvrez et laissez frémir 20 minutes, jusqu’à ce que les pommes de terre s’écrasent facilement.",
        es: "Añade las patatas, el agua y sal. Tapa y cuece 20 minutos, hasta que la patata se deshaga con facilidad.",
      },
      {
        en: "Off the heat, blend briefly, then stir in the crème fraîche and some pepper.",
        fr: "Hors du feu, mixez brièvement, puis incorporez la crème et poivrez.",
        es: "Fuera del fuego, tritura brevemente y añade la nata y un poco de pimienta.",
      },
    ],
  },
  {
    id: 17,
    title: {
      en: "Roast pumpkin soup",
      fr: "Velouté de potiron rôti",
      es: "Crema de calabaza asada",
    },
    illustration: "soup",
    servings: 4,
    minutes: 55,
    ingredients: [
      ["pumpkin", 1000, "g"],
      ["onion", 1, "pcs"],
      ["garlic", 2, "clove"],
      ["water", 700, "ml"],
      ["nutmeg", 1, "pinch"],
      ["olive_oil", 3, "tbsp"],
      ["salt"],
    ],
    steps: [
      {
        en: "Heat the oven to 200 °C. Peel and deseed the pumpkin and cut it into 3 cm chunks. Peel and quarter the onion.",
        fr: "Préchauffez le four à 200 °C. Épluchez et épépinez le potiron, puis coupez-le en cubes de 3 cm. Épluchez l’oignon et coupez-le en quartiers.",
        es: "Precalienta el horno a 200 °C. Pela la calabaza, quítale las pipas y córtala en trozos de 3 cm. Pela la cebolla y córtala en cuartos.",
      },
      {
        en: "Toss them on a tray with the unpeeled garlic, the oil and some salt. Roast for 30 minutes, until soft and browned at the edges.",
        fr: "Mélangez-les sur une plaque avec l’ail en chemise, l’huile et du sel. Enfournez 30 minutes, jusqu’à ce qu’ils soient tendres et dorés sur les bords.",
        es: "Mézclalas en una bandeja con el ajo sin pelar, el aceite y sal. Asa 30 minutos, hasta que estén tiernas y con los bordes dorados.",
      },
      {
        en: "Squeeze the garlic out of its skin into a pan and add the vegetables and water. Simmer for 5 minutes, then blend with the nutmeg.",
        fr: "Pressez l’ail hors de sa peau dans une casserole, ajoutez les légumes et l’eau. Laissez frémir 5 minutes, puis mixez avec la muscade.",
        es: "Pela el ajo y ponlo en una olla con las verduras y el agua. Cuece 5 minutos y tritura con la nuez moscada.",
      },
    ],
  },
  {
    id: 18,
    title: {
      en: "Carrot, orange and ginger soup",
      fr: "Velouté de carottes à l’orange et au gingembre",
      es: "Crema de zanahoria, naranja y jengibre",
    },
    illustration: "soup",
    servings: 4,
    minutes: 40,
    ingredients: [
      ["carrot", 800, "g"],
      ["orange", 1, "pcs"],
      ["ginger", 20, "g"],
      ["onion", 1, "pcs"],
      ["water", 900, "ml"],
      ["olive_oil", 2, "tbsp"],
      ["salt"],
    ],
    steps: [
      {
        en: "Peel and slice the carrots and onion. Peel and grate the ginger.",
        fr: "Épluchez et émincez les carottes et l’oignon. Épluchez et râpez le gingembre.",
        es: "Pela y corta en rodajas las zanahorias y la cebolla. Pela y ralla el jengibre.",
      },
      {
        en: "Soften the onion in the oil over medium heat for 5 minutes. Add the ginger, carrots, water and some salt, cover and simmer for 20 minutes, until tender.",
        fr: "Faites revenir l’oignon dans l’huile 5 minutes à feu moyen. Ajoutez le gingembre, les carottes, l’eau et du sel, couvrez et laissez frémir 20 minutes, jusqu’à ce que tout soit tendre.",
        es: "Pocha la cebolla en el aceite 5 minutos a fuego medio. Añade el jengibre, las zanahorias, el agua y sal, tapa y cuece 20 minutos, hasta que estén tiernas.",
      },
      {
        en: "Off the heat, squeeze in the orange and blend until silky.",
        fr: "Hors du feu, ajoutez le jus de l’orange et mixez jusqu’à obtenir un velouté.",
        es: "Fuera del fuego, añade el zumo de la naranja y tritura hasta que quede muy fina.",
      },
    ],
  },
  {
    id: 19,
    title: {
      en: "Creamy courgette soup",
      fr: "Velouté de courgettes au fromage frais",
      es: "Crema de calabacín con queso",
    },
    illustration: "soup",
    servings: 4,
    minutes: 30,
    ingredients: [
      ["courgette", 4, "pcs"],
      ["cream_cheese", 100, "g"],
      ["onion", 1, "pcs"],
      ["water", 600, "ml"],
      ["olive_oil", 1, "tbsp"],
      ["salt"],
      ["black_pepper"],
    ],
    steps: [
      {
        en: "Chop the onion and soften it in the oil over medium heat for 5 minutes. Meanwhile, wash and slice the courgettes, leaving the skin on.",
        fr: "Hachez l’oignon et faites-le revenir dans l’huile 5 minutes à feu moyen. Pendant ce temps, lavez les courgettes et coupez-les en rondelles sans les éplucher.",
        es: "Pica la cebolla y póchala en el aceite 5 minutos a fuego medio. Mientras, lava los calabacines y córtalos en rodajas sin pelarlos.",
      },
      {
        en: "Add the courgettes, water and some salt. Cover and simmer for 15 minutes, until very soft.",
        fr: "Ajoutez les courgettes, l’eau et du sel. Couvrez et laissez frémir 15 minutes, jusqu’à ce qu’elles soient fondantes.",
        es: "Añade los calabacines, el agua y sal. Tapa y cuece 15 minutos, hasta que estén muy blandos.",
      },
      {
        en: "Off the heat, add the cream cheese and some pepper and blend until smooth.",
        fr: "Hors du feu, ajoutez le fromage frais, poivrez et mixez finement.",
        es: "Fuera del fuego, añade el queso crema y pimienta, y tritura bien.",
      },
    ],
  },
  {
    id: 20,
    title: {
      en: "Broccoli and blue cheese soup",
      fr: "Velouté de brocoli au bleu",
      es: "Crema de brócoli y queso azul",
    },
    illustration: "soup",
    servings: 4,
    minutes: 30,
    ingredients: [
      ["broccoli", 600, "g"],
      ["blue_cheese", 100, "g"],
      ["potato", 200, "g"],
      ["onion", 1, "pcs"],
      ["butter", 20, "g"],
      ["water", 900, "ml"],
      ["black_pepper"],
    ],
    steps: [
      {
        en: "Cut the broccoli into florets, then peel and slice its stalk. Peel and dice the potato and onion.",
        fr: "Détaillez le brocoli en fleurettes, puis épluchez et émincez son pied. Épluchez la pomme de terre et l’oignon et coupez-les en dés.",
        es: "Separa el brócoli en ramilletes, pela el tronco y córtalo en rodajas. Pela la patata y la cebolla y córtalas en dados.",
      },
      {
        en: "Soften the onion in the butter for 5 minutes. Add the potato, the stalk and the water and simmer for 10 minutes, then add the florets for 6 minutes more.",
        fr: "Faites fondre l’oignon dans le beurre 5 minutes. Ajoutez la pomme de terre, le pied du brocoli et l’eau, laissez frémir 10 minutes, puis ajoutez les fleurettes et poursuivez 6 minutes.",
        es: "Pocha la cebolla en la mantequilla 5 minutos. Añade la patata, el tronco y el agua, cuece 10 minutos, agrega los ramilletes y cuece 6 minutos más.",
      },
      {
        en: "Off the heat, blend with most of the cheese and some pepper. Crumble the rest over the bowls.",
        fr: "Hors du feu, mixez avec la plus grande partie du fromage et du poivre. Émiettez le reste sur les bols.",
        es: "Fuera del fuego, tritura con casi todo el queso y pimienta. Desmenuza el resto sobre los platos.",
      },
    ],
  },
];
