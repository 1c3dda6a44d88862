import { describe, expect, it } from 'vitest';
import { requestDrafts, sendMessage, SENT_AT } from '../support/assistant-client.ts';
import { buildEdit, FINISHED, STARTED } from '../support/sync-changes.ts';
import { createRecord, createTestFleet, createTestFleetWithDriver, pushApplied } from '../support/sync-client.ts';
import { FILE_HEADERS, uploadTestFile } from '../support/test-media.ts';
import { useTestServer } from '../support/test-server.ts';
import { createTestOwner } from '../support/test-users.ts';

const server = useTestServer();

describe('POST /assistant/messages', () => {
  it('drafts a typed expense with the position and the active trip', async () => {
    const { owner, createTrip } = await createTestFleet(server);
    const trip = await createTrip(STARTED);

    const { body } = await sendMessage(owner, { text: 'abasteci 620 reais', lat: -17.79, lng: -50.92 });

    expect(body).toEqual({
      transcript: null,
      drafts: [
        {
          kind: 'expense',
          categoryId: 'fuel',
          amountCents: 62_000,
          occurredAt: SENT_AT,
          placeName: 'Rio Verde, GO',
          lat: -17.79,
          lng: -50.92,
          tripId: trip.id,
          liters: null,
          note: '',
        },
      ],
    });
  });

  it.each(['pt-BR', 'en'])('drafts the simulated transcript of a voice note in %s', async (language) => {
    const owner = await createTestOwner(server);
    const mediaKey = await uploadTestFile(owner, FILE_HEADERS.androidRecording);

    const { body } = await sendMessage(owner, { mediaKey, language });

    expect(body).toMatchObject({
      transcript: expect.stringContaining('620'),
      simulated: true,
      drafts: [{ categoryId: 'fuel', amountCents: 62_000 }],
    });
  });

  it("uses the fleet's own categories", async () => {
    const owner = await createTestOwner(server);
    const category = await createRecord(owner, 'category', { name: 'Rastreador' });

    expect(await requestDrafts(owner, { text: 'rastreador 120' })).toMatchObject([{ categoryId: category.id }]);
  });

  it('counts relative dates from sentAt', async () => {
    const owner = await createTestOwner(server);

    const drafts = await requestDrafts(owner, { text: 'ontem pedágio 30 reais' });

    expect(drafts).toMatchObject([{ occurredAt: '2024-02-29T15:00:00.000Z' }]);
  });

  it("uses the server's time when sentAt is days ahead", async () => {
    const owner = await createTestOwner(server);

    const [draft] = await requestDrafts(owner, { sentAt: '2199-01-01T00:00:00.000Z' });

    expect(Date.parse(draft.occurredAt)).toBeLessThanOrEqual(Date.now());
  });

  it('rejects a message with neither text nor file', async () => {
    const owner = await createTestOwner(server);

    const { body } = await sendMessage(owner, { text: '  ' });

    expect(body).toMatchObject({ code: 'invalid_request', message: expect.stringContaining('text') });
  });

  it("answers not_found for another owner's mediaKey", async () => {
    const mediaKey = await uploadTestFile(await createTestOwner(server));

    const { body } = await sendMessage(await createTestOwner(server), { mediaKey });

    expect(body.code).toBe('not_found');
  });
});

describe('trip linking', () => {
  it('links a message that was queued before Finish', async () => {
    const { owner, createTrip } = await createTestFleet(server);
    const trip = await createTrip(FINISHED);

    expect(await requestDrafts(owner)).toMatchObject([{ tripId: trip.id }]);
  });

  it('does not link a message sent after Finish', async () => {
    const { owner, createTrip } = await createTestFleet(server);
    await createTrip(FINISHED);

    expect(await requestDrafts(owner, { sentAt: '2024-03-02T19:00:00.000Z' })).toMatchObject([{ tripId: null }]);
  });

  it('does not link a message sent after Cancel', async () => {
    const { owner, createTrip } = await createTestFleet(server);
    const cancellation = buildEdit(await createTrip(STARTED), { status: 'cancelled' });
    await pushApplied(owner, cancellation);
    const sentAt = new Date(Date.parse(cancellation.updatedAt) + 1000).toISOString();

    expect(await requestDrafts(owner, { sentAt })).toMatchObject([{ tripId: null }]);
  });

  it("links a driver's message to their trip", async () => {
    const { driver, trip } = await createTestFleetWithDriver(server, STARTED);

    expect(await requestDrafts(driver)).toMatchObject([{ tripId: trip.id }]);
  });

  it("does not link an owner's message to a driver's trip", async () => {
    const { owner } = await createTestFleetWithDriver(server, STARTED);

    expect(await requestDrafts(owner)).toMatchObject([{ tripId: null }]);
  });
});
