import { HOUR_MS } from '../../constants';
import { startTestApp } from '../../test-utils/startTestApp';

let app;

beforeEach(async () => {
  app = await startTestApp();
});

it('serves concurrent and later requests from one model call', async () => {
  await Promise.all([app.api.get('/v1/motivation'), app.api.get('/v1/motivation')]);
  await app.api.get('/v1/motivation');

  expect(app.generateText).toHaveBeenCalledTimes(1);
});

it('serves a new line after an hour', async () => {
  await app.api.get('/v1/motivation');
  app.generateText.mockResolvedValue('{"line": "Same time, same scale."}');

  app.clock.advanceBy(HOUR_MS);

  expect((await app.api.get('/v1/motivation')).body).toEqual({ line: 'Same time, same scale.' });
});

it('does not cache a failure', async () => {
  app.generateText.mockResolvedValueOnce('Not JSON');
  await app.api.get('/v1/motivation').expect(502);

  expect((await app.api.get('/v1/motivation')).status).toBe(200);
});
