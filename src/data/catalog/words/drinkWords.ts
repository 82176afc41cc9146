import { DRINKS } from "../storage";
import type { AisleWordList } from "./wordList";

export const DRINK_WORDS: AisleWordList[] = [
  {
    storage: DRINKS,
    en: `drink, beverage, cocktail, mocktail, punch, shake, pop, mixer, bitters, shandy, pilsner,
      pils, porter, perry, mead, sake, soju, schnapps, absinthe, amaretto, limoncello, sambuca,
      grappa, ouzo, mezcal, triple sec, Irish cream, sangria, margarita, mojito, martini, spritz,
      claret, Bordeaux, Burgundy, Chianti, Rioja, Cabernet, Sauvignon, Pinot, Syrah, Zinfandel,
      Tempranillo, Moscato, Madeira, Marsala, latte, cappuccino, mocha, americano, macchiato,
      decaf, cold brew, chai, oolong, Darjeeling, Assam, infusion, Sprite, Fanta, 7UP, Dr Pepper,
      Mountain Dew, Gatorade, Powerade, Red Bull, Monster, Lucozade, Ribena, Irn-Bru, Schweppes,
      Perrier, Evian, San Pellegrino, Guinness, Heineken, Budweiser, Corona, Baileys, Aperol,
      Campari, Pimm’s, Nescafé, Nespresso, Tropicana, Capri-Sun, alcohol, liquor, booze`,
    fr: `boisson, cocktail, punch, apéritif, digestif, alcool, panaché, diabolo, orangeade,
      bordeaux, bourgogne, sancerre, sauternes, saint-émilion, médoc, pomerol, pouilly,
      châteauneuf, gewurztraminer, riesling, sylvaner, pinot, chardonnay, sauvignon, merlot,
      cabernet, gamay, chinon, saumur, vouvray, cahors, corbières, minervois, monbazillac, muscat,
      pineau, clairette, mousseux, blanquette de Limoux, hydromel, kir, crème de cassis, kirsch,
      génépi, chartreuse, absinthe, anisette, tequila, saké, sangria, mojito, cappuccino, déca,
      arabica, ristretto, lungo, maté, Ricard, Suze, Martini, Cointreau, Grand Marnier, Picon,
      Orangina, Oasis, Schweppes, Perrier, Badoit, Évian, Volvic, Vittel, Cristaline, Contrex,
      Hépar, Salvetat, Ricoré, Nescafé, Nespresso, Senseo, Kronenbourg, Leffe, Champomy, Pulco`,
    es: `bebida, cóctel, ponche, sangría, tinto de verano, calimocho, clara de limón, rioja,
      tempranillo, garnacha, crianza, moscatel, fino, oloroso, amontillado, Pedro Ximénez, txakoli,
      lambrusco, anís, pacharán, aguardiente, mezcal, pisco, pulque, mojito, bíter, naranjada,
      soda, capuchino, descafeinado, cortado, mate, Aquarius, Nestea, Kas, Trina, Bifrutas, Casera,
      Mahou, Estrella Galicia, Cruzcampo, Font Vella, Bezoya, birra`,
  },
];
