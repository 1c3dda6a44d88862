import { expect, it, onTestFinished } from 'vitest';
import { buildChange, buildEdit } from '../support/sync-changes.ts';
import { createRecord, createTestFleet, pullAllPages, pullPage, pushApplied } from '../support/sync-client.ts';
import { startTestServer, useTestServer } from '../support/test-server.ts';
import { createAuthenticatedClient, createTestOwner } from '../support/test-users.ts';

const server = useTestServer();

function listIds(records, expectedType) {
  return records.filter(({ type }) => type === expectedType).map(({ id }) => id);
}

it('gives only what changed after the cursor', async () => {
  const owner = await createTestOwner(server);
  const entry = await createRecord(owner, 'entry');
  await createRecord(owner, 'entry');
  const { cursor } = await pullAllPages(owner);

  await pushApplied(owner, buildEdit(entry, { note: 'edited' }));

  expect(await pullAllPages(owner, cursor)).toMatchObject({ reset: false, records: [{ id: entry.id }] });
});

it('gives each record once across pages', async () => {
  const { owner, buildTrip } = await createTestFleet(server);
  const entry = await createRecord(owner, 'entry');
  const trips = Array.from({ length: 250 }, () => buildTrip());
  await pushApplied(owner, ...trips, buildEdit(entry));

  const firstPage = await pullPage(owner);
  const records = [...firstPage.records, ...(await pullAllPages(owner, firstPage.cursor)).records];

  expect(firstPage.hasMore).toBe(true);
  expect(listIds(records, 'trip').sort()).toEqual(listIds(trips, 'trip').sort());
  expect(listIds(records, 'entry')).toEqual([entry.id]);
});

it.each([
  ["another fleet's cursor", async () => (await pullAllPages(await createTestOwner(server))).cursor],
  ['a malformed cursor', () => "1' or \0"],
])('starts from the beginning for %s', async (_name, createCursor) => {
  const owner = await createTestOwner(server);

  const page = await pullAllPages(owner, await createCursor());

  expect(page).toMatchObject({ reset: true, records: (await pullAllPages(owner)).records });
});

it('skips no row while four phones write through two app instances', async () => {
  const secondServer = await startTestServer({ databaseUrl: server.databaseUrl });
  onTestFinished(() => secondServer.stop());
  const owner = await createTestOwner(server);
  const secondPhone = { api: createAuthenticatedClient(secondServer, owner.token) };
  const pushedIds = [];
  let isWriting = true;
  const writing = Promise.all(
    [owner, secondPhone, owner, secondPhone].map(async (phone, writerIndex) => {
      // Batches of different sizes make the transactions start and commit in different orders.
      for (let pushIndex = 0; pushIndex < 20; pushIndex += 1) {
        const changes = Array.from({ length: 1 + writerIndex * 16 }, () => buildChange('entry'));
        await pushApplied(phone, ...changes);
        pushedIds.push(...listIds(changes, 'entry'));
      }
    }),
  ).finally(() => (isWriting = false));

  const pulledIds = [];
  for (let cursor, isLastPull = false; !isLastPull;) {
    isLastPull = !isWriting;
    const page = await pullAllPages(secondPhone, cursor);
    pulledIds.push(...listIds(page.records, 'entry'));
    cursor = page.cursor;
  }
  await writing;

  expect(pulledIds.sort()).toEqual(pushedIds.sort());
}, 60_000);

it('enforces one plan limit across two app instances', async () => {
  const secondServer = await startTestServer({ databaseUrl: server.databaseUrl });
  onTestFinished(() => secondServer.stop());
  const owner = await createTestOwner(server);
  const clients = [owner.api, createAuthenticatedClient(secondServer, owner.token)];

  await Promise.all(clients.map((api) => api.post('/sync').send({ changes: [buildChange('truck')] })));

  expect(listIds((await pullAllPages(owner)).records, 'truck')).toHaveLength(1);
});
