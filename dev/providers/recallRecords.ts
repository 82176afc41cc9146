import { addCalendarDays, type CalendarDate } from "@domain/date/calendarDate";

/** One record of the dataset, in the provider's wire format. */
export type RecallRecord = {
  numero_fiche: string;
  date_publication: string;
  [field: string]: unknown;
};

const USE_BY = "date limite de consommation";

/** Joins the five cells of one `identification_produits` block. */
export function buildLotBlock(code: string, lot = "", startDate = "", endDate = "", type = USE_BY) {
  return [code, lot, startDate ? type : "non concerné", startDate, endDate].join("$");
}

/** A food recall without a barcode, published at 09:00 on `date`, unless `fields` differ. */
export function buildRecallRecord(
  id: string,
  date: CalendarDate,
  fields: Partial<RecallRecord> = {},
): RecallRecord {
  const serialNumber = Number(id.replace(/\D/g, ""));
  return {
    id: serialNumber,
    numero_fiche: id,
    numero_version: 1,
    date_publication: `${date}T09:00:00+00:00`,
    libelle: "terrine de campagne 180g",
    marque_produit: "conserverie du ponant",
    modeles_ou_references: fields.libelle ?? "terrine de campagne 180g",
    identification_produits: [buildLotBlock("", "tous les lots")],
    categorie_produit: "alimentation",
    sous_categorie_produit: "autres",
    conditionnements: null,
    risques_encourus: "listeria monocytogenes (agent responsable de la listériose)",
    motif_rappel: "présence de listeria monocytogenes détectée lors d'un autocontrôle",
    conduites_a_tenir_par_le_consommateur:
      "ne plus consommer|rapporter le produit au point de vente",
    preconisations_sanitaires: null,
    distributeurs: "marché bleu¤super halles",
    zone_geographique_de_vente: "france entière",
    date_debut_commercialisation: addCalendarDays(date, -20),
    date_date_fin_commercialisation: addCalendarDays(date, -1),
    modalites_de_compensation: "remboursement",
    numero_contact: null,
    informations_complementaires: null,
    informations_complementaires_publiques: null,
    liens_vers_les_images: null,
    lien_vers_la_fiche_rappel: `https://rappel.conso.gouv.fr/fiche-rappel/${serialNumber}/interne`,
    lien_vers_la_liste_des_produits: null,
    ...fields,
  };
}
