import { type ApiClients, createApiClients } from '../../../src/api/apiClients';
import type { FakeDependencies } from '../../fakes/createFakeDependencies';

export const DEV_SERVER_URL: string = import.meta.env.VITE_API_URL ?? 'http://127.0.0.1:3000';

/** Returns the real HTTP clients, or null if the development server does not answer. */
export async function connectToDevServer(fakes: FakeDependencies): Promise<ApiClients | null> {
  const { clock, networkStatus, tokenStorage } = fakes;
  const response = await fetch(`${DEV_SERVER_URL}/health`).catch(() => null);
  if (!response?.ok) {
    return null;
  }

  // The panel's offline switch cuts this page's network, as airplane mode does on a phone.
  const onlineFetch = window.fetch;
  window.fetch = (...request) =>
    networkStatus.state.isOnline
      ? onlineFetch(...request)
      : Promise.reject(new TypeError('The previewed phone is offline'));

  const clients = createApiClients({ baseUrl: DEV_SERVER_URL, tokenStorage, clock });
  // The server's fake model always succeeds, so the fake client plays the panel's other outcomes.
  const getAnalysisClient = () =>
    fakes.api.analysis.outcome === 'items' ? clients.analysis : fakes.api.analysis;
  return {
    ...clients,
    analysis: {
      analyseMeal: (request, signal) => getAnalysisClient().analyseMeal(request, signal),
      analyseExercise: (request, signal) => getAnalysisClient().analyseExercise(request, signal),
    },
  };
}
