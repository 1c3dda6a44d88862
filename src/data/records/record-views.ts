import type { Period } from '@/domain/periods';
import type { Attachment, Entry, Payment, RecordsByType, RecordType } from '@/domain/records';
import { compareStrings } from '@/domain/text-folding';
import { compareEntriesNewestFirst, EntryTimeline } from './entry-timeline';
import { GroupIndex } from './group-index';
import { RecordTable } from './record-table';

/** What screens read. Every array and record keeps its identity until its content changes. */
export class RecordViews {
  private readonly timeline = new EntryTimeline();
  private readonly entriesByTrip = new GroupIndex<Entry>((entry) => entry.tripId, compareEntriesNewestFirst);
  private readonly entriesByPayer = new GroupIndex<Entry>((entry) => entry.paidByDriverId, compareEntriesNewestFirst);
  private readonly attachmentsByEntry = new GroupIndex<Attachment>(
    (attachment) => attachment.entryId,
    (first, second) => compareStrings(first.updatedAt, second.updatedAt) || compareStrings(first.id, second.id),
  );
  private readonly paymentsByTrip = new GroupIndex<Payment>(
    (payment) => payment.tripId,
    (first, second) => compareStrings(first.paidAt, second.paidAt) || compareStrings(first.id, second.id),
  );

  protected readonly tables: { [Type in RecordType]: RecordTable<RecordsByType[Type]> } = {
    truck: new RecordTable(),
    trailer: new RecordTable(),
    client: new RecordTable(),
    driver: new RecordTable(),
    category: new RecordTable(),
    trip: new RecordTable(),
    entry: new RecordTable([this.timeline, this.entriesByTrip, this.entriesByPayer]),
    attachment: new RecordTable([this.attachmentsByEntry]),
    payment: new RecordTable([this.paymentsByTrip]),
    cashAdvance: new RecordTable(),
    settlement: new RecordTable(),
  };

  getRecord<Type extends RecordType>(type: Type, id: string): RecordsByType[Type] | undefined {
    return this.tables[type].get(id);
  }

  /** In no particular order, archived records included. */
  listRecords<Type extends RecordType>(type: Type): readonly RecordsByType[Type][] {
    return this.tables[type].list();
  }

  /** Newest first; all of them without `period`. */
  listEntries(period?: Period): readonly Entry[] {
    return this.timeline.listEntries(period);
  }

  /** Newest first. The array is new on every call. */
  listLatestEntries(entryCount: number): Entry[] {
    return this.timeline.listLatestEntries(entryCount);
  }

  /** Newest first. */
  listTripEntries(tripId: string): readonly Entry[] {
    return this.entriesByTrip.get(tripId);
  }

  /** The entries paid from the driver's pocket, newest first. */
  listDriverPaidEntries(driverId: string): readonly Entry[] {
    return this.entriesByPayer.get(driverId);
  }

  /** Oldest first. */
  listEntryAttachments(entryId: string): readonly Attachment[] {
    return this.attachmentsByEntry.get(entryId);
  }

  /** Oldest first. */
  listTripPayments(tripId: string): readonly Payment[] {
    return this.paymentsByTrip.get(tripId);
  }
}
