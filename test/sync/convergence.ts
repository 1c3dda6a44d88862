import assert from 'node:assert/strict';
import { discardChange } from '@/data/commands/rejected-changes';
import { isProjectedEntry } from '@/data/records/entry-projections';
import { type Fields, RECORD_TYPES } from '@/data/records/record-fields';
import type { SyncRecord } from '@/data/records/copy-format';
import { UNDO_HOLD_MS } from '@/data/sync/undo-hold';
import type { SimulatedPhone } from '@test/simulated-phone';
import { type Fleet, syncWithoutError } from './test-fleet';

/** Heals the network and syncs until nothing is pending. Returns the trips whose change the driver had to discard. */
export async function settleFleet({ devices }: Fleet): Promise<Set<string>> {
  for (const { phone, network } of devices) {
    network.setFault(undefined);
    await network.deliverDelayedRequests();
    // Before the clock advances: after a schedule set it back, advancing could land inside a delete's Undo period.
    await syncWithoutError(phone);
    phone.clockSkewMs += UNDO_HOLD_MS;
  }
  // The second pass delivers what the later phones pushed, and the third what that released.
  for (let pass = 0; pass < 3; pass += 1) {
    await Promise.all(devices.map(({ phone }) => syncWithoutError(phone)));
  }

  const driverPhone = devices[2].phone;
  const { rejectedChanges } = driverPhone.getSyncStatus();
  const lostTrips = rejectedChanges.filter(({ type, code }) => type === 'trip' && code === 'forbidden');
  for (const change of lostTrips) discardChange(driverPhone.session, change);
  for (const { phone } of devices) assert.deepEqual(phone.session.records.outbox.list(), []);
  return new Set(lostTrips.map(({ id }) => id));
}

async function pullAllRecords({ session }: SimulatedPhone): Promise<SyncRecord[]> {
  let page = await session.api.pullRecords(undefined);
  const records = page.records;
  while (page.hasMore) {
    page = await session.api.pullRecords(page.cursor);
    records.push(...page.records);
  }
  return records.filter(({ deleted }) => !deleted);
}

/** The phone derives freight and commission entries itself, so their stamp and creator are not the server's. */
function toComparable(type: SyncRecord['type'], record: Fields & { id: string }): [string, Fields] {
  const ignoredFields = isProjectedEntry({ type, id: record.id }) ? { updatedAt: null, createdBy: null } : {};
  return [`${type}/${record.id}`, { ...record, ...ignoredFields }];
}

/** Each phone shows, field for field, what a new phone of the same user would pull. */
export async function assertPhonesMatchServer({ devices }: Fleet): Promise<void> {
  for (const { phone } of devices) {
    const expected = (await pullAllRecords(phone)).map(({ type, id, updatedAt, data }) =>
      toComparable(type, { ...data, id, updatedAt, syncState: 'synced' }),
    );
    const { records } = phone.session;
    const actual = RECORD_TYPES.flatMap((type) => records.listRecords(type).map((item) => toComparable(type, item)));
    assert.deepEqual(Object.fromEntries(actual), Object.fromEntries(expected));
    assert.deepEqual(new Set(records.listEntries()), new Set(records.listRecords('entry')));
  }
}
