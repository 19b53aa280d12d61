import { type Scenario, SCENARIOS } from '../../scenarios/scenarios';

/** The query parameters of the preview's URL. docs/development.md describes each one. */
export interface PreviewOptions {
  phoneName: string;
  scenario: Scenario | null;
  now: string | null;
  countryCode: string;
  isPremium: boolean;
  hasInsets: boolean;
  isSaving: boolean;
  isApiFake: boolean;
  launchUrl: string | null;
  fault: string | null;
}

/** These describe one launch. They leave the URL, so that a reload keeps the phone's data. */
const LAUNCH_PARAMETERS = ['scenario', 'now', 'region', 'premium', 'link', 'fault'];

export function parsePreviewOptions(search: string): PreviewOptions {
  const parameters = new URLSearchParams(search);
  const scenarioName = parameters.get('scenario');
  const scenario = SCENARIOS.find(name => name === scenarioName) ?? null;
  if (scenarioName !== null && scenario === null) {
    throw new Error(`scenario must be one of ${SCENARIOS.join(', ')}, got "${scenarioName}"`);
  }

  return {
    phoneName: parameters.get('phone') ?? 'first',
    scenario,
    now: parameters.get('now'),
    countryCode: parameters.get('region') ?? 'GB',
    isPremium: parameters.has('premium'),
    hasInsets: parameters.has('insets'),
    isSaving: !parameters.has('no-save'),
    isApiFake: parameters.get('api') === 'fake',
    launchUrl: parameters.get('link'),
    fault: parameters.get('fault'),
  };
}

export function removeLaunchParameters(): void {
  const url = new URL(window.location.href);
  LAUNCH_PARAMETERS.forEach(name => url.searchParams.delete(name));
  window.history.replaceState(null, '', url);
}
