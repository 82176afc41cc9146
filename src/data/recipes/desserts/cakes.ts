import type { RecipeDefinition } from "../recipeDefinition";

export const CAKES: RecipeDefinition[] = [
  {
    id: 121,
    title: { en: "Yogurt cake", fr: "Gâteau au yaourt", es: "Bizcocho de yogur" },
    illustration: "cake",
    servings: 6,
    scalesByBatch: true,
    minutes: 50,
    ingredients: [
      ["yogurt", 125, "g"],
      ["egg", 3, "pcs"],
      ["lemon", 1, "pcs"],
      ["flour", 220, "g"],
      ["sugar", 170, "g"],
      ["baking_powder", 2, "tsp"],
      ["vegetable_oil", 90, "ml"],
    ],
    steps: [
      {
        en: "Heat the oven to 180 °C and line a 22 cm cake tin with baking paper.",
        fr: "Préchauffez le four à 180 °C et chemisez un moule de 22 cm de papier cuisson.",
        es: "Precalienta el horno a 180 °C y forra un molde de 22 cm con papel de horno.",
      },
      {
        en: "Whisk the eggs and sugar for 2 minutes, until pale. Add the yogurt, oil and finely grated lemon zest, then fold in the flour and baking powder.",
        fr: "Fouettez les œufs et le sucre 2 minutes, jusqu’à ce que le mélange blanchisse. Ajoutez le yaourt, l’huile et le zeste du citron finement râpé, puis incorporez la farine et la levure chimique.",
        es: "Bate los huevos con el azúcar 2 minutos, hasta que blanqueen. Añade el yogur, el aceite y la ralladura del limón, e incorpora la harina y la levadura química.",
      },
      {
        en: "Pour into the tin and bake for 30 to 35 minutes, until set and a knife comes out clean. Cool before turning out.",
        fr: "Versez dans le moule et enfournez 30 à 35 minutes, jusqu’à ce qu’une lame en ressorte sèche. Laissez tiédir avant de démouler.",
        es: "Vierte en el molde y hornea de 30 a 35 minutos, hasta que un cuchillo salga limpio. Deja templar antes de desmoldar.",
      },
    ],
  },
  {
    id: 122,
    title: { en: "Banana bread", fr: "Cake à la banane", es: "Bizcocho de plátano" },
    illustration: "cake",
    servings: 8,
    scalesByBatch: true,
    minutes: 70,
    ingredients: [
      ["banana", 3, "pcs"],
      ["egg", 2, "pcs"],
      ["flour", 240, "g"],
      ["brown_sugar", 110, "g"],
      ["butter", 90, "g"],
      ["baking_powder", 2, "tsp"],
      ["cinnamon", 1, "tsp"],
    ],
    steps: [
      {
        en: "Heat the oven to 175 °C and line a 24 cm loaf tin with baking paper. Melt the butter.",
        fr: "Préchauffez le four à 175 °C et chemisez un moule à cake de 24 cm de papier cuisson. Faites fondre le beurre.",
        es: "Precalienta el horno a 175 °C y forra un molde alargado de 24 cm con papel de horno. Derrite la mantequilla.",
      },
      {
        en: "Mash the bananas, the browner the better. Beat in the butter, sugar and eggs, then fold in the flour, baking powder and cinnamon.",
        fr: "Écrasez les bananes, les plus mûres possible. Ajoutez en battant le beurre, le sucre et les œufs, puis incorporez la farine, la levure chimique et la cannelle.",
        es: "Aplasta los plátanos, cuanto más maduros mejor. Bátelos con la mantequilla, el azúcar y los huevos, e incorpora la harina, la levadura química y la canela.",
      },
      {
        en: "Bake in the tin for 50 to 55 minutes, until set and a skewer comes out clean. Cover with foil if the top darkens early.",
        fr: "Versez dans le moule et enfournez 50 à 55 minutes, jusqu’à ce qu’une pique en ressorte sèche. Couvrez d’aluminium si le dessus colore trop vite.",
        es: "Hornea en el molde de 50 a 55 minutos, hasta que un palillo salga limpio. Tapa con papel de aluminio si se dora demasiado pronto.",
      },
    ],
  },
  {
    id: 123,
    title: {
      en: "Flourless chocolate cake",
      fr: "Gâteau au chocolat sans farine",
      es: "Pastel de chocolate sin harina",
    },
    illustration: "cake",
    servings: 6,
    scalesByBatch: true,
    minutes: 45,
    ingredients: [
      ["dark_chocolate", 200, "g"],
      ["egg", 4, "pcs"],
      ["butter", 120, "g"],
      ["sugar", 110, "g"],
      ["ground_almonds", 80, "g"],
    ],
    steps: [
      {
        en: "Heat the oven to 180 °C and line a 22 cm cake tin. Melt the chocolate with the butter over very low heat and let it cool for 5 minutes.",
        fr: "Préchauffez le four à 180 °C et chemisez un moule de 22 cm. Faites fondre le chocolat avec le beurre à feu très doux et laissez tiédir 5 minutes.",
        es: "Precalienta el horno a 180 °C y forra un molde de 22 cm. Funde el chocolate con la mantequilla a fuego muy suave y deja templar 5 minutos.",
      },
      {
        en: "Whisk the eggs and sugar for 3 minutes, until foamy. Fold in the chocolate, then the ground almonds.",
        fr: "Fouettez les œufs et le sucre 3 minutes, jusqu’à ce qu’ils moussent. Incorporez le chocolat, puis la poudre d’amandes.",
        es: "Bate los huevos con el azúcar 3 minutos, hasta que espumen. Incorpora el chocolate y después la almendra molida.",
      },
      {
        en: "Bake in the tin for 25 minutes, until the middle is set and no longer wobbles. Cool completely before slicing.",
        fr: "Versez dans le moule et enfournez 25 minutes, jusqu’à ce que le centre soit pris et ne tremble plus. Laissez refroidir avant de découper.",
        es: "Hornea en el molde 25 minutos, hasta que el centro cuaje y no tiemble. Deja enfriar del todo antes de cortar.",
      },
    ],
  },
  {
    id: 124,
    title: { en: "Thin apple tart", fr: "Tarte fine aux pommes", es: "Tarta fina de manzana" },
    illustration: "pie",
    servings: 6,
    scalesByBatch: true,
    minutes: 45,
    ingredients: [
      ["apple", 4, "pcs"],
      ["puff_pastry", 1, "pcs"],
      ["butter", 30, "g"],
      ["sugar", 40, "g"],
    ],
    steps: [
      {
        en: "Heat the oven to 200 °C. Unroll the pastry on a lined tray and prick it all over.",
        fr: "Préchauffez le four à 200 °C. Déroulez la pâte sur une plaque couverte de papier cuisson et piquez-la partout.",
        es: "Precalienta el horno a 200 °C. Extiende el hojaldre en una bandeja con papel y pínchalo por toda la superficie.",
      },
      {
        en: "Peel, core and thinly slice the apples. Overlap them on the pastry, leaving a 1 cm border.",
        fr: "Épluchez et épépinez les pommes, puis coupez-les en fines lamelles. Faites-les se chevaucher sur la pâte en laissant 1 cm de bord.",
        es: "Pela y descorazona las manzanas y córtalas en láminas finas. Colócalas solapadas sobre la masa, dejando 1 cm de borde.",
      },
      {
        en: "Brush with the melted butter, sprinkle with the sugar and bake for 30 minutes, until the edges caramelise.",
        fr: "Badigeonnez de beurre fondu, saupoudrez de sucre et enfournez 30 minutes, jusqu’à ce que les bords caramélisent.",
        es: "Pinta con la mantequilla derretida, espolvorea el azúcar y hornea 30 minutos, hasta que los bordes se caramelicen.",
      },
    ],
  },
  {
    id: 125,
    title: { en: "Cherry clafoutis", fr: "Clafoutis aux cerises", es: "Clafoutis de cerezas" },
    illustration: "pie",
    servings: 6,
    scalesByBatch: true,
    minutes: 55,
    ingredients: [
      ["cherry", 500, "g"],
      ["egg", 3, "pcs"],
      ["milk", 300, "ml"],
      ["sugar", 90, "g"],
      ["flour", 80, "g"],
      ["butter", 15, "g"],
    ],
    steps: [
      {
        en: "Heat the oven to 180 °C and butter a 26 cm baking dish. Wash and stone the cherryes and spread them in it.",
        fr: "Préchauffez le four à 180 °C et beurrez un plat de 26 cm. Lavez et dénoyautez les cerises, puis répartissez-les dedans.",
        es: "Precalienta el horno a 180 °C y unta con la mantequilla una fuente de 26 cm. Lava y deshuesa las cerezas y repártelas dentro.",
      },
      {
        en: "Whisk the eggs with the sugar, add the flour, then thin gradually with the milk.",
        fr: "Fouettez les œufs avec le sucre, ajoutez la farine, puis délayez peu à peu avec le lait.",
        es: "Bate los huevos con el azúcar, añade la harina y ve incorporando la leche poco a poco.",
      },
      {
        en: "Pour over the fruit and bake for 35 to 40 minutes, until golden and set in the middle. Serve warm.",
        fr: "Versez sur les fruits et enfournez 35 à 40 minutes, jusqu’à ce que le clafoutis soit doré et pris au centre. Servez tiède.",
        es: "Vierte sobre la fruta y hornea de 35 a 40 minutos, hasta que esté dorado y cuajado en el centro. Sirve templado.",
      },
    ],
  },
];
