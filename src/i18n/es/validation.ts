import type { validation as source } from "../en/validation";
import type { Translation } from "../Translation";

export const validation: Translation<typeof source> = {
  nameRequired: "Escribe un nombre.",
  textTooLong: "Usa 200 caracteres como máximo.",
  quantityRequired: "Escribe una cantidad.",
  quantityRange: "Escribe una cantidad entre 0,001 y 9999.",
  quantityPrecision: "Usa 3 decimales como máximo.",
  quantityAmbiguous: "El punto puede indicar miles o decimales. Escribe 1250 o 1,25.",
  priceRequired: "Escribe un precio.",
  priceRange: "Escribe un precio entre 0,01 y 9999,99.",
  pricePrecision: "Un precio tiene 2 decimales como máximo.",
  priceAmbiguous: "El separador puede indicar miles o decimales. Escribe 1234 o 1,23.",
  numberMalformed: "Escribe un número, como 2 o 1,5.",
};
