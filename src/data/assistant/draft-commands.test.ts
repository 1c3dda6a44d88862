import { buildReply, createAssistantPhone } from '@test/assistant-phone';
import { createErrorResponse } from '@test/fake-api';
import { buildActiveTrip, buildDraft, buildTruck } from '@test/record-builders';
import type { RecordLists } from '@test/signed-in-phone';
import { deleteRecord } from '../commands/delete-record';
import { confirmDraft, confirmDraftAsPayment, discardDraft, editDraft, reopenDraft } from './draft-commands';
import { readDraft } from './read-draft';

const ROUTE = 'POST /assistant/messages';

async function receivePhotoDrafts(drafts = [buildDraft()], records: RecordLists = {}) {
  const context = await createAssistantPhone(drafts, records);
  const messageId = await context.sendPhoto();
  await context.runQueue();
  const { session } = context.phone;
  return { ...context, session, records: session.records, key: { messageId, draftIndex: 0 } };
}

afterEach(() => jest.useRealTimers());

describe('confirmDraft', () => {
  it('saves one entry for a double tap, under an id from the message and the index', async () => {
    const { session, records, key } = await receivePhotoDrafts();

    confirmDraft(session, key);
    confirmDraft(session, key);

    expect(records.listEntries()).toMatchObject([{ id: `${key.messageId}-0`, amountCents: 62_000, source: 'photo' }]);
  });

  it('keeps the fuel details and the receipt key', async () => {
    const details = { liters: 100, odometerKm: 412_350, fullTank: true, receiptKey: 'nfce-1' };
    const { session, key } = await receivePhotoDrafts([buildDraft(details)], { truck: [buildTruck()] });

    expect(confirmDraft(session, key).record).toMatchObject({ ...details, truckId: 'truck-1' });
  });

  it('drops the litres of a draft that is no longer fuel', async () => {
    const { session, key } = await receivePhotoDrafts([buildDraft({ liters: 100 })]);

    editDraft(session, key, { categoryId: 'food' });

    expect(confirmDraft(session, key).record.liters).toBeNull();
  });

  it('attaches one upload to the entry of each draft', async () => {
    const { session, records, key, runQueue } = await receivePhotoDrafts([buildDraft(), buildDraft()]);

    confirmDraft(session, key);
    confirmDraft(session, { ...key, draftIndex: 1 });
    await runQueue();

    expect(records.listRecords('attachment')).toMatchObject([
      { entryId: `${key.messageId}-0`, storageKey: 'key-1' },
      { entryId: `${key.messageId}-1`, storageKey: 'key-1' },
    ]);
  });

  it('refuses a draft without an amount', async () => {
    const { session, key } = await receivePhotoDrafts([buildDraft({ amountCents: null })]);

    expect(() => confirmDraft(session, key)).toThrow('amountCents');
  });

  it('refuses a draft whose entry was deleted', async () => {
    const { session, key } = await receivePhotoDrafts();
    deleteRecord(session, 'entry', confirmDraft(session, key).record.id);

    expect(() => confirmDraft(session, key)).toThrow('was deleted');
  });

  it('keeps the photo of an unreadable message as the receipt of a manual entry', async () => {
    const { api, phone, sendPhoto, runQueue } = await createAssistantPhone();
    api.handlers[ROUTE] = () => createErrorResponse(422, 'no_text_found');
    const messageId = await sendPhoto();
    await runQueue();

    const { record } = confirmDraft(phone.session, { messageId, draftIndex: 0 }, { amountCents: 5_000 });
    await runQueue();

    expect(phone.session.records.listEntryAttachments(record.id)).toHaveLength(1);
  });

  it('keeps a manual entry over a reply that arrives later', async () => {
    const { api, phone, sendPhoto, runQueue, getMessage } = await createAssistantPhone();
    api.handlers[ROUTE] = () => new Promise((resolve) => setTimeout(resolve, 5_000, buildReply(buildDraft())));
    const messageId = await sendPhoto();
    await runQueue();

    confirmDraft(phone.session, { messageId, draftIndex: 0 }, { amountCents: 5_000 });
    await jest.advanceTimersByTimeAsync(5_000);

    expect(getMessage(messageId)?.drafts).toMatchObject([{ amountCents: 5_000, status: 'confirmed' }]);
  });
});

describe('confirmDraftAsPayment', () => {
  it('saves a payment and no revenue', async () => {
    const draft = buildDraft({ kind: 'revenue', categoryId: 'freight', amountCents: 300_000 });
    const { session, records, key } = await receivePhotoDrafts([draft], { trip: [buildActiveTrip()] });

    confirmDraftAsPayment(session, key, { tripId: 'trip-1', paymentType: 'advance' });

    expect(records.listTripPayments('trip-1')).toMatchObject([{ id: `${key.messageId}-0`, amountCents: 300_000 }]);
    expect(records.listEntries()).toMatchObject([{ id: 'freight-trip-1' }]);
  });
});

describe('reopenDraft', () => {
  it('lets a draft be confirmed again, with its receipt, after the first entry was deleted on the server', async () => {
    const { session, records, key, runQueue } = await receivePhotoDrafts();
    confirmDraft(session, key, { amountCents: 5_000 });
    await runQueue();
    reopenDraft(session, key);
    await jest.advanceTimersByTimeAsync(60_000);
    await runQueue();

    const { record } = confirmDraft(session, key);
    await runQueue();

    expect(records.listEntries()).toMatchObject([{ id: record.id, amountCents: 5_000 }]);
    expect(records.listRecords('attachment')).toMatchObject([{ entryId: record.id, storageKey: 'key-2' }]);
  });

  it('keeps who paid for the next Confirm', async () => {
    const { session, key } = await receivePhotoDrafts();
    confirmDraft(session, key, { paidByDriverId: 'driver-2' });

    reopenDraft(session, key);

    expect(confirmDraft(session, key).record.paidByDriverId).toBe('driver-2');
  });

  it('restores a discarded draft', async () => {
    const { session, key } = await receivePhotoDrafts();
    discardDraft(session, key);

    reopenDraft(session, key);

    expect(readDraft(session, key)?.state).toBe('open');
  });
});
