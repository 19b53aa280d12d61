import type { LucideIcon } from 'lucide-react-native';
import Apple from 'lucide-react-native/icons/apple';
import Bean from 'lucide-react-native/icons/bean';
import CakeSlice from 'lucide-react-native/icons/cake-slice';
import Carrot from 'lucide-react-native/icons/carrot';
import Coffee from 'lucide-react-native/icons/coffee';
import CookingPot from 'lucide-react-native/icons/cooking-pot';
import Croissant from 'lucide-react-native/icons/croissant';
import Droplet from 'lucide-react-native/icons/droplet';
import Drumstick from 'lucide-react-native/icons/drumstick';
import Egg from 'lucide-react-native/icons/egg';
import Fish from 'lucide-react-native/icons/fish';
import Milk from 'lucide-react-native/icons/milk';
import Nut from 'lucide-react-native/icons/nut';
import Popcorn from 'lucide-react-native/icons/popcorn';
import Salad from 'lucide-react-native/icons/salad';
import Sandwich from 'lucide-react-native/icons/sandwich';
import Soup from 'lucide-react-native/icons/soup';
import Utensils from 'lucide-react-native/icons/utensils';
import Wheat from 'lucide-react-native/icons/wheat';
import Wine from 'lucide-react-native/icons/wine';
import type { FoodCategory } from '../../domain/foods/food';
import { getFoodCategory } from '../../domain/foods/getFoodCategory';
import { IconTile } from '../IconTile';

const ICONS_BY_CATEGORY: Record<FoodCategory, LucideIcon> = {
  alcohol: Wine,
  bread: Croissant,
  cheese: Milk,
  condiment: Droplet,
  curry: CookingPot,
  dairy: Milk,
  dish: Utensils,
  drink: Coffee,
  egg: Egg,
  fish: Fish,
  fruit: Apple,
  grain: Wheat,
  legume: Bean,
  meat: Drumstick,
  nut: Nut,
  salad: Salad,
  sandwich: Sandwich,
  snack: Popcorn,
  soup: Soup,
  sweet: CakeSlice,
  vegetable: Carrot,
};

interface Props {
  itemName: string;
  size?: number;
}

export function FoodIcon({ itemName, size }: Props) {
  const icon = ICONS_BY_CATEGORY[getFoodCategory(itemName) ?? 'dish'];

  return <IconTile icon={icon} color="food" size={size} />;
}
