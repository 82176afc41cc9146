import type { RecipeDefinition } from "../recipeDefinition";

export const PLANT_PROTEIN_DISHES: RecipeDefinition[] = [
  {
    id: 136,
    title: {
      en: "Lentil and vegetable stew",
      fr: "Lentilles mijotées aux légumes",
      es: "Lentejas estofadas con verduras",
    },
    illustration: "stew",
    servings: 4,
    minutes: 60,
    ingredients: [
      ["carrot", 200, "g"],
      ["potato", 300, "g"],
      ["lentils", 320, "g"],
      ["bell_pepper", 1, "pcs"],
      ["onion", 1, "pcs"],
      ["garlic", 2, "clove"],
      ["paprika", 2, "tsp"],
      ["bay_leaf", 1, "pcs"],
      ["water", 1300, "ml"],
      ["olive_oil", 3, "tbsp"],
      ["salt"],
    ],
    steps: [
      {
        en: "Chop the onion, garlic and deseeded pepper finely. Soften them in the oil in a casserole over medium heat for 8 minutes, then stir in the paprika off the heat.",
        fr: "Hachez finement l’oignon, l’ail et le poivron épépiné. Faites-les fondre dans l’huile 8 minutes à feu moyen dans une cocotte, puis ajoutez le paprika hors du feu.",
        es: "Pica finos la cebolla, el ajo y el pimiento sin semillas. Póchalos con el aceite en una cazuela 8 minutos a fuego medio y añade el pimentón fuera del fuego.",
      },
      {
        en: "Add the rinsed dried lentils, the sliced carrots, the bay and the water. Simmer half covered for 15 minutes.",
        fr: "Ajoutez les lentilles sèches rincées, les carottes en rondelles, le laurier et l’eau. Laissez mijoter 15 minutes à demi couvert.",
        es: "Agrega las lentejas secas lavadas, las zanahorias en rodajas, el laurel y el agua. Cuece 15 minutos a fuego suave y a medio tapar.",
      },
      {
        en: "Add the peeled potatoes in chunks and some salt. Simmer for 25 minutes, until everything is tender, adding water if the stew dries out, and remove the bay.",
        fr: "Ajoutez les pommes de terre épluchées et coupées en morceaux, puis salez. Poursuivez 25 minutes, jusqu’à ce que tout soit tendre, en rajoutant de l’eau si besoin, et retirez le laurier.",
        es: "Echa las patatas peladas y chascadas y sala. Cuece 25 minutos, hasta que todo esté tierno, añadiendo agua si se quedan secas, y retira el laurel.",
      },
    ],
  },
  {
    id: 137,
    title: {
      en: "Soya mince Bolognese",
      fr: "Pâtes à la bolognaise de soja",
      es: "Pasta con boloñesa de soja texturizada",
    },
    illustration: "pasta",
    servings: 4,
    minutes: 40,
    ingredients: [
      ["carrot", 150, "g"],
      ["onion", 1, "pcs"],
      ["soya_mince", 120, "g"],
      ["pasta", 400, "g"],
      ["canned_tomatoes", 800, "g"],
      ["garlic", 2, "clove"],
      ["oregano", 2, "tsp"],
      ["olive_oil", 4, "tbsp"],
      ["salt"],
    ],
    steps: [
      {
        en: "Cover the dry soya mince with hot water and leave it for 10 minutes. Meanwhile, chop the onion, carrots and garlic finely and soften them in the oil over medium heat.",
        fr: "Couvrez les protéines de soja d’eau chaude et laissez-les gonfler 10 minutes. Pendant ce temps, hachez finement l’oignon, les carottes et l’ail et faites-les revenir dans l’huile à feu moyen.",
        es: "Cubre la soja con agua caliente y deja que se hidrate 10 minutos. Mientras, pica finos la cebolla, las zanahorias y el ajo y sofríelos en el aceite a fuego medio.",
      },
      {
        en: "Squeeze the soya dry and brown it with the vegetables for 5 minutes. Add the tomatoes, oregano and some salt and simmer for 20 minutes.",
        fr: "Pressez le soja pour l’essorer et faites-le dorer 5 minutes avec les légumes. Ajoutez les tomates, l’origan et du sel, puis laissez mijoter 20 minutes.",
        es: "Escurre bien la soja y dórala 5 minutos con las verduras. Añade el tomate, el orégano y sal y cuece 20 minutos a fuego suave.",
      },
      {
        en: "While the sauce thickens, boil the pasta in salted water for the time on the pack. Drain it and toss the two together.",
        fr: "Pendant que la sauce épaissit, faites cuire les pâtes à l’eau salée le temps indiqué sur le paquet. Égouttez-les et mélangez le tout.",
        es: "Mientras espesa la salsa, cuece la pasta en agua con sal el tiempo que indique el paquete. Escúrrela y mézclalo todo.",
      },
    ],
  },
  {
    id: 138,
    title: {
      en: "Gram flour and potato tortilla",
      fr: "Tortilla à la farine de pois chiche",
      es: "Tortilla de patatas sin huevo",
    },
    illustration: "pie",
    servings: 4,
    scalesByBatch: true,
    minutes: 55,
    ingredients: [
      ["potato", 700, "g"],
      ["onion", 1, "pcs"],
      ["chickpea_flour", 120, "g"],
      ["water", 250, "ml"],
      ["olive_oil", 200, "ml"],
      ["salt"],
    ],
    steps: [
      {
        en: "Whisk the gram flour with the water and some salt until smooth, and let it rest. Don’t taste it raw.",
        fr: "Fouettez la farine de pois chiche avec l’eau et du sel jusqu’à ce que la pâte soit lisse, et laissez-la reposer. Ne la goûtez pas crue.",
        es: "Bate la harina de garbanzo con el agua y sal hasta que no queden grumos y déjala reposar. No la pruebes cruda.",
      },
      {
        en: "Peel and thinly slice the potatoes and onion, and cook them gently in the oil in a 24 cm non-stick pan for 25 minutes, until soft. Drain them, keeping the oil, and stir them into the batter.",
        fr: "Épluchez et émincez finement les pommes de terre et l’oignon, puis faites-les confire 25 minutes dans l’huile dans une poêle antiadhésive de 24 cm. Égouttez-les en gardant l’huile et mélangez-les à la pâte.",
        es: "Pela y lamina las patatas y la cebolla, y póchalas con el aceite en una sartén antiadherente de 24 cm durante 25 minutos. Escúrrelas, guarda el aceite y mézclalas con la masa.",
      },
      {
        en: "Cook the mixture in a spoonful of the oil over medium-low heat for 8 minutes. Turn it over with a large plate and cook for 8 minutes more, until firm in the middle.",
        fr: "Faites cuire la préparation dans une cuillerée d’huile 8 minutes à feu assez doux. Retournez-la à l’aide d’une grande assiette et poursuivez 8 minutes, jusqu’à ce que le centre soit ferme.",
        es: "Cuaja la mezcla con una cucharada del aceite 8 minutos a fuego medio-bajo. Dale la vuelta con un plato grande y déjala 8 minutos más, hasta que el centro esté firme.",
      },
    ],
  },
  {
    id: 139,
    title: {
      en: "Seitan with onions and peppers",
      fr: "Seitan sauté aux oignons et aux poivrons",
      es: "Seitán encebollado con pimientos",
    },
    illustration: "stew",
    servings: 2,
    minutes: 30,
    ingredients: [
      ["bell_pepper", 1, "pcs"],
      ["onion", 2, "pcs"],
      ["seitan", 250, "g"],
      ["garlic", 2, "clove"],
      ["paprika", 1, "tsp"],
      ["water", 100, "ml"],
      ["olive_oil", 3, "tbsp"],
      ["salt"],
    ],
    steps: [
      {
        en: "Cut the seitan into strips and brown them in a third of the oil over medium-high heat for 4 minutes. Lift them out.",
        fr: "Coupez le seitan en lanières et faites-les dorer dans un tiers de l’huile 4 minutes à feu assez vif. Retirez-les.",
        es: "Corta el seitán en tiras y dóralas con un tercio del aceite 4 minutos a fuego medio-alto. Sácalas.",
      },
      {
        en: "Slice the onions, garlic and deseeded pepper. Cook them in the remaining oil with some salt over medium-low heat for 15 minutes, until soft and golden.",
        fr: "Émincez les oignons, l’ail et le poivron épépiné. Faites-les fondre dans le reste d’huile avec du sel 15 minutes à feu assez doux, jusqu’à ce qu’ils dorent.",
        es: "Corta en juliana las cebollas y el pimiento sin semillas, y lamina el ajo. Póchalos con el resto del aceite y sal 15 minutos a fuego medio-bajo, hasta que se doren.",
      },
      {
        en: "Stir in the paprika, then the water and the seitan. Simmer for 4 minutes, until the sauce coats the strips.",
        fr: "Ajoutez le paprika, puis l’eau et le seitan. Laissez mijoter 4 minutes, jusqu’à ce que la sauce nappe les lanières.",
        es: "Añade el pimentón y, enseguida, el agua y el seitán. Cuece 4 minutos, hasta que la salsa ligue.",
      },
    ],
  },
  {
    id: 140,
    title: {
      en: "White beans with chard",
      fr: "Haricots blancs aux blettes",
      es: "Alubias blancas con acelgas",
    },
    illustration: "stew",
    servings: 2,
    minutes: 25,
    ingredients: [
      ["chard", 400, "g"],
      ["tomato", 1, "pcs"],
      ["white_beans", 400, "g"],
      ["garlic", 3, "clove"],
      ["paprika", 1, "tsp"],
      ["water", 250, "ml"],
      ["olive_oil", 3, "tbsp"],
      ["salt"],
    ],
    steps: [
      {
        en: "Wash the chard. Dice its stalks and shred its leaves, keeping them apart.",
        fr: "Lavez les blettes. Coupez les côtes en dés et émincez les feuilles à part.",
        es: "Lava las acelgas. Corta las pencas en dados y, aparte, las hojas en tiras.",
      },
      {
        en: "Fry the stalks and the sliced garlic in the oil over medium heat for 6 minutes. Add the paprika and the grated tomato and cook for 3 minutes.",
        fr: "Faites revenir les côtes et l’ail émincé dans l’huile 6 minutes à feu moyen. Ajoutez le paprika et la tomate râpée et poursuivez 3 minutes.",
        es: "Sofríe las pencas y los ajos laminados en el aceite 6 minutos a fuego medio. Añade el pimentón y el tomate rallado y sofríe 3 minutos.",
      },
      {
        en: "Add the leaves, the rinsed cooked beans, the water and some salt. Simmer for 10 minutes, crushing a few beans to thicken the broth.",
        fr: "Ajoutez les feuilles, les haricots cuits rincés, l’eau et du sel. Laissez mijoter 10 minutes en écrasant quelques haricots pour lier le bouillon.",
        es: "Agrega las hojas, las alubias cocidas y enjuagadas, el agua y sal. Cuece 10 minutos y aplasta unas pocas alubias para espesar el caldo.",
      },
    ],
  },
];
