import type { TermSet } from "../TermSet";

const OTHER_GRAINS_EN = `rice|corn|maize|buckwheat|millet|sorghum|quinoa|lentil|chickpea|pea|potato|
  cassava|tapioca|konjac|bean|soy|soya`;
const OTHER_GRAINS_FR = "riz|maïs|sarrasin|millet|sorgho|quinoa|lentille|pois|manioc|konjac|soja";
const OTHER_GRAINS_ES = "arroz|maíz|mijo|sorgo|quinoa|lenteja|garbanzo|guisante|yuca|konjac|soja";

export const gluten: TermSet = {
  certain: {
    en: `gluten, wheat, wholewheat, wheatflour, wheatgerm, wheatmeal, wheaten, wheatberry, barley,
      rye, spelt, spelled flour|flake, kamut, khorasan, triticale, tritordeum, einkorn, emmer,
      farro, durum, bulgur, bulghur, bulgar, burghul, freekeh, seitan, graham, atta, maida, malt,
      malted, wheat|barley|rye|spelt|durum flour|semolina|starch|malt|bran|germ|flake,
      enriched|bleached|unbleached|wholemeal|plain|fortified|bread flour,
      self raising|rising flour, all purpose flour, weat flour, suji, sooji, rava, dalia`,
    fr: `blé, froment, orge, seigle, épeautre, engrain, amidonnier, boulgour, boulghour, boulgoul,
      maltée, malté, escourgeon, méteil, frik, farine enrichie,
      farine|semoule|amidon|son|germe|flocon|malt de|d blé|froment|orge|seigle|épeautre, deblé,
      farine|semoule de bié|bl|bla`,
    es: `trigo, cebada, centeno, espelta, escanda, escaña, malta, malteada, malteado, glutén,
      harina|sémola|almidón|salvado|germen|copo|malta de trigo|cebada|centeno|espelta,
      harina de fuerza, harina enriquecida`,
    latin: "triticum, hordeum, secale",
  },
  prepared: {
    en: `bread, breadcrumb, breaded, breading, crouton, rusk, panko, couscous, semolina, biscuit,
      cookie, cracker, wafer, pretzel, noodle, spaghetti, macaroni, lasagne, lasagna, tagliatelle,
      penne, fusilli, farfalle, linguine, ravioli, tortellini, cannelloni, gnocchi, orzo, udon,
      ramen, pastry, filo, phyllo, brioche, croissant, bagel, baguette, muffin, brownie,
      shortbread, waffle, pancake, pizza, pita, naan, sourdough, matzo, beer, pale|brown|amber ale,
      lager, stout, shoyu, gingerbread, rigatoni, conchiglie, pappardelle, orecchiette, trofie,
      fregola, ciabatta, focaccia, chapati, crumpet, scone, doughnut, donut, ladyfinger, guinness,
      egg pasta`,
    fr: `chapelure, panure, biscotte, pain de mie, pain d épice, pain complet|grillé|perdu|blanc,
      pain au chocolat|lait|levain, pâte feuilletée|brisée|sablée, pâte à choux,
      pâtes alimentaires|cuites|fraîches, nouille, coquillette, gaufre, gaufrette, crêpe, génoise,
      madeleine, spéculoos, bière, taboulé, quiche, beignet, viennoiserie, pâte à tarte|foncer,
      feuille de brick, boudoir, crozet, raviole, torsade, quenelle, spätzle, petit beurre,
      pain azyme`,
    es: `pan rallado|tostado|integral|blanco, pan de molde, picatoste,
      pasta seca|alimenticia|cocida|fresca|precocida, galleta, bizcocho, hojaldre, barquillo,
      oblea, cuscús, fideo, macarrones, espagueti, tallarín, tallarines, lasaña, canelones,
      magdalena, empanada, empanadilla, croqueta, rebozado, cerveza, churro`,
  },
  standalone: {
    en: "flour, white flour, pasta, bran, batter, dough",
    fr: "farine, farine blanche|complète, semoule, pâtes, pain, levain",
    es: "harina, harina integral, sémola, pan, salvado, masa madre",
  },
  ambiguous: {
    en: `oat, oat flake|flour|bran, oatmeal, oatbran, oatflake, porridge, muesli, granola,
      brewer s yeast, brewers yeast, not suitable for coeliac|celiac,
      unsuitable for coeliac|celiac`,
    fr: `avoine, flocon|farine|son d avoine, levure de bière, ne convient pas aux cœliaque,
      ne convient pas aux personnes cœliaque, déconseillé aux cœliaque`,
    es: "avena, copo|harina|salvado de avena, levadura de cerveza, no apto|apta para celíaco",
  },
  ambiguousPrepared: {
    en: "soy|soya sauce, teriyaki, stuffing, sponge cake, vermicelli, dumpling",
    fr: "sauce soja, sauce de soja, vermicelle",
    es: "salsa soja, salsa de soja|soya, gofio",
  },
  lookAlikes: {
    en: `buck wheat, corn|maize gluten, ginger|root beer, bread fruit, bee bread, pizza sauce,
      sauce|salsa pizza, pastry butter|margarine|cream, pizza seasoning|herb|spice|cheese,
      ${OTHER_GRAINS_EN} malt|semolina|noodle|cracker|couscous,
      ${OTHER_GRAINS_EN} bread|breadcrumb|wafer|spaghetti|penne|fusilli|sourdough,
      malted ${OTHER_GRAINS_EN}, ${OTHER_GRAINS_EN} vermicelli, chocolate|sugar vermicelli`,
    fr: `blé noir, farine|semoule|flocon de blé noir, gluten de maïs, sucre semoule,
      malt|nouille|chapelure|couscous de ${OTHER_GRAINS_FR}, ${OTHER_GRAINS_FR} malté,
      vermicelle de ${OTHER_GRAINS_FR}|haricot|chocolat|sucre, vermicelle au|en chocolat|sucre`,
    es: `trigo sarraceno|negro, trigo de sarraceno, harina|sémola|copo de trigo sarraceno,
      harina de trigo de sarraceno, gluten de maíz,
      malta|fideo|galleta|cuscús de ${OTHER_GRAINS_ES}`,
    other: "trigo mourisco, farina di grano saraceno, blat de moro",
  },
};
