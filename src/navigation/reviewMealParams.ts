export type ReviewMealParams = { mealId: string };
