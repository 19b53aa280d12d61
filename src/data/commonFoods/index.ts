import { BREADS } from './breads';
import { CHEESES } from './cheeses';
import { CONDIMENTS } from './condiments';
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
import { SNACKS } from './snacks';
import { SOUPS } from './soups';
import { SWEETS } from './sweets';
import { VEGETABLES } from './vegetables';

/**
 * Model-labelled names, synonyms and portions of everyday foods. Their nutrient values come from
 * the USDA table. Among equally good search results, the earlier food ranks first.
 */
export const COMMON_FOODS_BY_CATEGORY = {
  meat: MEATS,
  fruit: FRUITS,
  egg: EGGS,
  bread: BREADS,
  grain: GRAINS,
  drink: DRINKS,
  dairy: DAIRY,
  cheese: CHEESES,
  dish: DISHES,
  soup: SOUPS,
  fish: FISH,
  vegetable: VEGETABLES,
  legume: LEGUMES,
  nut: NUTS,
  snack: SNACKS,
  sweet: SWEETS,
  condiment: CONDIMENTS,
};
