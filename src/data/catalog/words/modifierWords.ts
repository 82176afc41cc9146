import type { WordList } from "./wordList";

/** Dropped before matching, so that "jus d’orange" equals "jus orange". */
export const STOP_WORDS = "of and s de d du des l la le les et del el los las y".split(" ");

/** Start a complement, which never holds the head noun: "tuna in oil". */
export const LINK_WORDS: WordList = {
  en: `with, in, for, on, from, au, a`,
  fr: `à, au, aux, avec, en, pour, sur, saveur, goût, façon`,
  es: `a, al, con, en, para, sabor, estilo`,
};

/** Cancel the term that follows: "sans sucre". */
export const NEGATION_WORDS: WordList = {
  en: `without, no`,
  fr: `sans`,
  es: `sin`,
};

/** Cuts of meat and fish. They name the aisle only when no other noun does. */
export const CUT_WORDS: WordList = {
  en: `meat, fillet, filet, breast, thigh, leg, wing, chop, cutlet, escalope, loin, tenderloin,
    shank, shoulder, ribs, joint, rack, belly, neck, medallion, skewer, patty, minced, giblet`,
  fr: `viande, rôti de, sauté de, chair, travers, échine, aileron, tournedos de, filet, escalope,
    pavé, dos, darne, cuisse, aile, pilon, aiguillette, suprême, côte, côtelette, épaule, jarret,
    poitrine, longe, médaillon, brochette, émincé, haché, queue, joue, râble`,
  es: `carne, filete, lomo, solomillo, pechuga, muslo, contramuslo, ala, chuleta, costilla,
    costillar, pierna, paletilla, escalope, paleta, escalopín, medallón, brocheta, cola, magro`,
};

/** Packaging, sizes, colours, origins, varieties and brands, which never change the food. */
export const DESCRIPTOR_WORDS: WordList = {
  en: `the, my, x, g, kg, ml, cl, l, oz, lb, pcs, pack, packet, bag, box, bottle, carton, tub, pot,
    punnet, bunch, head, stick, sprig, dozen, half, piece, slice, sliced, chunk, cube, diced,
    chopped, grated, shredded, peeled, pitted, washed, halves, florets, strips, portion, block,
    log, wheel, tablet, capsule, pod, sachet, liquid, spray, refill, large, medium, small, mini,
    baby, big, jumbo, giant, extra, fine, thin, thick, long, round, flat, whole, wholemeal,
    wholegrain, whole wheat, mixed, mix, assorted, selection, organic, natural, plain, pure,
    original, classic, traditional, premium, finest, value, family, homemade, farm, wild, raw,
    ripe, young, mature, aged, mild, strong, sweet, hot, soft, smooth, crunchy, creamy, light,
    lite, diet, zero, lean, low fat, reduced fat, full fat, fat free, sugar free, gluten free,
    lactose free, free, salted, unsalted, unsweetened, sweetened, unsmoked, streaky, back,
    seedless, boneless, skinless, skim, pasteurised, virgin, curly, leaf, leaves, red, green,
    yellow, white, black, brown, golden, pink, purple, dark, British, English, Scottish, Irish,
    French, Italian, Spanish, Greek, Atlantic, style, flavour, flavor, flavoured, flavored, russet,
    Maris Piper, King Edward, Yukon gold, heirloom, Hass, Medjool, conference, navel, Tesco,
    Sainsbury, Asda, Waitrose, Morrisons, Aldi, Lidl, Heinz, Kellogg, Barilla, Cadbury, Nestlé,
    oven-ready`,
  fr: `mon, mes, un, une, x, g, kg, ml, cl, paquet, sachet, sac, bouteille, brique, barquette, pot,
    botte, bouquet, tête, brin, douzaine, demi, lot, pièce, morceau, tranche, tranché, rondelles,
    cube, coupé, râpée, épluché, dénoyauté, lavé, nappé, fleurettes, feuille, cœur, pousses,
    portion, plaquette, tablette, capsule, dosette, liquide, recharge, gros, grosse, grand, grande,
    moyen, petit, petite, mini, maxi, jeune, extra, fin, épais, épaisse, long, rond, plat, entier,
    entière, complet, complète, mélange, assortiment, duo, trio, bio, biologique, nature, naturel,
    pur, original, classique, traditionnel, supérieur, familial, maison, fermier, fermière,
    plein air, élevées, élevage, label rouge, AOP, IGP, sauvage, cru, mûr, nouveau, nouvelle,
    primeur, affiné, vieux, doux, douce, fort, forte, léger, légère, allégé, maigre, salé, sucré,
    demi-sel, brassé, écrémé, pasteurisé, vierge, frisé, brut, rouge, vert, verte, jaune, blanc,
    blanche, noir, brun, blond, ambré, violet, France, français, Bretagne, breton, Normandie,
    Savoie, Provence, Atlantique, Norvège, calibre, mois, gala, golden, conférence, williams,
    Président, Bonne Maman, Fleury Michon, Herta, Panzani, Lustucru, Bonduelle, Lactel, Loué,
    Carrefour, Auchan, Leclerc, Monoprix, Casino, Intermarché, glacé`,
  es: `mi, un, una, x, g, kg, ml, cl, paquete, bolsa, caja, botella, bandeja, malla, manojo,
    ramillete, cabeza, docena, media, medio, pieza, trozo, troceado, troceada, loncha, rodaja,
    rebanada, dados, tiras, taquitos, cortado en, picado, picada, laminado, rallada, pelado,
    pelada, limpio, hueso, hoja, corazón, porción, pastilla, cápsula, sobre, líquido, líquida,
    rama, grande, mediano, pequeño, pequeña, mini, extra, fina, grueso, largo, redondo, entero,
    entera, integral, mezcla, surtido, variado, mixto, mixta, eco, ecológico, ecológica, orgánico,
    natural, puro, original, clásico, tradicional, familiar, casero, casera, campero, corral,
    granja, salvaje, crudo, maduro, tierno, tierna, nuevo, nueva, curado, dulce, suave, picante,
    ligero, ligera, light, desnatado, desnatada, salado, salada, azucarado, virgen, ibérico,
    ibérica, rojo, roja, verde, amarillo, blanco, blanca, negro, negra, morado, rubia, Canarias,
    gallego, gallega, Hacendado, Mercadona, Dia, Eroski, Pascual, Puleva, Gallo, Campofrío,
    helada`,
};
