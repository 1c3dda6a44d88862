import { addDays, format } from 'date-fns';
import type { RecordData } from '../../src/sync/schemas/record-types.ts';
import type { DemoRecord } from './demo-records.ts';
import type { TruckHistory } from './truck-history.ts';

export interface Vehicles {
  truck: Pick<RecordData<'truck'>, 'plate' | 'model' | 'year'>;
  trailer: Pick<RecordData<'trailer'>, 'plate' | 'type'>;
}

export function createVehicleRecords({ itinerary, odometerKm }: TruckHistory, vehicles: Vehicles): DemoRecord[] {
  return [
    { type: 'truck', id: itinerary.truckId, data: { ...vehicles.truck, odometerKm, archived: false } },
    { type: 'trailer', id: itinerary.trailerId, data: { ...vehicles.trailer, archived: false } },
  ];
}

export function createClientRecord(id: string, name: string, fields: Partial<RecordData<'client'>> = {}): DemoRecord {
  return { type: 'client', id, data: { name, taxId: null, phone: null, archived: false, ...fields } };
}

export function createCategoryRecord(id: string, name: string): DemoRecord {
  return { type: 'category', id, data: { name, kind: 'expense' } };
}

export function formatDateAfter(now: Date, dayCount: number): string {
  return format(addDays(now, dayCount), 'yyyy-MM-dd');
}
