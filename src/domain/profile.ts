import type { LocalDate, WeekStartDay } from './dates';
import type { NumberLimits } from './numbers';
import type { DistanceUnit, LengthUnit, WeightUnit } from './units';
import type { WeightTarget } from './weightTarget';

export type Sex = 'female' | 'male';

export interface PastKcalTarget {
  /** The last date on which the target applied. */
  endDate: LocalDate;
  kcal: number;
}

export interface Profile {
  isOnboarded: boolean;
  heightCm: number | null;
  sex: Sex | null;
  birthYear: number | null;
  /** Null while the stride follows height and sex. */
  customStrideCm: number | null;
  weightUnit: WeightUnit;
  distanceUnit: DistanceUnit;
  lengthUnit: LengthUnit;
  weekStartDay: WeekStartDay;
  stepGoal: number;
  weeklyStepGoal: number;
  kcalTarget: number;
  /** In ascending date order. */
  pastKcalTargets: PastKcalTarget[];
  weightTarget: WeightTarget | null;
}

export const UNIT_SYSTEMS = {
  metric: { weightUnit: 'kg', distanceUnit: 'km', lengthUnit: 'cm' },
  imperial: { weightUnit: 'lb', distanceUnit: 'mi', lengthUnit: 'in' },
} as const;

export const HEIGHT_LIMITS = {
  cm: { min: 91, max: 244, decimalCount: 1 },
  feet: { min: 3, max: 7, decimalCount: 0 },
  inches: { min: 0, max: 11.9, decimalCount: 1 },
} satisfies Record<string, NumberLimits>;

export const STRIDE_LIMITS: Record<LengthUnit, NumberLimits> = {
  cm: { min: 30, max: 150, decimalCount: 1 },
  in: { min: 11.8, max: 59.1, decimalCount: 1 },
};

const MIN_AGE_YEARS = 5;
const ADULT_AGE_YEARS = 18;
const MAX_AGE_YEARS = 120;
const DEFAULT_STRIDE_CM = 70;
const STRIDE_TO_HEIGHT_RATIOS = { male: 0.415, female: 0.413, unspecified: 0.414 };

export function createDefaultProfile(countryCode: string): Profile {
  const isUnitedStates = countryCode === 'US';
  return {
    isOnboarded: false,
    heightCm: null,
    sex: null,
    birthYear: null,
    customStrideCm: null,
    ...(isUnitedStates ? UNIT_SYSTEMS.imperial : UNIT_SYSTEMS.metric),
    weekStartDay: isUnitedStates ? 0 : 1,
    stepGoal: 8000,
    weeklyStepGoal: 56_000,
    kcalTarget: 2000,
    pastKcalTargets: [],
    weightTarget: null,
  };
}

export function getBirthYearLimits(currentYear: number): NumberLimits {
  return { min: currentYear - MAX_AGE_YEARS, max: currentYear - MIN_AGE_YEARS, decimalCount: 0 };
}

/** Only the birth year is known, so someone who turns 18 this year may still be 17. */
export function mayBeMinor(ageYears: number): boolean {
  return ageYears <= ADULT_AGE_YEARS;
}

/** A stride is the length of one step. */
export function estimateStrideCm({ heightCm, sex }: Pick<Profile, 'heightCm' | 'sex'>): number {
  if (heightCm === null) {
    return DEFAULT_STRIDE_CM;
  }
  return heightCm * STRIDE_TO_HEIGHT_RATIOS[sex ?? 'unspecified'];
}

export function getStrideCm(profile: Profile): number {
  return profile.customStrideCm ?? estimateStrideCm(profile);
}
