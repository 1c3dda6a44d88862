import { once } from 'node:events';
import { createServer, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';
import { onTestFinished } from 'vitest';

/** Serves `respond` on a free loopback port until the current test ends, and records the requests. */
export async function startLoopbackServer(respond: (response: ServerResponse) => void) {
  const requests: { path?: string; content: Response }[] = [];
  const server = createServer(async (request, response) => {
    const headers = { 'Content-Type': request.headers['content-type'] ?? '' };
    requests.push({ path: request.url, content: new Response(await buffer(request), { headers }) });
    respond(response);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => {
    server.close().closeAllConnections();
  });
  return { url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`, requests };
}

export function startJsonServer(status: number, body: unknown) {
  return startLoopbackServer((response) => response.writeHead(status).end(JSON.stringify(body)));
}
