import type { upkeep as source } from "../en/upkeep";
import type { Translation } from "../Translation";

export const upkeep: Translation<typeof source> = {
  foodPicker: {
    label: "Type d’aliment",
    description: "Détermine sa conservation et les recettes proposées",
    none: "Non précisé",
    search: "Rechercher",
    clear: "Aucun de ces aliments",
    prompt: "Saisissez un aliment, comme « yaourt » ou « poireaux ».",
    noMatch: "Aucun aliment ne porte ce nom. Essayez un mot plus général.",
  },
  outcomes: {
    consumed_one: "Consommé",
    consumed_other: "Consommés",
    discarded_one: "Jeté",
    discarded_other: "Jetés",
    kept_one: "Toujours là",
    kept_other: "Toujours là",
  },
  review: {
    title: "Dates dépassées",
    progress: "{{position}} sur {{total}}",
    stillHere: "Toujours là",
    changeDate: "Modifier la date",
    recallAdvice: "Ne l’utilisez pas avant d’avoir lu la fiche.",
    advice: {
      use_by: {
        title: "Date limite dépassée",
        message: "Ne le consommez pas, même s’il semble encore bon.",
      },
      best_before: {
        title: "Date de durabilité dépassée",
        message: "Il est souvent encore bon. Vérifiez d’abord son aspect et son odeur.",
      },
      use_within: {
        title: "Ouvert ou décongelé depuis un moment",
        message: "Il ne se garde pas aussi longtemps d’habitude. Dans le doute, jetez-le.",
      },
      estimated_use_by: {
        title: "Cette date est une estimation",
        message: "Cet aliment est très périssable. Fiez-vous à la date de l’emballage.",
      },
      estimated_best_before: {
        title: "Cette date est une estimation",
        message: "S’il est toujours là, elle est reportée au {{date}}.",
      },
    },
    finishedTitle: "Tout est vérifié",
    finishedMessage: "Votre stock correspond de nouveau à vos placards.",
    emptyTitle: "Aucune date dépassée",
    emptyMessage: "Quand il y en aura, vous ferez le tri ici en une seule fois.",
    openWaste: "Voir votre gaspillage",
  },
  waste: {
    title: "Gaspillage",
    usedShare: "consommés, pas jetés",
    nothingDiscarded: "jeté pour l’instant",
    period: "Sur les {{count}} derniers mois",
    byMonth: "Mois par mois",
    chartCaption: "Chaque barre compte les produits. Au-dessus figure la part consommée.",
    monthSummary: "{{month}}. Consommés : {{consumed}}. Jetés : {{discarded}}.",
    mostDiscarded: "Le plus souvent jetés",
    outOf: "Jetés : {{discarded}} sur {{total}}",
    tip: "Achetez-en moins, ou congelez-en une partie tant qu’ils sont frais.",
    noWasteTitle: "Rien de jeté",
    noWasteMessage: "Tout a été consommé. Continuez ainsi.",
    emptyTitle: "Rien à compter pour l’instant",
    emptyMessage: "Indiquez ce que vous consommez ou jetez, et suivez ici ce que vous sauvez.",
    openStock: "Voir votre stock",
  },
};
