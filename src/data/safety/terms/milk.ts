import type { TermSet } from "../TermSet";

const PLANTS_EN = `coconut|coco|almond|soy|soya|soybean|oat|rice|cashew|hazelnut|hemp|pea|nut|peanut|
  macadamia|pistachio|walnut|pecan|sesame|sunflower|seed|plant|vegetable|tigernut`;
const PLANTS_FR = `coco|amande|soja|avoine|riz|cajou|noisette|chanvre|cacahuète|arachide|pistache|
  sésame|noix|coton`;
const PLANTS_ES = `coco|almendra|soja|soya|avena|arroz|anacardo|avellana|cacahuete|cacahuate|maní|
  pistacho|sésamo|chufa|nuez`;
const PLANT_FATS = "cocoa|cacao|coca|shea|karite|mango|illipe|kokum|sal|cupuacu|murumuru|avocado";

/** The names of cheeses, which are the same in every language. */
const CHEESES = `abondance, appenzeller, asiago, beaufort, boursin, brie, brillat savarin, brocciu,
  burrata, cabrales, caciocavallo, camembert, cancoillotte, cantal, chabichou, chaource, cheddar,
  colby, comté, coulommiers, crottin, edam, emmental, emmenthal, emmentaler, époisses, feta, fetta,
  fontina, fourme, gorgonzola, gouda, grana, gruyère, halloumi, havarti, idiazábal, labneh,
  livarot, maasdam, manchego, maroilles, mascarpone, mimolette, monterey jack, morbier, mozzarella,
  mozarella, munster, neufchâtel, ossau iraty, padano, paneer, parmesan, parmesano, parmigiano,
  pecorino, pélardon, picodon, pont l évêque, provolone, raclette, reblochon, red leicester,
  ricotta, rocamadour, roquefort, saint nectaire|marcellin|félicien|paulin, scamorza, stilton,
  stracciatella, taleggio, tetilla, tilsit, tomme, vacherin, wensleydale`;

export const milk: TermSet = {
  certain: {
    en: `milk, milkfat, milkpowder, milksolid, skimmilk, buttermilk, milkshake, dairy, butter,
      butterfat, butteroil, ghee, cream, cheese, cheesecake, whey, curd, casein, caseinate,
      lactose, lactalbumin, lactoglobulin, lactoferrin, lactoperoxidase, lactoprotein, colostrum,
      yogurt, yoghurt, yogourt, yoghourt, kefir, skyr, quark, lassi, half and half, milk chocolate,
      whole|skimmed|skim|nonfat|condensed|evaporated milk, semi skimmed milk,
      sour|double|whipping|heavy cream, buttercream, buttered, icecream, khoa, khoya, smetana,
      mllk`,
    fr: `lait, iait, laitier, laitière, lacté, lactée, beurre, babeurre, crème, fromage, fromagère,
      lactosérum, caséine, lactalbumine, lactoprotéine, lactoferrine, yaourt, caillé, faisselle,
      chantilly, petit suisse, chocolat au lait, lait entier|écrémé, lait demi écrémé,
      crème fraîche|entière, bleu d auvergne, bûche de chèvre, chèvre frais, lalt,
      bleu de bresse|gex, bleu des causses, crémeux de chèvre|brebis,
      lait|crème de coco et de vache|chèvre|brebis`,
    es: `leche, lácteo, láctea, mantequilla, nata, queso, quesito, requesón, suero, lactosuero,
      lactosa, caseína, caseinato, lactoalbúmina, lactoproteína, yogur, yogures, cuajada, mazada,
      manteca de vaca, crema de leche, crema agria|ácida|fresca, chocolate con leche, cajeta,
      leche entera|desnatada|semidesnatada|descremada|condensada, ieche`,
    latin: "lactis proteinum, adipe|asinae|caprae|equae lac, butyrum",
    other: CHEESES,
  },
  prepared: {
    en: "custard, white chocolate, butterscotch, toffee, fudge, tzatziki, pesto",
    fr: "béchamel, chocolat blanc, ganache, tartiflette, aligot, gratin dauphinois",
    es: "bechamel, besamel, chocolate blanco, natilla",
  },
  standalone: { fr: "chèvre", es: "crema", latin: "lac" },
  ambiguous: {
    en: `lactic ferment|culture, lactic acid culture, starter culture, lactitol,
      yogurt|yoghurt culture`,
    fr: "ferment lactique, ferment de|du yaourt",
    es: "fermento|cultivo láctico",
  },
  lookAlikes: {
    en: `${PLANTS_EN} milk|cream|butter|yogurt|yoghurt|cheese, ${PLANT_FATS} butter,
      apple|kernel|fruit|parkii|body|tahini butter, ${PLANT_FATS}|parkii ) butter,
      butter bean|lettuce|nut|squash, cream of tartar|coconut|rice|wheat, milk thistle, bean curd,
      soy|soya|soybean curd, balsamic cream, vegetable ghee, cream soda|sherry, custard apple,
      water kefir, hand|face|day|night|body|shaving|sun cream, body|cleansing milk,
      milk of magnesia`,
    fr: `lait|crème|beurre|yaourt de|d ${PLANTS_FR}, beurre de|d ${PLANT_FATS}|mangue|avocat,
      beurre cacao|karité, lait|crème coco, beurre ( de cacao, beurre et pâte de cacao,
      crème de tartre|marron|cassis|riz|pruneau|mûre|menthe|vinaigre|balsamique|maïs|cacao|jour|nuit,
      crème balsamique|hydratante|lavante|solaire|colorante, lait corporel|démaquillant|hydratant,
      haricot|poire|salade beurre, kéfir de fruit, franche comté, en abondance`,
    es: `leche|mantequilla|nata|yogur de ${PLANTS_ES}, mantequilla de cacao|karité, kéfir de agua,
      suero fisiológico, judía|lechuga mantequilla, pisto manchego`,
  },
};
