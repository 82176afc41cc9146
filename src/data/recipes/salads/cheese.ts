import type { RecipeDefinition } from "../recipeDefinition";

export const CHEESE_SALADS: RecipeDefinition[] = [
  {
    id: 36,
    title: { en: "Greek salad", fr: "Salade grecque", es: "Ensalada griega" },
    illustration: "salad",
    servings: 2,
    minutes: 15,
    ingredients: [
      ["tomato", 3, "pcs"],
      ["cucumber", 0.5, "pcs"],
      ["feta", 150, "g"],
      ["red_onion", 0.5, "pcs"],
      ["olives", 50, "g"],
      ["oregano", 1, "tsp"],
      ["wine_vinegar", 1, "tbsp"],
      ["olive_oil", 3, "tbsp"],
    ],
    steps: [
      {
        en: "Cut the tomatoes into wedges and the cucumber into thick half-moons. Slice the onion thinly.",
        fr: "Coupez les tomates en quartiers et le concombre en demi-rondelles épaisses. Émincez finement l’oignon.",
        es: "Corta los tomates en gajos y el pepino en medias lunas gruesas. Corta la cebolla en juliana fina.",
      },
      {
        en: "Toss them with the olives, the vinegar and half the oil.",
        fr: "Mélangez-les avec les olives, le vinaigre et la moitié de l’huile.",
        es: "Mézclalos con las aceitunas, el vinagre y la mitad del aceite.",
      },
      {
        en: "Lay the feta on top in large pieces and finish with the oregano and the rest of the oil.",
        fr: "Posez la feta dessus en gros morceaux et terminez par l’origan et le reste d’huile.",
        es: "Pon encima el feta en trozos grandes y termina con el orégano y el resto del aceite.",
      },
    ],
  },
  {
    id: 37,
    title: {
      en: "Tomato, peach and mozzarella salad",
      fr: "Salade de tomates, pêches et mozzarella",
      es: "Ensalada de tomate, melocotón y mozzarella",
    },
    illustration: "salad",
    servings: 2,
    minutes: 15,
    ingredients: [
      ["tomato", 2, "pcs"],
      ["peach", 2, "pcs"],
      ["mozzarella", 125, "g"],
      ["basil", 10, "g"],
      ["balsamic_vinegar", 1, "tbsp"],
      ["olive_oil", 2, "tbsp"],
      ["salt"],
    ],
    steps: [
      {
        en: "Slice the tomatoes, spread them on a plate and salt them lightly. Leave for 5 minutes to draw out their juice.",
        fr: "Tranchez les tomates, étalez-les sur un plat et salez-les légèrement. Laissez-les rendre leur jus 5 minutes.",
        es: "Corta los tomates en rodajas, extiéndelos en una fuente y sálalos un poco. Deja que suelten su jugo 5 minutos.",
      },
      {
        en: "Stone the peaches and cut them into wedges. Drain and tear the mozzarella, and tuck both among the tomatoes.",
        fr: "Dénoyautez les pêches et coupez-les en quartiers. Égouttez et déchirez la mozzarella, puis glissez le tout entre les tomates.",
        es: "Deshuesa los melocotones y córtalos en gajos. Escurre y trocea la mozzarella, y reparte ambos entre el tomate.",
      },
      {
        en: "Finish with the oil, vinegar and basil leaves.",
        fr: "Terminez par l’huile, le vinaigre et les feuilles de basilic.",
        es: "Termina con el aceite, el vinagre y las hojas de albahaca.",
      },
    ],
  },
  {
    id: 38,
    title: {
      en: "Warm goat’s cheese salad",
      fr: "Salade de chèvre chaud",
      es: "Ensalada de queso de cabra gratinado",
    },
    illustration: "salad",
    servings: 2,
    minutes: 15,
    ingredients: [
      ["goat_cheese", 120, "g"],
      ["lettuce", 0.5, "pcs"],
      ["baguette", 0.25, "pcs"],
      ["walnuts", 30, "g"],
      ["honey", 2, "tsp"],
      ["mustard", 1, "tsp"],
      ["wine_vinegar", 1, "tbsp"],
      ["olive_oil", 3, "tbsp"],
    ],
    steps: [
      {
        en: "Heat the grill. Slice the bread, top each slice with a round of cheese and drizzle with the honey.",
        fr: "Allumez le gril du four. Tranchez le pain, posez une rondelle de chèvre sur chaque tranche et arrosez de miel.",
        es: "Enciende el grill del horno. Corta el pan en rebanadas, pon una rodaja de queso en cada una y riega con la miel.",
      },
      {
        en: "Whisk the mustard, vinegar and oil in a bowl. Toss with the washed, dried lettuce and the walnuts.",
        fr: "Fouettez la moutarde, le vinaigre et l’huile dans un saladier. Mélangez avec la salade lavée et essorée et les noix.",
        es: "Bate la mostaza, el vinagre y el aceite en una ensaladera. Mezcla con la lechuga lavada y seca y las nueces.",
      },
      {
        en: "Grill the toasts for 3 to 4 minutes, until the cheese browns, and serve them hot on the salad.",
        fr: "Passez les toasts 3 à 4 minutes sous le gril, jusqu’à ce que le fromage dore, et servez-les chauds sur la salade.",
        es: "Gratina las tostas de 3 a 4 minutos, hasta que el queso se dore, y sírvelas calientes sobre la ensalada.",
      },
    ],
  },
  {
    id: 39,
    title: {
      en: "Chicory, pear and blue cheese salad",
      fr: "Salade d’endives, poire et bleu",
      es: "Ensalada de endibias, pera y queso azul",
    },
    illustration: "salad",
    servings: 2,
    minutes: 10,
    ingredients: [
      ["endive", 2, "pcs"],
      ["pear", 1, "pcs"],
      ["blue_cheese", 80, "g"],
      ["walnuts", 30, "g"],
      ["cider_vinegar", 1, "tbsp"],
      ["vegetable_oil", 2, "tbsp"],
      ["black_pepper"],
    ],
    steps: [
      {
        en: "Cut the base and bitter core out of the chicory and slice the leaves.",
        fr: "Retirez la base et le cône amer des endives, puis émincez les feuilles.",
        es: "Quita la base y el corazón amargo de las endibias y corta las hojas.",
      },
      {
        en: "Core and slice the pear, and turn it in the vinegar so that it does not brown.",
        fr: "Épépinez et émincez la poire, puis enrobez-la de vinaigre pour qu’elle ne noircisse pas.",
        es: "Descorazona y lamina la pera, y báñala en el vinagre para que no se oxide.",
      },
      {
        en: "Toss both with the oil and some pepper, then crumble the cheese and walnuts on top.",
        fr: "Mélangez le tout avec l’huile et du poivre, puis émiettez le fromage et les noix par-dessus.",
        es: "Mézclalo todo con el aceite y pimienta, y desmenuza por encima el queso y las nueces.",
      },
    ],
  },
  {
    id: 40,
    title: {
      en: "Lentil, beetroot and feta salad",
      fr: "Salade de lentilles, betterave et feta",
      es: "Ensalada de lentejas, remolacha y feta",
    },
    illustration: "salad",
    servings: 4,
    minutes: 40,
    ingredients: [
      ["beetroot", 300, "g"],
      ["feta", 150, "g"],
      ["lentils", 250, "g"],
      ["rocket", 60, "g"],
      ["shallot", 1, "pcs"],
      ["mustard", 2, "tsp"],
      ["wine_vinegar", 2, "tbsp"],
      ["olive_oil", 4, "tbsp"],
      ["salt"],
    ],
    steps: [
      {
        en: "Rinse the lentils and simmer them in plenty of water for 20 to 25 minutes, until tender but whole. Drain them.",
        fr: "Rincez les lentilles et faites-les cuire 20 à 25 minutes dans un grand volume d’eau frémissante : elles doivent rester entières. Égouttez-les.",
        es: "Lava las lentejas y cuécelas en abundante agua de 20 a 25 minutos, hasta que estén tiernas pero enteras. Escúrrelas.",
      },
      {
        en: "Whisk the finely chopped shallot with the mustard, vinegar, oil and some salt. Stir in the warm lentils and leave for 10 minutes.",
        fr: "Fouettez l’échalote ciselée avec la moutarde, le vinaigre, l’huile et du sel. Ajoutez les lentilles chaudes et laissez tiédir 10 minutes.",
        es: "Bate la chalota bien picada con la mostaza, el vinagre, el aceite y sal. Añade las lentejas calientes y deja templar 10 minutos.",
      },
      {
        en: "Dice the beetroot if it is cooked, or peel and grate it if raw. Fold it in with the rocket and crumble the feta on top.",
        fr: "Coupez la betterave en dés si elle est cuite, ou épluchez-la et râpez-la si elle est crue. Incorporez-la avec la roquette et émiettez la feta dessus.",
        es: "Corta la remolacha en dados si está cocida, o pélala y rállala si está cruda. Incorpórala con la rúcula y desmenuza el feta por encima.",
      },
    ],
  },
];
