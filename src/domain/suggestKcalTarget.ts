import { mayBeMinor, type Sex } from './profile';

const SEDENTARY_FACTOR = 1.2;
const MIN_HEALTHY_BMI = 18.5;
const ROUNDING_KCAL = 10;
/** A target this close to the current weight asks for neither a loss nor a gain. */
const MAINTENANCE_MARGIN_KG = 0.5;

/** Mifflin-St Jeor's constant term. Without a sex it is the mean of the two. */
const SEX_OFFSETS_KCAL = { male: 5, female: -161, unspecified: -78 };
const MIN_SUGGESTIONS_KCAL = { male: 1500, female: 1200, unspecified: 1200 };
const PLAN_ADJUSTMENTS_KCAL = { lose: -500, maintain: 0, gain: 300 };

interface SuggestionInput {
  sex: Sex | null;
  /** The age reached in the current calendar year. */
  ageYears: number;
  heightCm: number;
  weightKg: number;
  targetKg: number | null;
  averageActiveKcal: number;
}

export interface KcalSuggestion {
  kcal: number;
  plan: keyof typeof PLAN_ADJUSTMENTS_KCAL;
}

export function suggestKcalTarget(input: SuggestionInput): KcalSuggestion {
  const { ageYears, heightCm, weightKg, averageActiveKcal } = input;
  const sex = input.sex ?? 'unspecified';
  const restingKcal = 10 * weightKg + 6.25 * heightCm - 5 * ageYears + SEX_OFFSETS_KCAL[sex];
  const plan = selectPlan(input);
  const kcal = restingKcal * SEDENTARY_FACTOR + averageActiveKcal + PLAN_ADJUSTMENTS_KCAL[plan];
  const roundedKcal = Math.round(kcal / ROUNDING_KCAL) * ROUNDING_KCAL;
  return { kcal: Math.max(roundedKcal, MIN_SUGGESTIONS_KCAL[sex]), plan };
}

function selectPlan({
  ageYears,
  heightCm,
  weightKg,
  targetKg,
}: SuggestionInput): KcalSuggestion['plan'] {
  if (targetKg === null || Math.abs(targetKg - weightKg) < MAINTENANCE_MARGIN_KG) {
    return 'maintain';
  }
  if (targetKg > weightKg) {
    return 'gain';
  }
  const targetBmi = targetKg / (heightCm / 100) ** 2;
  return mayBeMinor(ageYears) || targetBmi < MIN_HEALTHY_BMI ? 'maintain' : 'lose';
}
