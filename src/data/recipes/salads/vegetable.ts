import type { RecipeDefinition } from "../recipeDefinition";

export const VEGETABLE_SALADS: RecipeDefinition[] = [
  {
    id: 31,
    title: {
      en: "Grated carrot salad",
      fr: "Carottes râpées au citron",
      es: "Ensalada de zanahoria rallada",
    },
    illustration: "salad",
    servings: 4,
    minutes: 15,
    ingredients: [
      ["carrot", 500, "g"],
      ["lemon", 1, "pcs"],
      ["parsley", 10, "g"],
      ["mustard", 1, "tsp"],
      ["olive_oil", 3, "tbsp"],
      ["salt"],
    ],
    steps: [
      {
        en: "Peel the carrots and grate them finely.",
        fr: "Épluchez les carottes et râpez-les finement.",
        es: "Pela las zanahorias y rállalas finas.",
      },
      {
        en: "Squeeze the lemon into a salad bowl and whisk in the mustard, some salt and then the oil.",
        fr: "Pressez le citron dans un saladier et ajoutez en fouettant la moutarde, du sel, puis l’huile.",
        es: "Exprime el limón en una ensaladera y bátelo con la mostaza, sal y, por último, el aceite.",
      },
      {
        en: "Toss with the carrots and chopped parsley, and leave for 5 minutes to soften.",
        fr: "Mélangez avec les carottes et le persil haché, puis laissez reposer 5 minutes.",
        es: "Mezcla con la zanahoria y el perejil picado y deja reposar 5 minutos.",
      },
    ],
  },
  {
    id: 32,
    title: { en: "Couscous tabbouleh", fr: "Taboulé à la menthe", es: "Tabulé de cuscús" },
    illustration: "salad",
    servings: 4,
    minutes: 50,
    ingredients: [
      ["tomato", 3, "pcs"],
      ["cucumber", 0.5, "pcs"],
      ["couscous", 200, "g"],
      ["lemon", 2, "pcs"],
      ["parsley", 30, "g"],
      ["mint", 15, "g"],
      ["spring_onion", 2, "pcs"],
      ["water", 200, "ml"],
      ["olive_oil", 4, "tbsp"],
      ["salt"],
    ],
    steps: [
      {
        en: "Put the couscous in a large bowl with some salt. Boil the water, pour it over, cover for 5 minutes and fluff with a fork.",
        fr: "Mettez la semoule dans un saladier avec du sel. Versez l’eau bouillante, couvrez 5 minutes et égrenez à la fourchette.",
        es: "Pon el cuscús en un bol grande con sal. Vierte el agua hirviendo, tapa 5 minutos y suelta los granos con un tenedor.",
      },
      {
        en: "Dice the tomatoes and cucumber finely. Chop the spring onions, parsley and mint leaves.",
        fr: "Coupez les tomates et le concombre en petits dés. Hachez les oignons nouveaux, le persil et les feuilles de menthe.",
        es: "Corta los tomates y el pepino en dados pequeños. Pica las cebolletas, el perejil y las hojas de menta.",
      },
      {
        en: "Mix everything with the lemon juice and oil, and chill for 30 minutes.",
        fr: "Mélangez le tout avec le jus des citrons et l’huile, puis réservez 30 minutes au frais.",
        es: "Mézclalo todo con el zumo de los limones y el aceite, y enfría 30 minutos.",
      },
    ],
  },
  {
    id: 33,
    title: {
      en: "Fennel, orange and olive salad",
      fr: "Salade de fenouil, orange et olives",
      es: "Ensalada de hinojo, naranja y aceitunas",
    },
    illustration: "salad",
    servings: 2,
    minutes: 15,
    ingredients: [
      ["orange", 2, "pcs"],
      ["fennel", 1, "pcs"],
      ["olives", 40, "g"],
      ["red_onion", 0.5, "pcs"],
      ["olive_oil", 2, "tbsp"],
      ["salt"],
      ["black_pepper"],
    ],
    steps: [
      {
        en: "Cut the peel and pith off the oranges and slice them into rounds, saving the juice.",
        fr: "Pelez les oranges à vif et coupez-les en rondelles en récupérant le jus.",
        es: "Pela las naranjas sin dejar parte blanca y córtalas en rodajas, guardando el zumo.",
      },
      {
        en: "Trim the fennel and slice it as thinly as you can. Do the same with the onion.",
        fr: "Parez le fenouil et émincez-le le plus finement possible. Faites de même avec l’oignon.",
        es: "Limpia el hinojo y córtalo lo más fino que puedas. Haz lo mismo con la cebolla.",
      },
      {
        en: "Arrange on a plate with the olives. Dress with the saved juice, the oil, salt and pepper.",
        fr: "Disposez sur un plat avec les olives. Assaisonnez avec le jus, l’huile, du sel et du poivre.",
        es: "Colócalo todo en una fuente con las aceitunas. Aliña con el zumo, el aceite, sal y pimienta.",
      },
    ],
  },
  {
    id: 34,
    title: {
      en: "Red cabbage and apple slaw",
      fr: "Salade de chou rouge à la pomme",
      es: "Ensalada de lombarda y manzana",
    },
    illustration: "salad",
    servings: 4,
    minutes: 30,
    ingredients: [
      ["red_cabbage", 400, "g"],
      ["apple", 1, "pcs"],
      ["carrot", 150, "g"],
      ["raisins", 40, "g"],
      ["cider_vinegar", 2, "tbsp"],
      ["mustard", 2, "tsp"],
      ["vegetable_oil", 3, "tbsp"],
      ["salt"],
    ],
    steps: [
      {
        en: "Cut out the cabbage’s core and shred the leaves finely. Scrunch them with the vinegar and some salt and leave for 15 minutes.",
        fr: "Retirez le trognon du chou et émincez finement les feuilles. Malaxez-les avec le vinaigre et du sel, puis laissez reposer 15 minutes.",
        es: "Quita el tronco de la lombarda y corta las hojas muy finas. Masajéalas con el vinagre y sal y déjalas 15 minutos.",
      },
      {
        en: "Peel and grate the carrots. Core the apple and cut it into matchsticks.",
        fr: "Épluchez et râpez les carottes. Épépinez la pomme et coupez-la en bâtonnets.",
        es: "Pela y ralla las zanahorias. Descorazona la manzana y córtala en bastoncitos.",
      },
      {
        en: "Whisk the mustard with the oil and toss with the cabbage, carrots, apple and raisins.",
        fr: "Fouettez la moutarde avec l’huile et mélangez au chou, aux carottes, à la pomme et aux raisins secs.",
        es: "Bate la mostaza con el aceite y mezcla con la lombarda, la zanahoria, la manzana y las pasas.",
      },
    ],
  },
  {
    id: 35,
    title: {
      en: "Chickpea and pepper salad",
      fr: "Salade de pois chiches au poivron",
      es: "Ensalada de garbanzos con pimiento",
    },
    illustration: "salad",
    servings: 2,
    minutes: 10,
    ingredients: [
      ["cherry_tomato", 150, "g"],
      ["bell_pepper", 1, "pcs"],
      ["chickpeas", 400, "g"],
      ["red_onion", 0.5, "pcs"],
      ["wine_vinegar", 1, "tbsp"],
      ["cumin", 0.5, "tsp"],
      ["olive_oil", 3, "tbsp"],
      ["salt"],
    ],
    steps: [
      {
        en: "Rinse the cooked chickpeas and drain them well.",
        fr: "Rincez les pois chiches cuits et égouttez-les bien.",
        es: "Enjuaga los garbanzos cocidos y escúrrelos bien.",
      },
      {
        en: "Halve the tomatoes. Deseed the pepper and dice it finely with the onion.",
        fr: "Coupez les tomates en deux. Épépinez le poivron et coupez-le en petits dés, ainsi que l’oignon.",
        es: "Parte los tomates por la mitad. Quita las semillas del pimiento y pícalo fino junto con la cebolla.",
      },
      {
        en: "Whisk the vinegar, cumin, oil and some salt in a bowl, then toss everything in it.",
        fr: "Fouettez le vinaigre, le cumin, l’huile et du sel dans un saladier, puis mélangez-y le tout.",
        es: "Bate el vinagre, el comino, el aceite y sal en una ensaladera y mézclalo todo dentro.",
      },
    ],
  },
];
