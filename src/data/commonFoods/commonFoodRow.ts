/** The first unit of `gramsByUnit` is the food's natural portion. */
export type CommonFoodRow = [
  ndbNumber: string,
  name: string,
  gramsByUnit: Record<string, number>,
  synonyms?: string[],
];
