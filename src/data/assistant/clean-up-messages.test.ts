import { createAssistantPhone } from '@test/assistant-phone';
import { buildActiveTrip, buildDraft } from '@test/record-builders';
import { getMediaStore } from '../media/media-store';
import { cleanUpMessages, DRAFT_UNDO_DURATION_MS, MAX_MESSAGE_COUNT } from './clean-up-messages';
import { confirmDraftAsPayment, discardDraft } from './draft-commands';
import { getMessageStore } from './message-store';

async function discardFirstPhotoDraft(draftCount: number, elapsedMs: number) {
  const { api, phone, sendPhoto, runQueue } = await createAssistantPhone(Array(draftCount).fill(buildDraft()));
  const messageId = await sendPhoto();
  await runQueue();
  discardDraft(phone.session, { messageId, draftIndex: 0 });
  await jest.advanceTimersByTimeAsync(elapsedMs);
  await runQueue();
  return { api, files: getMediaStore(phone.session).files.list() };
}

afterEach(() => jest.useRealTimers());

describe('cleanUpMessages', () => {
  it('deletes the file of a discarded draft, here and on the server', async () => {
    const { api, files } = await discardFirstPhotoDraft(1, 2 * DRAFT_UNDO_DURATION_MS);

    expect(files).toEqual([]);
    expect(api.requests).toContain('DELETE /media/key-1');
  });

  it('keeps the file while Undo is offered', async () => {
    expect((await discardFirstPhotoDraft(1, DRAFT_UNDO_DURATION_MS)).files).toHaveLength(1);
  });

  it('keeps the file while another draft is open', async () => {
    expect((await discardFirstPhotoDraft(2, 2 * DRAFT_UNDO_DURATION_MS)).files).toHaveLength(1);
  });

  it('keeps the proof of a payment', async () => {
    const { phone, sendPhoto, runQueue } = await createAssistantPhone([buildDraft()], { trip: [buildActiveTrip()] });
    const messageId = await sendPhoto();
    await runQueue();
    confirmDraftAsPayment(phone.session, { messageId, draftIndex: 0 }, { tripId: 'trip-1', paymentType: 'advance' });

    await jest.advanceTimersByTimeAsync(2 * DRAFT_UNDO_DURATION_MS);
    await runQueue();

    expect(getMediaStore(phone.session).files.list()).toHaveLength(1);
  });

  it('drops the oldest answered messages, but no open draft or unsent message', async () => {
    const { phone, sendText, runQueue } = await createAssistantPhone();
    const messages = getMessageStore(phone.session);
    const openId = sendText();
    await runQueue();
    const queuedId = sendText();
    const answeredIds = Array.from({ length: MAX_MESSAGE_COUNT + 3 }, () => sendText());
    answeredIds.forEach((id) => messages.update(id, { status: 'done' }));

    cleanUpMessages(phone.session);

    expect(messages.list().map(({ id }) => id)).toEqual([openId, queuedId, ...answeredIds.slice(3)]);
  });
});
