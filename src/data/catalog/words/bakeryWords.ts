import { BAKERY } from "../storage";
import type { AisleWordList } from "./wordList";

export const BAKERY_WORDS: AisleWordList[] = [
  {
    storage: BAKERY,
    en: `bun, roll, toast, focaccia, pumpernickel, challah, bloomer, cob, batard, boule, farl,
      roti, paratha, lavash, matzo, cornbread, banana bread, garlic bread, teacake, malt loaf,
      danish, turnover, strudel, pie, pasty, sausage roll, crumble, cobbler, gateau, torte,
      sponge pudding, Victoria sponge, Swiss roll, Battenberg, Bakewell, stollen, fruitcake,
      macaron, macaroon, meringue, pavlova, profiterole, baklava, churro, cannoli, shortcake,
      blondie, traybake, mince pie, pikelet, blini, panini, dough, fritter, cruller`,
    fr: `boulangerie, fougasse, focaccia, bâtard, boule, couronne, tradition, bun, navette, blinis,
      chausson, kouign-amann, galette des rois, galette, far, clafoutis, crumble, cannelé, canelé,
      macaron, meringue, paris-brest, saint-honoré, opéra, baba, savarin, charlotte, forêt-noire,
      tropézienne, tatin, bûche, profiteroles, chou à la crème, choux à la crème, palmier, kouglof,
      bugnes, churros, baklava, strudel, fondant, marbré, génoise, savane, roulé, friand,
      feuilleté, tourte, cramique, craquelin, pogne, pastis landais, pithiviers, congolais,
      mignardises, petits fours, viennoise, panini`,
    es: `panadería, repostería, pastelería, bollo, barra, pistola, telera, pan dulce, concha,
      roscón, rosca, torta, coca de, empanada, empanadillas, churros, porras, buñuelos, torrijas,
      pestiños, hojaldres, brazo de gitano, suizo, caracola, croissant, pionono, merengue,
      profiteroles, tocinillo, quesada, pay, mantecada, panqué, arepas, focaccia, pulguitas,
      cristinas, mona de Pascua, fartons, bizcochitos, pastelitos, valencianas, marraqueta,
      facturas`,
  },
];
