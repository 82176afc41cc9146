import type { TermSet } from "../TermSet";

/** Words that do not say whether they mean crustaceans or molluscs. */
const MIXED_SEAFOOD = { en: "seafood", fr: "fruit de mer", es: "fruto de|del mar" };

export const fish: TermSet = {
  certain: {
    en: `fish, fishmeal, whitefish, anchovy, anchovies, barramundi, basa, bass, seabass, bonito,
      bream, seabream, brill, capelin, carp, catfish, caviar, arctic char, cod, codfish, coley,
      dogfish, eel, flounder, grouper, haddock, hake, halibut, herring, hoki, john dory, kipper,
      lumpfish, mackerel, mahi mahi, marlin, menhaden, monkfish, mullet, pangasius, perch, pike,
      pilchard, plaice, pollack, pollock, redfish, roe, saithe, salmon, sardine, sardinella, shark,
      skate, skipjack, smelt, snapper, sole, sprat, sturgeon, swordfish, tilapia, trout, tuna,
      albacore, yellowfin, turbot, whitebait, whiting, zander, isinglass, surimi, katsuobushi,
      dashi, tarama, taramasalata, fishcake, gravlax, kingfish, lox, nam pla, rockfish, wahoo`,
    fr: `poisson, aiglefin, églefin, anchois, anguille, baudroie, bonite, brochet, cabillaud,
      capelan, carpe, carrelet, chinchard, colin, congre, daurade, dorade royale|grise|rose,
      éperlan, espadon, esturgeon, flétan, grenadier de patagonie, grondin, hareng,
      lieu noir|jaune, limande, lingue, listao, germon, lotte, loup de mer, lompe, œuf de lump,
      maquereau, merlan, merlu, mérou, morue, omble, panga, perche, plie, raie, rascasse, requin,
      rouget, roussette, saint pierre, sandre, saumon, saumonette, sébaste, tacaud, thon, truite,
      bar commun|sauvage, filet de bar|lieu|dorade|julienne, poutargue, boutargue, nuoc mam,
      brandade, anchoïade, thazard, vivaneau`,
    es: `pescado, pez, peces, abadejo, anchoa, anchoveta, anguila, angula, arenque, atún, atunes,
      bacalao, bacaladilla, besugo, boquerón, boquerones, caballa, cabracho, cazón, congrio,
      corvina, emperador, fletán, fogonero, gallineta, hueva, jurel, lenguado, lubina, melva,
      merluza, mero, mojama, palometa, perca, pescadilla, platija, rodaballo, salmones, salmonete,
      sardina, sardinilla, tiburón, tintorera, trucha, ventresca, cola|filete|lomo de rape|dorada`,
    latin: `gadus, thunnus, katsuwonus, salmo, oncorhynchus, engraulis, scomber, clupea,
      merluccius, theragra, pollachius, melanogrammus, pangasianodon, oreochromis, piscum, gadi`,
  },
  prepared: { en: "worcestershire, worcester sauce", fr: "bouillabaisse" },
  standalone: { fr: "lieu, dorade", es: "dorada, raya, gulas" },
  ambiguous: MIXED_SEAFOOD,
  lookAlikes: {
    en: "sole ingredient|source, shell|cuttle|cray|jelly fish, roe deer",
    fr: "caviar d aubergine, caviar de tomate, citron caviar, sur sole, four à sole",
    other: "al|di|del sole, opuntia tuna",
  },
};

export const crustaceans: TermSet = {
  certain: {
    en: `crustacean, crustacea, shellfish, shell fish, crab, crabmeat, crayfish, crawfish, krill,
      langoustine, lobster, prawn, scampi, shrimp, barnacle, belacan, terasi`,
    fr: `crustacé, crabe, crevette, écrevisse, étrille, gambas, homard, langouste, araignée de mer,
      chair|pince de tourteau`,
    es: `crustáceo, marisco, bogavante, buey de mar, camarón, camarones, cangrejo, carabinero,
      centollo, centolla, cigala, gamba, gambón, gambones, jaiba, langosta, langostino, nécora,
      percebe, quisquilla`,
    latin: "penaeus, litopenaeus, pandalus, homarus, nephrops, crangon, cancer pagurus, euphausia",
  },
  standalone: { fr: "tourteau" },
  ambiguous: { ...MIXED_SEAFOOD, latin: "chitosan, chitin, glucosamine" },
  ambiguousPrepared: { fr: "bisque, sauce nantua|armoricaine" },
  lookAlikes: { en: "crab apple, lobster mushroom" },
};

export const molluscs: TermSet = {
  certain: {
    en: `mollusc, mollusk, abalone, calamari, clam, cockle, conch, cuttlefish, limpet, mussel,
      octopus, oyster, periwinkle, scallop, snail, squid, whelk, winkle`,
    fr: `mollusque, amande de mer, bigorneau, bulot, calamar, calmar, coquillage, encornet,
      escargot, huître, moule, ormeau, palourde, pétoncle, pieuvre, poulpe, praire, seiche, supion,
      telline, saint|st jacques, clovisse`,
    es: `molusco, almeja, berberecho, bígaro, calamares, caracol, caracoles, chipirón, chipirones,
      chirla, coquina, jibia, mejillón, mejillones, navaja, ostión, ostiones, ostra, pota, potón,
      pulpo, sepia, vieira, volandeira, zamburiña, rabas`,
    latin: `mytilus, crassostrea, ostrea, pecten, loligo, dosidicus, illex, helix aspersa|pomatia,
      perna canaliculus, zygochlamys, argopecten, placopecten, chlamys`,
  },
  standalone: { fr: "coques", es: "choco" },
  ambiguous: {
    en: `${MIXED_SEAFOOD.en}, shellfish`,
    fr: MIXED_SEAFOOD.fr,
    es: `${MIXED_SEAFOOD.es}, marisco`,
  },
  lookAlikes: {
    en: "oyster mushroom|plant, king oyster",
    fr: `pleurote en huître, pleurote en forme d huître, pleurote huître, moule à, moulé en|main,
      un|le|du|au|en|fromage|chocolat|pain|beurre moule`,
    es: "seta|champiñón|hongo ostra, seta de ostra",
    other: "papryka ostra, ostra papryka",
  },
};
