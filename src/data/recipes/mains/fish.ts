import type { RecipeDefinition } from "../recipeDefinition";

export const FISH_DISHES: RecipeDefinition[] = [
  {
    id: 101,
    title: {
      en: "Salmon parcels with courgette",
      fr: "Papillotes de saumon à la courgette",
      es: "Salmón en papillote con calabacín",
    },
    illustration: "fish",
    servings: 2,
    minutes: 30,
    ingredients: [
      ["salmon", 280, "g"],
      ["courgette", 1, "pcs"],
      ["lemon", 0.5, "pcs"],
      ["dill", 5, "g"],
      ["olive_oil", 1, "tbsp"],
      ["salt"],
      ["black_pepper"],
    ],
    steps: [
      {
        en: "Heat the oven to 200 °C. Slice the courgette and lemon very thinly.",
        fr: "Préchauffez le four à 200 °C. Coupez la courgette et le citron en très fines rondelles.",
        es: "Precalienta el horno a 200 °C. Corta el calabacín y el limón en rodajas muy finas.",
      },
      {
        en: "Cut a large sheet of baking paper per person. Pile on the courgette, salmon, lemon and dill, add the oil, salt and pepper, and fold the edges tightly shut.",
        fr: "Découpez une grande feuille de papier cuisson par personne. Superposez-y la courgette, le saumon, le citron et l’aneth, ajoutez l’huile, du sel et du poivre, puis fermez bien les bords.",
        es: "Corta una hoja grande de papel de horno por persona. Pon encima el calabacín, el salmón, el limón y el eneldo, añade el aceite, salpimienta y cierra bien los bordes.",
      },
      {
        en: "Bake on a tray for 16 to 18 minutes, until the fish is opaque and flakes. Mind the steam as you open the parcels.",
        fr: "Enfournez 16 à 18 minutes sur une plaque, jusqu’à ce que le poisson soit opaque et s’effeuille. Attention à la vapeur en ouvrant.",
        es: "Hornea en una bandeja de 16 a 18 minutos, hasta que el pescado esté opaco y se separe en lascas. Cuidado con el vapor al abrir.",
      },
    ],
  },
  {
    id: 102,
    title: {
      en: "Salmon with creamed leeks",
      fr: "Saumon et fondue de poireaux",
      es: "Salmón con puerros a la crema",
    },
    illustration: "fish",
    servings: 2,
    minutes: 30,
    ingredients: [
      ["salmon", 280, "g"],
      ["leek", 3, "pcs"],
      ["cream", 100, "ml"],
      ["butter", 20, "g"],
      ["vegetable_oil", 1, "tsp"],
      ["salt"],
      ["black_pepper"],
    ],
    steps: [
      {
        en: "Split, rinse and thinly slice the leeks. Cook them in the butter with some salt, covered, over low heat for 18 minutes, stirring now and then.",
        fr: "Fendez, rincez et émincez finement les poireaux. Faites-les fondre dans le beurre avec du sel 18 minutes à feu doux et à couvert, en remuant de temps en temps.",
        es: "Abre, lava y corta finos los puerros. Póchalos tapados en la mantequilla con sal 18 minutos a fuego suave, removiendo de vez en cuando.",
      },
      {
        en: "Dry and salt the salmon. Fry it skin down in the oil over medium heat for 6 minutes, then turn it for 2 to 3 minutes, until opaque right through.",
        fr: "Épongez et salez le saumon. Faites-le cuire côté peau dans l’huile 6 minutes à feu moyen, puis 2 à 3 minutes de l’autre côté, jusqu’à ce qu’il soit opaque à cœur.",
        es: "Seca y sala el salmón. Hazlo en el aceite por el lado de la piel 6 minutos a fuego medio y de 2 a 3 minutos por el otro, hasta que esté opaco por dentro.",
      },
      {
        en: "Stir the cream and some pepper into the leeks, let them bubble for 1 minute and serve under the fish.",
        fr: "Ajoutez la crème et du poivre aux poireaux, laissez frémir 1 minute et servez sous le poisson.",
        es: "Añade la nata y pimienta a los puerros, deja que hierva 1 minuto y sírvelos bajo el pescado.",
      },
    ],
  },
  {
    id: 103,
    title: {
      en: "Baked cod with tomatoes and olives",
      fr: "Cabillaud au four, tomates et olives",
      es: "Bacalao al horno con tomate y aceitunas",
    },
    illustration: "fish",
    servings: 2,
    minutes: 30,
    ingredients: [
      ["cod", 320, "g"],
      ["cherry_tomato", 250, "g"],
      ["fennel", 1, "pcs"],
      ["olives", 40, "g"],
      ["garlic", 1, "clove"],
      ["olive_oil", 2, "tbsp"],
      ["salt"],
    ],
    steps: [
      {
        en: "Heat the oven to 200 °C. Slice the fennel and garlic thinly and toss them in a dish with the tomatoes, half the oil and some salt.",
        fr: "Préchauffez le four à 200 °C. Émincez finement le fenouil et l’ail et mélangez-les dans un plat avec les tomates, la moitié de l’huile et du sel.",
        es: "Precalienta el horno a 200 °C. Lamina el hinojo y el ajo y mézclalos en una fuente con los tomates, la mitad del aceite y sal.",
      },
      {
        en: "Roast for 12 minutes, until the tomatoes begin to burst.",
        fr: "Enfournez 12 minutes, jusqu’à ce que les tomates commencent à éclater.",
        es: "Asa 12 minutos, hasta que los tomates empiecen a abrirse.",
      },
      {
        en: "Add the olives and the lightly salted fresh cod, and pour over the remaining oil. Bake for 10 to 12 minutes, until the fish is opaque and flakes.",
        fr: "Ajoutez les olives et le cabillaud légèrement salé, puis arrosez du reste d’huile. Poursuivez 10 à 12 minutes, jusqu’à ce que le poisson soit opaque et s’effeuille.",
        es: "Añade las aceitunas y el bacalao fresco con un poco de sal, y riega con el resto del aceite. Hornea de 10 a 12 minutos, hasta que esté opaco y se separe en lascas.",
      },
    ],
  },
  {
    id: 104,
    title: { en: "Hake in green sauce", fr: "Merlu en sauce verte", es: "Merluza en salsa verde" },
    illustration: "fish",
    servings: 2,
    minutes: 20,
    ingredients: [
      ["hake", 350, "g"],
      ["peas", 100, "g"],
      ["parsley", 15, "g"],
      ["garlic", 2, "clove"],
      ["flour", 10, "g"],
      ["white_wine", 60, "ml"],
      ["water", 150, "ml"],
      ["olive_oil", 3, "tbsp"],
      ["salt"],
    ],
    steps: [
      {
        en: "Chop the garlic finely and warm it in the oil in a shallow pan over low heat for 2 minutes, without browning. Stir in the flour for 1 minute.",
        fr: "Hachez finement l’ail et faites-le chauffer dans l’huile 2 minutes à feu doux dans une sauteuse, sans le colorer. Ajoutez la farine et remuez 1 minute.",
        es: "Pica fino el ajo y caliéntalo con el aceite en una cazuela baja 2 minutos a fuego suave, sin que se dore. Rehoga la harina 1 minuto.",
      },
      {
        en: "Stir in the wine, then the water and peas, and simmer for 4 minutes.",
        fr: "Versez le vin en remuant, puis l’eau et les petits pois, et laissez frémir 4 minutes.",
        es: "Añade el vino removiendo, después el agua y los guisantes, y cuece 4 minutos.",
      },
      {
        en: "Add the salted hake and the finely chopped parsley. Cook for 3 to 4 minutes a side, rocking the pan to bind the sauce, until the fish is opaque right through.",
        fr: "Ajoutez le merlu salé et le persil finement haché. Faites cuire 3 à 4 minutes par face en agitant la sauteuse pour lier la sauce, jusqu’à ce que le poisson soit opaque à cœur.",
        es: "Agrega la merluza con sal y el perejil muy picado. Cuécela de 3 a 4 minutos por lado, moviendo la cazuela para ligar la salsa, hasta que esté opaca por dentro.",
      },
    ],
  },
  {
    id: 105,
    title: { en: "Trout with almonds", fr: "Truite aux amandes", es: "Trucha con almendras" },
    illustration: "fish",
    servings: 2,
    minutes: 15,
    ingredients: [
      ["trout", 320, "g"],
      ["lemon", 0.5, "pcs"],
      ["almonds", 40, "g"],
      ["butter", 40, "g"],
      ["flour", 20, "g"],
      ["parsley", 5, "g"],
      ["salt"],
    ],
    steps: [
      {
        en: "Chop the almonds roughly and toast them in a dry pan for 2 minutes, until pale gold. Tip them onto a plate.",
        fr: "Concassez les amandes et faites-les blondir à sec 2 minutes dans une poêle. Réservez-les sur une assiette.",
        es: "Trocea las almendras y tuéstalas 2 minutos en una sartén sin aceite. Pásalas a un plato.",
      },
      {
        en: "Dry the trout fillets, salt them and dust with the flour. Fry in half the butter over medium heat for 3 minutes a side, until opaque right through, and move to plates.",
        fr: "Épongez les filets de truite, salez-les et farinez-les. Faites-les cuire dans la moitié du beurre 3 minutes par face à feu moyen, jusqu’à ce qu’ils soient opaques à cœur, puis dressez-les.",
        es: "Seca los filetes de trucha, sálalos y enharínalos. Hazlos en la mitad de la mantequilla 3 minutos por lado a fuego medio, hasta que estén opacos por dentro, y emplátalos.",
      },
      {
        en: "Let the remaining butter foam in the pan. Add the almonds, lemon juice and chopped parsley and pour over the fish.",
        fr: "Faites mousser le reste du beurre dans la poêle. Ajoutez les amandes, le jus de citron et le persil haché, puis nappez le poisson.",
        es: "Derrite el resto de la mantequilla en la sartén hasta que espume. Añade las almendras, el zumo de limón y el perejil picado y viértelo sobre el pescado.",
      },
    ],
  },
];
