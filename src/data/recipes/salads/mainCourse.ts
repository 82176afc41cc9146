import type { RecipeDefinition } from "../recipeDefinition";

export const MAIN_COURSE_SALADS: RecipeDefinition[] = [
  {
    id: 41,
    title: { en: "Niçoise salad", fr: "Salade niçoise", es: "Ensalada nizarda" },
    illustration: "salad",
    servings: 2,
    minutes: 25,
    ingredients: [
      ["tomato", 3, "pcs"],
      ["egg", 2, "pcs"],
      ["canned_tuna", 140, "g"],
      ["radish", 60, "g"],
      ["bell_pepper", 0.5, "pcs"],
      ["spring_onion", 2, "pcs"],
      ["anchovies", 20, "g"],
      ["olives", 40, "g"],
      ["olive_oil", 3, "tbsp"],
      ["black_pepper"],
    ],
    steps: [
      {
        en: "Boil the eggs for 10 minutes until hard. Cool them in cold water, then peel and quarter them.",
        fr: "Faites cuire les œufs 10 minutes pour qu’ils soient durs. Refroidissez-les dans l’eau, écalez-les et coupez-les en quartiers.",
        es: "Cuece los huevos 10 minutos para que queden duros. Enfríalos en agua, pélalos y córtalos en cuartos.",
      },
      {
        en: "Cut the tomatoes into wedges. Slice the radishes, spring onions and deseeded pepper thinly, and spread everything on a dish.",
        fr: "Coupez les tomates en quartiers. Émincez finement les radis, les oignons nouveaux et le poivron épépiné, puis étalez le tout sur un plat.",
        es: "Corta los tomates en gajos. Lamina los rábanos, las cebolletas y el pimiento sin semillas, y extiéndelo todo en una fuente.",
      },
      {
        en: "Top with the drained tuna, eggs, anchovies and olives. Dress with the oil and some black pepper.",
        fr: "Ajoutez le thon égoutté, les œufs, les anchois et les olives. Arrosez d’huile et poivrez.",
        es: "Añade el atún escurrido, los huevos, las anchoas y las aceitunas. Aliña con el aceite y pimienta.",
      },
    ],
  },
  {
    id: 42,
    title: { en: "Spanish potato salad", fr: "Salade russe à l’espagnole", es: "Ensaladilla rusa" },
    illustration: "salad",
    servings: 4,
    minutes: 100,
    ingredients: [
      ["potato", 600, "g"],
      ["carrot", 150, "g"],
      ["peas", 100, "g"],
      ["egg", 2, "pcs"],
      ["canned_tuna", 140, "g"],
      ["mayonnaise", 150, "g"],
      ["olives", 50, "g"],
      ["salt"],
    ],
    steps: [
      {
        en: "Peel the potatoes and carrots and cut them into 1 cm dice. Boil in salted water for 8 minutes, add the peas for 4 minutes more and drain.",
        fr: "Épluchez les pommes de terre et les carottes et coupez-les en dés de 1 cm. Faites-les cuire 8 minutes à l’eau salée, ajoutez les petits pois, poursuivez 4 minutes et égouttez.",
        es: "Pela las patatas y las zanahorias y córtalas en dados de 1 cm. Cuécelas 8 minutos en agua con sal, añade los guisantes, cuece 4 minutos más y escurre.",
      },
      {
        en: "Meanwhile, boil the eggs for 10 minutes until hard, then cool, peel and chop them.",
        fr: "Pendant ce temps, faites cuire les œufs 10 minutes pour qu’ils soient durs, puis refroidissez-les, écalez-les et hachez-les.",
        es: "Mientras, cuece los huevos 10 minutos para que queden duros, enfríalos, pélalos y pícalos.",
      },
      {
        en: "Once the vegetables are cold, fold in the eggs, drained tuna, sliced olives and mayonnaise. Chill for 1 hour and keep in the fridge until serving.",
        fr: "Quand les légumes sont froids, incorporez les œufs, le thon égoutté, les olives en rondelles et la mayonnaise. Placez 1 heure au réfrigérateur et ne sortez qu’au moment de servir.",
        es: "Con las verduras ya frías, incorpora los huevos, el atún escurrido, las aceitunas en rodajas y la mayonesa. Enfría 1 hora y guárdala en la nevera hasta servir.",
      },
    ],
  },
  {
    id: 43,
    title: {
      en: "Chicken Caesar salad",
      fr: "Salade César au poulet",
      es: "Ensalada César con pollo",
    },
    illustration: "salad",
    servings: 2,
    minutes: 25,
    ingredients: [
      ["chicken_breast", 300, "g"],
      ["lettuce", 1, "pcs"],
      ["bread", 2, "breadSlice"],
      ["parmesan", 30, "g"],
      ["yogurt", 80, "g"],
      ["anchovies", 10, "g"],
      ["lemon", 0.5, "pcs"],
      ["olive_oil", 3, "tbsp"],
    ],
    steps: [
      {
        en: "Dice the bread and fry it in half the oil over medium heat for 4 minutes, until crisp. Set aside.",
        fr: "Coupez le pain en dés et faites-le dorer 4 minutes à feu moyen dans la moitié de l’huile. Réservez.",
        es: "Corta el pan en dados y fríelo en la mitad del aceite 4 minutos a fuego medio, hasta que esté crujiente. Resérvalo.",
      },
      {
        en: "Slice the chicken into thin cutlets. Fry in the remaining oil for 4 to 5 minutes a side, until 74 °C inside and no longer pink.",
        fr: "Ouvrez le poulet en escalopes fines. Faites-les cuire dans le reste d’huile 4 à 5 minutes par face, jusqu’à 74 °C à cœur, sans trace rosée.",
        es: "Corta el pollo en filetes finos. Hazlos en el resto del aceite de 4 a 5 minutos por lado, hasta que alcancen 74 °C por dentro y no estén rosados.",
      },
      {
        en: "Mash the anchovies and mix them with the yogurt, the lemon juice and half the grated Parmesan.",
        fr: "Écrasez les anchois et mélangez-les au yaourt, au jus de citron et à la moitié du parmesan râpé.",
        es: "Machaca las anchoas y mézclalas con el yogur, el zumo de limón y la mitad del parmesano rallado.",
      },
      {
        en: "Toss the washed lettuce in this dressing. Top with the sliced chicken, the croutons and the remaining Parmesan.",
        fr: "Enrobez la salade lavée de cette sauce. Ajoutez le poulet émincé, les croûtons et le reste du parmesan.",
        es: "Aliña la lechuga lavada con esta salsa. Cubre con el pollo en tiras, los picatostes y el resto del parmesano.",
      },
    ],
  },
  {
    id: 44,
    title: {
      en: "Melon with cured ham and rocket",
      fr: "Melon au jambon cru et à la roquette",
      es: "Melón con jamón y rúcula",
    },
    illustration: "salad",
    servings: 4,
    minutes: 10,
    ingredients: [
      ["melon", 800, "g"],
      ["cured_ham", 120, "g"],
      ["rocket", 60, "g"],
      ["olive_oil", 1, "tbsp"],
      ["black_pepper"],
    ],
    steps: [
      {
        en: "Wash the melon’s skin, halve it and scoop out the seeds. Cut it into thin wedges and remove the rind.",
        fr: "Lavez l’écorce du melon, ouvrez-le et retirez les graines. Coupez-le en fines tranches et ôtez la peau.",
        es: "Lava la corteza del melón, ábrelo y quita las pepitas. Córtalo en tajadas finas y pélalas.",
      },
      {
        en: "Toss the washed rocket with the oil and spread it on a dish. Lay the melon on top, drape with the ham and add pepper.",
        fr: "Mélangez la roquette lavée avec l’huile et étalez-la sur un plat. Disposez le melon, drapez de jambon et poivrez.",
        es: "Aliña la rúcula lavada con el aceite y extiéndela en una fuente. Coloca encima el melón, cúbrelo con el jamón y añade pimienta.",
      },
    ],
  },
  {
    id: 45,
    title: {
      en: "Prawn, avocado and grapefruit salad",
      fr: "Salade de crevettes, avocat et pamplemousse",
      es: "Ensalada de gambas, aguacate y pomelo",
    },
    illustration: "salad",
    servings: 2,
    minutes: 15,
    ingredients: [
      ["prawns", 200, "g"],
      ["avocado", 1, "pcs"],
      ["grapefruit", 1, "pcs"],
      ["lettuce", 0.5, "pcs"],
      ["chives", 5, "g"],
      ["olive_oil", 2, "tbsp"],
      ["salt"],
    ],
    steps: [
      {
        en: "Peel the prawns. If they are raw, simmer them for 3 minutes until pink and opaque, then cool them in cold water.",
        fr: "Décortiquez les crevettes. Si elles sont crues, pochez-les 3 minutes, jusqu’à ce qu’elles soient roses et opaques, puis refroidissez-les dans l’eau.",
        es: "Pela las gambas. Si están crudas, cuécelas 3 minutos, hasta que estén rosadas y opacas, y enfríalas en agua.",
      },
      {
        en: "Peel the grapefruit and cut out its segments over a bowl. Whisk a little of the juice with the oil and some salt.",
        fr: "Pelez le pamplemousse à vif et levez ses suprêmes au-dessus d’un bol. Fouettez un peu du jus avec l’huile et du sel.",
        es: "Pela el pomelo y saca los gajos sobre un cuenco. Bate un poco del zumo con el aceite y sal.",
      },
      {
        en: "Arrange the washed lettuce, sliced avocado, grapefruit and prawns on plates. Spoon over the dressing and snip the chives on top.",
        fr: "Dressez la salade lavée, l’avocat en lamelles, le pamplemousse et les crevettes. Nappez de sauce et parsemez de ciboulette ciselée.",
        es: "Reparte en platos la lechuga lavada, el aguacate en láminas, el pomelo y las gambas. Riega con el aliño y esparce el cebollino picado.",
      },
    ],
  },
];
