import type { MealItem } from '../../src/domain/meals';

type ItemRow = [
  name: string,
  grams: number,
  kcal: number,
  proteinG: number,
  carbsG: number,
  fatG: number,
  portionLabel?: string,
];

function createItems(...rows: ItemRow[]): MealItem[] {
  return rows.map(([name, grams, kcal, proteinG, carbsG, fatG, portionLabel]) => ({
    name,
    grams,
    kcal,
    proteinG,
    carbsG,
    fatG,
    portionLabel: portionLabel ?? null,
  }));
}

/** The meals of a day: a local time, and the menus that alternate at that time. */
export const SAMPLE_MEALS = [
  {
    time: '08:10',
    menus: [
      createItems(
        ['Oatmeal', 350, 249, 9, 42, 5],
        ['Latte', 240, 135, 7, 11, 7, '1 cup'],
        ['Banana', 118, 105, 1, 27, 0, '1 medium'],
      ),
      createItems(['Greek yogurt', 200, 146, 20, 8, 4], ['Granola', 60, 293, 8, 32, 15]),
    ],
  },
  {
    time: '12:48',
    menus: [
      createItems(
        ['Grilled salmon', 150, 309, 33, 0, 19],
        ['White rice', 180, 234, 5, 51, 1],
        ['Broccoli', 90, 32, 2, 6, 0],
      ),
      createItems(['Chicken sandwich', 220, 520, 32, 48, 21, '1 sandwich']),
    ],
  },
  {
    time: '16:05',
    menus: [
      createItems(['Apple', 182, 95, 0, 25, 0, '1 medium'], ['Almonds', 45, 261, 10, 10, 22]),
      createItems(['Dark chocolate', 30, 179, 2, 14, 13]),
    ],
  },
  {
    time: '19:30',
    menus: [
      createItems(['Lentil soup', 400, 300, 18, 44, 6], ['Bread', 64, 162, 8, 27, 2, '2 slices']),
      createItems(['Spaghetti bolognese', 450, 680, 34, 78, 24], ['Green salad', 120, 60, 2, 5, 4]),
    ],
  },
];
