import { type CandidateItem, ITEM_LIMITS, type MealItem } from './meals';
import { parseInteger, parseWithinLimits } from './numbers';

/** A meal item while it is edited. The fields keep the text as typed. */
export interface ItemDraft {
  name: string;
  gramsText: string;
  kcalText: string;
  /** Each change of grams scales these values, so that rounding errors do not accumulate. */
  baseline: CandidateItem;
}

export function createItemDraft(item: CandidateItem): ItemDraft {
  return {
    name: item.name,
    gramsText: String(item.grams ?? ''),
    kcalText: String(item.kcal ?? ''),
    baseline: item,
  };
}

export function changeDraftGrams(draft: ItemDraft, gramsText: string): ItemDraft {
  const { kcal } = scaleBaseline({ ...draft, gramsText });
  return { ...draft, gramsText, kcalText: kcal === null ? draft.kcalText : String(kcal) };
}

export function changeDraftKcal(draft: ItemDraft, kcalText: string): ItemDraft {
  const baseline = { ...scaleBaseline(draft), kcal: parseInteger(kcalText) };
  return { ...draft, kcalText, baseline };
}

export function isEmptyDraft({ name, gramsText, kcalText }: ItemDraft): boolean {
  return [name, gramsText, kcalText].every(text => text.trim() === '');
}

/** Grams are optional, and kcal are required. */
export function validateDraft({ gramsText, kcalText }: ItemDraft) {
  return {
    isGramsValid:
      gramsText.trim() === '' || parseWithinLimits(gramsText, ITEM_LIMITS.grams) !== null,
    isKcalValid: parseWithinLimits(kcalText, ITEM_LIMITS.kcal) !== null,
  };
}

/** Returns null if a field is invalid. A draft without a name gets `defaultName`. */
export function parseDraft(draft: ItemDraft, defaultName: string): MealItem | null {
  const kcal = parseWithinLimits(draft.kcalText, ITEM_LIMITS.kcal);
  if (kcal === null || !validateDraft(draft).isGramsValid) {
    return null;
  }
  const name = draft.name.trim().replace(/\s+/g, ' ') || defaultName;
  return { ...scaleBaseline(draft), name, kcal };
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
