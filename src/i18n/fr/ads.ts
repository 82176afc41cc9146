import type { ads as source } from "../en/ads";
import type { Translation } from "../Translation";

export const ads: Translation<typeof source> = {
  title: "Publicité",
  label: "Publicité",
  question: "Quelles publicités acceptez-vous ?",
  explanation:
    "Cellier est gratuit et affiche une petite publicité en bas de l’accueil et des recettes. Jamais pendant vos courses, jamais à côté d’une alerte.",
  footnote:
    "Les publicités actuelles sont celles de Cellier : elles n’utilisent aucune de vos données et ne contactent personne. Vous pouvez changer d’avis à tout moment dans les réglages.",
  personalised: "Personnalisée",
  general: "Non personnalisée",
  answers: {
    personalised: {
      label: "Accepter les publicités ciblées",
      description: "Les publicités peuvent être choisies pour vous.",
    },
    non_personalised: {
      label: "Accepter les publicités générales",
      description: "Les mêmes publicités pour tous.",
    },
    refused: {
      label: "Refuser",
      description: "Vous ne consentez à rien. Les publicités générales restent affichées.",
    },
  },
};
