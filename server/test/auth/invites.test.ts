import { addHours } from 'date-fns';
import { afterEach, describe, expect, it, vi } from 'vitest';
import { signInWithCode } from '../support/code-sign-in.ts';
import { findTablesContaining } from '../support/database-dump.ts';
import { useTestServer } from '../support/test-server.ts';
import {
  createAuthenticatedClient,
  createTestDriver,
  createTestEmail,
  createTestInvite,
  createTestOwner,
} from '../support/test-users.ts';

const server = useTestServer();

afterEach(() => {
  vi.useRealTimers();
});

async function arrangeInvite() {
  const owner = await createTestOwner(server, { pro: true, timeZone: 'America/Manaus' });
  const invite = await createTestInvite(owner, { name: 'João Lima' });
  return { owner, ...invite, invitee: await createTestOwner(server) };
}

function acceptInvite({ api }, inviteCode) {
  return api.post('/auth/invite').send({ inviteCode });
}

async function pullDriver(owner, driverId) {
  const { body } = await owner.api.get('/sync');
  return body.records.find(({ id }) => id === driverId).data;
}

describe('accepting an invite', () => {
  it("turns the account into a driver with the fleet's time zone", async () => {
    const { owner, driverId, inviteCode, invitee } = await arrangeInvite();

    const { body } = await acceptInvite(invitee, inviteCode);

    expect(body.user).toMatchObject({ role: 'driver', ownerId: owner.user.id, driverId, timeZone: 'America/Manaus' });
  });

  it("links the owner's driver record and clears its code", async () => {
    const { owner, driverId, inviteCode, invitee } = await arrangeInvite();

    await acceptInvite(invitee, inviteCode).expect(200);

    expect(await pullDriver(owner, driverId)).toMatchObject({ userId: invitee.user.id, inviteCode: null });
  });

  it('deletes the sign-up defaults', async () => {
    const { inviteCode, invitee } = await arrangeInvite();

    await acceptInvite(invitee, inviteCode).expect(200);

    expect(await findTablesContaining(server, invitee.user.driverId)).toEqual([]);
  });

  it("gives a nameless account the driver record's name", async () => {
    const { inviteCode } = await arrangeInvite();
    const { token } = (await signInWithCode(server, createTestEmail())).body;

    const { body } = await acceptInvite({ api: createAuthenticatedClient(server, token) }, inviteCode);

    expect(body.user.name).toBe('João Lima');
  });

  it('takes the code in lower case and with separators', async () => {
    const { inviteCode, invitee } = await arrangeInvite();

    const response = await acceptInvite(invitee, ` ${inviteCode.slice(0, 5)} – ${inviteCode.slice(5)}\n`.toLowerCase());

    expect(response.status).toBe(200);
  });

  it('succeeds again when the same user retries', async () => {
    const { inviteCode, invitee } = await arrangeInvite();
    const firstResponse = await acceptInvite(invitee, inviteCode);

    const retryResponse = await acceptInvite(invitee, inviteCode);

    expect(retryResponse).toMatchObject({ status: 200, body: firstResponse.body });
  });

  it('admits one of several users who send the code concurrently', async () => {
    const { inviteCode, invitee } = await arrangeInvite();
    const invitees = [invitee, await createTestOwner(server), await createTestOwner(server)];

    const responses = await Promise.all(invitees.map((user) => acceptInvite(user, inviteCode)));

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 401, 401]);
  });

  it('joins one fleet when a user sends two codes concurrently', async () => {
    const { inviteCode, invitee } = await arrangeInvite();
    const { inviteCode: otherInviteCode } = await arrangeInvite();

    const responses = await Promise.all([acceptInvite(invitee, inviteCode), acceptInvite(invitee, otherInviteCode)]);

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
  });

  it('is refused after 7 days', async () => {
    const { inviteCode, invitee } = await arrangeInvite();
    vi.setSystemTime(addHours(Date.now(), 7 * 24 + 1));

    expect((await acceptInvite(invitee, inviteCode)).body.code).toBe('invalid_invite');
  });

  it('is refused to an account that has a record of its own', async () => {
    const { inviteCode, invitee } = await arrangeInvite();
    const data = { plate: 'ABC1D23', model: '', year: null, archived: false };
    const truck = { type: 'truck', id: 'truck', updatedAt: new Date().toISOString(), deleted: false, data };
    await invitee.api.post('/sync').send({ changes: [truck] });

    expect((await acceptInvite(invitee, inviteCode)).body.code).toBe('account_not_empty');
  });

  it('is refused to an account that would lose its paid tier', async () => {
    const { inviteCode } = await arrangeInvite();
    const payingOwner = await createTestOwner(server, { pro: true });

    expect((await acceptInvite(payingOwner, inviteCode)).body.code).toBe('account_not_empty');
  });
});

describe('regenerating an invite', () => {
  it('voids the previous code', async () => {
    const { owner, driverId, inviteCode, invitee } = await arrangeInvite();

    await owner.api.post(`/drivers/${driverId}/invite`).expect(200);

    expect((await acceptInvite(invitee, inviteCode)).body.code).toBe('invalid_invite');
  });

  it('gives a code of 10 unambiguous characters that can be accepted', async () => {
    const { owner, driverId, invitee } = await arrangeInvite();

    const { body } = await owner.api.post(`/drivers/${driverId}/invite`);

    expect(body.inviteCode).toMatch(/^[2-9A-HJKMNP-Z]{10}$/);
    expect((await acceptInvite(invitee, body.inviteCode)).status).toBe(200);
  });

  it("reaches the owner's other phones", async () => {
    const { owner, driverId } = await arrangeInvite();

    const { body } = await owner.api.post(`/drivers/${driverId}/invite`).expect(200);

    expect(await pullDriver(owner, driverId)).toMatchObject(body);
  });

  it('is refused for a driver who has a login', async () => {
    const owner = await createTestOwner(server, { pro: true });
    const driver = await createTestDriver(server, owner);

    expect((await owner.api.post(`/drivers/${driver.user.driverId}/invite`)).status).toBe(404);
  });
});
