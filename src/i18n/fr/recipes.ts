import type { recipes as source } from "../en/recipes";
import type { Translation } from "../Translation";

export const recipes: Translation<typeof source> = {
  search: "Recette ou ingrédient",
  closeSearch: "Fermer la recherche",
  filtersLabel: "Filtres de recettes",
  filters: {
    all: "Toutes",
    nothingMissing: "Rien ne manque",
    quick: "20 min max.",
    vegetarian: "Végétarien",
    vegan: "Végan",
    main: "Plats",
    salad: "Salades",
    soup: "Soupes",
    side: "Accompagnements",
    breakfast: "Petit-déjeuner",
    dessert: "Desserts",
  },
  duration: {
    minutes: "{{minutes}} min",
    hours: "{{hours}} h",
    mixed: "{{hours}} h {{minutes}} min",
  },
  units: {
    tbsp: "{{amount}} c. à s.",
    tsp: "{{amount}} c. à c.",
    clove_one: "{{count}} gousse",
    clove_other: "{{count}} gousses",
    slice_one: "{{count}} tranche",
    slice_other: "{{count}} tranches",
    breadSlice_one: "{{count}} tranche",
    breadSlice_other: "{{count}} tranches",
    sprig_one: "{{count}} brin",
    sprig_other: "{{count}} brins",
    pinch_one: "{{count}} pincée",
    pinch_other: "{{count}} pincées",
  },
  card: {
    useFirst: "En priorité : {{foods}}",
    checkFirst: "À vérifier d’abord : {{foods}}",
    missing: "Il manque : {{foods}}",
    uses: "Utilise : {{foods}}",
    alsoUses: "Utilise aussi : {{foods}}",
  },
  top: {
    overline: "À cuisiner aujourd’hui",
    uses: "Pour utiliser : {{foods}}",
  },
  hidden_one: "{{count}} recette masquée selon vos allergènes et votre régime",
  hidden_other: "{{count}} recettes masquées selon vos allergènes et votre régime",
  machineTranslated: "Traduction automatique de l’anglais",
  noStock: {
    title: "Aucun ingrédient en stock",
    message: "Scannez vos courses, ou partez de ces recettes simples.",
  },
  cached: {
    title: "Recettes enregistrées",
    message: "Les recettes n’ont pas pu être actualisées. Touchez pour réessayer.",
  },
  noResults: {
    title: "Aucune recette ne correspond",
    message: "Essayez un autre mot ou moins de filtres.",
    action: "Voir toutes les recettes",
  },
  error: {
    title: "Impossible de charger les recettes",
    message:
      "Elles sont indisponibles pour le moment, et aucune n’est encore enregistrée sur ce téléphone.",
  },
  unavailable: {
    title: "Cette recette n’est pas disponible",
    message: "Elle ne convient plus à vos allergènes et à votre régime, ou elle a été retirée.",
    action: "Voir d’autres recettes",
  },
  detail: {
    allergens: "Contient généralement : {{allergens}}",
    ingredients: "Ingrédients",
    servings: "Portions",
    batches: "Cela fait {{count}} fournées. Prévoyez un moule, un plat ou une poêle pour chacune.",
    largerAmount:
      "Prenez un plus grand récipient ou faites dorer en plusieurs fois, et comptez un peu plus de temps.",
    steps: "Préparation",
    step: "Étape {{number}}. {{text}}",
    untranslated: "Les étapes n’ont pas pu être traduites et s’affichent en anglais.",
    addMissing: "Ajouter ce qui manque",
  },
  ingredient: {
    inStock: "En stock",
    useFirst: "En priorité",
    checkFirst: "À vérifier d’abord",
    missing: "Manquant",
    checkLabel: "Vérifiez l’étiquette",
    substitute: "Vous pouvez utiliser « {{name}} »",
    recalled: "N’utilisez pas « {{name}} » : un rappel correspond",
    past_use_by: "N’utilisez pas « {{name}} » : sa DLC est dépassée",
    profile: "« {{name}} » pourrait ne pas convenir à vos allergènes ou à votre régime",
    toTaste: "Selon votre goût",
  },
  mapping: {
    subtitle: "Ces produits comptent pour cet ingrédient. Touchez-en un pour le corriger.",
    hint: "Affiche les produits correspondants de votre stock",
  },
  cooked: {
    action: "Je l’ai cuisiné",
    title: "Qu’avez-vous terminé ?",
    subtitle: "Les produits cochés sortent de votre stock.",
    keepAll: "Rien n’est terminé",
    confirm_one: "Marquer {{count}} produit comme utilisé",
    confirm_other: "Marquer {{count}} produits comme utilisés",
    done_one: "{{count}} produit utilisé. Bon appétit !",
    done_other: "{{count}} produits utilisés. Bon appétit !",
  },
  guidance: {
    title: "Avant de commencer",
    poultry:
      "Décongelez la volaille au réfrigérateur et ne la rincez pas. Lavez mains, planche et couteau après l’avoir touchée crue, et cuisez-la à 74 °C à cœur.",
    pork: "Décongelez le porc au réfrigérateur. Lavez mains, planche et couteau après l’avoir touché cru, et cuisez-le à 71 °C à cœur.",
    mince:
      "Cuisez la viande hachée et les saucisses à cœur, à 71 °C. Lavez-vous les mains après les avoir touchées crues.",
    eggs: "Jetez les œufs fêlés et ne goûtez pas les préparations crues. Cuisez bien les œufs pour les jeunes enfants, les femmes enceintes et les personnes âgées ou fragiles.",
  },
};
