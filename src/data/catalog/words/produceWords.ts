import { CHILLED_PRODUCE, PRODUCE } from "../storage";
import type { AisleWordList } from "./wordList";

export const PRODUCE_WORDS: AisleWordList[] = [
  {
    storage: CHILLED_PRODUCE,
    en: `vegetables, veg, veggies, greens, leaves, herbs, kohlrabi, radicchio, escarole, frisee,
      sorrel, chervil, marjoram, lovage, lemon balm, purslane, samphire, microgreens, alfalfa,
      pea shoots, salsify, marrow, chayote, jicama, taro, tomatillo, galangal, lotus root, rapini,
      broccoli rabe, choy sum, nettles, cardoon, truffle, morel, enoki, cremini, poblano,
      scotch bonnet, gourd, cactus, nopales, gooseberry, elderberry, mulberry, boysenberry,
      loganberry, lingonberry, huckleberry, crudites, slaw, lima beans, wax beans, mustard greens,
      courgetti, ramps, fiddleheads`,
    fr: `légumes, crudités, herbes, fines herbes, chou-rave, trévise, oseille, cerfeuil, pourpier,
      salicorne, pissenlit, salsifis, scorsonère, crosnes, cardon, pâtisson, chayote, christophine,
      igname, taro, ortie, truffe, bolet, trompette de la mort, pied de mouton, lactaire,
      graines germées, airelles, groseille à maquereau, baies, sureau, mélisse, rougette, lollo,
      chicorée, fanes, ail des ours, haricots, cive, aromates`,
    es: `verduras, hortalizas, vegetales, hierbas, borraja, cardo, grelos, nabiza, achicoria,
      acedera, perifollo, verdolaga, colirrábano, chayote, jícama, ñame, malanga, nopales,
      tomatillo, trufa, colmenillas, calçots, ajetes, ajos tiernos, brotes, bayas, epazote,
      quelites, huitlacoche, batavia, radicchio, salsifí, calabacita, pencas`,
  },
  {
    storage: PRODUCE,
    en: `fruit, citrus, guava, kumquat, pomelo, loquat, medlar, dragon fruit, pitaya, star fruit,
      carambola, jackfruit, durian, rambutan, longan, mangosteen, cherimoya, custard apple,
      soursop, physalis, prickly pear, tamarind, tamarillo, feijoa, yuzu, bergamot, tangelo, pluot,
      pawpaw, breadfruit, acai`,
    fr: `fruits, agrumes, goyave, kumquat, nèfle, pitaya, fruit du dragon, carambole, ramboutan,
      mangoustan, chérimole, anone, corossol, physalis, figue de Barbarie, tamarin, yuzu,
      bergamote, cédrat, combava, nashi, longane, jujube, pavie`,
    es: `frutas, cítricos, guayaba, nísperos, chirimoya, pitahaya, pitaya, carambola, rambután,
      mangostán, guanábana, higo chumbo, tamarindo, mamey, zapote, granadilla, lulo, uchuva,
      kumquat, quinoto, endrinas, madroño, pavía`,
  },
];
