import type { RecipeDefinition } from "../recipeDefinition";

export const CREAM_DESSERTS: RecipeDefinition[] = [
  {
    id: 126,
    title: {
      en: "Rice pudding with cinnamon",
      fr: "Riz au lait à la cannelle",
      es: "Arroz con leche",
    },
    illustration: "bowl",
    servings: 4,
    minutes: 55,
    ingredients: [
      ["milk", 1000, "ml"],
      ["risotto_rice", 120, "g"],
      ["sugar", 80, "g"],
      ["lemon", 0.5, "pcs"],
      ["cinnamon", 1, "tsp"],
    ],
    steps: [
      {
        en: "Pare the lemon’s zest in wide strips. Bring it to a simmer with the milk and rice in a heavy pan.",
        fr: "Prélevez le zeste du citron en larges rubans. Portez-le à frémissement avec le lait et le riz dans une casserole à fond épais.",
        es: "Saca la piel del limón en tiras anchas, sin lo blanco. Caliéntala con la leche y el arroz en una cazuela de fondo grueso hasta que empiece a hervir.",
      },
      {
        en: "Cook over very low heat for 40 minutes, stirring every few minutes, until the rice is soft and creamy. Add the sugar for 5 minutes more.",
        fr: "Laissez cuire 40 minutes à feu très doux en remuant régulièrement, jusqu’à ce que le riz soit tendre et crémeux. Ajoutez le sucre et poursuivez 5 minutes.",
        es: "Cuece 40 minutos a fuego muy suave, removiendo a menudo, hasta que el arroz esté tierno y cremoso. Añade el azúcar y cuece 5 minutos más.",
      },
      {
        en: "Remove the zest, pour into bowls and dust with the cinnamon. Eat warm, or refrigerate within the hour and eat by the next day.",
        fr: "Retirez le zeste, versez dans des coupes et saupoudrez de cannelle. Dégustez tiède, ou placez au réfrigérateur dans l’heure et consommez d’ici le lendemain.",
        es: "Retira la piel, reparte en cuencos y espolvorea con la canela. Tómalo templado, o refrigéralo antes de una hora y consúmelo como muy tarde al día siguiente.",
      },
    ],
  },
  {
    id: 127,
    title: { en: "Crème caramel", fr: "Crème caramel", es: "Flan de huevo" },
    illustration: "custard",
    servings: 4,
    minutes: 260,
    ingredients: [
      ["egg", 4, "pcs"],
      ["milk", 500, "ml"],
      ["sugar", 160, "g"],
      ["vanilla", 1, "tsp"],
      ["water", 2, "tbsp"],
    ],
    steps: [
      {
        en: "Heat the oven to 160 °C. Boil half the sugar with the water, without stirring, until amber, and pour it into one ramekin per person; take care, as it is very hot.",
        fr: "Préchauffez le four à 160 °C. Faites cuire la moitié du sucre avec l’eau, sans remuer, jusqu’à obtenir un caramel ambré, et versez-le dans un ramequin par personne ; attention, il est brûlant.",
        es: "Precalienta el horno a 160 °C. Cuece la mitad del azúcar con el agua, sin remover, hasta que tome color ámbar, y repártelo en una flanera por persona; cuidado, que quema mucho.",
      },
      {
        en: "Beat the eggs with the remaining sugar and the vanilla. Warm the milk, whisk it in slowly and strain into the ramekins.",
        fr: "Battez les œufs avec le reste du sucre et la vanille. Faites chauffer le lait, versez-le doucement en fouettant et filtrez dans les ramequins.",
        es: "Bate los huevos con el resto del azúcar y la vainilla. Calienta la leche, añádela despacio batiendo y cuela la mezcla en las flaneras.",
      },
      {
        en: "Stand them in a dish of hot water and bake for 40 minutes, until set. Cool, chill for 3 hours, then run a knife around the edge and turn out.",
        fr: "Enfournez 40 minutes au bain-marie, jusqu’à ce que les crèmes soient prises. Laissez tiédir, réservez 3 heures au frais, puis passez une lame sur le pourtour et démoulez.",
        es: "Hornea al baño maría 40 minutos, hasta que cuajen. Deja templar, enfría 3 horas, pasa un cuchillo por el borde y desmolda.",
      },
    ],
  },
  {
    id: 128,
    title: {
      en: "Strawberries with mascarpone cream",
      fr: "Fraises à la crème de mascarpone",
      es: "Fresas con crema de mascarpone",
    },
    illustration: "sundae",
    servings: 4,
    minutes: 25,
    ingredients: [
      ["strawberry", 500, "g"],
      ["mascarpone", 200, "g"],
      ["greek_yogurt", 150, "g"],
      ["sugar", 50, "g"],
      ["lemon", 0.5, "pcs"],
    ],
    steps: [
      {
        en: "Rinse, hull and quarter the strawberries. Toss with the lemon juice and half the sugar and leave for 15 minutes.",
        fr: "Rincez les fraises, équeutez-les et coupez-les en quartiers. Mélangez-les au jus de citron et à la moitié du sucre, puis laissez macérer 15 minutes.",
        es: "Lava las fresas, quítales el rabito y córtalas en cuartos. Mézclalas con el zumo de limón y la mitad del azúcar y deja macerar 15 minutos.",
      },
      {
        en: "Whisk the mascarpone with the yogurt and remaining sugar just until smooth.",
        fr: "Fouettez le mascarpone avec le yaourt et le reste du sucre, juste assez pour le lisser.",
        es: "Bate el mascarpone con el yogur y el resto del azúcar, lo justo para que quede liso.",
      },
      {
        en: "Layer the two in glasses, ending with fruit and its juice.",
        fr: "Alternez les deux dans des verres, en terminant par les fruits et leur jus.",
        es: "Alterna ambos en vasos y termina con la fruta y su jugo.",
      },
    ],
  },
  {
    id: 129,
    title: {
      en: "Roast peaches with ricotta and honey",
      fr: "Pêches rôties à la ricotta et au miel",
      es: "Melocotones asados con requesón y miel",
    },
    illustration: "sundae",
    servings: 4,
    minutes: 30,
    ingredients: [
      ["peach", 4, "pcs"],
      ["raspberry", 125, "g"],
      ["ricotta", 200, "g"],
      ["honey", 3, "tbsp"],
      ["almonds", 30, "g"],
    ],
    steps: [
      {
        en: "Heat the oven to 200 °C. Halve and stone the peaches and lay them cut side up in a dish.",
        fr: "Préchauffez le four à 200 °C. Ouvrez et dénoyautez les pêches, puis rangez-les dans un plat, face coupée dessus.",
        es: "Precalienta el horno a 200 °C. Parte y deshuesa los melocotones y ponlos en una fuente con el corte hacia arriba.",
      },
      {
        en: "Drizzle with half the honey and roast for 15 minutes. Add the chopped almonds for 5 minutes more, until the fruit is soft.",
        fr: "Arrosez de la moitié du miel et enfournez 15 minutes. Ajoutez les amandes concassées et poursuivez 5 minutes, jusqu’à ce que les fruits soient tendres.",
        es: "Riega con la mitad de la miel y asa 15 minutos. Añade las almendras picadas y asa 5 minutos más, hasta que la fruta esté blanda.",
      },
      {
        en: "Beat the ricotta with the remaining honey. Spoon it into the hollows and top with the rinsed raspberries.",
        fr: "Fouettez la ricotta avec le reste du miel. Garnissez-en le creux des pêches et ajoutez les framboises rincées.",
        es: "Bate el requesón con el resto de la miel. Rellena con él los huecos y corona con las frambuesas lavadas.",
      },
    ],
  },
  {
    id: 130,
    title: {
      en: "Pears with chocolate sauce",
      fr: "Poires pochées sauce chocolat",
      es: "Peras con salsa de chocolate",
    },
    illustration: "sundae",
    servings: 4,
    minutes: 35,
    ingredients: [
      ["pear", 4, "pcs"],
      ["dark_chocolate", 120, "g"],
      ["cream", 120, "ml"],
      ["sugar", 100, "g"],
      ["vanilla", 1, "tsp"],
      ["water", 750, "ml"],
    ],
    steps: [
      {
        en: "Bring the water, sugar and vanilla to a simmer. Peel, halve and core the pears.",
        fr: "Portez à frémissement l’eau, le sucre et la vanille. Épluchez les poires, coupez-les en deux et épépinez-les.",
        es: "Pon a hervir el agua con el azúcar y la vainilla. Pela las peras, pártelas por la mitad y descorazónalas.",
      },
      {
        en: "Poach them gently for 15 to 20 minutes, until a knife slides in, then drain.",
        fr: "Pochez-les doucement 15 à 20 minutes, jusqu’à ce qu’un couteau s’y enfonce facilement, puis égouttez-les.",
        es: "Cuécelas a fuego suave de 15 a 20 minutos, hasta que se dejen pinchar, y escúrrelas.",
      },
      {
        en: "Bring the cream just to the boil and pour it over the chopped chocolate. Wait 1 minute, stir until smooth and pour over the pears.",
        fr: "Portez la crème à ébullition et versez-la sur le chocolat haché. Attendez 1 minute, lissez et nappez les poires.",
        es: "Lleva la nata a ebullición y viértela sobre el chocolate troceado. Espera 1 minuto, remueve hasta que quede liso y baña las peras.",
      },
    ],
  },
];
