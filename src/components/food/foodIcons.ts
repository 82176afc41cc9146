import adhesiveBandage from "@iconify-icons/fluent-emoji-flat/adhesive-bandage";
import avocado from "@iconify-icons/fluent-emoji-flat/avocado";
import babyBottle from "@iconify-icons/fluent-emoji-flat/baby-bottle";
import bacon from "@iconify-icons/fluent-emoji-flat/bacon";
import bagel from "@iconify-icons/fluent-emoji-flat/bagel";
import baguetteBread from "@iconify-icons/fluent-emoji-flat/baguette-bread";
import banana from "@iconify-icons/fluent-emoji-flat/banana";
import basket from "@iconify-icons/fluent-emoji-flat/basket";
import battery from "@iconify-icons/fluent-emoji-flat/battery";
import beans from "@iconify-icons/fluent-emoji-flat/beans";
import beerMug from "@iconify-icons/fluent-emoji-flat/beer-mug";
import bellPepper from "@iconify-icons/fluent-emoji-flat/bell-pepper";
import bentoBox from "@iconify-icons/fluent-emoji-flat/bento-box";
import beverageBox from "@iconify-icons/fluent-emoji-flat/beverage-box";
import birthdayCake from "@iconify-icons/fluent-emoji-flat/birthday-cake";
import blossom from "@iconify-icons/fluent-emoji-flat/blossom";
import blueberries from "@iconify-icons/fluent-emoji-flat/blueberries";
import bottleWithPoppingCork from "@iconify-icons/fluent-emoji-flat/bottle-with-popping-cork";
import bouquet from "@iconify-icons/fluent-emoji-flat/bouquet";
import bowlWithSpoon from "@iconify-icons/fluent-emoji-flat/bowl-with-spoon";
import bread from "@iconify-icons/fluent-emoji-flat/bread";
import broccoli from "@iconify-icons/fluent-emoji-flat/broccoli";
import broom from "@iconify-icons/fluent-emoji-flat/broom";
import bubbles from "@iconify-icons/fluent-emoji-flat/bubbles";
import bucket from "@iconify-icons/fluent-emoji-flat/bucket";
import butter from "@iconify-icons/fluent-emoji-flat/butter";
import candle from "@iconify-icons/fluent-emoji-flat/candle";
import candy from "@iconify-icons/fluent-emoji-flat/candy";
import cannedFood from "@iconify-icons/fluent-emoji-flat/canned-food";
import carrot from "@iconify-icons/fluent-emoji-flat/carrot";
import catFace from "@iconify-icons/fluent-emoji-flat/cat-face";
import cheeseWedge from "@iconify-icons/fluent-emoji-flat/cheese-wedge";
import cherries from "@iconify-icons/fluent-emoji-flat/cherries";
import chestnut from "@iconify-icons/fluent-emoji-flat/chestnut";
import chocolateBar from "@iconify-icons/fluent-emoji-flat/chocolate-bar";
import cloud from "@iconify-icons/fluent-emoji-flat/cloud";
import cocktailGlass from "@iconify-icons/fluent-emoji-flat/cocktail-glass";
import coconut from "@iconify-icons/fluent-emoji-flat/coconut";
import cookedRice from "@iconify-icons/fluent-emoji-flat/cooked-rice";
import cookie from "@iconify-icons/fluent-emoji-flat/cookie";
import cooking from "@iconify-icons/fluent-emoji-flat/cooking";
import crab from "@iconify-icons/fluent-emoji-flat/crab";
import croissant from "@iconify-icons/fluent-emoji-flat/croissant";
import cucumber from "@iconify-icons/fluent-emoji-flat/cucumber";
import cupWithStraw from "@iconify-icons/fluent-emoji-flat/cup-with-straw";
import cupcake from "@iconify-icons/fluent-emoji-flat/cupcake";
import curryRice from "@iconify-icons/fluent-emoji-flat/curry-rice";
import custard from "@iconify-icons/fluent-emoji-flat/custard";
import cutOfMeat from "@iconify-icons/fluent-emoji-flat/cut-of-meat";
import dogFace from "@iconify-icons/fluent-emoji-flat/dog-face";
import doughnut from "@iconify-icons/fluent-emoji-flat/doughnut";
import dropOfBlood from "@iconify-icons/fluent-emoji-flat/drop-of-blood";
import droplet from "@iconify-icons/fluent-emoji-flat/droplet";
import dumpling from "@iconify-icons/fluent-emoji-flat/dumpling";
import earOfCorn from "@iconify-icons/fluent-emoji-flat/ear-of-corn";
import egg from "@iconify-icons/fluent-emoji-flat/egg";
import eggplant from "@iconify-icons/fluent-emoji-flat/eggplant";
import falafel from "@iconify-icons/fluent-emoji-flat/falafel";
import fire from "@iconify-icons/fluent-emoji-flat/fire";
import fish from "@iconify-icons/fluent-emoji-flat/fish";
import fishCakeWithSwirl from "@iconify-icons/fluent-emoji-flat/fish-cake-with-swirl";
import flatbread from "@iconify-icons/fluent-emoji-flat/flatbread";
import frenchFries from "@iconify-icons/fluent-emoji-flat/french-fries";
import friedShrimp from "@iconify-icons/fluent-emoji-flat/fried-shrimp";
import garlic from "@iconify-icons/fluent-emoji-flat/garlic";
import glassOfMilk from "@iconify-icons/fluent-emoji-flat/glass-of-milk";
import gloves from "@iconify-icons/fluent-emoji-flat/gloves";
import grapes from "@iconify-icons/fluent-emoji-flat/grapes";
import greenSalad from "@iconify-icons/fluent-emoji-flat/green-salad";
import hamburger from "@iconify-icons/fluent-emoji-flat/hamburger";
import herb from "@iconify-icons/fluent-emoji-flat/herb";
import honeyPot from "@iconify-icons/fluent-emoji-flat/honey-pot";
import hotBeverage from "@iconify-icons/fluent-emoji-flat/hot-beverage";
import hotDog from "@iconify-icons/fluent-emoji-flat/hot-dog";
import hotPepper from "@iconify-icons/fluent-emoji-flat/hot-pepper";
import ice from "@iconify-icons/fluent-emoji-flat/ice";
import iceCream from "@iconify-icons/fluent-emoji-flat/ice-cream";
import jar from "@iconify-icons/fluent-emoji-flat/jar";
import kiwiFruit from "@iconify-icons/fluent-emoji-flat/kiwi-fruit";
import leafFlutteringInWind from "@iconify-icons/fluent-emoji-flat/leaf-fluttering-in-wind";
import leafyGreen from "@iconify-icons/fluent-emoji-flat/leafy-green";
import lemon from "@iconify-icons/fluent-emoji-flat/lemon";
import lightBulb from "@iconify-icons/fluent-emoji-flat/light-bulb";
import lipstick from "@iconify-icons/fluent-emoji-flat/lipstick";
import lobster from "@iconify-icons/fluent-emoji-flat/lobster";
import lotionBottle from "@iconify-icons/fluent-emoji-flat/lotion-bottle";
import mango from "@iconify-icons/fluent-emoji-flat/mango";
import mapleLeaf from "@iconify-icons/fluent-emoji-flat/maple-leaf";
import meatOnBone from "@iconify-icons/fluent-emoji-flat/meat-on-bone";
import melon from "@iconify-icons/fluent-emoji-flat/melon";
import mushroom from "@iconify-icons/fluent-emoji-flat/mushroom";
import octopus from "@iconify-icons/fluent-emoji-flat/octopus";
import olive from "@iconify-icons/fluent-emoji-flat/olive";
import onion from "@iconify-icons/fluent-emoji-flat/onion";
import oyster from "@iconify-icons/fluent-emoji-flat/oyster";
import pancakes from "@iconify-icons/fluent-emoji-flat/pancakes";
import pawPrints from "@iconify-icons/fluent-emoji-flat/paw-prints";
import peach from "@iconify-icons/fluent-emoji-flat/peach";
import peanuts from "@iconify-icons/fluent-emoji-flat/peanuts";
import pear from "@iconify-icons/fluent-emoji-flat/pear";
import pie from "@iconify-icons/fluent-emoji-flat/pie";
import pill from "@iconify-icons/fluent-emoji-flat/pill";
import pineapple from "@iconify-icons/fluent-emoji-flat/pineapple";
import pizza from "@iconify-icons/fluent-emoji-flat/pizza";
import plunger from "@iconify-icons/fluent-emoji-flat/plunger";
import popcorn from "@iconify-icons/fluent-emoji-flat/popcorn";
import potOfFood from "@iconify-icons/fluent-emoji-flat/pot-of-food";
import potato from "@iconify-icons/fluent-emoji-flat/potato";
import poultryLeg from "@iconify-icons/fluent-emoji-flat/poultry-leg";
import pouringLiquid from "@iconify-icons/fluent-emoji-flat/pouring-liquid";
import pretzel from "@iconify-icons/fluent-emoji-flat/pretzel";
import razor from "@iconify-icons/fluent-emoji-flat/razor";
import redApple from "@iconify-icons/fluent-emoji-flat/red-apple";
import riceCracker from "@iconify-icons/fluent-emoji-flat/rice-cracker";
import roastedSweetPotato from "@iconify-icons/fluent-emoji-flat/roasted-sweet-potato";
import rollOfPaper from "@iconify-icons/fluent-emoji-flat/roll-of-paper";
import salt from "@iconify-icons/fluent-emoji-flat/salt";
import sandwich from "@iconify-icons/fluent-emoji-flat/sandwich";
import seedling from "@iconify-icons/fluent-emoji-flat/seedling";
import shallowPanOfFood from "@iconify-icons/fluent-emoji-flat/shallow-pan-of-food";
import shavedIce from "@iconify-icons/fluent-emoji-flat/shaved-ice";
import sheafOfRice from "@iconify-icons/fluent-emoji-flat/sheaf-of-rice";
import shoppingBags from "@iconify-icons/fluent-emoji-flat/shopping-bags";
import shortcake from "@iconify-icons/fluent-emoji-flat/shortcake";
import shrimp from "@iconify-icons/fluent-emoji-flat/shrimp";
import snowflake from "@iconify-icons/fluent-emoji-flat/snowflake";
import soap from "@iconify-icons/fluent-emoji-flat/soap";
import softIceCream from "@iconify-icons/fluent-emoji-flat/soft-ice-cream";
import spaghetti from "@iconify-icons/fluent-emoji-flat/spaghetti";
import sponge from "@iconify-icons/fluent-emoji-flat/sponge";
import squid from "@iconify-icons/fluent-emoji-flat/squid";
import steamingBowl from "@iconify-icons/fluent-emoji-flat/steaming-bowl";
import strawberry from "@iconify-icons/fluent-emoji-flat/strawberry";
import sun from "@iconify-icons/fluent-emoji-flat/sun";
import sunflower from "@iconify-icons/fluent-emoji-flat/sunflower";
import sushi from "@iconify-icons/fluent-emoji-flat/sushi";
import taco from "@iconify-icons/fluent-emoji-flat/taco";
import takeoutBox from "@iconify-icons/fluent-emoji-flat/takeout-box";
import tangerine from "@iconify-icons/fluent-emoji-flat/tangerine";
import teacupWithoutHandle from "@iconify-icons/fluent-emoji-flat/teacup-without-handle";
import teapot from "@iconify-icons/fluent-emoji-flat/teapot";
import tomato from "@iconify-icons/fluent-emoji-flat/tomato";
import tooth from "@iconify-icons/fluent-emoji-flat/tooth";
import toothbrush from "@iconify-icons/fluent-emoji-flat/toothbrush";
import tropicalDrink from "@iconify-icons/fluent-emoji-flat/tropical-drink";
import tumblerGlass from "@iconify-icons/fluent-emoji-flat/tumbler-glass";
import waffle from "@iconify-icons/fluent-emoji-flat/waffle";
import wastebasket from "@iconify-icons/fluent-emoji-flat/wastebasket";
import watermelon from "@iconify-icons/fluent-emoji-flat/watermelon";
import wineGlass from "@iconify-icons/fluent-emoji-flat/wine-glass";

