import { expect, it } from 'vitest';
import { useTestServer } from './support/test-server.ts';

const server = useTestServer();

it('answers 200 while the database does', async () => {
  const response = await server.api.get('/health');

  expect(response).toMatchObject({ status: 200, body: { status: 'ok' } });
});
