import { expect, test } from '@playwright/test';
import { openApp, pressButton } from './support/phone';

for (const width of [320, 360, 375, 390]) {
  test(`a reminder's day chip is at least 44 pt wide on a ${width} pt screen`, async ({ page }) => {
    await page.setViewportSize({ width, height: 844 });
    await openApp(page);
    await pressButton(page, 'Settings');
    await pressButton(page, /^Reminders/);

    const bounds = await page.getByRole('checkbox', { name: 'Monday' }).boundingBox();

    expect(bounds.width).toBeGreaterThanOrEqual(44);
  });
}
