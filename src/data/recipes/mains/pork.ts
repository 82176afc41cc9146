import type { RecipeDefinition } from "../recipeDefinition";

export const PORK_DISHES: RecipeDefinition[] = [
  {
    id: 91,
    title: {
      en: "Pork chops with apples",
      fr: "Côtes de porc aux pommes",
      es: "Chuletas de cerdo con manzana",
    },
    illustration: "steak",
    servings: 2,
    minutes: 30,
    ingredients: [
      ["pork_chop", 400, "g"],
      ["apple", 2, "pcs"],
      ["onion", 1, "pcs"],
      ["butter", 20, "g"],
      ["cider_vinegar", 1, "tbsp"],
      ["thyme", 2, "sprig"],
      ["water", 80, "ml"],
      ["salt"],
      ["black_pepper"],
    ],
    steps: [
      {
        en: "Core the apples and cut them into wedges. Slice the onion, and sprinkle the chops with salt and pepper.",
        fr: "Épépinez les pommes et coupez-les en quartiers. Émincez l’oignon, salez et poivrez les côtes.",
        es: "Descorazona las manzanas y córtalas en gajos. Corta la cebolla en juliana y salpimienta las chuletas.",
      },
      {
        en: "Brown the chops in the butter over medium-high heat for 3 minutes a side and lift them out. Fry the apples and onion in the pan for 6 minutes.",
        fr: "Faites dorer les côtes dans le beurre 3 minutes par face à feu assez vif, puis retirez-les. Faites revenir les pommes et l’oignon 6 minutes dans la poêle.",
        es: "Dora las chuletas en la mantequilla a fuego medio-alto 3 minutos por lado y sácalas. Saltea las manzanas y la cebolla en la sartén 6 minutos.",
      },
      {
        en: "Add the vinegar, water and thyme and return the chops. Cover and simmer for 6 to 8 minutes, until the meat is 71 °C inside and its juices run clear.",
        fr: "Ajoutez le vinaigre, l’eau et le thym, puis remettez les côtes. Couvrez et laissez mijoter 6 à 8 minutes, jusqu’à ce que la viande atteigne 71 °C à cœur et que son jus soit clair.",
        es: "Añade el vinagre, el agua y el tomillo y vuelve a poner las chuletas. Tapa y cuece de 6 a 8 minutos, hasta que la carne alcance 71 °C por dentro y el jugo salga claro.",
      },
    ],
  },
  {
    id: 92,
    title: {
      en: "Pork tenderloin with mustard sauce",
      fr: "Filet mignon à la moutarde",
      es: "Solomillo de cerdo a la mostaza",
    },
    illustration: "steak",
    servings: 4,
    minutes: 30,
    ingredients: [
      ["pork_tenderloin", 600, "g"],
      ["creme_fraiche", 200, "g"],
      ["shallot", 2, "pcs"],
      ["mustard", 2, "tbsp"],
      ["water", 100, "ml"],
      ["vegetable_oil", 1, "tbsp"],
      ["salt"],
    ],
    steps: [
      {
        en: "Chop the shallots. Cut the pork into 3 cm slices and salt them.",
        fr: "Ciselez les échalotes. Coupez le filet mignon en médaillons de 3 cm et salez-les.",
        es: "Pica las chalotas. Corta el solomillo en medallones de 3 cm y sálalos.",
      },
      {
        en: "Brown the pork in the oil over high heat for 2 minutes a side. Lower the heat, add the shallots for 3 minutes, then the water, scraping the pan.",
        fr: "Saisissez la viande dans l’huile 2 minutes par face à feu vif. Baissez le feu, faites revenir les échalotes 3 minutes, puis versez l’eau en grattant les sucs.",
        es: "Dora la carne en el aceite a fuego fuerte 2 minutos por lado. Baja el fuego, pocha las chalotas 3 minutos y añade el agua, rascando el fondo.",
      },
      {
        en: "Stir in the crème fraîche and mustard. Simmer gently for 10 minutes, turning once, until the pork is 71 °C inside.",
        fr: "Incorporez la crème et la moutarde. Laissez mijoter doucement 10 minutes en retournant une fois, jusqu’à ce que la viande atteigne 71 °C à cœur.",
        es: "Incorpora la nata y la mostaza. Cuece a fuego suave 10 minutos, dando la vuelta una vez, hasta que la carne alcance 71 °C por dentro.",
      },
    ],
  },
  {
    id: 93,
    title: {
      en: "Sausages with lentils",
      fr: "Saucisses aux lentilles",
      es: "Salchichas con lentejas",
    },
    illustration: "stew",
    servings: 4,
    minutes: 55,
    ingredients: [
      ["sausage", 500, "g"],
      ["carrot", 250, "g"],
      ["lentils", 300, "g"],
      ["onion", 1, "pcs"],
      ["bay_leaf", 1, "pcs"],
      ["water", 900, "ml"],
      ["vegetable_oil", 1, "tbsp"],
      ["salt"],
    ],
    steps: [
      {
        en: "Brown the sausages in the oil in a casserole over medium heat for 6 minutes, then lift them out.",
        fr: "Faites dorer les saucisses dans l’huile 6 minutes à feu moyen dans une cocotte, puis retirez-les.",
        es: "Dora las salchichas con el aceite en una cazuela 6 minutos a fuego medio y sácalas.",
      },
      {
        en: "Soften the chopped onion and sliced carrots in the fat for 5 minutes. Add the rinsed lentils, bay and water, cover and simmer for 15 minutes.",
        fr: "Faites revenir l’oignon haché et les carottes en rondelles 5 minutes dans la graisse. Ajoutez les lentilles rincées, le laurier et l’eau, couvrez et laissez mijoter 15 minutes.",
        es: "Sofríe en esa grasa la cebolla picada y las zanahorias en rodajas 5 minutos. Añade las lentejas lavadas, el laurel y el agua, tapa y cuece 15 minutos.",
      },
      {
        en: "Return the sausages and simmer for 20 minutes, until the lentils are tender and the sausages are 71 °C inside. Remove the bay and add salt.",
        fr: "Remettez les saucisses et poursuivez 20 minutes, jusqu’à ce que les lentilles soient tendres et les saucisses à 71 °C à cœur. Retirez le laurier et salez.",
        es: "Vuelve a poner las salchichas y cuece 20 minutos, hasta que las lentejas estén tiernas y las salchichas alcancen 71 °C por dentro. Retira el laurel y sala.",
      },
    ],
  },
  {
    id: 94,
    title: {
      en: "Riojan potato and chorizo stew",
      fr: "Ragoût de pommes de terre au chorizo",
      es: "Patatas a la riojana",
    },
    illustration: "stew",
    servings: 4,
    minutes: 50,
    ingredients: [
      ["potato", 1000, "g"],
      ["chorizo", 200, "g"],
      ["bell_pepper", 1, "pcs"],
      ["onion", 1, "pcs"],
      ["garlic", 2, "clove"],
      ["paprika", 2, "tsp"],
      ["bay_leaf", 1, "pcs"],
      ["water", 800, "ml"],
      ["olive_oil", 2, "tbsp"],
      ["salt"],
    ],
    steps: [
      {
        en: "Chop the onion, garlic and deseeded pepper and soften them in the oil over medium heat for 8 minutes. Add the sliced chorizo for 2 minutes.",
        fr: "Hachez l’oignon, l’ail et le poivron épépiné et faites-les fondre dans l’huile 8 minutes à feu moyen. Ajoutez le chorizo en rondelles et faites-le revenir 2 minutes.",
        es: "Pica la cebolla, el ajo y el pimiento sin semillas y póchalos en el aceite 8 minutos a fuego medio. Añade el chorizo en rodajas y rehoga 2 minutos.",
      },
      {
        en: "Peel the potatoes and break them into chunks with a twist of the knife, so that their starch thickens the broth. Stir them in with the paprika.",
        fr: "Épluchez les pommes de terre et cassez-les en morceaux d’un coup de couteau, pour que leur amidon lie le bouillon. Ajoutez-les avec le paprika.",
        es: "Pela las patatas y cháscalas para que su almidón espese el caldo. Rehógalas con el pimentón.",
      },
      {
        en: "Add the water, bay and some salt. Simmer for 30 minutes, until the potatoes are soft and the chorizo is cooked through, then remove the bay.",
        fr: "Ajoutez l’eau, le laurier et du sel. Laissez mijoter 30 minutes, jusqu’à ce que les pommes de terre soient fondantes et le chorizo bien cuit, puis retirez le laurier.",
        es: "Agrega el agua, el laurel y sal. Cuece 30 minutos, hasta que las patatas estén tiernas y el chorizo, bien hecho, y retira el laurel.",
      },
    ],
  },
  {
    id: 95,
    title: { en: "Stuffed tomatoes", fr: "Tomates farcies", es: "Tomates rellenos de carne" },
    illustration: "casserole",
    servings: 4,
    minutes: 70,
    ingredients: [
      ["tomato", 8, "pcs"],
      ["sausage", 500, "g"],
      ["onion", 1, "pcs"],
      ["garlic", 1, "clove"],
      ["parsley", 10, "g"],
      ["bread", 1, "breadSlice"],
      ["milk", 60, "ml"],
      ["olive_oil", 1, "tbsp"],
      ["salt"],
    ],
    steps: [
      {
        en: "Heat the oven to 180 °C. Cut a lid off each tomato, scoop the pulp into a baking dish and salt the insides.",
        fr: "Préchauffez le four à 180 °C. Découpez un chapeau sur chaque tomate, videz la pulpe dans un plat à four et salez l’intérieur.",
        es: "Precalienta el horno a 180 °C. Corta una tapa a cada tomate, vacía la pulpa en una fuente de horno y sala el interior.",
      },
      {
        en: "Soak the bread in the milk. Mash it with the skinned sausages and the finely chopped onion, garlic and parsley.",
        fr: "Faites tremper le pain dans le lait. Malaxez-le avec la chair des saucisses, l’oignon, l’ail et le persil finement hachés.",
        es: "Remoja el pan en la leche. Amásalo con la carne de las salchichas y la cebolla, el ajo y el perejil bien picados.",
      },
      {
        en: "Fill the tomatoes, replace the lids, stand them in the dish and drizzle with the oil. Bake for 50 minutes, until the filling is 71 °C in the middle.",
        fr: "Farcissez les tomates, remettez les chapeaux, rangez-les dans le plat et arrosez d’huile. Enfournez 50 minutes, jusqu’à ce que la farce atteigne 71 °C à cœur.",
        es: "Rellena los tomates, ponles la tapa, colócalos en la fuente y riega con el aceite. Hornea 50 minutos, hasta que el relleno alcance 71 °C en el centro.",
      },
    ],
  },
];
