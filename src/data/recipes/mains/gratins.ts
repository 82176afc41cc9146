import type { RecipeDefinition } from "../recipeDefinition";

export const GRATINS: RecipeDefinition[] = [
  {
    id: 61,
    title: {
      en: "Cauliflower cheese",
      fr: "Gratin de chou-fleur",
      es: "Coliflor gratinada con bechamel",
    },
    illustration: "casserole",
    servings: 4,
    minutes: 50,
    ingredients: [
      ["cauliflower", 900, "g"],
      ["emmental", 120, "g"],
      ["milk", 500, "ml"],
      ["butter", 40, "g"],
      ["flour", 40, "g"],
      ["nutmeg", 1, "pinch"],
      ["salt"],
    ],
    steps: [
      {
        en: "Heat the oven to 200 °C. Boil the cauliflower florets in salted water for 6 minutes, drain well and put them in a baking dish.",
        fr: "Préchauffez le four à 200 °C. Faites cuire les fleurettes de chou-fleur 6 minutes à l’eau salée, égouttez-les bien et mettez-les dans un plat à gratin.",
        es: "Precalienta el horno a 200 °C. Cuece los ramilletes de coliflor 6 minutos en agua con sal, escúrrelos bien y ponlos en una fuente.",
      },
      {
        en: "Melt the butter over medium heat and stir in the flour for 1 minute. Whisk in the milk little by little and simmer for 4 minutes, until thick.",
        fr: "Faites fondre le beurre à feu moyen, ajoutez la farine et remuez 1 minute. Versez le lait petit à petit en fouettant et laissez épaissir 4 minutes.",
        es: "Derrite la mantequilla a fuego medio y rehoga la harina 1 minuto. Añade la leche poco a poco, batiendo, y cuece 4 minutos, hasta que espese.",
      },
      {
        en: "Stir in the nutmeg, some salt and half the grated cheese. Pour over the cauliflower, top with the remaining cheese and bake for 25 minutes, until browned.",
        fr: "Ajoutez la muscade, du sel et la moitié du fromage râpé. Nappez le chou-fleur, couvrez du reste de fromage et faites gratiner 25 minutes.",
        es: "Añade la nuez moscada, sal y la mitad del queso rallado. Cubre la coliflor, esparce el resto del queso y hornea 25 minutos, hasta que se dore.",
      },
    ],
  },
  {
    id: 62,
    title: { en: "Tartiflette", fr: "Tartiflette", es: "Tartiflette" },
    illustration: "casserole",
    servings: 4,
    minutes: 60,
    ingredients: [
      ["potato", 1000, "g"],
      ["reblochon", 450, "g"],
      ["lardons", 200, "g"],
      ["onion", 2, "pcs"],
      ["white_wine", 80, "ml"],
      ["black_pepper"],
    ],
    steps: [
      {
        en: "Peel the potatoes and boil them for 15 minutes, until almost tender. Drain and slice them, and heat the oven to 200 °C.",
        fr: "Épluchez les pommes de terre et faites-les cuire 15 minutes à l’eau, jusqu’à ce qu’elles soient presque tendres. Égouttez-les, coupez-les en rondelles et préchauffez le four à 200 °C.",
        es: "Pela las patatas y cuécelas 15 minutos, hasta que estén casi tiernas. Escúrrelas, córtalas en rodajas y precalienta el horno a 200 °C.",
      },
      {
        en: "Fry the lardons and sliced onions over medium heat for 8 minutes, until cooked through and golden. Add the wine and let it bubble for 2 minutes.",
        fr: "Faites revenir les lardons et les oignons émincés 8 minutes à feu moyen, jusqu’à ce qu’ils soient bien cuits et dorés. Versez le vin et laissez réduire 2 minutes.",
        es: "Sofríe el beicon y las cebollas en juliana 8 minutos a fuego medio, hasta que estén bien hechos y dorados. Vierte el vino y deja reducir 2 minutos.",
      },
      {
        en: "Mix with the potatoes and some pepper in a baking dish. Split the cheese through its thickness, lay it on top rind up and bake for 25 minutes, until bubbling.",
        fr: "Mélangez aux pommes de terre dans un plat à gratin et poivrez. Fendez le reblochon dans l’épaisseur, posez-le croûte vers le haut et enfournez 25 minutes, jusqu’à ce qu’il bouillonne.",
        es: "Mezcla con las patatas y pimienta en una fuente. Abre el queso en horizontal, ponlo encima con la corteza hacia arriba y hornea 25 minutos, hasta que burbujee.",
      },
    ],
  },
  {
    id: 63,
    title: {
      en: "Chicory and ham gratin",
      fr: "Endives au jambon",
      es: "Endibias gratinadas con jamón",
    },
    illustration: "casserole",
    servings: 2,
    minutes: 60,
    ingredients: [
      ["endive", 4, "pcs"],
      ["ham", 4, "slice"],
      ["emmental", 70, "g"],
      ["milk", 300, "ml"],
      ["butter", 35, "g"],
      ["flour", 25, "g"],
      ["salt"],
      ["black_pepper"],
    ],
    steps: [
      {
        en: "Trim the chicory and steam it for 20 minutes, until tender. Let it cool a little and press out the water.",
        fr: "Parez les endives et faites-les cuire 20 minutes à la vapeur, jusqu’à ce qu’elles soient tendres. Laissez-les tiédir et pressez-les pour en retirer l’eau.",
        es: "Limpia las endibias y cuécelas al vapor 20 minutos, hasta que estén tiernas. Déjalas templar y apriétalas para que suelten el agua.",
      },
      {
        en: "Heat the oven to 200 °C. Cook the butter and flour together for 1 minute, whisk in the milk gradually and simmer until it coats a spoon, then add salt and pepper.",
        fr: "Préchauffez le four à 200 °C. Faites cuire le beurre et la farine 1 minute, ajoutez le lait peu à peu en fouettant, laissez épaissir, puis salez et poivrez.",
        es: "Precalienta el horno a 200 °C. Rehoga la harina en la mantequilla 1 minuto, añade la leche poco a poco batiendo, deja que espese y salpimienta.",
      },
      {
        en: "Wrap each head in a slice of ham and lay them in a dish. Cover with the sauce and grated cheese and bake for 20 minutes.",
        fr: "Enroulez chaque endive dans une tranche de jambon et rangez-les dans un plat. Couvrez de sauce et de fromage râpé, puis enfournez 20 minutes.",
        es: "Envuelve cada endibia en una loncha de jamón y colócalas en una fuente. Cubre con la salsa y el queso rallado y hornea 20 minutos.",
      },
    ],
  },
  {
    id: 64,
    title: {
      en: "Aubergine parmigiana",
      fr: "Aubergines à la parmigiana",
      es: "Berenjenas a la parmesana",
    },
    illustration: "casserole",
    servings: 4,
    minutes: 80,
    ingredients: [
      ["aubergine", 3, "pcs"],
      ["mozzarella", 250, "g"],
      ["parmesan", 60, "g"],
      ["canned_tomatoes", 800, "g"],
      ["garlic", 2, "clove"],
      ["basil", 10, "g"],
      ["olive_oil", 5, "tbsp"],
      ["salt"],
    ],
    steps: [
      {
        en: "Heat the oven to 200 °C. Cut the aubergines into 1 cm slices, brush with most of the oil, add salt and roast on trays for 25 minutes, turning once.",
        fr: "Préchauffez le four à 200 °C. Coupez les aubergines en tranches de 1 cm, badigeonnez-les de presque toute l’huile, salez et enfournez 25 minutes sur des plaques en les retournant à mi-cuisson.",
        es: "Precalienta el horno a 200 °C. Corta las berenjenas en rodajas de 1 cm, píntalas con casi todo el aceite, sala y ásalas en bandejas 25 minutos, dándoles la vuelta una vez.",
      },
      {
        en: "Meanwhile, fry the chopped garlic in the remaining oil for 1 minute. Add the tomatoes, simmer for 20 minutes and stir in the basil.",
        fr: "Pendant ce temps, faites revenir l’ail haché 1 minute dans le reste d’huile. Ajoutez les tomates, laissez mijoter 20 minutes et incorporez le basilic.",
        es: "Mientras, sofríe el ajo picado 1 minuto en el resto del aceite. Añade el tomate, cuece 20 minutos e incorpora la albahaca.",
      },
      {
        en: "Layer the sauce, aubergines, sliced mozzarella and grated Parmesan in a dish, ending with cheese. Bake for 30 minutes and rest for 10 before cutting.",
        fr: "Alternez dans un plat la sauce, les aubergines, la mozzarella en tranches et le parmesan râpé, en finissant par du fromage. Enfournez 30 minutes et laissez reposer 10 minutes avant de couper.",
        es: "Alterna en una fuente capas de salsa, berenjena, mozzarella en lonchas y parmesano rallado, y acaba con queso. Hornea 30 minutos y deja reposar 10 antes de cortar.",
      },
    ],
  },
  {
    id: 65,
    title: {
      en: "Baked Camembert with potatoes",
      fr: "Camembert rôti et pommes de terre",
      es: "Camembert al horno con patatas",
    },
    illustration: "fondue",
    servings: 2,
    scalesByBatch: true,
    minutes: 50,
    ingredients: [
      ["camembert", 250, "g"],
      ["potato", 500, "g"],
      ["garlic", 1, "clove"],
      ["rosemary", 1, "sprig"],
      ["honey", 2, "tsp"],
      ["olive_oil", 2, "tbsp"],
      ["salt"],
    ],
    steps: [
      {
        en: "Heat the oven to 200 °C. Scrub the potatoes, cut them into wedges, toss with the oil and some salt and roast for 25 minutes.",
        fr: "Préchauffez le four à 200 °C. Brossez les pommes de terre, coupez-les en quartiers, enrobez-les d’huile et de sel et enfournez 25 minutes.",
        es: "Precalienta el horno a 200 °C. Lava bien las patatas, córtalas en gajos, mézclalas con el aceite y sal y ásalas 25 minutos.",
      },
      {
        en: "Unwrap the cheese and put it in a small ovenproof dish. Score the top, push in slivers of garlic and the rosemary leaves, and add the honey.",
        fr: "Déballez le camembert et posez-le dans un petit plat à four. Entaillez le dessus, glissez-y des lamelles d’ail et le romarin, puis ajoutez le miel.",
        es: "Desenvuelve el queso y ponlo en una cazuelita de horno. Haz unos cortes por encima, mete láminas de ajo y el romero, y añade la miel.",
      },
      {
        en: "Turn the potatoes and bake the cheese beside them for 15 minutes, until molten. Dip the wedges straight into it.",
        fr: "Retournez les pommes de terre et enfournez le fromage à côté 15 minutes, jusqu’à ce qu’il soit coulant. Trempez-y directement les quartiers.",
        es: "Dales la vuelta a las patatas y hornea el queso al lado 15 minutos, hasta que se funda. Moja los gajos directamente en él.",
      },
    ],
  },
];
