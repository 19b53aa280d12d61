import { once } from 'node:events';
import { createServer } from 'node:http';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { registerCleanup } from './cleanups';

/** Serves `listener` until the test ends, and returns the server's URL. */
export async function startHttpServer(listener) {
  const server = createServer(listener).listen(0, '127.0.0.1');
  await once(server, 'listening');
  registerCleanup(() => server.close().closeAllConnections());
  return `http://127.0.0.1:${server.address().port}`;
}

/** `mails` collects the parsed mails, oldest first. Setting `isRefusing` refuses every recipient. */
export async function startSmtpServer() {
  const smtp = {
    port: 0,
    mails: [],
    isRefusing: false,
    getLatestCode: () => smtp.mails.at(-1).text.match(/\d{6}/)[0],
  };
  const server = new SMTPServer({
    disabledCommands: ['STARTTLS', 'AUTH'],
    disableReverseLookup: true,
    onRcptTo: ({ address }, _session, callback) =>
      callback(smtp.isRefusing ? new Error(`No mailbox for ${address}`) : null),
    async onData(stream, _session, callback) {
      smtp.mails.push(await simpleParser(stream));
      callback();
    },
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  registerCleanup(() => server.close());
  smtp.port = server.address().port;
  return smtp;
}
