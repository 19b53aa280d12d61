export type WeightUnit = 'kg' | 'lb';
export type DistanceUnit = 'km' | 'mi';
/** With `in`, a height is entered and displayed in feet and inches. */
export type LengthUnit = 'cm' | 'in';

export const INCHES_PER_FOOT = 12;

const KG_PER_UNIT: Record<WeightUnit, number> = { kg: 1, lb: 0.45359237 };
const KM_PER_UNIT: Record<DistanceUnit, number> = { km: 1, mi: 1.609344 };
const CM_PER_UNIT: Record<LengthUnit, number> = { cm: 1, in: 2.54 };

export function convertToKg(value: number, unit: WeightUnit): number {
  return value * KG_PER_UNIT[unit];
}

export function convertFromKg(kg: number, unit: WeightUnit): number {
  return kg / KG_PER_UNIT[unit];
}

export function convertToKm(value: number, unit: DistanceUnit): number {
  return value * KM_PER_UNIT[unit];
}

export function convertFromKm(km: number, unit: DistanceUnit): number {
  return km / KM_PER_UNIT[unit];
}

export function convertToCm(value: number, unit: LengthUnit): number {
  return value * CM_PER_UNIT[unit];
}

export function convertFromCm(cm: number, unit: LengthUnit): number {
  return cm / CM_PER_UNIT[unit];
}

/** Rounds to `decimalCount` decimals first, so that 71.99 in is 6 ft and not 5 ft 12 in. */
export function convertToFeetAndInches(cm: number, decimalCount = 0) {
  const totalInches = Number(convertFromCm(cm, 'in').toFixed(decimalCount));
  return { feet: Math.floor(totalInches / INCHES_PER_FOOT), inches: totalInches % INCHES_PER_FOOT };
}
