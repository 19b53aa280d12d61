import { once } from 'node:events';
import { createServer } from 'node:http';
import { FakeClock } from '../../../dev/fakes/FakeClock';
import { FakeTokenStorage } from '../../../dev/fakes/fakeStorage';
import { createApiClients } from '../apiClients';

let server, clock, tokenStorage, api;

beforeEach(async () => {
  server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  clock = new FakeClock('2027-01-08T12:00');
  tokenStorage = new FakeTokenStorage();
  const baseUrl = `http://127.0.0.1:${server.address().port}`;
  api = createApiClients({ baseUrl, tokenStorage, clock });
});

afterEach(() => server.close().closeAllConnections());

/** Starts a meal analysis, and returns once the server holds its request. */
async function startAnalysis(signal) {
  const result = api.analysis.analyseMeal({ jpegBase64: '/9j/', receipt: null }, signal);
  const [request, response] = await once(server, 'request');
  return { result, request, response };
}

it.each([
  ['token-1', 'Bearer token-1'],
  [null, undefined],
])('with the stored token %s sends the Authorization header %s', async (token, expectedHeader) => {
  await tokenStorage.setToken(token);

  const { result, request, response } = await startAnalysis();
  response.end('{"items": []}');
  await result;

  expect(request.headers.authorization).toBe(expectedHeader);
});

it.each([
  [429, '{"error": {"code": "rate_limited", "message": "Limit reached"}}', 'rate_limited'],
  [200, '{"items": [', 'invalid_response'],
  [200, '{"items": [{"name": "Soup"}]}', 'invalid_response'],
  [200, '<h1>Sign in to hotel Wi-Fi</h1>', 'invalid_response'],
  [502, 'Bad Gateway', 'invalid_response'],
])('rejects status %i with body %s as %s', async (status, body, expectedCode) => {
  const { result, response } = await startAnalysis();

  response.writeHead(status).end(body);

  await expect(result).rejects.toMatchObject({ name: 'ApiError', code: expectedCode });
});

it('rejects a dropped connection as a network error', async () => {
  const { result, response } = await startAnalysis();

  response.destroy();

  await expect(result).rejects.toMatchObject({ code: 'network' });
});

it('waits just under 30 seconds for an analysis', async () => {
  const { result, response } = await startAnalysis();

  clock.advanceBy(29_999);
  response.end('{"items": []}');

  expect(await result).toEqual([]);
});

it('times out after 30 seconds when the body is unfinished', async () => {
  const { result, response } = await startAnalysis();
  await new Promise(resolve => response.write('{"items":', resolve));

  clock.advanceBy(30_000);

  await expect(result).rejects.toMatchObject({ code: 'timeout' });
});

it('rejects as cancelled when the caller aborts', async () => {
  const controller = new AbortController();
  const { result } = await startAnalysis(controller.signal);

  controller.abort();

  await expect(result).rejects.toMatchObject({ code: 'cancelled' });
});

it('keeps a token that was stored while a refused request was in flight', async () => {
  await tokenStorage.setToken('old-token');
  const { result, response } = await startAnalysis();
  await tokenStorage.setToken('new-token');

  response.writeHead(401).end('{"error": {"code": "unauthorized", "message": "Expired"}}');

  await expect(result).rejects.toMatchObject({ code: 'unauthorized' });
  expect(await tokenStorage.getToken()).toBe('new-token');
});
