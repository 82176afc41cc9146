import type { RecipeDefinition } from "../recipeDefinition";

export const SAVOURY_TARTS: RecipeDefinition[] = [
  {
    id: 56,
    title: { en: "Quiche Lorraine", fr: "Quiche lorraine", es: "Quiche lorraine" },
    illustration: "pie",
    servings: 4,
    scalesByBatch: true,
    minutes: 55,
    ingredients: [
      ["egg", 3, "pcs"],
      ["lardons", 200, "g"],
      ["shortcrust_pastry", 1, "pcs"],
      ["creme_fraiche", 200, "g"],
      ["milk", 150, "ml"],
      ["nutmeg", 1, "pinch"],
      ["black_pepper"],
    ],
    steps: [
      {
        en: "Heat the oven to 190 °C. Line a 26 cm tart tin with the pastry and prick the base with a fork.",
        fr: "Préchauffez le four à 190 °C. Foncez un moule à tarte de 26 cm avec la pâte et piquez le fond à la fourchette.",
        es: "Precalienta el horno a 190 °C. Forra un molde de 26 cm con la masa y pincha la base con un tenedor.",
      },
      {
        en: "Fry the lardons in a dry pan for 5 minutes, until cooked through and golden. Drain them and scatter them over the pastry.",
        fr: "Faites rissoler les lardons à sec 5 minutes, jusqu’à ce qu’ils soient bien cuits et dorés. Égouttez-les et répartissez-les sur la pâte.",
        es: "Saltea el beicon sin aceite 5 minutos, hasta que esté bien hecho y dorado. Escúrrelo y repártelo sobre la masa.",
      },
      {
        en: "Beat the eggs with the crème fraîche, milk, nutmeg and some pepper, and pour into the tin.",
        fr: "Battez les œufs avec la crème, le lait, la muscade et du poivre, puis versez dans le moule.",
        es: "Bate los huevos con la nata, la leche, la nuez moscada y pimienta, y viértelos en el molde.",
      },
      {
        en: "Bake low in the oven for 35 to 40 minutes, until golden and set in the middle.",
        fr: "Enfournez 35 à 40 minutes dans le bas du four, jusqu’à ce que la quiche soit dorée et prise au centre.",
        es: "Hornea en la parte baja del horno de 35 a 40 minutos, hasta que esté dorada y cuajada en el centro.",
      },
    ],
  },
  {
    id: 57,
    title: {
      en: "Leek and goat’s cheese tart",
      fr: "Tarte aux poireaux et au chèvre",
      es: "Tarta de puerros y queso de cabra",
    },
    illustration: "pie",
    servings: 4,
    scalesByBatch: true,
    minutes: 60,
    ingredients: [
      ["leek", 3, "pcs"],
      ["goat_cheese", 150, "g"],
      ["egg", 3, "pcs"],
      ["shortcrust_pastry", 1, "pcs"],
      ["cream", 200, "ml"],
      ["butter", 20, "g"],
      ["salt"],
      ["black_pepper"],
    ],
    steps: [
      {
        en: "Split, rinse and slice the leeks. Cook them in the butter, covered, over low heat for 12 minutes, until soft.",
        fr: "Fendez, rincez et émincez les poireaux. Faites-les fondre dans le beurre 12 minutes à feu doux et à couvert.",
        es: "Abre, lava y corta los puerros en rodajas. Póchalos en la mantequilla, tapados, 12 minutos a fuego suave.",
      },
      {
        en: "Heat the oven to 190 °C. Fit the pastry into a 26 cm tart tin, prick it and spread the leeks over it.",
        fr: "Préchauffez le four à 190 °C. Étalez la pâte dans un moule de 26 cm, piquez-la et garnissez-la de poireaux.",
        es: "Precalienta el horno a 190 °C. Extiende la masa en un molde de 26 cm, pínchala y cúbrela con los puerros.",
      },
      {
        en: "Beat the eggs with the cream, salt and pepper. Pour over the leeks and top with the sliced cheese.",
        fr: "Battez les œufs avec la crème, du sel et du poivre. Versez sur les poireaux et couvrez de rondelles de chèvre.",
        es: "Bate los huevos con la nata, sal y pimienta. Viértelos sobre los puerros y cubre con el queso en rodajas.",
      },
      {
        en: "Bake for 35 minutes, until the filling is set and a knife comes out clean.",
        fr: "Enfournez 35 minutes, jusqu’à ce que l’appareil soit pris et qu’une lame en ressorte propre.",
        es: "Hornea 35 minutos, hasta que el relleno cuaje y un cuchillo salga limpio.",
      },
    ],
  },
  {
    id: 58,
    title: {
      en: "Tomato and mustard tart",
      fr: "Tarte à la tomate et à la moutarde",
      es: "Tarta de tomate y mostaza",
    },
    illustration: "pie",
    servings: 4,
    scalesByBatch: true,
    minutes: 50,
    ingredients: [
      ["tomato", 5, "pcs"],
      ["emmental", 100, "g"],
      ["puff_pastry", 1, "pcs"],
      ["mustard", 2, "tbsp"],
      ["herbes_de_provence", 1, "tsp"],
      ["olive_oil", 1, "tbsp"],
      ["salt"],
    ],
    steps: [
      {
        en: "Heat the oven to 200 °C. Slice the tomatoes, salt them lightly and drain them on kitchen paper for 10 minutes.",
        fr: "Préchauffez le four à 200 °C. Tranchez les tomates, salez-les légèrement et laissez-les dégorger 10 minutes sur du papier absorbant.",
        es: "Precalienta el horno a 200 °C. Corta los tomates en rodajas, sálalos un poco y déjalos 10 minutos sobre papel de cocina.",
      },
      {
        en: "Unroll the pastry on a lined tray and fold in a narrow rim. Prick the base, spread it with the mustard and cover with the grated cheese.",
        fr: "Déroulez la pâte sur une plaque couverte de papier cuisson et repliez un petit bord. Piquez le fond, tartinez de moutarde et couvrez de fromage râpé.",
        es: "Extiende el hojaldre en una bandeja con papel y dobla un borde estrecho. Pincha la base, úntala con la mostaza y cúbrela con el queso rallado.",
      },
      {
        en: "Overlap the tomatoes on top and add the herbs and oil. Bake for 30 minutes, until the pastry is crisp underneath.",
        fr: "Disposez les tomates en rosace, ajoutez les herbes et l’huile. Enfournez 30 minutes, jusqu’à ce que le dessous de la pâte soit croustillant.",
        es: "Coloca encima los tomates solapados y añade las hierbas y el aceite. Hornea 30 minutos, hasta que la base esté crujiente.",
      },
    ],
  },
  {
    id: 59,
    title: { en: "Pizza Margherita", fr: "Pizza margherita", es: "Pizza margarita" },
    illustration: "pizza",
    servings: 2,
    scalesByBatch: true,
    minutes: 30,
    ingredients: [
      ["mozzarella", 125, "g"],
      ["basil", 10, "g"],
      ["pizza_dough", 1, "pcs"],
      ["canned_tomatoes", 200, "g"],
      ["oregano", 1, "tsp"],
      ["olive_oil", 1, "tbsp"],
      ["salt"],
    ],
    steps: [
      {
        en: "Heat the oven to 240 °C with a baking tray inside. Tear the mozzarella and drain it on kitchen paper.",
        fr: "Préchauffez le four à 240 °C avec une plaque à l’intérieur. Déchirez la mozzarella et égouttez-la sur du papier absorbant.",
        es: "Precalienta el horno a 240 °C con una bandeja dentro. Trocea la mozzarella y escúrrela sobre papel de cocina.",
      },
      {
        en: "Crush the drained tomatoes with the oregano and some salt. Roll out the dough on baking paper and spread them over it, leaving a rim.",
        fr: "Écrasez les tomates égouttées avec l’origan et du sel. Étalez la pâte sur du papier cuisson et nappez-la de tomate en laissant un bord.",
        es: "Aplasta el tomate escurrido con el orégano y sal. Extiende la masa sobre papel de horno y úntala con el tomate, dejando un borde.",
      },
      {
        en: "Add the mozzarella, slide the pizza onto the hot tray and bake for 10 to 12 minutes, until the crust browns. Finish with the basil and oil.",
        fr: "Ajoutez la mozzarella, glissez la pizza sur la plaque chaude et enfournez 10 à 12 minutes, jusqu’à ce que la croûte dore. Terminez par le basilic et l’huile.",
        es: "Añade la mozzarella, desliza la pizza sobre la bandeja caliente y hornea de 10 a 12 minutos, hasta que el borde se dore. Termina con la albahaca y el aceite.",
      },
    ],
  },
  {
    id: 60,
    title: { en: "Flammekueche", fr: "Flammekueche", es: "Tarta flambeada alsaciana" },
    illustration: "pizza",
    servings: 2,
    scalesByBatch: true,
    minutes: 30,
    ingredients: [
      ["lardons", 120, "g"],
      ["onion", 1, "pcs"],
      ["pizza_dough", 1, "pcs"],
      ["fromage_blanc", 100, "g"],
      ["creme_fraiche", 80, "g"],
      ["nutmeg", 1, "pinch"],
      ["black_pepper"],
    ],
    steps: [
      {
        en: "Heat the oven to 240 °C. Roll the dough as thinly as you can and lay it on a lined tray.",
        fr: "Préchauffez le four à 240 °C. Étalez la pâte le plus finement possible et posez-la sur une plaque couverte de papier cuisson.",
        es: "Precalienta el horno a 240 °C. Estira la masa lo más fina posible y ponla en una bandeja con papel.",
      },
      {
        en: "Mix the fromage frais, crème fraîche, nutmeg and some pepper, and spread almost to the edge.",
        fr: "Mélangez le fromage blanc, la crème, la muscade et du poivre, puis étalez presque jusqu’au bord.",
        es: "Mezcla el queso batido, la nata, la nuez moscada y pimienta, y extiéndelo casi hasta el borde.",
      },
      {
        en: "Scatter with the very thinly sliced onion and the lardons. Bake for 12 minutes, until the lardons are cooked through and the edges crisp.",
        fr: "Parsemez d’oignon très finement émincé et de lardons. Enfournez 12 minutes, jusqu’à ce que les lardons soient bien cuits et les bords croustillants.",
        es: "Reparte la cebolla en juliana muy fina y el beicon. Hornea 12 minutos, hasta que el beicon esté bien hecho y los bordes, crujientes.",
      },
    ],
  },
];
