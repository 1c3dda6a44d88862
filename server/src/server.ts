import { once } from 'node:events';
import { createServer, type RequestListener, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { startJobScheduler } from './jobs/job-scheduler.ts';
import type { Dependencies } from './dependencies.ts';

/** Longer than the 60 s idle timeout of common proxies, so that a proxy never reuses a connection as it closes. */
const KEEP_ALIVE_TIMEOUT_MS = 65_000;
const SHUTDOWN_TIMEOUT_MS = 25_000;
const IDLE_CHECK_INTERVAL_MS = 100;

/** Stops accepting connections and waits for requests in progress, for at most SHUTDOWN_TIMEOUT_MS. */
async function closeHttpServer(httpServer: Server): Promise<void> {
  // close() ends only the connections that are idle at that moment.
  const idleCheck = setInterval(() => httpServer.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
  const timeout = setTimeout(() => httpServer.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
  await once(httpServer.close(), 'close');
  clearInterval(idleCheck);
  clearTimeout(timeout);
}

/** Serves `app` and runs the scheduled jobs until SIGINT or SIGTERM. Returns the server's URL. */
export async function startServer(
  app: RequestListener,
  dependencies: Dependencies,
  address: { host: string; port: number },
): Promise<string> {
  const { database, documentReader, logger } = dependencies;
  const jobScheduler = await startJobScheduler(dependencies);
  const httpServer = createServer({ keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS }, app).listen(address);
  await once(httpServer, 'listening');

  async function shutDown(signal: NodeJS.Signals): Promise<void> {
    // npm forwards the terminal's signal, so it can arrive twice.
    if (!httpServer.listening) return;
    logger.info({ signal }, 'Shutting down');
    await Promise.allSettled([closeHttpServer(httpServer), jobScheduler.stop({ timeout: SHUTDOWN_TIMEOUT_MS })]);
    await Promise.allSettled([documentReader.close(), database.$client.end()]);
    process.exit(0);
  }
  process.on('SIGINT', shutDown).on('SIGTERM', shutDown);

  return `http://${address.host}:${(httpServer.address() as AddressInfo).port}`;
}
