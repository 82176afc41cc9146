import type { RecipeDefinition } from "../recipeDefinition";

export const HEARTY_SOUPS: RecipeDefinition[] = [
  {
    id: 21,
    title: {
      en: "French onion soup",
      fr: "Soupe à l’oignon gratinée",
      es: "Sopa de cebolla gratinada",
    },
    illustration: "stew",
    servings: 4,
    minutes: 75,
    ingredients: [
      ["onion", 6, "pcs"],
      ["comte", 150, "g"],
      ["baguette", 0.5, "pcs"],
      ["butter", 40, "g"],
      ["flour", 15, "g"],
      ["white_wine", 100, "ml"],
      ["beef_stock", 1200, "ml"],
      ["black_pepper"],
    ],
    steps: [
      {
        en: "Slice the onions thinly. Cook them in the butter over medium-low heat for 35 minutes, stirring often, until deep golden.",
        fr: "Émincez finement les oignons. Faites-les cuire dans le beurre 35 minutes à feu assez doux, en remuant souvent, jusqu’à ce qu’ils soient bien dorés.",
        es: "Corta las cebollas en juliana fina. Póchalas en la mantequilla a fuego medio-bajo 35 minutos, removiendo a menudo, hasta que estén bien doradas.",
      },
      {
        en: "Stir in the flour, then the wine, scraping the bottom of the pan. Add the stock and some pepper and simmer for 20 minutes.",
        fr: "Ajoutez la farine, puis le vin en grattant le fond de la casserole. Versez le bouillon, poivrez et laissez frémir 20 minutes.",
        es: "Añade la harina y después el vino, rascando el fondo de la olla. Vierte el caldo, pon pimienta y cuece 20 minutos.",
      },
      {
        en: "Slice and toast the bread, and grate the cheese. Ladle the soup into ovenproof bowls, cover with both and grill for 3 minutes, until bubbling.",
        fr: "Tranchez et grillez le pain, râpez le fromage. Versez la soupe dans des bols allant au four, couvrez de pain et de fromage et faites gratiner 3 minutes.",
        es: "Corta y tuesta el pan, y ralla el queso. Reparte la sopa en cuencos aptos para horno, cubre con el pan y el queso y gratina 3 minutos.",
      },
    ],
  },
  {
    id: 22,
    title: { en: "Minestrone", fr: "Minestrone", es: "Minestrone" },
    illustration: "stew",
    servings: 4,
    minutes: 45,
    ingredients: [
      ["carrot", 200, "g"],
      ["courgette", 1, "pcs"],
      ["celery", 100, "g"],
      ["cabbage", 200, "g"],
      ["onion", 1, "pcs"],
      ["canned_tomatoes", 400, "g"],
      ["white_beans", 250, "g"],
      ["pasta", 100, "g"],
      ["water", 1200, "ml"],
      ["olive_oil", 3, "tbsp"],
      ["salt"],
    ],
    steps: [
      {
        en: "Dice the onion, carrots and celery. Soften them in the oil in a large pan over medium heat for 8 minutes.",
        fr: "Coupez l’oignon, les carottes et le céleri en dés. Faites-les revenir dans l’huile 8 minutes à feu moyen dans un faitout.",
        es: "Corta en dados la cebolla, las zanahorias y el apio. Sofríelos con el aceite en una olla a fuego medio 8 minutos.",
      },
      {
        en: "Add the diced courgette, shredded cabbage, tomatoes, water and some salt. Simmer for 15 minutes.",
        fr: "Ajoutez la courgette en dés, le chou émincé, les tomates, l’eau et du sel. Laissez frémir 15 minutes.",
        es: "Añade el calabacín en dados, el repollo en tiras, el tomate, el agua y sal. Cuece 15 minutos.",
      },
      {
        en: "Add the pasta and the drained cooked beans. Simmer for about 10 minutes, stirring now and then, until the pasta is tender.",
        fr: "Ajoutez les pâtes et les haricots cuits égouttés. Poursuivez environ 10 minutes en remuant de temps en temps, jusqu’à ce que les pâtes soient tendres.",
        es: "Agrega la pasta y las alubias cocidas y escurridas. Cuece unos 10 minutos, removiendo de vez en cuando, hasta que la pasta esté hecha.",
      },
    ],
  },
  {
    id: 23,
    title: {
      en: "Chicken noodle soup",
      fr: "Bouillon de poulet aux nouilles",
      es: "Sopa de pollo con fideos",
    },
    illustration: "noodles",
    servings: 4,
    minutes: 60,
    ingredients: [
      ["chicken_thigh", 600, "g"],
      ["carrot", 200, "g"],
      ["leek", 1, "pcs"],
      ["celery", 100, "g"],
      ["noodles", 120, "g"],
      ["bay_leaf", 1, "pcs"],
      ["water", 1600, "ml"],
      ["salt"],
    ],
    steps: [
      {
        en: "Put the chicken in a large pan with the water, bay and some salt. Bring to a simmer and skim off the foam.",
        fr: "Mettez le poulet dans un faitout avec l’eau, le laurier et du sel. Portez à frémissement et écumez.",
        es: "Pon el pollo en una olla con el agua, el laurel y sal. Lleva a ebullición suave y retira la espuma.",
      },
      {
        en: "Wash and slice the carrots, leek and celery and add them. Simmer for 35 minutes, until the chicken is 74 °C near the bone and no longer pink.",
        fr: "Lavez et émincez les carottes, le poireau et le céleri, puis ajoutez-les. Laissez frémir 35 minutes, jusqu’à ce que le poulet atteigne 74 °C près de l’os et ne soit plus rosé.",
        es: "Lava y corta en rodajas las zanahorias, el puerro y el apio, y añádelos. Cuece 35 minutos, hasta que el pollo alcance 74 °C junto al hueso y no esté rosado.",
      },
      {
        en: "Lift out the chicken and the bay. Cook the noodles in the broth for the time on the pack.",
        fr: "Retirez le poulet et le laurier. Faites cuire les nouilles dans le bouillon le temps indiqué sur le paquet.",
        es: "Saca el pollo y el laurel. Cuece los fideos en el caldo el tiempo que indique el paquete.",
      },
      {
        en: "Shred the meat, discarding the skin and bones, and return it to the soup.",
        fr: "Effilochez la viande sans la peau ni les os et remettez-la dans le bouillon.",
        es: "Desmenuza la carne, sin piel ni huesos, y devuélvela a la sopa.",
      },
    ],
  },
  {
    id: 24,
    title: {
      en: "Castilian garlic soup",
      fr: "Soupe à l’ail castillane",
      es: "Sopa de ajo castellana",
    },
    illustration: "stew",
    servings: 4,
    minutes: 30,
    ingredients: [
      ["bread", 6, "breadSlice"],
      ["garlic", 6, "clove"],
      ["cured_ham", 80, "g"],
      ["egg", 4, "pcs"],
      ["paprika", 2, "tsp"],
      ["chicken_stock", 1200, "ml"],
      ["olive_oil", 4, "tbsp"],
    ],
    steps: [
      {
        en: "Slice the garlic and dice the ham. Fry them in the oil in a deep pan over medium heat for 2 minutes, until the garlic is pale gold.",
        fr: "Émincez l’ail et coupez le jambon en dés. Faites-les revenir dans l’huile 2 minutes à feu moyen dans une cocotte, jusqu’à ce que l’ail blondisse.",
        es: "Lamina el ajo y corta el jamón en taquitos. Sofríelos con el aceite en una cazuela a fuego medio 2 minutos, hasta que el ajo empiece a dorarse.",
      },
      {
        en: "Tear in the bread and turn it in the oil for 3 minutes. Stir in the paprika off the heat, so that it does not burn.",
        fr: "Ajoutez le pain en morceaux et retournez-le 3 minutes dans l’huile. Incorporez le paprika hors du feu pour qu’il ne brûle pas.",
        es: "Añade el pan en trozos y rehógalo 3 minutos. Echa el pimentón fuera del fuego para que no se queme.",
      },
      {
        en: "Add the stock and simmer for 15 minutes. Crack in the eggs, cover and poach for 5 minutes, until set.",
        fr: "Versez le bouillon et laissez frémir 15 minutes. Cassez-y les œufs, couvrez et pochez-les 5 minutes, jusqu’à ce qu’ils soient pris.",
        es: "Vierte el caldo y cuece 15 minutos. Casca dentro los huevos, tapa y escálfalos 5 minutos, hasta que cuajen.",
      },
    ],
  },
  {
    id: 25,
    title: {
      en: "Red lentil soup with lemon",
      fr: "Soupe de lentilles corail au citron",
      es: "Sopa de lentejas rojas con limón",
    },
    illustration: "soup",
    servings: 4,
    minutes: 35,
    ingredients: [
      ["red_lentils", 250, "g"],
      ["carrot", 200, "g"],
      ["lemon", 1, "pcs"],
      ["onion", 1, "pcs"],
      ["tomato_paste", 2, "tbsp"],
      ["cumin", 2, "tsp"],
      ["water", 1300, "ml"],
      ["olive_oil", 3, "tbsp"],
      ["salt"],
    ],
    steps: [
      {
        en: "Chop the onion and grate the carrots. Soften both in the oil over medium heat for 5 minutes.",
        fr: "Hachez l’oignon et râpez les carottes. Faites-les revenir dans l’huile 5 minutes à feu moyen.",
        es: "Pica la cebolla y ralla las zanahorias. Sofríelas en el aceite 5 minutos a fuego medio.",
      },
      {
        en: "Stir in the cumin and tomato purée, then the rinsed lentils and the water. Simmer for 20 minutes, until the lentils fall apart.",
        fr: "Ajoutez le cumin et le concentré de tomate, puis les lentilles rincées et l’eau. Laissez frémir 20 minutes, jusqu’à ce que les lentilles se défassent.",
        es: "Añade el comino y el tomate concentrado, y luego las lentejas lavadas y el agua. Cuece 20 minutos, hasta que las lentejas se deshagan.",
      },
      {
        en: "Whisk hard to thicken the soup, then add salt and lemon juice to taste.",
        fr: "Fouettez vivement pour lier la soupe, puis salez et citronnez à votre goût.",
        es: "Bate con fuerza con unas varillas para espesar la sopa y ajusta de sal y zumo de limón.",
      },
    ],
  },
];
