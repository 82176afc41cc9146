import type { RecipeDefinition } from "../recipeDefinition";

export const PANCAKES_AND_TOAST: RecipeDefinition[] = [
  {
    id: 6,
    title: { en: "Crêpes", fr: "Crêpes", es: "Crepes" },
    illustration: "pancakes",
    servings: 4,
    minutes: 60,
    ingredients: [
      ["egg", 3, "pcs"],
      ["milk", 500, "ml"],
      ["flour", 250, "g"],
      ["butter", 40, "g"],
      ["sugar", 30, "g"],
      ["salt"],
    ],
    steps: [
      {
        en: "Put the flour, the sugar and a pinch of salt in a bowl. Whisk in the eggs, then the milk a little at a time, until smooth.",
        fr: "Mettez la farine, le sucre et une pincée de sel dans un saladier. Incorporez les œufs au fouet, puis le lait petit à petit, jusqu’à obtenir une pâte lisse.",
        es: "Pon en un bol la harina, el azúcar y una pizca de sal. Incorpora los huevos con varillas y luego la leche poco a poco, hasta que no haya grumos.",
      },
      {
        en: "Melt the butter and stir half into the batter. Rest it in the fridge for 30 minutes.",
        fr: "Faites fondre le beurre et ajoutez-en la moitié à la pâte. Laissez-la reposer 30 minutes au réfrigérateur.",
        es: "Derrite la mantequilla y añade la mitad a la masa. Déjala reposar 30 minutos en la nevera.",
      },
      {
        en: "Brush a hot frying pan with some of the remaining butter. Pour in a small ladle of batter and tilt the pan to coat it thinly.",
        fr: "Graissez une poêle bien chaude avec un peu du beurre restant. Versez une petite louche de pâte et inclinez la poêle pour l’étaler finement.",
        es: "Unta una sartén caliente con un poco de la mantequilla restante. Vierte un cucharón pequeño de masa y gira la sartén para extenderla bien fina.",
      },
      {
        en: "Cook over medium-high heat for about 1 minute a side, until set and golden. Stack the crêpes on a plate as you go.",
        fr: "Faites cuire à feu assez vif environ 1 minute par face, jusqu’à ce que la crêpe soit prise et dorée. Empilez-les au fur et à mesure sur une assiette.",
        es: "Cocina a fuego medio-alto 1 minuto por cada lado, hasta que esté cuajada y dorada. Ve apilando las crepes en un plato.",
      },
    ],
  },
  {
    id: 7,
    title: {
      en: "Banana and blueberry pancakes",
      fr: "Pancakes banane-myrtilles",
      es: "Tortitas de plátano y arándanos",
    },
    illustration: "pancakes",
    servings: 2,
    minutes: 20,
    ingredients: [
      ["banana", 2, "pcs"],
      ["blueberry", 100, "g"],
      ["egg", 2, "pcs"],
      ["flour", 100, "g"],
      ["milk", 60, "ml"],
      ["baking_powder", 1, "tsp"],
      ["butter", 15, "g"],
    ],
    steps: [
      {
        en: "Mash the bananas with a fork. Beat in the eggs and milk, then the flour and baking powder.",
        fr: "Écrasez les bananes à la fourchette. Ajoutez les œufs et le lait en battant, puis la farine et la levure chimique.",
        es: "Aplasta los plátanos con un tenedor. Bátelos con los huevos y la leche, y añade la harina y la levadura química.",
      },
      {
        en: "Melt a little of the butter in a frying pan over medium heat. Drop in spoonfuls of batter and press a few washed blueberries into each.",
        fr: "Faites fondre un peu de beurre dans une poêle à feu moyen. Déposez des cuillerées de pâte et enfoncez quelques myrtilles lavées dans chacune.",
        es: "Derrite un poco de mantequilla en una sartén a fuego medio. Echa cucharadas de masa y hunde en cada una unos arándanos lavados.",
      },
      {
        en: "Turn after 2 minutes, when bubbles appear, and cook for 2 minutes more, until set in the middle. Repeat with the rest of the butter and batter.",
        fr: "Retournez au bout de 2 minutes, quand des bulles apparaissent, et poursuivez 2 minutes, jusqu’à ce que le cœur soit pris. Recommencez avec le reste du beurre et de la pâte.",
        es: "Dales la vuelta a los 2 minutos, cuando salgan burbujas, y déjalas 2 minutos más, hasta que cuaje el centro. Repite con el resto de la mantequilla y la masa.",
      },
    ],
  },
  {
    id: 8,
    title: { en: "French toast", fr: "Pain perdu", es: "Tostadas francesas" },
    illustration: "bread",
    servings: 2,
    minutes: 15,
    ingredients: [
      ["bread", 4, "breadSlice"],
      ["egg", 2, "pcs"],
      ["milk", 200, "ml"],
      ["sugar", 30, "g"],
      ["butter", 20, "g"],
      ["cinnamon", 0.5, "tsp"],
    ],
    steps: [
      {
        en: "Whisk the eggs, the milk and half the sugar in a shallow dish.",
        fr: "Fouettez les œufs, le lait et la moitié du sucre dans un plat creux.",
        es: "Bate los huevos con la leche y la mitad del azúcar en un plato hondo.",
      },
      {
        en: "Soak the bread for 1 minute a side, or a little longer if it is very stale.",
        fr: "Faites tremper le pain 1 minute de chaque côté, un peu plus s’il est très rassis.",
        es: "Empapa el pan 1 minuto por cada lado, o algo más si está muy duro.",
      },
      {
        en: "Fry in the butter over medium heat for 3 minutes a side, until golden and set right through. Sprinkle with the cinnamon and the remaining sugar.",
        fr: "Faites-le dorer dans le beurre à feu moyen, 3 minutes par face, jusqu’à ce qu’il soit cuit à cœur. Saupoudrez de cannelle et du reste de sucre.",
        es: "Dóralo en la mantequilla a fuego medio 3 minutos por lado, hasta que cuaje por dentro. Espolvorea con la canela y el resto del azúcar.",
      },
    ],
  },
  {
    id: 9,
    title: { en: "Catalan tomato bread", fr: "Pain à la tomate", es: "Pan con tomate" },
    illustration: "bread",
    servings: 2,
    minutes: 10,
    ingredients: [
      ["tomato", 2, "pcs"],
      ["baguette", 0.5, "pcs"],
      ["garlic", 1, "clove"],
      ["olive_oil", 2, "tbsp"],
      ["salt"],
    ],
    steps: [
      {
        en: "Split the bread lengthways and toast it until crisp.",
        fr: "Ouvrez le pain dans la longueur et faites-le griller jusqu’à ce qu’il croustille.",
        es: "Abre el pan a lo largo y tuéstalo hasta que esté crujiente.",
      },
      {
        en: "Halve the tomatoes and grate their cut sides into a bowl. Discard the skins.",
        fr: "Coupez les tomates en deux et râpez-les côté chair au-dessus d’un bol. Jetez la peau.",
        es: "Parte los tomates por la mitad y rállalos sobre un cuenco. Desecha la piel.",
      },
      {
        en: "Rub the toast lightly with the peeled garlic. Spoon on the tomato and finish with the oil and a little salt.",
        fr: "Frottez légèrement le pain avec l’ail épluché. Étalez la tomate, arrosez d’huile et salez légèrement.",
        es: "Frota ligeramente el pan con el ajo pelado. Reparte el tomate por encima y termina con el aceite y un poco de sal.",
      },
    ],
  },
  {
    id: 10,
    title: {
      en: "Avocado and radish toast",
      fr: "Tartines à l’avocat et aux radis",
      es: "Tostadas de aguacate y rábanos",
    },
    illustration: "bread",
    servings: 2,
    minutes: 10,
    ingredients: [
      ["avocado", 2, "pcs"],
      ["radish", 80, "g"],
      ["bread", 4, "breadSlice"],
      ["lime", 0.5, "pcs"],
      ["olive_oil", 1, "tbsp"],
      ["salt"],
      ["black_pepper"],
    ],
    steps: [
      {
        en: "Toast the bread. Wash the radishes and slice them thinly.",
        fr: "Faites griller le pain. Lavez les radis et coupez-les en fines rondelles.",
        es: "Tuesta el pan. Lava los rábanos y córtalos en rodajas finas.",
      },
      {
        en: "Halve the avocados, remove the stones and scoop the flesh into a bowl. Mash it roughly with the lime juice and some salt.",
        fr: "Ouvrez les avocats, retirez le noyau et mettez la chair dans un bol. Écrasez-la grossièrement avec le jus de citron vert et du sel.",
        es: "Abre los aguacates, quita el hueso y pon la pulpa en un cuenco. Aplástala con el zumo de lima y sal, sin deshacerla del todo.",
      },
      {
        en: "Spread on the toast, cover with the radishes and finish with the oil and pepper.",
        fr: "Tartinez le pain, couvrez de radis et terminez par l’huile et le poivre.",
        es: "Unta las tostadas, cubre con los rábanos y termina con el aceite y pimienta.",
      },
    ],
  },
];
