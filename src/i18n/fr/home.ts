import type { home as source } from "../en/home";
import type { Translation } from "../Translation";

export const home: Translation<typeof source> = {
  settings: "Réglages",
  headline: {
    welcome: "Bienvenue",
    soon: "{{count}} à consommer",
    toCheck: "{{count}} à vérifier",
    inDate: "Tout est frais",
    empty: "Stock vide",
  },
  welcome: {
    title: "Scannez votre premier produit",
    message: "Découvrez ce qu’il contient et recevez une alerte avant sa date limite.",
  },
  conflicts: {
    title_one: "Un produit ne vous convient pas",
    title_other: "{{count}} produits ne vous conviennent pas",
    others_one: "{{count}} autre",
    others_other: "{{count}} autres",
    explanation_one:
      "Il est pour quelqu’un d’autre ? Masquez-le de l’accueil. Il reste signalé partout ailleurs.",
    explanation_other:
      "Ils sont pour quelqu’un d’autre ? Masquez-les de l’accueil. Ils restent signalés partout ailleurs.",
    dismiss: "Masquer de l’accueil",
  },
  unidentified: {
    title_one: "{{count}} produit à identifier",
    title_other: "{{count}} produits à identifier",
    message_one: "Pas d’alerte tant qu’il n’est pas trouvé en ligne ou nommé.",
    message_other: "Pas d’alerte tant qu’ils ne sont pas trouvés en ligne ou nommés.",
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
    noDates: "Ajoutez une date à un produit pour recevoir une alerte à temps.",
    emptyStock: "Scannez vos prochaines courses en les rangeant.",
  },
};
