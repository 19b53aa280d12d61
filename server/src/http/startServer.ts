import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';

/** Longer than the slowest request, a model call. */
const SHUTDOWN_TIMEOUT_MS = 30_000;

export interface RunningServer {
  url: string;
  /** Refuses new connections, and resolves once the open requests have finished. */
  stopServer(): Promise<void>;
}

export async function startServer(
  listener: RequestListener,
  { host, port }: { host: string; port: number },
): Promise<RunningServer> {
  const server = createServer((request, response) => {
    // After `close`, a keep-alive connection that was not idle would accept further requests.
    response.on('finish', () => {
      if (!server.listening) {
        server.closeIdleConnections();
      }
    });
    listener(request, response);
  });
  await once(server.listen(port, host), 'listening');

  return {
    url: `http://${host}:${(server.address() as AddressInfo).port}`,
    async stopServer() {
      const timer = setTimeout(() => server.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
      await once(server.close(), 'close');
      clearTimeout(timer);
    },
  };
}
