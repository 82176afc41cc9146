import type { TermSet } from "../TermSet";

const SPECIES_EN = "beef|veal|bovine|chicken|turkey|poultry|duck|lamb|fish";
const SPECIES_FR = "bœuf|veau|bovin|bovine|poulet|dinde|volaille|canard|agneau|poisson";
const SPECIES_ES = "vacuno|ternera|bovino|bovina|res|pollo|pavo|ave|pato|cordero|pescado";

export const pork: TermSet = {
  certain: {
    en: `pork, pig, swine, hog, porcine, boar, bacon, ham, gammon, lard, pancetta, prosciutto,
      guanciale, speck, coppa, crackling, chitterlings, capicola, capocollo, soppressata, lardo`,
    fr: `porc, porcin, cochon, porcelet, sanglier, marcassin, jambon, jambonneau, lardon, saindoux,
      couenne, ventrèche, poitrine fumée, petit salé, rillon, palette demi sel`,
    es: `cerdo, puerco, porcino, porcina, cochinillo, chancho, jabalí, jamón, jamones, lacón,
      tocino, tocineta, panceta, beicon, chicharrón, chicharrones, torrezno,
      lomo embuchado|ibérico, paleta ibérica|curada|cocida, magro ibérico,
      manteca|secreto|presa|pluma ibérico|ibérica, compango, careta, papada, fiambre de york`,
    latin: "sus scrofa, adeps suillus",
  },
  prepared: {
    en: "salami, pepperoni, chorizo, mortadella, nduja, black pudding, bratwurst, kielbasa",
    fr: `saucisson, andouille, andouillette, boudin, chipolata, mortadelle, cervelas, figatelli,
      rosette de lyon, pâté de campagne, saucisse de toulouse|morteau|montbéliard|strasbourg`,
    es: "salchichón, fuet, sobrasada, morcilla, butifarra, longaniza, chistorra, mortadela",
  },
  lookAlikes: {
    en: `${SPECIES_EN} ham|bacon|salami|pepperoni|chorizo|mortadella, guinea pig,
      bean|vanilla speck, palm|veg|vegetable lard`,
    fr: `jambon|lardon|bacon|saucisson|chorizo|salami|mortadelle de|d ${SPECIES_FR}, cochon d inde`,
    es: `jamón|chorizo|salchichón|mortadela de ${SPECIES_ES}, tocino de cielo, pimiento chorizo`,
  },
};

export const meat: TermSet = {
  certain: {
    en: `beef, veal, bovine, ox, oxtail, lamb, mutton, goat|horse|buffalo meat, horsemeat, bison,
      venison, deer, reindeer, rabbit, hare, kangaroo, chicken, poultry, turkey, duck, goose,
      quail, pheasant, partridge, pigeon, ostrich, guinea fowl, hen meat, frog, pastrami, bresaola,
      biltong, tallow, tallowate, suet, sheep casing, brisket, sirloin, schmaltz`,
    fr: `bœuf, veau, bovin, génisse, taureau, agneau, mouton, chevreau, cheval, cerf, biche,
      chevreuil, gibier, lapin, lièvre, poulet,
      viande|chair|bouillon|graisse|fond|extrait|jus de poule, caille désossée|rôtie|farcie,
      poularde, coq, coquelet, chapon, volaille, dinde, dindon, dindonneau, canard,
      canette de barbarie, oie, cailles, pintade, faisan, perdrix, autruche, grenouille, foie gras,
      magret, gésier, merguez, suif, viande de chèvre|caille|vache, entrecôte, paleron, rumsteck`,
    es: `vacuno, ternera, buey, bovino, bovina, añojo, cordero, cabrito, caballo, ciervo, venado,
      conejo, liebre, pollo, pavo, pato, oca, ganso, codorniz, codornices, perdiz, perdices,
      avestruz, cecina, sebo, ave de corral,
      carne|caldo|grasa|extracto|hígado de ave|gallina|res|vaca|cabra|oveja`,
    latin: "adeps bovis",
  },
  standalone: { en: "hen", fr: "poule", es: "gallina, ave" },
  ambiguous: { en: "chicken|beef seasoning|spice" },
  lookAlikes: {
    en: `chicken|duck|quail|goose egg, beef tomato|tomatoes, lamb s lettuce, lambs lettuce,
      pigeon pea, bovine milk|colostrum|whey, origin|in turkey, product|produce of turkey,
      imported|sourced from turkey, origin : turkey, ( turkey ), goose berry, chicken of the wood`,
    fr: `œuf de|d oie|poulet|canard|autruche, tomate cœur de bœuf, pied de mouton,
      lait de|d mouton|bovin, queue de cheval, lait bovin, présure de veau|chevreau|agneau`,
    es: `huevo de codorniz|pato|oca, leche|cuajo de vacuno|bovino|cordero|cabrito, leche bovina,
      leche pasteurizada|entera|cruda de vacuno, cola de caballo, buey de mar,
      tomate corazón de buey`,
  },
};

export const unspecifiedMeat: TermSet = {
  certain: {
    en: `meat, meatball, offal, liver, tripe, giblets, bone broth|marrow|meal|stock, blood plasma,
      animal fat|protein|derivative|shortening|origin|digest, animal by product, natural casing,
      collagen casing, dripping, spare rib, sparerib`,
    fr: `viande, abats, foie, rognon, boyau, moelle, charcuterie, graisse|protéine animale,
      matière grasse animale, sous produit animaux, gras animal, barde, gratton, crépine,
      échine, jarret`,
    es: `carne, cárnico, cárnica, hígado, tripa, callos, embutido, fiambre, despojos,
      grasa|proteína|manteca animal, grasa|proteína|subproducto animales, lomo adobado, solomillo,
      chuleta`,
  },
  prepared: {
    en: "sausage, frankfurter, hot dog, steak, bolognese",
    fr: "saucisse, rillettes, knack, bolognaise, pâté en croûte",
    es: "salchicha, albóndiga, boloñesa",
  },
  standalone: { en: "blood", fr: "sang", es: "manteca, sangre" },
  lookAlikes: {
    en: `coconut|nut|crab|clam|mussel|lobster|fruit|scallop|shrimp meat, cod liver,
      non animal origin, meat substitute|alternative|analogue|replacement,
      soy|soya|tofu|cauliflower steak|sausage`,
    fr: `steak|saucisse de soja|tofu|légume|blé, substitut de viande,
      boyau cellulosique|synthétique`,
    es: `carne de membrillo|coco|pimiento|ñora|tomate|cangrejo|mejillón|almeja|soja,
      tripa artificial|celulósica`,
  },
};

export const gelatin: TermSet = {
  certain: {
    en: "gelatin, gelatine, collagen, aspic",
    fr: "collagène",
    es: "gelatina, grenetina, colágeno",
    codes: "e|ins|sin 441|428",
  },
  // The stated species is matched by its own vocabulary.
  lookAlikes: {
    en: `${SPECIES_EN}|pork|porcine gelatin|gelatine|collagen,
      gelatin|gelatine ( ${SPECIES_EN}|pork|porcine, agar gelatin`,
    fr: `gélatine|collagène de|d ${SPECIES_FR}|porc, gélatine bovine|porcine,
      gélatine ( ${SPECIES_FR}|porc, gélatine alimentaire de ${SPECIES_FR}|porc`,
    es: `gelatina|colágeno de ${SPECIES_ES}|cerdo, gelatina bovina|porcina,
      gelatina de naranja|fresa|limón|fruta|frambuesa|agar`,
  },
};
