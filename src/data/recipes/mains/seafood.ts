import type { RecipeDefinition } from "../recipeDefinition";

export const SEAFOOD_DISHES: RecipeDefinition[] = [
  {
    id: 106,
    title: { en: "Moules marinières", fr: "Moules marinières", es: "Mejillones al vino blanco" },
    illustration: "shellfish",
    servings: 2,
    minutes: 25,
    ingredients: [
      ["mussels", 1500, "g"],
      ["shallot", 2, "pcs"],
      ["white_wine", 150, "ml"],
      ["butter", 25, "g"],
      ["parsley", 10, "g"],
      ["black_pepper"],
    ],
    steps: [
      {
        en: "Scrub the mussels and pull off their beards. Discard any that are cracked or do not close when tapped.",
        fr: "Grattez les moules et ébarbez-les. Jetez celles qui sont cassées ou qui ne se referment pas quand on les tapote.",
        es: "Raspa los mejillones y quítales las barbas. Desecha los rotos y los que no se cierren al darles un golpecito.",
      },
      {
        en: "Soften the chopped shallots in the butter in a very large pan for 3 minutes. Add the wine and bring to the boil.",
        fr: "Faites fondre les échalotes ciselées dans le beurre 3 minutes dans un grand faitout. Versez le vin et portez à ébullition.",
        es: "Pocha las chalotas picadas con la mantequilla 3 minutos en una olla muy grande. Añade el vino y llévalo a ebullición.",
      },
      {
        en: "Add the mussels, cover and cook over high heat for 5 to 6 minutes, shaking the pan, until they open. Discard any still shut and add the chopped parsley and some pepper.",
        fr: "Ajoutez les moules, couvrez et laissez-les s’ouvrir 5 à 6 minutes à feu vif en secouant le faitout. Jetez celles qui restent fermées, puis ajoutez le persil haché et du poivre.",
        es: "Echa los mejillones, tapa y cuece a fuego fuerte de 5 a 6 minutos, sacudiendo la olla, hasta que se abran. Tira los que sigan cerrados y añade el perejil picado y pimienta.",
      },
    ],
  },
  {
    id: 107,
    title: { en: "Garlic prawns", fr: "Crevettes à l’ail", es: "Gambas al ajillo" },
    illustration: "shellfish",
    servings: 2,
    minutes: 15,
    ingredients: [
      ["prawns", 300, "g"],
      ["garlic", 4, "clove"],
      ["parsley", 5, "g"],
      ["chilli_flakes", 1, "pinch"],
      ["olive_oil", 5, "tbsp"],
      ["salt"],
    ],
    steps: [
      {
        en: "Peel the prawns, dry them well and salt them. Slice the garlic thinly.",
        fr: "Décortiquez les crevettes, épongez-les bien et salez-les. Émincez finement l’ail.",
        es: "Pela las gambas, sécalas bien y sálalas. Lamina los ajos.",
      },
      {
        en: "Heat the oil with the garlic and chilli flakes over medium heat for 2 minutes, until the garlic just colours.",
        fr: "Faites chauffer l’huile avec l’ail et le piment 2 minutes à feu moyen, jusqu’à ce que l’ail blondisse à peine.",
        es: "Calienta el aceite con los ajos y la cayena 2 minutos a fuego medio, hasta que empiecen a tomar color.",
      },
      {
        en: "Raise the heat, add the prawns and cook for 2 to 3 minutes, turning once, until pink and opaque. Serve sizzling, with the chopped parsley.",
        fr: "Montez le feu, ajoutez les crevettes et faites-les cuire 2 à 3 minutes en les retournant, jusqu’à ce qu’elles soient roses et opaques. Servez brûlant, avec le persil haché.",
        es: "Sube el fuego, añade las gambas y hazlas de 2 a 3 minutos, dándoles la vuelta, hasta que estén rosadas y opacas. Sirve muy caliente, con el perejil picado.",
      },
    ],
  },
  {
    id: 108,
    title: {
      en: "Coconut fish curry",
      fr: "Curry de poisson au lait de coco",
      es: "Curry de pescado con leche de coco",
    },
    illustration: "curry",
    servings: 4,
    minutes: 30,
    ingredients: [
      ["cod", 600, "g"],
      ["spinach", 150, "g"],
      ["coconut_milk", 400, "ml"],
      ["rice", 280, "g"],
      ["onion", 1, "pcs"],
      ["ginger", 20, "g"],
      ["curry_powder", 1, "tbsp"],
      ["lime", 1, "pcs"],
      ["vegetable_oil", 1, "tbsp"],
      ["salt"],
    ],
    steps: [
      {
        en: "Boil the rice as the pack says. Meanwhile, soften the chopped onion in the oil for 5 minutes and stir in the grated ginger and curry powder.",
        fr: "Faites cuire le riz comme indiqué sur le paquet. Pendant ce temps, faites fondre l’oignon haché dans l’huile 5 minutes, puis ajoutez le gingembre râpé et le curry.",
        es: "Cuece el arroz como indique el paquete. Mientras, pocha la cebolla picada en el aceite 5 minutos y añade el jengibre rallado y el curry.",
      },
      {
        en: "Add the coconut milk and some salt and simmer for 5 minutes.",
        fr: "Versez le lait de coco, salez et laissez frémir 5 minutes.",
        es: "Vierte la leche de coco, sala y cuece 5 minutos.",
      },
      {
        en: "Slide in the fish in large chunks and top with the washed spinach. Cover and simmer for 6 minutes, until the fish is opaque right through.",
        fr: "Glissez-y le poisson en gros morceaux et couvrez des épinards lavés. Laissez frémir 6 minutes à couvert, jusqu’à ce que le poisson soit opaque à cœur.",
        es: "Mete el pescado en trozos grandes y pon encima las espinacas lavadas. Tapa y cuece 6 minutos, hasta que el pescado esté opaco por dentro.",
      },
      {
        en: "Stir very gently, add the lime juice and serve with the rice.",
        fr: "Mélangez très délicatement, ajoutez le jus de citron vert et servez avec le riz.",
        es: "Remueve con mucho cuidado, añade el zumo de lima y sirve con el arroz.",
      },
    ],
  },
  {
    id: 109,
    title: {
      en: "Seared squid with garlic and parsley",
      fr: "Calamars en persillade",
      es: "Calamares a la plancha con ajo y perejil",
    },
    illustration: "shellfish",
    servings: 2,
    minutes: 15,
    ingredients: [
      ["squid", 500, "g"],
      ["lemon", 0.5, "pcs"],
      ["garlic", 2, "clove"],
      ["parsley", 10, "g"],
      ["olive_oil", 4, "tbsp"],
      ["salt"],
    ],
    steps: [
      {
        en: "Chop the garlic and parsley very finely and mix them with the lemon juice and three quarters of the oil.",
        fr: "Hachez très finement l’ail et le persil et mélangez-les au jus de citron et aux trois quarts de l’huile.",
        es: "Pica muy finos el ajo y el perejil y mézclalos con el zumo de limón y tres cuartas partes del aceite.",
      },
      {
        en: "Open the cleaned squid flat, score it lightly and dry it very well. Brush with the remaining oil.",
        fr: "Ouvrez à plat les calamars nettoyés, quadrillez-les légèrement et séchez-les très soigneusement. Badigeonnez-les du reste d’huile.",
        es: "Abre los calamares limpios, hazles unos cortes superficiales y sécalos muy bien. Píntalos con el resto del aceite.",
      },
      {
        en: "Sear a few at a time in a very hot pan for 1 to 2 minutes a side, until opaque and browned. Add salt and spoon the dressing over them.",
        fr: "Saisissez-les en plusieurs fois dans une poêle très chaude, 1 à 2 minutes par face, jusqu’à ce qu’ils soient opaques et dorés. Salez et nappez de persillade.",
        es: "Márcalos por tandas en una sartén muy caliente de 1 a 2 minutos por lado, hasta que estén opacos y dorados. Sala y riega con el aliño.",
      },
    ],
  },
  {
    id: 110,
    title: {
      en: "Sardine rillettes on toast",
      fr: "Tartines de rillettes de sardines",
      es: "Tostas de paté de sardinas",
    },
    illustration: "bread",
    servings: 2,
    minutes: 10,
    ingredients: [
      ["canned_sardines", 120, "g"],
      ["cream_cheese", 80, "g"],
      ["bread", 4, "breadSlice"],
      ["lemon", 0.5, "pcs"],
      ["chives", 5, "g"],
      ["black_pepper"],
    ],
    steps: [
      {
        en: "Drain the sardines, lift out their backbones and mash them with a fork.",
        fr: "Égouttez les sardines, retirez l’arête centrale et écrasez-les à la fourchette.",
        es: "Escurre las sardinas, quítales la espina y aplástalas con un tenedor.",
      },
      {
        en: "Mix in the cream cheese, snipped chives, some pepper and lemon juice to taste.",
        fr: "Incorporez le fromage frais, la ciboulette ciselée, du poivre et du jus de citron à votre goût.",
        es: "Mézclalas con el queso crema, el cebollino picado, pimienta y zumo de limón al gusto.",
      },
      {
        en: "Toast the bread and spread it thickly.",
        fr: "Faites griller le pain et tartinez-le généreusement.",
        es: "Tuesta el pan y úntalo con generosidad.",
      },
    ],
  },
];
