import type { RecipeDefinition } from "../recipeDefinition";

export const FRUIT_DESSERTS: RecipeDefinition[] = [
  {
    id: 131,
    title: { en: "Plum crumble", fr: "Crumble aux prunes", es: "Crumble de ciruelas" },
    illustration: "pie",
    servings: 4,
    minutes: 50,
    ingredients: [
      ["plum", 8, "pcs"],
      ["flour", 100, "g"],
      ["butter", 80, "g"],
      ["oats", 50, "g"],
      ["brown_sugar", 90, "g"],
    ],
    steps: [
      {
        en: "Heat the oven to 190 °C. Stone and quarter the plums and toss them in a baking dish with a third of the sugar.",
        fr: "Préchauffez le four à 190 °C. Dénoyautez les prunes, coupez-les en quartiers et mélangez-les dans un plat avec un tiers du sucre.",
        es: "Precalienta el horno a 190 °C. Deshuesa las ciruelas, córtalas en cuartos y mézclalas en una fuente con un tercio del azúcar.",
      },
      {
        en: "Rub the cold diced butter into the flour, oats and remaining sugar with your fingertips, until it looks like coarse crumbs.",
        fr: "Du bout des doigts, travaillez le beurre froid en dés avec la farine, les flocons d’avoine et le reste du sucre, jusqu’à obtenir un sable grossier.",
        es: "Con las yemas de los dedos, mezcla la mantequilla fría en dados con la harina, la avena y el resto del azúcar hasta formar migas gruesas.",
      },
      {
        en: "Scatter over the fruit without pressing and bake for 35 minutes, until golden and bubbling.",
        fr: "Répartissez sur les fruits sans tasser et enfournez 35 minutes, jusqu’à ce que le dessus soit doré et que le jus bouillonne.",
        es: "Repártelas sobre la fruta sin apretar y hornea 35 minutos, hasta que esté dorado y burbujee.",
      },
    ],
  },
  {
    id: 132,
    title: {
      en: "Apple and pear compote",
      fr: "Compote pomme-poire",
      es: "Compota de manzana y pera",
    },
    illustration: "bowl",
    servings: 4,
    minutes: 30,
    ingredients: [
      ["apple", 4, "pcs"],
      ["pear", 3, "pcs"],
      ["cinnamon", 0.5, "tsp"],
      ["water", 80, "ml"],
    ],
    steps: [
      {
        en: "Peel, core and dice the fruit. Bruised fruit is fine once trimmed, but throw away any that is mouldy.",
        fr: "Épluchez les fruits, épépinez-les et coupez-les en dés. Les fruits tachés conviennent une fois parés, mais jetez ceux qui sont moisis.",
        es: "Pela la fruta, descorazónala y córtala en dados. La fruta golpeada sirve si quitas lo dañado, pero tira la que tenga moho.",
      },
      {
        en: "Cook with the water and cinnamon, covered, over low heat for 20 minutes, stirring now and then, until soft.",
        fr: "Faites cuire avec l’eau et la cannelle 20 minutes à feu doux et à couvert, en remuant de temps en temps, jusqu’à ce que les fruits soient fondants.",
        es: "Cuécela tapada con el agua y la canela 20 minutos a fuego suave, removiendo de vez en cuando, hasta que esté blanda.",
      },
      {
        en: "Mash or blend. Eat warm, or keep in the fridge for up to 3 days.",
        fr: "Écrasez ou mixez. Dégustez tiède, ou conservez jusqu’à 3 jours au réfrigérateur.",
        es: "Aplástala o tritúrala. Tómala templada o guárdala en la nevera hasta 3 días.",
      },
    ],
  },
  {
    id: 133,
    title: {
      en: "Winter fruit salad",
      fr: "Salade de fruits d’hiver",
      es: "Macedonia de invierno",
    },
    illustration: "sundae",
    servings: 4,
    minutes: 30,
    ingredients: [
      ["clementine", 4, "pcs"],
      ["kiwi", 3, "pcs"],
      ["pineapple", 300, "g"],
      ["banana", 1, "pcs"],
      ["orange", 1, "pcs"],
      ["sugar", 15, "g"],
    ],
    steps: [
      {
        en: "Squeeze the orange into a bowl and stir in the sugar until it dissolves.",
        fr: "Pressez l’orange dans un saladier et faites-y fondre le sucre.",
        es: "Exprime la naranja en un bol y disuelve en el zumo el azúcar.",
      },
      {
        en: "Peel the clementines, kiwis and pineapple, cut them into bite-sized pieces and add them. Chill for 15 minutes.",
        fr: "Épluchez les clémentines, les kiwis et l’ananas, coupez-les en morceaux et ajoutez-les. Réservez 15 minutes au frais.",
        es: "Pela las mandarinas, los kiwis y la piña, trocéalos y añádelos. Enfría 15 minutos.",
      },
      {
        en: "Slice in the banana just before serving, so that it stays pale.",
        fr: "Ajoutez la banane en rondelles juste avant de servir, pour qu’elle ne noircisse pas.",
        es: "Añade el plátano en rodajas justo antes de servir, para que no se oscurezca.",
      },
    ],
  },
  {
    id: 134,
    title: {
      en: "Melon, watermelon and blueberries with mint",
      fr: "Melon, pastèque et myrtilles à la menthe",
      es: "Melón, sandía y arándanos con menta",
    },
    illustration: "sundae",
    servings: 4,
    minutes: 15,
    ingredients: [
      ["watermelon", 600, "g"],
      ["melon", 500, "g"],
      ["blueberry", 125, "g"],
      ["lime", 1, "pcs"],
      ["mint", 5, "g"],
    ],
    steps: [
      {
        en: "Wash the rinds of the melon and watermelon before cutting. Remove the rind and seeds and cut the flesh into cubes.",
        fr: "Lavez l’écorce du melon et de la pastèque avant de les couper. Retirez l’écorce et les pépins, puis détaillez la chair en cubes.",
        es: "Lava la corteza del melón y de la sandía antes de cortarlos. Quita la corteza y las pepitas y corta la pulpa en dados.",
      },
      {
        en: "Toss with the rinsed blueberries, lime juice and shredded mint. Keep in the fridge until serving.",
        fr: "Mélangez avec les myrtilles rincées, le jus de citron vert et la menthe ciselée. Gardez au réfrigérateur jusqu’au moment de servir.",
        es: "Mezcla con los arándanos lavados, el zumo de lima y la menta picada. Guarda en la nevera hasta el momento de servir.",
      },
    ],
  },
  {
    id: 135,
    title: {
      en: "Poached stone fruit with clementine",
      fr: "Fruits à noyau pochés à la clémentine",
      es: "Fruta de hueso en almíbar de mandarina",
    },
    illustration: "sundae",
    servings: 4,
    minutes: 25,
    ingredients: [
      ["apricot", 6, "pcs"],
      ["plum", 4, "pcs"],
      ["cherry", 200, "g"],
      ["clementine", 3, "pcs"],
      ["sugar", 50, "g"],
      ["water", 150, "ml"],
    ],
    steps: [
      {
        en: "Squeeze the clementines into a wide pan, add the water and sugar and simmer for 3 minutes.",
        fr: "Pressez les clémentines dans une sauteuse, ajoutez l’eau et le sucre et laissez frémir 3 minutes.",
        es: "Exprime las mandarinas en una cazuela ancha, añade el agua y el azúcar y cuece 3 minutos.",
      },
      {
        en: "Wash, halve and stone the apricots, plums and cherries. Poach them gently in the syrup for 6 to 8 minutes, until soft but still whole.",
        fr: "Lavez les abricots, les prunes et les cerises, ouvrez-les et dénoyautez-les. Pochez-les doucement dans le sirop 6 à 8 minutes : ils doivent être tendres sans se défaire.",
        es: "Lava, parte y deshuesa los albaricoques, las ciruelas y las cerezas. Cuécelos a fuego suave en el almíbar de 6 a 8 minutos, hasta que estén blandos pero enteros.",
      },
      {
        en: "Lift the fruit into bowls. Boil the syrup for 3 minutes to thicken it and pour it on top.",
        fr: "Répartissez les fruits dans des coupes. Faites réduire le sirop 3 minutes et versez-le dessus.",
        es: "Pasa la fruta a unos cuencos. Reduce el almíbar 3 minutos y viértelo por encima.",
      },
    ],
  },
];
