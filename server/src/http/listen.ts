import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';

// Longer than the minute that proxies commonly keep a connection, so that they close it first.
const KEEP_ALIVE_MS = 65_000;
const REQUEST_TIMEOUT_MS = 30_000;
const DRAIN_MS = 10_000;

export interface Listener {
  port: number;
  /** Takes no new connections, and resolves once the requests under way are answered. */
  drain(): Promise<void>;
}

export async function listen(app: RequestListener, port: number, host?: string): Promise<Listener> {
  const server = createServer(
    { keepAliveTimeout: KEEP_ALIVE_MS, requestTimeout: REQUEST_TIMEOUT_MS },
    app,
  );
  await once(server.listen(port, host), 'listening');

  return {
    port: (server.address() as AddressInfo).port,
    async drain() {
      // `close` ends only the connections that are idle now. The busy ones would be kept alive.
      server.prependListener('request', (_req, res) => res.setHeader('Connection', 'close'));
      const idle = setInterval(() => server.closeIdleConnections(), 50);
      const deadline = setTimeout(() => server.closeAllConnections(), DRAIN_MS);
      await once(server.close(), 'close');
      clearInterval(idle);
      clearTimeout(deadline);
    },
  };
}
