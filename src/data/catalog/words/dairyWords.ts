import { DAIRY } from "../storage";
import type { AisleWordList } from "./wordList";

export const DAIRY_WORDS: AisleWordList[] = [
  {
    storage: DAIRY,
    en: `dairy, Cambozola, whipped topping, Cool Whip, Derby, Yarg, Romano, Oaxaca, Manouri,
      Kefalotyri, Tilsit, Vacherin, Chobani, Oikos, Yoplait, Alpro, ayran, smetana, Wensleydale,
      Cheshire, Lancashire, Caerphilly, Double Gloucester, Colby, pepper jack, provolone, asiago,
      fontina, taleggio, havarti, Jarlsberg, Muenster, scamorza, Appenzeller, Limburger, cotija,
      labneh, curd, whey, creamer, eggnog, Babybel, Boursin, Dairylea, Cathedral City, Yakult,
      Actimel, Activia, Danone, Müller, Lurpak, egg white, egg yolk, yolk, mousse, trifle, pudding,
      parfait`,
    fr: `laitage, tommette, tomette, chavignol, soumaintrain, saint-albray, chamois d’or, rouy,
      bresse bleu, brique de brebis, pérail, bethmale, vieux-lille, rigotte, brillat, mâconnais,
      pouligny, gaperon, yoplait, yaos, hipro, Planta fin, St Hubert, Primevère, pot de crème,
      petit pot de crème, lait caillé, produit laitier, chaource, brillat-savarin,
      saint-marcellin, saint-félicien, saint-paulin, port-salut, mont d’or, vacherin, neufchâtel,
      langres, rocamadour, cabécou, chabichou, picodon, pélardon, valençay, sainte-maure,
      selles-sur-cher, banon, cancoillotte, fourme, tome, brebis, etorki, appenzeller,
      tête de moine, provolone, taleggio, scamorza, leerdammer, babybel, kiri, boursin,
      vache qui rit, caprice des dieux, chaussée aux moines, saint agur, carré frais, fondue,
      caillé, gervais, danette, danone, activia, actimel, yop, flamby, flan, entremets, mousse,
      blanc d’œuf, jaune d’œuf, dessert lacté, œufs au lait, petit-lait, viennois, perle de lait,
      séré`,
    es: `lácteos, crema doble, oikos, afuega’l pitu, gamonéu, ibores, garrotxa, San Simón,
      tronchón, bífidus, Tulipán, crema pastelera, crema chantilly, crema ácida, crema batida,
      media crema, tetilla, mahón, roncal, zamorano, arzúa, torta del Casar, majorero, valdeón,
      provolone, cotija, quesillo, asadero, jocoque, cuajo, petit suisse, danone, danonino,
      actimel, activia, claras, yemas, postre lácteo, tocino de cielo, mousse, suero, manteca,
      quesos vegetales, yogures vegetales`,
  },
];
