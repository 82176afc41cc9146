import type { validation as source } from "../en/validation";
import type { Translation } from "../Translation";

export const validation: Translation<typeof source> = {
  nameRequired: "Saisissez un nom.",
  textTooLong: "200 caractères au maximum.",
  quantityRequired: "Saisissez une quantité.",
  quantityRange: "Saisissez une quantité de 0,001 à 9 999.",
  quantityPrecision: "3 décimales au maximum.",
  quantityAmbiguous: "Le point peut marquer des milliers ou des décimales. Écrivez 1250 ou 1,25.",
  priceRequired: "Saisissez un prix.",
  priceRange: "Saisissez un prix de 0,01 à 9 999,99.",
  pricePrecision: "Un prix a 2 décimales au maximum.",
  priceAmbiguous: "Le séparateur peut marquer des milliers ou des décimales. Écrivez 1234 ou 1,23.",
  numberMalformed: "Saisissez un nombre, comme 2 ou 1,5.",
};
