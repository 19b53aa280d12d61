import type { Page } from '@playwright/test';
import { pressButton } from './phone';

/** One tap, or one value typed into the field that already has the focus. */
type UserAction = { tap: string | RegExp } | { type: string };

async function performActions(page: Page, actions: UserAction[]): Promise<number> {
  for (const action of actions) {
    if ('tap' in action) {
      await pressButton(page, action.tap);
    } else {
      await page.locator('input:focus').pressSequentially(action.type);
    }
  }
  return actions.length;
}

// Each flow starts on Today, ends with the meal stored, and returns its number of actions.

export function logTwoSearchedFoods(page: Page): Promise<number> {
  return performActions(page, [
    { tap: 'Add meal' },
    { type: '2 eggs, 150 g rice' },
    { tap: /^Log \d+ kcal$/ },
  ]);
}

/** Needs a scenario with meals, such as `one-month`. Add meal stays open for more foods. */
export function logTwoRecentFoods(page: Page): Promise<number> {
  return performActions(page, [{ tap: 'Add meal' }, { tap: 'Add Apple' }, { tap: 'Add Almonds' }]);
}

export function logBareCalories(page: Page): Promise<number> {
  return performActions(page, [{ tap: 'Add meal' }, { type: '450' }, { tap: 'Log 450 kcal' }]);
}
