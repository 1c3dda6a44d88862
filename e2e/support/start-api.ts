import { DevServer } from '../../test/sync/dev-server';
import { API_URL } from './addresses';

/** Serves the API on a database of its own, and returns the teardown that drops it. */
export default async function startApi() {
  const server = new DevServer();
  server.url = API_URL;
  await server.start();
  return () => server.destroy();
}
