import { once } from 'node:events';
import { connect, createServer, type Socket } from 'node:net';
import pg from 'pg';
import { onTestFinished } from 'vitest';

/** Stands between the API and PostgreSQL, so that a test can take the database away. */
export async function startDatabaseProxy(databaseUrl: string) {
  const { host, port } = new pg.Client(databaseUrl);
  const target = host.startsWith('/') ? { path: `${host}/.s.PGSQL.${port}` } : { host, port };
  const sockets = new Set<Socket>();
  let mode: 'up' | 'down' | 'silent' = 'up';
  let fatalText: string | undefined;

  function goDown() {
    mode = 'down';
    for (const socket of sockets) socket.destroy();
  }

  function relay(from: Socket, to: Socket) {
    sockets.add(from);
    from.on('error', () => to.destroy()).on('close', () => to.destroy());
    from.on('data', (bytes) => {
      if (fatalText && bytes.includes(fatalText)) goDown();
      if (mode === 'up') to.write(bytes);
    });
  }

  const server = createServer((client) => {
    if (mode === 'down') return client.destroy();
    const upstream = connect(target);
    relay(client, upstream);
    relay(upstream, client);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => {
    goDown();
    server.close();
  });

  const url = new URL(databaseUrl);
  url.host = `127.0.0.1:${server.address().port}`;
  url.searchParams.delete('host');
  return {
    url: url.href,
    goDown,
    goDownAt: (text: string) => (fatalText = text),
    goSilent: () => (mode = 'silent'),
    comeBack() {
      mode = 'up';
      fatalText = undefined;
    },
  };
}
