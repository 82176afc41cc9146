import type { RecipeDefinition } from "../recipeDefinition";

export const VEGETABLE_PAN_DISHES: RecipeDefinition[] = [
  {
    id: 51,
    title: { en: "Spanish omelette", fr: "Tortilla de pommes de terre", es: "Tortilla de patatas" },
    illustration: "skillet",
    servings: 4,
    scalesByBatch: true,
    minutes: 50,
    ingredients: [
      ["egg", 6, "pcs"],
      ["potato", 700, "g"],
      ["onion", 1, "pcs"],
      ["olive_oil", 250, "ml"],
      ["salt"],
    ],
    steps: [
      {
        en: "Peel the potatoes and onion and slice them thinly. Cook them gently in the oil in a 24 cm non-stick pan for 20 to 25 minutes, until soft but not brown.",
        fr: "Épluchez les pommes de terre et l’oignon et émincez-les finement. Faites-les confire dans l’huile 20 à 25 minutes dans une poêle antiadhésive de 24 cm, sans les colorer.",
        es: "Pela las patatas y la cebolla y córtalas en láminas finas. Póchalas con el aceite en una sartén antiadherente de 24 cm de 20 a 25 minutos, sin que se doren.",
      },
      {
        en: "Drain them, keeping the oil. Stir them into the beaten eggs with some salt and leave for 5 minutes.",
        fr: "Égouttez-les en gardant l’huile. Mélangez-les aux œufs battus et salés et laissez reposer 5 minutes.",
        es: "Escúrrelas y guarda el aceite. Mézclalas con los huevos batidos y sal y deja reposar 5 minutos.",
      },
      {
        en: "Heat a spoonful of the oil in the pan, pour in the mixture and cook over medium-low heat for 6 minutes.",
        fr: "Faites chauffer une cuillerée d’huile dans la poêle, versez la préparation et laissez cuire 6 minutes à feu assez doux.",
        es: "Calienta una cucharada del aceite en la sartén, vierte la mezcla y cuájala 6 minutos a fuego medio-bajo.",
      },
      {
        en: "Cover with a large plate, turn the omelette over and slide it back in. Cook for 4 to 5 minutes, until set in the middle, and serve on a clean plate.",
        fr: "Couvrez d’une grande assiette, retournez la tortilla et faites-la glisser dans la poêle. Poursuivez 4 à 5 minutes, jusqu’à ce que le centre soit pris, et servez sur une assiette propre.",
        es: "Tapa con un plato grande, dale la vuelta y deslízala de nuevo en la sartén. Déjala de 4 a 5 minutos, hasta que cuaje el centro, y sírvela en un plato limpio.",
      },
    ],
  },
  {
    id: 52,
    title: {
      en: "Pisto with fried eggs",
      fr: "Pisto aux œufs au plat",
      es: "Pisto manchego con huevo",
    },
    illustration: "paella",
    servings: 4,
    minutes: 55,
    ingredients: [
      ["courgette", 2, "pcs"],
      ["bell_pepper", 2, "pcs"],
      ["egg", 4, "pcs"],
      ["onion", 1, "pcs"],
      ["canned_tomatoes", 400, "g"],
      ["olive_oil", 5, "tbsp"],
      ["salt"],
    ],
    steps: [
      {
        en: "Cut the onion, deseeded peppers and courgettes into 1 cm dice.",
        fr: "Coupez l’oignon, les poivrons épépinés et les courgettes en dés de 1 cm.",
        es: "Corta la cebolla, los pimientos sin semillas y los calabacines en dados de 1 cm.",
      },
      {
        en: "Soften the onion and peppers in most of the oil over medium heat for 12 minutes. Add the courgettes for 8 minutes more.",
        fr: "Faites fondre l’oignon et les poivrons 12 minutes à feu moyen dans la plus grande partie de l’huile. Ajoutez les courgettes et poursuivez 8 minutes.",
        es: "Pocha la cebolla y los pimientos en casi todo el aceite 12 minutos a fuego medio. Añade los calabacines y sigue 8 minutos más.",
      },
      {
        en: "Add the tomatoes and some salt and simmer for 20 minutes, until thick and jammy.",
        fr: "Ajoutez les tomates et du sel, puis laissez compoter 20 minutes.",
        es: "Agrega el tomate y sal y cocina 20 minutos a fuego suave, hasta que espese.",
      },
      {
        en: "Fry the eggs in the remaining oil for 3 to 4 minutes, until set, and serve one on each portion.",
        fr: "Faites cuire les œufs au plat dans le reste d’huile 3 à 4 minutes, jusqu’à ce qu’ils soient pris, et posez-en un sur chaque part.",
        es: "Fríe los huevos en el resto del aceite de 3 a 4 minutos, hasta que cuajen, y sirve uno sobre cada ración.",
      },
    ],
  },
  {
    id: 53,
    title: {
      en: "Tofu and broccoli stir-fry",
      fr: "Tofu sauté au brocoli",
      es: "Salteado de tofu y brócoli",
    },
    illustration: "noodles",
    servings: 2,
    minutes: 25,
    ingredients: [
      ["broccoli", 300, "g"],
      ["tofu", 250, "g"],
      ["rice", 140, "g"],
      ["garlic", 2, "clove"],
      ["ginger", 15, "g"],
      ["soy_sauce", 3, "tbsp"],
      ["cornflour", 2, "tbsp"],
      ["sesame_seeds", 1, "tbsp"],
      ["water", 80, "ml"],
      ["vegetable_oil", 3, "tbsp"],
    ],
    steps: [
      {
        en: "Boil the rice as the pack says. Meanwhile, pat the tofu dry, cube it and roll it in the cornflour.",
        fr: "Faites cuire le riz comme indiqué sur le paquet. Pendant ce temps, épongez le tofu, coupez-le en cubes et roulez-le dans la fécule.",
        es: "Cuece el arroz como indique el paquete. Mientras, seca el tofu, córtalo en dados y rebózalo en la maicena.",
      },
      {
        en: "Fry the tofu in the oil over medium-high heat for 6 minutes, turning it until crisp, then lift it out.",
        fr: "Faites dorer le tofu dans l’huile 6 minutes à feu assez vif en le retournant, puis retirez-le.",
        es: "Dora el tofu en el aceite 6 minutos a fuego medio-alto, dándole vueltas, y sácalo.",
      },
      {
        en: "Add the broccoli in small florets with the grated garlic and ginger and stir for 1 minute. Pour in the water and cover for 4 minutes.",
        fr: "Ajoutez le brocoli en petites fleurettes, l’ail et le gingembre râpés et remuez 1 minute. Versez l’eau et couvrez 4 minutes.",
        es: "Echa el brócoli en ramilletes pequeños con el ajo y el jengibre rallados y saltea 1 minuto. Vierte el agua y tapa 4 minutos.",
      },
      {
        en: "Return the tofu, toss with the soy sauce and serve on the rice, sprinkled with the sesame seeds.",
        fr: "Remettez le tofu, enrobez de sauce soja et servez sur le riz, parsemé de sésame.",
        es: "Vuelve a poner el tofu, mezcla con la salsa de soja y sirve sobre el arroz con el sésamo por encima.",
      },
    ],
  },
  {
    id: 54,
    title: {
      en: "Bean chilli with avocado",
      fr: "Chili sin carne à l’avocat",
      es: "Chili de alubias con aguacate",
    },
    illustration: "stew",
    servings: 4,
    minutes: 40,
    ingredients: [
      ["bell_pepper", 2, "pcs"],
      ["avocado", 1, "pcs"],
      ["kidney_beans", 500, "g"],
      ["canned_tomatoes", 800, "g"],
      ["sweetcorn", 150, "g"],
      ["onion", 1, "pcs"],
      ["chilli", 1, "pcs"],
      ["cumin", 2, "tsp"],
      ["paprika", 2, "tsp"],
      ["olive_oil", 2, "tbsp"],
      ["salt"],
    ],
    steps: [
      {
        en: "Dice the onion and deseeded peppers and soften them in the oil over medium heat for 8 minutes.",
        fr: "Coupez en dés l’oignon et les poivrons épépinés et faites-les revenir dans l’huile 8 minutes à feu moyen.",
        es: "Corta en dados la cebolla y los pimientos sin semillas y sofríelos en el aceite 8 minutos a fuego medio.",
      },
      {
        en: "Add the deseeded, chopped chilli, the cumin and the paprika and stir for 1 minute.",
        fr: "Ajoutez le piment épépiné et haché, le cumin et le paprika, et remuez 1 minute.",
        es: "Añade el chile picado y sin semillas, el comino y el pimentón, y remueve 1 minuto.",
      },
      {
        en: "Add the tomatoes, the drained sweetcorn and the rinsed tinned beans; never use dried beans here. Simmer for 20 minutes, add salt and serve with the diced avocado.",
        fr: "Ajoutez les tomates, le maïs égoutté et les haricots en conserve rincés ; n’utilisez jamais de haricots secs ici. Laissez mijoter 20 minutes, salez et servez avec l’avocat en dés.",
        es: "Agrega el tomate, el maíz escurrido y las alubias de bote enjuagadas; no uses nunca alubias secas aquí. Cuece 20 minutos, sala y sirve con el aguacate en dados.",
      },
    ],
  },
  {
    id: 55,
    title: {
      en: "Sweetcorn and cheddar quesadillas",
      fr: "Quesadillas au maïs et au cheddar",
      es: "Quesadillas de maíz y cheddar",
    },
    illustration: "wrap",
    servings: 2,
    minutes: 15,
    ingredients: [
      ["wheat_tortilla", 4, "pcs"],
      ["cheddar", 140, "g"],
      ["sweetcorn", 140, "g"],
      ["spring_onion", 2, "pcs"],
      ["coriander", 5, "g"],
      ["lime", 0.5, "pcs"],
    ],
    steps: [
      {
        en: "Grate the cheese and mix it with the drained sweetcorn and the chopped spring onions and coriander.",
        fr: "Râpez le fromage et mélangez-le au maïs égoutté, aux oignons nouveaux et à la coriandre hachés.",
        es: "Ralla el queso y mézclalo con el maíz escurrido y las cebolletas y el cilantro picados.",
      },
      {
        en: "Spread the filling over half of each tortilla and fold the other half over it.",
        fr: "Étalez la garniture sur une moitié de chaque tortilla et rabattez l’autre moitié.",
        es: "Reparte el relleno sobre la mitad de cada tortilla y dóblala.",
      },
      {
        en: "Cook in a dry pan over medium heat for 2 to 3 minutes a side, until the cheese melts. Cut into wedges and squeeze the lime over them.",
        fr: "Faites-les dorer à sec 2 à 3 minutes par face à feu moyen, jusqu’à ce que le fromage fonde. Coupez en parts et arrosez de citron vert.",
        es: "Dóralas en una sartén sin aceite a fuego medio de 2 a 3 minutos por lado, hasta que el queso se funda. Córtalas en triángulos y rocíalas con la lima.",
      },
    ],
  },
];
