import { EventEmitter, once } from 'node:events';
import { startServer } from '../startServer';

/** Starts stopping a server while a keep-alive request waits for its response. */
async function stopDuringRequest() {
  const requests = new EventEmitter();
  const server = await startServer((_request, response) => requests.emit('request', response), {
    host: '127.0.0.1',
    port: 0,
  });
  const responseText = fetch(server.url).then(response => response.text());
  const [openResponse] = await once(requests, 'request');
  return { openResponse, responseText, shutdown: server.stopServer() };
}

it('finishes an open request before it stops', async () => {
  const { openResponse, responseText, shutdown } = await stopDuringRequest();

  openResponse.end('finished');
  await shutdown;

  expect(await responseText).toBe('finished');
});

it("closes the open request's connection once it has responded", async () => {
  const { openResponse, responseText } = await stopDuringRequest();
  const { socket } = openResponse;

  openResponse.end();
  await responseText;

  expect(socket.destroyed).toBe(true);
});
