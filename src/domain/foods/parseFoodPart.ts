import type { FoodAmount } from './food';
import { parseFoodUnit } from './foodUnits';
import { NUMERIC_QUANTITY, parseQuantity, SPELLED_QUANTITY } from './parseQuantity';

const UNIT = String.raw`(?:fl\.? ?oz|(?:small|large|big) (?:bowl|handful|piece|plate|portion|serving|slice)s?|[a-z]+)\.?`;
const STATED_KCAL = new RegExp(
  String.raw`(?:^| )\(?(${NUMERIC_QUANTITY}) ?(?:k?cals?|calories?)\b\)?`,
  'i',
);
const LEADING_QUANTITY = new RegExp(
  `^(${NUMERIC_QUANTITY}|(?:${SPELLED_QUANTITY})(?= ))(.*)$`,
  'i',
);
const NAME_WITH_UNIT = 'pot noodle|pot roast|pot pie|glass noodle|fillet steak';
const LEADING_UNIT = new RegExp(`^ ?(?!${NAME_WITH_UNIT})(${UNIT})( .*)?$`, 'i');
const TRAILING_AMOUNT = new RegExp(
  String.raw`^(.+?) \(?(?:[x×] ?)?(${NUMERIC_QUANTITY}) ?(${UNIT})?\)?$`,
  'i',
);
/** What joins an amount to a unit or a name: "2x eggs", "half a cup", "slices of bread". */
const CONNECTOR = /^(?: ?[x×]| of an?| of| an?)(?= )/i;
const UNIT_WITHOUT_QUANTITY =
  /^(\w+ ){1,2}of |^(small|medium|large|tall|grande|venti|pint|glass|handful|tb?sp) /i;
const NAME_WITH_NUMBER =
  /^(half (and|&|n) half|7 up|3 musketeers|\d+ inch|chicken 65$|a quarter pounder)\b/i;
/** After a unit, as in "330 ml can of cola", it adds nothing to the amount. */
const CONTAINER =
  /^ (bag|bar|bottle|can|carton|pack|packet|tin|tub|(cup|glass|pot)(?= of))s? (of )?/i;

/** One food of a typed list. */
export interface FoodPart {
  name: string;
  amount: FoodAmount | null;
  /** The energy that the user stated, as in "pizza 600 kcal". */
  kcal: number | null;
}

type NameAndAmount = Omit<FoodPart, 'kcal'>;

/** `text` must have single spaces. Whatever is not read as an amount or kcal stays in the name. */
export function parseFoodPart(text: string): FoodPart {
  const kcal = parseQuantity(STATED_KCAL.exec(text)?.[1] ?? '', 'kcal');
  const name = kcal === null ? text : text.replace(STATED_KCAL, '').replace(CONNECTOR, '').trim();
  const nameAndAmount =
    parseLeadingAmount(name) ?? parseTrailingAmount(name) ?? parseImpliedAmount(name);
  return { name, amount: null, ...nameAndAmount, kcal };
}

/** Parses "2 eggs", "150g rice" or "half a cup of milk". */
function parseLeadingAmount(text: string): NameAndAmount | null {
  const [, quantityText, afterQuantity = ''] = LEADING_QUANTITY.exec(text) ?? [];
  if (!quantityText || NAME_WITH_NUMBER.test(text)) {
    return null;
  }
  const remainder = afterQuantity.replace(CONNECTOR, '');
  const [, unitText = '', afterUnit = ''] = LEADING_UNIT.exec(remainder) ?? [];
  const unit = parseFoodUnit(unitText);
  if (unit) {
    const name = afterUnit.replace(CONNECTOR, '').replace(CONTAINER, '');
    return createNameAndAmount(name, quantityText, unit);
  }
  // Without a space, the number belongs to the name: "2% milk", "7up".
  return /^\S/.test(remainder) ? null : parseCount(remainder.trim(), quantityText);
}

/** Multiplies by a second amount if there is one, so that "2 x 150 g chicken" is 300 g. */
function parseCount(text: string, countText: string): NameAndAmount | null {
  const counted = createNameAndAmount(text, countText, null);
  const each = parseLeadingAmount(text);
  if (!counted?.amount || !each?.amount?.unit) {
    return counted;
  }
  const quantity = counted.amount.quantity * each.amount.quantity;
  return { name: each.name, amount: { quantity, unit: each.amount.unit } };
}

/** Parses "rice 150g", "rice (150 g)" or "eggs x2". */
export function parseTrailingAmount(text: string): NameAndAmount | null {
  const [, name, quantityText = '', unitText] = TRAILING_AMOUNT.exec(text) ?? [];
  const unit = unitText ? parseFoodUnit(unitText) : null;
  return name && unit !== undefined && !NAME_WITH_NUMBER.test(text)
    ? createNameAndAmount(name, quantityText, unit)
    : null;
}

/** Parses "glass of milk" or "large banana" as one of that unit. */
function parseImpliedAmount(text: string): NameAndAmount | null {
  const nameAndAmount = UNIT_WITHOUT_QUANTITY.test(text) ? parseLeadingAmount(`1 ${text}`) : null;
  return nameAndAmount?.amount?.unit ? nameAndAmount : null;
}

function createNameAndAmount(
  name: string,
  quantityText: string,
  unit: string | null,
): NameAndAmount | null {
  const quantity = parseQuantity(quantityText, unit);
  return quantity ? { name: name.trim(), amount: { quantity, unit } } : null;
}
