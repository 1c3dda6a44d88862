import { shallow } from 'zustand/vanilla/shallow';
import {
  getFreightEntryId,
  isCommissionEntryId,
  isFreightEntryId,
  projectCommissionEntries,
  projectFreightEntry,
} from '@/domain/projected-entries';
import type { Entry, Settlement, Trip } from '@/domain/records';
import { compareStrings } from '@/domain/text-folding';
import type { RecordKey } from './record-fields';
import type { RecordTable } from './record-table';

export function isProjectedEntry({ type, id }: RecordKey): boolean {
  return type === 'entry' && (isFreightEntryId(id) || isCommissionEntryId(id));
}

/**
 * Derives the server-written entries from trips and settlements, synced or not. Showing the server's own copies instead
 * would make the profit wrong between a trip's acknowledgement and the pull that brings its entry.
 */
export class EntryProjections {
  private commissionIds: string[] = [];

  constructor(
    private readonly tables: {
      entry: RecordTable<Entry>;
      trip: RecordTable<Trip>;
      settlement: RecordTable<Settlement>;
    },
  ) {}

  refreshFreight(tripId: string): void {
    const trip = this.tables.trip.get(tripId);
    this.setEntry(getFreightEntryId(tripId), (trip && projectFreightEntry(trip)) ?? undefined);
  }

  /** A trip that two closed settlements list is booked once, by the one that was closed first. */
  refreshCommissions(): void {
    const entries = [...this.tables.settlement.list()]
      .sort((first, second) => compareStrings(`${second.closedAt}${second.id}`, `${first.closedAt}${first.id}`))
      .flatMap((settlement) => projectCommissionEntries(settlement, (tripId) => this.tables.trip.get(tripId)));
    const entriesById = new Map(entries.map((entry) => [entry.id, entry]));
    for (const id of new Set([...this.commissionIds, ...entriesById.keys()])) this.setEntry(id, entriesById.get(id));
    this.commissionIds = [...entriesById.keys()];
  }

  private setEntry(id: string, entry: Entry | undefined): void {
    if (!shallow(this.tables.entry.get(id), entry)) this.tables.entry.set(id, entry);
  }
}
