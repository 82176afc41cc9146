import type { Substance } from "./substances";
import { alcohol } from "./terms/alcohol";
import { carmine, honey, nonVegan, nonVegetarian, rennet } from "./terms/animalProducts";
import { eggs } from "./terms/eggs";
import { gluten } from "./terms/gluten";
import { gelatin, meat, pork, unspecifiedMeat } from "./terms/meat";
import { milk } from "./terms/milk";
import { peanuts, treeNuts } from "./terms/nuts";
import { celery, lupin, mustard, sesame, soy } from "./terms/plants";
import { crustaceans, fish, molluscs } from "./terms/seafood";
import { sulphites } from "./terms/sulphites";
import type { TermSet } from "./TermSet";

export const TERM_SETS: Record<Substance, TermSet> = {
  gluten,
  crustaceans,
  eggs,
  fish,
  peanuts,
  soy,
  milk,
  tree_nuts: treeNuts,
  celery,
  mustard,
  sesame,
  sulphites,
  lupin,
  molluscs,
  pork,
  meat,
  unspecified_meat: unspecifiedMeat,
  gelatin,
  rennet,
  carmine,
  honey,
  alcohol,
  non_vegetarian: nonVegetarian,
  non_vegan: nonVegan,
};
