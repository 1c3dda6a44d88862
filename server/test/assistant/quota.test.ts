import { addDays } from 'date-fns';
import { range } from 'es-toolkit';
import { afterEach, describe, expect, it, vi } from 'vitest';
import { deleteExpiredReplies } from '../../src/assistant/delete-expired-replies.ts';
import { revokePaidTier } from '../../src/entitlements/entitlements.ts';
import { LIMITS } from '../../src/limits.ts';
import { sendMessage } from '../support/assistant-client.ts';
import { useTestServer } from '../support/test-server.ts';
import { createTestDriver, createTestOwner } from '../support/test-users.ts';

const QUOTA = LIMITS.freeAssistantMessageCount;
const server = useTestServer();

function sendConcurrently(user, messageCount, fields?) {
  return Promise.all(range(messageCount).map(() => sendMessage(user, fields)));
}

async function getMessageCount(user) {
  const { body } = await user.api.get('/account').expect(200);
  return body.assistantUsage.messageCount;
}

afterEach(() => vi.useRealTimers());

describe('message idempotency', () => {
  it('gives the first answer again for a repeated id', async () => {
    const owner = await createTestOwner(server);
    const first = await sendMessage(owner, { id: 'm1' });

    const second = await sendMessage(owner, { id: 'm1', text: 'almoço 35' });

    expect(second.body).toEqual(first.body);
  });

  it.each([
    ['keeps an answer for 29 days', 29, 62_000],
    ['forgets an answer after 31 days', 31, 3_500],
  ])('%s', async (_behaviour, dayCount, expectedAmountCents) => {
    const owner = await createTestOwner(server);
    await sendMessage(owner, { id: 'm1' });

    await deleteExpiredReplies(server.database, addDays(new Date(), dayCount));

    const { body } = await sendMessage(owner, { id: 'm1', text: 'almoço 35' });
    expect(body.drafts).toMatchObject([{ amountCents: expectedAmountCents }]);
  });

  it('keeps the same id apart for two users', async () => {
    await sendMessage(await createTestOwner(server), { id: 'm1' });

    const { body } = await sendMessage(await createTestOwner(server), { id: 'm1', text: 'almoço 35' });

    expect(body.drafts).toMatchObject([{ amountCents: 3_500 }]);
  });

  it('answers concurrent duplicates of the last free message and counts them once', async () => {
    const owner = await createTestOwner(server);
    await sendConcurrently(owner, QUOTA - 1);

    const responses = await sendConcurrently(owner, 8, { id: 'm1' });

    expect(responses.map(({ status }) => status)).toEqual(Array(8).fill(200));
    expect(await getMessageCount(owner)).toBe(QUOTA);
  });
});

describe('monthly quota', () => {
  it('answers exactly the quota of concurrent messages', async () => {
    const owner = await createTestOwner(server);

    const responses = await sendConcurrently(owner, QUOTA + 5);

    expect(responses.filter(({ body }) => body.code === 'plan_limit')).toHaveLength(5);
    expect(await getMessageCount(owner)).toBe(QUOTA);
  });

  it('does not limit the paid tier', async () => {
    const owner = await createTestOwner(server, { pro: true });

    await sendConcurrently(owner, QUOTA + 1);

    expect(await getMessageCount(owner)).toBe(QUOTA + 1);
  });

  it('does not count a failure', async () => {
    const owner = await createTestOwner(server);

    await sendMessage(owner, { mediaKey: 'unknown' }).expect(404);

    expect(await getMessageCount(owner)).toBe(0);
  });

  it('is shared by the whole fleet', async () => {
    const owner = await createTestOwner(server, { pro: true });
    const driver = await createTestDriver(server, owner);
    await revokePaidTier(server.database, owner.user.id);
    await sendConcurrently(owner, QUOTA);

    const { status } = await sendMessage(driver);

    expect(status).toBe(402);
  });

  it.each([
    ['2026-02-01T02:59:00Z', 1],
    ['2026-02-01T03:00:00Z', 0],
  ])("counts by the fleet's month at %s", async (now, expectedMessageCount) => {
    const owner = await createTestOwner(server, { timeZone: 'America/Sao_Paulo' });
    vi.useFakeTimers({ toFake: ['Date'], now: new Date('2026-01-31T12:00:00Z') });
    await sendMessage(owner).expect(200);

    vi.setSystemTime(now);

    expect(await getMessageCount(owner)).toBe(expectedMessageCount);
  });
});
