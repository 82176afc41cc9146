import { en } from "./en/index";
import { es } from "./es/index";
import { fr } from "./fr/index";

function flattenTexts(tree, prefix = "") {
  return Object.entries(tree).flatMap(([key, value]) =>
    typeof value === "string" ? [[prefix + key, value]] : flattenTexts(value, `${prefix}${key}.`),
  );
}

/** `count` is left out, since a singular form may spell the number as a word. */
function listPlaceholders(tree) {
  return flattenTexts(tree).map(([key, text]) => [
    key,
    [...new Set(text.match(/\{\{(?!count)\w+/g))].sort(),
  ]);
}

it.each([
  ["fr", fr],
  ["es", es],
])("%s has the placeholders of the English texts", (_language, translation) => {
  expect(Object.fromEntries(listPlaceholders(translation))).toEqual(
    Object.fromEntries(listPlaceholders(en)),
  );
});
