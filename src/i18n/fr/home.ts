import type { home as source } from "../en/home";
import type { Translation } from "../Translation";

export const home: Translation<typeof source> = {
  settings: "Réglages",
  headline: {
    welcome: "Bienvenue",
    soon: "{{count}} à consommer",
    expired: "{{count}} à vérifier",
    inDate: "Tout est frais",
    empty: "Stock vide",
  },
  welcome: {
    title: "Scannez votre premier produit",
    message: "Découvrez ce qu’il contient et recevez un rappel avant sa date limite.",
  },
  conflicts: {
    title_one: "Un produit ne vous convient pas",
    title_other: "{{count}} produits ne vous conviennent pas",
    others_one: "{{count}} autre",
    others_other: "{{count}} autres",
  },
  useFirst: {
    title: "À utiliser d’abord",
    emptyTitle: "Tout est réglé",
    emptyMessage: "Il ne reste rien à consommer ici.",
    findRecipe: "Trouver une recette",
  },
  overdue: {
    title_one: "{{count}} date dépassée",
    title_other: "{{count}} dates dépassées",
    message: "Consommé, jeté ou encore là ?",
  },
  nothingDue: {
    title: "Rien à consommer d’urgence",
    next: "Prochaine date : {{name}}, le {{date}}",
    noDates: "Ajoutez une date à un produit pour recevoir un rappel à temps.",
    emptyStock: "Scannez vos prochaines courses en les rangeant.",
  },
};
