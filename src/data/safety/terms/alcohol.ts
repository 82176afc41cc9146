import type { TermSet } from "../TermSet";

const NON_DRINKABLE = `cetyl|cetearyl|cetostearyl|stearyl|isostearyl|benzyl|behenyl|lauryl|myristyl|
  oleyl|arachidyl|lanolin|isopropyl|phenethyl|phenylethyl|polyvinyl|cinnamyl|amylcinnamyl|anise|anisyl|
  butyl|caprylyl|coconut|decyl|batyl|brassica|dichlorobenzyl|sugar|fatty|rapeseed|jojoba`;
const VINEGAR_SOURCES_FR = "alcool|vin|cidre|xérès|champagne|bière|porto|banyuls";
const VINEGAR_SOURCES_ES = "alcohol|vino|sidra|jerez|cava";

export const alcohol: TermSet = {
  certain: {
    en: `alcohol, alcoholic, ethanol, wine, rum, brandy, whisky, whiskey, bourbon whiskey, vodka,
      gin, tequila, mezcal, liqueur, liquor, sherry, port wine, madeira, marsala, vermouth, sake,
      mirin, shaoxing, schnapps, grappa, amaretto, limoncello, maraschino liqueur, prosecco, mead,
      cointreau, grand marnier, triple sec, baileys, kahlua, cachaça, absinthe, ouzo, sambuca,
      guinness`,
    fr: `alcool, alcoolisé, alcoolisée, vin, rhum, cognac, armagnac, calvados, kirsch, eau de vie,
      champagne, crémant, cidre, porto, madère, xérès, pastis, pineau, pommeau,
      marc de champagne|bourgogne, muscadet, sauternes, monbazillac, riesling, banyuls, spiritueux,
      hydromel, crème de cassis, génépi, marc de gewurztraminer`,
    es: `etanol, vino, ron, coñac, aguardiente, orujo, licor, licores, ginebra, cava, sidra, jerez,
      oporto, vermut, pacharán, pisco, pedro ximénez, sangría, güisqui, mistela,
      anís dulce|seco`,
  },
  prepared: { en: "beer, pale|brown|amber ale, lager, stout, cider", fr: "bière", es: "cerveza" },
  standalone: { en: "port, ale, curaçao" },
  lookAlikes: {
    en: `alcohol|wine|cider|sherry|champagne|beer|brandy vinegar, vinegar ( wine|alcohol|cider,
      chocolate|cocoa|cacao|steep liquor|liqueur, ginger|root beer, beer yeast,
      wine gum|yeast|leaves, apple cider, non alcoholic, ${NON_DRINKABLE} alcohol,
      wine and spirit vinegar`,
    fr: `vinaigre|vinaigrette de|d|du ${VINEGAR_SOURCES_FR}, vinaigre ${VINEGAR_SOURCES_FR},
      vinaigre blanc|rouge|vieux|balsamique|biologique|bio de|d ${VINEGAR_SOURCES_FR},
      vinaigre ( ${VINEGAR_SOURCES_FR}, vinaigre d alcool et de vin|cidre,
      vinaigre de vin et d alcool, vinaigre de vin de xérès, vinaigre d eau de vie,
      levure de bière|vin, liqueur de cacao|chocolat, pomme à cidre, non alcoolisé|alcoolisée,
      champagne ardenne, porto rico,
      alcool cétylique|cétéarylique|stéarylique|benzylique|polyvinylique|gras, sucre alcool`,
    es: `vinagre de ${VINEGAR_SOURCES_ES}, vinagre ${VINEGAR_SOURCES_ES}, vinagre de vino de jerez,
      vinagre blanco|balsámico de ${VINEGAR_SOURCES_ES}, licor de cacao|chocolate,
      levadura de cerveza, aceite de orujo, orujo de oliva|aceituna,
      alcohol cetílico|cetearílico|estearílico|bencílico|polivinílico`,
    other: "aceto di|d vino|alcol|alcool, vinagre de álcool|vinho, oțet de|din vin|alcool",
  },
};
