import { expect, it } from 'vitest';
import { useTestServer } from './support/test-server.ts';
import { createTestOwner } from './support/test-users.ts';

const server = useTestServer();

it('creates an owner', async () => {
  const { user } = await createTestOwner(server);

  expect(user).toMatchObject({ role: 'owner', ownerId: null });
});
