import type { RecipeDefinition } from "../recipeDefinition";

export const BREAKFAST_BOWLS: RecipeDefinition[] = [
  {
    id: 11,
    title: {
      en: "Apple and cinnamon porridge",
      fr: "Porridge pomme-cannelle",
      es: "Gachas de avena con manzana y canela",
    },
    illustration: "bowl",
    servings: 2,
    minutes: 12,
    ingredients: [
      ["apple", 1, "pcs"],
      ["milk", 500, "ml"],
      ["oats", 100, "g"],
      ["honey", 1, "tbsp"],
      ["cinnamon", 0.5, "tsp"],
    ],
    steps: [
      {
        en: "Core the apple. Grate half of it and dice the rest.",
        fr: "Épépinez la pomme. Râpez-en la moitié et coupez le reste en dés.",
        es: "Descorazona la manzana. Ralla la mitad y corta el resto en dados.",
      },
      {
        en: "Bring the milk, oats, cinnamon and grated apple to a simmer. Stir over low heat for 5 minutes, until creamy.",
        fr: "Portez à frémissement le lait, les flocons d’avoine, la cannelle et la pomme râpée. Remuez 5 minutes à feu doux, jusqu’à obtenir une texture crémeuse.",
        es: "Calienta la leche con la avena, la canela y la manzana rallada hasta que empiece a hervir. Remueve 5 minutos a fuego suave, hasta que quede cremoso.",
      },
      {
        en: "Serve topped with the diced apple and the honey.",
        fr: "Servez avec les dés de pomme et le miel.",
        es: "Sirve con los dados de manzana y la miel por encima.",
      },
    ],
  },
  {
    id: 12,
    title: {
      en: "Pear and raspberry Bircher muesli",
      fr: "Muesli Bircher poire-framboises",
      es: "Muesli Bircher de pera y frambuesas",
    },
    illustration: "bowl",
    servings: 2,
    minutes: 35,
    ingredients: [
      ["pear", 1, "pcs"],
      ["raspberry", 125, "g"],
      ["yogurt", 250, "g"],
      ["oats", 80, "g"],
      ["milk", 100, "ml"],
      ["almonds", 20, "g"],
    ],
    steps: [
      {
        en: "Grate the pear coarsely, leaving the core. Stir it with the oats, yogurt and milk.",
        fr: "Râpez grossièrement la poire en laissant le trognon. Mélangez-la aux flocons d’avoine, au yaourt et au lait.",
        es: "Ralla la pera con el rallador grueso, sin llegar al corazón. Mézclala con la avena, el yogur y la leche.",
      },
      {
        en: "Cover and leave in the fridge for at least 30 minutes, or overnight.",
        fr: "Couvrez et laissez au réfrigérateur au moins 30 minutes, ou toute la nuit.",
        es: "Tapa y deja en la nevera al menos 30 minutos, o toda la noche.",
      },
      {
        en: "Chop the almonds and scatter them on top with the rinsed raspberries.",
        fr: "Concassez les amandes et répartissez-les sur le dessus avec les framboises rincées.",
        es: "Pica las almendras y repártelas por encima con las frambuesas lavadas.",
      },
    ],
  },
  {
    id: 13,
    title: {
      en: "Strawberry and banana smoothie",
      fr: "Smoothie fraise-banane",
      es: "Batido de fresa y plátano",
    },
    illustration: "drink",
    servings: 2,
    minutes: 5,
    ingredients: [
      ["strawberry", 250, "g"],
      ["banana", 1, "pcs"],
      ["yogurt", 125, "g"],
      ["milk", 200, "ml"],
    ],
    steps: [
      {
        en: "Throw away any mouldy strawberries, then rinse and hull the rest. Peel and slice the banana.",
        fr: "Jetez les fraises moisies, puis rincez et équeutez les autres. Épluchez la banane et coupez-la en rondelles.",
        es: "Tira las fresas con moho, lava las demás y quítales el rabito. Pela el plátano y córtalo en rodajas.",
      },
      {
        en: "Blend the fruit with the yogurt and milk for 1 minute, until smooth. Drink straight away.",
        fr: "Mixez les fruits avec le yaourt et le lait pendant 1 minute, jusqu’à ce que le mélange soit lisse. Buvez aussitôt.",
        es: "Tritura la fruta con el yogur y la leche durante 1 minuto, hasta que quede fino. Tómalo recién hecho.",
      },
    ],
  },
  {
    id: 14,
    title: {
      en: "Fromage frais with kiwi, grapes and walnuts",
      fr: "Fromage blanc au kiwi, au raisin et aux noix",
      es: "Queso fresco batido con kiwi, uvas y nueces",
    },
    illustration: "bowl",
    servings: 2,
    minutes: 10,
    ingredients: [
      ["kiwi", 2, "pcs"],
      ["grape", 120, "g"],
      ["fromage_blanc", 300, "g"],
      ["walnuts", 30, "g"],
      ["honey", 1, "tbsp"],
    ],
    steps: [
      {
        en: "Toast the walnuts in a dry pan over medium heat for 3 minutes, then break them up.",
        fr: "Faites griller les noix à sec 3 minutes à feu moyen, puis concassez-les.",
        es: "Tuesta las nueces en una sartén sin aceite 3 minutos a fuego medio y trocéalas.",
      },
      {
        en: "Peel and slice the kiwis. Wash and halve the grapes.",
        fr: "Épluchez les kiwis et coupez-les en rondelles. Lavez le raisin et coupez les grains en deux.",
        es: "Pela los kiwis y córtalos en rodajas. Lava las uvas y pártelas por la mitad.",
      },
      {
        en: "Spoon the fromage frais into bowls and top with the fruit, walnuts and honey. Eat at once, as kiwi turns dairy bitter if it stands.",
        fr: "Répartissez le fromage blanc dans des bols et ajoutez les fruits, les noix et le miel. Dégustez sans attendre, car le kiwi rend les laitages amers.",
        es: "Reparte el queso en cuencos y añade la fruta, las nueces y la miel. Tómalo al momento, porque el kiwi amarga los lácteos si reposa.",
      },
    ],
  },
  {
    id: 15,
    title: {
      en: "Mango, pineapple and coconut smoothie",
      fr: "Smoothie mangue, ananas et coco",
      es: "Batido de mango, piña y coco",
    },
    illustration: "drink",
    servings: 2,
    minutes: 10,
    ingredients: [
      ["mango", 1, "pcs"],
      ["pineapple", 200, "g"],
      ["orange", 2, "pcs"],
      ["coconut_milk", 100, "ml"],
    ],
    steps: [
      {
        en: "Peel the mango and cut the flesh off the stone. Remove the pineapple’s skin and hard core, and cut it into chunks.",
        fr: "Épluchez la mangue et détachez la chair du noyau. Retirez l’écorce et le cœur de l’ananas, puis coupez-le en morceaux.",
        es: "Pela el mango y separa la pulpa del hueso. Quita la cáscara y el corazón de la piña y trocéala.",
      },
      {
        en: "Squeeze the oranges into a blender, add the fruit and coconut milk and blend until smooth. Thin with cold water if it is too thick to pour.",
        fr: "Pressez les oranges, versez le jus dans un blender avec les fruits et le lait de coco, et mixez finement. Allongez d’eau froide si le smoothie est trop épais.",
        es: "Exprime las naranjas y tritura el zumo con la fruta y la leche de coco hasta que quede fino. Aligera con agua fría si está muy espeso.",
      },
    ],
  },
  {
    id: 141,
    title: {
      en: "Overnight oats with banana",
      fr: "Porridge froid à la banane",
      es: "Avena nocturna con plátano",
    },
    illustration: "bowl",
    servings: 2,
    minutes: 245,
    ingredients: [
      ["banana", 2, "pcs"],
      ["plant_milk", 300, "ml"],
      ["oats", 100, "g"],
      ["raisins", 30, "g"],
      ["cinnamon", 0.5, "tsp"],
    ],
    steps: [
      {
        en: "Mash half the banana in a bowl. Stir in the oats, plant drink, raisins and cinnamon.",
        fr: "Écrasez la moitié des bananes dans un bol. Ajoutez les flocons d’avoine, la boisson végétale, les raisins secs et la cannelle.",
        es: "Aplasta la mitad de los plátanos en un bol. Mezcla con la avena, la bebida vegetal, las pasas y la canela.",
      },
      {
        en: "Cover and chill for at least 4 hours, or overnight. Slice the remaining banana on top.",
        fr: "Couvrez et réservez au moins 4 heures au frais, ou toute la nuit. Ajoutez le reste des bananes en rondelles.",
        es: "Tapa y deja en la nevera al menos 4 horas, o toda la noche. Sirve con el resto del plátano en rodajas.",
      },
    ],
  },
];
