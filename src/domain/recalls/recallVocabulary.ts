import { foldText } from "../text/normalize";

/** In the order of the filter chips. */
export const RECALL_CATEGORIES = [
  "food",
  "toys",
  "cosmetics",
  "automotive",
  "children",
  "hygiene",
  "home",
  "electrical",
  "clothing",
  "sports",
  "other",
] as const;
export type RecallCategory = (typeof RECALL_CATEGORIES)[number];

// The provider files toys and cosmetics as subcategories, so those are tested first.
const CATEGORY_PATTERNS: [RecallCategory, RegExp][] = [
  ["toys", /\/jouets$/],
  ["cosmetics", /\/cosmetiques$/],
  ["food", /^alimentation/],
  ["automotive", /^automobiles/],
  ["children", /^bebes/],
  ["hygiene", /^hygiene/],
  ["home", /^maison/],
  ["electrical", /^(appareils electriques|equipements de communication)/],
  ["clothing", /^vetements/],
  ["sports", /^sports/],
];

export function findRecallCategory(category: string, subcategory: string): RecallCategory {
  const path = foldText(`${category}/${subcategory}`);
  return CATEGORY_PATTERNS.find(([, pattern]) => pattern.test(path))?.[0] ?? "other";
}

/** The six official instructions, most urgent first. */
export const RECALL_INSTRUCTIONS = [
  "stop_consuming",
  "stop_using",
  "return_to_store",
  "destroy",
  "contact_customer_service",
  "contact_store",
] as const;
export type RecallInstruction = (typeof RECALL_INSTRUCTIONS)[number];

const INSTRUCTIONS_BY_LABEL = new Map<string, RecallInstruction>([
  ["ne plus consommer", "stop_consuming"],
  ["ne plus utiliser le produit", "stop_using"],
  ["rapporter le produit au point de vente", "return_to_store"],
  ["detruire le produit", "destroy"],
  ["contacter le service consommateur", "contact_customer_service"],
  ["contacter le point de vente", "contact_store"],
]);

export function findRecallInstruction(label: string): RecallInstruction | null {
  return INSTRUCTIONS_BY_LABEL.get(foldText(label)) ?? null;
}

// Patterns, since the provider rewords its labels without notice. The first match wins.
const RISK_PATTERNS = {
  listeria: /^listeria/,
  salmonella: /^salmonell/,
  e_coli: /^escherichia/,
  botulism: /botulinum/,
  norovirus: /^norovirus/,
  microbes:
    /biologique|^(staphylo|bacillus|clostridium|campylobacter|vibrio|pseudomonas|cronobacter|parasite)/,
  allergen: /allergisante/,
  foreign_body: /^(non )?inertes/,
  toxin: /toxine|^(patuline|datura)/,
  pesticides: /pesticide|phytosanitaire/,
  heavy_metals: /metaux lourds/,
  banned_substance: /interdite|non autorise/,
  chemical: /chimique|^(additifs|hydrocarbures|dioxines|residus|depassement de seuil)/,
  manufacturing_defect: /^defaut de fabrication/,
  labelling: /etiquetage/,
  spoilage: /organoleptique/,
  choking: /^etouffement/,
  suffocation: /^(suffocation|asphyxie)/,
  strangulation: /^(strangulation|etranglement)/,
  injury: /^(blessure|coupure|coincement)/,
  fire: /^incendie/,
  burns: /^brulure/,
  electric_shock: /^choc electrique/,
  drowning: /^noyade/,
  eye_damage: /a la vue/,
  hearing_damage: /auditi/,
  environment: /environnement/,
  unspecified: /^(autre risque|risque sanitaire|securite$)/,
};
export type RecallRisk = keyof typeof RISK_PATTERNS;
export const RECALL_RISKS = Object.keys(RISK_PATTERNS) as RecallRisk[];

export function findRecallRisk(label: string): RecallRisk | null {
  const foldedLabel = foldText(label);
  return RECALL_RISKS.find((risk) => RISK_PATTERNS[risk].test(foldedLabel)) ?? null;
}
