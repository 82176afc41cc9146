import type { RecipeDefinition } from "../recipeDefinition";

export const QUICK_SUPPERS: RecipeDefinition[] = [
  {
    id: 71,
    title: { en: "Croque-monsieur", fr: "Croque-monsieur", es: "Sándwich mixto gratinado" },
    illustration: "sandwich",
    servings: 2,
    minutes: 20,
    ingredients: [
      ["ham", 2, "slice"],
      ["emmental", 100, "g"],
      ["sliced_bread", 4, "breadSlice"],
      ["creme_fraiche", 60, "g"],
      ["butter", 10, "g"],
      ["black_pepper"],
    ],
    steps: [
      {
        en: "Heat the oven to 210 °C. Mix the grated cheese with the crème fraîche and some pepper.",
        fr: "Préchauffez le four à 210 °C. Mélangez le fromage râpé avec la crème et du poivre.",
        es: "Precalienta el horno a 210 °C. Mezcla el queso rallado con la nata y pimienta.",
      },
      {
        en: "Butter half the slices of bread and lay them butter side down on a tray. Spread with half the cheese mixture, add the ham and close the sandwiches.",
        fr: "Beurrez la moitié des tranches de pain et posez-les sur une plaque, côté beurré dessous. Tartinez de la moitié du mélange, ajoutez le jambon et refermez.",
        es: "Unta con mantequilla la mitad de las rebanadas y ponlas en una bandeja con ese lado hacia abajo. Cúbrelas con la mitad de la mezcla, añade el jamón y cierra los sándwiches.",
      },
      {
        en: "Spread the remaining cheese mixture on top and bake for 10 to 12 minutes, until golden.",
        fr: "Étalez le reste du mélange sur le dessus et enfournez 10 à 12 minutes, jusqu’à ce qu’ils soient dorés.",
        es: "Extiende el resto de la mezcla por encima y hornea de 10 a 12 minutos, hasta que se doren.",
      },
    ],
  },
  {
    id: 72,
    title: {
      en: "Gnocchi with pesto and green beans",
      fr: "Gnocchis au pesto et aux haricots verts",
      es: "Ñoquis al pesto con judías verdes",
    },
    illustration: "pasta",
    servings: 2,
    minutes: 15,
    ingredients: [
      ["green_beans", 200, "g"],
      ["cherry_tomato", 120, "g"],
      ["gnocchi", 400, "g"],
      ["pesto", 70, "g"],
      ["salt"],
    ],
    steps: [
      {
        en: "Trim and halve the beans and boil them in a large pan of salted water for 7 minutes.",
        fr: "Équeutez les haricots, coupez-les en deux et faites-les cuire 7 minutes dans une grande casserole d’eau salée.",
        es: "Despunta las judías, pártelas por la mitad y cuécelas 7 minutos en una olla grande de agua con sal.",
      },
      {
        en: "Add the gnocchi and cook for about 2 minutes, until they float. Drain, saving a little of the water.",
        fr: "Ajoutez les gnocchis et laissez cuire environ 2 minutes, jusqu’à ce qu’ils remontent. Égouttez en gardant un peu d’eau.",
        es: "Añade los ñoquis y cuece unos 2 minutos, hasta que floten. Escurre y guarda un poco del agua.",
      },
      {
        en: "Off the heat, toss with the pesto, the halved tomatoes and enough of the water to make a sauce.",
        fr: "Hors du feu, mélangez avec le pesto, les tomates coupées en deux et assez d’eau pour lier la sauce.",
        es: "Fuera del fuego, mezcla con el pesto, los tomates partidos y el agua justa para ligar la salsa.",
      },
    ],
  },
  {
    id: 73,
    title: {
      en: "Smoked salmon and cream cheese wraps",
      fr: "Wraps au saumon fumé et au fromage frais",
      es: "Rollitos de salmón ahumado y queso crema",
    },
    illustration: "wrap",
    servings: 2,
    minutes: 10,
    ingredients: [
      ["smoked_salmon", 120, "g"],
      ["cucumber", 0.5, "pcs"],
      ["cream_cheese", 100, "g"],
      ["wheat_tortilla", 2, "pcs"],
      ["rocket", 30, "g"],
      ["dill", 5, "g"],
      ["black_pepper"],
    ],
    steps: [
      {
        en: "Mix the cream cheese with the chopped dill and some pepper, and spread it to the edges of the tortillas.",
        fr: "Mélangez le fromage frais avec l’aneth ciselé et du poivre, puis tartinez les tortillas jusqu’aux bords.",
        es: "Mezcla el queso crema con el eneldo picado y pimienta, y unta las tortillas hasta los bordes.",
      },
      {
        en: "Cut the cucumber into thin sticks. Lay the salmon, washed rocket and cucumber across the middle.",
        fr: "Coupez le concombre en fins bâtonnets. Disposez au centre le saumon, la roquette lavée et le concombre.",
        es: "Corta el pepino en bastones finos. Coloca en el centro el salmón, la rúcula lavada y el pepino.",
      },
      {
        en: "Fold in the sides, roll up tightly and cut each wrap in half.",
        fr: "Rabattez les côtés, roulez bien serré et coupez chaque wrap en deux.",
        es: "Dobla los lados, enrolla apretando bien y corta cada rollo por la mitad.",
      },
    ],
  },
  {
    id: 74,
    title: {
      en: "Broken eggs with chorizo",
      fr: "Œufs cassés aux pommes de terre et au chorizo",
      es: "Huevos rotos con chorizo",
    },
    illustration: "skillet",
    servings: 2,
    minutes: 30,
    ingredients: [
      ["egg", 4, "pcs"],
      ["potato", 500, "g"],
      ["chorizo", 80, "g"],
      ["olive_oil", 6, "tbsp"],
      ["salt"],
    ],
    steps: [
      {
        en: "Peel the potatoes, slice them 5 mm thick and pat them dry. Fry in the oil over medium heat for 18 minutes, turning often, until tender and golden, then salt them.",
        fr: "Épluchez les pommes de terre, coupez-les en rondelles de 5 mm et séchez-les. Faites-les dorer dans l’huile 18 minutes à feu moyen en les retournant souvent, puis salez-les.",
        es: "Pela las patatas, córtalas en rodajas de 5 mm y sécalas. Fríelas en el aceite 18 minutos a fuego medio, dándoles vueltas, hasta que estén tiernas y doradas, y sálalas.",
      },
      {
        en: "Move the potatoes to a dish. Fry the sliced chorizo for 4 minutes, until cooked through, and scatter it over them.",
        fr: "Mettez les pommes de terre dans un plat. Faites revenir le chorizo en rondelles 4 minutes, jusqu’à ce qu’il soit bien cuit, et répartissez-le dessus.",
        es: "Pasa las patatas a una fuente. Fríe el chorizo en rodajas 4 minutos, hasta que esté bien hecho, y repártelo por encima.",
      },
      {
        en: "Fry the eggs in the same pan for 3 minutes, until set. Lay them on top and cut them roughly into the potatoes.",
        fr: "Faites frire les œufs 3 minutes dans la même poêle, jusqu’à ce qu’ils soient pris. Posez-les dessus et coupez-les grossièrement.",
        es: "Fríe los huevos en la misma sartén 3 minutos, hasta que cuajen. Ponlos encima y rómpelos con el tenedor.",
      },
    ],
  },
  {
    id: 75,
    title: { en: "Cheeseburgers", fr: "Cheeseburgers maison", es: "Hamburguesas con queso" },
    illustration: "burger",
    servings: 2,
    minutes: 20,
    ingredients: [
      ["minced_beef", 280, "g"],
      ["cheddar", 50, "g"],
      ["burger_bun", 2, "pcs"],
      ["tomato", 1, "pcs"],
      ["lettuce", 0.25, "pcs"],
      ["gherkins", 30, "g"],
      ["mustard", 2, "tsp"],
      ["vegetable_oil", 1, "tbsp"],
      ["salt"],
    ],
    steps: [
      {
        en: "Wash the lettuce and slice the tomato and gherkins. Toast the cut sides of the buns in a dry pan.",
        fr: "Lavez la salade, tranchez la tomate et les cornichons. Faites griller l’intérieur des pains à sec dans une poêle.",
        es: "Lava la lechuga y corta en rodajas el tomate y los pepinillos. Tuesta el interior de los panes en una sartén sin aceite.",
      },
      {
        en: "Shape the mince into one patty per person, 1.5 cm thick, and salt them. Wash your hands.",
        fr: "Façonnez un steak de 1,5 cm d’épaisseur par personne et salez-les. Lavez-vous les mains.",
        es: "Forma una hamburguesa de 1,5 cm de grosor por persona y sálalas. Lávate las manos.",
      },
      {
        en: "Fry in the oil over medium-high heat for 4 to 5 minutes a side, until 71 °C in the middle with no pink. Lay the cheese on top for the last minute.",
        fr: "Faites-les cuire dans l’huile 4 à 5 minutes par face à feu assez vif, jusqu’à 71 °C à cœur, sans trace rosée. Posez le fromage dessus à la dernière minute.",
        es: "Hazlas en el aceite a fuego medio-alto de 4 a 5 minutos por lado, hasta que alcancen 71 °C en el centro y no estén rosadas. Pon el queso encima en el último minuto.",
      },
      {
        en: "Spread the buns with the mustard and fill them with the lettuce, meat, tomato and gherkins.",
        fr: "Tartinez les pains de moutarde et garnissez-les de salade, de viande, de tomate et de cornichons.",
        es: "Unta los panes con la mostaza y rellénalos con la lechuga, la carne, el tomate y los pepinillos.",
      },
    ],
  },
];
