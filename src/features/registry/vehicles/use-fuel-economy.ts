import { useMemo } from 'react';
import { useAllEntries } from '@/data/hooks/use-entries';
import { useRecords } from '@/data/hooks/use-records';
import { calculateTruckFuelEconomy, type FuelEconomy, groupFuelEntriesByTruck } from '@/domain/fuel-economy';

/** Gives the function that calculates a truck's km/L. All entries are scanned once, not once per truck. */
export function useFuelEconomy(): (truckId: string) => FuelEconomy | null {
  const trips = useRecords('trip');
  const entries = useAllEntries();
  return useMemo(() => {
    const entriesByTruckId = groupFuelEntriesByTruck(trips, entries);
    return (truckId) => calculateTruckFuelEconomy(truckId, trips, entriesByTruckId.get(truckId) ?? []);
  }, [trips, entries]);
}
