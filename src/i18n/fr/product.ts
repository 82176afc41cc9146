import type { product as source } from "../en/product";
import type { Translation } from "../Translation";

export const product: Translation<typeof source> = {
  unnamed: "Produit sans nom",
  barcode: "Code-barres {{barcode}}",
  actions: {
    addToStock: "Ajouter au stock",
    addToList: "Sur ma liste",
    recordPrice: "Noter le prix",
    scanNext: "Scanner un autre produit",
    edit: "Modifier le produit",
    saveManual: "Enregistrer le produit",
  },
  lookup: {
    loading: {
      title: "Recherche en cours…",
      message: "Ses ingrédients et ses notes s’afficheront ici.",
    },
    busy: {
      title: "Service occupé, nouvel essai",
      message:
        "Open Food Facts limite les recherches. Ce produit s’ouvrira tout seul dès sa réponse.",
    },
    offline: {
      title: "Indisponible hors ligne",
      message: "Il sera recherché dès le retour du réseau.",
    },
    failed: {
      title: "La recherche a échoué",
      message: "Open Food Facts n’a pas répondu correctement. Cellier réessaiera dans un moment.",
    },
    unknown: {
      title: "Produit introuvable",
      message:
        "Open Food Facts ne connaît pas encore ce code. Nommez-le une fois, Cellier s’en souviendra.",
    },
  },
  manual: {
    title: "Ajoutez-le vous-même",
    optionalBrand: "Marque (facultatif)",
    source: "Saisi par vous. Open Food Facts n’a pas de fiche pour ce produit.",
  },
  edit: {
    note: "Vos modifications restent sur ce téléphone. Les allergènes et les ingrédients ne changent pas.",
  },
  namePrompt: {
    title: "Ce produit n’a pas encore de nom",
    message: "Nommez-le pour obtenir un rangement et une date.",
  },
  inStore: {
    title: "Code propre au magasin",
    message:
      "Un autre magasin peut l’utiliser pour autre chose. Vérifiez qu’il s’agit de votre produit, ou corrigez-le.",
  },
  grades: {
    title: "Comprendre les notes",
    notRated: "Non noté",
    nutrition: {
      title: "Nutrition",
      explanation:
        "Le Nutri-Score va de A à E. Il met en balance sucre, sel, graisses saturées et calories avec fibres, protéines, fruits et légumes.",
      values: {
        a: "Très bonne",
        b: "Bonne",
        c: "Moyenne",
        d: "Médiocre",
        e: "Mauvaise",
      },
    },
    environment: {
      title: "Environnement",
      explanation:
        "Le Green-Score va de A+ à F. Il estime l’impact de la culture, de la fabrication, de l’emballage et du transport.",
      values: {
        "a-plus": "Impact minime",
        a: "Impact très faible",
        b: "Impact faible",
        c: "Impact modéré",
        d: "Impact élevé",
        e: "Impact très élevé",
        f: "Impact maximal",
      },
    },
    processing: {
      title: "Transformation",
      explanation:
        "Le groupe NOVA va de 1, pour un aliment peu transformé, à 4, pour un aliment à base d’ingrédients industriels et d’additifs.",
      values: {
        "1": "Peu transformé",
        "2": "Ingrédient culinaire",
        "3": "Transformé",
        "4": "Ultra-transformé",
      },
    },
  },
  nutrients: {
    title: "Repères nutritionnels",
    names: {
      fat: "Matières grasses",
      "saturated-fat": "Acides gras saturés",
      sugars: "Sucres",
      salt: "Sel",
    },
    levels: {
      low: "Faible",
      moderate: "Modéré",
      high: "Élevé",
    },
  },
  attribution: {
    text: "Données des contributeurs d’{{source}} (ODbL), photo CC BY-SA. Elles peuvent être incomplètes ou anciennes.",
    link: "Voir sur {{source}}",
  },
};
