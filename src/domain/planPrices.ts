const MONTHS_PER_YEAR = 12;

export function calculatePricePerMonth(yearlyPrice: number): number {
  return yearlyPrice / MONTHS_PER_YEAR;
}

/** The yearly plan's saving over twelve monthly payments. Negative when it costs more. */
export function calculateSavingPercent(yearlyPrice: number, monthlyPrice: number): number {
  return Math.round((1 - calculatePricePerMonth(yearlyPrice) / monthlyPrice) * 100);
}
