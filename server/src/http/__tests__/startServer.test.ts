import { EventEmitter, once } from 'node:events';
import supertest from 'supertest';
import { startServer } from '../startServer';

it('finishes an open request before it stops', async () => {
  const requests = new EventEmitter();
  const server = await startServer((_request, response) => requests.emit('request', response), {
    host: '127.0.0.1',
    port: 0,
  });
  const responseText = supertest(server.url)
    .get('/')
    .then(response => response.text);
  const [openResponse] = await once(requests, 'request');

  const shutdown = server.stopServer();
  openResponse.end('finished');
  await shutdown;

  expect(await responseText).toBe('finished');
});
