/** A row of foodTable.json. Nutrient values are per 100 g. */
export type FoodTableRow = [
  ndbNumber: string,
  description: string,
  kcal: number,
  proteinG: number,
  carbsG: number,
  fatG: number,
  gramsByUnit: Record<string, number>,
];
