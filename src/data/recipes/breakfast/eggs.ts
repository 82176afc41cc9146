import type { RecipeDefinition } from "../recipeDefinition";

export const EGG_BREAKFASTS: RecipeDefinition[] = [
  {
    id: 1,
    title: {
      en: "Spinach omelette",
      fr: "Omelette aux épinards",
      es: "Tortilla francesa de espinacas",
    },
    illustration: "skillet",
    servings: 2,
    minutes: 10,
    ingredients: [
      ["egg", 4, "pcs"],
      ["spinach", 100, "g"],
      ["butter", 15, "g"],
      ["salt"],
      ["black_pepper"],
    ],
    steps: [
      {
        en: "Beat the eggs with a little salt and pepper until no streaks of white remain.",
        fr: "Battez les œufs avec un peu de sel et de poivre jusqu’à ce que le mélange soit homogène.",
        es: "Bate los huevos con un poco de sal y pimienta hasta que no queden restos de clara.",
      },
      {
        en: "Wash and dry the spinach. Melt the butter in a non-stick pan over medium heat and stir the leaves in it for 2 minutes, until they collapse.",
        fr: "Lavez et essorez les épinards. Faites fondre le beurre à feu moyen dans une poêle antiadhésive et faites-y tomber les feuilles 2 minutes en remuant.",
        es: "Lava y seca las espinacas. Derrite la mantequilla a fuego medio en una sartén antiadherente y rehoga las hojas 2 minutos, hasta que mengüen.",
      },
      {
        en: "Pour in the eggs and draw the edges towards the middle, letting the liquid run underneath. Cook for 3 to 4 minutes until set, then fold in half.",
        fr: "Versez les œufs et ramenez les bords vers le centre pour laisser couler le liquide dessous. Laissez prendre 3 à 4 minutes, puis pliez l’omelette en deux.",
        es: "Vierte los huevos y lleva los bordes hacia el centro para que el líquido pase por debajo. Deja que cuajen de 3 a 4 minutos y dobla la tortilla por la mitad.",
      },
    ],
  },
  {
    id: 2,
    title: {
      en: "Scrambled eggs with smoked salmon",
      fr: "Œufs brouillés au saumon fumé",
      es: "Huevos revueltos con salmón ahumado",
    },
    illustration: "skillet",
    servings: 2,
    minutes: 12,
    ingredients: [
      ["egg", 4, "pcs"],
      ["smoked_salmon", 80, "g"],
      ["sliced_bread", 2, "breadSlice"],
      ["butter", 20, "g"],
      ["chives", 5, "g"],
      ["black_pepper"],
    ],
    steps: [
      {
        en: "Cut the salmon into ribbons, snip the chives and toast the bread.",
        fr: "Coupez le saumon en lanières, ciselez la ciboulette et faites griller le pain.",
        es: "Corta el salmón en tiras, pica el cebollino y tuesta el pan.",
      },
      {
        en: "Melt the butter in a saucepan over low heat. Add the beaten eggs and stir slowly for 4 to 5 minutes, until they are set in soft curds with no liquid left.",
        fr: "Faites fondre le beurre à feu doux dans une casserole. Ajoutez les œufs battus et remuez doucement 4 à 5 minutes, jusqu’à ce qu’ils soient pris, moelleux et sans liquide.",
        es: "Derrite la mantequilla en un cazo a fuego suave. Añade los huevos batidos y remueve despacio de 4 a 5 minutos, hasta que cuajen y queden cremosos, sin líquido.",
      },
      {
        en: "Off the heat, fold in the salmon, chives and some pepper. Spoon onto the toast straight away.",
        fr: "Hors du feu, incorporez le saumon, la ciboulette et un peu de poivre. Servez aussitôt sur le pain grillé.",
        es: "Fuera del fuego, incorpora el salmón, el cebollino y un poco de pimienta. Sirve enseguida sobre las tostadas.",
      },
    ],
  },
  {
    id: 3,
    title: { en: "Shakshuka", fr: "Chakchouka", es: "Shakshuka" },
    illustration: "paella",
    servings: 2,
    minutes: 30,
    ingredients: [
      ["egg", 4, "pcs"],
      ["bell_pepper", 1, "pcs"],
      ["canned_tomatoes", 400, "g"],
      ["onion", 1, "pcs"],
      ["cumin", 1, "tsp"],
      ["paprika", 1, "tsp"],
      ["olive_oil", 2, "tbsp"],
      ["salt"],
    ],
    steps: [
      {
        en: "Slice the onion and the deseeded pepper thinly. Soften them in the oil in a frying pan over medium heat for 8 minutes.",
        fr: "Émincez l’oignon et le poivron épépiné. Faites-les fondre 8 minutes dans l’huile, à la poêle et à feu moyen.",
        es: "Corta en tiras finas la cebolla y el pimiento sin semillas. Póchalos con el aceite en una sartén a fuego medio durante 8 minutos.",
      },
      {
        en: "Stir in the cumin and paprika, then the tomatoes and a little salt. Simmer for 10 minutes, until thick.",
        fr: "Ajoutez le cumin et le paprika, puis les tomates et un peu de sel. Laissez épaissir 10 minutes à petits bouillons.",
        es: "Añade el comino y el pimentón, y después el tomate y un poco de sal. Deja que espese 10 minutos a fuego suave.",
      },
      {
        en: "Make a hollow for each egg and crack it in. Cover and cook over low heat for 6 to 8 minutes, until the whites and yolks are set.",
        fr: "Creusez un puits par œuf et cassez-les dedans. Couvrez et laissez cuire 6 à 8 minutes à feu doux, jusqu’à ce que les blancs et les jaunes soient pris.",
        es: "Haz un hueco para cada huevo y cáscalos dentro. Tapa y cocina a fuego suave de 6 a 8 minutos, hasta que cuajen claras y yemas.",
      },
    ],
  },
  {
    id: 4,
    title: {
      en: "Baked eggs with ham and cream",
      fr: "Œufs cocotte au jambon",
      es: "Huevos al plato con jamón cocido y nata",
    },
    illustration: "skillet",
    servings: 2,
    minutes: 25,
    ingredients: [
      ["egg", 4, "pcs"],
      ["ham", 2, "slice"],
      ["creme_fraiche", 60, "g"],
      ["butter", 10, "g"],
      ["chives", 5, "g"],
      ["black_pepper"],
    ],
    steps: [
      {
        en: "Heat the oven to 180 °C and butter one ramekin per person.",
        fr: "Préchauffez le four à 180 °C et beurrez un ramequin par personne.",
        es: "Precalienta el horno a 180 °C y unta con mantequilla una cazuelita por persona.",
      },
      {
        en: "Dice the ham and share it between the ramekins. Crack in the eggs, spoon the crème fraîche around the yolks and add pepper.",
        fr: "Coupez le jambon en dés et répartissez-le dans les ramequins. Cassez-y les œufs, déposez la crème autour des jaunes et poivrez.",
        es: "Corta el jamón en dados y repártelo en las cazuelitas. Casca dentro los huevos, pon la nata alrededor de las yemas y añade pimienta.",
      },
      {
        en: "Stand the ramekins in a dish with hot water halfway up their sides. Bake for 15 to 18 minutes, until the eggs are set, and snip the chives over them.",
        fr: "Placez les ramequins dans un plat rempli d’eau chaude à mi-hauteur. Enfournez 15 à 18 minutes, jusqu’à ce que les œufs soient pris, et parsemez de ciboulette ciselée.",
        es: "Coloca las cazuelitas en una fuente con agua caliente hasta media altura. Hornea de 15 a 18 minutos, hasta que cuajen los huevos, y esparce el cebollino picado.",
      },
    ],
  },
  {
    id: 5,
    title: {
      en: "Scrambled eggs with asparagus",
      fr: "Brouillade aux asperges vertes",
      es: "Revuelto de espárragos trigueros",
    },
    illustration: "skillet",
    servings: 2,
    minutes: 15,
    ingredients: [
      ["egg", 4, "pcs"],
      ["asparagus", 250, "g"],
      ["garlic", 1, "clove"],
      ["olive_oil", 2, "tbsp"],
      ["salt"],
    ],
    steps: [
      {
        en: "Snap off the woody ends of the asparagus and cut the spears into 3 cm pieces. Slice the garlic.",
        fr: "Cassez la base dure des asperges et coupez-les en tronçons de 3 cm. Émincez l’ail.",
        es: "Quita la parte dura de los espárragos y córtalos en trozos de 3 cm. Lamina el ajo.",
      },
      {
        en: "Fry the asparagus in the oil over medium heat for 6 minutes, until just tender. Add the garlic for the last minute.",
        fr: "Faites sauter les asperges dans l’huile 6 minutes à feu moyen, jusqu’à ce qu’elles soient juste tendres. Ajoutez l’ail à la dernière minute.",
        es: "Saltea los espárragos en el aceite a fuego medio 6 minutos, hasta que estén al dente. Añade el ajo en el último minuto.",
      },
      {
        en: "Lower the heat, pour in the lightly beaten eggs and add salt. Stir for 2 to 3 minutes, until the eggs are set but still moist.",
        fr: "Baissez le feu, versez les œufs à peine battus et salez. Remuez 2 à 3 minutes, jusqu’à ce que les œufs soient pris mais encore moelleux.",
        es: "Baja el fuego, vierte los huevos poco batidos y sala. Remueve de 2 a 3 minutos, hasta que estén cuajados pero jugosos.",
      },
    ],
  },
];
