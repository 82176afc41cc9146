import type { startup as source } from "../en/startup";
import type { Translation } from "../Translation";

export const startup: Translation<typeof source> = {
  unavailable: {
    title: "Cellier ne peut pas ouvrir vos données",
    message:
      "Rien n’est perdu. Déverrouillez le téléphone, vérifiez qu’il reste de l’espace, puis réessayez.",
  },
  eraseFailed: {
    title: "L’effacement n’a pas abouti",
    message: "Des données sont peut-être encore sur ce téléphone. Réessayez pour effacer le reste.",
  },
  recovery: {
    title: "Vos données sont verrouillées",
    message:
      "La clé qui protège vos données n’est pas sur ce téléphone, ce qui peut arriver après un changement d’appareil. Restaurez une sauvegarde ou repartez de zéro.",
    reset: "Repartir de zéro",
    confirmTitle: "Supprimer les données verrouillées ?",
    confirmMessage:
      "Votre ancien stock, vos listes et vos prix seront définitivement supprimés de ce téléphone.",
    confirm: "Supprimer et recommencer",
  },
  crash: {
    title: "Un problème est survenu",
    message: "Cet écran ne répond plus. Vos données sont intactes.",
    action: "Retour à l’accueil",
  },
};
