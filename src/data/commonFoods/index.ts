import { ALCOHOLIC_DRINKS } from './alcoholicDrinks';
import { ASIAN_DISHES } from './asianDishes';
import { BAKED_SWEETS } from './bakedSweets';
import { BREADS } from './breads';
import { CHEESES } from './cheeses';
import { preferUsdaFoods } from './combineRecipes';
import { CONDIMENTS } from './condiments';
import { CURRIES } from './curries';
import { DAIRY } from './dairy';
import { DESSERTS } from './desserts';
import { DISHES } from './dishes';
import { DRINKS } from './drinks';
import { EGGS } from './eggs';
import { FAST_FOODS } from './fastFoods';
import { FISH } from './fish';
import { FRUITS } from './fruits';
import { GRAINS } from './grains';
import { HOT_DRINKS } from './hotDrinks';
import { LEGUMES } from './legumes';
import { MEATS } from './meats';
import { MEXICAN_DISHES } from './mexicanDishes';
import { NUTS } from './nuts';
import { PASTA_DISHES } from './pastaDishes';
import { RICE_DISHES } from './riceDishes';
import { SALADS } from './salads';
import { SANDWICHES } from './sandwiches';
import { SNACKS } from './snacks';
import { SOUPS } from './soups';
import { SWEETS } from './sweets';
import { VEGETABLES } from './vegetables';

/**
 * Model-labelled names, synonyms, portions and recipes of everyday foods. Their nutrient values
 * come from the USDA table. Among equally good search results, the earlier food ranks first.
 */
export const COMMON_FOODS_BY_CATEGORY = {
  meat: MEATS,
  fruit: FRUITS,
  egg: EGGS,
  bread: BREADS,
  grain: [...GRAINS, ...RICE_DISHES],
  dairy: DAIRY,
  drink: [...HOT_DRINKS, ...DRINKS],
  alcohol: ALCOHOLIC_DRINKS,
  cheese: CHEESES,
  vegetable: VEGETABLES,
  sandwich: preferUsdaFoods(SANDWICHES),
  dish: preferUsdaFoods([
    ...FAST_FOODS,
    ...PASTA_DISHES,
    ...DISHES,
    ...MEXICAN_DISHES,
    ...ASIAN_DISHES,
  ]),
  salad: SALADS,
  soup: SOUPS,
  fish: FISH,
  legume: LEGUMES,
  nut: NUTS,
  snack: SNACKS,
  sweet: [...SWEETS, ...BAKED_SWEETS, ...DESSERTS],
  condiment: CONDIMENTS,
  curry: CURRIES,
};

export const COMMON_FOODS = Object.values(COMMON_FOODS_BY_CATEGORY).flat();
