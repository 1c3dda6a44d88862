import { useStore } from 'zustand';
import type { Payment, RecordsByType, RecordType } from '@/domain/records';
import type { RecordStore } from '../records/record-store';
import { useUserSession } from './use-session';

/** Re-renders when the selected value changes identity, so `select` must not build a new object or array. */
export function useRecordSelector<Value>(select: (records: RecordStore) => Value): Value {
  const { records } = useUserSession();
  return useStore(records.revisionStore, () => select(records));
}

/** undefined without an `id`, and for a record that is unknown or deleted. */
export function useRecord<Type extends RecordType>(
  type: Type,
  id: string | null | undefined,
): RecordsByType[Type] | undefined {
  return useRecordSelector((records) => (id ? records.getRecord(type, id) : undefined));
}

/** In no particular order, archived records included. */
export function useRecords<Type extends RecordType>(type: Type): readonly RecordsByType[Type][] {
  return useRecordSelector((records) => records.listRecords(type));
}

/** Oldest first. */
export function useTripPayments(tripId: string): readonly Payment[] {
  return useRecordSelector((records) => records.listTripPayments(tripId));
}
