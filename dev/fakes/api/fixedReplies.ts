import type { AnalysedExercise, AnalysedItem } from '../../../contract/analysis';

export const FIXED_MEAL_ITEMS: AnalysedItem[] = [
  { name: 'Grilled salmon', grams: 150, kcal: 309, proteinG: 33, carbsG: 0, fatG: 18.5 },
  { name: 'White rice', grams: 180, kcal: 234, proteinG: 4.8, carbsG: 50.7, fatG: 0.5 },
  { name: 'Broccoli', grams: 90, kcal: 32, proteinG: 2.1, carbsG: 6.5, fatG: 0.4 },
];

export const FIXED_EXERCISE: AnalysedExercise = { type: 'run', durationMin: 32 };

export const FIXED_COACH_REPLY =
  'Small, steady changes add up. One day says little, so watch **your weekly trend** instead.\n\n' +
  'A 20-minute walk after lunch would add about 2,000 steps.';

export const FIXED_MOTIVATION_LINE = 'One number is a dot. Keep showing up and it becomes a trend.';
