import type { RecipeDefinition } from "../recipeDefinition";

export const VEGETABLE_SIDES: RecipeDefinition[] = [
  {
    id: 111,
    title: { en: "Gratin dauphinois", fr: "Gratin dauphinois", es: "Gratén de patatas a la crema" },
    illustration: "casserole",
    servings: 4,
    minutes: 85,
    ingredients: [
      ["potato", 1000, "g"],
      ["cream", 300, "ml"],
      ["milk", 300, "ml"],
      ["garlic", 1, "clove"],
      ["butter", 10, "g"],
      ["nutmeg", 1, "pinch"],
      ["salt"],
    ],
    steps: [
      {
        en: "Heat the oven to 160 °C and butter a shallow dish. Peel the potatoes and slice them 3 mm thick, without rinsing the slices.",
        fr: "Préchauffez le four à 160 °C et beurrez un plat à gratin. Épluchez les pommes de terre et coupez-les en rondelles de 3 mm, sans les rincer.",
        es: "Precalienta el horno a 160 °C y unta una fuente baja con la mantequilla. Pela las patatas y córtalas en rodajas de 3 mm, sin lavarlas después.",
      },
      {
        en: "Simmer them with the milk, cream, crushed garlic, nutmeg and some salt for 8 minutes, stirring gently so that they do not stick.",
        fr: "Faites-les frémir 8 minutes avec le lait, la crème, l’ail écrasé, la muscade et du sel, en remuant doucement pour qu’elles n’attachent pas.",
        es: "Cuécelas 8 minutos a fuego suave con la leche, la nata, el ajo machacado, la nuez moscada y sal, removiendo con cuidado para que no se peguen.",
      },
      {
        en: "Tip everything into the dish and bake for 1 hour, until golden and soft to the point of a knife.",
        fr: "Versez le tout dans le plat et enfournez 1 heure, jusqu’à ce que le gratin soit doré et fondant sous la pointe d’un couteau.",
        es: "Pásalo todo a la fuente y hornea 1 hora, hasta que esté dorado y tierno al pincharlo.",
      },
    ],
  },
  {
    id: 112,
    title: {
      en: "Oven patatas bravas",
      fr: "Patatas bravas au four",
      es: "Patatas bravas al horno",
    },
    illustration: "potato",
    servings: 4,
    minutes: 50,
    ingredients: [
      ["potato", 900, "g"],
      ["onion", 0.5, "pcs"],
      ["paprika", 1, "tbsp"],
      ["chilli_flakes", 1, "pinch"],
      ["cornflour", 1, "tbsp"],
      ["wine_vinegar", 1, "tsp"],
      ["water", 250, "ml"],
      ["olive_oil", 5, "tbsp"],
      ["salt"],
    ],
    steps: [
      {
        en: "Heat the oven to 220 °C. Peel the potatoes, cut them into 3 cm chunks and toss with half the oil and some salt. Roast for 35 to 40 minutes, turning once, until crisp.",
        fr: "Préchauffez le four à 220 °C. Épluchez les pommes de terre, coupez-les en cubes de 3 cm et enrobez-les de la moitié de l’huile et de sel. Enfournez 35 à 40 minutes en les retournant une fois, jusqu’à ce qu’elles croustillent.",
        es: "Precalienta el horno a 220 °C. Pela las patatas, córtalas en trozos de 3 cm y mézclalas con la mitad del aceite y sal. Ásalas de 35 a 40 minutos, dándoles una vuelta, hasta que estén crujientes.",
      },
      {
        en: "Meanwhile, soften the chopped onion in the remaining oil for 8 minutes. Stir in the paprika and chilli flakes off the heat.",
        fr: "Pendant ce temps, faites fondre l’oignon haché 8 minutes dans le reste d’huile. Ajoutez le paprika et le piment hors du feu.",
        es: "Mientras, pocha la cebolla picada en el resto del aceite 8 minutos. Añade el pimentón y la cayena fuera del fuego.",
      },
      {
        en: "Mix the cornflour with the cold water, pour it in and simmer for 5 minutes, stirring. Blend with the vinegar and some salt and spoon over the potatoes.",
        fr: "Délayez la fécule dans l’eau froide, versez et laissez frémir 5 minutes en remuant. Mixez avec le vinaigre et du sel, puis nappez les pommes de terre.",
        es: "Disuelve la maicena en el agua fría, viértela y cuece 5 minutos removiendo. Tritura con el vinagre y sal y salsea las patatas.",
      },
    ],
  },
  {
    id: 113,
    title: { en: "Catalan roast vegetables", fr: "Escalivade", es: "Escalivada" },
    illustration: "roast",
    servings: 4,
    minutes: 80,
    ingredients: [
      ["aubergine", 2, "pcs"],
      ["bell_pepper", 3, "pcs"],
      ["onion", 2, "pcs"],
      ["wine_vinegar", 1, "tbsp"],
      ["olive_oil", 4, "tbsp"],
      ["salt"],
    ],
    steps: [
      {
        en: "Heat the oven to 200 °C. Prick the aubergines, halve the unpeeled onions and rub them and the whole peppers with a little of the oil.",
        fr: "Préchauffez le four à 200 °C. Piquez les aubergines, coupez en deux les oignons non épluchés et huilez-les légèrement, ainsi que les poivrons entiers.",
        es: "Precalienta el horno a 200 °C. Pincha las berenjenas, parte las cebollas sin pelar y úntalas con un poco del aceite, igual que los pimientos enteros.",
      },
      {
        en: "Roast for 50 minutes, turning once, until blistered and soft. Leave them in a covered bowl for 15 minutes to loosen the skins.",
        fr: "Enfournez 50 minutes en les retournant une fois, jusqu’à ce qu’ils soient cloqués et tendres. Laissez-les 15 minutes dans un saladier couvert pour décoller la peau.",
        es: "Asa 50 minutos, dándoles una vuelta, hasta que estén tostados y blandos. Déjalos sudar 15 minutos en un bol tapado para pelarlos mejor.",
      },
      {
        en: "Peel, deseed and tear into strips. Dress with the remaining oil, the vinegar and some salt.",
        fr: "Pelez, épépinez et détaillez en lanières. Assaisonnez avec le reste d’huile, le vinaigre et du sel.",
        es: "Pélalos, quita las semillas y córtalos en tiras. Aliña con el resto del aceite, el vinagre y sal.",
      },
    ],
  },
  {
    id: 114,
    title: {
      en: "Roast Brussels sprouts with grapes",
      fr: "Choux de Bruxelles rôtis au raisin",
      es: "Coles de Bruselas asadas con uvas",
    },
    illustration: "roast",
    servings: 4,
    minutes: 35,
    ingredients: [
      ["brussels_sprouts", 600, "g"],
      ["grape", 200, "g"],
      ["balsamic_vinegar", 1, "tbsp"],
      ["olive_oil", 3, "tbsp"],
      ["salt"],
    ],
    steps: [
      {
        en: "Heat the oven to 210 °C. Trim and halve the sprouts and toss them with the oil and some salt.",
        fr: "Préchauffez le four à 210 °C. Parez les choux, coupez-les en deux et enrobez-les d’huile et de sel.",
        es: "Precalienta el horno a 210 °C. Limpia las coles, pártelas por la mitad y mézclalas con el aceite y sal.",
      },
      {
        en: "Lay them cut side down on a tray and roast for 15 minutes.",
        fr: "Posez-les sur une plaque, face coupée dessous, et enfournez 15 minutes.",
        es: "Colócalas en una bandeja con el corte hacia abajo y ásalas 15 minutos.",
      },
      {
        en: "Add the washed grapes and roast for 10 minutes more, until the sprouts are tender and well browned. Toss with the vinegar.",
        fr: "Ajoutez le raisin lavé et poursuivez 10 minutes, jusqu’à ce que les choux soient tendres et bien dorés. Arrosez de vinaigre.",
        es: "Añade las uvas lavadas y asa 10 minutos más, hasta que las coles estén tiernas y bien doradas. Riega con el vinagre.",
      },
    ],
  },
  {
    id: 115,
    title: {
      en: "Cabbage and potato hash with bacon",
      fr: "Écrasé de chou et pommes de terre aux lardons",
      es: "Trinxat de col y patata",
    },
    illustration: "skillet",
    servings: 4,
    minutes: 45,
    ingredients: [
      ["cabbage", 600, "g"],
      ["potato", 600, "g"],
      ["lardons", 150, "g"],
      ["garlic", 2, "clove"],
      ["olive_oil", 2, "tbsp"],
      ["salt"],
    ],
    steps: [
      {
        en: "Peel and quarter the potatoes, and core and chop the cabbage. Boil them together in salted water for 25 minutes, then drain very well and mash roughly.",
        fr: "Épluchez les pommes de terre et coupez-les en quartiers, puis émincez le chou sans son trognon. Faites-les cuire ensemble 25 minutes à l’eau salée, égouttez très soigneusement et écrasez grossièrement.",
        es: "Pela y trocea las patatas, y corta el repollo sin el tronco. Cuécelos juntos 25 minutos en agua con sal, escúrrelos muy bien y aplástalos con un tenedor.",
      },
      {
        en: "Fry the lardons in the oil over medium heat for 5 minutes, until cooked through. Add the chopped garlic for 1 minute.",
        fr: "Faites rissoler les lardons dans l’huile 5 minutes à feu moyen, jusqu’à ce qu’ils soient bien cuits. Ajoutez l’ail haché et remuez 1 minute.",
        es: "Fríe el beicon en el aceite 5 minutos a fuego medio, hasta que esté bien hecho. Añade el ajo picado y sofríe 1 minuto.",
      },
      {
        en: "Stir in the mash, press it flat and leave for 6 minutes to form a crust. Turn it out onto a plate.",
        fr: "Incorporez l’écrasé, tassez-le et laissez une croûte se former 6 minutes. Retournez-le sur une assiette.",
        es: "Incorpora el puré, aplástalo y deja que forme costra 6 minutos. Vuélcalo en un plato.",
      },
    ],
  },
];
