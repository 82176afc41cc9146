export const validation = {
  nameRequired: "Enter a name.",
  textTooLong: "Use 200 characters at most.",
  quantityRequired: "Enter a quantity.",
  quantityRange: "Enter a quantity from 0.001 to 9,999.",
  quantityPrecision: "Use 3 decimals at most.",
  quantityAmbiguous: "The comma could mark thousands or decimals. Write 1250 or 1.25.",
  priceRequired: "Enter a price.",
  priceRange: "Enter a price from 0.01 to 9,999.99.",
  pricePrecision: "A price has 2 decimals at most.",
  priceAmbiguous: "The separator could mark thousands or decimals. Write 1234 or 1.23.",
  numberMalformed: "Enter a number, such as 2 or 1.5.",
} as const;
