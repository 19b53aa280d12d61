import { BREADS } from './breads';
import { CHEESES } from './cheeses';
import { CONDIMENTS } from './condiments';
import { CURRIES } from './curries';
import { DAIRY } from './dairy';
import { DISHES } from './dishes';
import { DRINKS } from './drinks';
import { EGGS } from './eggs';
import { FISH } from './fish';
import { FRUITS } from './fruits';
import { GRAINS } from './grains';
import { LEGUMES } from './legumes';
import { MEATS } from './meats';
import { NUTS } from './nuts';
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
  grain: GRAINS,
  dairy: DAIRY,
  drink: DRINKS,
  cheese: CHEESES,
  vegetable: VEGETABLES,
  dish: DISHES,
  sandwich: SANDWICHES,
  soup: SOUPS,
  fish: FISH,
  legume: LEGUMES,
  nut: NUTS,
  snack: SNACKS,
  sweet: SWEETS,
  condiment: CONDIMENTS,
  curry: CURRIES,
};
