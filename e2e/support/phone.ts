import type { Page } from '@playwright/test';

/**
 * Starts the app, by default on a first day at 18:41 on Friday 8 January 2027, with the fake API.
 * `parameters` are the preview's query parameters; `api: 'server'` selects the real server.
 */
export async function openApp(page: Page, parameters: Record<string, string> = {}) {
  const query = new URLSearchParams({
    scenario: 'first-day',
    now: '2027-01-08T18:41',
    api: 'fake',
    ...parameters,
  });
  await page.goto(`/?${query}`);
  await page.waitForFunction(() => window.previewPhone !== undefined);
}

export async function restartApp(page: Page) {
  await page.reload();
  await page.waitForFunction(() => window.previewPhone !== undefined);
}

/** A string must equal the button's whole name. A row's name includes its subtitle and value. */
export function pressButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).click();
}

export function openTab(page: Page, name: string) {
  return page.getByRole('tab', { name }).click();
}

/** Screens below the current one stay in the DOM, so plain `getByText` also finds their text. */
export function getVisibleText(page: Page, text: string | RegExp) {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

export function walkSteps(page: Page, stepCount: number) {
  return page.evaluate(count => {
    const { clock, stepSource } = window.previewPhone!.fakes;
    stepSource.addSteps(count, clock.getNowMs());
  }, stepCount);
}

export function advanceClock(page: Page, durationMs: number) {
  return page.evaluate(
    duration => window.previewPhone!.fakes.clock.advanceBy(duration),
    durationMs,
  );
}

export function setOnline(page: Page, isOnline: boolean) {
  return page.evaluate(
    value => window.previewPhone!.fakes.networkStatus.setOnline(value),
    isOnline,
  );
}

/** Changes the permission as the system's Settings app does, and returns to the app. */
export function setPermissionStatus(
  page: Page,
  fakeName: 'stepSource' | 'notifier',
  status: string,
) {
  return page.evaluate(
    ([name, permissionStatus]) => {
      const { fakes } = window.previewPhone!;
      Object.assign(fakes[name].state, { permissionStatus });
      fakes.appLifecycle.setForeground(true);
    },
    [fakeName, status] as const,
  );
}
