import { useMemo } from 'react';
import { useAllEntries } from '@/data/hooks/use-entries';
import { useRecords } from '@/data/hooks/use-records';
import { calculateTruckFuelEconomy, type FuelEconomy } from '@/domain/fuel-economy';

export function useFuelEconomy(truckId: string): FuelEconomy | null {
  const trips = useRecords('trip');
  const entries = useAllEntries();
  return useMemo(() => calculateTruckFuelEconomy(truckId, trips, entries), [truckId, trips, entries]);
}
