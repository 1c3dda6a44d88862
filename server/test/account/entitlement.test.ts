import { addDays } from 'date-fns';
import { describe, expect, it } from 'vitest';
import { grantPaidTier } from '../../src/entitlements/entitlements.ts';
import { setEntitlement } from '../../src/entitlements/set-entitlement.ts';
import { useTestServer } from '../support/test-server.ts';
import { createTestDriver, createTestOwner } from '../support/test-users.ts';

const server = useTestServer();

async function getAccount({ api }) {
  return (await api.get('/account').expect(200)).body;
}

it('starts an account on the free tier', async () => {
  const owner = await createTestOwner(server);

  expect(await getAccount(owner)).toMatchObject({
    entitlement: { pro: false, expiresAt: null },
    limits: { truckCount: 1, driverCount: 1, assistantMessageCount: 30 },
    assistantUsage: { messageCount: 0 },
  });
});

it("gives a driver the owner's tier", async () => {
  const driver = await createTestDriver(server, await createTestOwner(server, { pro: true, name: 'Ana' }));

  expect(await getAccount(driver)).toMatchObject({
    ownerName: 'Ana',
    entitlement: { pro: true },
    limits: { truckCount: null, driverCount: null, assistantMessageCount: null },
  });
});

it('returns to the free tier when the paid tier expires', async () => {
  const owner = await createTestOwner(server);

  await grantPaidTier(server.database, owner.user.id, addDays(Date.now(), -1));

  expect(await getAccount(owner)).toMatchObject({ entitlement: { pro: false }, limits: { truckCount: 1 } });
});

it('ignores an entitlement in a request body', async () => {
  const owner = await createTestOwner(server, { entitlement: { pro: true } });

  await owner.api
    .patch('/account')
    .send({ pro: true, entitlement: { pro: true } })
    .expect(200);

  expect((await getAccount(owner)).entitlement.pro).toBe(false);
});

describe('the operator command', () => {
  it("grants the paid tier through the end of a day in the fleet's time zone", async () => {
    const owner = await createTestOwner(server, { timeZone: 'America/Manaus' });

    await setEntitlement(server.database, ['grant', owner.user.email.toUpperCase(), '--until', '2150-12-31']);

    expect((await getAccount(owner)).entitlement).toEqual({ pro: true, expiresAt: '2151-01-01T04:00:00.000Z' });
  });

  it('revokes the paid tier', async () => {
    const owner = await createTestOwner(server, { pro: true });

    await setEntitlement(server.database, ['revoke', owner.user.email]);

    expect((await getAccount(owner)).entitlement.pro).toBe(false);
  });

  it("refuses a driver's address", async () => {
    const { user } = await createTestDriver(server, await createTestOwner(server, { pro: true }));

    await expect(setEntitlement(server.database, ['grant', user.email])).rejects.toThrow('is a driver');
  });

  it('refuses a past date', async () => {
    const { user } = await createTestOwner(server);

    await expect(setEntitlement(server.database, ['grant', user.email, '--until', '2020-01-01'])).rejects.toThrow(
      '--until must not be in the past',
    );
  });

  it.each([
    [['grant', 'nobody@example.com'], 'No account has the address nobody@example.com'],
    [['grant', 'ana@example.com', '--until', '31/12/2150'], 'Usage:'],
    [[], 'Usage:'],
  ])('refuses the arguments %j', async (args, expectedMessage) => {
    await expect(setEntitlement(server.database, args)).rejects.toThrow(expectedMessage);
  });
});