import type { IllustrationName } from "@data/catalog/illustrationNames";

import { recolorIcon } from "./recolorIcon";

export const FOOD_ICONS = {
  "adhesive-bandage": adhesiveBandage,
  avocado,
  "baby-bottle": babyBottle,
  bacon,
  bagel,
  "baguette-bread": baguetteBread,
  banana,
  basket,
  battery,
  beans,
  "beans-green": recolorIcon(beans, { "#9D5044": "#44911B", "#E39D89": "#C3EF3C" }),
  "beer-mug": beerMug,
  "bell-pepper": bellPepper,
  "bento-box": bentoBox,
  "beverage-box": beverageBox,
  "birthday-cake": birthdayCake,
  blossom,
  blueberries,
  "bottle-with-popping-cork": bottleWithPoppingCork,
  bouquet,
  "bowl-with-spoon": bowlWithSpoon,
  bread,
  broccoli,
  broom,
  bubbles,
  bucket,
  butter,
  candle,
  candy,
  "canned-food": cannedFood,
  carrot,
  "cat-face": catFace,
  "cheese-wedge": cheeseWedge,
  cherries,
  chestnut,
  "chocolate-bar": chocolateBar,
  cloud,
  "cocktail-glass": cocktailGlass,
  coconut,
  "cooked-rice": cookedRice,
  cookie,
  cooking,
  crab,
  croissant,
  cucumber,
  "cup-with-straw": cupWithStraw,
  cupcake,
  "curry-rice": curryRice,
  custard,
  "cut-of-meat": cutOfMeat,
  "dog-face": dogFace,
  doughnut,
  "drop-of-blood": dropOfBlood,
  droplet,
  dumpling,
  "ear-of-corn": earOfCorn,
  egg,
  eggplant,
  falafel,
  fire,
  fish,
  "fish-cake-with-swirl": fishCakeWithSwirl,
  flatbread,
  "french-fries": frenchFries,
  "fried-shrimp": friedShrimp,
  garlic,
  "glass-of-milk": glassOfMilk,
  gloves,
  grapes,
  "green-salad": greenSalad,
  hamburger,
  herb,
  "honey-pot": honeyPot,
  "hot-beverage": hotBeverage,
  "hot-dog": hotDog,
  "hot-pepper": hotPepper,
  ice,
  "ice-cream": iceCream,
  jar,
  "kiwi-fruit": kiwiFruit,
  "leaf-fluttering-in-wind": leafFlutteringInWind,
  "leafy-green": leafyGreen,
  lemon,
  "light-bulb": lightBulb,
  lipstick,
  lobster,
  "lotion-bottle": lotionBottle,
  mango,
  "maple-leaf": mapleLeaf,
  "meat-on-bone": meatOnBone,
  melon,
  // The original is a red toadstool.
  mushroom: recolorIcon(mushroom, {
    "#F8312F": "#A56953",
    "#FBB8AB": "#B97F67",
    "#FFCE7C": "#E6CBA8",
  }),
  octopus,
  olive,
  onion,
  oyster,
  pancakes,
  "paw-prints": pawPrints,
  peach,
  peanuts,
  pear,
  pie,
  pill,
  pineapple,
  pizza,
  plunger,
  popcorn,
  "pot-of-food": potOfFood,
  potato,
  "poultry-leg": poultryLeg,
  "pouring-liquid": pouringLiquid,
  pretzel,
  razor,
  "red-apple": redApple,
  "rice-cracker": riceCracker,
  "roasted-sweet-potato": roastedSweetPotato,
  "roll-of-paper": rollOfPaper,
  salt,
  sandwich,
  seedling,
  "shallow-pan-of-food": shallowPanOfFood,
  "shaved-ice": shavedIce,
  "sheaf-of-rice": sheafOfRice,
  "shopping-bags": shoppingBags,
  shortcake,
  shrimp,
  snowflake,
  soap,
  "soft-ice-cream": softIceCream,
  spaghetti,
  sponge,
  squid,
  "steaming-bowl": steamingBowl,
  strawberry,
  sun,
  sunflower,
  sushi,
  taco,
  "takeout-box": takeoutBox,
  tangerine,
  "teacup-without-handle": teacupWithoutHandle,
  teapot,
  tomato,
  tooth,
  toothbrush,
  "tropical-drink": tropicalDrink,
  "tumbler-glass": tumblerGlass,
  waffle,
  wastebasket,
  watermelon,
  "wine-glass": wineGlass,
} satisfies Record<IllustrationName, unknown>;
