/** A row of foodTable.json. Nutrient values are per 100 g. */
export type FoodTableRow = [
  ndbNumber: string,
  name: string,
  kcal: number,
  proteinG: number,
  carbsG: number,
  fatG: number,
  gramsByUnit: Record<string, number>,
];
