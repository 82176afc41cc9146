import type { Language, Unit } from "@data/vocabulary";

import { parseQuickAddText } from "./parseQuickAddText";
import { createQuickAddFieldSchema } from "./quickAddFieldSchema";

describe("parseQuickAddText", () => {
  it.each<[string, Language, string, Unit, string]>([
    ["2 kg pommes", "fr", "2", "kg", "Pommes"],
    ["500g de farine", "fr", "500", "g", "Farine"],
    ["1kg d’oranges", "fr", "1", "kg", "Oranges"],
    ["6 œufs", "fr", "6", "pcs", "Œufs"],
    ["20 cl crème", "fr", "200", "ml", "Crème"],
    ["2 laitues", "fr", "2", "pcs", "Laitues"],
    ["3 gousses d'ail", "fr", "3", "pcs", "Gousses d'ail"],
    ["deux citrons", "fr", "2", "pcs", "Citrons"],
    ["une douzaine d'œufs", "fr", "12", "pcs", "Œufs"],
    ["un demi-kilo de carottes", "fr", "0.5", "kg", "Carottes"],
    ["pommes 2 kg", "fr", "2", "kg", "Pommes"],
    ["yaourts 4", "fr", "4", "pcs", "Yaourts"],
    ["6 x 1,5 l d'eau", "fr", "6", "pcs", "Eau 1,5 l"],
    ["eau 6x1,5l", "fr", "6", "pcs", "Eau 1,5l"],
    ["2 cola 1,5 l", "fr", "2", "pcs", "Cola 1,5 l"],
    ["2 4 épices", "fr", "2", "pcs", "4 épices"],
    ["4 épices x2", "fr", "2", "pcs", "4 épices"],
    ["1,250 kg rôti", "fr", "1.25", "kg", "Rôti"],
    ["1.250 kg rôti", "fr", "1.25", "kg", "Rôti"],
    ["milk x2", "en", "2", "pcs", "Milk"],
    ["Milk × 2", "en", "2", "pcs", "Milk"],
    ["2x milk", "en", "2", "pcs", "Milk"],
    ["x2 milk", "en", "2", "pcs", "Milk"],
    ["lemons (3)", "en", "3", "pcs", "Lemons"],
    ["  1.5   KG  of potatoes ", "en", "1.5", "kg", "Potatoes"],
    ["1,500 g flour", "en", "1500", "g", "Flour"],
    ["½ kg mince", "en", "0.5", "kg", "Mince"],
    ["2 lb mince", "en", "908", "g", "Mince"],
    ["half a dozen eggs", "en", "6", "pcs", "Eggs"],
    ["2 7up", "en", "2", "pcs", "7up"],
    ["1,5 l leche", "es", "1.5", "l", "Leche"],
    ["medio kilo de tomates", "es", "0.5", "kg", "Tomates"],
    ["1/4 kg jamón", "es", "0.25", "kg", "Jamón"],
    ["dos barras de pan", "es", "2", "pcs", "Barras de pan"],
    ["3 uds. aguacate", "es", "3", "pcs", "Aguacate"],
    ["1½ kg flour", "en", "1.5", "kg", "Flour"],
    ["flour 1½ kg", "en", "1.5", "kg", "Flour"],
    ["1 1/2 kg rice", "en", "1.5", "kg", "Rice"],
    ["one and a half kilos of rice", "en", "1.5", "kg", "Rice"],
    ["a couple of lemons", "en", "2", "pcs", "Lemons"],
    ["dozen eggs", "en", "12", "pcs", "Eggs"],
    ["- 2 lemons", "en", "2", "pcs", "Lemons"],
    ["un kilo et demi de pommes", "fr", "1.5", "kg", "Pommes"],
    ["1kg5 pommes", "fr", "1.5", "kg", "Pommes"],
    ["1 kg 250 de pommes", "fr", "1.25", "kg", "Pommes"],
    ["2 l 7 up", "fr", "2", "l", "7 up"],
    ["kilo y medio de patatas", "es", "1.5", "kg", "Patatas"],
    ["2 kilos y medio de naranjas", "es", "2.5", "kg", "Naranjas"],
    ["un cuarto de kilo de setas", "es", "0.25", "kg", "Setas"],
    ["1/4 de kilo de setas", "es", "0.25", "kg", "Setas"],
    ["1'5 l leche de soja", "es", "1.5", "l", "Leche de soja"],
    ["1k patatas", "es", "1", "kg", "Patatas"],
    ["2 de leche", "es", "2", "pcs", "Leche"],
  ])("reads the amount in %j (%s)", (text, language, quantity, unit, name) => {
    expect(parseQuickAddText(text, language)).toEqual({ name, amount: { quantity, unit } });
  });

  it.each<[string, Language]>([
    ["7up", "en"],
    ["7 Up", "en"],
    ["Five spice", "en"],
    ["Nappies size 4", "en"],
    ["Weetabix", "en"],
    ["00 flour", "en"],
    ["pH strips", "en"],
    ["4 épices", "fr"],
    ["Quatre quarts", "fr"],
    ["Dos de cabillaud", "fr"],
    ["Demi-sel", "fr"],
    ["Farine T55", "fr"],
    ["Pastis 51", "fr"],
    ["Oméga 3", "fr"],
    ["Shampooing 2 en 1", "fr"],
    ["100 % pur jus", "fr"],
    ["Chocolat 70%", "fr"],
    ["Media crema", "es"],
    ["Cuarto trasero de pollo", "es"],
    ["Des de jambon", "fr"],
    ["Lait 1/2 écrémé", "fr"],
  ])("keeps %j (%s) whole as a name", (text, language) => {
    expect(parseQuickAddText(text, language)).toEqual({ name: text, amount: null });
  });

  it.each<[string, Language, string]>([
    ["some apples", "en", "Apples"],
    ["du pain", "fr", "Pain"],
    ["de l’huile", "fr", "Huile"],
    ["unos tomates", "es", "Tomates"],
  ])("drops the article of %j (%s)", (text, language, name) => {
    expect(parseQuickAddText(text, language)).toEqual({ name, amount: null });
  });
});

describe("createQuickAddFieldSchema", () => {
  it.each([
    ["10000 kg pommes", "quantityRange"],
    ["0,0001 kg safran", "quantityRange"],
    ["0 kg pommes", "quantityRange"],
    ["2 kg", "nameRequired"],
    ["a".repeat(201), "textTooLong"],
  ])("rejects %j as %s", (text, expectedCode) => {
    const { error } = createQuickAddFieldSchema("fr").safeParse(text);
    expect(error?.issues.map((issue) => issue.message)).toEqual([expectedCode]);
  });
});
