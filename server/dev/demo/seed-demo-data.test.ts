import { sumBy } from 'es-toolkit';
import { beforeAll, describe, expect, it, onTestFinished } from 'vitest';
import { startTestServer, useTestServer } from '../../test/support/test-server.ts';
import { createAuthenticatedClient } from '../../test/support/test-users.ts';
import { DEMO_LOGINS, DEMO_PASSWORD } from './demo-logins.ts';
import { seedDemoData } from './seed-demo-data.ts';

const NOW = new Date('2026-03-18T15:00:00-03:00');

/** Signs in and pulls everything. `listRecords(type)` gives the records of one type. */
async function loadDemoAccount(server, { email }) {
  const { body: session } = await server.api.post('/auth/login').send({ email, password: DEMO_PASSWORD }).expect(200);
  const api = createAuthenticatedClient(server, session.token);
  const records = [];
  let page = { hasMore: true, cursor: undefined };
  while (page.hasMore) {
    page = (await api.get('/sync').query({ since: page.cursor }).expect(200)).body;
    records.push(...page.records);
  }
  const listRecords = (type) =>
    records.filter((record) => record.type === type).map(({ id, data }) => ({ id, ...data }));
  return { api, records, listRecords };
}

function calculateCostRatio(entries) {
  const sumKind = (kind) => sumBy(entries, (entry) => (entry.kind === kind ? entry.amountCents : 0));
  return sumKind('expense') / sumKind('revenue');
}

describe('demo data', () => {
  const server = useTestServer();
  let trucker;
  let fleet;

  beforeAll(async () => {
    await seedDemoData(server.dependencies, NOW);
    trucker = await loadDemoAccount(server, DEMO_LOGINS.independentTrucker);
    fleet = await loadDemoAccount(server, DEMO_LOGINS.fleetOwner);
  });

  it('changes nothing when seeded again', async () => {
    await seedDemoData(server.dependencies);

    expect((await loadDemoAccount(server, DEMO_LOGINS.independentTrucker)).records).toEqual(trucker.records);
  });

  it('puts the trucker 62% of the way from Sorriso to Santos', () => {
    const trip = trucker.listRecords('trip').find(({ status }) => status === 'active');

    expect(trip).toMatchObject({ originName: 'Sorriso, MT', destName: 'Santos, SP', routeSource: 'road' });
    expect(trip.progressKm / trip.routeKm).toBeCloseTo(0.62);
  });

  it('gives the trucker exactly one trip at a loss', () => {
    const entries = trucker.listRecords('entry');
    const ratios = trucker
      .listRecords('trip')
      .map((trip) => calculateCostRatio(entries.filter(({ tripId }) => tripId === trip.id)));

    expect(ratios.filter((ratio) => ratio > 1)).toHaveLength(1);
  });

  it('keeps trip costs between 55% and 75% of the freight', () => {
    for (const account of [trucker, fleet]) {
      const ratio = calculateCostRatio(account.listRecords('entry').filter(({ tripId }) => tripId));

      expect(ratio).toBeGreaterThan(0.55);
      expect(ratio).toBeLessThan(0.75);
    }
  });

  it("sets the truck's odometer to its reading at the last delivery", () => {
    const activeTrip = trucker.listRecords('trip').find(({ status }) => status === 'active');
    const readings = trucker
      .listRecords('entry')
      .map((entry) => (entry.tripId === activeTrip.id ? 0 : entry.odometerKm));

    expect(trucker.listRecords('truck')[0].odometerKm).toBe(Math.max(...readings));
  });

  it('serves an attached receipt', async () => {
    const [{ storageKey }] = trucker.listRecords('attachment');

    const response = await trucker.api.get(`/media/${storageKey}`);

    expect(response.type).toBe('image/jpeg');
  });

  it('leaves one driver of the fleet with an unused invite', () => {
    expect(fleet.listRecords('driver').filter(({ inviteCode }) => inviteCode)).toMatchObject([
      { id: 'rafael', userId: null },
    ]);
  });

  it("shows the fleet's driver only his own trips", async () => {
    const driver = await loadDemoAccount(server, DEMO_LOGINS.fleetDriver);

    expect(new Set(driver.listRecords('trip').map(({ driverId }) => driverId))).toEqual(new Set(['carlos']));
  });
});

describe('an interrupted seed', () => {
  const server = useTestServer();

  it('is replaced at the next start', async () => {
    const { mediaStore } = server.dependencies;
    mediaStore.isAvailable = false;
    await expect(seedDemoData(server.dependencies, NOW)).rejects.toThrow('media store');
    mediaStore.isAvailable = true;

    await seedDemoData(server.dependencies, NOW);

    expect((await loadDemoAccount(server, DEMO_LOGINS.independentTrucker)).listRecords('attachment')).toHaveLength(3);
  });
});

describe('demo data early in a month', () => {
  it.each(['01T00:10', '02T20:00', '10T10:00'])('shows a profit on day %s', async (dayAndTime) => {
    const server = await startTestServer();
    onTestFinished(server.stop);
    const monthStart = '2026-05-01T03:00:00.000Z';

    await seedDemoData(server.dependencies, new Date(`2026-05-${dayAndTime}:00-03:00`));

    for (const login of [DEMO_LOGINS.independentTrucker, DEMO_LOGINS.fleetOwner]) {
      const entries = (await loadDemoAccount(server, login)).listRecords('entry');
      expect(calculateCostRatio(entries.filter(({ occurredAt }) => occurredAt >= monthStart))).toBeLessThan(1);
    }
  });
});
