export function WeightSummaryCard() {
  return null;
}
