import type { RecipeDefinition } from "../recipeDefinition";

export const CUTLETS_AND_STEAKS: RecipeDefinition[] = [
  {
    id: 86,
    title: {
      en: "Turkey escalopes with mushroom cream",
      fr: "Escalopes de dinde à la crème et aux champignons",
      es: "Filetes de pavo con salsa de champiñones",
    },
    illustration: "poultry",
    servings: 2,
    minutes: 25,
    ingredients: [
      ["turkey", 300, "g"],
      ["mushroom", 200, "g"],
      ["cream", 150, "ml"],
      ["shallot", 1, "pcs"],
      ["butter", 20, "g"],
      ["salt"],
      ["black_pepper"],
    ],
    steps: [
      {
        en: "Slice the mushrooms and chop the shallot. Sprinkle the turkey with salt and pepper.",
        fr: "Émincez les champignons et ciselez l’échalote. Salez et poivrez la dinde.",
        es: "Lamina los champiñones y pica la chalota. Salpimienta el pavo.",
      },
      {
        en: "Brown the turkey in the butter over medium-high heat for 2 minutes a side and lift it out. Fry the mushrooms and shallot in the same pan for 6 minutes.",
        fr: "Faites dorer la dinde dans le beurre 2 minutes par face à feu assez vif, puis retirez-la. Faites revenir les champignons et l’échalote 6 minutes dans la même poêle.",
        es: "Dora el pavo en la mantequilla a fuego medio-alto 2 minutos por lado y sácalo. Saltea los champiñones y la chalota en la misma sartén 6 minutos.",
      },
      {
        en: "Add the cream, return the turkey and simmer for 6 minutes, until it is 74 °C inside and no longer pink.",
        fr: "Versez la crème, remettez la dinde et laissez mijoter 6 minutes, jusqu’à ce qu’elle atteigne 74 °C à cœur et ne soit plus rosée.",
        es: "Añade la nata, vuelve a poner el pavo y cuece 6 minutos, hasta que alcance 74 °C por dentro y no esté rosado.",
      },
    ],
  },
  {
    id: 87,
    title: {
      en: "Breaded turkey with lemon",
      fr: "Escalopes de dinde panées au citron",
      es: "Filetes de pavo empanados con limón",
    },
    illustration: "poultry",
    servings: 2,
    minutes: 25,
    ingredients: [
      ["turkey", 300, "g"],
      ["lemon", 1, "pcs"],
      ["egg", 1, "pcs"],
      ["breadcrumbs", 80, "g"],
      ["flour", 30, "g"],
      ["rocket", 50, "g"],
      ["vegetable_oil", 4, "tbsp"],
      ["salt"],
    ],
    steps: [
      {
        en: "Flatten the turkey to 1 cm between sheets of baking paper, using a rolling pin, and salt it.",
        fr: "Aplatissez la dinde au rouleau entre des feuilles de papier cuisson jusqu’à 1 cm d’épaisseur, puis salez-la.",
        es: "Aplana el pavo con un rodillo entre hojas de papel de horno hasta dejarlo de 1 cm, y sálalo.",
      },
      {
        en: "Dip each piece in the flour, then the beaten egg, then the breadcrumbs. Throw away what is left of all three.",
        fr: "Passez chaque escalope dans la farine, l’œuf battu, puis la chapelure. Jetez ce qu’il en reste.",
        es: "Pasa cada filete por la harina, el huevo batido y el pan rallado. Tira lo que sobre de los tres.",
      },
      {
        en: "Fry in the hot oil over medium heat for 4 minutes a side, until golden, 74 °C inside and no longer pink. Serve with the washed rocket and lemon wedges.",
        fr: "Faites-les dorer dans l’huile chaude 4 minutes par face à feu moyen, jusqu’à 74 °C à cœur, sans trace rosée. Servez avec la roquette lavée et des quartiers de citron.",
        es: "Fríelos en el aceite caliente a fuego medio 4 minutos por lado, hasta que estén dorados, a 74 °C por dentro y sin partes rosadas. Sirve con la rúcula lavada y gajos de limón.",
      },
    ],
  },
  {
    id: 88,
    title: {
      en: "Duck breast with honey and orange",
      fr: "Magret de canard au miel et à l’orange",
      es: "Magret de pato con miel y naranja",
    },
    illustration: "poultry",
    servings: 2,
    minutes: 35,
    ingredients: [
      ["duck_breast", 380, "g"],
      ["orange", 2, "pcs"],
      ["honey", 1, "tbsp"],
      ["wine_vinegar", 1, "tbsp"],
      ["salt"],
      ["black_pepper"],
    ],
    steps: [
      {
        en: "Score the duck’s skin in a criss-cross without cutting the meat, and add salt and pepper.",
        fr: "Quadrillez la peau du magret sans entailler la chair, puis salez et poivrez.",
        es: "Haz cortes en rombo en la piel del pato sin llegar a la carne y salpimienta.",
      },
      {
        en: "Lay it skin down in a cold pan and cook over medium heat for 12 minutes, spooning off the fat. Turn, cover and cook for about 10 minutes, until 74 °C inside.",
        fr: "Posez-le côté peau dans une poêle froide et laissez cuire 12 minutes à feu moyen en retirant la graisse. Retournez, couvrez et poursuivez environ 10 minutes, jusqu’à 74 °C à cœur.",
        es: "Ponlo con la piel hacia abajo en una sartén fría y hazlo 12 minutos a fuego medio, retirando la grasa. Dale la vuelta, tapa y cocina unos 10 minutos, hasta que alcance 74 °C por dentro.",
      },
      {
        en: "Rest the duck on a plate and pour off the fat. Boil the orange juice, honey and vinegar in the pan for 4 minutes, until syrupy, and pour over the sliced meat.",
        fr: "Laissez reposer le magret et dégraissez la poêle. Faites-y réduire le jus des oranges, le miel et le vinaigre 4 minutes, puis nappez-en la viande tranchée.",
        es: "Deja reposar el pato y retira la grasa de la sartén. Reduce en ella el zumo de las naranjas, la miel y el vinagre 4 minutos y salsea la carne fileteada.",
      },
    ],
  },
  {
    id: 89,
    title: {
      en: "Steak with shallots and green beans",
      fr: "Steak à l’échalote et haricots verts",
      es: "Filete con chalotas y judías verdes",
    },
    illustration: "steak",
    servings: 2,
    minutes: 25,
    ingredients: [
      ["beef_steak", 320, "g"],
      ["green_beans", 300, "g"],
      ["shallot", 3, "pcs"],
      ["butter", 30, "g"],
      ["wine_vinegar", 1, "tbsp"],
      ["vegetable_oil", 1, "tbsp"],
      ["salt"],
      ["black_pepper"],
    ],
    steps: [
      {
        en: "Boil the trimmed beans in salted water for 8 minutes and drain. Meanwhile, soften the sliced shallots in the butter over low heat for 10 minutes and add the vinegar.",
        fr: "Faites cuire les haricots équeutés 8 minutes à l’eau salée et égouttez-les. Pendant ce temps, faites fondre les échalotes émincées dans le beurre 10 minutes à feu doux et ajoutez le vinaigre.",
        es: "Cuece las judías despuntadas 8 minutos en agua con sal y escúrrelas. Mientras, pocha las chalotas en juliana en la mantequilla 10 minutos a fuego suave y añade el vinagre.",
      },
      {
        en: "Dry the steaks and rub them with the oil, salt and pepper. Sear in a very hot pan for about 3 minutes a side, until 63 °C inside for medium.",
        fr: "Épongez les steaks et frottez-les d’huile, de sel et de poivre. Saisissez-les dans une poêle très chaude environ 3 minutes par face, jusqu’à 63 °C à cœur pour une cuisson à point.",
        es: "Seca los filetes, úntalos con el aceite y salpimiéntalos. Márcalos en una sartén muy caliente unos 3 minutos por lado, hasta 63 °C por dentro para que queden al punto.",
      },
      {
        en: "Rest the meat for 3 minutes while you toss the beans in its pan. Serve with the shallots on top.",
        fr: "Laissez reposer la viande 3 minutes pendant que vous faites sauter les haricots dans sa poêle. Servez la viande nappée d’échalotes.",
        es: "Deja reposar la carne 3 minutos mientras salteas las judías en la misma sartén. Sirve con las chalotas por encima.",
      },
    ],
  },
  {
    id: 90,
    title: {
      en: "Beef and broccoli noodles",
      fr: "Nouilles sautées au bœuf et au brocoli",
      es: "Fideos salteados con ternera y brócoli",
    },
    illustration: "noodles",
    servings: 2,
    minutes: 25,
    ingredients: [
      ["beef_steak", 250, "g"],
      ["broccoli", 250, "g"],
      ["noodles", 150, "g"],
      ["garlic", 2, "clove"],
      ["ginger", 15, "g"],
      ["soy_sauce", 3, "tbsp"],
      ["honey", 2, "tsp"],
      ["vegetable_oil", 2, "tbsp"],
    ],
    steps: [
      {
        en: "Cut the broccoli into small florets. Boil the noodles as the pack says, adding the broccoli for the last 3 minutes, and drain.",
        fr: "Détaillez le brocoli en petites fleurettes. Faites cuire les nouilles comme indiqué sur le paquet, en ajoutant le brocoli pour les 3 dernières minutes, et égouttez.",
        es: "Separa el brócoli en ramilletes pequeños. Cuece los fideos como indique el paquete, añadiendo el brócoli en los últimos 3 minutos, y escurre.",
      },
      {
        en: "Slice the beef thinly across the grain. Stir-fry it in the oil over high heat for 3 minutes, until browned on every side.",
        fr: "Émincez finement le bœuf en travers des fibres. Faites-le sauter dans l’huile 3 minutes à feu vif, jusqu’à ce qu’il soit doré de tous côtés.",
        es: "Corta la carne en tiras finas a contraveta. Saltéala en el aceite 3 minutos a fuego fuerte, hasta que esté dorada por todos lados.",
      },
      {
        en: "Add the grated garlic and ginger, then the noodles, broccoli, soy sauce and honey. Toss for 2 minutes.",
        fr: "Ajoutez l’ail et le gingembre râpés, puis les nouilles, le brocoli, la sauce soja et le miel. Faites sauter 2 minutes.",
        es: "Añade el ajo y el jengibre rallados, y luego los fideos, el brócoli, la salsa de soja y la miel. Saltea 2 minutos.",
      },
    ],
  },
];
