import { dictionaryTranslator } from "./dictionaryTranslator";

it("translates whole texts and keeps their order", async () => {
  const texts = await dictionaryTranslator.translate(["Spanish omelette", "Cottage pie"], "fr");
  expect(texts).toEqual(["Tortilla de pommes de terre", "Hachis Parmentier"]);
});

it("rejects a text that the dictionary lacks", async () => {
  await expect(dictionaryTranslator.translate(["Toast"], "es")).rejects.toThrow('"Toast"');
});
