import { PremiumBanner } from '../../../src/components/premium/PremiumBanner';
import { createDatabase } from '../../../src/db/createDatabase';
import type { SqlExecutor } from '../../../src/platform/database';
import type { Dependencies } from '../../../src/platform/dependencies';
import { createFakeDependencies, type FakeDependencies } from '../../fakes/createFakeDependencies';
import { FakeClock } from '../../fakes/FakeClock';
import { PAST_DAY_COUNT_BY_SCENARIO, type Scenario } from '../../scenarios/scenarios';
import { seedScenario } from '../../scenarios/seedScenario';
import { BrowserDateTimePicker } from './BrowserDateTimePicker';
import { BrowserDocumentPicker, BrowserPhotoPicker, BrowserShareSheet } from './browserDialogs';
import { connectToDevServer, DEV_SERVER_URL } from './connectToDevServer';
import { loadPreviewFiles } from './loadPreviewFiles';
import { openPreviewConnection } from './openPreviewConnection';
import { openPhoneStorage } from './phoneStorage';
import type { PreviewOptions } from './previewOptions';

const CLOCK_TICK_MS = 250;

/** The panel and the browser tests drive the phone through `fakes`. */
export interface PreviewPhone {
  connection: SqlExecutor;
  dependencies: Dependencies;
  fakes: FakeDependencies;
  photoPicker: BrowserPhotoPicker;
  scenario: Scenario;
  apiMode: 'server' | 'fake' | 'serverUnreachable';
}

declare global {
  interface Window {
    previewPhone?: PreviewPhone;
  }
}

export async function createPreviewPhone(options: PreviewOptions): Promise<PreviewPhone> {
  const storage = await openPhoneStorage(options);
  const connection = await openPreviewConnection(storage, options);
  const files = await loadPreviewFiles(storage);
  const clock = new FakeClock(options.now ?? Date.now());
  const fakes = {
    ...createFakeDependencies({ clock, database: createDatabase(async () => connection), files }),
    apiUrl: DEV_SERVER_URL,
    documentPicker: new BrowserDocumentPicker(files),
    shareSheet: new BrowserShareSheet(files),
  };

  const preview = { scenario: options.scenario ?? 'new-user', clockOffsetMs: 0 };
  const states = {
    preview,
    backend: fakes.api.backend.state,
    billing: fakes.billing.state,
    deletionTokenStorage: fakes.deletionTokenStorage.state,
    locale: fakes.locale.state,
    networkStatus: fakes.networkStatus.state,
    notifier: fakes.notifier.state,
    stepSource: fakes.stepSource.state,
    storage: fakes.storage.state,
    tokenStorage: fakes.tokenStorage.state,
  };
  const savedStates = storage.readState();
  if (savedStates) {
    Object.entries(states).forEach(([name, state]) => Object.assign(state, savedStates[name]));
    clock.setNow(Date.now() + preview.clockOffsetMs);
  } else {
    fakes.locale.state.countryCode = options.countryCode;
    fakes.billing.state.activePlan = options.isPremium ? 'yearly' : null;
    await seedScenario(fakes, preview.scenario);
    await storage.waitForWrites();
  }

  function saveStates() {
    preview.clockOffsetMs = clock.getNowMs() - Date.now();
    if (options.isSaving) {
      storage.writeState(states);
    }
  }
  runInRealTime(clock, saveStates);

  // A scenario's friends and challenges exist only in the fake backend.
  const isApiFake = options.isApiFake || preview.scenario in PAST_DAY_COUNT_BY_SCENARIO;
  const serverClients = isApiFake ? null : await connectToDevServer(fakes);
  const fallbackApiMode = isApiFake ? 'fake' : 'serverUnreachable';
  const photoPicker = new BrowserPhotoPicker();
  fakes.links.launchUrl = options.launchUrl;

  return {
    connection,
    dependencies: {
      ...fakes,
      api: serverClients ?? fakes.api,
      photoPicker,
      AdSlot: PremiumBanner,
      DateTimePicker: BrowserDateTimePicker,
    },
    fakes,
    photoPicker,
    scenario: preview.scenario,
    apiMode: serverClients ? 'server' : fallbackApiMode,
  };
}

function runInRealTime(clock: FakeClock, onTick: () => void): void {
  let lastTickMs = Date.now();
  function advanceClock() {
    const elapsedMs = Date.now() - lastTickMs;
    lastTickMs += elapsedMs;
    clock.advanceBy(elapsedMs);
    onTick();
  }
  setInterval(advanceClock, CLOCK_TICK_MS);
  window.addEventListener('pagehide', advanceClock);
}
