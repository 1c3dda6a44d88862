import type { RecordType } from '@/domain/records';
import type { RecordStore } from '../records/record-store';

/** A record in use is not deleted, but archived, cancelled (a trip) or reopened (a settlement). */
export function isRecordInUse(records: RecordStore, type: RecordType, id: string): boolean {
  const trips = records.listRecords('trip');
  switch (type) {
    case 'truck':
      return trips.some((trip) => trip.truckId === id) || records.listEntries().some((entry) => entry.truckId === id);
    case 'trailer':
      return trips.some((trip) => trip.trailerId === id);
    case 'client':
      return trips.some((trip) => trip.clientId === id);
    case 'driver':
      return (
        Boolean(records.getRecord('driver', id)?.userId) ||
        [...trips, ...records.listRecords('cashAdvance'), ...records.listRecords('settlement')].some(
          (record) => record.driverId === id,
        ) ||
        records.listEntries().some((entry) => entry.paidByDriverId === id)
      );
    case 'category':
      return (
        records.getRecord('category', id)?.builtIn === true ||
        records.listEntries().some((entry) => entry.categoryId === id)
      );
    case 'trip':
      return (
        Boolean(records.getRecord('trip', id)?.startedAt) ||
        records.listTripEntries(id).length + records.listTripPayments(id).length > 0
      );
    case 'settlement':
      return true;
    default:
      return false;
  }
}
