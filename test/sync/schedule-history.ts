import assert from 'node:assert/strict';
import { isProjectedEntry } from '@/data/records/entry-projections';
import type { RecordStore } from '@/data/records/record-store';
import type { TripStatus } from '@/domain/records';
import { getTripKm } from '@/domain/trip-totals';
import { INITIAL_ODOMETER_KM } from './test-fleet';

const STATUS_ORDER: TripStatus[] = ['planned', 'active', 'cancelled', 'finished'];

/** What the users did, recorded apart from the code under test. */
export class ScheduleHistory {
  readonly savedEntryIds = new Set<string>();
  readonly deletedEntryIds = new Set<string>();
  /** Amounts and freights that a user saw and typed over. Each amount is used once, so none may come back. */
  readonly replacedAmounts = new Set<number>();
  readonly statusChanges: { tripId: string; status: TripStatus; isByDriver: boolean }[] = [];
  private lastAmountCents = 1_000;

  createAmountCents(): number {
    this.lastAmountCents += 1;
    return this.lastAmountCents;
  }

  /** `records` are an owner's, once the fleet has settled. */
  assertNothingLost(records: RecordStore, tripIdsTakenFromDriver: Set<string>): void {
    const entries = records.listEntries().filter(({ id }) => !isProjectedEntry({ type: 'entry', id }));
    const expectedIds = [...this.savedEntryIds].filter((id) => !this.deletedEntryIds.has(id));
    assert.deepEqual(entries.map(({ id }) => id).sort(), expectedIds.sort());

    const trips = records.listRecords('trip');
    const amounts = [...entries.map((entry) => entry.amountCents), ...trips.map((trip) => trip.freightCents)];
    const revertedAmounts = amounts.filter((amount) => this.replacedAmounts.has(amount));
    assert.deepEqual(revertedAmounts, []);

    for (const { tripId, status, isByDriver } of this.statusChanges) {
      if (isByDriver && tripIdsTakenFromDriver.has(tripId)) continue;
      const finalStatus = records.getRecord('trip', tripId)?.status ?? 'planned';
      assert.ok(STATUS_ORDER.indexOf(finalStatus) >= STATUS_ORDER.indexOf(status), `${status} became ${finalStatus}`);
    }

    const finishedKm = trips.reduce((km, trip) => km + (trip.status === 'finished' ? getTripKm(trip) : 0), 0);
    assert.equal(records.getRecord('truck', 'truck-1')?.odometerKm, INITIAL_ODOMETER_KM + finishedKm);
    assert.ok(trips.every((trip) => trip.status === 'cancelled' || trip.routeGeometry !== null));
  }
}
