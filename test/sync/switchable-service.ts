import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';

/** A loopback service that answers every request with `body`, and drops the connection while `isAvailable` is false. */
export async function startSwitchableService(body: object) {
  const server = createServer(async (request, response) => {
    await buffer(request);
    if (service.isAvailable) response.end(JSON.stringify(body));
    else response.destroy();
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const service = {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    isAvailable: true,
    stop: () => server.close().closeAllConnections(),
  };
  return service;
}

export type SwitchableService = Awaited<ReturnType<typeof startSwitchableService>>;
