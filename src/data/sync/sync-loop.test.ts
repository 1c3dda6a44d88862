import { ApiError } from '@/api/api-error';
import { buildEntry } from '@test/record-builders';
import { createSignedInPhone, FUEL_INPUT, TEST_TIME } from '@test/signed-in-phone';
import { deleteRecord } from '../commands/delete-record';
import { saveRecord } from '../commands/save-record';
import { UNDO_HOLD_MS } from './undo-hold';

const advanceTime = (durationMs: number) => jest.advanceTimersByTimeAsync(durationMs);

async function createOnlinePhone() {
  const context = await createSignedInPhone({ entry: [buildEntry({ id: 'synced' })] });
  const { api, phone } = context;
  api.getTimeMs = () => Date.now();
  phone.setOnline(true);
  await advanceTime(0);
  api.requests.length = 0;
  return { ...context, countPulls: () => api.requests.filter((route) => route === 'GET /sync').length };
}

beforeEach(() => jest.useFakeTimers({ now: new Date(TEST_TIME), doNotFake: ['queueMicrotask', 'nextTick'] }));
afterEach(() => jest.useRealTimers());

it('pushes two saves of one tick together', async () => {
  const { api, session } = await createOnlinePhone();

  saveRecord(session, 'entry', FUEL_INPUT);
  saveRecord(session, 'entry', { ...FUEL_INPUT, id: 'entry-2' });
  await advanceTime(0);

  expect(api.pushes.map((changes) => changes.length)).toEqual([2]);
});

it('waits while offline and pushes on reconnect', async () => {
  const { api, phone, session } = await createOnlinePhone();
  phone.setOnline(false);
  saveRecord(session, 'entry', FUEL_INPUT);
  await advanceTime(120_000);
  const offlineRequestCount = api.requests.length;

  phone.setOnline(true);
  await advanceTime(0);

  expect([offlineRequestCount, phone.getSyncStatus().pendingCount]).toEqual([0, 0]);
});

it('polls every 30 s in the foreground', async () => {
  const { countPulls } = await createOnlinePhone();

  await advanceTime(95_000);

  expect(countPulls()).toBe(3);
});

it('stops polling in the background, and syncs on return', async () => {
  const { phone, countPulls } = await createOnlinePhone();
  phone.setForeground(false);
  await advanceTime(600_000);
  const backgroundPullCount = countPulls();

  phone.setForeground(true);
  await advanceTime(0);

  expect([backgroundPullCount, countPulls()]).toEqual([1, 2]);
});

it('polls faster while a screen asks', async () => {
  const { session, countPulls } = await createOnlinePhone();

  session.sync.requestPolling(5_000);
  await advanceTime(21_000);

  expect(countPulls()).toBe(5);
});

it('doubles the delay after each failure, up to a minute', async () => {
  const { api, session } = await createOnlinePhone();
  const attemptSeconds: number[] = [];
  api.handlers['GET /sync'] = () => void attemptSeconds.push(Math.round((Date.now() - Date.parse(TEST_TIME)) / 1000));

  session.sync.requestSync();
  await advanceTime(185_000);

  expect(attemptSeconds).toEqual([0, 2, 6, 14, 30, 62, 122, 182]);
});

it('pushes a delete when its Undo expires', async () => {
  const { api, session } = await createOnlinePhone();
  deleteRecord(session, 'entry', 'synced');
  await advanceTime(UNDO_HOLD_MS - 100);
  const earlyPushCount = api.pushes.length;

  await advanceTime(200);

  expect([earlyPushCount, api.pushes.length]).toEqual([0, 1]);
});

it('runs one cycle at a time', async () => {
  const { phone, session } = await createSignedInPhone();
  const events: string[] = [];
  session.sync.addStep('slow', async () => {
    events.push('start');
    await new Promise((resolve) => setTimeout(resolve, 1_000));
    events.push('end');
  });

  void phone.sync();
  await advanceTime(500);
  void phone.sync();
  void phone.sync();
  await advanceTime(5_000);

  expect(events).toEqual(['start', 'end', 'start', 'end']);
});

it('runs a step after the push', async () => {
  const { phone, session } = await createSignedInPhone();
  const pendingCounts: number[] = [];
  session.sync.addStep('messages', async () => void pendingCounts.push(phone.getSyncStatus().pendingCount));
  saveRecord(session, 'entry', FUEL_INPUT);

  await phone.sync();

  expect(pendingCounts).toEqual([0]);
});

it('runs the later steps when one fails, and reports the failure', async () => {
  const { phone, session } = await createSignedInPhone();
  const laterStep = jest.fn(async () => {});
  session.sync.addStep('uploads', () => Promise.reject(new ApiError('internal_error', '')));
  session.sync.addStep('messages', laterStep);

  await phone.sync();

  expect([laterStep.mock.calls.length, phone.getSyncStatus().errorCode]).toEqual([1, 'internal_error']);
});
