import { addCalendarDays, type CalendarDate } from "@domain/date/calendarDate";

import { buildLotBlock, buildRecallRecord, type RecallRecord } from "./recallRecords";
import { generateBarcode, SAMPLE_BARCODES } from "./sampleProducts";

/** The barcode that the fixed recall lists: the sample goat's cheese. */
const FIXED_RECALL_BARCODE = SAMPLE_BARCODES.goatCheese;

/** The barcodes that the sample recalls list. */
export const RECALLED_BARCODES = {
  trout: generateBarcode(90_000_001),
  teddyBear: generateBarcode(90_000_002),
  pancakes: generateBarcode(90_000_003),
  handCream: generateBarcode(90_000_004),
  sesame: generateBarcode(90_000_005),
  terrine: generateBarcode(90_000_006),
};

const BEST_BEFORE = "date de durabilité minimale";

const LISTERIA_ADVICE =
  "en cas de fièvre, de maux de tête ou de courbatures après avoir mangé ce produit, consultez un médecin et signalez-lui ce rappel. les signes peuvent apparaître plusieurs semaines après le repas.¤les femmes enceintes et les personnes âgées ou fragiles doivent être particulièrement attentives.";

export function buildFixedRecall(today: CalendarDate): RecallRecord {
  const getDate = (dayCount: number) => addCalendarDays(today, dayCount);
  return buildRecallRecord("2027-01-0100", today, {
    libelle: "bûche de chèvre 180g",
    marque_produit: "ferme des prés",
    modeles_ou_references: "bûche de chèvre au lait cru, sous papier",
    identification_produits: [
      buildLotBlock(FIXED_RECALL_BARCODE, "c2417", getDate(5), getDate(12)),
      buildLotBlock(FIXED_RECALL_BARCODE, "c2418", getDate(14)),
    ],
    preconisations_sanitaires: LISTERIA_ADVICE,
  });
}

function buildNonFoodFields(category: string, subcategory: string, risk: string, reason: string) {
  return {
    categorie_produit: category,
    sous_categorie_produit: subcategory,
    risques_encourus: risk,
    motif_rappel: reason,
    conduites_a_tenir_par_le_consommateur:
      "ne plus utiliser le produit|contacter le service consommateur",
  };
}

/** Invented recalls, dated back from `today`. None concerns a sample product. */
export function buildSampleRecalls(today: CalendarDate): RecallRecord[] {
  const getDate = (dayCount: number) => addCalendarDays(today, dayCount);
  const samples: [dayCount: number, fields: Partial<RecallRecord>][] = [
    [
      0,
      {
        libelle: "truite fumée 4 tranches 120g",
        marque_produit: "fumoir des aulnes",
        identification_produits: [buildLotBlock(RECALLED_BARCODES.trout, "t0392", getDate(9))],
        preconisations_sanitaires: LISTERIA_ADVICE,
      },
    ],
    [
      -1,
      {
        libelle: "peluche ourson 25cm",
        marque_produit: "petit nuage",
        identification_produits: [buildLotBlock(RECALLED_BARCODES.teddyBear, "pn-2210")],
        ...buildNonFoodFields(
          "bébés-enfants (hors alimentaire)",
          "jouets",
          "étouffement",
          "les yeux peuvent se détacher. un jeune enfant pourrait les avaler.",
        ),
      },
    ],
    [
      -3,
      {
        libelle: "galettes de sarrasin bio x6",
        marque_produit: "crêperie kerloane",
        identification_produits: [
          buildLotBlock(RECALLED_BARCODES.pancakes, "g118", getDate(4), getDate(16)),
        ],
        risques_encourus: "substances allergisantes non déclarées",
        motif_rappel: "présence de gluten non mentionnée sur l'étiquette",
      },
    ],
    [
      -6,
      {
        libelle: "crème pour les mains à la rose 75ml",
        marque_produit: "jardin d'ysé",
        identification_produits: [buildLotBlock(RECALLED_BARCODES.handCream, "tous les lots")],
        ...buildNonFoodFields(
          "hygiène-beauté",
          "cosmétiques",
          "risque chimique",
          "le produit contient un conservateur interdit.",
        ),
      },
    ],
    [
      -9,
      {
        libelle: "citadine voiture particulière",
        marque_produit: "vélocia",
        numero_version: 0,
        identification_produits: ["03.02.2024 - 18.11.2025$$$$"],
        ...buildNonFoodFields(
          "automobiles et moyens de déplacement",
          "automobiles, motos, scooters",
          "blessures|incendie",
          "un raccord de carburant peut se desserrer.",
        ),
        conduites_a_tenir_par_le_consommateur: null,
      },
    ],
    [
      -12,
      {
        libelle: "camembert au lait cru aop 250g",
        marque_produit: "clos saint-aubrin",
        identification_produits: [buildLotBlock("", "k-551", getDate(6), getDate(20))],
        risques_encourus: "escherichia coli shiga toxinogène (stec)",
        motif_rappel: "suspicion de contamination par escherichia coli",
      },
    ],
    [
      -20,
      {
        libelle: "bouilloire électrique 1,7 l",
        marque_produit: "calorine",
        ...buildNonFoodFields(
          "appareils électriques, outils",
          "appareils électriques, électroménager",
          "brûlures|choc électrique",
          "la poignée peut se rompre quand la bouilloire est pleine.",
        ),
      },
    ],
    [
      -70,
      {
        libelle: "graines de sésame 200g",
        marque_produit: "sans marque",
        identification_produits: [
          buildLotBlock(RECALLED_BARCODES.sesame, "s77", getDate(300), "", BEST_BEFORE),
        ],
        risques_encourus: "dépassement des limites autorisées de pesticides",
        motif_rappel: "teneur en résidus supérieure à la limite réglementaire",
      },
    ],
    [
      -400,
      {
        identification_produits: [buildLotBlock(RECALLED_BARCODES.terrine, "tc09", getDate(-380))],
      },
    ],
  ];
  return samples.map(([dayCount, fields], index) =>
    buildRecallRecord(`2027-01-000${index + 1}`, getDate(dayCount), fields),
  );
}
