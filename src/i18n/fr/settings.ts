import type { settings as source } from "../en/settings";
import type { Translation } from "../Translation";

export const settings: Translation<typeof source> = {
  title: "Réglages",
  firstRun: {
    welcomeTitle: "Bienvenue dans Cellier",
    welcomeMessage:
      "Scannez vos courses, voyez si elles vous conviennent et utilisez-les avant qu’elles ne périment.",
    privacy: "Sans compte. Vos données restent sur ce téléphone.",
    start: "Commencer",
    step: "Étape {{stepNumber}} sur {{stepCount}}",
    dietTitle: "Évitez-vous certains aliments ?",
    skip: "Plus tard",
  },
  groups: {
    reminders: "Notifications",
    display: "Affichage",
    privacy: "Confidentialité",
  },
  dietary: "Allergènes et régime",
  dietaryEmpty: "Non renseignés",
  dietaryExplanation:
    "Cellier vous alerte dès que vous scannez un produit à éviter, et l’écarte des recettes.",
  notifications: "Recevoir les notifications",
  notificationsDescription: "Les dates vers 9 h, les rappels dès leur arrivée",
  warnDays: "Me prévenir",
  warnDaysValue_one: "{{count}} jour avant la date",
  warnDaysValue_other: "{{count}} jours avant la date",
  permission: {
    requestable: {
      title: "Autoriser les notifications",
      message: "En attendant, les alertes ne s’affichent que sur l’accueil.",
    },
    blocked: {
      title: "Votre téléphone bloque les notifications",
      message:
        "Ouvrez ses réglages pour les autoriser. Les alertes restent visibles sur l’accueil.",
    },
  },
  language: "Langue",
  theme: "Apparence",
  themes: {
    system: "Comme le téléphone",
    light: "Clair",
    dark: "Sombre",
  },
  currency: "Devise",
  currencies: {
    EUR: "Euro",
    GBP: "Livre sterling",
    USD: "Dollar américain",
    CHF: "Franc suisse",
    CAD: "Dollar canadien",
    AUD: "Dollar australien",
    NZD: "Dollar néo-zélandais",
    MXN: "Peso mexicain",
    ARS: "Peso argentin",
    PEN: "Sol péruvien",
    MAD: "Dirham marocain",
    CLP: "Peso chilien",
    COP: "Peso colombien",
    XPF: "Franc Pacifique",
  },
  about: {
    title: "À propos de Cellier",
    labelTitle: "L’étiquette a le dernier mot",
    labelMessage:
      "Les fiches produit sont saisies par des bénévoles et les recettes changent. Vérifiez toujours l’emballage, surtout en cas d’allergie. Cellier ne remplace pas un avis médical.",
    storage: "Ce qui est enregistré",
    hosts: "Qui est contacté, et pourquoi",
    credits: "Crédits et licences",
    topics: {
      stored: {
        title: "Chiffré, sur ce téléphone",
        text: "Votre profil, votre stock, vos listes, magasins et prix, les produits scannés et le fil des rappels.",
      },
      untracked: {
        title: "Ni compte ni mesure d’audience",
        text: "Cellier n’a pas de serveur. Vos données ne sortent que si vous partagez une sauvegarde ou un export.",
      },
      products: {
        title: "Open Food Facts",
        text: "Reçoit chaque code-barres recherché, votre langue et votre adresse IP, et renvoie le produit et sa photo. Hôtes : openfoodfacts.org, openbeautyfacts.org, openpetfoodfacts.org et openproductsfacts.org.",
      },
      recalls: {
        title: "RappelConso",
        text: "Reçoit votre adresse IP, et renvoie les rappels et leurs photos. Votre stock est vérifié sur le téléphone, sans jamais être envoyé. Hôtes : data.economie.gouv.fr et rappel.conso.gouv.fr.",
      },
    },
    licences: {
      products:
        "Données produit de ses contributeurs. Base ODbL 1.0, contenu DbCL 1.0, photos CC BY-SA 3.0.",
      recalls:
        "Rappels de la DGCCRF, de la DGAL, de la DGEC et de la DGPR, Licence Ouverte 2.0. Cellier n’est pas un service officiel.",
      illustrations: "Illustrations © Microsoft, licence MIT.",
      icons: "Icônes de Pictogrammers, licence Apache 2.0.",
      typeface: "Police des auteurs du projet Figtree, SIL Open Font License 1.1.",
    },
  },
};
