import { once } from 'node:events';
import { connect, createServer } from 'node:net';

/** A loopback TCP proxy to PostgreSQL. It lets a test cause an outage without stopping the shared database server. */
export async function startDatabaseProxy(databaseUrl) {
  const target = new URL(databaseUrl);
  const sockets = new Set();
  const server = createServer((client) => {
    const upstream = connect(Number(target.port || 5432), target.hostname);
    for (const socket of [client, upstream]) {
      sockets.add(socket);
      socket.on('error', () => undefined).on('close', () => [client, upstream].forEach((end) => end.destroy()));
    }
    client.on('data', (data) => {
      if (proxy.fatalStatement && data.includes(proxy.fatalStatement)) client.destroy();
      else upstream.write(data);
    });
    upstream.pipe(client);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const { port } = server.address();

  const proxy = {
    databaseUrl: Object.assign(new URL(databaseUrl), { host: `127.0.0.1:${port}` }).href,
    /** A connection is dropped when it sends this text. */
    fatalStatement: undefined,
    stop() {
      server.close();
      for (const socket of sockets) socket.destroy();
    },
    restart: () => once(server.listen(port, '127.0.0.1'), 'listening'),
  };
  return proxy;
}
