import type { FoodForm } from "../foodDefinition";
import type { WordList } from "./wordList";

/** The "flavoured" form has no words: it follows from a second food in the name. */
export const FORM_WORDS: Record<Exclude<FoodForm, "flavoured">, WordList> = {
  // "Glacé" and "helada" also mean iced or glazed, so frozen desserts are listed by name.
  frozen: {
    en: `frozen, deep-frozen`,
    fr: `surgelé, congelé`,
    es: `congelado, congelada, ultracongelado, ultracongelada`,
  },
  canned: {
    en: `canned, tinned, tin, can, jar, jarred, in oil, in olive oil, in sunflower oil, in brine,
      in syrup, in juice, in spring water, in water, in tomato sauce, in vinegar, pickled,
      preserved, candied, crystallised, crystallized, UHT, long-life`,
    fr: `conserve, boîte, bocal, appertisé, à l’huile, à l’huile d’olive, au naturel, au sirop,
      au vinaigre, en saumure, confit, confite, cristallisé, UHT, longue conservation, stérilisé`,
    es: `conserva, lata, bote, tarro, frasco, enlatado, enlatada, en aceite, en aceite de oliva,
      en aceite de girasol, al natural, en almíbar, en su jugo, escabeche, en vinagre,
      en salmuera, en su tinta, encurtido, triturado, confitado, confitada, escarchada, UHT, brik,
      brick`,
  },
  dried: {
    en: `dried, dry, dehydrated, freeze-dried, sun-dried, powder, powdered, ground, granules,
      instant`,
    fr: `sec, sèche, séché, déshydraté, lyophilisé, poudre, moulu, instantané`,
    es: `seco, seca, deshidratado, deshidratada, desecado, desecada, liofilizado, liofilizada,
      polvo, molido, molida, instantáneo, instantánea`,
  },
  smoked: {
    en: `smoked`,
    fr: `fumé`,
    es: `ahumado, ahumada`,
  },
  roasted: {
    en: `roasted, roast, grilled, toasted, fried, baked, marinated, seasoned, glazed, caramelised,
      caramelized`,
    fr: `rôti, grillé, frit, mariné, assaisonné, caramélisé, braisé`,
    es: `asado, asada, tostado, tostada, frito, frita, marinado, marinada, adobado, adobada,
      caramelizado, a la plancha`,
  },
  prepared: {
    en: `cooked, boiled, steamed, mashed, scrambled, stuffed, breaded, battered, creamed, stewed,
      microwave, carbonara, bolognese, alfredo, tikka, tandoori, sweet and sour, Bourguignon,
      stroganoff, Wellington, pilau, pilaf`,
    fr: `cuit, cuite, précuit, cuisiné, farci, pané, sauté, mijoté, gratiné, brouillé, dur,
      carbonara, bolognaise, basquaise, cantonais, tikka, tandoori, dauphinois, sarladaise,
      meunière, marinière, micro-ondes`,
    es: `cocido, cocida, precocinado, precocinada, cocinado, hervido, relleno, rellena, empanado,
      rebozado, rebozada, guisado, guisada, carbonara, boloñesa, tres delicias, bravas, ajillo,
      microondas`,
  },
  leftover: {
    en: `leftover`,
    fr: `reste`,
    es: `resto`,
  },
  imitation: {
    en: `vegan, vegetarian, veggie, plant-based, meat-free, meatless, dairy-free, non-dairy,
      substitute, alternative`,
    fr: `végan, végane, végétal, végétarien, végétarienne, veggie, simili`,
    es: `vegano, vegana, vegetal, vegetariano, vegetariana, sucedáneo`,
  },
  fresh: {
    en: `fresh, freshly squeezed, chilled, refrigerated`,
    fr: `frais, fraîche, réfrigéré`,
    es: `fresco, fresca, refrigerado, refrigerada`,
  },
};
