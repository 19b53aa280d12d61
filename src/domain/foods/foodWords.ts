/** Cooking methods that add no fat, and other words that leave the nutrients as they are. */
const DESCRIPTORS = joinAlternatives(`baked, boiled, cooked, grilled, poached, roast, roasted,
  steamed, toasted, soaked, grated, shredded, plain, regular, classic, leftover, ripe, salted, spicy,
  unsalted, iced, hot, warm, decaf, brewed, bottled`);

/** Shops and makers whose products are close to the generic food. */
const BRANDS = joinAlternatives(`aldi, alpro, amul, asda, birds eye, britannia, cadburys?, chipotle,
  costa, costco, dominos, dunkin, greggs, haldirams?, heinz, hellmanns, hovis, innocent, kelloggs, kfc,
  kirkland, kraft, lays, lidl, lindt, m&s, mcdonalds, mcvities, morrisons, nescafe, panda express,
  panera, papa johns, pizza hut, pret, quaker, sainsburys, starbucks, taco bell, tesco,
  trader joes, tropicana, waitrose, walkers, walmart, warburtons, wendys`);

const FLAVOURS = joinAlternatives(`apricot, banana, bbq, berry, blueberry, butterscotch, caramel,
  cheese (and|&) onion, cherry, choc(olate)? chip, chocolate, cookie dough, grape, jam, lemon, mango,
  mint, orange, peach, pistachio, prawn cocktail, raspberry, ready salted, salt (and|&) vinegar,
  strawberry, vanilla`);

/** Foods whose flavours differ little in energy. */
const FLAVOURED_FOODS = joinAlternatives(`cheesecake, crisps, cupcake, danish, donut, doughnut,
  frappuccino, gelato, ice cream, iced tea, jam, jelly, milkshake, muffin, protein bar,
  protein shake, shake, smoothie, sorbet`);

export const FLAVOUR = new RegExp(`\\b((${FLAVOURS}) )+(?=(${FLAVOURED_FOODS})s?$)`, 'i');
export const DESCRIPTOR = new RegExp(`\\b(${DESCRIPTORS})\\b`, 'i');
export const BRAND = new RegExp(`\\b(from )?(${BRANDS})\\b`, 'i');

/** A last word that makes the foods before it ingredients, as in "chicken mushroom pie". */
export const DISH_NOUN = new RegExp(
  ` (${joinAlternatives(`bagel, baguette, bake, biscuit, burger, burrito, cake, casserole, crisps,
    croissant, curry, muffin, omelet(te)?, panini, pasta, pasty, pie, pizza, quiche, risotto, roll,
    sandwich, shake, smoothie, soup, stew, sub, toastie, wrap, yogh?urt`)})e?s?$`,
  'i',
);

function joinAlternatives(list: string): string {
  return list.split(/,\s+/).join('|');
}
