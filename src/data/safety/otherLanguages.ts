import type { Substance } from "./substances";
import type { PhraseList } from "./TermSet";

/**
 * The commonest allergen and diet words of other languages. They add findings to the provider's
 * tags; they are too few to make a text count as read.
 */
export type OtherLanguageTerms = {
  /** Whole words and phrases. */
  words?: PhraseList;
  /** Phrases that hold one of `words`, `fragments` or a main term without being the substance. */
  lookAlikes?: PhraseList;
  /** Matched anywhere inside a word, for compounds, inflections and words that OCR has joined. */
  fragments?: PhraseList;
  /** Fragments that hold one of `fragments` without being the substance. */
  lookAlikeFragments?: PhraseList;
};

export const OTHER_LANGUAGE_TERMS: Partial<Record<Substance, OtherLanguageTerms>> = {
  gluten: {
    words: `frumento, grano duro|tenero, farina di grano, orzo, segale, glutine, malto d orzo,
      cevada, sègol, centeio, blat, ordi, rogge, gerst, vete, råg, hvede, hvete, rug, grâu, secară,
      búza, árpa`,
    fragments: `wheat, gluten, weizen, roggen, gerste, dinkel, tarwe, vetemjöl, hvedemel, hvetemel,
      vehnä, ohra, pszen, jęczmie, żytni, pšeni, ječm, ječn, žitn, búzaliszt, kvieči, пшени, ячмен,
      ечеми, σίτου, σιτάρι, buğday, สาลี, חיטה, قمح, farinedeblé, barley, trigo`,
    lookAlikeFragments: `buckwheat, wheatgrass, trigon, buchweizen, glutenfrei, glutenfri,
      glutenvrij, glutenfree, gluteeniton, bezgluten, maisgluten, gluténmentes, sansgluten,
      singluten`,
  },
  milk: {
    words: `latte, lattosio, burro, panna, formaggio, formaggi, leite, manteiga, queijo, iogurte,
      llet, formatge, melk, boter, kaas, weipoeder, slagroom, rahm, smör, fløde, fløte, lapte, unt,
      brânză, tej, sajt, mleko, mleka, mléko, mléka, masło, máslo, sýr, süt, молоко, мляко, γάλα`,
    lookAlikes: `latte di cocco|soia|mandorla|riso|avena, burro di cacao|arachidi|karité,
      leite|manteiga de coco|cacau|amendoim|soja, unt de cacao, masło kakaowe|shea|orzechowe,
      kakaové máslo, mleko kokosowe, kokosové mléko, kakao butter, kyselina|kyseline mléčná`,
    fragments: `milch, molke, sahne, käse, joghurt, laktose, butterreinfett, melkpoeder, melkeiwit,
      roomboter, mjölk, grädde, vassle, mælk, maito, mleczn, serwatk, śmietan, mléčn, syrovát,
      smetan, mlijek, tejpor, молоч, млечн, γάλακτος, חלב, حليب, นมผง, นมสด, นมโค, lactosérum,
      lactose, milk, cheese, fromage, queso, laitécrémé, laitentier`,
    lookAlikeFragments: `coconutmilk, soymilk, oatmilk, almondmilk, ricemilk, milkweed, galactose,
      lactosefree, kokosgrädde, mléčnan, milchsäure, milchsauer, kokosmilch, kokosnussmilch,
      sojamilch, hafermilch, mandelmilch, reismilch, milchfrei, laktosefrei, kokosmjölk, mjölksyra,
      mælkesyre, kookosmaito, maitohap, maitodex, maitol, maitose, leberkäse, молочная, млечна,
      חלבון, חלבונ`,
  },
  eggs: {
    words: `uovo, uova, tuorlo, albume, ovo, ei, eier, eieren, eigeel, ägg, jaja, jaj, jajka,
      vejce, ouă, yumurta`,
    lookAlikes: "ovo lacto|vegetarian|végétarien, lacto ovo",
    fragments: `hühnerei, vollei, eigelb, eiklar, kippenei, scharrelei, äggul, äggvit, kananmun,
      jajecz, vaječ, tojás, яйц, яичн, αυγ, ไข่, ביצים, œuf, huevo`,
    lookAlikeFragments: "bœuf",
  },
  peanuts: {
    words: "arachidi, amendoim, amendoins, pinda, cacauet",
    fragments: `peanut, arachide, cacahu, erdnuss, erdnüss, erdnuß, pindakaas, jordnöt, jordnød,
      peanøt, maapähkin, arachidow, arašíd, kikiriki, földimogyoró, арахис, фъстъци, ถั่วลิสง,
      בוטנים`,
  },
  tree_nuts: {
    words: `frutta a|con guscio, nocciola, nocciole, mandorla, mandorle, noci, pistacchio,
      pistacchi, anacardi, avelã, amêndoa, noz, nozes, fruto de casca, ametlla, ametlles, noten,
      nüsse, nüssen, nötter, nødder, nøtter, migdale, mandle, шам фъстък`,
    lookAlikes: "noz moscada, noci di cocco",
    fragments: `almond, noisette, almendra, walnut, hazelnut, haselnuss, haselnüss, haselnuß,
      walnuss, walnüss, mandel, cashew, pistazie, pekannu, paranuss, paranüss, schalenfr, hazelno,
      walno, hasselnö, hasselnø, hasselpähkin, valnöt, manteli, migdał, laskow, nerkowc, pistacj,
      lískov, lješnjak, lešnik, mandula, миндал, фундук, бадем, лешни, αμύγδαλ, φουντούκ, fındık,
      อัลมอนด์, שקדים`,
    lookAlikeFragments: "erdmandel, mandelic, mandelez",
  },
  soy: {
    words: "соя",
    fragments: `soja, soybean, soylecith, soija, sojow, sójov, szója, соев, σόγια, ถั่วเหลือง,
      סויה`,
  },
  celery: {
    words: "sedano, aipo, seler, selera, celer, zeller, țelină",
    fragments: "celeri, celery, selleri, selderij, сельдер",
  },
  mustard: {
    words: "senape, mostarda, muștar",
    fragments: `moutarde, mustard, mostaza, senf, mosterd, senap, sennep, sinappi, gorczyc,
      musztard, hořčic, mustár, горчиц`,
    lookAlikeFragments: "senfr, senfl, senfa, senfe, senfi, senfu, senfo",
  },
  sesame: { words: "gergelim, susan, susam", fragments: "sesam, sezam, seesam, кунжут, сусам" },
  lupin: { fragments: "lupinen, łubin, tremoço" },
  sulphites: {
    words: "anidride solforosa, dióxido de enxofre",
    fragments: "sulfit, sulphit, solfit, sulfiet, schwefeldioxid, zwaveldioxide, siarczyn, siřičit",
  },
  fish: {
    words: `pesce, tonno, salmone, acciughe, merluzzo, sgombro, peixe, atum, bacalhau, salmão,
      zalm`,
    fragments: `fisch, lachs, hering, makrele, sardelle, kabeljau, forelle, tonijn, ansjovis,
      makreel, łoso, tuńczyk, śledź, rybn, рыб, ปลา`,
    lookAlikeFragments: `thering, tintenfisch, spezifisch, pazifisch, flachs, lachsschinken,
      ปลาหมึก, ปลาย`,
  },
  crustaceans: {
    words: "crostacei, gamberi, gamberetti, camarão, garnalen",
    fragments: "garnele, krebstier, krabben, schaaldier, krewet, skorupiak, кревет, กุ้ง",
  },
  molluscs: {
    words: "molluschi, cozze, vongole, lula, polvo cozido, mexilhão",
    fragments: "weichtier, tintenfisch, miesmuschel, weekdier, mięczak, ปลาหมึก, หอย",
  },
  pork: {
    words: "maiale, suino, suína, strutto, porco, presunto",
    fragments: "schwein, schinken, varken, wieprz, vepřov, sertés, griskött, свин, หมู",
    lookAlikeFragments: "putenschinken, hähnchenschinken, rinderschinken",
  },
  meat: {
    words: "manzo, vitello, tacchino, frango, kip, pute, huhn",
    fragments: `rindfleisch, kalbfleisch, hähnchen, hühnerfleisch, putenfleisch, geflügel,
      rundvlees, kippenvlees, kipfilet, kyckling, nötkött, kurczak, wołow, kuřecí, hovězí, csirke,
      говя`,
  },
  honey: {
    words: "miele, honing, honung, honning, miód, méz",
    fragments: "honig, น้ำผึ้ง",
    lookAlikeFragments: "honigmelone",
  },
  alcohol: { words: "alkohol, alcol, wein, weißwein, rotwein, wijn, vinho" },
};
