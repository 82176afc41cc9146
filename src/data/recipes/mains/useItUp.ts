import type { RecipeDefinition } from "../recipeDefinition";

export const USE_IT_UP_DISHES: RecipeDefinition[] = [
  {
    id: 116,
    title: {
      en: "Courgette and feta frittata",
      fr: "Frittata à la courgette et à la feta",
      es: "Frittata de calabacín y feta",
    },
    illustration: "skillet",
    servings: 2,
    minutes: 25,
    ingredients: [
      ["egg", 5, "pcs"],
      ["courgette", 1, "pcs"],
      ["feta", 80, "g"],
      ["mint", 5, "g"],
      ["olive_oil", 2, "tbsp"],
      ["black_pepper"],
    ],
    steps: [
      {
        en: "Slice the courgette thinly. Fry it in the oil in a small ovenproof pan over medium heat for 7 minutes, until golden.",
        fr: "Coupez la courgette en fines rondelles. Faites-la dorer dans l’huile 7 minutes à feu moyen dans une petite poêle allant au four.",
        es: "Corta el calabacín en rodajas finas. Dóralo con el aceite 7 minutos a fuego medio en una sartén pequeña apta para horno.",
      },
      {
        en: "Heat the grill. Beat the eggs with the chopped mint and some pepper, pour them in and crumble the feta on top.",
        fr: "Allumez le gril du four. Battez les œufs avec la menthe ciselée et du poivre, versez-les dans la poêle et émiettez la feta dessus.",
        es: "Enciende el grill. Bate los huevos con la menta picada y pimienta, viértelos en la sartén y desmenuza el feta por encima.",
      },
      {
        en: "Cook over low heat for 6 minutes, then grill for 3 to 4 minutes, until puffed and set in the middle. Take the pan out with an oven glove.",
        fr: "Laissez cuire 6 minutes à feu doux, puis passez 3 à 4 minutes sous le gril, jusqu’à ce que la frittata soit gonflée et prise au centre. Sortez la poêle avec une manique.",
        es: "Cocina 6 minutos a fuego suave y gratina de 3 a 4 minutos, hasta que suba y cuaje en el centro. Saca la sartén con una manopla.",
      },
    ],
  },
  {
    id: 117,
    title: {
      en: "Stale bread and tomato salad",
      fr: "Panzanella au pain rassis",
      es: "Panzanella de pan duro",
    },
    illustration: "salad",
    servings: 2,
    minutes: 30,
    ingredients: [
      ["bread", 3, "breadSlice"],
      ["tomato", 4, "pcs"],
      ["cucumber", 0.5, "pcs"],
      ["red_onion", 0.5, "pcs"],
      ["basil", 10, "g"],
      ["wine_vinegar", 2, "tbsp"],
      ["olive_oil", 4, "tbsp"],
      ["salt"],
    ],
    steps: [
      {
        en: "Chop the tomatoes, the riper the better, and toss them with some salt, the vinegar and the thinly sliced onion.",
        fr: "Coupez en morceaux les tomates, les plus mûres possible, et mélangez-les avec du sel, le vinaigre et l’oignon finement émincé.",
        es: "Trocea los tomates, cuanto más maduros mejor, y mézclalos con sal, el vinagre y la cebolla en juliana fina.",
      },
      {
        en: "Tear the bread, which may be dry but never mouldy, and fry it in half the oil for 4 minutes, until golden.",
        fr: "Déchirez le pain, qui peut être sec mais jamais moisi, et faites-le dorer 4 minutes dans la moitié de l’huile.",
        es: "Trocea el pan, que puede estar duro pero nunca mohoso, y dóralo 4 minutos en la mitad del aceite.",
      },
      {
        en: "Toss it with the tomatoes, diced cucumber and remaining oil. Leave for 15 minutes to soak up the juice, then add the basil.",
        fr: "Mélangez-le aux tomates, au concombre en dés et au reste d’huile. Laissez-le s’imbiber 15 minutes, puis ajoutez le basilic.",
        es: "Mézclalo con los tomates, el pepino en dados y el resto del aceite. Deja que se empape 15 minutos y añade la albahaca.",
      },
    ],
  },
  {
    id: 118,
    title: {
      en: "Roast root vegetables with merguez",
      fr: "Légumes racines rôtis aux merguez",
      es: "Verduras de raíz asadas con merguez",
    },
    illustration: "roast",
    servings: 4,
    minutes: 55,
    ingredients: [
      ["merguez", 500, "g"],
      ["carrot", 400, "g"],
      ["turnip", 300, "g"],
      ["beetroot", 300, "g"],
      ["red_onion", 2, "pcs"],
      ["cumin", 1, "tsp"],
      ["olive_oil", 2, "tbsp"],
      ["salt"],
    ],
    steps: [
      {
        en: "Heat the oven to 200 °C. Peel the carrots, turnips, beetroot and onions and cut them into 2 cm wedges; slightly soft ones are fine.",
        fr: "Préchauffez le four à 200 °C. Épluchez les carottes, les navets, la betterave et les oignons et coupez-les en quartiers de 2 cm ; des légumes un peu ramollis conviennent.",
        es: "Precalienta el horno a 200 °C. Pela las zanahorias, los nabos, la remolacha y las cebollas y córtalos en gajos de 2 cm; sirven aunque estén algo blandos.",
      },
      {
        en: "Toss with the oil, cumin and some salt, spread in one layer and roast for 20 minutes.",
        fr: "Enrobez-les d’huile, de cumin et de sel, étalez-les en une seule couche et enfournez 20 minutes.",
        es: "Mézclalos con el aceite, el comino y sal, extiéndelos en una sola capa y asa 20 minutos.",
      },
      {
        en: "Stir, lay the merguez on top and roast for 20 minutes more, until they are 71 °C inside and the vegetables are tender.",
        fr: "Remuez, posez les merguez dessus et poursuivez 20 minutes, jusqu’à ce qu’elles atteignent 71 °C à cœur et que les légumes soient tendres.",
        es: "Remueve, coloca encima las merguez y asa 20 minutos más, hasta que alcancen 71 °C por dentro y las verduras estén tiernas.",
      },
    ],
  },
  {
    id: 119,
    title: {
      en: "Savoury bread and cheese pudding",
      fr: "Pain perdu salé au camembert",
      es: "Pudin salado de pan y camembert",
    },
    illustration: "casserole",
    servings: 4,
    minutes: 55,
    ingredients: [
      ["bread", 6, "breadSlice"],
      ["camembert", 200, "g"],
      ["egg", 4, "pcs"],
      ["milk", 450, "ml"],
      ["leek", 1, "pcs"],
      ["butter", 20, "g"],
      ["black_pepper"],
    ],
    steps: [
      {
        en: "Heat the oven to 180 °C. Rinse and slice the leek and soften it in the butter over low heat for 8 minutes.",
        fr: "Préchauffez le four à 180 °C. Rincez et émincez le poireau, puis faites-le fondre dans le beurre 8 minutes à feu doux.",
        es: "Precalienta el horno a 180 °C. Lava el puerro, córtalo en rodajas y póchalo en la mantequilla 8 minutos a fuego suave.",
      },
      {
        en: "Beat the eggs with the milk and some pepper. Stir in the leek and the cubed stale bread and leave to soak for 10 minutes.",
        fr: "Battez les œufs avec le lait et du poivre. Ajoutez le poireau et le pain rassis en cubes, puis laissez tremper 10 minutes.",
        es: "Bate los huevos con la leche y pimienta. Añade el puerro y el pan duro en dados y deja que se empape 10 minutos.",
      },
      {
        en: "Pour into a shallow dish and tuck in the sliced cheese. Bake for 30 to 35 minutes, until golden and set in the middle.",
        fr: "Versez dans un plat à gratin et glissez-y le camembert en tranches. Enfournez 30 à 35 minutes, jusqu’à ce que le dessus soit doré et le centre pris.",
        es: "Vierte en una fuente baja y reparte el queso en lonchas. Hornea de 30 a 35 minutos, hasta que esté dorado y cuajado en el centro.",
      },
    ],
  },
  {
    id: 120,
    title: {
      en: "Crisp vegetable and tofu noodles",
      fr: "Nouilles sautées au tofu et aux légumes croquants",
      es: "Fideos salteados con tofu y verduras",
    },
    illustration: "noodles",
    servings: 2,
    minutes: 20,
    ingredients: [
      ["cabbage", 200, "g"],
      ["carrot", 120, "g"],
      ["tofu", 200, "g"],
      ["noodles", 150, "g"],
      ["soy_sauce", 3, "tbsp"],
      ["lime", 0.5, "pcs"],
      ["peanuts", 30, "g"],
      ["vegetable_oil", 2, "tbsp"],
    ],
    steps: [
      {
        en: "Boil the noodles as the pack says, rinse and drain them. Shred the cabbage and cut the carrot into matchsticks.",
        fr: "Faites cuire les nouilles comme indiqué sur le paquet, rincez-les et égouttez-les. Émincez le chou et taillez la carotte en bâtonnets.",
        es: "Cuece los fideos como indique el paquete, enjuágalos y escúrrelos. Corta el repollo en tiras y la zanahoria en bastoncitos.",
      },
      {
        en: "Dry and cube the tofu and brown it in the oil over high heat for 5 minutes. Add the vegetables and toss for 4 minutes.",
        fr: "Épongez le tofu, coupez-le en cubes et faites-le dorer dans l’huile 5 minutes à feu vif. Ajoutez les légumes et faites sauter 4 minutes.",
        es: "Seca el tofu, córtalo en dados y dóralo en el aceite 5 minutos a fuego fuerte. Añade las verduras y saltea 4 minutos.",
      },
      {
        en: "Toss in the noodles and soy sauce until hot. Finish with the lime juice and crushed peanuts.",
        fr: "Ajoutez les nouilles et la sauce soja et réchauffez en remuant. Terminez par le jus de citron vert et les cacahuètes concassées.",
        es: "Incorpora los fideos y la salsa de soja y saltea hasta que estén calientes. Termina con el zumo de lima y los cacahuetes picados.",
      },
    ],
  },
];
