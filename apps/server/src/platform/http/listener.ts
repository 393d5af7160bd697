import { once } from 'node:events';
import { createServer, type RequestListener, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import type { ErrorReply } from '@terrain/contract';
import type { Config } from '../config.ts';
import { StartupRefusal } from '../startupRefusal.ts';

export interface Listener {
  server: Server;
  port: number;
  serve(handler: RequestListener): void;
  /** Takes no more requests, and gives those under way the grace to finish. */
  close(graceMs: number): Promise<void>;
}

const notReady: RequestListener = (_request, response) => {
  const body: ErrorReply = { error: { code: 'unavailable', message: 'The server is not ready' } };
  response.writeHead(503, {
    'content-type': 'application/json',
    'retry-after': '1',
    connection: 'close',
  });
  response.end(JSON.stringify(body));
};

/** Takes the port first, so that the server's address is known while its features are built. */
export async function listen({ host, port }: Config): Promise<Listener> {
  let handler = notReady;
  // An archive of several gigabytes may take hours, so the limit is on silence instead.
  const server = createServer(
    { requestTimeout: 0, headersTimeout: 60_000, keepAliveTimeout: 72_000 },
    (request, response) => handler(request, response),
  ).setTimeout(120_000);

  await once(server.listen(port, host), 'listening').catch((error: NodeJS.ErrnoException) => {
    throw new StartupRefusal(
      error.code === 'EADDRINUSE'
        ? `Another program is using port ${port}. Set PORT to a free one.`
        : `Cannot listen on ${host}:${port}: ${error.message}`,
    );
  });

  return {
    server,
    port: (server.address() as AddressInfo).port,
    serve(next) {
      handler = next;
    },
    async close(graceMs) {
      handler = notReady;
      const sweep = setInterval(() => server.closeIdleConnections(), 20);
      const deadline = setTimeout(() => server.closeAllConnections(), graceMs);
      await once(server.close(), 'close');
      clearInterval(sweep);
      clearTimeout(deadline);
    },
  };
}
