import type { RecipeDefinition } from "../recipeDefinition";

export const LIGHT_SOUPS: RecipeDefinition[] = [
  {
    id: 26,
    title: { en: "Gazpacho", fr: "Gaspacho", es: "Gazpacho andaluz" },
    illustration: "bowl",
    servings: 4,
    minutes: 135,
    ingredients: [
      ["tomato", 8, "pcs"],
      ["cucumber", 0.5, "pcs"],
      ["bell_pepper", 0.5, "pcs"],
      ["garlic", 1, "clove"],
      ["wine_vinegar", 2, "tbsp"],
      ["water", 150, "ml"],
      ["olive_oil", 4, "tbsp"],
      ["salt"],
    ],
    steps: [
      {
        en: "Wash the vegetables. Peel the cucumber and garlic, deseed the pepper and chop everything roughly with the tomatoes.",
        fr: "Lavez les légumes. Épluchez le concombre et l’ail, épépinez le poivron et coupez le tout en morceaux avec les tomates.",
        es: "Lava las hortalizas. Pela el pepino y el ajo, quita las semillas del pimiento y trocéalo todo junto con los tomates.",
      },
      {
        en: "Blend with the water, vinegar and some salt for 2 minutes. Pour in the oil with the blender running.",
        fr: "Mixez 2 minutes avec l’eau, le vinaigre et du sel. Versez l’huile en filet sans cesser de mixer.",
        es: "Tritura 2 minutos con el agua, el vinagre y sal. Añade el aceite en hilo sin dejar de batir.",
      },
      {
        en: "Press through a sieve and chill for 2 hours. Stir and taste for salt before serving.",
        fr: "Passez au tamis et réservez 2 heures au frais. Remuez et rectifiez le sel avant de servir.",
        es: "Pasa por un colador y enfría 2 horas. Remueve y prueba de sal antes de servir.",
      },
    ],
  },
  {
    id: 27,
    title: { en: "Salmorejo", fr: "Salmorejo", es: "Salmorejo cordobés" },
    illustration: "bowl",
    servings: 4,
    minutes: 90,
    ingredients: [
      ["tomato", 8, "pcs"],
      ["baguette", 0.75, "pcs"],
      ["egg", 2, "pcs"],
      ["cured_ham", 60, "g"],
      ["garlic", 1, "clove"],
      ["olive_oil", 100, "ml"],
      ["salt"],
    ],
    steps: [
      {
        en: "Blend the washed tomatoes and sieve them over the torn bread. Leave to soak for 10 minutes.",
        fr: "Mixez les tomates lavées et passez-les au tamis sur le pain en morceaux. Laissez tremper 10 minutes.",
        es: "Tritura los tomates lavados y cuélalos sobre el pan troceado. Deja que se empape 10 minutos.",
      },
      {
        en: "Add the peeled garlic and some salt and blend again, pouring in the oil slowly, until thick and smooth. Chill for 1 hour.",
        fr: "Ajoutez l’ail épluché et du sel, puis mixez de nouveau en versant l’huile en filet, jusqu’à obtenir une crème épaisse. Réservez 1 heure au frais.",
        es: "Añade el ajo pelado y sal y vuelve a triturar, echando el aceite poco a poco, hasta obtener una crema espesa. Enfría 1 hora.",
      },
      {
        en: "Boil the eggs for 10 minutes until hard, cool them in cold water and peel them. Chop them with the ham and scatter over the bowls.",
        fr: "Faites cuire les œufs 10 minutes pour qu’ils soient durs, refroidissez-les dans l’eau et écalez-les. Hachez-les avec le jambon et parsemez-en les bols.",
        es: "Cuece los huevos 10 minutos para que queden duros, enfríalos en agua y pélalos. Pícalos con el jamón y repártelos por encima.",
      },
    ],
  },
  {
    id: 28,
    title: {
      en: "Pea, lettuce and mint soup",
      fr: "Velouté de petits pois, laitue et menthe",
      es: "Crema de guisantes, lechuga y menta",
    },
    illustration: "soup",
    servings: 4,
    minutes: 20,
    ingredients: [
      ["peas", 500, "g"],
      ["lettuce", 0.5, "pcs"],
      ["mint", 10, "g"],
      ["spring_onion", 3, "pcs"],
      ["vegetable_stock", 800, "ml"],
      ["olive_oil", 2, "tbsp"],
      ["salt"],
    ],
    steps: [
      {
        en: "Slice the spring onions and soften them in the oil over medium heat for 3 minutes.",
        fr: "Émincez les oignons nouveaux et faites-les fondre dans l’huile 3 minutes à feu moyen.",
        es: "Pica las cebolletas y póchalas en el aceite 3 minutos a fuego medio.",
      },
      {
        en: "Add the stock and peas and simmer for 5 minutes. Add the washed, torn lettuce for 2 minutes more; limp outer leaves are fine.",
        fr: "Ajoutez le bouillon et les petits pois et laissez frémir 5 minutes. Ajoutez la laitue lavée et poursuivez 2 minutes ; les feuilles flétries conviennent très bien.",
        es: "Añade el caldo y los guisantes y cuece 5 minutos. Agrega la lechuga lavada y troceada y cuece 2 minutos más; sirven las hojas algo mustias.",
      },
      {
        en: "Off the heat, blend with the mint leaves and add salt to taste.",
        fr: "Hors du feu, mixez avec les feuilles de menthe et salez à votre goût.",
        es: "Fuera del fuego, tritura con las hojas de menta y ajusta de sal.",
      },
    ],
  },
  {
    id: 29,
    title: {
      en: "Cream of mushroom soup",
      fr: "Velouté de champignons",
      es: "Crema de champiñones",
    },
    illustration: "soup",
    servings: 4,
    minutes: 35,
    ingredients: [
      ["mushroom", 500, "g"],
      ["shallot", 2, "pcs"],
      ["cream", 150, "ml"],
      ["potato", 150, "g"],
      ["butter", 30, "g"],
      ["thyme", 2, "sprig"],
      ["water", 700, "ml"],
      ["salt"],
      ["black_pepper"],
    ],
    steps: [
      {
        en: "Wipe and slice the mushrooms. Chop the shallots, and peel and dice the potato.",
        fr: "Essuyez et émincez les champignons. Hachez les échalotes, épluchez la pomme de terre et coupez-la en dés.",
        es: "Limpia y lamina los champiñones. Pica las chalotas, pela la patata y córtala en dados.",
      },
      {
        en: "Fry the mushrooms and shallots in the butter over medium-high heat for 10 minutes, until their liquid has gone and they brown.",
        fr: "Faites sauter les champignons et les échalotes dans le beurre 10 minutes à feu assez vif, jusqu’à ce que leur eau s’évapore et qu’ils dorent.",
        es: "Saltea los champiñones y las chalotas en la mantequilla a fuego medio-alto 10 minutos, hasta que pierdan el agua y se doren.",
      },
      {
        en: "Add the potato, thyme and water and simmer for 15 minutes. Remove the thyme, blend with the cream and add salt and pepper.",
        fr: "Ajoutez la pomme de terre, le thym et l’eau et laissez frémir 15 minutes. Retirez le thym, mixez avec la crème, salez et poivrez.",
        es: "Añade la patata, el tomillo y el agua y cuece 15 minutos. Retira el tomillo, tritura con la nata y salpimienta.",
      },
    ],
  },
  {
    id: 30,
    title: {
      en: "Chilled cucumber and yogurt soup",
      fr: "Soupe froide de concombre au yaourt",
      es: "Sopa fría de pepino y yogur",
    },
    illustration: "bowl",
    servings: 4,
    minutes: 70,
    ingredients: [
      ["cucumber", 2, "pcs"],
      ["greek_yogurt", 400, "g"],
      ["dill", 10, "g"],
      ["garlic", 1, "clove"],
      ["walnuts", 30, "g"],
      ["water", 200, "ml"],
      ["olive_oil", 2, "tbsp"],
      ["salt"],
    ],
    steps: [
      {
        en: "Peel the cucumbers and grate them coarsely. Crush the garlic and chop the dill.",
        fr: "Épluchez les concombres et râpez-les grossièrement. Écrasez l’ail et ciselez l’aneth.",
        es: "Pela los pepinos y rállalos con el rallador grueso. Machaca el ajo y pica el eneldo.",
      },
      {
        en: "Whisk the yogurt with the cold water and some salt, then stir in the cucumber, garlic and dill. Chill for 1 hour.",
        fr: "Fouettez le yaourt avec l’eau froide et du sel, puis ajoutez le concombre, l’ail et l’aneth. Réservez 1 heure au frais.",
        es: "Bate el yogur con el agua fría y sal, y añade el pepino, el ajo y el eneldo. Enfría 1 hora.",
      },
      {
        en: "Serve topped with the chopped walnuts and the oil.",
        fr: "Servez parsemé de noix concassées et arrosé d’huile.",
        es: "Sirve con las nueces picadas y el aceite por encima.",
      },
    ],
  },
];
