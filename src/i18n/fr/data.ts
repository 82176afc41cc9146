import type { data as source } from "../en/data";
import type { Translation } from "../Translation";

export const data: Translation<typeof source> = {
  title: "Vos données",
  summary: "Sauvegarder, exporter ou effacer",
  noticeTitle: "Ce téléphone détient la seule copie",
  noticeMessage: "Les sauvegardes et les exports ne sont pas chiffrés : gardez-les en lieu sûr.",
  keepOpen: "Gardez Cellier ouvert jusqu’à la fin.",
  counts: {
    stock_one: "{{count}} produit en stock",
    stock_other: "{{count}} produits en stock",
    lists_one: "{{count}} liste",
    lists_other: "{{count}} listes",
    prices_one: "{{count}} prix",
    prices_other: "{{count}} prix",
  },
  backup: {
    group: "Changer de téléphone",
    action: "Créer une sauvegarde",
    description: "Un fichier avec tout ce que vous avez saisi",
    oversized: "Aucune sauvegarde créée : elle dépasserait la limite de 100 Mo.",
  },
  restore: {
    action: "Restaurer une sauvegarde",
    description: "Remplace le contenu de ce téléphone",
    checking: "Vérification de la sauvegarde",
    restoring: "Restauration",
    title: "Restaurer cette sauvegarde ?",
    source: "Sauvegarde du {{date}}",
    replaces: "Remplace vos données et réglages",
    lockedData: "Les données verrouillées sont définitivement supprimées.",
    droppedTitle: "Vous n’auriez plus d’alerte pour : {{names}}",
    droppedMessage:
      "Le profil de la sauvegarde est différent. Vérifiez Allergènes et régime après la restauration.",
    confirm: "Restaurer",
    confirmReplace: "Remplacer et restaurer",
    done: "Sauvegarde restaurée",
    failedTitle: "Rien n’a été restauré",
    chooseAgain: "Choisir un fichier",
    faults: {
      oversized: {
        title: "Ce fichier est trop volumineux",
        message: "Une sauvegarde Cellier fait au plus 100 Mo.",
      },
      foreign: {
        title: "Ce n’est pas une sauvegarde Cellier",
        message:
          "Cherchez un fichier dont le nom commence par cellier-backup. Un export CSV ne peut pas être restauré.",
      },
      newer: {
        title: "Cette sauvegarde vient d’un Cellier plus récent",
        message: "Mettez l’application à jour, puis réessayez.",
      },
      truncated: {
        title: "Cette sauvegarde est incomplète",
        message: "Il en manque la fin. Envoyez ou téléchargez de nouveau le fichier.",
      },
      damaged: {
        title: "Cette sauvegarde est endommagée",
        message: "Une partie a été modifiée depuis sa création. Utilisez une autre copie.",
      },
      diskFull: {
        title: "La mémoire du téléphone est pleine",
        message: "Libérez de l’espace, puis réessayez.",
      },
      storage: {
        title: "Impossible de lire ou d’enregistrer le fichier",
        message: "Téléchargez-le sur ce téléphone, puis réessayez.",
      },
    },
  },
  export: {
    group: "Exporter vers un tableur (CSV)",
    preparing: "Préparation du fichier",
    failed:
      "Le fichier n’a pas pu être créé. Vérifiez qu’il reste de l’espace sur le téléphone, puis réessayez.",
    files: {
      archive: "Les quatre fichiers (ZIP)",
      stock: "Stock",
      lists: "Listes",
      prices: "Prix",
      stores: "Magasins",
    },
  },
  erase: {
    group: "Repartir de zéro",
    action: "Effacer toutes les données",
    title: "Effacer toutes les données ?",
    message:
      "Votre profil, votre stock, vos listes, vos prix et vos notifications seront supprimés de ce téléphone. C’est irréversible.",
    word: "EFFACER",
    prompt: "Tapez {{word}} pour confirmer",
    confirm: "Tout effacer",
  },
  csv: {
    columns: {
      name: "Nom",
      brand: "Marque",
      barcode: "Code-barres",
      quantity: "Quantité",
      unit: "Unité",
      location: "Emplacement",
      category: "Catégorie",
      expiryDate: "Date limite",
      dateType: "Type de date",
      estimated: "Estimée",
      opened: "Ouvert",
      useWithinDate: "Limite après ouverture ou décongélation",
      lot: "Lot",
      addedDate: "Ajouté le",
      list: "Liste",
      estimatedPrice: "Prix estimé par pièce ou kg ou litre",
      currency: "Devise",
      ticked: "Coché",
      store: "Magasin",
      price: "Prix",
      date: "Date",
      favourite: "Favori",
    },
    dateTypes: {
      use_by: "DLC",
      best_before: "DDM",
    },
    flags: {
      yes: "Oui",
      no: "Non",
    },
  },
};
