import { buildReply, createAssistantPhone } from '@test/assistant-phone';
import { createErrorResponse } from '@test/fake-api';
import { buildDraft, buildTrip } from '@test/record-builders';
import { FUEL_INPUT, TEST_TIME } from '@test/signed-in-phone';
import { ApiError } from '@/api/api-error';
import { saveRecord, updateRecord } from '../commands/save-record';
import { LOCATION_TIMEOUT_MS } from './deliver-message';
import { confirmDraft } from './draft-commands';
import { MESSAGE_RETRY_INTERVAL_MS } from './message-queue';
import { countRemainingMessages } from './message-quota';
import { readDraft } from './read-draft';
import { retryMessage } from './send-message';

const ROUTE = 'POST /assistant/messages';
const RIO_VERDE = { lat: -17.79, lng: -50.92, placeName: 'Rio Verde, GO' };
const readSlowLocation = () => new Promise<typeof RIO_VERDE>((resolve) => setTimeout(resolve, 3_000, RIO_VERDE));
const createPendingPromise = () => new Promise<never>(() => {});

afterEach(() => jest.useRealTimers());

describe('message queue', () => {
  it('sends the time and position of the send, after a restart an hour later', async () => {
    const { phone, sendText, runQueue, messageRequests } = await createAssistantPhone();
    const id = sendText({ readLocation: async () => RIO_VERDE });
    await jest.advanceTimersByTimeAsync(3_600_000);

    await phone.restart();
    await runQueue();

    expect(messageRequests).toMatchObject([{ id, sentAt: TEST_TIME, lat: -17.79, lng: -50.92 }]);
  });

  it('sends again a message whose request was cut by a kill', async () => {
    const { api, phone, sendText, runQueue, getMessage } = await createAssistantPhone();
    api.handlers[ROUTE] = createPendingPromise;
    const id = sendText();
    await runQueue();
    api.handlers[ROUTE] = () => buildReply(buildDraft());

    await phone.restart();
    await runQueue();

    expect(getMessage(id)?.status).toBe('done');
  });

  it('pushes a changed trip before it sends a message', async () => {
    const { api, phone, sendText } = await createAssistantPhone([], { trip: [buildTrip({ routeKm: 1 })] });
    phone.setOnline(true);
    updateRecord(phone.session, 'trip', 'trip-1', { freightCents: 1 });

    sendText();
    await jest.advanceTimersByTimeAsync(100);

    expect(api.requests.filter((route) => route === ROUTE || route === 'POST /sync')).toEqual(['POST /sync', ROUTE]);
  });

  it('answers a typed message and syncs an entry while a photo is being read', async () => {
    const { api, phone, sendPhoto, sendText, runQueue, getMessage } = await createAssistantPhone();
    api.handlers[ROUTE] = ({ body: { mediaKey } }) => (mediaKey ? createPendingPromise() : buildReply());
    const photoId = await sendPhoto();
    await runQueue();

    const textId = sendText();
    saveRecord(phone.session, 'entry', FUEL_INPUT);
    await runQueue();

    expect([getMessage(photoId)?.status, getMessage(textId)?.status]).toEqual(['processing', 'done']);
    expect(phone.getSyncStatus().pendingCount).toBe(0);
  });

  it('sends without a slow position, and adds it to the draft when it arrives', async () => {
    const { phone, sendText, runQueue, messageRequests } = await createAssistantPhone();
    const messageId = sendText({ readLocation: readSlowLocation });
    await runQueue();

    await jest.advanceTimersByTimeAsync(LOCATION_TIMEOUT_MS);
    expect(messageRequests).toMatchObject([{ lat: null }]);
    await jest.advanceTimersByTimeAsync(3_000);

    expect(readDraft(phone.session, { messageId, draftIndex: 0 })?.draft).toMatchObject(RIO_VERDE);
  });

  it('adds a slow position to an entry that was confirmed before it arrived', async () => {
    const { phone, sendText, runQueue } = await createAssistantPhone();
    const messageId = sendText({ readLocation: readSlowLocation });
    await runQueue();
    await jest.advanceTimersByTimeAsync(LOCATION_TIMEOUT_MS);
    confirmDraft(phone.session, { messageId, draftIndex: 0 });

    await jest.advanceTimersByTimeAsync(3_000);

    expect(phone.session.records.listEntries()).toMatchObject([RIO_VERDE]);
  });

  it('keeps a message queued when the connection drops', async () => {
    const { api, sendText, runQueue, getMessage } = await createAssistantPhone();
    api.handlers[ROUTE] = () => Promise.reject(new TypeError('Network request failed'));
    const id = sendText();

    await runQueue();

    expect(getMessage(id)).toMatchObject({ status: 'queued', errorCode: 'offline' });
  });

  it('retries by itself while the server queue is full', async () => {
    const { api, phone, sendText, getMessage } = await createAssistantPhone();
    api.handlers[ROUTE] = () => createErrorResponse(503, 'queue_full');
    phone.setOnline(true);
    const id = sendText();
    await jest.advanceTimersByTimeAsync(1_000);
    api.handlers[ROUTE] = () => buildReply();

    await jest.advanceTimersByTimeAsync(MESSAGE_RETRY_INTERVAL_MS);

    expect(getMessage(id)?.status).toBe('done');
  });

  it('leaves a failed message alone until Retry', async () => {
    const { api, phone, sendText, runQueue, getMessage } = await createAssistantPhone();
    api.handlers[ROUTE] = () => createErrorResponse(502, 'processing_failed');
    const id = sendText();
    await runQueue();
    api.handlers[ROUTE] = () => buildReply();
    await runQueue();
    expect(getMessage(id)?.status).toBe('failed');

    retryMessage(phone.session, getMessage(id)!);
    await runQueue();

    expect(getMessage(id)?.status).toBe('done');
  });

  it('fails a message whose answer times out', async () => {
    const { phone, sendText, runQueue, getMessage } = await createAssistantPhone();
    jest.spyOn(phone.session.api, 'sendMessage').mockRejectedValue(new ApiError('timeout', 'no response'));
    const id = sendText();

    await runQueue();

    expect(getMessage(id)).toMatchObject({ status: 'failed', errorCode: 'timeout' });
  });

  it('refreshes the remaining count after a reply', async () => {
    const { api, phone, sendText, runQueue } = await createAssistantPhone();
    api.account = { ...api.account, assistantUsage: { messageCount: 8 } };
    sendText();

    await runQueue();

    expect(countRemainingMessages(phone.session.getAccount())).toBe(22);
  });

  it('sends a message that met the quota once the plan allows it', async () => {
    const { api, phone, sendText, runQueue, getMessage } = await createAssistantPhone();
    api.account = { ...api.account, assistantUsage: { messageCount: 30 } };
    api.handlers[ROUTE] = () => createErrorResponse(402, 'plan_limit');
    const id = sendText();
    await runQueue();
    api.handlers[ROUTE] = () => buildReply();
    await runQueue();
    expect(getMessage(id)?.errorCode).toBe('plan_limit');

    api.account = { ...api.account, limits: { truckCount: null, driverCount: null, assistantMessageCount: null } };
    await phone.controller.refreshAccount();
    await runQueue();

    expect(getMessage(id)?.status).toBe('done');
  });
});
