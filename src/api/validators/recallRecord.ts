import { z } from "zod";

import type { Recall, RecallNotice } from "@domain/recalls/recall";
import {
  findBarcodesInLotText,
  findBarcodesInText,
  findExactBarcode,
} from "@domain/recalls/recallBarcodes";
import { isPlaceholderBrand } from "@domain/recalls/recallBrands";
import {
  findRecallCategory,
  findRecallInstruction,
  findRecallRisk,
  RECALL_INSTRUCTIONS,
} from "@domain/recalls/recallVocabulary";

import { parseIdentification, type Identification } from "./recallIdentification";

const OFFICIAL_SITE_URL = "https://rappel.conso.gouv.fr/";

// A warning with an unreadable detail is still a warning, so only its id and date are required.
const textSchema = z
  .string()
  .transform((text) => text.trim() || null)
  .catch(null);
const dateSchema = z.iso.date().nullable().catch(null);

export const recallIdSchema = z.object({ numero_fiche: z.string().trim().min(1) });

const wireSchema = recallIdSchema.extend({
  numero_version: z.int().nonnegative().catch(0),
  date_publication: z.iso.datetime({ offset: true, local: true }),
  libelle: textSchema,
  marque_produit: textSchema,
  modeles_ou_references: textSchema,
  identification_produits: z
    .union([z.string(), z.array(z.coerce.string())])
    .nullable()
    .catch(null),
  categorie_produit: textSchema,
  sous_categorie_produit: textSchema,
  conditionnements: textSchema,
  risques_encourus: textSchema,
  motif_rappel: textSchema,
  conduites_a_tenir_par_le_consommateur: textSchema,
  preconisations_sanitaires: textSchema,
  distributeurs: textSchema,
  zone_geographique_de_vente: textSchema,
  date_debut_commercialisation: dateSchema,
  date_date_fin_commercialisation: dateSchema,
  modalites_de_compensation: textSchema,
  numero_contact: textSchema,
  informations_complementaires: textSchema,
  informations_complementaires_publiques: textSchema,
  liens_vers_les_images: textSchema,
  lien_vers_la_fiche_rappel: textSchema,
  lien_vers_la_liste_des_produits: textSchema,
});
type WireRecord = z.infer<typeof wireSchema>;

/** The `select` parameter of a recall request. */
export const RECALL_FIELDS = Object.keys(wireSchema.shape);

function splitList(text: string | null): string[] {
  return (text ?? "")
    .split("|")
    .map((value) => value.trim())
    .filter(Boolean);
}

function findOfficialUrl(text: string | null): string | null {
  return splitList(text).find((url) => url.startsWith(OFFICIAL_SITE_URL)) ?? null;
}

function listBarcodes(record: WireRecord, { lots, notes }: Identification): string[] {
  const freeTexts = [
    ...notes,
    record.libelle,
    record.modeles_ou_references,
    record.conditionnements,
    record.informations_complementaires,
    record.informations_complementaires_publiques,
  ];
  const barcodes = [
    ...lots.flatMap(({ code }) => (code && findExactBarcode(code)) || []),
    ...lots.flatMap(({ lotText }) => findBarcodesInLotText(lotText ?? "")),
    ...freeTexts.flatMap((text) => findBarcodesInText(text ?? "")),
  ];
  return [...new Set(barcodes)];
}

function buildNotice(record: WireRecord): RecallNotice {
  const instructionLabels = splitList(record.conduites_a_tenir_par_le_consommateur);
  const instructions = instructionLabels.map(findRecallInstruction);
  const additionalTexts = new Set([
    record.informations_complementaires,
    record.informations_complementaires_publiques,
  ]);
  return {
    description: record.modeles_ou_references,
    packaging: record.conditionnements,
    otherRisks: splitList(record.risques_encourus).filter((label) => !findRecallRisk(label)),
    instructions: RECALL_INSTRUCTIONS.filter((instruction) => instructions.includes(instruction)),
    otherInstructions: instructionLabels.filter((_label, index) => !instructions[index]),
    healthAdvice: record.preconisations_sanitaires,
    distributors: record.distributeurs,
    saleArea: record.zone_geographique_de_vente,
    saleStartDate: record.date_debut_commercialisation,
    saleEndDate: record.date_date_fin_commercialisation,
    compensation: record.modalites_de_compensation,
    contact: record.numero_contact,
    additionalInformation: [...additionalTexts].filter(Boolean).join("\n") || null,
    noticeUrl: findOfficialUrl(record.lien_vers_la_fiche_rappel),
    productListUrl: findOfficialUrl(record.lien_vers_la_liste_des_produits),
  };
}

/** Validates one record of the `rappelconso-v2-gtin-espaces` dataset. */
export const recallRecordSchema = wireSchema.transform((record): Recall => {
  const identification = parseIdentification(record.identification_produits);
  const brand = record.marque_produit;
  const risks = splitList(record.risques_encourus).flatMap((label) => findRecallRisk(label) ?? []);
  return {
    id: record.numero_fiche,
    version: record.numero_version,
    // The value is Paris local time mislabelled as UTC, so its offset is dropped.
    publishedAt: record.date_publication.slice(0, 19),
    category: findRecallCategory(
      record.categorie_produit ?? "",
      record.sous_categorie_produit ?? "",
    ),
    title: record.libelle ?? record.modeles_ou_references ?? record.numero_fiche,
    brand: brand === null || isPlaceholderBrand(brand) ? null : brand,
    risks: [...new Set(risks)],
    reason: record.motif_rappel,
    imageUrl: findOfficialUrl(record.liens_vers_les_images),
    barcodes: listBarcodes(record, identification),
    lots: identification.lots,
    notice: buildNotice(record),
  };
});
