import type { scanner as source } from "../en/scanner";
import type { Translation } from "../Translation";

export const scanner: Translation<typeof source> = {
  modeLabel: "Mode de scan",
  modes: {
    look_up: "Consulter",
    put_away: "Ranger",
  },
  hint: "Visez un code-barres",
  torchOn: "Allumer la lampe",
  torchOff: "Éteindre la lampe",
  entry: {
    open: "Saisir le code",
    label: "Code-barres",
    placeholder: "Les chiffres sous les barres",
    searchAnyway: "Rechercher quand même",
    errors: {
      empty: "Saisissez les chiffres imprimés sous les barres.",
      malformed: "Un code-barres compte de 8 à 14 chiffres.",
      wrong_check_digit: "Vérifiez les chiffres : l’un d’eux semble incorrect.",
    },
  },
  camera: {
    requestable: {
      title: "Scannez avec l’appareil photo",
      message:
        "Cellier n’utilise l’appareil photo que pour lire les codes-barres. Aucune image n’est enregistrée ni envoyée.",
      action: "Autoriser l’appareil photo",
    },
    blocked: {
      title: "Accès à l’appareil photo refusé",
      message:
        "Autorisez l’appareil photo dans les réglages du téléphone pour scanner, ou saisissez le code ci-dessous.",
      action: "Ouvrir les réglages",
    },
    failed: {
      title: "L’appareil photo n’a pas démarré",
      message:
        "Une autre application l’utilise peut-être. Réessayez, ou saisissez le code ci-dessous.",
      action: "Réessayer",
    },
  },
  batch: {
    title_one: "{{count}} scanné",
    title_other: "{{count}} scannés",
    editHint: "Touchez pour modifier",
    warningCount: "{{count}} à vérifier",
    emptyTitle: "Scannez vos courses",
    emptyMessage: "Présentez les produits un à un. Le rangement et la date sont remplis pour vous.",
    addAll: "Tout ajouter au stock",
    added_one: "{{count}} produit ajouté au stock",
    added_other: "{{count}} produits ajoutés au stock",
    clear: "Tout retirer",
    removed_one: "{{count}} produit retiré",
    removed_other: "{{count}} produits retirés",
    openProduct: "Fiche de {{name}}",
    updatesItem: "Complète « {{name}} », déjà en stock",
    addSeparately: "Ajouter à part",
    warningAnnouncement: "{{name}} est à vérifier",
    status: {
      loading: "Recherche en cours…",
      busy: "En attente de recherche",
      offline: "Recherche au retour du réseau",
      failed: "Nouvel essai dans un moment",
      unknown: "Produit inconnu : touchez pour le nommer",
    },
  },
};
