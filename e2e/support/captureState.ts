import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

const PHONES = [
  { width: 320, height: 568, insets: { top: 20, bottom: 0 } },
  { width: 390, height: 844, insets: { top: 47, bottom: 28 } },
];
/** A resize takes several frames: insets arrive, then measured charts draw again. */
const LAYOUT_DELAY_MS = 300;

/** Writes `screenshots/<size>/<name>.png` for both phones, and fails on a serious axe violation. */
export async function captureState(page: Page, name: string) {
  await expect(
    page.getByRole('progressbar', { name: 'Loading', exact: true }).first(),
  ).not.toBeInViewport();
  const session = await page.context().newCDPSession(page);
  for (const { width, height, insets } of PHONES) {
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
    await page.setViewportSize({ width, height });
    await page.waitForTimeout(LAYOUT_DELAY_MS);
    await page.screenshot({ path: `screenshots/${width}x${height}/${name}.png` });
  }

  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  const seriousViolations = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(node => `${id}: ${node.failureSummary} ${node.html}`));
  expect.soft(seriousViolations, `axe violations in ${name}`).toEqual([]);
}
