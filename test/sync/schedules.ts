import assert from 'node:assert/strict';
import fc from 'fast-check';
import { UNDO_HOLD_MS } from '@/data/sync/undo-hold';
import { assertPhonesMatchServer, settleFleet } from './convergence';
import { ScheduleHistory } from './schedule-history';
import { createFleet, type Device } from './test-fleet';
import { type ActionContext, USER_ACTIONS } from './user-actions';

const MINUTE_MS = 60_000;
/** Either side of the server's tolerance of 5 minutes, in both directions. */
const CLOCK_SKEWS_MS = [-120, -3, 0, 3, 120].map((minutes) => minutes * MINUTE_MS);

type StepContext = ActionContext & Device;

function createFaultySync(kind: 'lostRequest' | 'lostResponse' | 'duplicate' | 'delayedRequest') {
  return async ({ phone, network, choice }: StepContext) => {
    // Request 1 is the push when there is one, so it is the most frequent.
    network.setFault({ kind, requestIndex: [1, 1, 0, 2, 3][choice % 5]! });
    await phone.sync();
    network.setFault(undefined);
  };
}

const DEVICE_EVENTS = {
  sync: ({ phone }) => phone.sync(),
  syncWithLostRequest: createFaultySync('lostRequest'),
  syncWithLostResponse: createFaultySync('lostResponse'),
  syncWithDuplicate: createFaultySync('duplicate'),
  syncWithDelayedRequest: createFaultySync('delayedRequest'),
  deliverDelayedRequests: ({ network }) => network.deliverDelayedRequests(),
  async syncAndEditDuringPush(context) {
    const action = [USER_ACTIONS.editEntry, USER_ACTIONS.deleteEntry, USER_ACTIONS.advanceTrip][context.choice % 3]!;
    context.network.onPushApplied = () => action(context);
    await context.phone.sync();
    context.network.onPushApplied = undefined;
  },
  async syncUntilKilled({ phone, choice }) {
    phone.storage.failWritesAfter(choice % 6);
    await phone.sync();
    await phone.restart();
  },
  setClock: async ({ phone, choice }) => void (phone.clockSkewMs = CLOCK_SKEWS_MS[choice % CLOCK_SKEWS_MS.length]!),
  expireUndo: async ({ phone }) => void (phone.clockSkewMs += UNDO_HOLD_MS),
} satisfies Record<string, (context: StepContext) => Promise<void>>;

const STEPS = { ...USER_ACTIONS, ...DEVICE_EVENTS };
const FREQUENT_STEP_NAMES = ['addEntry', 'addEntry', 'editEntry', 'advanceTrip', 'sync', 'sync', 'sync'] as const;

const stepArbitrary = fc.record(
  {
    deviceIndex: fc.constantFrom(0, 1, 2),
    name: fc.constantFrom(...(Object.keys(STEPS) as (keyof typeof STEPS)[]), ...FREQUENT_STEP_NAMES),
    choice: fc.nat(59),
  },
  { noNullPrototype: true },
);

export const scheduleArbitrary = fc.noBias(fc.array(stepArbitrary, { minLength: 20, maxLength: 60, size: 'max' }));

type Schedule = typeof scheduleArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

export async function runSchedule(apiUrl: string, schedule: Schedule): Promise<void> {
  const fleet = await createFleet(apiUrl);
  const history = new ScheduleHistory();
  for (const { deviceIndex, name, choice } of schedule) {
    const device = fleet.devices[deviceIndex];
    await STEPS[name]({ ...device, fleet, history, choice });
    const { errorCode } = device.phone.getSyncStatus();
    assert.ok(errorCode === null || errorCode === 'offline', `sync failed with errorCode ${errorCode}`);
  }

  const tripIdsTakenFromDriver = await settleFleet(fleet);
  await assertPhonesMatchServer(fleet);
  history.assertNothingLost(fleet.devices[0].phone.session.records, tripIdsTakenFromDriver);
}
