import { type CandidateItem, ITEM_LIMITS, type Macro, MACROS, type MealItem } from './meals';
import { parseDecimal, parseInteger, parseWithinLimits } from './numbers';

/** A meal item while it is edited. The fields keep the text as typed. */
export interface ItemDraft {
  name: string;
  gramsText: string;
  kcalText: string;
  macroTexts: Record<Macro, string>;
  /** Each change of grams scales these values, so that rounding errors do not accumulate. */
  baseline: CandidateItem;
}

export function createItemDraft(item: CandidateItem): ItemDraft {
  return {
    name: item.name,
    gramsText: String(item.grams ?? ''),
    kcalText: String(item.kcal ?? ''),
    macroTexts: formatMacroTexts(item),
    baseline: item,
  };
}

export function changeDraftGrams(draft: ItemDraft, gramsText: string): ItemDraft {
  const item = scaleBaseline({ ...draft, gramsText });
  const kcalText = item.kcal === null ? draft.kcalText : String(item.kcal);
  return { ...draft, gramsText, kcalText, macroTexts: formatMacroTexts(item) };
}

export function changeDraftKcal(draft: ItemDraft, kcalText: string): ItemDraft {
  const baseline = { ...scaleBaseline(draft), kcal: parseInteger(kcalText) };
  return { ...draft, kcalText, baseline };
}

export function changeDraftMacro(draft: ItemDraft, macro: Macro, text: string): ItemDraft {
  const baseline = { ...scaleBaseline(draft), [macro]: parseDecimal(text) };
  return { ...draft, macroTexts: { ...draft.macroTexts, [macro]: text }, baseline };
}

export function isEmptyDraft({ name, gramsText, kcalText, macroTexts }: ItemDraft): boolean {
  const texts = [name, gramsText, kcalText, ...Object.values(macroTexts)];
  return texts.every(text => text.trim() === '');
}

/** Grams and macros are optional, and kcal are required. */
export function validateDraft({ gramsText, kcalText, macroTexts }: ItemDraft) {
  return {
    isGramsValid: isValidGramsText(gramsText),
    isKcalValid: parseWithinLimits(kcalText, ITEM_LIMITS.kcal) !== null,
    invalidMacros: MACROS.filter(macro => !isValidGramsText(macroTexts[macro])),
  };
}

/** Returns null if a field is invalid. A draft without a name gets `defaultName`. */
export function parseDraft(draft: ItemDraft, defaultName: string): MealItem | null {
  const kcal = parseWithinLimits(draft.kcalText, ITEM_LIMITS.kcal);
  const { isGramsValid, invalidMacros } = validateDraft(draft);
  if (kcal === null || !isGramsValid || invalidMacros.length > 0) {
    return null;
  }
  const name = draft.name.trim().replace(/\s+/g, ' ') || defaultName;
  return { ...scaleBaseline(draft), name, kcal };
}

function isValidGramsText(text: string): boolean {
  return text.trim() === '' || parseWithinLimits(text, ITEM_LIMITS.grams) !== null;
}

function formatMacroTexts({ proteinG, carbsG, fatG }: CandidateItem): Record<Macro, string> {
  const formatValue = (grams: number | null) =>
    grams === null ? '' : String(Number(grams.toFixed(ITEM_LIMITS.grams.decimalCount)));
  return { proteinG: formatValue(proteinG), carbsG: formatValue(carbsG), fatG: formatValue(fatG) };
}

/** Returns the baseline at the draft's grams. Without both weights, its nutrients are unchanged. */
function scaleBaseline({ baseline, gramsText }: ItemDraft): CandidateItem {
  const grams = parseWithinLimits(gramsText, ITEM_LIMITS.grams);
  if (grams === null || !baseline.grams || grams === baseline.grams) {
    return { ...baseline, grams };
  }
  const factor = grams / baseline.grams;
  const scaleValue = (value: number | null) => (value === null ? null : value * factor);
  return {
    name: baseline.name,
    grams,
    kcal: baseline.kcal === null ? null : Math.round(baseline.kcal * factor),
    proteinG: scaleValue(baseline.proteinG),
    carbsG: scaleValue(baseline.carbsG),
    fatG: scaleValue(baseline.fatG),
    portionLabel: null,
  };
}
