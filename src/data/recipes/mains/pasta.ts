import type { RecipeDefinition } from "../recipeDefinition";

export const PASTA_DISHES: RecipeDefinition[] = [
  {
    id: 66,
    title: {
      en: "Creamy mushroom pasta",
      fr: "Pâtes à la crème et aux champignons",
      es: "Pasta con champiñones y nata",
    },
    illustration: "pasta",
    servings: 2,
    minutes: 20,
    ingredients: [
      ["mushroom", 250, "g"],
      ["creme_fraiche", 120, "g"],
      ["pasta", 200, "g"],
      ["garlic", 1, "clove"],
      ["comte", 40, "g"],
      ["olive_oil", 1, "tbsp"],
      ["salt"],
      ["black_pepper"],
    ],
    steps: [
      {
        en: "Boil the pasta in salted water for the time on the pack. Save a cup of the water before draining.",
        fr: "Faites cuire les pâtes à l’eau salée le temps indiqué sur le paquet. Gardez une tasse d’eau de cuisson avant de les égoutter.",
        es: "Cuece la pasta en agua con sal el tiempo que indique el paquete. Guarda una taza del agua antes de escurrirla.",
      },
      {
        en: "Meanwhile, fry the sliced mushrooms in the oil over high heat for 6 minutes, until browned. Add the chopped garlic for 1 minute.",
        fr: "Pendant ce temps, faites dorer les champignons émincés dans l’huile 6 minutes à feu vif. Ajoutez l’ail haché et remuez 1 minute.",
        es: "Mientras, dora los champiñones laminados en el aceite 6 minutos a fuego fuerte. Añade el ajo picado y sofríe 1 minuto.",
      },
      {
        en: "Lower the heat and stir in the crème fraîche, pasta, grated cheese and some pepper. Loosen with the saved water until glossy.",
        fr: "Baissez le feu et ajoutez la crème, les pâtes, le fromage râpé et du poivre. Détendez avec l’eau de cuisson pour obtenir une sauce onctueuse.",
        es: "Baja el fuego e incorpora la nata, la pasta, el queso rallado y pimienta. Aligera con el agua reservada hasta que la salsa quede cremosa.",
      },
    ],
  },
  {
    id: 67,
    title: {
      en: "Spaghetti carbonara",
      fr: "Spaghettis à la carbonara",
      es: "Espaguetis a la carbonara",
    },
    illustration: "pasta",
    servings: 2,
    minutes: 20,
    ingredients: [
      ["egg", 2, "pcs"],
      ["lardons", 120, "g"],
      ["pasta", 200, "g"],
      ["parmesan", 50, "g"],
      ["salt"],
      ["black_pepper"],
    ],
    steps: [
      {
        en: "Boil the pasta in lightly salted water for the time on the pack. Beat the eggs with the grated Parmesan and plenty of pepper.",
        fr: "Faites cuire les pâtes dans de l’eau peu salée le temps indiqué sur le paquet. Battez les œufs avec le parmesan râpé et beaucoup de poivre.",
        es: "Cuece la pasta en agua con poca sal el tiempo que indique el paquete. Bate los huevos con el parmesano rallado y abundante pimienta.",
      },
      {
        en: "Fry the lardons in a large dry pan over medium heat for 6 minutes, until cooked through and crisp.",
        fr: "Faites rissoler les lardons à sec dans une grande poêle 6 minutes à feu moyen, jusqu’à ce qu’ils soient bien cuits et croustillants.",
        es: "Saltea el beicon sin aceite en una sartén grande 6 minutos a fuego medio, hasta que esté bien hecho y crujiente.",
      },
      {
        en: "Turn the heat to its lowest and add the drained pasta with a ladle of its water. Pour in the eggs and stir constantly for 2 minutes, until the sauce is thick and reaches 71 °C.",
        fr: "Baissez le feu au minimum et ajoutez les pâtes égouttées avec une louche de leur eau. Versez les œufs et remuez sans arrêt 2 minutes, jusqu’à ce que la sauce épaississe et atteigne 71 °C.",
        es: "Baja el fuego al mínimo y añade la pasta escurrida con un cucharón de su agua. Vierte los huevos y remueve sin parar 2 minutos, hasta que la salsa espese y alcance 71 °C.",
      },
    ],
  },
  {
    id: 68,
    title: {
      en: "Spaghetti Bolognese",
      fr: "Spaghettis à la bolognaise",
      es: "Espaguetis a la boloñesa",
    },
    illustration: "pasta",
    servings: 4,
    minutes: 60,
    ingredients: [
      ["minced_beef", 500, "g"],
      ["carrot", 120, "g"],
      ["pasta", 400, "g"],
      ["onion", 1, "pcs"],
      ["celery", 60, "g"],
      ["canned_tomatoes", 800, "g"],
      ["oregano", 1, "tsp"],
      ["olive_oil", 2, "tbsp"],
      ["salt"],
    ],
    steps: [
      {
        en: "Chop the onion, carrot and celery very finely. Soften them in the oil over medium heat for 8 minutes.",
        fr: "Hachez très finement l’oignon, la carotte et le céleri. Faites-les revenir dans l’huile 8 minutes à feu moyen.",
        es: "Pica muy finos la cebolla, la zanahoria y el apio. Sofríelos en el aceite 8 minutos a fuego medio.",
      },
      {
        en: "Raise the heat, add the mince and break it up with a spoon until browned all over.",
        fr: "Montez le feu, ajoutez la viande et faites-la dorer en l’émiettant à la cuillère.",
        es: "Sube el fuego, añade la carne y dórala bien, deshaciéndola con una cuchara.",
      },
      {
        en: "Add the tomatoes, oregano and some salt. Simmer half covered for 35 minutes, until the sauce is thick and the meat cooked through.",
        fr: "Ajoutez les tomates, l’origan et du sel. Laissez mijoter 35 minutes à demi couvert, jusqu’à ce que la sauce soit épaisse et la viande bien cuite.",
        es: "Agrega el tomate, el orégano y sal. Cuece 35 minutos a medio tapar, hasta que la salsa espese y la carne esté bien hecha.",
      },
      {
        en: "Near the end, boil the pasta in salted water for the time on the pack. Drain and toss with the sauce.",
        fr: "Vers la fin, faites cuire les pâtes à l’eau salée le temps indiqué sur le paquet. Égouttez-les et mélangez-les à la sauce.",
        es: "Hacia el final, cuece la pasta en agua con sal el tiempo que indique el paquete. Escúrrela y mézclala con la salsa.",
      },
    ],
  },
  {
    id: 69,
    title: {
      en: "Pasta with cherry tomatoes and basil",
      fr: "Pâtes aux tomates cerises et au basilic",
      es: "Pasta con tomates cherry y albahaca",
    },
    illustration: "pasta",
    servings: 2,
    minutes: 18,
    ingredients: [
      ["cherry_tomato", 300, "g"],
      ["basil", 10, "g"],
      ["pasta", 200, "g"],
      ["garlic", 2, "clove"],
      ["chilli_flakes", 1, "pinch"],
      ["olive_oil", 3, "tbsp"],
      ["salt"],
    ],
    steps: [
      {
        en: "Put the pasta on to boil in salted water. Halve the tomatoes and slice the garlic.",
        fr: "Mettez les pâtes à cuire dans de l’eau bouillante salée. Coupez les tomates en deux et émincez l’ail.",
        es: "Pon a cocer la pasta en agua hirviendo con sal. Parte los tomates por la mitad y lamina el ajo.",
      },
      {
        en: "Warm the garlic and chilli flakes in the oil for 1 minute. Add the tomatoes and cook over medium heat for 8 minutes, pressing them until they form a sauce.",
        fr: "Faites chauffer l’ail et le piment dans l’huile 1 minute. Ajoutez les tomates et laissez cuire 8 minutes à feu moyen en les écrasant pour obtenir une sauce.",
        es: "Calienta el ajo y la cayena en el aceite 1 minuto. Añade los tomates y cocínalos 8 minutos a fuego medio, aplastándolos hasta formar una salsa.",
      },
      {
        en: "When the pasta is just tender, lift it into the sauce with a splash of its water. Toss with the torn basil.",
        fr: "Quand les pâtes sont juste cuites, transférez-les dans la sauce avec un peu de leur eau. Mélangez avec le basilic déchiré.",
        es: "Cuando la pasta esté al dente, pásala a la salsa con un chorrito de su agua. Mezcla con la albahaca troceada.",
      },
    ],
  },
  {
    id: 70,
    title: {
      en: "Spinach and ricotta lasagne",
      fr: "Lasagnes épinards-ricotta",
      es: "Lasaña de espinacas y requesón",
    },
    illustration: "casserole",
    servings: 4,
    minutes: 65,
    ingredients: [
      ["spinach", 500, "g"],
      ["ricotta", 400, "g"],
      ["lasagne_sheets", 200, "g"],
      ["mozzarella", 125, "g"],
      ["canned_tomatoes", 800, "g"],
      ["garlic", 2, "clove"],
      ["nutmeg", 1, "pinch"],
      ["olive_oil", 2, "tbsp"],
      ["salt"],
    ],
    steps: [
      {
        en: "Heat the oven to 190 °C. Fry the chopped garlic in the oil for 1 minute, add the tomatoes and some salt and simmer for 8 minutes.",
        fr: "Préchauffez le four à 190 °C. Faites revenir l’ail haché 1 minute dans l’huile, ajoutez les tomates et du sel, puis laissez mijoter 8 minutes.",
        es: "Precalienta el horno a 190 °C. Sofríe el ajo picado 1 minuto en el aceite, añade el tomate y sal y cuece 8 minutos.",
      },
      {
        en: "Wilt the washed spinach in a covered pan for 3 minutes. Drain and chop it, then mix with the ricotta, nutmeg and some salt.",
        fr: "Faites tomber les épinards lavés 3 minutes à couvert. Égouttez-les, hachez-les et mélangez-les à la ricotta, à la muscade et à un peu de sel.",
        es: "Cuece las espinacas lavadas 3 minutos en una olla tapada. Escúrrelas, pícalas y mézclalas con el requesón, la nuez moscada y sal.",
      },
      {
        en: "Layer sauce, lasagne sheets and spinach in a dish until all is used, ending with sauce. Top with the sliced mozzarella.",
        fr: "Alternez dans un plat la sauce, les feuilles de lasagne et les épinards, en terminant par de la sauce. Couvrez de mozzarella en tranches.",
        es: "Alterna en una fuente capas de salsa, placas de lasaña y espinacas, y termina con salsa. Cubre con la mozzarella en lonchas.",
      },
      {
        en: "Cover with foil and bake for 25 minutes, then uncover for 15 minutes more, until a knife passes through easily.",
        fr: "Enfournez 25 minutes sous une feuille d’aluminium, puis 15 minutes à découvert, jusqu’à ce qu’un couteau s’enfonce facilement.",
        es: "Hornea 25 minutos tapada con papel de aluminio y 15 minutos más destapada, hasta que un cuchillo entre con facilidad.",
      },
    ],
  },
];
