import { ads } from "./ads";
import { common } from "./common";
import { data } from "./data";
import { home } from "./home";
import { lists } from "./lists";
import { prices } from "./prices";
import { product } from "./product";
import { recalls } from "./recalls";
import { recipes } from "./recipes";
import { safety } from "./safety";
import { scanner } from "./scanner";
import { settings } from "./settings";
import { startup } from "./startup";
import { stock } from "./stock";
import { upkeep } from "./upkeep";
import { validation } from "./validation";

export const es = {
  ads,
  common,
  data,
  home,
  lists,
  prices,
  product,
  recalls,
  recipes,
  safety,
  scanner,
  settings,
  startup,
  stock,
  upkeep,
  validation,
};
